import { sum } from '../../statistics';
import { centsBetween } from '../../theory/pitch';
import {
  BLOCK,
  SLICES_PER_BLOCK,
  energyAt,
  type Block,
  type Onset,
} from '../front/block';
import { Spectrum } from '../front/Spectrum';
import type { Levels, Struck } from '../Loudness';
import { fundamentalOf } from './octave';
import { repeatsAt } from './period';
import { Probation } from './Probation';

/** In slices after an onset: how long a note is looked for, and how long its first name may be corrected. */
const LASTS = { naming: 32, correcting: 28 };
const RESTARTS_ALLOWED = 3;
/** A little beyond C2 and E6. */
const LOWEST_HZ = 63;
const HIGHEST_HZ = 1420;
/** A sound this far over the room needs no probation, unless it is below any tuned string, where voices are. */
const OVER_ROOM = 10;
const LOWEST_TRUSTED_HZ = 150;
/** Anything fainter that is already sounding when listening starts is hum or a machine's whine. */
const FAINTEST_AT_OPENING = energyAt(-35);
const SAME_NOTE_CENTS = 50;
/** The player goes back to a note far more often than a neighbour happens on it, so it may be 3 dB fainter. */
const SAME_NOTE_LEEWAY = 2.2;
/** This near, the string has left the tracker behind as its peg was spun. */
const TURNED_CENTS = { min: 25, max: 150 };
const ORDERS = [1, 2, 3, 4];
/** When a reading stops but the sound does not, a note may have begun with no attack. */
const NO_ATTACK: Onset = {
  kind: 'slight',
  slicesAgo: SLICES_PER_BLOCK,
  energyBefore: 0,
};

/** The note that is being followed, or was last. */
export interface Ringing {
  hz: number;
  blocksUnheard: number;
}

export interface Found extends Struck {
  hz: number;
  /** False for a corrected name, or a note that was lost and is found again. */
  plucked: boolean;
  /** It was loud and sudden enough to be believed at once. */
  plain: boolean;
}

interface Search {
  state: keyof typeof LASTS;
  onset: Onset;
  slicesAgo: number;
  before: Levels;
  probation: Probation;
  confirmed?: boolean;
}

const WAITING = { state: 'waiting' } as const;

const isSameNote = (hz: number, other: number): boolean =>
  Math.abs(centsBetween(hz, other)) < SAME_NOTE_CENTS;

const isTurned = (hz: number, from: number): boolean => {
  const cents = Math.abs(centsBetween(hz, from));
  return cents > TURNED_CENTS.min && cents < TURNED_CENTS.max;
};

/**
 * Decides when a note has been plucked, and names it. It is `waiting` for an onset,
 * `naming` until it believes a note, `correcting` that name, and then waits again.
 */
export class PluckSearch {
  private readonly spectrum = new Spectrum(BLOCK);
  private search: Search | typeof WAITING = WAITING;

  hear(block: Block, ringing: Ringing, levels: Levels): Found | null {
    const search = (this.search = this.nextState(block, ringing, levels));
    if (search.state === 'waiting' || search.slicesAgo < SLICES_PER_BLOCK) {
      return null;
    }
    const { onset, probation, slicesAgo, before } = search;
    // A knock is over within a block; a pluck still stands above what came before it.
    const lasts = probation.isUnderWay() || block.energy > onset.energyBefore;
    if (!lasts) {
      return null;
    }
    const hz = this.playersNote(search, block, ringing);
    if (hz !== null && onset === NO_ATTACK && isTurned(hz, ringing.hz)) {
      this.search = WAITING;
      return {
        hz,
        slicesAgo: onset.slicesAgo,
        before,
        plucked: false,
        plain: false,
      };
    }
    const belief = this.believe(hz, search, block);
    if (hz === null || belief === null) {
      return null;
    }
    const same = isSameNote(hz, ringing.hz);
    // A name that has stood is not overturned by one block, which may be the trough of a pair's beat.
    if (search.state === 'correcting' && !same && search.confirmed) {
      search.confirmed = false;
      return null;
    }
    search.confirmed = same;
    const plucked =
      search.state === 'naming' &&
      (!same || (onset.kind === 'sure' && this.hasDoubled(hz)));
    if (plucked) {
      search.state = 'correcting';
    }
    return plucked || !same || ringing.blocksUnheard > 0
      ? { hz, slicesAgo, before, plucked, plain: belief === 'plain' }
      : null;
  }

  private nextState(
    block: Block,
    ringing: Ringing,
    before: Levels,
  ): Search | typeof WAITING {
    const { search } = this;
    const onset =
      block.onset ?? (ringing.blocksUnheard === 1 ? NO_ATTACK : null);
    if (
      search.state !== 'waiting' &&
      (!block.onset ||
        (block.onset.kind === 'slight' && search.onset !== NO_ATTACK))
    ) {
      search.slicesAgo += SLICES_PER_BLOCK;
      if (search.slicesAgo < LASTS[search.state]) {
        return search;
      }
    }
    if (!onset) {
      return WAITING;
    }
    const { slicesAgo } = onset;
    if (onset !== NO_ATTACK) {
      this.spectrum.measureBefore(block, slicesAgo);
    }
    return {
      state: 'naming',
      onset,
      slicesAgo,
      before,
      probation: new Probation(),
    };
  }

  private believe(
    hz: number | null,
    { onset, before, probation }: Search,
    { energy }: Block,
  ): 'plain' | 'steady' | null {
    const loud = onset.kind === 'sure' && energy > OVER_ROOM * before.room;
    const steady = probation.passes(hz);
    if (!loud && probation.restarts >= RESTARTS_ALLOWED) {
      this.search = WAITING;
    }
    if (loud && hz !== null && hz > LOWEST_TRUSTED_HZ) {
      return 'plain';
    }
    const whine = onset.kind === 'opening' && energy < FAINTEST_AT_OPENING;
    return steady && !whine ? 'steady' : null;
  }

  private playersNote(
    { before }: Search,
    block: Block,
    ringing: Ringing,
  ): number | null {
    const { spectrum } = this;
    spectrum.measure(block);
    const repeats = repeatsAt(spectrum);
    if (repeats === null) {
      return null;
    }
    const hz = fundamentalOf(spectrum, repeats);
    const power = sum(ORDERS.map(order => spectrum.gainAt(order * hz)));
    const leeway = isSameNote(hz, ringing.hz) ? SAME_NOTE_LEEWAY : 1;
    return hz >= LOWEST_HZ &&
      hz <= HIGHEST_HZ &&
      leeway * power >= before.faintest
      ? hz
      : null;
  }

  /** Higher partials die sooner, so they tell most about a fresh pluck of the same note. */
  private hasDoubled(hz: number): boolean {
    const { power, before, hzPerBin } = this.spectrum;
    let gain = 0;
    for (const order of ORDERS) {
      const bin = Math.round((order * hz) / hzPerBin);
      gain +=
        bin < power.length ? order ** 2 * (power[bin] - 2 * before[bin]) : 0;
    }
    return gain > 0;
  }
}
