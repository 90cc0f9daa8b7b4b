import type { DrillResult, Level } from '../records/progress';

export const RECENT_RESULTS = 500;
/** A round with this much of it right earns praise. */
export const GOOD_SHARE = 0.8;

/** Keeps the most recent results, and the best of each drill and level however old. */
export function withResult(
  history: DrillResult[],
  result: DrillResult,
): DrillResult[] {
  const all = [...history, result];
  const best = new Map<string, DrillResult>();
  for (const each of all) {
    const key = `${each.drillId} ${each.difficulty}`;
    if (each.score >= (best.get(key)?.score ?? 0)) {
      best.set(key, each);
    }
  }
  const kept = new Set(best.values());
  return all.filter(
    (each, i) => i >= all.length - RECENT_RESULTS || kept.has(each),
  );
}

/** Oldest first. A restored backup's results are stored after this phone's, whatever their dates. */
export function scoresOf(
  history: DrillResult[],
  drillId: string,
  level: Level,
): number[] {
  return history
    .filter(each => each.drillId === drillId && each.difficulty === level)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .map(each => each.score);
}

export function bestScore(
  history: DrillResult[],
  drillId: string,
  level: Level,
): number | null {
  const scores = scoresOf(history, drillId, level);
  return scores.length > 0 ? Math.max(...scores) : null;
}
