import { RELEASE_SECONDS } from '../../model/synthesis/strokes';
import { CLICKS, renderClick, type Click } from '../../model/synthesis/tones';
import type { SoundBuffer, SoundContext, SoundNode } from '../ports';
import type { Speaker } from './Speaker';

/** The buffers that one player has handed to the speaker. Make it once the speaker is running. */
export class Sources {
  readonly context: SoundContext;
  private readonly output: SoundNode;
  private readonly clicks = new Map<Click, SoundBuffer>();
  private alive: { end: number; fade(end: number): void }[] = [];

  constructor({ context, output }: Speaker) {
    this.context = context;
    this.output = output;
  }

  /** Returns the function that ends the sound early. */
  play(
    buffer: SoundBuffer,
    level: number,
    time: number,
  ): (end: number) => void {
    const { context } = this;
    const now = context.currentTime;
    const source = context.createBufferSource();
    const amplifier = context.createGain();
    source.buffer = buffer;
    amplifier.gain.setValueAtTime(level, now);
    source.connect(amplifier);
    amplifier.connect(this.output);
    source.start(time);
    const sound = {
      end: time + buffer.duration,
      fade(end: number): void {
        if (end < sound.end) {
          sound.end = end;
          const from = Math.max(0, end - RELEASE_SECONDS);
          amplifier.gain.setValueAtTime(level, from);
          amplifier.gain.linearRampToValueAtTime(0, end);
          source.stop(end);
        }
      },
    };
    this.alive = [sound, ...this.alive.filter(({ end }) => end > now)];
    return sound.fade;
  }

  click(click: Click, level: number, time: number): void {
    let buffer = this.clicks.get(click);
    if (!buffer) {
      const { sampleRate } = this.context;
      const length = Math.round(CLICKS[click].seconds * sampleRate);
      buffer = this.context.createBuffer(1, length, sampleRate);
      renderClick(buffer.getChannelData(0), sampleRate, click);
      this.clicks.set(click, buffer);
    }
    this.play(buffer, level, time);
  }

  /** Fades what is sounding and cancels what is still to come. */
  silence(): void {
    const end = this.context.currentTime + 2 * RELEASE_SECONDS;
    this.alive.forEach(({ fade }) => fade(end));
  }
}
