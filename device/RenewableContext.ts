import { AudioContext } from 'react-native-audio-api';

const POLL_MS = 5;
/** Counted in timer calls, so that a busy thread does not look like a dead stream. Bluetooth can take a second. */
const POLLS = 300;

/** The audio context, replaced when its stream has died. Calls must not overlap. */
export class RenewableContext {
  private context: AudioContext | null = null;
  private sampleRate?: number;

  current(): AudioContext {
    // Buffers are not resampled, so those already made stay in tune only at the same rate.
    this.context ??= new AudioContext({ sampleRate: this.sampleRate });
    this.sampleRate ??= this.context.sampleRate;
    return this.context;
  }

  /** Android never reopens a stream that was paused when headphones came or went, so a new one gets a try. */
  async resume(): Promise<void> {
    if (!(await this.runOrDiscard()) && !(await this.runOrDiscard())) {
      throw new Error('The audio stream did not start');
    }
  }

  async suspend(): Promise<void> {
    await this.context?.suspend();
  }

  /**
   * On Android `resume` settles while the stream is still starting and reads as suspended.
   * Resuming it again then marks it stopped for good, so this waits until it runs.
   */
  private async runOrDiscard(): Promise<boolean> {
    const context = this.current();
    const runs = (): boolean => context.state === 'running';
    if (runs()) {
      return true;
    }
    let refused = false;
    const settled = context.resume().catch(() => (refused = true));
    for (let poll = 0; poll < POLLS && !refused && !runs(); poll++) {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_MS));
    }
    if (runs()) {
      return true;
    }
    this.context = null;
    // Closing takes, on this thread, the lock that a hung resume would still hold.
    settled.then(() => context.close()).catch(() => undefined);
    return false;
  }
}
