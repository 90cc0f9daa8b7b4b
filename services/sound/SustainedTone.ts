import { sequence } from '../../model/range';
import { sum } from '../../model/statistics';
import { Live } from '../Live';
import type { SoundContext } from '../ports';
import { ScreenAwake } from '../ScreenAwake';
import type { Services } from '../Services';
import { Speaker } from './Speaker';

const FADE_SECONDS = 0.04;
const LEVEL = 0.8;
/** A phone speaker gives little below 400 Hz, so a low note is carried by its overtones. */
const OVERTONES_UP_TO_HZ = 1100;
const SHRILL_HZ = 4000;

/** Starts a tone and returns the function that fades it out. */
function sound(context: SoundContext, hz: number): () => void {
  const start = context.currentTime;
  const envelope = context.createGain();
  envelope.gain.setValueAtTime(0, start);
  envelope.gain.linearRampToValueAtTime(LEVEL, start + FADE_SECONDS);
  envelope.connect(context.destination);

  const orders = sequence(Math.max(3, Math.floor(OVERTONES_UP_TO_HZ / hz)), 1);
  const total = sum(orders.map(order => 1 / order));
  const oscillators = orders
    .filter(order => order === 1 || order * hz < SHRILL_HZ)
    .map(order => {
      const oscillator = context.createOscillator();
      const share = context.createGain();
      oscillator.frequency.setValueAtTime(order * hz, start);
      share.gain.setValueAtTime(1 / order / total, start);
      oscillator.connect(share);
      share.connect(envelope);
      oscillator.start(start);
      return oscillator;
    });

  return () => {
    const now = context.currentTime;
    envelope.gain.cancelScheduledValues(now);
    envelope.gain.setValueAtTime(
      LEVEL * Math.min(1, (now - start) / FADE_SECONDS),
      now,
    );
    envelope.gain.linearRampToValueAtTime(0, now + FADE_SECONDS);
    oscillators.forEach(oscillator => oscillator.stop(now + FADE_SECONDS));
  };
}

/** The drone, and the tuner's reference tone. */
export class SustainedTone {
  readonly hz = new Live<number | null>(null);
  private fadeOut: (() => void) | null = null;
  private timeLimit?: ReturnType<typeof setTimeout>;

  constructor(private readonly services: Services) {}

  async play(hz: number, seconds?: number): Promise<void> {
    this.hz.set(hz);
    clearTimeout(this.timeLimit);
    if (seconds !== undefined) {
      this.timeLimit = setTimeout(this.stop, 1000 * seconds);
    }
    const speaker = this.services.get(Speaker);
    if ((await speaker.claim(this)) && this.hz.get() === hz) {
      this.fadeOut?.();
      this.fadeOut = sound(speaker.context, hz);
      this.services.get(ScreenAwake).set(this, true);
    }
  }

  readonly stop = (): void => {
    clearTimeout(this.timeLimit);
    this.fadeOut?.();
    this.fadeOut = null;
    this.hz.set(null);
    this.services.get(ScreenAwake).set(this, false);
    this.services.get(Speaker).release(this);
  };
}
