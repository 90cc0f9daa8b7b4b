import { sum } from '../../statistics';
import { centsBetween } from '../../theory/pitch';
import type { Spectrum } from './Spectrum';

const LOWEST_HZ = 70;
const HIGHEST_HZ = 1420;
/** 18 dB under the strongest. */
const FAINTEST_SHARE = 0.016;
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
  for (
    let bin = Math.ceil(LOWEST_HZ / hzPerBin);
    bin < HIGHEST_HZ / hzPerBin;
    bin++
  ) {
    const here = power[bin];
    if (
      here > power[bin - 1] &&
      here >= power[bin + 1] &&
      here > 2 * before[bin]
    ) {
      peaks.push({ hz: spectrum.hzOfPeak(bin), power: here });
      strongest = Math.max(strongest, here);
    }
  }
  return peaks.filter(peak => peak.power > FAINTEST_SHARE * strongest);
}

export function isOvertone(hz: number, ofHz: number): boolean {
  const order = Math.round(hz / ofHz);
  return order > 1 && Math.abs(centsBetween(hz, order * ofHz)) < OVERTONE_CENTS;
}
