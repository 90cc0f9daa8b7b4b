import type { AudioFrame } from '../audio/frames';
import type { Hearing } from '../hearing/hearing';
import { PitchDetector } from '../hearing/PitchDetector';
import { midiOfHz } from '../theory/pitch';
import { PLUCK, adviseNear, type Advice } from './advice';
import { Guide } from './Guide';
import { Needle, type Readout } from './Needle';
import { SettleTimer } from './SettleTimer';
import { centsFromOctave, twoStrings } from './twoStrings';

/** Reads any note against the nearest semitone, under the same settle rule as the strings. */
export class ChromaticTuner {
  private readonly detector = new PitchDetector();
  private readonly timer = new SettleTimer();
  private readonly needle = new Needle();
  private readonly guide = new Guide();

  constructor(private readonly a4Hz: number) {}

  get advice(): Advice {
    return this.guide.shown;
  }

  hear(frame: AudioFrame): Readout | null {
    return this.respond(this.detector.hear(frame));
  }

  respond(hearing: Hearing): Readout | null {
    const { a4Hz, needle, timer, guide } = this;
    if (hearing.hz === null) {
      timer.restart();
      needle.rest(hearing.atMs);
      guide.update(hearing, null);
      return needle.readout;
    }
    const midi = midiOfHz(hearing.hz, a4Hz);
    const other =
      hearing.otherHz === null ? null : midiOfHz(hearing.otherHz, a4Hz);
    // Two strings are measured from the one note that lies nearest to both.
    const target = Math.round(
      midi + centsFromOctave(other ?? midi, midi) / 200,
    );
    if (target !== needle.readout?.targetMidi) {
      timer.restart();
    }
    const cents = 100 * (midi - target);
    const hold = timer.judge(cents, hearing);
    const advice: Advice =
      other === null
        ? adviseNear(cents, hearing.doubt)
        : { kind: 'twoStrings', ...twoStrings(midi, other, target) };
    needle.move(hearing, a4Hz, target, hold);
    guide.update(hearing, hold === 1 ? PLUCK : advice);
    return needle.readout;
  }
}
