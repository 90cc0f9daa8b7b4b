import { noteAt, type Position } from '../theory/neck';
import { rightPositions } from './notePlaces';
import type { Marked, NotesQuestion } from './question';

export type NotesAttempt = NotesQuestion &
  Marked & {
    /** Where each note was found, so far. */
    found: Position[];
    wrongPlace?: Position;
    wrongNote?: number;
  };

export function tapNote(
  attempt: NotesAttempt,
  position: Position,
  midi: readonly number[],
): NotesAttempt {
  const { notes, found } = attempt;
  const sounds = (note: number): boolean =>
    rightPositions(attempt, note, midi).some(
      ({ course, fret }) =>
        course === position.course && fret === position.fret,
    );
  if (sounds(notes[found.length])) {
    return {
      ...attempt,
      found: [...found, position],
      marks: found.length + 1 === notes.length ? [true] : undefined,
    };
  }
  const replaysGivenNote =
    attempt.prompt === 'phrase' &&
    found.length === 0 &&
    sounds(attempt.firstNote);
  const repeatsScaleNote =
    attempt.prompt === 'scale' &&
    found.length > 0 &&
    sounds(notes[found.length - 1]);
  return replaysGivenNote || repeatsScaleNote
    ? attempt
    : { ...attempt, wrongPlace: position, marks: [false] };
}

/** An octave course is heard as its lower note, and counts for either of its two. */
export function hearNote(
  attempt: NotesAttempt,
  note: number,
  midi: readonly number[],
): NotesAttempt {
  const [wanted] = attempt.notes;
  const right =
    note === wanted ||
    rightPositions(attempt, wanted, midi).some(
      position => noteAt(midi, position) === note,
    );
  return { ...attempt, wrongNote: right ? undefined : note, marks: [right] };
}
