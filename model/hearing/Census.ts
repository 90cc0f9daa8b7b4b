import { BLOCK, SLICES_PER_BLOCK, type Block } from './front/block';
import { isOvertone, newPeaks, powerOf, type Peak } from './front/peaks';
import { Spectrum } from './front/Spectrum';
import type { Levels, Struck } from './Loudness';

/** In slices after the onset: once the thump is over, and once a slow hand has passed. */
const COUNT_AT = { first: 20, second: 40 };
/** Strings that are left alone have lost more of their peak energy than this by the first count. */
const STILL_MOVING = 0.7;
const NOTE_SHARE = 0.04;
/** Most syllables stay within 10 dB of the room's mean, and are not worth a spectrum. */
const OVER_THE_ROOM = 10;

/** All the pitches that one movement of the hand set ringing. */
export interface Attack extends Struck {
  peaks: Peak[];
}

interface Counting extends Struck {
  peak: number;
  counted: boolean;
  mixed: boolean;
  handMoving: boolean;
}

const isLoud = ({ peak, before }: Counting): boolean =>
  peak > OVER_THE_ROOM * before.roomMean;

/** Takes a long, fine spectrum after each loud onset, in which neighbouring notes stand apart. */
export class Census {
  private readonly spectrum = new Spectrum(4 * BLOCK);
  private attack: Counting | null = null;

  /** It counts a second time if the hand was still moving, or it found several notes that made no strum. */
  hear(block: Block, before: Levels, strumming: boolean): Attack | null {
    const { onset, energy } = block;
    const { attack } = this;
    const goesOn = attack?.handMoving && isLoud(attack);
    if (onset?.kind === 'sure' && !goesOn) {
      const { slicesAgo } = onset;
      this.attack = {
        slicesAgo,
        before,
        peak: energy,
        counted: false,
        mixed: false,
        handMoving: true,
      };
      return null;
    }
    if (!attack) {
      return null;
    }
    attack.peak = Math.max(attack.peak, energy);
    attack.slicesAgo += SLICES_PER_BLOCK;
    if (attack.slicesAgo >= COUNT_AT.second) {
      this.attack = null;
      return attack.handMoving || (attack.mixed && !strumming)
        ? this.count(attack, block)
        : null;
    }
    if (attack.slicesAgo >= COUNT_AT.first && !attack.counted) {
      attack.handMoving = energy > STILL_MOVING * attack.peak;
      return this.count(attack, block);
    }
    return null;
  }

  private count(attack: Counting, block: Block): Attack | null {
    const { spectrum } = this;
    const { slicesAgo, before, counted } = attack;
    if (!isLoud(attack)) {
      this.attack = null;
      return null;
    }
    if (!counted) {
      spectrum.measureBefore(block, slicesAgo);
      attack.counted = true;
    }
    spectrum.measure(block);
    const peaks = newPeaks(spectrum);
    const total = powerOf(peaks);
    if (!counted && total <= before.faintest) {
      this.attack = null;
      return null;
    }
    const loud = peaks.filter(({ power }) => power > NOTE_SHARE * total);
    attack.mixed = loud.slice(1).some(({ hz }) => !isOvertone(hz, loud[0].hz));
    return { peaks, slicesAgo, before };
  }
}
