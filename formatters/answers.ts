import type { TFunction } from 'i18next';
import { secondsLeft } from '../model/drills/changeAttempt';
import type { ChordCheck } from '../model/drills/chordCheck';
import { octaveCounts, spellAnswer } from '../model/drills/notePlaces';
import type { NotesAttempt } from '../model/drills/notesAttempt';
import type { ChoiceOption, NotesQuestion } from '../model/drills/question';
import type { Attempt, TimedAttempt } from '../model/drills/round';
import type { ShapeFaults } from '../model/drills/shapes';
import { chordPitches, spellInChord, type Chord } from '../model/theory/chords';
import type { NoteNames } from './notes';

export function describeOption(option: ChoiceOption, t: TFunction): string {
  return 'chord' in option
    ? t(`music.types.${option.chord}.name`)
    : t(`music.intervals.${option.interval}`);
}

/** With its octave, where the octave counts. */
export function describeNote(
  question: NotesQuestion,
  note: number,
  names: NoteNames,
): string {
  return octaveCounts(question)
    ? names.pitch(note)
    : names.note(spellAnswer(question, note));
}

function describeNotes(
  attempt: NotesAttempt,
  t: TFunction,
  names: NoteNames,
): string {
  const { notes, wrongNote } = attempt;
  const answer = t('practice.answerWas', {
    answer: notes.map(note => describeNote(attempt, note, names)).join(' '),
  });
  return wrongNote === undefined
    ? answer
    : `${answer} ${t('practice.heard', { note: names.pitch(wrongNote) })}`;
}

/** What goes with the verdict on an answered question. */
export function describeAnswer(
  attempt: Exclude<Attempt, TimedAttempt>,
  t: TFunction,
  names: NoteNames,
): string {
  switch (attempt.kind) {
    case 'choice':
      return t('practice.answerWas', {
        answer: describeOption(attempt.options[attempt.answer], t),
      });
    case 'notes':
      return describeNotes(attempt, t, names);
    case 'change':
      return t(attempt.marks?.[0] ? 'practice.inTime' : 'practice.timeUp', {
        chord: names.chord(attempt.to.chord),
        seconds: secondsLeft(attempt),
      });
  }
}

export function listChordNotes(
  chord: Chord,
  names: NoteNames,
  pitches: number[] = chordPitches(chord),
): string {
  return pitches
    .map(pitch => names.note(spellInChord(pitch, chord)))
    .join(', ');
}

export function describeShape(
  chord: Chord,
  faults: ShapeFaults | null,
  t: TFunction,
  names: NoteNames,
): string {
  if (!faults) {
    return `${names.chord(chord)}: ${listChordNotes(chord, names)}.`;
  }
  return [
    ...(faults.outOfReach ? [t('chords.outOfReach')] : []),
    ...(['missing', 'foreign'] as const)
      .filter(kind => faults[kind].length > 0)
      .map(kind =>
        t(`chords.${kind}`, {
          notes: listChordNotes(chord, names, faults[kind]),
        }),
      ),
  ].join(' ');
}

export function describeCourse(
  { verdicts, frets }: ChordCheck,
  course: number,
  t: TFunction,
  names: NoteNames,
): string {
  const verdict = verdicts[course];
  const place = (fret: number): string =>
    t(fret === 0 ? 'chords.check.open' : 'chords.check.atFret', { fret });
  return t(`chords.check.verdicts.${verdict?.is ?? 'unheard'}`, {
    course: course + 1,
    wanted: place(frets[course]),
    heard: verdict?.is === 'wrongFret' && place(verdict.fret),
    note: verdict?.is === 'otherNote' && names.pitch(verdict.note),
  });
}
