import { clamp, sequence } from '../range';
import { COURSES } from '../theory/neck';
import { COURSE_COUNT, STRING_COUNT, courseOf } from '../theory/tuning';

export const LAST_FRET = 12;
/** Room behind the nut for the courses' notes. */
const HEAD_WIDTH = 38;
const FRET_WIDTH = 50;
/** Frets narrow at half their true rate, which leaves the highest wide enough for a finger. */
const NARROWING = 0.97;
/** From a fingertip to what a thumb can strum across. */
const COURSE_HEIGHTS = { min: 28, max: 76 };
/** Sideways, the controls go under the neck. */
const BESIDE_NECK = 58;
/** The two strings of a course, as a share of its height. */
const PAIR_GAP = 0.3;

/** The on-screen instrument, for a right-handed player: nut at the left, course 5 at the top. */
export interface NeckLayout {
  width: number;
  height: number;
  firstFret: number;
  fretCount: number;
  /** The wire before the first fret in view, then each fret's own. The body lies beyond the last. */
  wireX: number[];
  top: number;
  bottom: number;
  courseHeight: number;
  courseY: number[];
  stringY: number[];
}

export function neckLayout(
  width: number,
  height: number,
  wantedFirstFret: number,
): NeckLayout {
  const sideways = width > height;
  const fretted = (sideways ? 0.56 : 0.63) * width - HEAD_WIDTH;
  const fretCount = clamp(Math.floor(fretted / FRET_WIDTH), {
    min: 4,
    max: LAST_FRET,
  });
  const courseHeight = clamp(
    Math.min(0.6 * height, height - 2 * BESIDE_NECK, 0.64 * width + 20) /
      COURSE_COUNT,
    COURSE_HEIGHTS,
  );
  const bottom = (height + COURSE_COUNT * courseHeight) / 2;
  const courseY = COURSES.map(course => bottom - (course + 0.5) * courseHeight);
  return {
    width,
    height,
    fretCount,
    firstFret: Math.min(wantedFirstFret, LAST_FRET - fretCount + 1),
    wireX: sequence(fretCount + 1).map(
      wire =>
        HEAD_WIDTH +
        (fretted * (1 - NARROWING ** wire)) / (1 - NARROWING ** fretCount),
    ),
    top: height - bottom,
    bottom,
    courseHeight,
    courseY,
    stringY: sequence(STRING_COUNT).map(
      string =>
        courseY[courseOf(string)] +
        (0.5 - (string % 2)) * PAIR_GAP * courseHeight,
    ),
  };
}

export function nearestString(y: number, { stringY }: NeckLayout): number {
  const distances = stringY.map(at => Math.abs(at - y));
  return distances.indexOf(Math.min(...distances));
}

/** The fret in view that is nearest to `x`. */
export function nearestFret(x: number, layout: NeckLayout): number {
  const passed = layout.wireX.slice(1, -1).filter(wire => wire < x);
  return layout.firstFret + passed.length;
}
