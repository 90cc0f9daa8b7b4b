import { centsBetween } from '../theory/pitch';
import { NoteFinder } from './NoteFinder';
import type { NoteTracker } from './NoteTracker';
import { NO_ONSET, OnsetDetector } from './OnsetDetector';
import {
  HISTORY,
  SLICE,
  SLICES_PER_FRAME,
  type SignalHistory,
} from './SignalHistory';

/** Long enough to span the trough of a beat, whose far side is no pluck. */
const ONSET_MEMORY_SLICES = 16;
const ONSET_LEAP = 1.5;
/** How long after an onset a note is looked for, and how long its first name may be corrected. */
const SEARCH_SLICES = 8 * SLICES_PER_FRAME;
const CORRECTION_SLICES = 4 * SLICES_PER_FRAME;
/** A sound this far over the room, and this near the last pluck, is believed at once. */
const OVER_ROOM = 10;
const NEAR_LAST_PLUCK = 0.05;
/** Below any tuned string, and where most voices are. */
const LOWEST_TRUSTED_HZ = 150;
/** Any other must first hold its pitch as speech does not: exactly for 3 frames, or nearly for 5. */
const EXACT = { cents: 2, frames: 3 };
const NEAR = { cents: 8, frames: 5 };
const FAILURES_ALLOWED = 3;
const SAME_NOTE_CENTS = 50;
/** The furthest that a turning peg takes a ringing string out of the tracker's reach. */
const TURN_CENTS = 450;
/** Shares of energy kept a frame: about 1, 3 and 20 dB a second. */
const PLUCK_FADE = 0.99;
const ROOM_FADE = 0.97;
const RINGING_FADE = 0.8;

/** Under 100 Hz a frame holds so few periods that a steady note's name wavers. */
function driftCents(hz: number, fromHz: number): number {
  return Math.abs(centsBetween(hz, fromHz)) * Math.min(1, (hz / 100) ** 4);
}

function isMainsHum(hz: number): boolean {
  return (
    hz < 310 &&
    [50, 60].some(
      mains => Math.abs(hz / mains / Math.round(hz / mains) - 1) < 0.01,
    )
  );
}

/** Decides when a new note has been plucked, names it and hands it to the tracker. */
export class PluckSearch {
  /** Counts plucks. A note that is lost and found again, or swells, keeps its number. */
  plucks = 0;

  private readonly onsets = new OnsetDetector(ONSET_MEMORY_SLICES, ONSET_LEAP);
  private readonly finder = new NoteFinder();
  private sinceOnset = Infinity;
  private named = false;
  private failures = 0;
  private candidateHz = 0;
  private candidateFrames = 0;
  private candidateSpread = 0;
  private roomPeak = 0;
  private roomBeforeOnset = Infinity;
  private pluckEnergy = 0;
  private ringingPeak = 0;
  private ringingBeforeOnset = 0;
  private framesUnheard = Infinity;
  private heardEnergy = 0;
  private opening = true;

  constructor(
    private readonly history: SignalHistory,
    private readonly note: NoteTracker,
  ) {}

  /** After a gap, whatever sounds had no attack that we heard. */
  interrupt(): void {
    this.onsets.clear();
    this.opening = true;
  }

  update(rate: number): void {
    const { history, note } = this;
    this.watchOnsets();
    if (this.isSearching()) {
      this.search(rate);
    } else if (this.hasSlippedAway()) {
      this.catchUp(rate);
    }
    this.framesUnheard = note.heard ? 0 : this.framesUnheard + 1;
    this.pluckEnergy *= PLUCK_FADE;
    this.ringingPeak *= RINGING_FADE;
    this.roomPeak *= ROOM_FADE;
    if (note.heard) {
      this.heardEnergy = history.frameEnergy;
      this.ringingPeak = Math.max(this.ringingPeak, history.frameEnergy);
    } else if (!note.active && this.sinceOnset > SLICES_PER_FRAME) {
      this.roomPeak = Math.max(this.roomPeak, history.frameEnergy);
    }
  }

  private watchOnsets(): void {
    const { samples, sliceEnergy } = this.history;
    this.sinceOnset += SLICES_PER_FRAME;
    const slice = this.onsets.find(sliceEnergy);
    if (slice !== NO_ONSET) {
      this.sinceOnset = SLICES_PER_FRAME - slice;
      this.finder.setBackground(
        samples,
        HISTORY - (this.sinceOnset + 1) * SLICE,
      );
      this.named = false;
      this.failures = this.candidateFrames = 0;
      this.roomBeforeOnset = this.opening ? Infinity : this.roomPeak;
      this.ringingBeforeOnset = this.ringingPeak;
    }
    this.opening = false;
  }

  private isSearching(): boolean {
    return (
      this.sinceOnset >= SLICES_PER_FRAME &&
      this.sinceOnset < (this.named ? CORRECTION_SLICES : SEARCH_SLICES) &&
      this.failures < FAILURES_ALLOWED &&
      // A knock is over by now; a pluck still stands above what came before it.
      this.history.frameEnergy > 1.1 * this.onsets.energyBefore
    );
  }

  private search(rate: number): void {
    const { history, note } = this;
    const energy = history.frameEnergy;
    const hz = this.finder.find(history.samples, rate);
    const nearLastPluck = energy > NEAR_LAST_PLUCK * this.pluckEnergy;
    const loud = nearLastPluck && energy > OVER_ROOM * this.roomBeforeOnset;
    const steady = this.holdsPitch(hz, loud);
    if (hz === null || !(steady || (loud && hz > LOWEST_TRUSTED_HZ))) {
      return;
    }
    if (this.roomBeforeOnset === Infinity && isMainsHum(hz)) {
      return;
    }
    const sameNote = Math.abs(centsBetween(hz, note.hz)) < SAME_NOTE_CENTS;
    const louderAgain =
      energy > 2 * this.ringingBeforeOnset &&
      (nearLastPluck || energy > OVER_ROOM * this.onsets.energyBefore) &&
      this.finder.hasDoubled(hz, rate);
    const plucked = !this.named && (!sameNote || louderAgain);
    if (plucked || !sameNote || !note.heard) {
      const slices = Math.min(2 * SLICES_PER_FRAME, this.sinceOnset - 1);
      note.start(hz, rate, Math.max(SLICES_PER_FRAME, slices));
    }
    if (plucked && note.heard) {
      this.plucks++;
      this.named = true;
      this.pluckEnergy = energy;
      this.roomPeak = Math.min(this.roomPeak, this.roomBeforeOnset);
    }
  }

  private holdsPitch(hz: number | null, loud: boolean): boolean {
    const cents =
      hz !== null && this.candidateFrames > 0
        ? driftCents(hz, this.candidateHz)
        : Infinity;
    if (cents > NEAR.cents) {
      this.failures += loud ? 0 : 1;
      this.candidateHz = hz ?? 0;
      this.candidateFrames = hz === null ? 0 : 1;
      this.candidateSpread = 0;
      return false;
    }
    this.candidateSpread = Math.max(this.candidateSpread, cents);
    const { frames } = this.candidateSpread <= EXACT.cents ? EXACT : NEAR;
    return ++this.candidateFrames >= frames;
  }

  /** The reading stopped but the sound did not: the peg was turned faster than the tracker follows. */
  private hasSlippedAway(): boolean {
    return (
      !this.note.heard &&
      this.framesUnheard < 4 &&
      this.history.frameEnergy >
        Math.max(
          0.25 * this.heardEnergy,
          4 * this.roomPeak,
          this.pluckEnergy / 1000,
        )
    );
  }

  private catchUp(rate: number): void {
    const hz = this.finder.find(this.history.samples, rate);
    if (
      hz !== null &&
      Math.abs(centsBetween(hz, this.note.hz)) < TURN_CENTS &&
      Math.abs(centsBetween(hz, this.note.hz)) > 25
    ) {
      this.note.start(hz, rate, SLICES_PER_FRAME);
    }
  }
}
