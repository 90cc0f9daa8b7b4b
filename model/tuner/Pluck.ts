import { Steadiness } from './Steadiness';

/** A voice seldom holds a pitch like this. A string whose peg is turning does not either, but it lasts. */
const HELD = { ms: 180, semitones: 0.12 };
const LASTING_MS = 450;

/** What has been learnt of one pluck while it rings. */
export class Pluck {
  /** It behaves like a string. Until then it may be speech or a knock. */
  isNote = false;
  /** It has rung long enough to be worth a question. */
  isLasting = false;
  /** Whether it took the selection to another string, once that has been decided. */
  movedSelection?: boolean;
  /** When its note last came back from a break to stay, as when a string is plucked again too softly to count. */
  renewedMs = -Infinity;
  private readonly held = new Steadiness(HELD.ms, HELD.semitones);
  private readonly unbroken = new Steadiness(LASTING_MS, Infinity);

  constructor(
    readonly number: number,
    readonly startMs: number,
  ) {}

  read(midi: number | null, atMs: number): void {
    if (this.unbroken.holds(midi, atMs)) {
      this.isLasting = true;
      this.renewedMs = this.unbroken.sinceMs;
    }
    this.isNote ||= this.held.holds(midi, atMs) || this.isLasting;
  }
}
