import type { Room } from './hearing';
import { energyAt } from './front/block';

/** No working microphone is this quiet. */
const SILENT_ENERGY = energyAt(-100);
const NEVER_LOUD = energyAt(-45);
const ALWAYS_LOUD = energyAt(-32);
/** In between, a room is too loud within 13 dB of the loudest note. */
const SHARE_OF_NOTE = 0.05;
/** About two seconds. */
const BLOCKS_TO_JUDGE = 43;

export class RoomMonitor {
  private room: Room = 'fine';
  private silentBlocks = 0;
  private loudShare = 0;
  private loudestNote = 0;

  hear(energy: number, noteRinging: boolean): Room {
    if (noteRinging) {
      this.loudestNote = Math.max(this.loudestNote, energy);
    }
    const limit =
      this.loudestNote > 0
        ? Math.min(
            ALWAYS_LOUD,
            Math.max(NEVER_LOUD, SHARE_OF_NOTE * this.loudestNote),
          )
        : ALWAYS_LOUD;
    const loud = Number(!noteRinging && energy > limit);
    this.loudShare += (loud - this.loudShare) / BLOCKS_TO_JUDGE;
    this.silentBlocks = energy < SILENT_ENERGY ? this.silentBlocks + 1 : 0;

    if (this.silentBlocks > BLOCKS_TO_JUDGE) {
      this.room = 'silent';
    } else {
      this.room =
        this.loudShare > (this.room === 'loud' ? 0.4 : 0.6) ? 'loud' : 'fine';
    }
    return this.room;
  }
}
