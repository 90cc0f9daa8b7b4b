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
  unfinished: PluckedString | null;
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
    return this.notes.get(this.keyOf(midi, muted))?.unfinished === null;
  }

  /** Renders on the spot whatever `prepare` has not. */
  take(midi: number, muted: boolean): SoundBuffer {
    const note = this.noteFor(midi, muted);
    note.unfinished?.advance(Infinity);
    note.unfinished = null;
    return note.buffer;
  }

  async prepare(notes: readonly number[]): Promise<void> {
    let since = Date.now();
    for (const midi of new Set(notes)) {
      for (const muted of [false, true]) {
        const note = this.noteFor(midi, muted);
        while (note.unfinished) {
          if (note.unfinished.advance(SLICE_SAMPLES)) {
            note.unfinished = null;
          }
          if (Date.now() - since >= WORK_MS) {
            await new Promise<void>(resolve => setTimeout(resolve, 0));
            since = Date.now();
          }
        }
      }
    }
  }

  private keyOf(midi: number, muted: boolean): string {
    return `${this.hzOf(midi)} ${muted}`;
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
      unfinished: new PluckedString(
        buffer.getChannelData(0),
        { hz: this.hzOf(midi), sampleRate, muted },
        Math.random,
      ),
    };
  }
}
