import type { Performance } from '../playback/performance';
import type { Grid } from '../playback/rhythm';
import type { Random } from '../random';
import type { Level } from '../records/progress';
import type { Chord, ChordType } from '../theory/chords';
import type { ScaleType } from '../theory/scales';
import type { Tuning } from '../theory/tuning';

// prettier-ignore
export const INTERVALS = [
  'minorSecond', 'majorSecond', 'minorThird', 'majorThird', 'fourth', 'tritone',
  'fifth', 'minorSixth', 'majorSixth', 'minorSeventh', 'majorSeventh', 'octave',
] as const;

export type ChoiceOption =
  { chord: ChordType } | { interval: (typeof INTERVALS)[number] };

export interface ChoiceQuestion {
  kind: 'choice';
  sound: Performance;
  options: ChoiceOption[];
  /** An index into the options. */
  answer: number;
}

/** Answered by sounding these notes in order. */
export type NotesQuestion = {
  kind: 'notes';
  notes: number[];
  firstFret?: number;
  fretCount: number;
} & (
  | { prompt: 'name' | 'staff' }
  | { prompt: 'phrase'; firstNote: number }
  | { prompt: 'scale'; scale: ScaleType; descending: boolean }
);

export interface ChangeQuestion {
  kind: 'change';
  from: Chord;
  to: Chord;
  seconds: number;
  showShape: boolean;
}

/** Each bar counts as one question. */
export interface TimedQuestion {
  kind: 'timed';
  prompt: 'pulse' | 'echo' | 'strum';
  grid: Grid;
  bpm: number;
  /** What the app plays during each of the player's bars. */
  bars: ('pattern' | 'click' | 'nothing')[];
  /** Whether the screen points to each stroke as it falls due. */
  leadsStrokes?: boolean;
  closeCounts: boolean;
}

export type Question =
  ChoiceQuestion | NotesQuestion | ChangeQuestion | TimedQuestion;

export interface DrillSetup {
  level: Level;
  tuning: Tuning;
  random: Random;
  /** The strum trainer's. */
  strum: { grid: Grid; bpm: number };
}
