import { clamp, type Range } from '../../range';
import type { Burst } from './BurstFinder';

/** A sign counts for a stroke above `even`, and against it below, within its range. */
interface Sign extends Range {
  even: number;
  weight: number;
}

// Fitted to recorded strumming. docs/listening.md has the takes and the figures.
const BENEFIT_OF_DOUBT = 1.8;
/** A chasquido or a light upstroke adds nothing to the strings, so a fall counts for little. */
const RISE = { weight: 1.6, even: 1, min: 0.8, max: 30 };
const LEVEL = { weight: 7, even: 1, min: 0, max: 1.1 };
const NEW_SHARE = { weight: 1.5, even: 0.2, min: 0, max: 0.2 };
const CONTRAST = { weight: 0.5, even: 3, min: 0, max: 9 };
/** In quick playing, the strings have no time to fade and each stroke adds less. */
const PACE = { weight: -1, even: 20, min: 6, max: 40 };

/** How the burst compares with the strokes before it. */
interface Context {
  relativeLevel: number;
  /** Slices from stroke to stroke. */
  pace: number;
}

const weigh = (value: number, sign: Sign): number =>
  sign.weight * Math.log(clamp(value, sign) / sign.even);

/** No one sign tells a stroke from a shifting finger or a fret's buzz, so they are added up. */
export function isStroke(
  burst: Burst,
  { relativeLevel, pace }: Context,
): boolean {
  return (
    weigh(burst.rise, RISE) +
      weigh(relativeLevel, LEVEL) +
      weigh(burst.prominence / burst.level, NEW_SHARE) +
      weigh(burst.contrast, CONTRAST) +
      weigh(pace, PACE) >
    -BENEFIT_OF_DOUBT
  );
}
