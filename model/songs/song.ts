import type { Localised } from '../language';
import type { Meter } from '../theory/meter';

export const SECTIONS = [
  'intro',
  'a',
  'b',
  'c',
  'verse',
  'refrain',
  'interlude',
  'fuga',
  'quimba',
  'jaleo',
  'coda',
] as const;

export interface Bar {
  /** On the first bar of each section. */
  section?: (typeof SECTIONS)[number];
  /** In place of `section`, a name that the player wrote. */
  heading?: string;
  /** On the first bar of each later phrase of a section. */
  phrase?: boolean;
  /** They share the beats equally: C C G in three beats is two of C and one of G. */
  chords: string[];
  beats: number;
  /** On every bar of a song, or on none. `melodyOf` reads it. */
  melody?: string;
  /** What is sung in it. */
  words?: string;
}

/** A line of a player's chart that has no chords: a later verse, or a note. */
export interface Passage {
  beforeBar: number;
  heading?: string;
  words: string;
}

export interface Song {
  id: string;
  title: string;
  genre: string;
  key: number;
  minor: boolean;
  bpm: number;
  meter: Meter;
  rhythmId: string;
  /** An original study has none. */
  origin?: {
    place: Localised;
    credit: Localised;
    /** The score or chart that this one was checked against. */
    source: Localised;
  };
  bars: Bar[];
  passages?: Passage[];
  /** The fret that a player's chart asks for. Its chords and key are then those of the shapes. */
  capo?: number;
}
