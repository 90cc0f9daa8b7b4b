import type { Performance } from '../playback/performance';
import type { Grid } from '../playback/rhythm';
import type { Random } from '../random';
import type { Level } from '../records/progress';
import type { Chord, ChordType } from '../theory/chords';
import type { Grip } from '../theory/grips';
import type { ScaleType } from '../theory/scales';
import type { Strings } from '../theory/tuning';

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
  | { prompt: 'phrase'; firstNote: number; sound: Performance }
  | { prompt: 'scale'; scale: ScaleType; descending: boolean }
);

export interface HeldChord {
  chord: Chord;
  grip: Grip;
}

export interface ChangeQuestion {
  kind: 'change';
  from: HeldChord;
  to: HeldChord;
  fretCount: number;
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

export interface Marked {
  /** Given with the answer: right or wrong, for each point that the question is worth. */
  marks?: boolean[];
}

export interface DrillSetup {
  level: Level;
  tuning: Strings;
  random: Random;
  /** The strum trainer's. */
  strum: { grid: Grid; bpm: number };
  /** The chords to change between, when a lesson names them. */
  chords?: Chord[];
}
