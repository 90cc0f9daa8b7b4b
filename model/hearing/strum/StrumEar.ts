import { sequence } from '../../range';
import { sum } from '../../statistics';
import { centsBetween, hzOfMidi } from '../../theory/pitch';
import type { Attack } from '../Census';
import { BAND_MEMORY, Band } from '../front/Band';
import { BLOCK, SLICES_PER_BLOCK, type Block } from '../front/block';
import { newPeaks, type Peak } from '../front/peaks';
import { Spectrum } from '../front/Spectrum';
import type { OpenStrings, StrumNote } from '../hearing';
import { isStrum } from './isStrum';
import { measureNote, type Measured, type OpenNote } from './measureNote';
import { strumNotes } from './strumNotes';

const PARTIALS = 3;
const THUMP_SLICES = 6;
/** In blocks after the strum is recognised: its peaks are counted again, and its notes are measured. */
const RECOUNT_AT = 5;
const MEASURE_AT = 16;
const STRUCK_AGAIN = 2;
const SAME_PEAK_CENTS = 20;
/** The fits are spread over blocks, so that none holds the thread for long. */
const NOTES_PER_BLOCK = 2;

export interface StrumHeard {
  /** That of an average note. */
  power: number;
  /** Set in the first block, and in the last. */
  struck: Attack | null;
  notes: StrumNote[] | null;
}

interface Strum {
  notes: OpenNote[];
  peaks: Peak[];
  slices: number;
  blocks: number;
  energy: number;
  measured: Measured[];
}

/** Follows a strum's open notes for a second, then measures each string. */
export class StrumEar {
  private readonly bands: Band[][] = [];
  private readonly spectrum = new Spectrum(4 * BLOCK);
  private strum: Strum | null = null;

  /** Null unless a strum is being checked. */
  hear(
    block: Block,
    attack: Attack | null,
    open?: OpenStrings,
  ): StrumHeard | null {
    const started = attack && open && this.start(block, attack, open);
    const strum = started ?? (this.isSpoilt(block) ? null : this.strum);
    const notes = strum && !started ? this.follow(strum, block) : null;
    this.strum = notes ? null : strum;
    return (
      strum && {
        power:
          sum(strum.notes.map(({ bands }) => bands[0].power[0])) /
          strum.notes.length,
        struck: started ? attack : null,
        notes,
      }
    );
  }

  stop(): void {
    this.strum = null;
  }

  /** Struck again, it is a new strum or none. */
  private isSpoilt({ afterGap, energy }: Block): boolean {
    return afterGap || energy > STRUCK_AGAIN * (this.strum?.energy ?? 0);
  }

  private start(
    block: Block,
    { peaks, slicesAgo }: Attack,
    { midi, a4Hz }: OpenStrings,
  ): Strum | null {
    const distinct = [...new Set(midi)].sort((a, b) => a - b);
    const openHz = distinct.map(note => hzOfMidi(note, a4Hz));
    if (!isStrum(peaks, openHz)) {
      return null;
    }
    const notes = distinct.map((note, i) => ({
      midi: note,
      hz: openHz[i],
      strings: midi.filter(each => each === note).length,
      gapCents:
        100 * Math.min(...midi.map(each => Math.abs(each - note) || Infinity)),
      bands: (this.bands[i] ??= sequence(PARTIALS).map(() => new Band())),
    }));
    const strum = {
      notes,
      peaks,
      slices: -1,
      blocks: 0,
      energy: block.energy,
      measured: [],
    };
    this.take(strum, block, slicesAgo - THUMP_SLICES);
    return strum;
  }

  private follow(strum: Strum, block: Block): StrumNote[] | null {
    const { notes, measured } = strum;
    if (++strum.blocks <= MEASURE_AT) {
      this.take(strum, block, SLICES_PER_BLOCK);
    }
    if (strum.blocks === RECOUNT_AT) {
      // The body's resonances and a passing syllable have gone by now.
      this.spectrum.measure(block);
      strum.peaks = newPeaks(this.spectrum).filter(({ hz }) =>
        strum.peaks.some(
          first => Math.abs(centsBetween(hz, first.hz)) < SAME_PEAK_CENTS,
        ),
      );
    }
    if (strum.blocks >= MEASURE_AT) {
      const due = notes.slice(
        measured.length,
        measured.length + NOTES_PER_BLOCK,
      );
      measured.push(
        ...due.map(note =>
          measureNote(note, Math.min(strum.slices, BAND_MEMORY)),
        ),
      );
    }
    return measured.length === notes.length
      ? strumNotes(measured, strum.peaks)
      : null;
  }

  private take(strum: Strum, block: Block, slices: number): void {
    strum.slices += slices;
    for (const { hz, bands } of strum.notes) {
      bands.forEach((band, i) => band.advance(block, slices, (i + 1) * hz));
    }
  }
}
