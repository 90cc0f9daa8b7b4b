import { HISTORY, SLICE, type Block } from './block';

/** Slices remembered: a little over a second. */
export const BAND_MEMORY = 96;
export const CENTS_PER_RATIO = 1200 / Math.LN2;

/** The share of its power that a band passes of a tone this many radians a slice from its centre. */
export const passedAt = (turn: number): number =>
  turn === 0 ? 1 : (Math.sin(turn / 2) / (turn / 2)) ** 4;

/**
 * The sound near one pitch, cut out by a triangular window two slices long.
 * Each slice gives a complex value with the sound's true phase, so the band
 * can be retuned between blocks without a seam. Index 0 is the newest.
 */
export class Band {
  readonly re = new Float64Array(BAND_MEMORY);
  readonly im = new Float64Array(BAND_MEMORY);
  /** The square of the amplitude, as in `Spectrum`. */
  readonly power = new Float64Array(BAND_MEMORY);
  /** The centre, and the radians that a tone there turns in a slice. */
  hz = 0;
  turn = 0;
  private risingRe = 0;
  private risingIm = 0;

  /** Takes in the newest `slices`. After a pause, the oldest of them is only half a value. */
  advance({ samples, rate }: Block, slices: number, hz: number): void {
    const { re, im, power } = this;
    re.copyWithin(slices, 0);
    im.copyWithin(slices, 0);
    power.copyWithin(slices, 0);
    this.hz = hz;
    this.turn = (2 * Math.PI * hz * SLICE) / rate;

    const cos = Math.cos(this.turn / SLICE);
    const sin = Math.sin(this.turn / SLICE);
    const twoCos = 2 * cos;
    const sliceCos = Math.cos(this.turn);
    const sliceSin = Math.sin(this.turn);
    let at = HISTORY - slices * SLICE;
    for (let age = slices - 1; age >= 0; age--) {
      // Two Goertzel resonators in series: the first sums the slice, the second ramps it.
      let sumA = 0;
      let sumB = 0;
      let rampA = 0;
      let rampB = 0;
      for (const end = at + SLICE; at < end; at += 2) {
        sumB = samples[at] - sumB + twoCos * sumA;
        rampB = sumB - rampB + twoCos * rampA;
        sumA = samples[at + 1] - sumA + twoCos * sumB;
        rampA = sumA - rampA + twoCos * rampB;
      }
      // Both sums are phased to the slice's end. The falling half is turned back to its start.
      const fallingRe = (cos * sumA - 2 * sin * sin * rampB) / SLICE;
      const fallingIm = (sin * (2 * rampA - sumA - twoCos * rampB)) / SLICE;
      re[age] =
        (2 * (this.risingRe + fallingRe * sliceCos + fallingIm * sliceSin)) /
        SLICE;
      im[age] =
        (2 * (this.risingIm + fallingIm * sliceCos - fallingRe * sliceSin)) /
        SLICE;
      power[age] = re[age] ** 2 + im[age] ** 2;
      this.risingRe = cos * sumA - sumB - fallingRe;
      this.risingIm = sin * sumA - fallingIm;
    }
  }
}
