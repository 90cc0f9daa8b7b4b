import { BAND_MEMORY, PartialBand } from './PartialBand';
import { SLICE, SLICES_PER_FRAME } from './SignalHistory';

const TURN = 2 * Math.PI;
const CENTS_PER_RATIO = 1200 / Math.LN2;
/** A real string's phase wobbles, so no partial is trusted beyond this signal-to-noise ratio. */
const BEST_SNR = 200;
/** Band power left by 16-bit rounding. It also keeps silence from dividing by zero. */
const ROUNDING_NOISE = 1000;
/** A ringing partial swells slowly if at all: faster growth in a frame is someone else's sound. */
const FASTEST_SWELL = 1.5;
/** Three differences measure noise roughly, so a noisy frame casts doubt on the next. */
const NOISE_CARRY = 0.3;
/** From this signal-to-noise ratio one frame is enough for a rough pitch. */
const CLEAR_SNR = 10;
/** Under this much summed trust, plus this much a slice, a fitted line follows noise. */
const LEAST_TRUST = 20;
const LEAST_TRUST_PER_SLICE = 1;
/** Phases unwrap against a trusted running mean, so one bad slice cannot slip a turn. */
const UNWRAP_MEMORY = 0.8;
/** How hard a phase that bends away from its line (body resonance, a beat) is marked down. */
const MISFIT_PENALTY = 3;

/** How one partial of a note stands against the pitch that it was expected at. */
export class PartialTrack {
  readonly band = new PartialBand();

  /** Set by `listen`, from the newest frame alone. */
  level = 0;
  snr = 0;
  /** Power at the frame's end as a share of the previous frame's. */
  kept = 1;
  clear = false;
  quickCents = 0;
  quickErrorCents = 0;
  /** The largest move in a frame that this partial's band shows well. */
  reachCents = 0;

  /** Set by `fit`. The weight is 1 / variance in cents, and 0 when the partial is lost in noise. */
  cents = 0;
  weight = 0;
  /** From -1 to 1: how well the newest frame lies on the fitted line. */
  support = 0;

  private readonly trust = new Float64Array(BAND_MEMORY);
  private noise = 0;
  /** The expected phase advance in a slice. */
  private step = 0;

  constructor(readonly order: number) {}

  clearMemory(): void {
    this.level = Infinity;
    this.noise = this.weight = 0;
  }

  /** Hears the newest `slices`, and judges the newest `steps` from one slice to the next. */
  listen(
    samples: Int32Array,
    noteOmega: number,
    slices: number,
    steps: number,
  ): void {
    const omega = noteOmega * this.order;
    this.band.advance(samples, slices, omega);
    this.step = omega * SLICE;

    const { re, im, power } = this.band;
    let turnRe = 0;
    let turnIm = 0;
    let total = 0;
    for (let age = 0; age < steps; age++) {
      turnRe += re[age] * re[age + 1] + im[age] * im[age + 1];
      turnIm += im[age] * re[age + 1] - re[age] * im[age + 1];
      total += power[age] + power[age + 1];
    }
    const cos = Math.cos(this.step);
    const sin = Math.sin(this.step);
    const onPitch = (turnRe * cos + turnIm * sin) / steps;
    const offPitch = (turnIm * cos - turnRe * sin) / steps;
    const anyPitch = Math.sqrt(onPitch * onPitch + offPitch * offPitch);
    const mean = total / (2 * steps);

    const ceiling = this.level * FASTEST_SWELL;
    const intruder =
      mean > ceiling ? (Math.sqrt(mean) - Math.sqrt(ceiling)) ** 2 : 0;
    this.kept = (power[0] + power[1]) / 2 / this.level;
    this.level = Math.min(mean, ceiling) + ROUNDING_NOISE;
    const unexplained =
      mean + intruder + ROUNDING_NOISE + this.level / BEST_SNR;
    this.noise = Math.max(unexplained - onPitch, NOISE_CARRY * this.noise);
    this.snr = Math.max(0, Math.min(onPitch, this.level)) / this.noise;
    this.trust.copyWithin(slices, 0);
    this.trust.fill(1e-6 + this.snr ** 2 / (this.snr + 1), 0, slices);

    const quickSnr = Math.min(anyPitch, this.level) / (unexplained - anyPitch);
    const centsPerRadian = CENTS_PER_RATIO / this.step;
    this.reachCents = (Math.PI / 2) * centsPerRadian;
    this.clear = quickSnr >= CLEAR_SNR;
    this.quickCents = Math.atan2(offPitch, onPitch) * centsPerRadian;
    this.quickErrorCents = centsPerRadian / (steps * Math.sqrt(quickSnr));
  }

  /** Fits a line to the phase of the newest `slices`, each counted by how clean it was. */
  fit(slices: number): void {
    const { trust, step } = this;
    const { phase, power } = this.band;
    let sum = 0;
    let sumX = 0;
    let sumXX = 0;
    let sumY = 0;
    let sumXY = 0;
    let sumYY = 0;
    let reference = 0;
    let referenceTrust = 0;
    for (let age = slices - 1; age >= 0; age--) {
      const weight = trust[age];
      let lead = phase[age] + step * age;
      lead -= TURN * Math.round((lead - reference) / TURN);
      referenceTrust = UNWRAP_MEMORY * referenceTrust + weight;
      reference += ((lead - reference) * weight) / referenceTrust;
      const weightedAge = weight * age;
      sum += weight;
      sumX += weightedAge;
      sumXX += weightedAge * age;
      sumY += weight * lead;
      sumXY += weightedAge * lead;
      sumYY += weight * lead * lead;
    }
    if (sum < LEAST_TRUST + LEAST_TRUST_PER_SLICE * slices) {
      this.cents = this.weight = this.support = 0;
      return;
    }
    const spread = sumXX - (sumX * sumX) / sum;
    const slope = (sumXY - (sumX * sumY) / sum) / spread;
    const misfit =
      (sumYY - (sumY * sumY) / sum - slope * slope * spread) / slices;
    const centsPerRadian = CENTS_PER_RATIO / step;
    this.cents = -slope * centsPerRadian;
    this.weight =
      (2 * spread) / centsPerRadian ** 2 / (1 + MISFIT_PENALTY * misfit);

    const phaseNow = (sumY - slope * sumX) / sum;
    let onLine = 0;
    let total = ROUNDING_NOISE;
    for (let age = 0; age < SLICES_PER_FRAME; age++) {
      const stray = phase[age] + (step - slope) * age - phaseNow;
      onLine += Math.sqrt(power[age]) * Math.cos(stray);
      total += power[age];
    }
    this.support = onLine / Math.sqrt(SLICES_PER_FRAME * total);
  }
}
