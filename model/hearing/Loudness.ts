import type { Block } from './front/block';

/** The share of the room's peak that is kept a block: about 3 dB a second. */
const ROOM_FADE = 0.97;
const ROOM_MEAN_BLOCKS = 60;
/** A note that starts 10 dB under the player's first third of a second is someone else's. */
const FAINTEST_SHARE = 0.1;
const MEASURED_BLOCKS = { min: 3, max: 8 };
/** That holds for four seconds. The bar then drops 6 dB a second, and by 3 dB at most with each softer pluck. */
const GUARDED_BLOCKS = 86;
const GUARD_FADE = 0.94;
const SOFTER_STEP = 0.5;

export interface Levels {
  /** The recent peak and mean of block energy, while nothing was being played. */
  room: number;
  roomMean: number;
  /** The least power that the player's next note can have. */
  faintest: number;
}

/** When the player struck something, and how loud things were before. */
export interface Struck {
  slicesAgo: number;
  before: Levels;
}

/** Remembers how loud the room and the player are. */
export class Loudness {
  levels: Levels = { room: 0, roomMean: 0, faintest: 0 };
  private blocksHeard = 0;
  private played = { blocks: 0, power: 0, faintestBefore: 0 };

  constructor(private readonly faintestShare: number = FAINTEST_SHARE) {}

  /** The player has struck something. What was taken for the room since `before` was its attack. */
  struck(before: Levels): void {
    this.levels = before;
    this.played = { blocks: 0, power: 0, faintestBefore: before.faintest };
  }

  /** `power` is that of the player's note, while one rings. */
  update({ energy }: Block, power: number | null): void {
    const { played } = this;
    let { faintest } = this.levels;
    const { room, roomMean } = this.levels;
    const unplayed = power === null ? energy : 0;
    const blocks = ++played.blocks;
    played.power += power ?? 0;
    if (blocks >= MEASURED_BLOCKS.min && blocks <= MEASURED_BLOCKS.max) {
      faintest = Math.max(
        SOFTER_STEP * played.faintestBefore,
        (this.faintestShare * played.power) / blocks,
      );
    }
    // A clink or a syllable is over by now, and must not shut the player out.
    if (blocks === MEASURED_BLOCKS.max && (power ?? 0) < faintest / 30) {
      faintest = played.faintestBefore;
    }
    this.levels = {
      room: Math.max(room * ROOM_FADE, unplayed),
      roomMean:
        roomMean +
        (unplayed - roomMean) / Math.min(++this.blocksHeard, ROOM_MEAN_BLOCKS),
      faintest: blocks > GUARDED_BLOCKS ? faintest * GUARD_FADE : faintest,
    };
  }
}
