import type { FrameListener } from '../model/audio/frames';

export type Unsubscribe = () => void;

export interface StoragePort {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  keys(): Promise<string[]>;
  remove(key: string): Promise<void>;
}

/** Once refused, the system would still ask again; once denied, only its settings help. */
export type MicrophoneAccess = 'granted' | 'refused' | 'denied' | 'absent';
/** Measuring asks the system to leave the sound unprocessed, at some cost in speaker volume. */
export type CapturePurpose = 'measure' | 'record';

export interface MicrophonePort {
  /** Never shows a dialog. */
  checkAccess(): Promise<MicrophoneAccess>;
  requestAccess(): Promise<MicrophoneAccess>;
  /** Only with access granted. Positions count from 0 at each start. */
  start(purpose: CapturePurpose, onFrame: FrameListener): Promise<void>;
  stop(): Promise<void>;
}

/** The part of Web Audio that the app uses. */
export interface SoundParam {
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, time: number): unknown;
}

export interface SoundNode {
  connect(destination: SoundNode): unknown;
}

export interface SoundSource extends SoundNode {
  start(time: number): void;
  stop(time: number): void;
}

export interface SoundBuffer {
  readonly length: number;
  readonly duration: number;
  getChannelData(channel: number): Float32Array;
}

export interface SoundContext {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly state: string;
  readonly destination: SoundNode;
  createBuffer(
    channels: number,
    length: number,
    sampleRate: number,
  ): SoundBuffer;
  createBufferSource(): SoundSource & { buffer: SoundBuffer | null };
  /** The wave is scaled to peak at 1. */
  createPeriodicWave(cosines: Float32Array, sines: Float32Array): object;
  createOscillator(): SoundSource & {
    frequency: SoundParam;
    setPeriodicWave(wave: object): void;
  };
  createGain(): SoundNode & { gain: SoundParam };
}

export interface SoundPort {
  /** The one context. Buffers can be made at any time, nodes only after `start`. */
  context(): SoundContext;
  /** Readies the speaker and sets the clock running. Rejects if sound cannot start. */
  start(): Promise<void>;
  /** Gives the speaker back to other apps. */
  stop(): Promise<void>;
}

export interface StoredFile {
  name: string;
  bytes: number;
  modifiedAt: Date;
}

export interface FilePlayback {
  fromSeconds: number;
  /** Called a few times a second. */
  onProgress(seconds: number): void;
  onEnd(played: boolean): void;
}

/** Paths are relative to the app's document folder. */
export interface FilesPort {
  /** Makes the folder, outside backups, if it is not there. */
  makeFolder(path: string): Promise<void>;
  list(folder: string): Promise<StoredFile[]>;
  exists(path: string): Promise<boolean>;
  /** Makes the file if it is not there. */
  write(path: string, bytes: Uint8Array, position: number): Promise<void>;
  /** A missing file is not an error. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** Plays a WAV file until it ends or the returned function is called. */
  play(path: string, playback: FilePlayback): Unsubscribe;
  share(path: string, fileName: string): Promise<void>;
}

/** Files outside the app, which only the player can choose. */
export interface DocumentsPort {
  shareJson(fileName: string, text: string): Promise<void>;
  /** A file over `maxBytes` is not read. */
  pickText(
    maxBytes: number,
  ): Promise<{ text: string } | 'cancelled' | 'tooLarge'>;
}

export type SystemEvent =
  'foreground' | 'background' | 'interrupted' | 'interruptionEnded';

export interface SystemPort {
  subscribe(listener: (event: SystemEvent) => void): Unsubscribe;
  /** Language tags such as "es-BO", most wanted first. */
  languages(): readonly string[];
  keepAwake(on: boolean): void;
  hapticTap(): void;
  openSettings(): void;
  /** Offers text to other apps. Closing the sheet is not an error. */
  shareText(title: string, text: string): Promise<void>;
}

export interface Ports {
  storage: StoragePort;
  microphone: MicrophonePort;
  sound: SoundPort;
  files: FilesPort;
  documents: DocumentsPort;
  system: SystemPort;
}
