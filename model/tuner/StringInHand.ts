import type { Pluck } from './Pluck';
import { Steadiness } from './Steadiness';
import { NEAR_SEMITONES } from './strings';
import { OFF_CENTS } from './strum';
import { Trail } from './Trail';

/** What the player says that the string is, or a note whose string was not the one plucked. */
export type Answer = 'newString' | 'slipped' | 'thin' | 'thick' | number;

/** Long enough for a hard pluck's sharp start to have passed. */
const MEASURE = { ms: 400, cents: 3 };
/** Three plucks this alike mean that no turning is reaching this string. */
const STUCK = { plucks: 3, cents: 3 };

const FALL_CENTS = 150;

/** What the tuner has learnt of the selected string since it was selected. */
export class StringInHand {
  /** The player chose it, so it stays selected until it ticks. */
  chosen = false;
  /** Where it was last heard for certain. */
  lastCents: number | null = null;
  readonly answers = new Set<Answer>();
  readonly trail: Trail;
  readonly measure = new Steadiness(MEASURE.ms, MEASURE.cents);
  private lastPluck: Pluck | null = null;
  private pluckCents: number[] = [];

  constructor(tuning: readonly number[], string: number) {
    this.trail = new Trail(tuning, tuning[string]);
  }

  /** It was up to pitch, so a sound this far below is likelier another string than this one. */
  wouldHaveFallen(cents: number): boolean {
    const { lastCents } = this;
    return (
      lastCents !== null &&
      lastCents >= -100 * NEAR_SEMITONES &&
      lastCents - cents > FALL_CENTS
    );
  }

  isStuck(pluck: Pluck, cents: number): boolean {
    if (pluck.isNote && pluck !== this.lastPluck) {
      this.lastPluck = pluck;
      this.pluckCents = [...this.pluckCents, cents].slice(-STUCK.plucks);
    }
    return (
      this.pluckCents.length === STUCK.plucks &&
      Math.abs(cents) > OFF_CENTS &&
      this.pluckCents.every(earlier => Math.abs(earlier - cents) <= STUCK.cents)
    );
  }
}
