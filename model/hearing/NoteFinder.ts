import FFT from 'fft.js';
import { HISTORY, SLOW_FRAME } from './SignalHistory';

const BINS = SLOW_FRAME / 2;
/** Half-sample lags: a bright high string's peak would fall between whole ones. */
const LAGS_PER_SAMPLE = 2;
const LAG_SIZE = SLOW_FRAME * LAGS_PER_SAMPLE;
/** A little beyond C2 and E6. Mains hum lies below. */
const LOWEST_HZ = 63;
const HIGHEST_HZ = 1420;
const SEARCH_DOWN_TO_HZ = 48;
const MIN_CLARITY = 0.7;
/** Multiples of the period correlate as well as the period: take the first that comes this close. */
const NEAR_BEST = 0.9;
/** A partial 24 dB under the strongest still counts toward the octave. */
const FAINT_PARTIAL = 0.004;
/** It must stand this far over the bins three away, within 20 cents of its place. */
const PEAK_PROMINENCE = 10;
const PEAK_TOLERANCE = 0.012;

const hann = (turn: number): number => 0.5 - 0.5 * Math.cos(2 * Math.PI * turn);
const WINDOW = Float64Array.from({ length: SLOW_FRAME }, (_, i) =>
  hann((i + 0.5) / SLOW_FRAME),
);
/** The Hann window's own circular autocorrelation, which the signal's is divided by. */
const WINDOW_CORRELATION = Float64Array.from(
  { length: LAG_SIZE / 2 + 1 },
  (_, lag) => (2 + Math.cos((2 * Math.PI * lag) / LAG_SIZE)) / 3,
);
/** Fades out rumble below, and above, the partials that stiffness stretches or decimation folds. */
const BAND = Float64Array.from({ length: BINS }, (_, bin) =>
  bin < 2 ? 0 : hann(0.5 + bin / SLOW_FRAME) / (1 + (4 / bin) ** 2),
);

/**
 * Names the note in the newest frame by normalised autocorrelation. What was
 * sounding before the onset (hum, another course) is taken out of the spectrum first.
 */
export class NoteFinder {
  private readonly frameFft = new FFT(SLOW_FRAME);
  private readonly lagFft = new FFT(LAG_SIZE);
  private readonly windowed = new Float64Array(SLOW_FRAME);
  private readonly transformed = new Float64Array(2 * LAG_SIZE);
  private readonly background = new Float64Array(BINS);
  private readonly power = new Float64Array(BINS);
  private readonly fresh = new Float64Array(LAG_SIZE);
  private readonly peakLags = new Float64Array(BINS);
  private readonly peakHeights = new Float64Array(BINS);

  /** Remembers the frame that ends at `end` as what to ignore. */
  setBackground(samples: Int32Array, end: number): void {
    this.measureSpectrum(samples, end, this.background);
  }

  /** Hz, or null when nothing new in the frame is clearly periodic. */
  find(samples: Int32Array, rate: number): number | null {
    const { power, background, fresh } = this;
    this.measureSpectrum(samples, HISTORY, power);
    for (let bin = 2; bin < BINS; bin++) {
      const gained = power[bin] - background[bin];
      fresh[bin] = fresh[LAG_SIZE - bin] = gained > 0 ? gained * BAND[bin] : 0;
    }
    this.lagFft.realTransform(this.transformed, fresh);

    const lagRate = rate * LAGS_PER_SAMPLE;
    const lag = this.pickPeriod(
      Math.min(LAG_SIZE / 2, lagRate / SEARCH_DOWN_TO_HZ),
    );
    if (lag === null) {
      return null;
    }
    const hz = lagRate / lag / this.hiddenPeriods(LAG_SIZE / lag);
    return hz >= LOWEST_HZ && hz <= HIGHEST_HZ ? hz : null;
  }

  /** Whether the partials of the note just found hold twice the power that they had before the onset. */
  hasDoubled(hz: number, rate: number): boolean {
    let gain = 0;
    for (let order = 1; order <= 3; order++) {
      const bin = Math.round((order * hz * SLOW_FRAME) / rate);
      gain += order * order * (this.power[bin] - 2 * this.background[bin]);
    }
    return gain > 0;
  }

  private measureSpectrum(
    samples: Int32Array,
    end: number,
    power: Float64Array,
  ): void {
    const { windowed, transformed } = this;
    for (let i = 0, from = end - SLOW_FRAME; i < SLOW_FRAME; i++) {
      windowed[i] = samples[from++] * WINDOW[i];
    }
    this.frameFft.realTransform(transformed, windowed);
    for (let bin = 2; bin < BINS; bin++) {
      const re = transformed[2 * bin];
      const im = transformed[2 * bin + 1];
      power[bin] = re * re + im * im;
    }
  }

  private pickPeriod(longestLag: number): number | null {
    const { transformed, peakLags, peakHeights } = this;
    const total = transformed[0];
    let count = 0;
    let best = MIN_CLARITY * total;
    let before = total;
    let here = transformed[2] / WINDOW_CORRELATION[1];
    for (let lag = 1; lag < longestLag; lag++) {
      const after = transformed[2 * lag + 2] / WINDOW_CORRELATION[lag + 1];
      if (here > before && here >= after) {
        const shift = (0.5 * (after - before)) / (2 * here - before - after);
        const height = here + 0.25 * (after - before) * shift;
        if (height >= MIN_CLARITY * total) {
          peakLags[count] = lag + shift;
          peakHeights[count++] = height;
          best = Math.max(best, Math.min(height, total));
        }
      }
      before = here;
      here = after;
    }
    for (let peak = 0; peak < count; peak++) {
      if (peakHeights[peak] >= NEAR_BEST * best) {
        return peakLags[peak];
      }
    }
    return null;
  }

  /**
   * A loud overtone passes for the note when the fundamental is weak. Faint
   * peaks between its multiples show that the period is two or three times as long.
   */
  private hiddenPeriods(bin: number): number {
    const least =
      FAINT_PARTIAL * Math.max(this.peakAt(bin), this.peakAt(2 * bin));
    const half = this.peakAt(bin / 2) / 2 + this.peakAt((3 * bin) / 2);
    // Thirds 2 and 4 alone are a string a fifth below, ringing in sympathy.
    const third = Math.min(
      this.peakAt(bin / 3) + this.peakAt((5 * bin) / 3),
      this.peakAt((2 * bin) / 3) + this.peakAt((4 * bin) / 3),
    );
    if (least === 0 || Math.max(half, third) < least) {
      return 1;
    }
    return half > third ? 2 : 3;
  }

  /** The power of a distinct spectral peak centred on this fractional bin, else 0. */
  private peakAt(bin: number): number {
    const { fresh, power } = this;
    const low = Math.floor(bin);
    const top = power[low + 1] > power[low] ? low + 1 : low;
    if (
      top < 5 ||
      top > BINS - 4 ||
      power[top] < PEAK_PROMINENCE * (power[top - 3] + power[top + 3])
    ) {
      return 0;
    }
    const left = Math.sqrt(power[top - 1]);
    const right = Math.sqrt(power[top + 1]);
    // Exact for a steady tone under a Hann window.
    const centre =
      top + (2 * (right - left)) / (left + 2 * Math.sqrt(power[top]) + right);
    return Math.abs(centre - bin) < PEAK_TOLERANCE * bin &&
      fresh[top] > 0.5 * power[top]
      ? fresh[top]
      : 0;
  }
}
