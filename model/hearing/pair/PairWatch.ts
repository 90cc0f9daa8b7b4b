import type { Attack } from '../Census';
import { BAND_MEMORY } from '../front/Band';
import type { Note } from '../note/NoteTracker';
import { farPair } from './farPair';
import { findPair, type Pair } from './findPair';
import { linesIn } from './lines';

const ATTACK_SLICES = 5;
/** From a third of a second, five times a second. */
const FIRST_FIT_SLICES = 28;
const FIT_EVERY_SLICES = 18;
/** A pair found in this much sound stands for the rest of the pluck, though one string dies first. */
const SURE_SLICES = 46;
const PARTIALS_FITTED = 3;
const LINES_FITTED = 3;
const REACH_CENTS = 90;

export interface Strings {
  pair: Pair | null;
  disagree: boolean;
}

/** Looks for a second string through the first second of one pluck, and follows a pair that it finds. */
export class PairWatch {
  private dueAt = FIRST_FIT_SLICES;
  private pair: Pair | null = null;
  private far: Pair | null = null;
  private sure = false;

  hear({ bands, age, power }: Note, attack: Attack | null): Strings {
    // An attack that is younger than the note was a beat, or something else.
    if (attack && attack.slicesAgo >= age) {
      this.far = farPair(attack.peaks, { hz: bands[0].hz, power }, this.far);
    }
    const slices = age - ATTACK_SLICES;
    if (slices >= this.dueAt && (slices <= BAND_MEMORY || this.pair)) {
      this.dueAt = slices + FIT_EVERY_SLICES;
      const span = Math.min(slices, BAND_MEMORY);
      const partials = bands
        .slice(0, PARTIALS_FITTED)
        .map(band => linesIn(band, span, LINES_FITTED, REACH_CENTS));
      this.pair = findPair(partials);
      this.sure ||= this.pair !== null && slices >= SURE_SLICES;
    }
    // A far pair is not measured again, so its needles go before they are stale.
    const pair = (age < BAND_MEMORY && this.far) || this.pair;
    return { pair, disagree: this.sure || (this.far ?? pair) !== null };
  }
}
