import { hzOfMidi } from '../../theory/pitch';

/** Each is the MIDI notes of one chord, as it is held. */
export type Grips = readonly (readonly number[])[];

/** Where the offered chords lie. */
export interface Compass {
  lowest: number;
  /** The least distance between two notes that may sound together. */
  closestHz: number;
  a4Hz: number;
}

export function compassOf(grips: Grips, a4Hz: number): Compass {
  const lowest = Math.min(...grips.flat());
  // A wrong grip may put a whole tone at the bottom.
  const distances = [[lowest, lowest + 2], ...grips].flatMap(grip => {
    const pitches = [...new Set(grip)]
      .sort((a, b) => a - b)
      .map(note => hzOfMidi(note));
    return pitches.slice(1).map((hz, i) => hz - pitches[i]);
  });
  return { lowest, closestHz: Math.min(...distances), a4Hz };
}
