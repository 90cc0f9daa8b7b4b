import FFT from 'fft.js';
import { HISTORY, SLICE, type Block } from './block';

export const hann = (turn: number): number =>
  0.5 - 0.5 * Math.cos(2 * Math.PI * turn);

/** The power in each bin of the newest `size` samples, and what it has gained since before an onset. */
export class Spectrum {
  /** A steady tone's peak is about the square of its amplitude, at any size. */
  readonly power: Float64Array;
  readonly before: Float64Array;
  hzPerBin = 0;
  private readonly fft: FFT;
  private readonly window: Float64Array;
  private readonly windowed: Float64Array;
  private readonly transformed: Float64Array;

  constructor(readonly size: number) {
    this.fft = new FFT(size);
    this.power = new Float64Array(size / 2);
    this.before = new Float64Array(size / 2);
    this.windowed = new Float64Array(size);
    this.window = this.windowed.map(
      (_, i) => (4 / size) * hann((i + 0.5) / size),
    );
    this.transformed = new Float64Array(2 * size);
  }

  /** Notes what was sounding just before an onset: hum, or another course. */
  measureBefore(block: Block, slicesAgo: number): void {
    this.transform(block, slicesAgo + 1, this.before);
  }

  measure(block: Block, slicesAgo: number = 0): void {
    this.transform(block, slicesAgo, this.power);
  }

  /** The power gained at this pitch, whether or not it makes a peak. */
  gainAt(hz: number): number {
    const bin = Math.round(hz / this.hzPerBin);
    return bin < this.power.length
      ? Math.max(0, this.power[bin] - this.before[bin])
      : 0;
  }

  /** The power of a mostly new peak within a ratio `tolerance` of this pitch, or 0. */
  peakAt(hz: number, tolerance: number): number {
    const { power, before } = this;
    const low = Math.floor(hz / this.hzPerBin);
    const top = power[low + 1] > power[low] ? low + 1 : low;
    const isNew = top < power.length - 1 && power[top] > 2 * before[top];
    return isNew && Math.abs(this.hzOfPeak(top) - hz) < tolerance * hz
      ? power[top] - before[top]
      : 0;
  }

  /** Exact for a steady tone. */
  hzOfPeak(bin: number): number {
    const { power } = this;
    const left = Math.sqrt(power[bin - 1]);
    const right = Math.sqrt(power[bin + 1]);
    const shift =
      (2 * (right - left)) / (left + 2 * Math.sqrt(power[bin]) + right);
    return (bin + shift) * this.hzPerBin;
  }

  private transform(
    { samples, rate }: Block,
    slicesAgo: number,
    power: Float64Array,
  ): void {
    const { size, window, windowed, transformed } = this;
    for (let i = 0, from = HISTORY - slicesAgo * SLICE - size; i < size; i++) {
      windowed[i] = samples[from++] * window[i];
    }
    this.fft.realTransform(transformed, windowed);
    for (let bin = 0, bins = power.length; bin < bins; bin++) {
      const re = transformed[2 * bin];
      const im = transformed[2 * bin + 1];
      power[bin] = re * re + im * im;
    }
    this.hzPerBin = rate / size;
  }
}
