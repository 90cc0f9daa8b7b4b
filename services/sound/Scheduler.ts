import type { Cue, Performance } from '../../model/playback/performance';
import { Live } from '../Live';
import { ScreenAwake } from '../ScreenAwake';
import type { Services } from '../Services';
import { NoteBank } from './NoteBank';
import { Run, peakOf } from './Run';
import { Speaker } from './Speaker';
import { Voices } from './Voices';

const TICK_MS = 20;

interface Request {
  onEnd?(finished: boolean): void;
}

/** Plays one performance at a time. The screens share one scheduler, and the metronome has another. */
export class Scheduler {
  /** The name that the performance under way was started with. */
  readonly playing = new Live<string | null>(null);
  /** Where it has got to in the player's ears, which is later by the device delay. */
  readonly cue = new Live<Cue | null>(null);
  /** The name of the last one started, whose notes may ring on after its end. */
  lastStarted: string | null = null;
  private request: Request | null = null;
  /** Outlasts its request while the last notes ring. */
  private run: Run | null = null;
  private timer?: ReturnType<typeof setInterval>;

  constructor(private readonly services: Services) {}

  /** Seconds into the performance on the audio clock, or null if none has begun. */
  elapsed(): number | null {
    return this.request && this.run && this.run.now - this.run.startTime;
  }

  async play(
    name: string,
    performance: Performance,
    onEnd?: Request['onEnd'],
  ): Promise<void> {
    const { services } = this;
    const request = { onEnd };
    this.silence();
    this.end(false);
    this.request = request;
    this.lastStarted = name;
    this.playing.set(name);
    await Promise.all([
      services.get(Speaker).claim(this, peakOf(performance)),
      services.get(NoteBank).prepare(performance.notes),
    ]);
    if (this.request === request) {
      const run = new Run(performance, new Voices(services));
      this.run = run;
      services.get(ScreenAwake).set(this, true);
      this.timer = setInterval(() => this.tick(run), TICK_MS);
      this.tick(run);
    }
  }

  readonly stop = (): void => {
    this.silence();
    this.services.get(Speaker).release(this);
    this.end(false);
  };

  private tick(run: Run): void {
    run.advance();
    if (this.request) {
      const { tapDelayMs } = this.services.store.getState().settings;
      const heard = run.now - Math.max(0, tapDelayMs) / 1000;
      this.cue.set(run.takeCue(heard) ?? this.cue.get());
      if (run.isOverAt(heard)) {
        this.end(true);
      }
    } else if (!run.isRinging()) {
      this.stop();
    }
  }

  private silence(): void {
    clearInterval(this.timer);
    this.run?.silence();
    this.run = null;
  }

  private end(finished: boolean): void {
    const { request } = this;
    if (request) {
      this.request = null;
      this.services.get(ScreenAwake).set(this, false);
      this.playing.set(null);
      this.cue.set(null);
      request.onEnd?.(finished);
    }
  }
}
