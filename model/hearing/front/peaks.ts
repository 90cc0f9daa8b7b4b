import { sum } from '../../statistics';
import { centsBetween } from '../../theory/pitch';
import type { Spectrum } from './Spectrum';

const LOWEST_HZ = 70;
const HIGHEST_HZ = 1420;
/** 18 dB under the strongest. */
const FAINTEST_SHARE = 0.016;
/** Noise has peaks too, but none this far over its mean level. */
const OVER_FLOOR = 12;
const OVERTONE_CENTS = 30;

export interface Peak {
  hz: number;
  power: number;
}

export const powerOf = (peaks: readonly Peak[]): number =>
  sum(peaks.map(({ power }) => power));

/** The peaks that are new since the onset, lowest first. */
export function newPeaks(spectrum: Spectrum): Peak[] {
  const { power, before, hzPerBin } = spectrum;
  const peaks: Peak[] = [];
  let strongest = 0;
  let sumOfLogs = 0;
  for (
    let bin = Math.ceil(LOWEST_HZ / hzPerBin);
    bin < HIGHEST_HZ / hzPerBin;
    bin++
  ) {
    const here = power[bin];
    sumOfLogs += Math.log(here + 1);
    if (
      here > power[bin - 1] &&
      here >= power[bin + 1] &&
      here > 2 * before[bin]
    ) {
      peaks.push({ hz: spectrum.hzOfPeak(bin), power: here });
      strongest = Math.max(strongest, here);
    }
  }
  const floor = Math.exp((sumOfLogs * hzPerBin) / (HIGHEST_HZ - LOWEST_HZ));
  const least = Math.max(FAINTEST_SHARE * strongest, OVER_FLOOR * floor);
  return peaks.filter(peak => peak.power > least);
}

export function isOvertone(hz: number, ofHz: number): boolean {
  const order = Math.round(hz / ofHz);
  return order > 1 && Math.abs(centsBetween(hz, order * ofHz)) < OVERTONE_CENTS;
}
