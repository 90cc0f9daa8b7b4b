import type { Fit } from './PartialTrack';

/** Variance, in cents, that one look at a partial's stretch always has. */
const STRETCH_DOUBT = 0.5;
/** The weight of the starting guess that a partial has no stretch. */
const UNSTRETCHED_WEIGHT = 3;

/**
 * Turns the partials' pitches into one note's. A stiff string's partials lie a few cents
 * apart, so each one's stretch is learned while they sound together: the reading then
 * stays put as they die. The cleanest partials move it, and the loudest say where it stands.
 */
export class PartialBlend {
  /** Cents by which each partial lies above its harmonic place. */
  readonly stretch: number[];
  private readonly stretchWeight: number[];
  private readonly loudness: number[];

  constructor(partials: number) {
    this.stretch = Array(partials).fill(0);
    this.stretchWeight = Array(partials).fill(UNSTRETCHED_WEIGHT);
    this.loudness = Array(partials).fill(0);
  }

  cents(fits: Fit[], totalWeight: number): number {
    const { stretch, stretchWeight, loudness } = this;
    let noteCents = 0;
    fits.forEach(({ cents, weight }, i) => {
      noteCents += ((cents - stretch[i]) * weight) / totalWeight;
    });
    let loudStretch = 0;
    let totalPower = 0;
    fits.forEach(({ cents, weight, power }, i) => {
      const look =
        1 / (1 / weight + 1 / (totalWeight - weight) + STRETCH_DOUBT);
      stretchWeight[i] += look;
      stretch[i] +=
        (look / stretchWeight[i]) * (cents - noteCents - stretch[i]);
      loudness[i] += Math.sqrt(power);
      loudStretch += loudness[i] ** 2 * stretch[i];
      totalPower += loudness[i] ** 2;
    });
    const shift = loudStretch / totalPower;
    stretch.forEach((cents, i) => (stretch[i] = cents - shift));
    return noteCents + shift;
  }
}
