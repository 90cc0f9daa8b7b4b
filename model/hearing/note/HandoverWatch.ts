import { centsBetween } from '../../theory/pitch';
import type { Note } from './NoteTracker';

const ATTACK_BLOCKS = 4;
/** Within 10 dB of its peak, the sound is the plucked string's own. */
const PLUCKED_SHARE = 0.1;
/** A hard pluck starts sharp and falls fast, and it is still its own as it settles. */
const SETTLING = { blocks: 7, share: 0.04 };
/** A steady decay neither swells nor changes pace by this much from one block to the next. */
const SWELL_DB = 0.4;
const LURCH_DB = 2.5;
const STRAY_CENTS = 4;

/**
 * Notices when a fainter string may have taken over from one pluck's own, which
 * was damped or died first. A peg moves the pitch under a smooth decay; a
 * handover comes with a drop or a beat.
 */
export class HandoverWatch {
  private blocks = 0;
  private peak = 0;
  private power = 0;
  private changeDb = 0;
  private disturbed = false;
  private ownHz = 0;

  hasStrayed({ hz, power }: Note): boolean {
    const changeDb = 10 * Math.log10(power / this.power);
    if (++this.blocks > ATTACK_BLOCKS) {
      this.disturbed ||=
        changeDb > SWELL_DB || Math.abs(changeDb - this.changeDb) > LURCH_DB;
    }
    this.changeDb = changeDb;
    this.power = power;
    this.peak = Math.max(this.peak, power);
    if (hz === null) {
      return false;
    }
    const ownShare =
      this.blocks <= SETTLING.blocks ? SETTLING.share : PLUCKED_SHARE;
    if (!this.disturbed || power > ownShare * this.peak) {
      this.ownHz = hz;
    }
    return Math.abs(centsBetween(hz, this.ownHz)) > STRAY_CENTS;
  }
}
