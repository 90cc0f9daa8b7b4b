import { clamp } from '../../model/range';
import { NEEDLE_CENTS } from '../../model/tuner/advice';

/** The scale is even up to about here and then closes up, which gives ±10 cents half of it. */
const EVEN_CENTS = 4;

/** A reading's place on the dial, the trace and the strum columns: from -1 to 1. */
export function placeOf(cents: number): number {
  return clamp(
    Math.asinh(cents / EVEN_CENTS) / Math.asinh(NEEDLE_CENTS / EVEN_CENTS),
    { min: -1, max: 1 },
  );
}
