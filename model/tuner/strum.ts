import type { StrumNote } from '../hearing/hearing';
import { isInBand } from './SettleTimer';

/** From here a string is out by enough to mark it. */
export const OFF_CENTS = 8;

export type StrumVerdict = 'fine' | 'close' | 'off' | 'unheard';

export interface CheckedNote extends StrumNote {
  verdict: StrumVerdict;
  /** The strings tuned to this note. Sound cannot tell which value is whose. */
  strings: number[];
}

/** A strum that is still being measured, or its notes in string order. */
export type StrumCheck = 'listening' | CheckedNote[];

/** The value furthest from true. */
export function furthest(cents: readonly number[]): number {
  return cents.reduce((a, b) => (Math.abs(b) > Math.abs(a) ? b : a), 0);
}

export function verdictOf(cents: readonly number[]): StrumVerdict {
  if (cents.length === 0) {
    return 'unheard';
  }
  const worst = furthest(cents);
  if (isInBand(worst)) {
    return 'fine';
  }
  return Math.abs(worst) < OFF_CENTS ? 'close' : 'off';
}

export function checkStrum(
  heard: readonly StrumNote[],
  tuning: readonly number[],
): CheckedNote[] {
  return [...new Set(tuning)].map(midi => {
    const cents = heard.find(note => note.midi === midi)?.cents ?? [];
    return {
      midi,
      cents,
      verdict: verdictOf(cents),
      strings: tuning.flatMap((note, string) =>
        note === midi ? [string] : [],
      ),
    };
  });
}
