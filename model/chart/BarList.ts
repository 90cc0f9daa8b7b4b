import type { Bar, Passage } from '../songs/song';
import { folded } from './facts';

/** As many as the longest text can hold without repeats. */
const BAR_LIMIT = 10_000;

/** A song's bars and loose words in playing order, with every repeat written out. */
export class BarList {
  readonly bars: Bar[] = [];
  readonly passages: Passage[] = [];
  private readonly sections = new Map<string, { from: number; to: number }>();
  private section: { name: string; from: number } | null = null;
  /** Waits for the first bar or words beneath it. */
  private heading?: string;
  private atLineStart = false;

  get length(): number {
    return this.bars.length;
  }

  startLine(): void {
    this.atLineStart = true;
  }

  add({ chords, beats, words }: Bar): void {
    const bar: Bar = { chords, beats };
    if (this.heading) {
      bar.heading = this.heading;
    } else if (this.atLineStart) {
      bar.phrase = true;
    }
    if (words) {
      bar.words = words;
    }
    this.bars.push(bar);
    this.heading = undefined;
    this.atLineStart = false;
  }

  addWords(words: string): void {
    const { heading, length: beforeBar } = this;
    this.passages.push({ beforeBar, words, ...(heading && { heading }) });
    this.heading = undefined;
  }

  /** Adds bars again, `times` more. Returns false, having added none, if they would pass the limit. */
  replay(from: number, to: number, times: number): boolean {
    if (this.length + (to - from) * times > BAR_LIMIT) {
      return false;
    }
    const run = this.bars.slice(from, to);
    for (let i = 0; i < run.length * times; i++) {
      const bar = run[i % run.length];
      this.atLineStart = run.length > 1 && Boolean(bar.phrase || bar.heading);
      this.add(bar);
    }
    return true;
  }

  /** The bars of an earlier section with this name. */
  sectionNamed(name: string): { from: number; to: number } | undefined {
    return this.sections.get(folded(name));
  }

  startSection(name: string): void {
    this.section = { name, from: this.length };
    this.heading = name;
  }

  endSection(): void {
    const { section, length: to } = this;
    if (section && to > section.from) {
      this.sections.set(folded(section.name), { from: section.from, to });
    }
    if (this.heading) {
      this.addWords('');
    }
    this.section = null;
  }
}
