import {
  MUTED_SECONDS,
  PluckedString,
  RING_SECONDS,
} from '../../model/synthesis/PluckedString';
import { hzOfMidi } from '../../model/theory/pitch';
import type { SoundBuffer } from '../ports';
import type { Services } from '../Services';

const CACHE_BYTES = 20e6;
const SLICE_SAMPLES = 4096;
/** A third of a screen frame, after which the thread is handed back. */
const WORK_MS = 5;

interface Note {
  buffer: SoundBuffer;
  /** Fills the buffer. */
  string: PluckedString;
}

/** Rendered notes, the least recently used dropped first. */
export class NoteBank {
  bytes = 0;
  private readonly notes = new Map<string, Note>();

  constructor(private readonly services: Services) {}

  hzOf(midi: number): number {
    return hzOfMidi(midi, this.services.store.getState().settings.a4Hz);
  }

  isReady(midi: number, muted: boolean): boolean {
    return this.notes.get(this.keyOf(midi, muted))?.string.isFinished ?? false;
  }

  /** Renders on the spot whatever `prepare` has not. */
  take(midi: number, muted: boolean): SoundBuffer {
    const { buffer, string } = this.noteFor(midi, muted);
    string.renderTo(Infinity);
    return buffer;
  }

  /** For a caller that renders the note only as far as it needs. */
  stringFor(midi: number, muted: boolean): PluckedString {
    return this.noteFor(midi, muted).string;
  }

  async prepare(notes: readonly number[]): Promise<void> {
    let since = Date.now();
    for (const midi of new Set(notes)) {
      for (const muted of [false, true]) {
        const string = this.stringFor(midi, muted);
        for (let slices = 1; !string.isFinished; slices++) {
          string.renderTo(slices * SLICE_SAMPLES);
          if (Date.now() - since >= WORK_MS) {
            await new Promise<void>(resolve => setTimeout(resolve, 0));
            since = Date.now();
          }
        }
      }
    }
  }

  private keyOf(midi: number, muted: boolean): string {
    // A context that replaces a dead one may run at another rate.
    const { sampleRate } = this.services.ports.sound.context();
    return `${this.hzOf(midi)} ${muted} ${sampleRate}`;
  }

  private noteFor(midi: number, muted: boolean): Note {
    const key = this.keyOf(midi, muted);
    const note = this.notes.get(key) ?? this.begin(midi, muted);
    this.notes.delete(key);
    this.notes.set(key, note);
    return note;
  }

  private begin(midi: number, muted: boolean): Note {
    const context = this.services.ports.sound.context();
    const { sampleRate } = context;
    const buffer = context.createBuffer(
      1,
      Math.round(sampleRate * (muted ? MUTED_SECONDS : RING_SECONDS)),
      sampleRate,
    );
    this.bytes += 4 * buffer.length;
    for (const [key, oldest] of this.notes) {
      if (this.bytes <= CACHE_BYTES) {
        break;
      }
      this.bytes -= 4 * oldest.buffer.length;
      this.notes.delete(key);
    }
    return {
      buffer,
      string: new PluckedString(
        buffer.getChannelData(0),
        { hz: this.hzOf(midi), sampleRate, muted },
        Math.random,
      ),
    };
  }
}
