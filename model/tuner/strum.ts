import type { StrumNote } from '../hearing/hearing';
import { IN_TUNE_CENTS } from './SettleTimer';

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

export function verdictOf(cents: readonly number[]): StrumVerdict {
  if (cents.length === 0) {
    return 'unheard';
  }
  const furthest = Math.max(...cents.map(Math.abs));
  if (furthest <= IN_TUNE_CENTS) {
    return 'fine';
  }
  return furthest < OFF_CENTS ? 'close' : 'off';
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
