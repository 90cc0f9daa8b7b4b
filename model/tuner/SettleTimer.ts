import type { Hearing } from '../hearing/hearing';

export const IN_TUNE_CENTS = 3;
const HOLD_MS = 1000;

/** Allows for rounding, so that exactly 3 cents is in. */
export function isInBand(cents: number): boolean {
  return Math.abs(cents) <= IN_TUNE_CENTS + 1e-9;
}

/** The settle rule: one string within ±3 cents for a whole second, and any other frame starts it again. */
export class SettleTimer {
  private sinceMs: number | null = null;

  restart(): void {
    this.sinceMs = null;
  }

  /** How much of the second has been held, from 0 to 1. */
  judge(cents: number | null, { atMs, doubt }: Hearing): number {
    if (cents === null || doubt !== null || !isInBand(cents)) {
      this.sinceMs = null;
      return 0;
    }
    // The first frame may hold only the start of the note, so time runs from its end.
    this.sinceMs ??= atMs;
    return Math.min(1, (atMs - this.sinceMs) / HOLD_MS);
  }
}
