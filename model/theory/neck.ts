import { sequence } from '../range';
import { pitchClass } from './pitch';
import { COURSE_COUNT, courseOf } from './tuning';

/** The fret of a course that is damped. */
export const MUTED = -1;

/** Both lists run from course 1 to course 5. A barre's courses count from 1. */
export interface Fingering {
  frets: number[];
  fingers: number[];
  barre?: { fret: number; fromCourse: number; toCourse: number };
}

export interface Position {
  course: number;
  fret: number;
}

export const FINGERS = [1, 2, 3, 4] as const;
export type Finger = (typeof FINGERS)[number];

export const CAPO_RANGE = { min: 0, max: 7 };

export const COURSES = sequence(COURSE_COUNT);
export const OPEN_FRETS = COURSES.map(() => 0);

/** Presses a fret, or lifts it if it was pressed. */
export function toggleFret(
  frets: readonly number[],
  { course, fret }: Position,
): number[] {
  const next = [...frets];
  next[course] = frets[course] === fret ? 0 : fret;
  return next;
}

/**
 * What each of the ten strings sounds with these frets held. A muted course doubles
 * one that rings, so a strum adds no foreign note and still ends the last chord's.
 */
export function stringNotes(
  midi: readonly number[],
  frets: readonly number[],
  capo: number = 0,
): number[] {
  const ringing = frets.findIndex(fret => fret !== MUTED);
  return midi.map((_, string) => {
    const course =
      frets[courseOf(string)] === MUTED ? ringing : courseOf(string);
    return midi[2 * course + (string % 2)] + capo + frets[course];
  });
}

/** An octave course is heard as its lower note. */
export function noteAt(
  midi: readonly number[],
  { course, fret }: Position,
): number {
  return Math.min(midi[2 * course], midi[2 * course + 1]) + fret;
}

/** The open courses and a stretch of frets, lowest first. */
export function positionsWithin(
  fretCount: number,
  firstFret: number = 1,
): Position[] {
  return [0, ...sequence(fretCount, firstFret)].flatMap(fret =>
    COURSES.map(course => ({ course, fret })),
  );
}

/** Every place where a pitch lies, in any octave. */
export function positionsOf(
  pitch: number,
  midi: readonly number[],
  lastFret: number,
): Position[] {
  return positionsWithin(lastFret).filter(
    position => pitchClass(noteAt(midi, position) - pitch) === 0,
  );
}

/** The lowest note of this pitch that the instrument has. */
export function lowestNote(pitch: number, midi: readonly number[]): number {
  const lowest = Math.min(...midi);
  return lowest + pitchClass(pitch - lowest);
}
