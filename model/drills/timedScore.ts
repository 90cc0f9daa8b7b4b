import { clamp, sequence } from '../range';
import { median } from '../statistics';
import { TAP_DELAY_RANGE } from '../records/settings';
import type { TimedQuestion } from './question';
import { barSeconds, strokeSeconds } from './timedRound';

const ON_TIME_MS = 50;
const CLOSE_MS = 100;
/** A median error within this is no tendency. */
const STEADY_MS = 20;
const WIDEST_LEAN_MS = 300;

export interface JudgedStroke {
  slot: number;
  verdict: 'onTime' | 'close' | 'miss';
  /** Negative is early. */
  errorMs: number | null;
}

export interface JudgedBar {
  strokes: JudgedStroke[];
  extraTaps: number;
  correct: boolean;
}

/**
 * The tap, if any, that answers each target. Quick strokes' windows overlap, so
 * taps are matched in order: as many as can be, with the least error in all.
 */
function match(targets: number[], taps: number[]): (number | null)[] {
  const worth = (target: number, tap: number): number => {
    const error = Math.round(Math.abs(taps[tap] - targets[target]));
    return error <= CLOSE_MS ? 1e6 - error : -Infinity;
  };
  const best = sequence(targets.length + 1).map(
    () => new Float64Array(taps.length + 1),
  );
  for (let target = targets.length - 1; target >= 0; target--) {
    for (let tap = taps.length - 1; tap >= 0; tap--) {
      best[target][tap] = Math.max(
        worth(target, tap) + best[target + 1][tap + 1],
        best[target + 1][tap],
        best[target][tap + 1],
      );
    }
  }
  let tap = 0;
  return targets.map((_, target) => {
    while (tap < taps.length && best[target][tap] !== best[target + 1][tap]) {
      if (
        best[target][tap] ===
        worth(target, tap) + best[target + 1][tap + 1]
      ) {
        return tap++;
      }
      tap++;
    }
    return null;
  });
}

/** `tapsMs` count from the start of the player's first bar. Taps on the count-in, or after the end, are no fault. */
export function judgeRound(
  question: TimedQuestion,
  tapsMs: readonly number[],
): JudgedBar[] {
  const { grid, bars, closeCounts } = question;
  const barMs = 1000 * barSeconds(question);
  const slots = grid.slots.flatMap((stroke, slot) => (stroke ? [slot] : []));
  const targets = strokeSeconds(question, bars.length).map(
    seconds => 1000 * seconds,
  );
  const taps = [...tapsMs].sort((a, b) => a - b);
  const matched = match(targets, taps);
  const extraBars = taps
    .filter((_, tap) => !matched.includes(tap))
    .map(at => Math.floor((at + CLOSE_MS) / barMs));

  return bars.map((_, bar) => {
    const strokes = slots.map((slot, i): JudgedStroke => {
      const target = bar * slots.length + i;
      const tap = matched[target];
      if (tap === null) {
        return { slot, verdict: 'miss', errorMs: null };
      }
      const errorMs = Math.round(taps[tap] - targets[target]);
      return {
        slot,
        verdict: Math.abs(errorMs) <= ON_TIME_MS ? 'onTime' : 'close',
        errorMs,
      };
    });
    const extraTaps = extraBars.filter(each => each === bar).length;
    const allCount = strokes.every(
      ({ verdict }) =>
        verdict === 'onTime' || (closeCounts && verdict === 'close'),
    );
    return { strokes, extraTaps, correct: allCount && extraTaps === 0 };
  });
}

/**
 * The one shift that best lays all the taps over the pattern. Matched taps would not
 * do: far enough behind, each answers the next stroke and looks early.
 */
export function tendencyOf(
  question: TimedQuestion,
  tapsMs: readonly number[],
): { lean: 'early' | 'late' | 'veryLate' | 'steady' | 'unheard'; ms: number } {
  const errors = strokeSeconds(question, question.bars.length)
    .flatMap(seconds => tapsMs.map(at => at - 1000 * seconds))
    .filter(error => Math.abs(error) <= WIDEST_LEAN_MS)
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  if (errors.length === 0) {
    return { lean: 'unheard', ms: 0 };
  }
  const cluster = errors
    .map(shift =>
      errors.filter(error => Math.abs(error - shift) <= 2 * STEADY_MS),
    )
    .reduce((best, next) => (next.length > best.length ? next : best));
  const ms = Math.round(median(cluster));
  if (Math.abs(ms) <= STEADY_MS) {
    return { lean: 'steady', ms: Math.abs(ms) };
  }
  return ms < 0
    ? { lean: 'early', ms: -ms }
    : { lean: ms > CLOSE_MS ? 'veryLate' : 'late', ms };
}

export const TAP_ALONG = { bpm: 80, beats: 4, bars: 4 };

/** The device's delay, from taps along with the click, or null if they were too few or too scattered. */
export function measureDelayMs(tapsMs: readonly number[]): number | null {
  const beatMs = 60_000 / TAP_ALONG.bpm;
  const { min } = TAP_DELAY_RANGE;
  const offsets = tapsMs.map(at => ((at - min) % beatMs) + min);
  const middle = median(offsets);
  const agreeing = offsets.filter(
    offset => Math.abs(offset - middle) <= ON_TIME_MS,
  ).length;
  return agreeing >= Math.max(8, 0.6 * offsets.length)
    ? clamp(Math.round(middle), TAP_DELAY_RANGE)
    : null;
}
