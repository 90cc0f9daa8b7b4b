import type { Pluck } from '../../model/synthesis/strokes';
import type { Services } from '../Services';
import { NoteBank } from './NoteBank';
import { Speaker } from './Speaker';
import { RELEASE_SECONDS, Voices } from './Voices';

/** The strings under the player's fingers, sounded as soon as can be. */
export class LiveStrings {
  private mutings = 0;

  constructor(private readonly services: Services) {}

  async play(plucks: Pluck[]): Promise<void> {
    const { services, mutings } = this;
    const speaker = services.get(Speaker);
    const bank = services.get(NoteBank);
    if (!speaker.isReadyFor(this) && !(await speaker.claim(this))) {
      return;
    }
    if (!plucks.every(({ midi, muted }) => bank.isReady(midi, muted))) {
      await bank.prepare(plucks.map(({ midi }) => midi));
    }
    if (mutings === this.mutings) {
      const time = speaker.context.currentTime + RELEASE_SECONDS;
      plucks.forEach(pluck => services.get(Voices).pluck(pluck, time));
    }
  }

  stop(): void {
    const speaker = this.services.get(Speaker);
    this.mutings++;
    if (speaker.holds(this)) {
      this.services.get(Voices).silence();
      speaker.release(this);
    }
  }
}
