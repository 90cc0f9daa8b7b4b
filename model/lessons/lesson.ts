import type { Localised } from '../language';
import { parseChord, type Chord } from '../theory/chords';
import { naturalShapes } from '../theory/grips';
import type { Meter } from '../theory/meter';
import type { ScaleType } from '../theory/scales';

/** A `shape` is a chord or root as temple natural names it. */
export type Destination =
  | {
      screen: 'Drill';
      params: { drillId: string; rhythmId?: string; bpm?: number };
      shapes?: string;
    }
  | { screen: 'Song'; params: { songId: string; tempoPct: number } }
  | { screen: 'ShapeDrill' | 'Chords' | 'Drone'; shape: string }
  | { screen: 'Scales'; shape: string; type: ScaleType }
  | { screen: 'Metronome' | 'Recorder'; params?: { bpm: number; meter: Meter } }
  | { screen: 'Capo'; params: { capo: number } }
  | { screen: 'Tuner' | 'Simulation' };

/** A task that opens nothing is done with the lesson in view. */
export interface Task {
  text: Localised;
  opens?: Destination;
}

export type StrumExample = { title?: Localised; bpm: number; bars: string } & (
  { rhythmId: string } | { grid: string; meter?: Meter }
);

export interface TabExample {
  title?: Localised;
  bpm: number;
  notesPerBeat: number;
  /** The strings and the neck stand in for tablature; the staff goes above it. */
  shownOn?: 'strings' | 'neck' | 'staff';
  /** The song whose melody this is part of. */
  tuneOf?: string;
  tab: string;
}

export type Example = StrumExample | TabExample;

/** docs/content.md gives the notation of names, chords, bars and tablature. */
export type Block =
  | { kind: 'text'; value: Localised }
  | { kind: 'drawing'; value: string }
  | { kind: 'chord'; value: string }
  | { kind: 'audio'; value: Example }
  | { kind: 'exercise'; value: Task[] };

export interface Lesson {
  id: string;
  courseId: string;
  order: number;
  title: Localised;
  /** The ideas, chords and strums that no earlier lesson may use. */
  teaches: string[];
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

export function isOpenStrings(chord: Chord): boolean {
  return !naturalShapes(chord)[0].frets.some(Boolean);
}
