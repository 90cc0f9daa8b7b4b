import { clamp, sequence } from '../range';
import { COURSE_COUNT, STRING_COUNT, courseOf } from '../theory/tuning';

export const LAST_FRET = 12;

/** The on-screen neck, for a right-handed player: nut at the left, course 5 at the top. */
export interface NeckLayout {
  width: number;
  height: number;
  firstFret: number;
  fretCount: number;
  fretWidth: number;
  courseHeight: number;
  stringY: number[];
}

export function neckLayout(
  width: number,
  height: number,
  wantedFirstFret: number,
): NeckLayout {
  const fretted = 0.72 * width;
  const fretCount = clamp(Math.floor(fretted / 52), { min: 5, max: LAST_FRET });
  const courseHeight = height / COURSE_COUNT;
  return {
    width,
    height,
    fretCount,
    courseHeight,
    firstFret: Math.min(wantedFirstFret, LAST_FRET - fretCount + 1),
    fretWidth: fretted / fretCount,
    stringY: sequence(STRING_COUNT).map(
      string =>
        height -
        courseHeight * (courseOf(string) + (string % 2 === 0 ? 0.36 : 0.64)),
    ),
  };
}
