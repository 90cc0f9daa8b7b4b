import { partnerOf } from '../theory/tuning';
import type { Situation } from './placing';

/** Two strings that sound together and disagree. */
export interface TwoStrings {
  octave: boolean;
  /** The thick string first in an octave, and otherwise the truer one. */
  cents: [number, number];
}

/** From the target or from its nearest octave. */
export function centsFromOctave(midi: number, target: number): number {
  const semitones = midi - target;
  return 100 * (semitones - 12 * Math.round(semitones / 12));
}

export function twoStrings(
  midi: number,
  otherMidi: number,
  target: number,
): TwoStrings {
  const octave = Math.abs(midi - otherMidi) > 6;
  const low = centsFromOctave(Math.min(midi, otherMidi), target);
  const high = centsFromOctave(Math.max(midi, otherMidi), target);
  return {
    octave,
    cents:
      octave || Math.abs(low) <= Math.abs(high) ? [low, high] : [high, low],
  };
}

/** Which of the two is the selected string: told by its octave, or by a partner that has its tick. */
export function selectedCents(
  { octave, cents }: TwoStrings,
  lowMidi: number,
  { tuning, session }: Situation,
): number | null {
  if (octave) {
    return cents[tuning[session.selected] > lowMidi + 6 ? 1 : 0];
  }
  const partner = partnerOf(session.selected);
  return session.tuned[partner] &&
    !session.marked[partner] &&
    tuning[partner] === tuning[session.selected]
    ? cents[1]
    : null;
}
