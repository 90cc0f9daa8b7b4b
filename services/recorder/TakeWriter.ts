import uuid from 'react-native-uuid';
import { FRAME_SIZE } from '../../model/audio/frames';
import { WAV_HEADER_BYTES, wavHeader } from '../../model/audio/wav';
import { createQueue } from '../../model/createQueue';
import type { FilesPort, StoredFile } from '../ports';
import { FOLDER, takeFileName } from './takeFiles';

/** Generous, because Android counts reserved blocks as free. */
export const SPARE_BYTES = 80e6;
/** About three quarters of a second. */
const CHUNK_SAMPLES = 16 * FRAME_SIZE;
/** A disk that falls this far behind has failed. */
const MOST_CHUNKS_WAITING = 40;

export type WriteFault = 'full' | 'failed';

/** Streams one take to its file, which is a playable WAV after every chunk. */
export class TakeWriter {
  readonly fileName: string;
  seconds = 0;
  fault: WriteFault | null = null;
  private readonly enqueue = createQueue();
  private readonly chunk = new Int16Array(CHUNK_SAMPLES);
  private filled = 0;
  private waiting = 0;
  private dataBytes = 0;
  private broken = false;

  constructor(
    private readonly files: FilesPort,
    private readonly sampleRate: number,
  ) {
    this.fileName = takeFileName(uuid.v4(), sampleRate);
  }

  add(samples: Int16Array): void {
    this.chunk.set(samples, this.filled);
    this.filled += samples.length;
    this.seconds += samples.length / this.sampleRate;
    if (this.filled === CHUNK_SAMPLES) {
      this.flush();
    }
  }

  async close(): Promise<StoredFile> {
    await this.flush();
    return {
      name: this.fileName,
      bytes: WAV_HEADER_BYTES + this.dataBytes,
      modifiedAt: new Date(),
    };
  }

  private flush(): Promise<void> {
    const bytes = new Uint8Array(this.chunk.slice(0, this.filled).buffer);
    this.filled = 0;
    if (++this.waiting > MOST_CHUNKS_WAITING) {
      this.fault ??= 'failed';
    }
    return this.enqueue(async () => {
      // Anything written after a failed chunk would hide a hole in the take.
      if (!this.broken && bytes.length > 0) {
        await this.append(bytes);
      }
      this.waiting--;
    });
  }

  private async append(bytes: Uint8Array): Promise<void> {
    const { files } = this;
    const path = `${FOLDER}/${this.fileName}`;
    try {
      // The header goes first, as iOS ignores the position of a write that creates the file.
      await files.write(
        path,
        wavHeader(this.sampleRate, this.dataBytes + bytes.length),
        0,
      );
      await files.write(path, bytes, WAV_HEADER_BYTES + this.dataBytes);
      this.dataBytes += bytes.length;
    } catch {
      this.broken = true;
    }
    if ((await files.freeBytes().catch(() => Infinity)) < SPARE_BYTES) {
      this.fault ??= 'full';
    } else if (this.broken) {
      this.fault ??= 'failed';
    }
  }
}
