import type { Localised } from '../language';
import { parseChord, type Chord } from '../theory/chords';
import type { Meter } from '../theory/meter';

export const EXERCISE_TOOLS = [
  'Scales',
  'Capo',
  'Recorder',
  'Chords',
  'Chromatic',
] as const;

export type Destination =
  | {
      screen: 'Drill';
      params: { drillId: string; rhythmId?: string; bpm?: number };
    }
  | { screen: 'Song'; params: { songId: string; tempoPct: number } }
  | { screen: 'ShapeDrill' | 'Drone'; shape: string }
  | { screen: 'Metronome'; bpm: number; meter: Meter }
  | { screen: (typeof EXERCISE_TOOLS)[number] };

export type StrumExample = { bpm: number; bars: string } & (
  { rhythmId: string } | { grid: string }
);

export interface TabExample {
  bpm: number;
  notesPerBeat: number;
  tab: string;
}

/** docs/content.md gives the notation of chords, bars and tablature. */
export type Block =
  | { kind: 'text'; value: Localised }
  | { kind: 'chord'; value: string }
  | { kind: 'audio'; value: StrumExample | TabExample }
  | { kind: 'exercise'; value: { text: Localised; opens: Destination } };

export interface Lesson {
  id: string;
  courseId: string;
  order: number;
  title: Localised;
  blocks: Block[];
}

/** Reads "Am C:2": chord symbols, each with an optional number. */
export function parseChordList(
  text: string,
): { chord: Chord; number?: number }[] {
  return text.split(' ').map(word => {
    const [symbol, number] = word.split(':');
    return {
      chord: parseChord(symbol),
      number: number ? Number(number) : undefined,
    };
  });
}
