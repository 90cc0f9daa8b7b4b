import {
  createFrameAssembler,
  toPcm,
  type FrameListener,
} from '../../model/audio/frames';
import type {
  CapturePurpose,
  MicrophoneAccess,
  MicrophonePort,
} from '../../services/ports';

export type Source = 'real' | 'virtual' | 'denied';

/** Voice processing takes a steady note for noise and removes it. */
const UNPROCESSED = {
  audio: {
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  },
};
const HISS = 0.0005;

/** The computer's microphone, or the virtual room that the test controls play into. */
export class BrowserMicrophone implements MicrophonePort {
  source: Source = 'real';
  private audio?: { context: AudioContext; ready: Promise<void> };
  private room?: GainNode;
  private stream?: MediaStream;
  private disconnect?: () => void;

  async checkAccess(): Promise<MicrophoneAccess> {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return this.source === 'real' && state !== 'granted'
      ? 'denied'
      : this.requestAccess();
  }

  async requestAccess(): Promise<MicrophoneAccess> {
    if (this.source !== 'real') {
      return this.source === 'virtual' ? 'granted' : 'denied';
    }
    const devices = await navigator.mediaDevices.enumerateDevices();
    // A device has a label only once access has been given.
    if (devices.some(({ kind, label }) => kind === 'audioinput' && label)) {
      return 'granted';
    }
    try {
      (await navigator.mediaDevices.getUserMedia(UNPROCESSED))
        .getTracks()
        .forEach(track => track.stop());
      return 'granted';
    } catch (error) {
      return (error as Error).name === 'NotFoundError' ? 'absent' : 'denied';
    }
  }

  async start(_: CapturePurpose, onFrame: FrameListener): Promise<void> {
    const opening =
      this.source === 'real'
        ? navigator.mediaDevices.getUserMedia(UNPROCESSED)
        : undefined;
    const { context, ready } = this.open();
    [this.stream] = await Promise.all([opening, ready]);
    // A page that is capturing may start audio without a click.
    context.resume();
    const input = this.stream
      ? context.createMediaStreamSource(this.stream)
      : this.virtualRoom();
    const capture = new AudioWorkletNode(context, 'capture', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    const deliver = createFrameAssembler(context.sampleRate, onFrame);
    capture.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      deliver(toPcm(data));
    input.connect(capture);
    this.disconnect = () => {
      capture.port.onmessage = null;
      input.disconnect(capture);
    };
  }

  async stop(): Promise<void> {
    this.disconnect?.();
    this.stream?.getTracks().forEach(track => track.stop());
    this.disconnect = this.stream = undefined;
  }

  /** What is connected here is heard by the virtual microphone, over a little hiss, and by you. */
  virtualRoom(): GainNode {
    if (!this.room) {
      const { context } = this.open();
      const buffer = context.createBuffer(
        1,
        2 * context.sampleRate,
        context.sampleRate,
      );
      buffer.copyToChannel(
        buffer.getChannelData(0).map(() => HISS * (Math.random() - 0.5)),
        0,
      );
      const hiss = new AudioBufferSourceNode(context, { buffer, loop: true });
      this.room = new GainNode(context);
      hiss.connect(this.room).connect(context.destination);
      hiss.start();
    }
    return this.room;
  }

  private open(): { context: AudioContext; ready: Promise<void> } {
    if (!this.audio) {
      const context = new AudioContext();
      this.audio = {
        context,
        ready: context.audioWorklet.addModule('/capture.js'),
      };
    }
    return this.audio;
  }
}
