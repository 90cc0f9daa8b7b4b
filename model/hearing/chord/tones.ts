import type { Peak } from '../front/peaks';
import type { Spectrum } from '../front/Spectrum';

const HIGHEST_HZ = 2100;
/** The quiet between peaks is read from this far each way. */
const NEIGHBOURHOOD_HZ = 150;
const QUIET_QUANTILE = 0.4;
/** How many times a tone stands over that quiet: at least, and to be half believed. */
const PROMINENCE = { least: 16, halfClear: 30 };
/** A string holds its pitch this well from one look to the next. A voice or a thump does not. */
const STEADY_HZ = 5.8;

export interface Tone extends Peak {
  /** The power at this pitch before the strum. */
  before: number;
  /** From 0 to 1: how surely it is more than noise. */
  clarity: number;
}

/** The sharp peaks, however faint, lowest first. */
export function tonesOf(spectrum: Spectrum): Tone[] {
  const { power, before, hzPerBin } = spectrum;
  const reach = Math.round(NEIGHBOURHOOD_HZ / hzPerBin);
  const tones: Tone[] = [];
  for (let bin = 1; bin < HIGHEST_HZ / hzPerBin; bin++) {
    const here = power[bin];
    if (here > power[bin - 1] && here >= power[bin + 1]) {
      const around = power
        .slice(Math.max(0, bin - reach), bin + reach + 1)
        .sort();
      const quiet = around[Math.floor(QUIET_QUANTILE * around.length)];
      if (here > PROMINENCE.least * quiet) {
        tones.push({
          hz: spectrum.hzOfPeak(bin),
          power: here,
          before: before[bin],
          clarity: here / (here + PROMINENCE.halfClear * quiet),
        });
      }
    }
  }
  return tones;
}

export function steadyTones(tones: Tone[], earlier: Tone[]): Tone[] {
  return tones.filter(({ hz }) =>
    earlier.some(other => Math.abs(hz - other.hz) < STEADY_HZ),
  );
}
