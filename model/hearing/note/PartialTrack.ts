import { BAND_MEMORY, Band, CENTS_PER_RATIO } from '../front/Band';
import { SLICES_PER_BLOCK, type Block } from '../front/block';

const TURN = 2 * Math.PI;
/** A real string's phase wobbles, so no partial is trusted beyond this signal-to-noise ratio. */
const BEST_SNR = 200;
/** Band power left by 16-bit rounding. It also keeps silence from dividing by zero. */
const ROUNDING_NOISE = 0.25;
/** A ringing partial swells slowly if at all: faster growth in a block is someone else's sound. */
const FASTEST_SWELL = 1.5;
/** From this signal-to-noise ratio one block is enough for a rough pitch. */
const CLEAR_SNR = 10;
/** Phases unwrap against a trusted running mean, so one bad slice cannot slip a turn. */
const UNWRAP_MEMORY = 0.8;
/** How hard a phase that bends away from its line (body resonance, a beat) is marked down. */
const MISFIT_PENALTY = 4;

/** A partial in the newest block alone. Cents are from where it was expected. */
export interface Glance {
  power: number;
  snr: number;
  /** Power at the block's end as a share of the previous block's. */
  kept: number;
  clear: boolean;
  cents: number;
  errorCents: number;
  /** The largest move in a block that this partial's band shows well. */
  reachCents: number;
}

/** A partial over a longer window. */
export interface Fit {
  cents: number;
  /** 1 / variance in cents, and 0 when the partial is lost in noise. */
  weight: number;
  power: number;
}

const LOST: Fit = { cents: 0, weight: 0, power: 0 };

/** One partial's phase through time, and how far each moment of it can be trusted. */
export class PartialTrack {
  readonly band = new Band();
  private readonly phase = new Float64Array(BAND_MEMORY);
  private readonly trust = new Float64Array(BAND_MEMORY);
  private power = 0;

  start(block: Block, hz: number, slices: number): Glance {
    this.power = Infinity;
    return this.listen(block, hz, slices, slices - 2);
  }

  follow(block: Block, hz: number): Glance {
    return this.listen(block, hz, SLICES_PER_BLOCK, SLICES_PER_BLOCK);
  }

  /** Fits a line to the phase of the newest `slices`, each counted by how clean it was. */
  fit(slices: number): Fit {
    const { trust, phase } = this;
    const { turn } = this.band;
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
      let lead = phase[age] + turn * age;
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
    // With a mean trust under 1, the line would follow noise.
    if (sum < slices) {
      return LOST;
    }
    const spread = sumXX - (sumX * sumX) / sum;
    const slope = (sumXY - (sumX * sumY) / sum) / spread;
    const misfit =
      (sumYY - (sumY * sumY) / sum - slope * slope * spread) / slices;
    const centsPerRadian = CENTS_PER_RATIO / turn;
    return {
      cents: -slope * centsPerRadian,
      weight:
        (2 * spread) / centsPerRadian ** 2 / (1 + MISFIT_PENALTY * misfit),
      power: this.power,
    };
  }

  /** Hears the newest `slices`, and judges the newest `steps` from one slice to the next. */
  private listen(
    block: Block,
    hz: number,
    slices: number,
    steps: number,
  ): Glance {
    const { band, phase, trust } = this;
    band.advance(block, slices, hz);
    const { re, im, power, turn } = band;
    phase.copyWithin(slices, 0);
    for (let age = 0; age < slices; age++) {
      phase[age] = Math.atan2(im[age], re[age]);
    }

    let stepRe = 0;
    let stepIm = 0;
    let total = 0;
    for (let age = 0; age < steps; age++) {
      stepRe += re[age] * re[age + 1] + im[age] * im[age + 1];
      stepIm += im[age] * re[age + 1] - re[age] * im[age + 1];
      total += power[age] + power[age + 1];
    }
    const cos = Math.cos(turn);
    const sin = Math.sin(turn);
    const onPitch = (stepRe * cos + stepIm * sin) / steps;
    const offPitch = (stepIm * cos - stepRe * sin) / steps;
    const anyPitch = Math.sqrt(onPitch * onPitch + offPitch * offPitch);
    const mean = total / (2 * steps);

    const kept = (power[0] + power[1]) / 2 / this.power;
    const own = Math.min(mean, this.power * FASTEST_SWELL);
    const intruder = (Math.sqrt(mean) - Math.sqrt(own)) ** 2;
    const unexplained = mean + intruder + ROUNDING_NOISE + own / BEST_SNR;
    this.power = own + ROUNDING_NOISE;
    const snr = Math.max(0, Math.min(onPitch, own)) / (unexplained - onPitch);
    trust.copyWithin(slices, 0);
    trust.fill(1e-6 + snr ** 2 / (snr + 1), 0, slices);

    const anySnr = Math.min(anyPitch, own) / (unexplained - anyPitch);
    const centsPerRadian = CENTS_PER_RATIO / turn;
    return {
      power: this.power,
      snr,
      kept,
      clear: anySnr >= CLEAR_SNR,
      cents: Math.atan2(offPitch, onPitch) * centsPerRadian,
      errorCents: centsPerRadian / (steps * Math.sqrt(anySnr)),
      reachCents: (Math.PI / 2) * centsPerRadian,
    };
  }
}
