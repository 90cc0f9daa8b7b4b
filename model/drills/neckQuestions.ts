import { pick } from '../random';
import { sequence } from '../range';
import { QUESTION_COUNT } from '../records/progress';
import { everydayChords } from '../theory/grips/everyday';
import { lowestNote } from '../theory/neck';
import { pitchClass } from '../theory/pitch';
import { scaleNotes, type ScaleType } from '../theory/scales';
import { accidentalsOf, spellPlainly } from '../theory/spelling';
import { nearestTransposition, STRING_RANGE } from '../theory/tuning';
import { byLevel, distinctRun } from './distinctRun';
import type { ChangeQuestion, DrillSetup, NotesQuestion } from './question';

const isNatural = (midi: number): boolean =>
  accidentalsOf(spellPlainly(midi)) === 0;

export function fretboardQuestions({
  level,
  tuning,
  random,
}: DrillSetup): NotesQuestion[] {
  const isOpen = (pitch: number): boolean =>
    tuning.midi.some(open => pitchClass(open) === pitch);
  const pitches = sequence(12).filter(pitch =>
    byLevel(level, isNatural(pitch), true, !isOpen(pitch)),
  );
  return distinctRun(() => pick(pitches, random)).map(pitch => ({
    kind: 'notes',
    prompt: 'name',
    notes: [lowestNote(pitch, tuning.midi)],
    ...byLevel(
      level,
      { fretCount: 4 },
      { fretCount: 7 },
      { firstFret: 6, fretCount: 7 },
    ),
  }));
}

export function readingQuestions({
  level,
  tuning,
  random,
}: DrillSetup): NotesQuestion[] {
  const lowest = Math.min(...tuning.midi);
  const notes = sequence(byLevel(level, 13, 20, 20), lowest).filter(
    note => note <= STRING_RANGE.max && (level === 3 || isNatural(note)),
  );
  return distinctRun(() => pick(notes, random)).map(note => ({
    kind: 'notes',
    prompt: 'staff',
    notes: [note],
    fretCount: byLevel(level, 3, 7, 7),
  }));
}

export function scaleQuestions({
  level,
  tuning,
  random,
}: DrillSetup): NotesQuestion[] {
  const scales = byLevel<ScaleType[]>(
    level,
    ['minorPentatonic'],
    ['majorPentatonic', 'major', 'naturalMinor'],
    ['major', 'naturalMinor', 'harmonicMinor', 'dorian'],
  );
  const roots = byLevel(level, [9, 4, 2], [9, 4, 2, 0, 7], sequence(12));
  return distinctRun(() => ({
    root: pick(roots, random),
    scale: pick(scales, random),
  })).map(({ root, scale }) => {
    const notes = scaleNotes(
      lowestNote(root + nearestTransposition(tuning), tuning.midi),
      scale,
    );
    const descending = level === 3 && random() < 0.5;
    return {
      kind: 'notes',
      prompt: 'scale',
      scale,
      descending,
      notes: descending ? notes.reverse() : notes,
      fretCount: 5,
    };
  });
}

export function changeQuestions({
  level,
  tuning,
  random,
}: DrillSetup): ChangeQuestion[] {
  const chords = everydayChords(tuning).slice(
    0,
    byLevel(level, 6, 12, Infinity),
  );
  const path = distinctRun(() => pick(chords, random), QUESTION_COUNT + 1);
  return path.slice(1).map((to, i) => ({
    kind: 'change',
    from: path[i],
    to,
    seconds: byLevel(level, 15, 12, 7),
    showShape: level === 1,
  }));
}
