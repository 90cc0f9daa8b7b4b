import { AudioManager, type AudioContext } from 'react-native-audio-api';
import { createQueue } from '../model/createQueue';
import type { CapturePurpose, SoundPort } from '../services/ports';
import { RenewableContext } from './RenewableContext';

/** The one owner of the system's audio session, which the microphone and the speaker share. */
export class AudioSession implements SoundPort {
  /** Every change of session, and the capture call that goes with it, runs through here. */
  readonly enqueue = createQueue();
  private readonly output = new RenewableContext();
  private capture: CapturePurpose | null = null;
  private playing = false;
  private observing = false;
  private interrupted = false;

  constructor() {
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      this.interrupted = type === 'began';
      this.enqueue(async () => this.observe());
    });
  }

  context(): AudioContext {
    return this.output.current();
  }

  start(): Promise<void> {
    return this.enqueue(async () => {
      this.playing = true;
      if (this.capture === null) {
        await this.apply();
      }
      await this.output.resume();
    });
  }

  stop(): Promise<void> {
    return this.enqueue(async () => {
      if (!this.playing) {
        return;
      }
      this.playing = false;
      await this.output.suspend();
      if (this.capture === null) {
        await this.apply();
      }
    });
  }

  /** Call inside `enqueue`, and only while capture is stopped. */
  setCapture(purpose: CapturePurpose | null): Promise<void> {
    this.capture = purpose;
    return this.apply();
  }

  private async apply(): Promise<void> {
    AudioManager.setAudioSessionOptions(
      this.capture === null
        ? { iosCategory: 'playback', iosMode: 'default' }
        : {
            iosCategory: 'playAndRecord',
            iosMode: this.capture === 'measure' ? 'measurement' : 'default',
            iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
            iosAllowHaptics: true,
          },
    );
    await AudioManager.setAudioSessionActivity(this.isInUse());
    if (this.interrupted && this.isInUse()) {
      // Back in use with no word that the interruption ended: ask for focus afresh.
      this.interrupted = this.observing = false;
    }
    this.observe();
  }

  private isInUse(): boolean {
    return this.playing || this.capture !== null;
  }

  /** On Android observing takes audio focus, so it is on only in use, and through a call to hear it end. */
  private observe(): void {
    const wanted = this.isInUse() || this.interrupted;
    if (wanted !== this.observing) {
      this.observing = wanted;
      AudioManager.observeAudioInterruptions(wanted);
    }
  }
}
