import { frameEndSeconds, type AudioFrame } from '../audio/frames';
import { NoteListener } from '../hearing/NoteListener';
import { StrokeDetector } from '../hearing/StrokeDetector';

/** The microphone hears a tap on the screen for this long. */
const SETTLING_SECONDS = 0.4;
/** A string that rings has been named by now. */
const NAMING_SECONDS = 1.1;
/** The two strings of a course, and the finger's own noise, come within this. */
const ONE_PLUCK_SECONDS = 0.5;

export type HeardPluck = number | 'dead';

/** Names each pluck's note, or calls it dead when an attack leaves no note ringing. */
export class PluckListener {
  private readonly notes: NoteListener;
  private readonly strokes = new StrokeDetector();
  private began = Infinity;
  private unnamedSince: number | null = null;

  constructor(a4Hz: number) {
    this.notes = new NoteListener(a4Hz);
  }

  /** The thump of a finger on the screen is no dead string. */
  ignoreTap(): void {
    this.began = Infinity;
  }

  hear(frame: AudioFrame): HeardPluck | null {
    const now = frameEndSeconds(frame);
    if (now <= this.began) {
      this.began = now;
      this.unnamedSince = null;
    }
    const stroke = this.strokes.hear(frame);
    const note = this.notes.hear(frame);
    if (note !== null) {
      this.unnamedSince = null;
      return note;
    }
    const attack = now - this.began > SETTLING_SECONDS ? stroke : null;
    const waited = now - (this.unnamedSince ?? now);
    if (waited > (attack === null ? NAMING_SECONDS : ONE_PLUCK_SECONDS)) {
      this.unnamedSince = attack;
      return 'dead';
    }
    this.unnamedSince ??= attack;
    return null;
  }
}
