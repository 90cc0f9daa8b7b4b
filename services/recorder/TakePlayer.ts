import type { Recording } from '../../model/records/tools';
import { Live } from '../Live';
import type { Unsubscribe } from '../ports';
import { ScreenAwake } from '../ScreenAwake';
import type { Services } from '../Services';
import { Speaker } from '../sound/Speaker';
import { TakeLibrary } from './TakeLibrary';

export class TakePlayer {
  readonly playingId = new Live<string | null>(null);
  private current: { end?: Unsubscribe } | null = null;

  constructor(private readonly services: Services) {}

  async play(take: Recording): Promise<void> {
    const { services } = this;
    const library = services.get(TakeLibrary);
    this.stop();
    const attempt: TakePlayer['current'] = {};
    this.current = attempt;
    this.playingId.set(take.id);
    const [, exists] = await Promise.all([
      services.get(Speaker).claim(this, 0),
      library.confirmFile(take),
    ]);
    if (this.current !== attempt) {
      return;
    }
    if (!exists) {
      this.stop();
      return;
    }
    services.get(ScreenAwake).set(this, true);
    attempt.end = services.ports.files.play(take.fileUri, played => {
      this.stop();
      library.message.set(played ? null : 'cannotPlay');
    });
  }

  stop(): void {
    this.current?.end?.();
    this.current = null;
    this.playingId.set(null);
    this.services.get(ScreenAwake).set(this, false);
    this.services.get(Speaker).release(this);
  }
}
