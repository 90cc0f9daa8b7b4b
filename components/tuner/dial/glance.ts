import type { Readout } from '../../../model/tuner/Needle';
import { IN_TUNE_CENTS, isInBand } from '../../../model/tuner/SettleTimer';

/** What the dial says from across the room. `centred` is inside the band, with no second being counted. */
export type Glance =
  'idle' | 'low' | 'high' | 'twoStrings' | 'centred' | 'holding' | 'inTune';

/** Where each step of the scale begins, in cents either side of the note. */
export const STEPS = [IN_TUNE_CENTS, 10, 20];

export function glanceOf(readout: Readout | null): Glance {
  if (readout === null) {
    return 'idle';
  }
  const { state, withheld } = readout;
  if (state === 'holding' || state === 'inTune') {
    return state;
  }
  // The damped needle is still in the band for a moment after the note has left it.
  const cents = isInBand(readout.cents) ? readout.rawCents : readout.cents;
  if (isInBand(cents)) {
    return withheld === 'twoStrings' ? withheld : 'centred';
  }
  return cents < 0 ? 'low' : 'high';
}

/** How many steps are lit, from the band out to the needle: negative on the low side. */
export function litSteps(readout: Readout | null): number {
  return readout?.state === 'live'
    ? Math.sign(readout.cents) *
        STEPS.filter(from => Math.abs(readout.cents) > from).length || 0
    : 0;
}
