import { centsBetween } from '../theory/pitch';
import type { NoteTracker } from './NoteTracker';
import { leadPartial } from './octave';

const ATTACK_FRAMES = 4;
/** Within 13 dB of its peak, the sound is the plucked string's own. */
const OWN_SHARE = 0.05;
/** A steady decay neither swells nor changes pace by this much from one frame to the next. */
const SWELL = 1.1;
const LURCH_DB = 2.5;
const STRAY_CENTS = 5;

/**
 * Notices when a fainter string may have taken over from the plucked one, which
 * was damped or died first. A peg moves the pitch under a smooth decay; a
 * handover comes with a drop or a beat.
 */
export class HandoverWatch {
  strayed = false;
  private pluck = 0;
  private frames = 0;
  private peak = 0;
  private level = 0;
  private changeDb = 0;
  private disturbed = false;
  private ownHz = 0;

  constructor(private readonly note: NoteTracker) {}

  update(pluck: number): void {
    const { partials, hz, heard, active } = this.note;
    if (pluck !== this.pluck) {
      this.pluck = pluck;
      this.frames = this.peak = 0;
      this.disturbed = false;
    }
    if (!active) {
      this.disturbed = true;
      return;
    }
    let level = 0;
    for (let i = 0; i < partials.length; i++) {
      level += partials[i].level * partials[i].order ** 2;
    }
    const changeDb = 10 * Math.log10(level / this.level);
    if (++this.frames > ATTACK_FRAMES) {
      this.disturbed ||=
        (leadPartial(partials)?.kept ?? 0) > SWELL ||
        Math.abs(changeDb - this.changeDb) > LURCH_DB;
    }
    this.changeDb = changeDb;
    this.level = level;
    this.peak = Math.max(this.peak, level);
    if (heard && (!this.disturbed || level > OWN_SHARE * this.peak)) {
      this.ownHz = hz;
    }
    this.strayed = Math.abs(centsBetween(hz, this.ownHz)) > STRAY_CENTS;
  }
}
