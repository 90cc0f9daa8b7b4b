import FFT from 'fft.js';
import { BLOCK } from '../front/block';
import { hann, type Spectrum } from '../front/Spectrum';

const BINS = BLOCK / 2;
/** Half-sample lags: a bright high string's peak would fall between whole ones. */
const LAGS = 2 * BLOCK;
/** Under mains hum, so that hum is found for what it is. */
const SEARCH_DOWN_TO_HZ = 48;
const LEAST_CLARITY = 0.7;
/** Multiples of the period correlate as well as the period: take the first that comes this close. */
const NEAR_BEST = 0.9;

/** The Hann window's own circular autocorrelation, which the signal's is divided by. */
const WINDOW_CORRELATION = Float64Array.from(
  { length: LAGS / 2 + 1 },
  (_, lag) => (2 + Math.cos((2 * Math.PI * lag) / LAGS)) / 3,
);
/** Fades out rumble below, and above, the partials that stiffness stretches or decimation folds. */
const EMPHASIS = Float64Array.from({ length: BINS }, (_, bin) =>
  bin < 2 ? 0 : hann(0.5 + bin / BLOCK) / (1 + (4 / bin) ** 2),
);

const fft = new FFT(LAGS);
const gained = new Float64Array(LAGS);
const correlation = new Float64Array(2 * LAGS);

/** The rate at which the new sound repeats, by normalised autocorrelation, or null if it does not. */
export function repeatsAt({
  power,
  before,
  hzPerBin,
}: Spectrum): number | null {
  for (let bin = 2; bin < BINS; bin++) {
    const gain = power[bin] - before[bin];
    gained[bin] = gained[LAGS - bin] = gain > 0 ? gain * EMPHASIS[bin] : 0;
  }
  fft.realTransform(correlation, gained);

  const lagRate = hzPerBin * LAGS;
  const longestLag = Math.min(LAGS / 2, lagRate / SEARCH_DOWN_TO_HZ);
  const total = correlation[0];
  const peaks: { lag: number; clarity: number }[] = [];
  let best = 0;
  let last = total;
  let here = correlation[2] / WINDOW_CORRELATION[1];
  for (let lag = 1; lag < longestLag; lag++) {
    const next = correlation[2 * lag + 2] / WINDOW_CORRELATION[lag + 1];
    if (here > last && here >= next) {
      const shift = (0.5 * (next - last)) / (2 * here - last - next);
      const clarity = (here + 0.25 * (next - last) * shift) / total;
      peaks.push({ lag: lag + shift, clarity });
      best = Math.max(best, Math.min(clarity, 1));
    }
    last = here;
    here = next;
  }
  const enough = Math.max(LEAST_CLARITY, NEAR_BEST * best);
  const period = peaks.find(({ clarity }) => clarity >= enough);
  return period ? lagRate / period.lag : null;
}
