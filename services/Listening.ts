import type { FrameListener } from '../model/audio/frames';
import type { ListeningStatus } from '../model/audio/listeningStatus';
import { createQueue } from '../model/createQueue';
import { Live } from './Live';
import type { CapturePurpose, SystemEvent, Unsubscribe } from './ports';
import { ScreenAwake } from './ScreenAwake';
import type { Services } from './Services';

const WATCH_MS = 500;
/** Counted in timer calls, not time, so that a busy thread does not look like a dead microphone. */
const SILENT_WATCHES = 3;

interface Listener {
  purpose: CapturePurpose;
  onFrame: FrameListener;
}

/** Runs the microphone while someone listens and the app is in front. The newest listener has it. */
export class Listening {
  readonly status = new Live<ListeningStatus>('off');
  /** Android reports its permission dialog as the background. */
  askingPermission = false;
  private readonly enqueue = createQueue();
  private wanted: Listener | null = null;
  private running: Listener | null = null;
  private inBackground = false;
  private interrupted = false;
  private asked = false;
  private restarted = false;
  private watch?: ReturnType<typeof setInterval>;

  constructor(private readonly services: Services) {
    services.ports.system.subscribe(event => this.onSystemEvent(event));
  }

  listen(purpose: CapturePurpose, onFrame: FrameListener): Unsubscribe {
    const listener = { purpose, onFrame };
    this.wanted = listener;
    this.status.set('starting');
    this.startAfresh();
    return () => {
      if (this.wanted === listener) {
        this.wanted = null;
        this.settle();
      }
    };
  }

  /** For the player's own tap, so the system may ask for access again. */
  readonly retry = (): void => {
    this.asked = false;
    this.startAfresh();
  };

  private startAfresh(): void {
    this.interrupted = this.restarted = false;
    this.settle();
  }

  private onSystemEvent(event: SystemEvent): void {
    this.interrupted = event === 'interrupted';
    if (event === 'foreground' || event === 'background') {
      this.inBackground = event === 'background';
    }
    this.settle();
  }

  private settle(stalled: boolean = false): void {
    this.enqueue(async () => {
      const listener = this.dueListener();
      if (this.running && (stalled || this.running !== listener)) {
        await this.stop();
      }
      if (!listener) {
        this.status.set(
          this.wanted && this.interrupted ? 'interrupted' : 'off',
        );
      } else if (stalled && this.restarted) {
        this.status.set('failed');
      } else if (!this.running) {
        this.restarted = stalled;
        await this.start(listener);
      }
    }).catch(() => this.status.set('failed'));
  }

  private dueListener(): Listener | null {
    return this.inBackground || this.interrupted ? null : this.wanted;
  }

  private async start(listener: Listener): Promise<void> {
    const { microphone } = this.services.ports;
    // Asking again on each return would loop: the dialog itself sends the app to the background.
    this.askingPermission = !this.asked;
    const access = await (
      this.asked ? microphone.checkAccess() : microphone.requestAccess()
    ).finally(() => {
      this.askingPermission = false;
    });
    this.asked = true;
    if (listener !== this.dueListener()) {
      return;
    }
    if (access !== 'granted') {
      this.status.set(access);
      return;
    }
    let silentWatches = 0;
    this.status.set('starting');
    await microphone.start(listener.purpose, frame => {
      silentWatches = 0;
      this.restarted = false;
      if (listener === this.dueListener()) {
        this.status.set('listening');
        listener.onFrame(frame);
      }
    });
    this.running = listener;
    this.services.get(ScreenAwake).set(this, true);
    this.watch = setInterval(() => {
      if (++silentWatches === SILENT_WATCHES) {
        this.settle(true);
      }
    }, WATCH_MS);
  }

  private async stop(): Promise<void> {
    this.running = null;
    clearInterval(this.watch);
    this.services.get(ScreenAwake).set(this, false);
    await this.services.ports.microphone.stop();
  }
}
