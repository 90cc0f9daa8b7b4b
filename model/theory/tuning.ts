import type { Localised } from '../language';
import { pitchClass } from './pitch';

export const STRING_COUNT = 10;
export const COURSE_COUNT = 5;
export const INSTRUMENTS = ['charango', 'ronroco', 'walaycho'] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

export const DEFAULT_TUNING_ID = 'natural';
/** The notes that a player's own tuning may use: E2 to E6. */
export const STRING_RANGE = { min: 40, max: 88 };

export interface Strings {
  /** Strings 1 to 10. */
  midi: readonly number[];
}

export interface Tuning extends Strings {
  id: string;
  /** The bundled tuning that this one is, or was copied from. */
  baseId: string;
  name: Localised;
  caption?: Localised;
  instrument: Instrument;
}

/** Strings 1 to 10 of temple natural. Every bundled tuning is a transposition of it. */
export const TEMPLE_NATURAL: readonly number[] = [
  76, 76, 69, 69, 64, 76, 72, 72, 67, 67,
];

/** Strings count from 0 in code and from 1 on screen; so do courses. */
export function courseOf(string: number): number {
  return Math.floor(string / 2);
}

export function partnerOf(string: number): number {
  return string % 2 === 0 ? string + 1 : string - 1;
}

export type Gauge = 'thick' | 'thin';

/** Which string of an octave pair this is, or null on any other course. */
export function gaugeOf(midi: readonly number[], string: number): Gauge | null {
  const above = midi[string] - midi[partnerOf(string)];
  if (Math.abs(above) !== 12) {
    return null;
  }
  return above > 0 ? 'thin' : 'thick';
}

/** The semitones from temple natural that most of the strings share. */
export function nearestTransposition({ midi }: Strings): number {
  const shifts = midi.map((note, string) => note - TEMPLE_NATURAL[string]);
  const count = (shift: number): number =>
    shifts.filter(other => other === shift).length;
  return shifts.reduce((best, next) =>
    next !== best && count(next) > count(best) ? next : best,
  );
}

/** Semitones from temple natural, or null if the intervals differ so that its shapes do not hold. Octaves do not matter. */
export function transpositionOf(tuning: Strings): number | null {
  const shift = nearestTransposition(tuning);
  return tuning.midi.every(
    (note, string) => pitchClass(note - TEMPLE_NATURAL[string] - shift) === 0,
  )
    ? shift
    : null;
}

/** The same strings pulled to a smaller instrument's pitch can snap. */
export function isRiskyChange(from: Tuning, to: Tuning): boolean {
  return (
    from.instrument !== to.instrument &&
    to.midi.some((note, string) => note > from.midi[string])
  );
}

/** Each instrument's highest bundled tuning, in semitones from temple natural. */
const HIGHEST_TRANSPOSITION: Record<Instrument, number> = {
  charango: 0,
  ronroco: -5,
  walaycho: 7,
};
/** Two semitones add a quarter to a string's tension. */
const UNSAFE_SEMITONES = 2;

export function unsafeStrings(
  midi: readonly number[],
  instrument: Instrument,
): number[] {
  return midi.flatMap((note, string) => {
    // The octave pair may be strung either way round: its higher note is the thin string's.
    const pair = [TEMPLE_NATURAL[string], TEMPLE_NATURAL[partnerOf(string)]];
    const above = note - midi[partnerOf(string)];
    const usual =
      above === 0 ? pair[0] : above > 0 ? Math.max(...pair) : Math.min(...pair);
    return note >= usual + HIGHEST_TRANSPOSITION[instrument] + UNSAFE_SEMITONES
      ? [string]
      : [];
  });
}
