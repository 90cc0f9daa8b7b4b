import { sum } from '../../statistics';
import type { Spectrum } from '../front/Spectrum';

/** Partials that hold less of the power than this, 21 dB down, are another string's or the body's. */
const OWN_SHARE = 0.008;
/** A string that is only brushed, or rings in sympathy, is mostly fundamental. */
const FUNDAMENTAL_COUNTS = 0.5;
/** A partial lies within 25 cents of its place. */
const TOLERANCE = 0.015;
const ORDERS = [1, 2, 3, 4, 5, 6];

/**
 * The fundamental of a sound that repeats at `hz`. A faint lower string lengthens
 * the period, and a loud overtone passes for the note when the fundamental is weak.
 */
export function fundamentalOf(spectrum: Spectrum, hz: number): number {
  const powers = ORDERS.map(order => spectrum.gainAt(order * hz));
  const least = OWN_SHARE * sum(powers);
  powers[0] *= FUNDAMENTAL_COUNTS;
  const multiple = [4, 3, 2].find(
    step => sum(powers.filter((_, i) => ORDERS[i] % step !== 0)) < least,
  );
  if (multiple) {
    return multiple * hz;
  }

  const at = (ratio: number): number => spectrum.peakAt(ratio * hz, TOLERANCE);
  const halves = FUNDAMENTAL_COUNTS * at(1 / 2) + at(3 / 2);
  // Thirds 2 and 4 alone are a string a fifth below.
  const thirds = Math.min(at(1 / 3) + at(5 / 3), at(2 / 3) + at(4 / 3));
  if (Math.max(halves, thirds) <= least) {
    return hz;
  }
  return hz / (halves > thirds ? 2 : 3);
}
