import { FRAME_SIZE, type AudioFrame } from '../audio/frames';
import { BLOCK, SLICE } from './front/block';
import { FrontEnd } from './front/FrontEnd';
import { StrokeEar } from './stroke/StrokeEar';

/** Times the player's strokes. docs/listening.md has the method. */
export class StrokeDetector {
  private readonly front = new FrontEnd();
  private readonly strokes = new StrokeEar('withClick');
  private nextPosition = 0;
  private blockEndSeconds = 0;

  /** When a stroke fell, in seconds since capture started. Each is given once, 0.2 to 0.4 s later. */
  hear(frame: AudioFrame): number | null {
    if (frame.position !== this.nextPosition) {
      this.blockEndSeconds = frame.position / frame.sampleRate;
    }
    this.nextPosition = frame.position + FRAME_SIZE;

    let seconds: number | null = null;
    this.front.hear(frame, block => {
      this.blockEndSeconds += BLOCK / block.rate;
      const slicesAgo = this.strokes.hear(block);
      if (slicesAgo !== null) {
        seconds = this.blockEndSeconds - (slicesAgo * SLICE) / block.rate;
      }
    });
    return seconds;
  }
}
