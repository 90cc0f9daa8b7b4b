import type { Glance } from './PartialTrack';

/** Smaller moves in a block are within a real string's waver, and the fit follows them. */
const LEAST_JUMP_CENTS = 7;
/** Up to here, one clear partial that stayed put shows that the string did. */
const DOUBTFUL_JUMP_CENTS = 15;
/** Further than any peg goes in a block: it is another note. */
const LONGEST_JUMP_CENTS = 90;
/** A moved partial is off its band's centre, which costs it some power. */
const LEAST_KEPT = 0.25;
const MAJORITY = 0.8;

/** Cents by which the whole note moved in the newest block, as when a peg turns, or 0. */
export function pegJump(
  partials: Glance[],
  stretch: readonly number[],
): number {
  let first = 0;
  let sum = 0;
  let moving = 0;
  let voting = 0;
  let all = 0;
  let stayed = false;
  for (let i = 0; i < partials.length; i++) {
    const { clear, kept, power, snr, errorCents, reachCents } = partials[i];
    const amplitude = Math.sqrt(power);
    all += amplitude;
    // A partial that the move carried out of its band has no vote.
    if (Math.abs(first) > reachCents && snr < 1) {
      continue;
    }
    voting += amplitude;
    const cents = partials[i].cents - stretch[i];
    const size = Math.abs(cents);
    const moved =
      clear &&
      kept > LEAST_KEPT &&
      size > Math.max(LEAST_JUMP_CENTS, 4 * errorCents);
    if (
      (moved && cents * first >= 0) ||
      Math.abs(cents - first) < Math.abs(first) / 4
    ) {
      first ||= cents;
      moving += amplitude;
      sum += amplitude * cents;
    } else if (clear && size + errorCents < LEAST_JUMP_CENTS) {
      stayed = true;
    }
  }
  if (
    moving < MAJORITY * voting ||
    moving < all / 5 ||
    Math.abs(first) > LONGEST_JUMP_CENTS
  ) {
    return 0;
  }
  return stayed && Math.abs(first) < DOUBTFUL_JUMP_CENTS ? 0 : sum / moving;
}
