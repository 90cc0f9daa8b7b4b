import { chordPerformance, melodyPerformance } from '../playback/performance';
import { pick, type Random } from '../random';
import { sequence } from '../range';
import { chordPitches, type ChordType } from '../theory/chords';
import { scaleNotes } from '../theory/scales';
import { STRING_COUNT, courseOf, type Strings } from '../theory/tuning';
import { byLevel, distinctRun } from './distinctRun';
import { withEnoughFrets } from './notePlaces';
import {
  INTERVALS,
  type ChoiceQuestion,
  type DrillSetup,
  type NotesQuestion,
} from './question';

function anyLowNote({ midi }: Strings, random: Random): number {
  return Math.min(...midi) + pick(sequence(12), random);
}

export function chordTypeQuestions({
  level,
  tuning,
  random,
}: DrillSetup): ChoiceQuestion[] {
  const types = byLevel<ChordType[]>(
    level,
    ['major', 'm'],
    ['major', 'm', '7', 'sus4'],
    ['major', 'm', '7', 'm7', 'maj7', 'sus4', 'dim', 'aug'],
  );
  return distinctRun(() => ({
    type: pick(types, random),
    root: anyLowNote(tuning, random),
  })).map(({ type, root }) => {
    // The root is lowest, since inverted chords of different types can share their notes.
    const steps = [...chordPitches({ root: 0, type }), 12, 0];
    return {
      kind: 'choice',
      sound: chordPerformance(
        sequence(STRING_COUNT).map(
          string => root + steps[4 - courseOf(string)],
        ),
      ),
      options: types.map(chord => ({ chord })),
      answer: types.indexOf(type),
    };
  });
}

export function intervalQuestions({
  level,
  tuning,
  random,
}: DrillSetup): ChoiceQuestion[] {
  const sizes = byLevel(
    level,
    [2, 7, 12],
    [2, 3, 4, 5, 7, 12],
    sequence(12, 1),
  );
  return distinctRun(() => ({
    size: pick(sizes, random),
    low: anyLowNote(tuning, random),
  })).map(({ size, low }) => {
    const falling = level === 3 && random() < 0.5;
    return {
      kind: 'choice',
      sound: melodyPerformance(
        falling ? [low + size, low] : [low, low + size],
        0.8,
      ),
      options: sizes.map(each => ({ interval: INTERVALS[each - 1] })),
      answer: sizes.indexOf(size),
    };
  });
}

export function dictationQuestions({
  level,
  tuning,
  random,
}: DrillSetup): NotesQuestion[] {
  const secondCourse = tuning.midi[2];
  const scale = scaleNotes(
    secondCourse,
    level === 3 ? 'naturalMinor' : 'minorPentatonic',
  );
  const widestLeap = byLevel(level, 1, 2, 4);

  function phrase(): number[] {
    const degrees = [
      level === 1 ? pick([0, 3], random) : pick(sequence(scale.length), random),
    ];
    while (degrees.length < byLevel(level, 3, 4, 6)) {
      const last = degrees[degrees.length - 1];
      degrees.push(
        pick(
          sequence(scale.length).filter(
            next => next !== last && Math.abs(next - last) <= widestLeap,
          ),
          random,
        ),
      );
    }
    return degrees.map(degree => scale[degree]);
  }

  return distinctRun(phrase).map(([firstNote, ...notes]) =>
    withEnoughFrets(
      {
        kind: 'notes',
        prompt: 'phrase',
        firstNote,
        sound: melodyPerformance([firstNote, ...notes], 0.7),
        notes,
        fretCount: 5,
      },
      tuning.midi,
    ),
  );
}
