export const STRING_COUNT = 10;
export const COURSE_COUNT = 5;
export const INSTRUMENTS = ['charango', 'ronroco', 'walaycho'] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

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

/** Semitones from temple natural, for a bundled tuning. */
export function offsetOf(midi: readonly number[]): number {
  return midi[0] - TEMPLE_NATURAL[0];
}
