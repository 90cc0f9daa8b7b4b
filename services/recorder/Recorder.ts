import { FULL_SCALE, type AudioFrame } from '../../model/audio/frames';
import {
  problemOf,
  type MicrophoneProblem,
} from '../../model/audio/listeningStatus';
import { Listening } from '../Listening';
import { Live } from '../Live';
import type { Unsubscribe } from '../ports';
import type { Services } from '../Services';
import { FOLDER } from './takeFiles';
import { TakeLibrary, type TakeNamer } from './TakeLibrary';
import { TakePlayer } from './TakePlayer';
import { SPARE_BYTES, TakeWriter, type WriteFault } from './TakeWriter';

export const LIMIT_MINUTES = 60;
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
      // Before the first frame, the background is only the permission dialog.
      if (
        (event === 'background' || event === 'interrupted') &&
        this.take?.writer
      ) {
        this.stop();
      } else if (event === 'foreground' && this.microphoneProblem.get()) {
        this.recheckAccess();
      }
    });
  }

  async start(nameOf: TakeNamer): Promise<void> {
    if (this.take) {
      return;
    }
    const { services } = this;
    const take: Take = { nameOf, subscriptions: [] };
    this.take = take;
    this.progress.set({ seconds: 0, level: 0 });
    this.microphoneProblem.set(null);
    services.get(TakePlayer).stop();

    const fault = await this.checkDisk();
    services.get(TakeLibrary).message.set(fault);
    if (fault) {
      await this.stop();
    } else if (this.take === take) {
      const listening = services.get(Listening);
      take.subscriptions = [
        listening.listen('record', frame => this.hear(take, frame)),
        listening.status.subscribe(status => {
          if (problemOf(status)) {
            this.stop();
            this.microphoneProblem.set(problemOf(status));
          }
        }),
      ];
    }
  }

  async stop(): Promise<void> {
    const { take } = this;
    this.take = null;
    this.progress.set(null);
    this.microphoneProblem.set(null);
    take?.subscriptions.forEach(end => end());
    if (take?.writer) {
      const library = this.services.get(TakeLibrary);
      const kept = await library
        .add(await take.writer.close(), take.nameOf)
        .catch(() => false);
      const { fault } = take.writer;
      if (fault) {
        library.message.set(kept ? `${fault}ButKept` : fault);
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
    if (seconds >= 60 * LIMIT_MINUTES) {
      library.message.set('limitReached');
      this.stop();
    } else if (fault) {
      this.stop();
    }
  }
}
