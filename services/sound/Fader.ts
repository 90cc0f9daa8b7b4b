import type { SoundContext, SoundNode } from '../ports';

const FADE_SECONDS = 0.04;

/** A volume control that never jumps. */
export class Fader {
  readonly input: ReturnType<SoundContext['createGain']>;
  private settledAt: number;

  constructor(
    readonly context: SoundContext,
    output: SoundNode,
    private level: number,
  ) {
    this.settledAt = context.currentTime;
    this.input = context.createGain();
    this.input.gain.setValueAtTime(level, this.settledAt);
    this.input.connect(output);
  }

  /** Returns when, on the audio clock, the level will be reached. */
  fadeTo(level: number): number {
    if (level !== this.level) {
      const from = Math.max(this.context.currentTime, this.settledAt);
      this.settledAt = from + FADE_SECONDS;
      this.input.gain.setValueAtTime(this.level, from);
      this.input.gain.linearRampToValueAtTime(level, this.settledAt);
      this.level = level;
    }
    return this.settledAt;
  }
}
