import { addPart, taper, type Part } from '../../model/synthesis/mix';
import type { PluckedString } from '../../model/synthesis/PluckedString';
import { RELEASE_SECONDS } from '../../model/synthesis/strokes';
import type { Sources } from './Sources';

export const BLOCK_SECONDS = 0.125;
/** Blocks cross-fade, so one that is late or missing leaves no pop. */
const OVERLAP_SAMPLES = 64;
/** A slurred note joins its sound this late, when the pluck has gone out of it. */
const ATTACK_SECONDS = 0.25;
/** The phone's library rounds a start time down to a sample, and browsers ignore this little. */
const NUDGE_SAMPLES = 1e-4;

/**
 * Plays any number of notes through one source at a time, by mixing them into
 * short blocks. A cheap phone drops out with a source for each string.
 */
export class Mixdown {
  private parts: (Part & { note: PluckedString })[] = [];
  private nextSample = 0;

  constructor(private readonly sources: Sources) {}

  /** Returns the function that ends the note early. */
  add(
    note: PluckedString,
    level: number,
    time: number,
    slurred: boolean,
  ): (end: number) => void {
    const fade = this.samplesIn(RELEASE_SECONDS);
    const fadeIn = slurred ? fade : 0;
    const origin = this.samplesIn(slurred ? time - ATTACK_SECONDS : time);
    const part = {
      note,
      samples: note.samples,
      origin,
      level,
      start: this.samplesIn(time) - fadeIn,
      end: origin + note.samples.length,
      fadeIn,
      fadeOut: 0,
    };
    this.parts.push(part);
    return end => {
      part.end = Math.min(part.end, this.samplesIn(end));
      part.fadeOut = fade;
    };
  }

  /** Sends the blocks that end by `until`. Nothing before that time can change afterwards. */
  flush(until: number): void {
    const soonest = this.samplesIn(
      this.sources.context.currentTime + RELEASE_SECONDS,
    );
    const length = this.samplesIn(BLOCK_SECONDS) + OVERLAP_SAMPLES;
    for (;;) {
      const from = Math.max(this.nextSample, soonest);
      this.parts = this.parts.filter(({ end }) => end > from);
      const firstSound = Math.min(...this.parts.map(({ start }) => start));
      const first = Math.max(from, firstSound - OVERLAP_SAMPLES);
      if (first + length > this.samplesIn(until)) {
        return;
      }
      this.send(first, length);
      this.nextSample = first + length - OVERLAP_SAMPLES;
    }
  }

  private send(first: number, length: number): void {
    const { context } = this.sources;
    const { sampleRate } = context;
    const buffer = context.createBuffer(1, length, sampleRate);
    const block = buffer.getChannelData(0);
    for (const part of this.parts) {
      part.note.renderTo(first + length - part.origin);
      addPart(block, first, part);
    }
    taper(block, OVERLAP_SAMPLES);
    this.sources.play(buffer, 1, (first + NUDGE_SAMPLES) / sampleRate);
  }

  private samplesIn(seconds: number): number {
    return Math.round(seconds * this.sources.context.sampleRate);
  }
}
