import { RELEASE_SECONDS } from '../../model/synthesis/strokes';
import { CLICKS } from '../../model/synthesis/tones';
import type { Services } from '../Services';
import { Sources } from './Sources';
import { Speaker } from './Speaker';

/** A short, soft sound of success. */
export class Chime {
  constructor(private readonly services: Services) {}

  /** False if sound cannot start, which is not worth a message. */
  async play(): Promise<boolean> {
    const speaker = this.services.get(Speaker);
    const granted = await speaker.claim(this, CLICKS.chime.level, {
      quietly: true,
    });
    if (granted) {
      const time = speaker.context.currentTime + RELEASE_SECONDS;
      new Sources(speaker).click('chime', 1, time);
      this.stop();
    }
    return granted;
  }

  stop(): void {
    this.services.get(Speaker).release(this);
  }
}
