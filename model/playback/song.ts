import type { Localised } from '../language';
import type { SongPrefs } from '../records/songs';
import { parseChord, transposeChord, type Chord } from '../theory/chords';
import { chordNotes, gripsOf } from '../theory/grips';
import { BEATS, type Meter } from '../theory/meter';
import type { Fingering } from '../theory/neck';
import { transposeKey, type Key } from '../theory/spelling';
import type { Tuning } from '../theory/tuning';
import { COUNT_IN, type Performance, type Step } from './performance';
import { clickBar, strumBar, type Grid } from './rhythm';

export const SECTIONS = [
  'intro',
  'a',
  'b',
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
  chords: string[];
  beats: number;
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
  origin?: { place: Localised; credit: Localised };
  bars: Bar[];
}

export interface Grip {
  /** Named as if the capo were the nut. */
  shape: Chord;
  /** A player's own tuning may have none. */
  fingering: Fingering | undefined;
  notes: number[];
}

export interface Arrangement {
  soundingKey: Key;
  shapeKey: Key;
  /** By the symbol in the chart. */
  grips: Record<string, Grip>;
}

export function arrange(
  song: Song,
  { transpose, capo }: Pick<SongPrefs, 'transpose' | 'capo'>,
  tuning: Tuning,
): Arrangement {
  const soundingKey = transposeKey(
    { tonic: song.key, minor: song.minor },
    transpose,
  );
  const grips = [...new Set(song.bars.flatMap(bar => bar.chords))].map(
    symbol => {
      const chord = transposeChord(parseChord(symbol), transpose);
      return [
        symbol,
        {
          shape: transposeChord(chord, -capo),
          fingering: gripsOf(chord, tuning, capo).at(0),
          notes: chordNotes(chord, tuning, capo),
        },
      ];
    },
  );
  return {
    soundingKey,
    shapeKey: transposeKey(soundingKey, -capo),
    grips: Object.fromEntries(grips),
  };
}

/** `current` is read as the song goes, so tempo and key can change while it plays. */
export function songPerformance(
  song: Song,
  grid: Grid,
  current: () => { bpm: number; grips: Arrangement['grips'] },
): Performance {
  function* steps(): Generator<Step> {
    yield* clickBar(COUNT_IN, BEATS[song.meter], current().bpm);
    for (const [bar, { beats, chords }] of song.bars.entries()) {
      const voicings = chords.map(symbol => current().grips[symbol].notes);
      yield* strumBar(grid, { bar, beats, voicings }, () => current().bpm);
    }
  }
  return {
    notes: Object.values(current().grips).flatMap(grip => grip.notes),
    steps: steps(),
  };
}
