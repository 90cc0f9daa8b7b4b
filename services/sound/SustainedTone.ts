import { tonePartials } from '../../model/synthesis/tones';
import { Live } from '../Live';
import { ScreenAwake } from '../ScreenAwake';
import type { Services } from '../Services';
import { Fader } from './Fader';
import { Speaker } from './Speaker';

const LEVEL = 0.6;

/** Starts a tone and returns the function that fades it out. */
function sound({ context, output }: Speaker, hz: number): () => void {
  const start = context.currentTime;
  const partials = tonePartials(hz);
  const envelope = new Fader(context, output, 0);
  const oscillator = context.createOscillator();
  oscillator.setPeriodicWave(
    context.createPeriodicWave(new Float32Array(partials.length), partials),
  );
  oscillator.frequency.setValueAtTime(hz, start);
  oscillator.connect(envelope.input);
  oscillator.start(start);
  envelope.fadeTo(LEVEL);
  return () => oscillator.stop(envelope.fadeTo(0));
}

/** A steady note: the tuner's reference tone, an overtone or the drone. */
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
    if ((await speaker.claim(this, LEVEL)) && this.hz.get() === hz) {
      this.fadeOut?.();
      this.fadeOut = sound(speaker, hz);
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
