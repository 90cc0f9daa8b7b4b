import type { Peak } from '../front/peaks';
import type { Spectrum } from '../front/Spectrum';

const HIGHEST_HZ = 2100;
/** A tone stands 13 dB over the quiet between its neighbours, within this many bins. */
const PROMINENCE = 20;
const NEIGHBOURHOOD = 20;
const QUIET_QUANTILE = 0.4;

export interface Tone extends Peak {
  /** The power at this pitch before the strum. */
  before: number;
}

/** The sharp peaks, however faint, lowest first. */
export function tonesOf(spectrum: Spectrum, lowestHz: number): Tone[] {
  const { power, before, hzPerBin } = spectrum;
  const tones: Tone[] = [];
  for (
    let bin = Math.ceil(lowestHz / hzPerBin);
    bin < HIGHEST_HZ / hzPerBin;
    bin++
  ) {
    if (power[bin] > power[bin - 1] && power[bin] >= power[bin + 1]) {
      const around = power
        .slice(Math.max(0, bin - NEIGHBOURHOOD), bin + NEIGHBOURHOOD + 1)
        .sort();
      if (
        power[bin] >
        PROMINENCE * around[Math.floor(QUIET_QUANTILE * around.length)]
      ) {
        tones.push({
          hz: spectrum.hzOfPeak(bin),
          power: power[bin],
          before: before[bin],
        });
      }
    }
  }
  return tones;
}
