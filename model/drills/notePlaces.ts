import { noteAt, positionsWithin, type Position } from '../theory/neck';
import { pitchClass } from '../theory/pitch';
import { spellScale } from '../theory/scales';
import { pitchOf, spellPlainly, type Spelling } from '../theory/spelling';
import type { NotesQuestion } from './question';

/** A note that was written or heard must be found in its own octave. */
export function octaveCounts({ prompt }: NotesQuestion): boolean {
  return prompt === 'staff' || prompt === 'phrase';
}

/** Every place that counts for a note, those in its own octave first. Either string of a course will do. */
export function rightPositions(
  question: NotesQuestion,
  wanted: number,
  midi: readonly number[],
): Position[] {
  const anyOctave = !octaveCounts(question);
  const distance = (position: Position): number =>
    Math.abs(noteAt(midi, position) - wanted);
  return positionsWithin(question.fretCount, question.firstFret)
    .filter(({ course, fret }) =>
      midi
        .slice(2 * course, 2 * course + 2)
        .map(open => open + fret - wanted)
        .some(away => (anyOctave ? pitchClass(away) : away) === 0),
    )
    .sort((a, b) => distance(a) - distance(b) || a.fret - b.fret);
}

/** Whether the stretch of neck on show has all of the question's notes. */
export function isAnswerable(
  question: NotesQuestion,
  midi: readonly number[],
): boolean {
  const given = question.prompt === 'phrase' ? [question.firstNote] : [];
  return [...given, ...question.notes].every(
    note => rightPositions(question, note, midi).length > 0,
  );
}

/** Shows more frets where a player's own tuning needs them. */
export function withEnoughFrets(
  question: NotesQuestion,
  midi: readonly number[],
): NotesQuestion {
  return isAnswerable(question, midi)
    ? question
    : withEnoughFrets({ ...question, fretCount: question.fretCount + 1 }, midi);
}

export function spellAnswer(question: NotesQuestion, note: number): Spelling {
  const scale =
    question.prompt === 'scale'
      ? spellScale(question.notes[0], question.scale)
      : [];
  return (
    scale.find(each => pitchOf(each) === pitchClass(note)) ?? spellPlainly(note)
  );
}
