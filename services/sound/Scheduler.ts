import type { Cue, Performance, Step } from '../../model/playback/performance';
import { Live } from '../Live';
import { ScreenAwake } from '../ScreenAwake';
import type { Services } from '../Services';
import { NoteBank } from './NoteBank';
import { Speaker } from './Speaker';
import { Voices } from './Voices';

const TICK_MS = 20;
/** The thread may stall for this long, less a tick, before a note is missed. */
const LOOK_AHEAD_SECONDS = 0.25;
const LEAD_IN_SECONDS = 0.06;

interface Run {
  steps: Iterator<Step>;
  hasStrings: boolean;
  /** On the audio clock. */
  nextTime: number;
  exhausted: boolean;
  cues: { time: number; cue: Cue }[];
  onEnd?(finished: boolean): void;
}

/** The one look-ahead scheduler: everything that plays in time goes through it. */
export class Scheduler {
  /** The name that the performance under way was started with. */
  readonly playing = new Live<string | null>(null);
  readonly cue = new Live<Cue | null>(null);
  private run: Run | null = null;
  private startTime: number | null = null;
  private timer?: ReturnType<typeof setInterval>;

  constructor(private readonly services: Services) {}

  /** Seconds into the performance on the audio clock, or null if none has begun. */
  elapsed(): number | null {
    return this.startTime === null
      ? null
      : this.services.get(Speaker).context.currentTime - this.startTime;
  }

  async play(
    name: string,
    { notes, steps }: Performance,
    onEnd?: Run['onEnd'],
  ): Promise<void> {
    const { services } = this;
    const speaker = services.get(Speaker);
    this.stop();
    const run: Run = {
      steps: steps[Symbol.iterator](),
      hasStrings: notes.length > 0,
      nextTime: 0,
      exhausted: false,
      cues: [],
      onEnd,
    };
    this.run = run;
    this.playing.set(name);
    await Promise.all([
      speaker.claim(this),
      services.get(NoteBank).prepare(notes),
    ]);
    if (this.run === run) {
      services.get(Voices).silence();
      services.get(ScreenAwake).set(this, true);
      this.startTime = run.nextTime =
        speaker.context.currentTime + LEAD_IN_SECONDS;
      this.timer = setInterval(() => this.tick(run), TICK_MS);
      this.tick(run);
    }
  }

  readonly stop = (): void => {
    if (this.startTime !== null) {
      this.services.get(Voices).silence();
    }
    this.end(false);
  };

  private tick(run: Run): void {
    const now = this.services.get(Speaker).context.currentTime;
    while (!run.exhausted && run.nextTime < now + LOOK_AHEAD_SECONDS) {
      const next = run.steps.next();
      if (next.done) {
        run.exhausted = true;
      } else {
        this.schedule(run, next.value, now);
      }
    }
    const due = run.cues.filter(({ time }) => time <= now);
    run.cues.splice(0, due.length);
    this.cue.set(due.at(-1)?.cue ?? this.cue.get());
    if (run.exhausted && now >= run.nextTime) {
      this.end(true);
    }
  }

  private schedule(
    run: Run,
    { seconds, plucks, damp, click, cue }: Step,
    now: number,
  ): void {
    const time = run.nextTime;
    const voices = this.services.get(Voices);
    // A step missed in a long stall is dropped; the beat carries on where it would have been.
    if (time >= now) {
      if (damp) {
        voices.damp(time);
      }
      plucks?.forEach(pluck => voices.pluck(pluck, time));
      if (click) {
        voices.click(
          click === 'accent',
          run.hasStrings ? 'withStrings' : 'alone',
          time,
        );
      }
    }
    if (cue) {
      run.cues.push({ time, cue });
    }
    run.nextTime += seconds;
  }

  private end(finished: boolean): void {
    const { run, services } = this;
    if (run) {
      this.run = this.startTime = null;
      clearInterval(this.timer);
      services.get(ScreenAwake).set(this, false);
      services.get(Speaker).release(this);
      this.playing.set(null);
      this.cue.set(null);
      run.onEnd?.(finished);
    }
  }
}
