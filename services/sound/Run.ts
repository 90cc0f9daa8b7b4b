import type { Cue, Performance, Step } from '../../model/playback/performance';
import { RELEASE_SECONDS } from '../../model/synthesis/strokes';
import { BLOCK_SECONDS } from './Mixdown';
import { STRINGS_LEVEL, type Voices } from './Voices';

/** The thread may stall for this long, less a tick, before a note is missed. */
const LOOK_AHEAD_SECONDS = 0.25;
const LEAD_IN_SECONDS = 0.06;
/** A step changes the sound this long before its time, as it fades the notes that it replaces. */
const REACH_BACK_SECONDS = 2 * RELEASE_SECONDS;
const CLICK_ALONE_LEVEL = 0.9;

/** The highest level that a performance may reach. */
export function peakOf({ notes, brief }: Performance): number {
  if (notes.length === 0) {
    return CLICK_ALONE_LEVEL;
  }
  return brief ? STRINGS_LEVEL : 1;
}

/** One performance under way. Its times are on the audio clock. */
export class Run {
  readonly startTime: number;
  private nextTime: number;
  private exhausted = false;
  private readonly steps: Iterator<Step>;
  private cues: { time: number; cue: Cue }[] = [];

  constructor(
    private readonly performance: Performance,
    private readonly voices: Voices,
  ) {
    this.steps = performance.steps[Symbol.iterator]();
    this.startTime = this.nextTime = this.now + LEAD_IN_SECONDS;
  }

  get now(): number {
    return this.voices.sources.context.currentTime;
  }

  /** Hands the speaker whatever is nearly due. */
  advance(): void {
    const { now } = this;
    const mixing = this.hasStrings() ? BLOCK_SECONDS + REACH_BACK_SECONDS : 0;
    const horizon = now + LOOK_AHEAD_SECONDS + mixing;
    while (!this.exhausted && this.nextTime < horizon) {
      const next = this.steps.next();
      if (next.done) {
        this.exhausted = true;
      } else {
        const { cue, seconds } = next.value;
        // A step missed in a long stall is dropped; the beat carries on where it would have been.
        if (this.nextTime >= now) {
          this.sound(next.value, this.nextTime);
        }
        if (cue) {
          this.cues.push({ time: this.nextTime, cue });
        }
        this.nextTime += seconds;
      }
    }
    this.voices.mixdown.flush(horizon - REACH_BACK_SECONDS);
  }

  /** The newest cue that has fallen due since the last call. */
  takeCue(until: number): Cue | undefined {
    const due = this.cues.filter(({ time }) => time <= until);
    this.cues = this.cues.slice(due.length);
    return due.at(-1)?.cue;
  }

  isOverAt(time: number): boolean {
    return this.exhausted && time >= this.nextTime;
  }

  isRinging(): boolean {
    return this.now < this.voices.end;
  }

  silence(): void {
    this.voices.sources.silence();
  }

  private hasStrings(): boolean {
    return this.performance.notes.length > 0;
  }

  private sound(step: Step, time: number): void {
    const { voices } = this;
    const { plucks = [], melody, damp, click } = step;
    if (damp) {
      voices.damp(time);
    }
    const isPlainNote = plucks.length === 1 && !plucks[0].slurred;
    if (!melody && (this.performance.brief || isPlainNote)) {
      voices.pluck(plucks, time);
    } else {
      voices.mix(step, time);
    }
    if (click) {
      const level = this.hasStrings() ? 1 - STRINGS_LEVEL : CLICK_ALONE_LEVEL;
      voices.sources.click(click, level, time);
    }
  }
}
