import { sum } from '../../statistics';
import { SLICES_PER_BLOCK, type Block } from '../front/block';
import { Flux, type Company, type Moment } from './Flux';

/** Slices looked at on each side of a burst: a slow hand takes this long to cross the strings. */
const REACH = 12;
/** A burst tops this many slices each way, and is timed by its weight within one more. */
const TOPPED = 3;
const NEIGHBOUR_WEIGHT = 0.75;
/** Steady noise and beating strings stay under this. */
const LEAST_CONTRAST = 1.8;
/** The most of a click's power that spills among the strings' pitches. */
const CLICK_SHARE = 0.1;
/** What is this much fainter than the sound just after it is the hand touching the strings. */
const TOUCH_SHARE = 0.01;
/** A sharp knock's flux peaks this many slices before the newest one taken in. */
const FLUX_LAG = 2.5;
/** The first slices have nothing before them to be compared with. */
const BLIND_SLICES = 4;

/** A peak of new sound: a stroke, or a squeak, or a syllable. */
export interface Burst {
  /** In slices since listening began. */
  at: number;
  /** How far its flux stands over the higher of the valleys beside it, and how many times. */
  prominence: number;
  contrast: number;
  level: number;
  /** How many times that level is the one a tenth of a second before it, and after it. */
  leap: number;
  fall: number;
  /** How many times the strings' power has grown, at its peak and just after. */
  peakRise: number;
  rise: number;
}

/** The lowest point on the way to anything higher than the first. */
function valleyAfter([top, ...slope]: number[]): number {
  const higher = slope.findIndex(height => height > top);
  return Math.min(...(higher < 0 ? slope : slope.slice(0, higher)));
}

/** The burst in the middle of these moments, if there is one. */
function burstIn(moments: Moment[], middleAt: number): Burst | null {
  const heights = moments
    .slice(1, -1)
    .map(
      ({ flux }, i) =>
        flux + NEIGHBOUR_WEIGHT * (moments[i].flux + moments[i + 2].flux),
    );
  const height = heights[REACH];
  const near = heights.slice(REACH - TOPPED - 1, REACH + TOPPED + 2);
  if (height < Math.max(...near.slice(1, -1))) {
    return null;
  }
  const slopes = heights.map((each, i) =>
    moments[i + 1].inClick ? height : each,
  );
  const valley = Math.max(
    valleyAfter(slopes.slice(REACH)),
    valleyAfter(slopes.slice(0, REACH + 1).reverse()),
  );
  const most = (
    measure: 'level' | 'stringPower' | 'clickPower',
    from: number,
    to: number,
  ): number =>
    Math.max(
      ...moments
        .slice(REACH + 1 + from, REACH + 2 + to)
        .map(moment => moment[measure]),
    );
  const strings = (from: number, to: number): number =>
    most('stringPower', from, to) -
    CLICK_SHARE * most('clickPower', from, to + 1);
  if (
    height <= LEAST_CONTRAST * valley ||
    strings(-1, 2) < Math.max(0, TOUCH_SHARE * strings(3, REACH))
  ) {
    return null;
  }
  const weights = near.map(each => Math.max(0, each - valley));
  const shift =
    sum(weights.map((weight, i) => weight * (i - TOPPED - 1))) / sum(weights);
  const stringsBefore = 1 + most('stringPower', -6, -4);
  const level = most('level', -1, 2);
  return {
    at: middleAt + shift,
    prominence: height - valley,
    contrast: height / valley,
    level,
    leap: level / most('level', -REACH, -5),
    fall: level / most('level', REACH - 1, REACH + 1),
    rise: strings(2, 5) / stringsBefore,
    peakRise: strings(-1, 2) / stringsBefore,
  };
}

/** Finds the peaks of flux in one unbroken stretch of sound, about 0.2 s after each. */
export class BurstFinder {
  /** Slices heard so far. */
  slices = 0;
  private readonly flux: Flux;
  private moments: Moment[] = [];

  constructor(company: Company) {
    this.flux = new Flux(company);
  }

  /** Every burst up to this slice has been given. */
  get searchedTo(): number {
    return this.slices - FLUX_LAG - REACH - 1;
  }

  hear(block: Block): Burst | null {
    let burst: Burst | null = null;
    for (let slicesAgo = SLICES_PER_BLOCK - 1; slicesAgo >= 0; slicesAgo--) {
      const moment = this.flux.advance(block, slicesAgo);
      if (this.slices++ <= BLIND_SLICES) {
        this.moments = Array(2 * REACH + 3).fill(moment);
      } else {
        this.moments = [...this.moments.slice(1), moment];
        burst ??= burstIn(this.moments, this.searchedTo);
      }
    }
    return burst;
  }
}
