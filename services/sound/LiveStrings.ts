import { RELEASE_SECONDS, type Pluck } from '../../model/synthesis/strokes';
import type { Services } from '../Services';
import { NoteBank } from './NoteBank';
import { Speaker } from './Speaker';
import { STRINGS_LEVEL, Voices } from './Voices';

/** The strings under the player's fingers, sounded as soon as can be. */
export class LiveStrings {
  private mutings = 0;
  private voices: Voices | null = null;

  constructor(private readonly services: Services) {}

  async play(plucks: Pluck[]): Promise<void> {
    const { services, mutings } = this;
    const speaker = services.get(Speaker);
    const bank = services.get(NoteBank);
    if (
      !speaker.isReadyFor(this) &&
      !(await speaker.claim(this, STRINGS_LEVEL))
    ) {
      return;
    }
    if (!plucks.every(({ midi, muted }) => bank.isReady(midi, muted))) {
      await bank.prepare(plucks.map(({ midi }) => midi));
    }
    if (mutings === this.mutings) {
      const { context } = speaker;
      if (this.voices?.sources.context !== context) {
        this.voices = new Voices(services);
      }
      this.voices.pluck(plucks, context.currentTime + RELEASE_SECONDS);
    }
  }

  stop(): void {
    this.mutings++;
    this.voices?.sources.silence();
    this.voices = null;
    this.services.get(Speaker).release(this);
  }
}
