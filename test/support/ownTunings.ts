import fc from 'fast-check';
import { STRING_RANGE, TEMPLE_NATURAL } from '../../model/theory/tuning';

const several = (count, range) =>
  fc.array(fc.integer(range), { minLength: count, maxLength: count });

/** Temples with whole courses moved, the same with one string astray, and anything that the editor allows. */
export const ownTunings = fc
  .oneof(
    ...[0, 1].map(stray =>
      fc
        .tuple(several(5, { min: -5, max: 3 }), fc.nat(9))
        .map(([moves, odd]) =>
          TEMPLE_NATURAL.map(
            (note, string) =>
              note +
              moves[Math.floor(string / 2)] +
              (string === odd ? stray : 0),
          ),
        ),
    ),
    several(10, STRING_RANGE),
  )
  .map(midi => ({ midi }));
