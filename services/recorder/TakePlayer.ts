import type { Recording } from '../../model/records/tools';
import { Live } from '../Live';
import type { Unsubscribe } from '../ports';
import { RunningTools } from '../RunningTools';
import { ScreenAwake } from '../ScreenAwake';
import type { Services } from '../Services';
import { Speaker } from '../sound/Speaker';
import { TakeLibrary } from './TakeLibrary';

/** A finger dragging the position has paused, or lifted, after this long. */
const SEEK_SETTLES_MS = 200;

/** Plays one take, and keeps its place when it is stopped. */
export class TakePlayer {
  readonly playingId = new Live<string | null>(null);
  readonly place = new Live<{ id: string; seconds: number } | null>(null);
  private current: { end?: Unsubscribe } | null = null;

  constructor(private readonly services: Services) {}

  async play(take: Recording): Promise<void> {
    const { services } = this;
    const library = services.get(TakeLibrary);
    const attempt: TakePlayer['current'] = {};
    this.current?.end?.();
    this.current = attempt;
    this.playingId.set(take.id);
    // The system plays the file, so it takes nothing from the speaker's full scale.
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
    services.get(RunningTools).stopFor('take');
    services.get(ScreenAwake).set(this, true);
    const place = this.place.get();
    const resumes =
      place?.id === take.id &&
      place.seconds < Math.round(take.durationMs / 1000);
    attempt.end = services.ports.files.play(take.fileUri, {
      fromSeconds: resumes ? place.seconds : 0,
      onProgress: seconds => this.place.set({ id: take.id, seconds }),
      onEnd: played => {
        this.stop();
        this.place.set(null);
        library.message.set(played ? null : 'cannotPlay');
      },
    });
  }

  seek(take: Recording, seconds: number): void {
    this.place.set({ id: take.id, seconds });
    if (this.playingId.get() === take.id) {
      this.current?.end?.();
      const timer = setTimeout(() => this.play(take), SEEK_SETTLES_MS);
      this.current = { end: () => clearTimeout(timer) };
    }
  }

  stop(): void {
    this.current?.end?.();
    this.current = null;
    this.playingId.set(null);
    this.services.get(ScreenAwake).set(this, false);
    this.services.get(Speaker).release(this);
  }
}
