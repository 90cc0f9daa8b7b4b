import FFT from 'fft.js';
import { clamp } from '../../range';

const BINS = 128;
/** Anything smaller, 19 dB down, is not worth a wave. */
const LEAST_SHARE = 0.012;
const SWEEPS = 5;
/** Radians and nepers over the whole series: a step too small to matter, and the steepest that a wave may be. */
const SETTLED = 0.2;
const STEEPEST = 4;

/** The damped sinusoid (re + i·im) · e^((growth + i·turn) · t). */
export interface Wave {
  re: number;
  im: number;
  turn: number;
  growth: number;
}

const fft = new FFT(BINS);
const spectrum = new Float64Array(2 * BINS);

/** Room for a series of complex values, interleaved. What is not used must be zero. */
export const createSeries = (): Float64Array => new Float64Array(2 * BINS);

export function energyOf({ re, im, growth }: Wave, length: number): number {
  const steps =
    growth === 0
      ? length
      : Math.expm1(2 * growth * length) / Math.expm1(2 * growth);
  return (re * re + im * im) * steps;
}

function subtract(series: Float64Array, length: number, wave: Wave): void {
  const cos = Math.exp(wave.growth) * Math.cos(wave.turn);
  const sin = Math.exp(wave.growth) * Math.sin(wave.turn);
  let { re, im } = wave;
  for (let at = 0; at < 2 * length;) {
    series[at++] -= re;
    series[at++] -= im;
    const next = re * cos - im * sin;
    im = re * sin + im * cos;
    re = next;
  }
}

/**
 * One Gauss-Newton step: puts the wave back into what is left of the series, fits
 * (size + slope · t) times its shape, and takes it out again. Returns how far it moved.
 */
function refine(rest: Float64Array, length: number, wave: Wave): number {
  const cos = Math.exp(wave.growth) * Math.cos(wave.turn);
  const sin = Math.exp(wave.growth) * Math.sin(wave.turn);
  const { re: oldRe, im: oldIm } = wave;
  let re = 1;
  let im = 0;
  let sumRe = 0;
  let sumIm = 0;
  let timedRe = 0;
  let timedIm = 0;
  let weight = 0;
  let timedWeight = 0;
  let squaredWeight = 0;
  for (let t = 0, at = 0; t < length; t++) {
    const valueRe = (rest[at++] += oldRe * re - oldIm * im);
    const valueIm = (rest[at++] += oldRe * im + oldIm * re);
    const alongRe = valueRe * re + valueIm * im;
    const alongIm = valueIm * re - valueRe * im;
    const power = re * re + im * im;
    sumRe += alongRe;
    sumIm += alongIm;
    timedRe += t * alongRe;
    timedIm += t * alongIm;
    weight += power;
    timedWeight += t * power;
    squaredWeight += t * t * power;
    const next = re * cos - im * sin;
    im = re * sin + im * cos;
    re = next;
  }
  const middle = timedWeight / weight;
  const variance = squaredWeight / weight - middle * middle;
  const sizeRe = sumRe / weight;
  const sizeIm = sumIm / weight;
  const slopeRe = (timedRe / weight - middle * sizeRe) / variance;
  const slopeIm = (timedIm / weight - middle * sizeIm) / variance;
  // Dividing by all the fitted power, not the size's alone, tames a wild first step.
  const fitted =
    sizeRe ** 2 + sizeIm ** 2 + (slopeRe ** 2 + slopeIm ** 2) * variance;
  const turned = (slopeIm * sizeRe - slopeRe * sizeIm) / fitted;
  const grown = clamp((slopeRe * sizeRe + slopeIm * sizeIm) / fitted, {
    min: -STEEPEST / length - wave.growth,
    max: STEEPEST / length - wave.growth,
  });
  // The size was measured at the middle, and the wave is kept from its start.
  const size =
    Math.hypot(sizeRe, sizeIm) *
    Math.exp(0.5 * (turned ** 2 - grown ** 2) * variance - grown * middle);
  const phase = Math.atan2(sizeIm, sizeRe) - turned * middle;
  wave.re = size * Math.cos(phase);
  wave.im = size * Math.sin(phase);
  wave.turn += turned;
  wave.growth += grown;
  subtract(rest, length, wave);
  return Math.hypot(turned, grown) * length;
}

function strongestTurn(
  rest: Float64Array,
  reach: number,
): { turn: number; peak: number; energy: number } {
  fft.transform(spectrum, rest);
  const bins = Math.min(
    BINS / 2 - 1,
    Math.round((reach * BINS) / (2 * Math.PI)),
  );
  let top = 0;
  let peak = 0;
  let total = 0;
  for (let bin = -bins; bin <= bins; bin++) {
    const at = 2 * (bin < 0 ? bin + BINS : bin);
    const power =
      spectrum[at] * spectrum[at] + spectrum[at + 1] * spectrum[at + 1];
    total += power;
    if (power > peak) {
      peak = power;
      top = bin;
    }
  }
  return { turn: (2 * Math.PI * top) / BINS, peak, energy: total / BINS };
}

/**
 * Explains a series by up to `most` waves that turn by no more than `reach`, adding the
 * strongest that is left and then refining them all. `energy` is all that lay within reach.
 * The series is used up.
 */
export function fitWaves(
  series: Float64Array,
  length: number,
  most: number,
  reach: number,
): { waves: Wave[]; energy: number } {
  const waves: Wave[] = [];
  let energy = 0;
  while (waves.length < most) {
    const left = strongestTurn(series, reach);
    energy ||= left.energy;
    if (left.peak <= LEAST_SHARE * energy * length) {
      break;
    }
    waves.unshift({ re: 0, im: 0, turn: left.turn, growth: 0 });
    for (
      let sweep = 0, moved = Infinity;
      sweep < SWEEPS && moved > SETTLED;
      sweep++
    ) {
      moved = Math.max(...waves.map(wave => refine(series, length, wave)));
    }
  }
  return { waves, energy };
}
