import { noticeShown } from '../../slices/notice';
import type { SoundContext } from '../ports';
import type { Services } from '../Services';

/** Lets fades finish, and spares the next tap a restart. */
const LINGER_MS = 2000;

interface Player {
  stop(): void;
}

/** Lets one thing play at a time, and stops it for a call or the background. */
export class Speaker {
  private player: Player | null = null;
  private started = false;
  private linger?: ReturnType<typeof setTimeout>;

  constructor(private readonly services: Services) {
    services.ports.system.subscribe(event => {
      if (event === 'interrupted' && this.player) {
        services.store.dispatch(noticeShown('soundInterrupted'));
      }
      if (event === 'interrupted' || event === 'background') {
        this.silence();
        this.close();
      }
    });
  }

  get context(): SoundContext {
    return this.services.ports.sound.context();
  }

  holds(player: Player): boolean {
    return this.player === player;
  }

  isReadyFor(player: Player): boolean {
    return (
      this.player === player && this.started && this.context.state === 'running'
    );
  }

  /** False if sound cannot start, or if the player was stopped while it was starting. */
  async claim(player: Player): Promise<boolean> {
    if (this.player !== player) {
      this.silence();
    }
    this.player = player;
    clearTimeout(this.linger);
    if (this.isReadyFor(player)) {
      return true;
    }
    try {
      await this.services.ports.sound.start();
      this.started = this.player !== null;
    } catch {
      this.services.store.dispatch(noticeShown('soundFailed'));
      this.silence();
    }
    return this.player === player;
  }

  release(player: Player): void {
    if (this.player === player) {
      this.player = null;
      this.linger = setTimeout(() => this.close(), LINGER_MS);
    }
  }

  silence(): void {
    this.player?.stop();
  }

  private close(): void {
    clearTimeout(this.linger);
    this.started = false;
    // Nothing is playing, so a failure to let go costs the player nothing.
    this.services.ports.sound.stop().catch(() => undefined);
  }
}
