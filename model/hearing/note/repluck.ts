import { centsBetween } from '../../theory/pitch';

/** A hard pluck starts up to this sharp, and has settled in a quarter of a second. */
const ATTACK_CENTS = { min: -3, max: 8 };
const SETTLING_SLICES = 24;

/**
 * A string plucked again is read over the last quarter second, across the pluck, as it would
 * be had it rung on. The new pluck alone would be all attack. Any other pitch stands by itself.
 */
export function acrossPluck(hzBefore: number, hz: number, age: number): number {
  const cents = centsBetween(hz, hzBefore);
  return age < SETTLING_SLICES &&
    cents > ATTACK_CENTS.min &&
    cents < ATTACK_CENTS.max
    ? hzBefore + ((hz - hzBefore) * age) / SETTLING_SLICES
    : hz;
}
