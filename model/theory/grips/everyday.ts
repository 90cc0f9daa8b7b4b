import { sequence } from '../../range';
import { parseChord, transposeChord, type Chord } from '../chords';
import { transpositionOf, type Strings } from '../tuning';
import { gripsOf } from '.';
import { effortOf } from './hand';

/** Named by their shapes in temple natural, easiest first. */
const NATURAL_SHAPES =
  'Am C A7 C7 A Em7 F E7 G Em Dm G7 D E D7 B7 Bm Bb Gm Cm'.split(' ');

/** The chords to practise first on these strings, easiest first. */
export function everydayChords(tuning: Strings): Chord[] {
  const transposition = transpositionOf(tuning);
  if (transposition !== null) {
    return NATURAL_SHAPES.map(symbol =>
      transposeChord(parseChord(symbol), transposition),
    );
  }
  return (['major', 'm', '7'] as const)
    .flatMap(type => sequence(12).map(root => ({ root, type })))
    .flatMap(chord =>
      gripsOf(chord, tuning)
        .slice(0, 1)
        .map(grip => ({ chord, effort: effortOf(grip) })),
    )
    .sort((a, b) => a.effort - b.effort)
    .slice(0, NATURAL_SHAPES.length)
    .map(({ chord }) => chord);
}
