import { frameEndSeconds, type AudioFrame } from '../audio/frames';
import { NoteListener, type HeardPluck } from '../hearing/NoteListener';

/** The microphone hears a tap on the screen for 0.4 s, and a thud is called dead 0.8 s after it. */
const SETTLING_SECONDS = 1.2;

/** Names each pluck's note, or calls it dead when an attack leaves no note ringing. */
export class PluckListener {
  private readonly notes: NoteListener;
  private began = Infinity;

  constructor(a4Hz: number) {
    this.notes = new NoteListener(a4Hz);
  }

  /** The thump of a finger on the screen is no dead string. */
  ignoreTap(): void {
    this.began = Infinity;
  }

  hear(frame: AudioFrame): HeardPluck | null {
    const now = frameEndSeconds(frame);
    this.began = Math.min(this.began, now);
    const pluck = this.notes.hearPluck(frame);
    return pluck === 'dead' && now - this.began < SETTLING_SECONDS
      ? null
      : pluck;
  }
}
