import type { PartialTrack } from './PartialTrack';

/** Variance, in cents, that one look at a partial's stretch always has. */
const STRETCH_DOUBT = 0.1;
/** The weight of the starting guess that a partial has no stretch. */
const UNSTRETCHED_WEIGHT = 3;

/**
 * Turns the partials' pitches into the note's. A stiff string's partials lie a
 * few cents apart, so each one's stretch is learned while they sound together:
 * the reading then stays put as they die one by one.
 */
export class PartialBlend {
  /** Cents by which each partial lies above its harmonic place. */
  readonly stretch: Float64Array;
  private readonly stretchWeight: Float64Array;

  constructor(private readonly partials: PartialTrack[]) {
    this.stretch = new Float64Array(partials.length);
    this.stretchWeight = new Float64Array(partials.length);
  }

  clear(): void {
    this.stretch.fill(0);
    this.stretchWeight.fill(UNSTRETCHED_WEIGHT);
  }

  /** Louder partials count for more than their precision alone, as they do for the ear. */
  cents(): number {
    let sum = 0;
    let total = 0;
    for (let i = 0; i < this.partials.length; i++) {
      const { weight, level, cents } = this.partials[i];
      const share = weight * Math.sqrt(level);
      sum += share * (cents - this.stretch[i]);
      total += share;
    }
    return sum / total;
  }

  learn(noteCents: number, totalWeight: number): void {
    for (let i = 0; i < this.partials.length; i++) {
      const { weight, cents } = this.partials[i];
      const others = totalWeight - weight;
      if (weight > 0 && others > 0) {
        const look = 1 / (1 / weight + 1 / others + STRETCH_DOUBT);
        this.stretchWeight[i] += look;
        this.stretch[i] +=
          (look / this.stretchWeight[i]) *
          (cents - noteCents - this.stretch[i]);
      }
    }
  }
}
