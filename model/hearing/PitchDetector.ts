import { FRAME_SIZE, type AudioFrame } from '../audio/frames';
import { Census } from './Census';
import { SLICE, type Block } from './front/block';
import { FrontEnd } from './front/FrontEnd';
import type { Hearing, OpenStrings } from './hearing';
import { Loudness, type Struck } from './Loudness';
import { NoteEar } from './note/NoteEar';
import { RoomMonitor } from './RoomMonitor';
import { StrumEar } from './strum/StrumEar';

/** This soon after a strum began, any pluck is one of its strings, and a doubtful one is their beating. */
const STRUM_MS = { plain: 500, doubtful: 2500 };

/** Hears plucks and strums: one front end, and estimators that each return what they found. docs/tuner.md has the method. */
export class PitchDetector {
  private readonly front = new FrontEnd();
  private readonly loudness: Loudness;
  private readonly census = new Census();
  private readonly notes = new NoteEar();
  private readonly strums = new StrumEar();
  private readonly room = new RoomMonitor();
  /** The latest thing struck was a strum, so whatever rings on from it is no note. */
  private strummed = false;
  private last: Hearing = {
    atMs: 0,
    hz: null,
    otherHz: null,
    doubt: null,
    pluck: 0,
    pluckAtMs: 0,
    strumming: false,
    strum: null,
    room: 'fine',
  };

  /** `faintestShare` is how much softer than the player's last note the next may be. */
  constructor(faintestShare?: number) {
    this.loudness = new Loudness(faintestShare);
  }

  /** Only a strum is measured against the `open` strings. Without them, none is looked for. */
  hear(frame: AudioFrame, open?: OpenStrings): Hearing {
    const atMs = this.last.atMs + (1000 * FRAME_SIZE) / frame.sampleRate;
    const hearing = { ...this.last, atMs, strum: null };
    this.front.hear(frame, block => this.hearBlock(block, hearing, open));
    this.last = hearing;
    return hearing;
  }

  private hearBlock(block: Block, hearing: Hearing, open?: OpenStrings): void {
    const { loudness, notes, strums } = this;
    const attack = this.census.hear(block, loudness.levels, hearing.strumming);
    const heard = notes.hear(block, loudness.levels, attack);
    const strum = strums.hear(block, attack, open);
    const startOf = ({ slicesAgo }: Struck): number =>
      hearing.atMs - (1000 * slicesAgo * SLICE) / block.rate;

    const pluck = heard?.struck;
    const inStrum =
      this.strummed &&
      pluck &&
      startOf(pluck) - hearing.pluckAtMs <
        STRUM_MS[pluck.plain ? 'plain' : 'doubtful'];
    const struck = strum?.struck ?? (inStrum ? null : pluck);
    if (struck) {
      this.strummed = struck === strum?.struck;
      hearing.pluck++;
      hearing.pluckAtMs = startOf(struck);
      loudness.struck(struck.before);
    }
    (this.strummed ? notes : strums).stop();
    const note = this.strummed ? null : heard;
    const power = (this.strummed ? strum : note)?.power ?? null;
    loudness.update(block, power);
    hearing.hz = note?.hz ?? null;
    hearing.otherHz = note?.otherHz ?? null;
    hearing.doubt = note?.doubt ?? null;
    hearing.strumming = this.strummed && strum !== null;
    hearing.strum ??= this.strummed ? (strum?.notes ?? null) : null;
    hearing.room = this.room.hear(block.energy, power !== null);
  }
}
