import { FULL_SCALE, type AudioFrame } from '../../model/audio/frames';
import {
  problemOf,
  type MicrophoneProblem,
} from '../../model/audio/listeningStatus';
import { TAKE_MINUTES } from '../../model/records/tools';
import { recordings } from '../../slices/lists';
import { Listening } from '../Listening';
import { Live } from '../Live';
import type { Unsubscribe } from '../ports';
import { RunningTools } from '../RunningTools';
import type { Services } from '../Services';
import { FOLDER } from './takeFiles';
import { TakeLibrary, type TakeNamer } from './TakeLibrary';
import { TakePlayer } from './TakePlayer';
import { SPARE_BYTES, TakeWriter, type WriteFault } from './TakeWriter';

const METER_RANGE_DB = 60;

interface Take {
  nameOf: TakeNamer;
  writer?: TakeWriter;
  subscriptions: Unsubscribe[];
}

function levelOf(samples: Int16Array): number {
  let peak = 1;
  for (let i = 0; i < samples.length; i += 7) {
    peak = Math.max(peak, Math.abs(samples[i]));
  }
  return Math.max(0, 1 + (20 * Math.log10(peak / FULL_SCALE)) / METER_RANGE_DB);
}

/** Records one take at a time. However it ends, what was heard is kept. */
export class Recorder {
  /** Null when not recording. The level runs from 0 to 1. */
  readonly progress = new Live<{ seconds: number; level: number } | null>(null);
  readonly microphoneProblem = new Live<MicrophoneProblem | null>(null);
  private take: Take | null = null;

  constructor(private readonly services: Services) {
    services.ports.system.subscribe(event => {
      if (event === 'foreground' && this.microphoneProblem.get()) {
        this.recheckAccess();
      }
    });
  }

  get askingPermission(): boolean {
    return this.services.get(Listening).askingPermission;
  }

  get empty(): boolean {
    return !this.take?.writer;
  }

  async start(nameOf: TakeNamer): Promise<void> {
    const { services } = this;
    if (this.take || !services.store.dispatch(recordings.hasRoom())) {
      return;
    }
    const take: Take = { nameOf, subscriptions: [] };
    this.take = take;
    this.progress.set({ seconds: 0, level: 0 });
    this.microphoneProblem.set(null);
    services.get(TakePlayer).stop();
    services.get(RunningTools).started('recording', this);

    const fault = await this.checkDisk();
    services.get(TakeLibrary).tell(fault);
    if (fault) {
      await this.stop();
    } else if (this.take === take) {
      const listening = services.get(Listening);
      listening.retry();
      take.subscriptions = [
        listening.listen('record', frame => this.hear(take, frame)),
        listening.status.subscribe(status => {
          if (problemOf(status)) {
            this.stop('microphoneLost');
            this.microphoneProblem.set(problemOf(status));
          }
        }),
      ];
    }
  }

  async stop(reason?: 'limitReached' | 'microphoneLost'): Promise<void> {
    const { take } = this;
    this.take = null;
    this.progress.set(null);
    this.microphoneProblem.set(null);
    this.services.get(RunningTools).stopped('recording');
    take?.subscriptions.forEach(end => end());
    if (take?.writer) {
      const library = this.services.get(TakeLibrary);
      const kept = await library
        .add(await take.writer.close(), take.nameOf)
        .catch(() => false);
      const { fault } = take.writer;
      if (fault) {
        library.tell(kept ? `${fault}ButKept` : fault);
      } else if (reason) {
        library.tell(reason);
      }
    }
  }

  private async recheckAccess(): Promise<void> {
    const access = await this.services.ports.microphone
      .checkAccess()
      .catch(() => 'failed' as const);
    this.microphoneProblem.set(access === 'granted' ? null : access);
  }

  private async checkDisk(): Promise<WriteFault | null> {
    const { files } = this.services.ports;
    try {
      if ((await files.freeBytes()) < SPARE_BYTES) {
        return 'full';
      }
      await files.makeFolder(FOLDER);
      return null;
    } catch {
      return 'failed';
    }
  }

  private hear(take: Take, { samples, sampleRate }: AudioFrame): void {
    const library = this.services.get(TakeLibrary);
    if (!take.writer) {
      take.writer = new TakeWriter(this.services.ports.files, sampleRate);
      library.unfinished.add(take.writer.fileName);
    }
    take.writer.add(samples);
    const { seconds, fault } = take.writer;
    this.progress.set({ seconds, level: levelOf(samples) });
    if (seconds >= 60 * TAKE_MINUTES) {
      this.stop('limitReached');
    } else if (fault) {
      this.stop();
    }
  }
}
