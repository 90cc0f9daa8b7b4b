import { noteAt, positionsWithin, type Position } from '../theory/neck';
import { pitchClass } from '../theory/pitch';
import { spellScale } from '../theory/scales';
import { pitchOf, spellPlainly, type Spelling } from '../theory/spelling';
import type { NotesQuestion } from './question';

/** Only a written note has to be in its own octave. */
export function isRightNote(
  { prompt }: NotesQuestion,
  wanted: number,
  sounded: number,
): boolean {
  return prompt === 'staff'
    ? sounded === wanted
    : pitchClass(sounded - wanted) === 0;
}

/** Every place that counts for a note, those in its own octave first. Either string of a course will do. */
export function rightPositions(
  question: NotesQuestion,
  wanted: number,
  midi: readonly number[],
): Position[] {
  const distance = (position: Position): number =>
    Math.abs(noteAt(midi, position) - wanted);
  return positionsWithin(question.fretCount, question.firstFret)
    .filter(({ course, fret }) =>
      midi
        .slice(2 * course, 2 * course + 2)
        .some(open => isRightNote(question, wanted, open + fret)),
    )
    .sort((a, b) => distance(a) - distance(b) || a.fret - b.fret);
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
