import { SLICES_PER_BLOCK } from './block';

/** A fingertip takes up to two slices (23 ms) to release a string. */
const ATTACK_SLICES = 2;
/** About one step of a 16-bit sample: anything less is rounding. */
const FAINTEST_ENERGY = 200;

export const NO_ONSET = -1;

/** Finds the slices whose energy leaps over the peak of those just before. */
export class OnsetDetector {
  /** The peak that the latest onset rose over. */
  energyBefore = 0;
  private readonly recent: Float64Array;
  private rising = false;

  constructor(
    memorySlices: number,
    private readonly leap: number,
  ) {
    this.recent = new Float64Array(memorySlices + ATTACK_SLICES);
  }

  clear(): void {
    this.recent.fill(0);
    this.rising = false;
  }

  /** The slice of this block in which a sound begins, or NO_ONSET. */
  find(sliceEnergy: Float64Array): number {
    const { recent } = this;
    let onset = NO_ONSET;
    for (let slice = 0; slice < SLICES_PER_BLOCK; slice++) {
      let peak = FAINTEST_ENERGY;
      for (let i = recent.length - ATTACK_SLICES - 1; i >= 0; i--) {
        peak = recent[i] > peak ? recent[i] : peak;
      }
      const rising = sliceEnergy[slice] > this.leap * peak;
      if (rising && !this.rising && onset === NO_ONSET) {
        onset = slice;
        this.energyBefore = peak;
      }
      this.rising = rising;
      recent.copyWithin(0, 1);
      recent[recent.length - 1] = sliceEnergy[slice];
    }
    return onset;
  }
}
