import { HISTORY, SLICE } from './SignalHistory';

/** Slices remembered: about three quarters of a second. */
export const BAND_MEMORY = 64;

/**
 * One partial, cut out of the signal by a triangular window two slices long.
 * Each slice gives a complex value with the partial's true phase, so the band
 * can be retuned between frames without a seam. Index 0 is the newest.
 */
export class PartialBand {
  readonly re = new Float64Array(BAND_MEMORY);
  readonly im = new Float64Array(BAND_MEMORY);
  readonly power = new Float64Array(BAND_MEMORY);
  readonly phase = new Float64Array(BAND_MEMORY);
  private risingRe = 0;
  private risingIm = 0;

  /** Takes in the newest `slices` of the history, at `omega` radians a sample. */
  advance(samples: Int32Array, slices: number, omega: number): void {
    const { re, im, power, phase } = this;
    re.copyWithin(slices, 0);
    im.copyWithin(slices, 0);
    power.copyWithin(slices, 0);
    phase.copyWithin(slices, 0);

    const cos = Math.cos(omega);
    const sin = Math.sin(omega);
    const twoCos = 2 * cos;
    const sliceCos = Math.cos(omega * SLICE);
    const sliceSin = Math.sin(omega * SLICE);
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
      const flatRe = cos * sumA - sumB;
      const flatIm = sin * sumA;
      const fallingRe = (cos * sumA - 2 * sin * sin * rampB) / SLICE;
      const fallingIm = (sin * (2 * rampA - sumA - twoCos * rampB)) / SLICE;
      const valueRe =
        this.risingRe + fallingRe * sliceCos + fallingIm * sliceSin;
      const valueIm =
        this.risingIm + fallingIm * sliceCos - fallingRe * sliceSin;
      this.risingRe = flatRe - fallingRe;
      this.risingIm = flatIm - fallingIm;

      re[age] = valueRe;
      im[age] = valueIm;
      power[age] = valueRe * valueRe + valueIm * valueIm;
      phase[age] = Math.atan2(valueIm, valueRe);
    }
  }
}
