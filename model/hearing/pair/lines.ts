import { CENTS_PER_RATIO, passedAt, type Band } from '../front/Band';
import { createSeries, energyOf, fitWaves } from './waves';

/** Most of the decay is undone, so that the end of the note counts too. */
const FLATTENING = 0.8;

/** One steady pitch in a band. A string gives one strong line, and often faint ones beside it. */
export interface Line {
  hz: number;
  /** Its mean power, as it sounded. */
  power: number;
  /** Its share of the band, with the decay undone. */
  share: number;
  /** How often it should have beaten against the strongest line. */
  beats: number;
  /** Near 1 if the band's loudness did beat so, and near 0 if the two are one pitch that moved. */
  beating: number;
}

const series = createSeries();

/** Nepers a slice, from the first third to the last. */
function decayOf({ power }: Band, length: number): number {
  const third = Math.floor(length / 3);
  let early = 1;
  let late = 1;
  for (let t = 0; t < third; t++) {
    early += power[length - 1 - t];
    late += power[t];
  }
  return Math.max(0, Math.log(early / late) / (2 * (length - third)));
}

/** Fills the series, oldest first, with the band's centre brought to rest and `lift` nepers added a slice. */
function flatten(band: Band, length: number, lift: number): void {
  const oldest = length - 1;
  const { re, im } = band;
  const cos = Math.exp(lift) * Math.cos(band.turn);
  const sin = -Math.exp(lift) * Math.sin(band.turn);
  series.fill(0);
  for (let t = 0, gainRe = 1, gainIm = 0; t < length; t++) {
    series[2 * t] = re[oldest - t] * gainRe - im[oldest - t] * gainIm;
    series[2 * t + 1] = re[oldest - t] * gainIm + im[oldest - t] * gainRe;
    const next = gainRe * cos - gainIm * sin;
    gainIm = gainRe * sin + gainIm * cos;
    gainRe = next;
  }
}

/** The ripple of the log amplitude about its decay, at one rate. Two tones give the ratio of their sizes. */
function rippleAt({ power }: Band, length: number, turn: number): number {
  let level = 0;
  let timedLevel = 0;
  let sumCos = 0;
  let timedSin = 0;
  let alongCos = 0;
  let alongSin = 0;
  for (let age = length - 1, t = (1 - length) / 2; t < length / 2; age--, t++) {
    const value = Math.log(power[age] + 1);
    const cos = Math.cos(turn * t);
    const sin = Math.sin(turn * t);
    level += value;
    timedLevel += t * value;
    sumCos += cos;
    timedSin += t * sin;
    alongCos += value * cos;
    alongSin += value * sin;
  }
  const slope = (12 * timedLevel) / (length ** 3 - length);
  return (
    Math.hypot(
      alongCos - (level * sumCos) / length,
      alongSin - slope * timedSin,
    ) / length
  );
}

/** Up to `most` lines within `reachCents` of the band's centre, in its newest `length` slices, strongest first. */
export function linesIn(
  band: Band,
  length: number,
  most: number,
  reachCents: number,
): Line[] {
  const lift = FLATTENING * decayOf(band, length);
  flatten(band, length, lift);
  const reach = (band.turn * reachCents) / CENTS_PER_RATIO;
  const { waves, energy } = fitWaves(series, length, most, reach);
  const [lead] = waves.sort(
    (a, b) => energyOf(b, length) - energyOf(a, length),
  );
  return waves.map(wave => {
    const apart = wave.turn - lead.turn;
    const ratio = Math.sqrt(energyOf(wave, length) / energyOf(lead, length));
    return {
      hz: band.hz * (1 + wave.turn / band.turn),
      power:
        energyOf({ ...wave, growth: wave.growth - lift }, length) /
        length /
        passedAt(wave.turn),
      share: energyOf(wave, length) / energy,
      beats: Math.abs(apart * length) / (2 * Math.PI),
      beating: wave === lead ? 1 : rippleAt(band, length, apart) / ratio,
    };
  });
}
