export const CONCERT_A_HZ = 440;
const CONCERT_A_MIDI = 69;

export function hzOfMidi(midi: number, a4Hz: number = CONCERT_A_HZ): number {
  return a4Hz * 2 ** ((midi - CONCERT_A_MIDI) / 12);
}

/** Not rounded: 69.5 is a quarter tone above A4. */
export function midiOfHz(hz: number, a4Hz: number = CONCERT_A_HZ): number {
  return CONCERT_A_MIDI + 12 * Math.log2(hz / a4Hz);
}

export function centsBetween(hz: number, targetHz: number): number {
  return 1200 * Math.log2(hz / targetHz);
}

/** 0 is C, 11 is B. Takes negative steps too. */
export function pitchClass(semitones: number): number {
  return ((semitones % 12) + 12) % 12;
}

export interface NearestNote {
  midi: number;
  cents: number;
}

export function nearestNote(hz: number, a4Hz: number): NearestNote {
  const exact = midiOfHz(hz, a4Hz);
  const midi = Math.round(exact);
  return { midi, cents: 100 * (exact - midi) };
}
