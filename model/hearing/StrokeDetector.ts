import { FRAME_SIZE, type AudioFrame } from '../audio/frames';
import { SLICE } from './front/block';
import { FrontEnd } from './front/FrontEnd';
import { BurstFinder } from './stroke/BurstFinder';
import { StrokePicker } from './stroke/StrokePicker';

/** Hears strokes over ringing strings and the app's own click. docs/listening.md has the method. */
export class StrokeDetector {
  private readonly front = new FrontEnd();
  private bursts = new BurstFinder();
  private strokes = new StrokePicker();
  private startSeconds = 0;
  private nextPosition = 0;

  /** When a stroke fell, in seconds since capture started. Each is given once, 0.2 to 0.4 s later. */
  hear(frame: AudioFrame): number | null {
    if (frame.position !== this.nextPosition) {
      this.bursts = new BurstFinder();
      this.strokes = new StrokePicker();
      this.startSeconds = frame.position / frame.sampleRate;
    }
    this.nextPosition = frame.position + FRAME_SIZE;

    const { bursts, strokes, startSeconds } = this;
    let seconds: number | null = null;
    this.front.hear(frame, block => {
      const at = strokes.hear(bursts.hear(block), bursts.searchedTo);
      if (at !== null) {
        seconds = startSeconds + (at * SLICE) / block.rate;
      }
    });
    return seconds;
  }
}
