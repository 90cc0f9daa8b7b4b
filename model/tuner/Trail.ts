import { isInBand } from './SettleTimer';
import { NEAR_SEMITONES } from './strings';

/** How far a peg takes a string between two plucks, in semitones. */
const REACH = { sure: 1.25, likely: 2.5, whileSlack: 5 };
export const SLACK_SEMITONES = 4;
const MOVED_SEMITONES = 0.25;
const RISEN_SEMITONES = 0.5;

/** Where the selected string has been heard, which tells a string being turned from another string. */
export class Trail {
  private last = NaN;
  private first = NaN;
  /** The ends of its latest rise. */
  private foot = NaN;
  private peak = NaN;
  private lastTooTight = NaN;

  constructor(
    private readonly tuning: readonly number[],
    private readonly target: number,
  ) {}

  add(midi: number): void {
    if (!this.leadsTo(midi)) {
      this.first = this.foot = this.peak = midi;
    } else if (midi < this.peak - MOVED_SEMITONES) {
      this.foot = this.peak = midi;
    }
    this.peak = Math.max(this.peak, midi);
    this.last = midi;
    if (midi > this.target + NEAR_SEMITONES) {
      this.lastTooTight = midi;
    }
  }

  endsNear(midi: number): boolean {
    return Math.abs(midi - this.last) <= NEAR_SEMITONES;
  }

  /** Whether turning the peg is the likely way to this pitch. */
  leadsTo(midi: number): boolean {
    const { last, target } = this;
    const step = midi - last;
    // Its true partner, plucked in between, must not hide a string that is being overwound.
    if (
      Math.abs(step) <= REACH.sure ||
      (midi > target && Math.abs(midi - this.lastTooTight) <= REACH.sure)
    ) {
      return true;
    }
    const slack = step > 0 && last <= target - SLACK_SEMITONES;
    const underWay =
      Math.abs(last - target) > NEAR_SEMITONES &&
      (step > 0 || last > target || this.first - last >= MOVED_SEMITONES);
    return (
      Math.abs(step) <= (slack ? REACH.whileSlack : REACH.likely) &&
      (underWay ||
        !(this.isAnotherNote(midi) || isInBand(100 * (last - target))))
    );
  }

  roseTo(midi: number): boolean {
    return (
      this.leadsTo(midi) &&
      midi >= this.peak - MOVED_SEMITONES &&
      midi >= this.foot + RISEN_SEMITONES
    );
  }

  /** Whether it came to this pitch from within `semitones` of that note. */
  cameFrom(note: number, semitones: number, midi: number): boolean {
    return Math.abs(this.first - note) <= semitones && this.leadsTo(midi);
  }

  private isAnotherNote(midi: number): boolean {
    return this.tuning.some(
      note => note !== this.target && Math.abs(midi - note) <= NEAR_SEMITONES,
    );
  }
}
