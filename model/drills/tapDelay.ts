import { clamp } from '../range';
import { TAP_DELAY_RANGE } from '../records/settings';
import { median } from '../statistics';
import { ON_TIME_MS } from './strokeMatch';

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
