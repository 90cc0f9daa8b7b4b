import { sum } from '../../statistics';
import { BLOCK, type Block } from '../front/block';
import { Spectrum } from '../front/Spectrum';
import { BurstFinder, type Burst } from './BurstFinder';

/** Levels are eighth roots of power, so this is 8 dB. */
const PLUCK_LEAP = 1.25;
/** A dead course comes and goes by 14 dB, is within 20 dB of the last pluck, and has some body. */
const THUD = { step: 1.5, ofPluck: 0.56, peakRise: 1.2 };
/** In slices: a course's strings and the finger's own noise come within the first, and a note is named within the second. */
const ONE_PLUCK = 26;
const NAMING = 68;
/** An attack is timed at its middle, this long after it began. */
const LEAD_SLICES = 4;
/** A note was plucked if this much of it is new. Its higher partials tell most. */
const NEW_SHARE = 0.4;
const ORDERS = [1, 2, 3, 4];

/** Keeps each sudden sound until a note claims it. */
export class AttackWatch {
  private readonly spectrum = new Spectrum(2 * BLOCK);
  private bursts = new BurstFinder('alone');
  private unclaimed: Burst | null = null;
  private pluckLevel = 0;

  /** Whether a thud has now waited for its note in vain. */
  hear(block: Block): boolean {
    if (block.afterGap) {
      this.bursts = new BurstFinder('alone');
      this.unclaimed = null;
    }
    const { bursts, spectrum, unclaimed } = this;
    const burst = bursts.hear(block);
    const attack = burst && burst.leap > PLUCK_LEAP ? burst : null;
    if (attack) {
      spectrum.measureBefore(
        block,
        Math.round(bursts.slices - attack.at) + LEAD_SLICES,
      );
      spectrum.measure(block);
    }
    const isOver =
      unclaimed !== null &&
      (attack
        ? attack.at - unclaimed.at > ONE_PLUCK
        : bursts.slices - unclaimed.at > NAMING);
    this.unclaimed = attack ?? (isOver ? null : unclaimed);
    return isOver && this.isThud(unclaimed);
  }

  /** Whether an attack began this note. A pair that beats swells without one, and a course may ring on through another's thud. */
  claim(hz: number): boolean {
    if (!this.unclaimed || !this.hasGained(hz)) {
      return false;
    }
    this.pluckLevel = this.unclaimed.level;
    this.unclaimed = null;
    return true;
  }

  /** A syllable is slower, and a hand that stops the strings is softer or adds nothing at their pitches. */
  private isThud({ leap, fall, level, peakRise }: Burst): boolean {
    return (
      Math.min(leap, fall) > THUD.step &&
      level > THUD.ofPluck * this.pluckLevel &&
      peakRise > THUD.peakRise
    );
  }

  private hasGained(hz: number): boolean {
    const { spectrum } = this;
    const { power, hzPerBin } = spectrum;
    const surplus = ORDERS.map(order => {
      const whole = power[Math.round((order * hz) / hzPerBin)] ?? 0;
      return order ** 2 * (spectrum.gainAt(order * hz) - NEW_SHARE * whole);
    });
    return sum(surplus) > 0;
  }
}
