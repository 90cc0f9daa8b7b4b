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

interface Audio {
  context: AudioContext;
  /** One for every start: a browser never collects a worklet that it has stopped calling. */
  capture: Promise<AudioWorkletNode>;
}

async function siteAccess(): Promise<MicrophoneAccess> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? 'refused' : state;
}

function close(stream?: MediaStream): void {
  stream?.getTracks().forEach(track => track.stop());
}

/** The computer's microphone, or the virtual room that the test controls play into. */
export class BrowserMicrophone implements MicrophonePort {
  private chosen: Source = 'real';
  private audio?: Audio;
  private room?: GainNode;
  private disconnect?: () => void;
  private giveUp?: () => void;

  get source(): Source {
    return this.chosen;
  }

  /** Abandons a start or a permission prompt that is still under way. */
  switchTo(source: Source): void {
    this.chosen = source;
    this.giveUp?.();
  }

  async checkAccess(): Promise<MicrophoneAccess> {
    const access = await siteAccess();
    return this.source === 'real' && access !== 'granted'
      ? access
      : this.requestAccess();
  }

  async requestAccess(): Promise<MicrophoneAccess> {
    const devices = await navigator.mediaDevices.enumerateDevices();
    if (this.source !== 'real') {
      return this.source === 'virtual' ? 'granted' : 'denied';
    }
    // A device has a label only once access has been given.
    if (devices.some(({ kind, label }) => kind === 'audioinput' && label)) {
      return 'granted';
    }
    try {
      const answer = await this.unlessSwitched(
        navigator.mediaDevices.getUserMedia(UNPROCESSED).then(close),
      );
      return answer === 'switched' ? this.requestAccess() : 'granted';
    } catch (error) {
      return (error as Error).name === 'NotFoundError' ? 'absent' : 'denied';
    }
  }

  async start(_: CapturePurpose, onFrame: FrameListener): Promise<void> {
    const opening =
      this.source === 'real'
        ? navigator.mediaDevices.getUserMedia(UNPROCESSED)
        : undefined;
    const { context, capture: loading } = this.open();
    const opened = await this.unlessSwitched(Promise.all([opening, loading]));
    if (opened === 'switched') {
      opening?.then(close, () => {});
      return;
    }
    const [stream, capture] = opened;
    // A page that is capturing may start audio without a click.
    context.resume();
    const input = stream
      ? context.createMediaStreamSource(stream)
      : this.virtualRoom();
    const deliver = createFrameAssembler(context.sampleRate, onFrame);
    capture.port.postMessage('start');
    capture.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      deliver(toPcm(data));
    input.connect(capture);
    this.disconnect = () => {
      capture.port.onmessage = null;
      input.disconnect(capture);
      close(stream);
    };
  }

  async stop(): Promise<void> {
    this.disconnect?.();
    this.disconnect = undefined;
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

  private unlessSwitched<Result>(
    work: Promise<Result>,
  ): Promise<Result | 'switched'> {
    return new Promise((resolve, reject) => {
      this.giveUp = () => resolve('switched');
      work.then(resolve, reject);
    });
  }

  private open(): Audio {
    if (!this.audio) {
      const context = new AudioContext();
      const capture = context.audioWorklet.addModule('/capture.js').then(
        () =>
          new AudioWorkletNode(context, 'capture', {
            numberOfOutputs: 0,
            channelCount: 1,
            channelCountMode: 'explicit',
          }),
      );
      this.audio = { context, capture };
    }
    return this.audio;
  }
}
