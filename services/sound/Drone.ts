import { hzOfMidi } from '../../model/theory/pitch';
import { Live } from '../Live';
import { RunningTools } from '../RunningTools';
import type { Services } from '../Services';
import { SustainedTone } from './SustainedTone';

/** Holds a note, on any screen, until it is stopped. It follows a change of A4. */
export class Drone {
  /** The note last chosen, sounding or not. */
  readonly midi = new Live<number | null>(null);
  private readonly tone: SustainedTone;

  constructor(private readonly services: Services) {
    this.tone = new SustainedTone(services);
    this.tone.hz.subscribe(hz => {
      if (hz === null) {
        services.get(RunningTools).stopped('drone');
      }
    });
    this.midi.subscribe(() => this.retune());
    services.store.subscribe(() => this.retune());
  }

  start(midi: number): Promise<void> {
    this.midi.set(midi);
    this.services.get(RunningTools).started('drone', this.tone);
    return this.tone.play(this.hzOf(midi));
  }

  private retune(): void {
    const midi = this.midi.get();
    const sounding = this.tone.hz.get();
    if (midi !== null && sounding !== null && sounding !== this.hzOf(midi)) {
      this.tone.play(this.hzOf(midi));
    }
  }

  private hzOf(midi: number): number {
    return hzOfMidi(midi, this.services.store.getState().settings.a4Hz);
  }
}
