import { sequence } from '../range';

export const ON_TIME_MS = 50;
export const CLOSE_MS = 100;
/** Wireless headphones can be this late. */
const DEVICE_LAG_MS = 300;
/** How far a steady player's taps spread about their lag. */
const SPREAD_MS = 80;

/**
 * The one shift that best lays the taps over the targets, or 0 if none fits half
 * of them. Far enough behind, each tap would otherwise answer the next stroke.
 */
export function steadyLag(
  targets: number[],
  taps: number[],
  periodMs: number,
): number {
  const widest = Math.max(DEVICE_LAG_MS, periodMs / 2) + SPREAD_MS;
  const errors = targets
    .flatMap(target => taps.map(tap => tap - target))
    .filter(error => Math.abs(error) <= widest)
    .sort((a, b) => a - b);
  let end = 0;
  const [best] = errors
    .map((error, start) => {
      while (errors[end] <= error + SPREAD_MS) {
        end++;
      }
      return { count: end - start, lag: errors[Math.floor((start + end) / 2)] };
    })
    .sort((a, b) => b.count - a.count || Math.abs(a.lag) - Math.abs(b.lag));
  return best?.count > targets.length / 2 ? best.lag : 0;
}

/**
 * The tap, if any, that answers each target: one close to it, or as far off as
 * the player's lag. Quick strokes' windows overlap, so taps are matched in
 * order: as many as can be, as near to that lag as can be.
 */
export function matchTaps(
  targets: number[],
  taps: number[],
  lag: number,
): (number | null)[] {
  const worth = (target: number, tap: number): number => {
    const error = Math.round(taps[tap] - targets[target]);
    const offLag = Math.round(Math.abs(error - lag));
    return Math.min(Math.abs(error), offLag) <= CLOSE_MS
      ? 1e6 - offLag
      : -Infinity;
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
