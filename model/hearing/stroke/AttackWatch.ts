import type { Block } from '../front/block';
import { BurstFinder, type Burst } from './BurstFinder';

// Levels are eighth roots of power: these are 8 and 14 dB.
const PLUCK_LEAP = 1.25;
/** A thud comes and goes this steeply. A syllable does not. */
const THUD_STEP = 1.5;
/** In slices: a course's strings and the finger's own noise come within the first, and a note is named within the second. */
const ONE_PLUCK = 26;
const NAMING = 68;

const isThud = ({ leap, fall }: Burst): boolean =>
  Math.min(leap, fall) > THUD_STEP;

/** Keeps each sudden sound until a note claims it. */
export class AttackWatch {
  private bursts = new BurstFinder();
  private unclaimed: Burst | null = null;

  /** Whether a thud has now waited for its note in vain. */
  hear(block: Block): boolean {
    if (block.afterGap) {
      this.bursts = new BurstFinder();
      this.unclaimed = null;
    }
    const { bursts, unclaimed } = this;
    const burst = bursts.hear(block);
    const attack = burst && burst.leap > PLUCK_LEAP ? burst : null;
    const isOver =
      unclaimed !== null &&
      (attack
        ? attack.at - unclaimed.at > ONE_PLUCK
        : bursts.slices - unclaimed.at > NAMING);
    this.unclaimed = attack ?? (isOver ? null : unclaimed);
    return isOver && isThud(unclaimed);
  }

  /** A note has been named. Tells whether it began with an attack. */
  claim(): boolean {
    const { unclaimed } = this;
    this.unclaimed = null;
    return unclaimed !== null;
  }
}
