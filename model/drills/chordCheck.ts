import type { HeardPluck } from '../hearing/NoteListener';
import { COURSES, MUTED } from '../theory/neck';
import { pitchClass } from '../theory/pitch';

/** A note farther off than this came from another course, not from a misplaced finger. */
const FARTHEST_SLIP = 4;

type CourseVerdict =
  | { is: 'right' | 'dead' }
  | { is: 'otherNote'; note: number }
  | { is: 'wrongFret'; fret: number };

/** A held chord, plucked a course at a time. Its lists run from course 1. */
export interface ChordCheck {
  frets: readonly number[];
  verdicts: (CourseVerdict | null)[];
  /** The course to pluck now, or null once all are right. */
  due: number | null;
  lastPluck: HeardPluck | null;
  /** The courses that failed since one was last right. */
  justFailed: number[];
}

/** In the order of a downstroke. */
export function coursesToPluck(frets: readonly number[]): number[] {
  return COURSES.filter(course => frets[course] !== MUTED).reverse();
}

export function startCheck(frets: readonly number[]): ChordCheck {
  return {
    frets,
    verdicts: frets.map(() => null),
    due: coursesToPluck(frets)[0],
    lastPluck: null,
    justFailed: [],
  };
}

export function turnTo(check: ChordCheck, course: number): ChordCheck {
  return { ...check, due: course, lastPluck: null, justFailed: [] };
}

export function faultyCourses({ frets, verdicts }: ChordCheck): number[] {
  return coursesToPluck(frets).filter(
    course => verdicts[course] && verdicts[course].is !== 'right',
  );
}

function judgeCourse(
  pluck: HeardPluck,
  openNotes: number[],
  wanted: number,
): CourseVerdict {
  if (pluck === 'dead') {
    return { is: 'dead' };
  }
  const slips = openNotes.map(open => pluck - open - wanted);
  if (slips.some(slip => pitchClass(slip) === 0)) {
    return { is: 'right' };
  }
  const slip = slips.find(
    each =>
      each === -wanted || (each > -wanted && Math.abs(each) <= FARTHEST_SLIP),
  );
  return slip === undefined
    ? { is: 'otherNote', note: pluck }
    : { is: 'wrongFret', fret: wanted + slip };
}

/**
 * A pluck is taken for the course that is due, unless it mends one that just failed
 * or repeats the last note. So a second try, or a knock, does not put the rest out of
 * step. Each course has a turn, and then the faulty ones are asked for again.
 */
export function afterPluck(
  check: ChordCheck,
  pluck: HeardPluck,
  midi: readonly number[],
): ChordCheck {
  const { frets, due, lastPluck, justFailed } = check;
  if (due === null) {
    return check;
  }
  const verdictOn = (course: number): CourseVerdict =>
    judgeCourse(pluck, midi.slice(2 * course, 2 * course + 2), frets[course]);
  const right = [due, ...justFailed].find(
    course => verdictOn(course).is === 'right',
  );
  if (right === undefined && pluck !== 'dead' && pluck === lastPluck) {
    return check;
  }
  const verdicts = check.verdicts.map((verdict, course) => {
    if (course === (right ?? due)) {
      return verdictOn(course);
    }
    // What failed after a course that is now mended was a try at that course.
    const mistaken =
      right !== undefined &&
      right !== due &&
      justFailed.indexOf(course) > justFailed.indexOf(right);
    return mistaken ? null : verdict;
  });
  const next = { ...check, verdicts };
  return {
    ...next,
    due:
      coursesToPluck(frets).find(course => !verdicts[course]) ??
      faultyCourses(next).at(0) ??
      null,
    lastPluck: pluck,
    justFailed: right === undefined ? [...justFailed, due] : [],
  };
}
