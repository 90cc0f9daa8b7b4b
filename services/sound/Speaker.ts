import { sum } from '../../model/statistics';
import { noticeShown, noticeWithdrawn } from '../../slices/notice';
import type { SoundContext, SoundNode } from '../ports';
import { RunningTools } from '../RunningTools';
import type { Services } from '../Services';
import { Fader } from './Fader';

/** Lets fades finish, and spares the next tap a restart. */
const LINGER_MS = 2000;

interface Player {
  stop(): void;
}

/** Shares full scale among whatever is playing, and stops it all for a call or the background. */
export class Speaker {
  /** Each player, with the highest level that it may reach. */
  private readonly peaks = new Map<Player, number>();
  private master: Fader | null = null;
  private started = false;
  private linger?: ReturnType<typeof setTimeout>;

  constructor(private readonly services: Services) {
    services.ports.system.subscribe(event => {
      // The tools go first, because their notice names them.
      const told = services.get(RunningTools).heed(event);
      if (event === 'interrupted' && this.peaks.size > 0 && !told) {
        services.store.dispatch(noticeShown('soundInterrupted'));
      }
      if (event === 'interrupted' || event === 'background') {
        this.stop([...this.peaks.keys()]);
        this.close();
      }
    });
  }

  get context(): SoundContext {
    return this.services.ports.sound.context();
  }

  /** What players connect to, once their claim is granted. */
  get output(): SoundNode {
    return this.fader().input;
  }

  isReadyFor(player: Player): boolean {
    return (
      this.peaks.has(player) && this.started && this.context.state === 'running'
    );
  }

  /** False if sound cannot start, or if the player was stopped while it was starting. */
  async claim(
    player: Player,
    peak: number,
    { quietly = false }: { quietly?: boolean } = {},
  ): Promise<boolean> {
    const { ports, store } = this.services;
    const sounding = this.started ? [...this.peaks.keys()] : [];
    this.peaks.set(player, peak);
    clearTimeout(this.linger);
    if (!this.isReadyFor(player)) {
      try {
        await ports.sound.start();
        this.started = this.peaks.size > 0;
        store.dispatch(noticeWithdrawn('soundFailed'));
        store.dispatch(noticeWithdrawn('soundInterrupted'));
        if (this.master && this.master.context !== this.context) {
          // They were playing on a context that has had to be replaced.
          this.stop(sounding.filter(other => other !== player));
        }
      } catch {
        this.started = false;
        if (!quietly) {
          store.dispatch(noticeShown('soundFailed'));
        }
        this.stop([...this.peaks.keys()]);
      }
    }
    this.balance();
    return this.peaks.has(player);
  }

  release(player: Player): void {
    if (this.peaks.delete(player)) {
      this.balance();
      if (this.peaks.size === 0) {
        this.linger = setTimeout(() => this.close(), LINGER_MS);
      }
    }
  }

  private fader(): Fader {
    const { context } = this;
    if (this.master?.context !== context) {
      this.master = new Fader(context, context.destination, 1);
    }
    return this.master;
  }

  private balance(): void {
    const peak = sum([...this.peaks.values()]);
    if (this.started && peak > 0) {
      this.fader().fadeTo(Math.min(1, 1 / peak));
    }
  }

  private stop(players: Player[]): void {
    players.forEach(player => player.stop());
  }

  private close(): void {
    clearTimeout(this.linger);
    this.started = false;
    // Nothing is playing, so a failure to let go costs the player nothing.
    this.services.ports.sound.stop().catch(() => undefined);
  }
}
