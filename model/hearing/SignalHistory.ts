import { FRAME_SIZE, FULL_SCALE } from '../audio/frames';

/** Four partials of the highest string (B5) still fit under a quarter of 44.1 kHz. */
export const DECIMATION = 4;
export const SLOW_FRAME = FRAME_SIZE / DECIMATION;
/** The decimating filter's taps, 1 2 3 4 3 2 1, are left unscaled to stay in integers. */
const FILTER_GAIN = 16;
export const SLICES_PER_FRAME = 4;
export const SLICE = SLOW_FRAME / SLICES_PER_FRAME;
export const HISTORY = 4 * SLOW_FRAME;

/** The frame energy of A4 at this level: its first difference is a quarter of its size. */
export const energyAt = (dbfs: number): number =>
  (0.25 * FILTER_GAIN * FULL_SCALE) ** 2 * 10 ** (dbfs / 10);

/** The last few frames at a quarter of the sample rate, newest at the end. */
export class SignalHistory {
  readonly samples = new Int32Array(HISTORY);
  /** Mean square of the first difference, which ignores DC and favours an attack over hum. */
  readonly sliceEnergy = new Float64Array(SLICES_PER_FRAME);
  frameEnergy = 0;
  private carry = 0;

  clear(): void {
    this.samples.fill(0);
    this.carry = 0;
  }

  push(frame: Int16Array): void {
    const { samples } = this;
    samples.copyWithin(0, SLOW_FRAME);
    let to = HISTORY - SLOW_FRAME;
    let from = 0;
    let carry = this.carry;
    let previous = samples[to - 1];
    let total = 0;
    for (let slice = 0; slice < SLICES_PER_FRAME; slice++) {
      let energy = 0;
      for (const end = to + SLICE; to < end; to++) {
        const one = frame[from++];
        const two = one + frame[from++];
        const three = two + frame[from++];
        const four = three + frame[from++];
        const falling = one + two + three + four;
        const sample = carry + falling;
        carry = 4 * four - falling;
        samples[to] = sample;
        const step = sample - previous;
        energy += step * step;
        previous = sample;
      }
      this.sliceEnergy[slice] = energy / SLICE;
      total += energy;
    }
    this.carry = carry;
    this.frameEnergy = total / SLOW_FRAME;
  }
}
