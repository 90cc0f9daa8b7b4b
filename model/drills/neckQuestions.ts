import { pick } from '../random';
import { sequence } from '../range';
import { QUESTION_COUNT } from '../records/progress';
import { gripsOf } from '../theory/grips';
import { everydayChords } from '../theory/grips/everyday';
import { lowestNote } from '../theory/neck';
import { pitchClass } from '../theory/pitch';
import { scaleNotes, type ScaleType } from '../theory/scales';
import { accidentalsOf, spellPlainly } from '../theory/spelling';
import { nearestTransposition, STRING_RANGE } from '../theory/tuning';
import { byLevel, distinctRun } from './distinctRun';
import { isAnswerable, withEnoughFrets } from './notePlaces';
import type { ChangeQuestion, DrillSetup, NotesQuestion } from './question';

const isNatural = (midi: number): boolean =>
  accidentalsOf(spellPlainly(midi)) === 0;

function drawAnswerable(
  questions: NotesQuestion[],
  { tuning, random }: DrillSetup,
): NotesQuestion[] {
  const answerable = questions.filter(each => isAnswerable(each, tuning.midi));
  return distinctRun(() => pick(answerable, random));
}

export function fretboardQuestions(setup: DrillSetup): NotesQuestion[] {
  const { level, tuning } = setup;
  const isOpen = (pitch: number): boolean =>
    tuning.midi.some(open => pitchClass(open) === pitch);
  const pitches = sequence(12).filter(pitch =>
    byLevel(level, isNatural(pitch), true, !isOpen(pitch)),
  );
  const questions = pitches.map((pitch): NotesQuestion => ({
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
  return drawAnswerable(questions, setup);
}

export function readingQuestions(setup: DrillSetup): NotesQuestion[] {
  const { level, tuning } = setup;
  const lowest = Math.min(...tuning.midi);
  const notes = sequence(byLevel(level, 13, 20, 20), lowest).filter(
    note => note <= STRING_RANGE.max && (level === 3 || isNatural(note)),
  );
  const questions = notes.map((note): NotesQuestion => ({
    kind: 'notes',
    prompt: 'staff',
    notes: [note],
    fretCount: byLevel(level, 3, 7, 7),
  }));
  return drawAnswerable(questions, setup);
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
    return withEnoughFrets(
      {
        kind: 'notes',
        prompt: 'scale',
        scale,
        descending,
        notes: descending ? notes.reverse() : notes,
        fretCount: 5,
      },
      tuning.midi,
    );
  });
}

/** None if the tuning has no two chords to change between. */
export function changeQuestions({
  level,
  tuning,
  random,
  chords = everydayChords(tuning).slice(0, byLevel(level, 6, 12, Infinity)),
}: DrillSetup): ChangeQuestion[] {
  const held = chords.flatMap(chord =>
    gripsOf(chord, tuning)
      .slice(0, 1)
      .map(grip => ({ chord, grip })),
  );
  if (held.length < 2) {
    return [];
  }
  const path = distinctRun(() => pick(held, random), QUESTION_COUNT + 1);
  return path.slice(1).map((to, i) => ({
    kind: 'change',
    from: path[i],
    to,
    fretCount: Math.max(5, ...path[i].grip.frets, ...to.grip.frets),
    seconds: byLevel(level, 15, 12, 7),
    showShape: level === 1,
  }));
}
