import type { Attack } from '../Census';
import type { Block } from '../front/block';
import type { Hearing } from '../hearing';
import type { Levels } from '../Loudness';
import { PairWatch } from '../pair/PairWatch';
import { HandoverWatch } from './HandoverWatch';
import { NoteTracker } from './NoteTracker';
import { PluckSearch, type Found, type Ringing } from './PluckSearch';

export interface NoteHeard extends Pick<Hearing, 'hz' | 'otherHz' | 'doubt'> {
  power: number;
  /** Set in the block that finds the pluck. */
  struck: Found | null;
}

/** Hears one plucked note at a time, and says when it is not one string's. It is never told the target. */
export class NoteEar {
  private readonly search = new PluckSearch();
  private readonly tracker = new NoteTracker();
  private pairs = new PairWatch();
  private handover = new HandoverWatch();
  private ringing: Ringing = { hz: 0, blocksUnheard: Infinity };

  hear(block: Block, levels: Levels, attack: Attack | null): NoteHeard | null {
    let note = this.tracker.follow(block);
    this.ringing = note?.hz
      ? { hz: note.hz, blocksUnheard: 0 }
      : { hz: this.ringing.hz, blocksUnheard: this.ringing.blocksUnheard + 1 };
    const found = this.search.hear(block, this.ringing, levels);
    if (found) {
      note = this.tracker.start(block, found.hz, found.slicesAgo);
      this.ringing = { hz: found.hz, blocksUnheard: 0 };
    }
    if (found?.plucked) {
      this.pairs = new PairWatch();
      this.handover = new HandoverWatch();
    }
    if (!note) {
      return null;
    }
    const { pair, disagree } = this.pairs.hear(note, attack);
    const strayed = this.handover.hasStrayed(note) ? 'strayed' : null;
    return {
      hz: pair?.hz ?? note.hz,
      otherHz: pair?.otherHz ?? null,
      doubt: disagree ? 'twoStrings' : strayed,
      power: note.power,
      struck: found?.plucked ? found : null,
    };
  }

  stop(): void {
    this.tracker.stop();
  }
}
