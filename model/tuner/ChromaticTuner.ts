import type { AudioFrame } from '../audio/frames';
import { PitchDetector } from '../hearing/PitchDetector';
import { nearestNote } from '../theory/pitch';
import { Needle, type Readout } from './Needle';
import { SettleTimer } from './SettleTimer';

/** Reads any note against the nearest semitone, under the same settle rule as the strings. */
export class ChromaticTuner {
  private readonly detector = new PitchDetector();
  private readonly timer = new SettleTimer();
  private readonly needle = new Needle();
  private lastMidi?: number;

  constructor(private readonly a4Hz: number) {}

  hear(frame: AudioFrame): Readout | null {
    const { a4Hz } = this;
    const hearing = this.detector.hear(frame);
    const { hz, atMs } = hearing;
    const note = hz === null ? null : nearestNote(hz, a4Hz);
    if (note?.midi !== this.lastMidi) {
      this.timer.restart();
    }
    this.lastMidi = note?.midi;
    if (note === null) {
      return this.needle.rest(atMs);
    }
    const hold = this.timer.judge(note.cents, hearing);
    return this.needle.move(
      {
        targetMidi: note.midi,
        cents: note.cents,
        hold,
        otherCents: null,
        withheld: hearing.doubt,
        pluck: hearing.pluck,
      },
      a4Hz,
      atMs,
    );
  }
}
