import { NO_CHORD, readChord, type WrittenChord } from '../chart/chordSymbol';
import { AS_WRITTEN, type SongSettings } from '../records/songs';
import { transposeChord, type Chord } from '../theory/chords';
import { chordNotes, gripsOf, type Grip } from '../theory/grips';
import { pitchClass } from '../theory/pitch';
import { transposeKey, type Key } from '../theory/spelling';
import type { Strings } from '../theory/tuning';
import type { Bar, Song } from './song';

/** A chord of the chart as the player fingers it: named as if the capo were the nut. */
export type Shape = Omit<WrittenChord, 'symbol'>;

export interface Shapes {
  soundingKey: Key;
  shapeKey: Key;
  /** By the symbol in the chart, in order of first use. */
  shapes: Map<string, Shape>;
}

export interface Voicing {
  /** A player's own tuning may have none. */
  grips: Grip[];
  chosen?: Grip;
  notes: number[];
}

/** A chart that asks for a capo shows its own chords, and sounds that much higher. */
export function writtenSettings({ capo = 0 }: Song): SongSettings {
  return { ...AS_WRITTEN, transpose: capo, capo };
}

/** The chords of these bars, each once, in order of first use. */
export function chordsOf(bars: Bar[]): WrittenChord[] {
  const symbols = new Set(bars.flatMap(bar => bar.chords));
  symbols.delete(NO_CHORD);
  return [...symbols].map(symbol => ({ ...readChord(symbol)!, symbol }));
}

export function shapesOf(
  song: Song,
  { transpose, capo }: Pick<SongSettings, 'transpose' | 'capo'>,
): Shapes {
  const soundingKey = transposeKey(
    { tonic: song.key, minor: song.minor },
    transpose,
  );
  const shift = transpose - capo;
  return {
    soundingKey,
    shapeKey: transposeKey(soundingKey, -capo),
    shapes: new Map(
      chordsOf(song.bars).map(({ symbol, chord, suffix, bass }) => [
        symbol,
        {
          chord: transposeChord(chord, shift),
          suffix,
          bass: bass === undefined ? bass : pitchClass(bass + shift),
        },
      ]),
    ),
  };
}

/** Whether it is outside the chord library, and so is played with the nearest grip. */
export function isApproximate({ suffix, bass }: Shape): boolean {
  return suffix !== undefined || bass !== undefined;
}

function idOf({ root, type }: Chord): string {
  return `${root} ${type}`;
}

/** A choice is kept by its frets, so it lapses in a tuning where they make another chord. */
export function withGrip(
  chosen: SongSettings['grips'],
  shape: Shape,
  grip: Grip,
): SongSettings['grips'] {
  return { ...chosen, [idOf(shape.chord)]: grip.frets.join() };
}

export function voicingsOf(
  shapes: Shapes['shapes'],
  { capo, grips: choices }: Pick<SongSettings, 'capo' | 'grips'>,
  tuning: Strings,
): Map<string, Voicing> {
  return new Map(
    [...shapes].map(([symbol, { chord }]) => {
      const sounding = transposeChord(chord, capo);
      const grips = gripsOf(sounding, tuning, capo);
      const chosen =
        grips.find(({ frets }) => frets.join() === choices?.[idOf(chord)]) ??
        grips.at(0);
      const notes = chosen?.notes ?? chordNotes(sounding, tuning, capo);
      return [symbol, { grips, chosen, notes }];
    }),
  );
}
