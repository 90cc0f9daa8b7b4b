import type { AudioFrame } from '../audio/frames';
import { nearestNote } from '../theory/pitch';
import { FrontEnd } from './front/FrontEnd';
import { PitchDetector } from './PitchDetector';
import { AttackWatch } from './stroke/AttackWatch';

/** Long enough for a wrong first name to have been corrected. */
const FRAMES_TO_BE_SURE = 7;
/** A beginner's next pluck may be 20 dB softer, which the tuner would take for someone else's. */
const FAINTEST_SHARE = 0.01;

export type HeardPluck = number | 'dead';

/** Names each pluck once. */
export class NoteListener {
  private readonly detector = new PitchDetector(FAINTEST_SHARE);
  private readonly front = new FrontEnd();
  private readonly attacks = new AttackWatch();
  private run = { pluck: 0, midi: 0, frames: 0 };
  private namedPluck = 0;

  constructor(private readonly a4Hz: number) {}

  hear(frame: AudioFrame): number | null {
    const pluck = this.hearPluck(frame);
    return pluck === 'dead' ? null : pluck;
  }

  /** Also tells of a thud that left no note ringing, within 0.9 s. */
  hearPluck(frame: AudioFrame): HeardPluck | null {
    let isDead = false;
    this.front.hear(frame, block => {
      isDead = this.attacks.hear(block) || isDead;
    });
    return this.name(frame) ?? (isDead ? 'dead' : null);
  }

  private name(frame: AudioFrame): number | null {
    const { hz, pluck } = this.detector.hear(frame);
    if (hz === null || pluck === this.namedPluck) {
      return null;
    }
    const { midi } = nearestNote(hz, this.a4Hz);
    if (pluck !== this.run.pluck || midi !== this.run.midi) {
      this.run = { pluck, midi, frames: 0 };
    }
    if (++this.run.frames < FRAMES_TO_BE_SURE) {
      return null;
    }
    this.namedPluck = pluck;
    return this.attacks.claim(hz) ? midi : null;
  }
}
