import { FRAME_SIZE, FULL_SCALE, type AudioFrame } from '../audio/frames';
import { CLICKS } from '../synthesis/tones';

const CHIME_HZ = CLICKS.chime.hz;
/** Covers starting the speaker, a wireless speaker's delay and the room's echo. */
const FILTER_SECONDS = 0.8;
const NOTCH_WIDTH_HZ = 900;

/** Cuts one tick's sound out of the frames that follow it, with two notches in a row, and leaves the strings in. */
export class ChimeFilter {
  private readonly samples = new Int16Array(FRAME_SIZE);
  private state = [0, 0, 0, 0];
  private done = 0;

  apply(frame: AudioFrame): AudioFrame {
    const { sampleRate, samples: input } = frame;
    const frames = Math.ceil((FILTER_SECONDS * sampleRate) / FRAME_SIZE);
    if (this.done >= frames || sampleRate <= 2 * CHIME_HZ) {
      return frame;
    }
    const { samples } = this;
    const gain = 1 / (1 + Math.tan((Math.PI * NOTCH_WIDTH_HZ) / sampleRate));
    const turn = -2 * gain * Math.cos((2 * Math.PI * CHIME_HZ) / sampleRate);
    const fade = 2 * gain - 1;
    // The filter is faded in and out, since switching it would click.
    const opening = this.done++ === 0;
    const step = (this.done === frames ? -1 : 8) / FRAME_SIZE;
    let share = opening ? 0 : 1;
    let [a, b, c, d] = this.state;
    for (let i = 0; i < FRAME_SIZE; i++) {
      const heard = input[i];
      const once = gain * heard + a;
      a = turn * (heard - once) + b;
      b = gain * heard - fade * once;
      const twice = gain * once + c;
      c = turn * (once - twice) + d;
      d = gain * once - fade * twice;
      share = share + step > 1 ? 1 : share + step;
      const mixed = heard + share * (twice - heard);
      samples[i] = mixed >= FULL_SCALE || mixed < -FULL_SCALE ? heard : mixed;
    }
    this.state = [a, b, c, d];
    return { ...frame, samples };
  }
}
