import { metronomePerformance } from '../../model/playback/metronome';
import { RunningTools } from '../RunningTools';
import type { Services } from '../Services';
import { Scheduler } from './Scheduler';

/** Clicks to the stored settings, on any screen, until it is stopped. */
export class Metronome {
  readonly scheduler: Scheduler;

  constructor(private readonly services: Services) {
    this.scheduler = new Scheduler(services);
  }

  readonly start = (): Promise<void> => {
    const { services, scheduler } = this;
    const tools = services.get(RunningTools);
    const begun = scheduler.play(
      'metronome',
      metronomePerformance(() => services.store.getState().settings.metronome),
      () => tools.stopped('metronome'),
    );
    tools.started('metronome', scheduler);
    return begun;
  };
}
