import { centsBetween } from '../theory/pitch';
import { NoteFinder } from './NoteFinder';
import type { NoteTracker } from './NoteTracker';
import { NO_ONSET, OnsetDetector } from './OnsetDetector';
import { Probation } from './Probation';
import {
  HISTORY,
  SLICE,
  SLICES_PER_FRAME,
  energyAt,
  type SignalHistory,
} from './SignalHistory';

/** A sure onset tops a span that covers the trough of a beat. A slight one tops only the moment before. */
const SURE_MEMORY_SLICES = 16;
const SLIGHT_MEMORY_SLICES = 3;
const ONSET_LEAP = 1.5;
/** How long after an onset a note is looked for, and how long its first name may be corrected. */
const SEARCH_SLICES = 8 * SLICES_PER_FRAME;
const CORRECTION_SLICES = 4 * SLICES_PER_FRAME;
const RESTARTS_ALLOWED = 3;
/** A sound this far over the room, and this near the last pluck, needs no probation. */
const OVER_ROOM = 10;
const NEAR_LAST_PLUCK = 0.05;
/** Below any tuned string, and where most voices are. */
const LOWEST_TRUSTED_HZ = 150;
/** Anything fainter that is already sounding when listening starts is hum or a machine's whine. */
const FAINTEST_AT_OPENING = energyAt(-35);
const SAME_NOTE_CENTS = 50;
/** The furthest that a turning peg takes a ringing string out of the tracker's reach. */
const TURN_CENTS = 450;
/** Shares of energy kept a frame: about 1, 3 and 20 dB a second. */
const PLUCK_FADE = 0.99;
const ROOM_FADE = 0.97;
const RINGING_FADE = 0.8;

type Cause = 'opening' | 'sure' | 'slight';

const isSameNote = (hz: number, other: number): boolean =>
  Math.abs(centsBetween(hz, other)) < SAME_NOTE_CENTS;

/** Decides when a new note has been plucked, names it and hands it to the tracker. */
export class PluckSearch {
  /** Counts plucks. A note that is lost and found again, or swells, keeps its number. */
  plucks = 0;

  private readonly sureOnsets = new OnsetDetector(
    SURE_MEMORY_SLICES,
    ONSET_LEAP,
  );
  private readonly slightOnsets = new OnsetDetector(
    SLIGHT_MEMORY_SLICES,
    ONSET_LEAP,
  );
  private readonly finder = new NoteFinder();
  private readonly probation = new Probation();
  /** The search under way, and the energies from just before it. */
  private readonly search = {
    cause: 'opening' as Cause,
    slices: Infinity,
    named: false,
    energy: 0,
    room: 0,
    ringing: 0,
  };
  private roomPeak = 0;
  private pluckEnergy = 0;
  private ringingPeak = 0;
  private framesUnheard = Infinity;
  private heardEnergy = 0;
  private heardHz = 0;
  private opening = true;

  constructor(
    private readonly history: SignalHistory,
    private readonly note: NoteTracker,
  ) {}

  /** After a gap, whatever sounds had no attack that we heard. */
  interrupt(): void {
    this.sureOnsets.clear();
    this.opening = true;
  }

  update(rate: number): void {
    const { history, note, search } = this;
    this.watchOnsets();
    const due = this.isSearching() && search.slices >= SLICES_PER_FRAME;
    // A knock is over within a frame; a pluck still stands above what came before it.
    if (
      due &&
      (this.probation.isUnderWay() || history.frameEnergy > 1.1 * search.energy)
    ) {
      this.lookForPluck(rate);
    } else if (this.hasSlippedAway()) {
      this.catchUp(rate);
    }

    this.framesUnheard = note.heard ? 0 : this.framesUnheard + 1;
    this.pluckEnergy *= PLUCK_FADE;
    this.ringingPeak *= RINGING_FADE;
    this.roomPeak *= ROOM_FADE;
    if (note.heard) {
      this.heardHz = note.hz;
      this.heardEnergy = history.frameEnergy;
      this.ringingPeak = Math.max(this.ringingPeak, history.frameEnergy);
    } else if (!note.active && search.slices > SLICES_PER_FRAME) {
      this.roomPeak = Math.max(this.roomPeak, history.frameEnergy);
    }
  }

  private watchOnsets(): void {
    const { sliceEnergy, frameEnergy } = this.history;
    const sure = this.sureOnsets.find(sliceEnergy);
    const slight = this.slightOnsets.find(sliceEnergy);
    this.search.slices += SLICES_PER_FRAME;
    if (sure !== NO_ONSET) {
      this.searchFrom(sure, this.opening ? 'opening' : 'sure', this.sureOnsets);
    } else if (
      slight !== NO_ONSET &&
      !this.isSearching() &&
      frameEnergy > this.pluckEnergy / (this.note.heard ? 100 : 1000)
    ) {
      this.searchFrom(slight, 'slight', this.slightOnsets);
    }
    this.opening = false;
  }

  private searchFrom(
    slice: number,
    cause: Cause,
    { energyBefore }: OnsetDetector,
  ): void {
    const slices = SLICES_PER_FRAME - slice;
    this.finder.setBackground(
      this.history.samples,
      HISTORY - (slices + 1) * SLICE,
    );
    this.beginSearch(cause, slices, energyBefore);
  }

  private beginSearch(cause: Cause, slices: number, energy: number): void {
    Object.assign(this.search, {
      cause,
      slices,
      energy,
      named: false,
      room: this.roomPeak,
      ringing: this.ringingPeak,
    });
    this.probation.clear();
  }

  private isSearching(): boolean {
    return (
      this.search.slices <
      (this.search.named ? CORRECTION_SLICES : SEARCH_SLICES)
    );
  }

  private lookForPluck(rate: number): void {
    const { history, note, search } = this;
    const energy = history.frameEnergy;
    const hz = this.finder.find(history.samples, rate);
    if (!this.believes(hz)) {
      return;
    }
    const louderAgain =
      search.cause !== 'slight' &&
      energy > 2 * search.ringing &&
      (this.isNearLastPluck() || energy > OVER_ROOM * search.energy) &&
      this.finder.hasDoubled(hz, rate);
    const plucked =
      !search.named && (louderAgain || !isSameNote(hz, this.heardHz));
    if (plucked || !note.heard || !isSameNote(hz, note.hz)) {
      const slices = Math.min(2 * SLICES_PER_FRAME, search.slices - 1);
      note.start(hz, rate, Math.max(SLICES_PER_FRAME, slices));
    }
    if (plucked && note.heard) {
      this.plucks++;
      search.named = true;
      this.pluckEnergy = energy;
      this.roomPeak = Math.min(this.roomPeak, search.room);
    }
  }

  private believes(hz: number | null): hz is number {
    const { note, search, probation } = this;
    const energy = this.history.frameEnergy;
    const loud =
      search.cause === 'sure' &&
      this.isNearLastPluck() &&
      energy > OVER_ROOM * search.room;
    const steady = probation.passes(hz);
    if (!loud && probation.restarts >= RESTARTS_ALLOWED) {
      search.slices = Infinity;
    }
    if (
      hz === null ||
      (search.cause === 'opening' && energy < FAINTEST_AT_OPENING)
    ) {
      return false;
    }
    // One partial of the ringing note, swelling in a beat, makes a slight onset too.
    if (
      search.cause === 'slight' &&
      note.heard &&
      isSameNote(hz, note.hz * Math.round(hz / note.hz))
    ) {
      return false;
    }
    return steady || (loud && hz > LOWEST_TRUSTED_HZ);
  }

  private isNearLastPluck(): boolean {
    return this.history.frameEnergy > NEAR_LAST_PLUCK * this.pluckEnergy;
  }

  /** The reading stopped but the sound did not. */
  private hasSlippedAway(): boolean {
    const floor = Math.max(
      this.heardEnergy / 8,
      4 * this.roomPeak,
      this.pluckEnergy / 1000,
    );
    return (
      !this.note.heard &&
      this.framesUnheard < 4 &&
      this.history.frameEnergy > floor
    );
  }

  /** Nearby, a peg was turned faster than the tracker follows. Further off, another note has taken over. */
  private catchUp(rate: number): void {
    const hz = this.finder.find(this.history.samples, rate);
    const cents = hz === null ? 0 : Math.abs(centsBetween(hz, this.heardHz));
    if (hz !== null && cents > 25 && cents < TURN_CENTS) {
      this.note.start(hz, rate, SLICES_PER_FRAME);
    } else if (cents >= TURN_CENTS && this.isNearLastPluck()) {
      this.beginSearch('slight', SLICES_PER_FRAME, 0);
    }
  }
}
