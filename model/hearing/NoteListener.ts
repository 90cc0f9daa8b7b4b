import type { AudioFrame } from '../audio/frames';
import { nearestNote } from '../theory/pitch';
import { PitchDetector } from './PitchDetector';

/** Long enough for a wrong first name to have been corrected. */
const FRAMES_TO_BE_SURE = 7;

/** Names each pluck once. */
export class NoteListener {
  private readonly detector = new PitchDetector();
  private run = { pluck: 0, midi: 0, frames: 0 };
  private namedPluck = 0;

  constructor(private readonly a4Hz: number) {}

  hear(frame: AudioFrame): number | null {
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
    return midi;
  }
}
