import { BLOCK, SLICES_PER_BLOCK, type Block } from './front/block';
import { newPeaks, powerOf, type Peak } from './front/peaks';
import { Spectrum } from './front/Spectrum';
import type { Levels, Struck } from './Loudness';

/** In slices after the onset: once the thump is over, and again if a slow hand was still moving. */
const COUNTS_AT = [20, 40];
const STILL_MOVING = 0.7;
const OVER_THE_ROOM = 10;
/** An onset this much louder is the player's, and the one before it was the room's. */
const TAKES_OVER = 10;

/** All the pitches that one movement of the hand set ringing. */
export interface Attack extends Struck {
  peaks: Peak[];
}

/** Takes a long, fine spectrum after each loud onset, in which neighbouring notes stand apart. */
export class Census {
  private readonly spectrum = new Spectrum(4 * BLOCK);
  private attack: (Struck & { counts: number; peak: number }) | null = null;

  hear(block: Block, levels: Levels): Attack | null {
    const { onset, energy } = block;
    const { spectrum, attack } = this;
    const loud = attack && attack.peak > OVER_THE_ROOM * attack.before.roomMean;
    if (
      onset?.kind === 'sure' &&
      (!loud || energy > TAKES_OVER * attack.peak)
    ) {
      this.attack = {
        slicesAgo: onset.slicesAgo,
        before: levels,
        counts: 0,
        peak: energy,
      };
      return null;
    }
    if (!attack) {
      return null;
    }
    attack.peak = Math.max(attack.peak, energy);
    attack.slicesAgo += SLICES_PER_BLOCK;
    const { slicesAgo, before, peak } = attack;
    if (slicesAgo < COUNTS_AT[attack.counts]) {
      return null;
    }
    if (
      !loud ||
      ++attack.counts === COUNTS_AT.length ||
      energy < STILL_MOVING * peak
    ) {
      this.attack = null;
    }
    if (!loud) {
      return null;
    }
    spectrum.measureBefore(block, slicesAgo);
    spectrum.measure(block);
    const peaks = newPeaks(spectrum);
    return powerOf(peaks) > before.faintest
      ? { peaks, slicesAgo, before }
      : null;
  }
}
