import type { Hearing } from '../hearing/hearing';
import { checkStrum, type CheckedNote, type StrumCheck } from './strum';

const SHOWN_MS = 15_000;

/** Keeps the latest strum on show until a pluck replaces it or it grows stale. */
export class StrumWatch {
  shown: StrumCheck | null = null;
  private pluck: number | null = null;
  private checked = false;
  private heardAtMs = 0;

  /** The notes of a strum whose check ended in this frame. */
  update(
    { strumming, strum, pluck, atMs }: Hearing,
    tuning: readonly number[],
  ): CheckedNote[] | null {
    if (strum) {
      this.pluck = pluck;
      this.checked = true;
      this.heardAtMs = atMs;
      this.shown = checkStrum(strum, tuning);
      return this.shown;
    }
    if (strumming && pluck !== this.pluck) {
      this.pluck = pluck;
      this.checked = false;
      this.shown = 'listening';
    } else if (!strumming && !this.checked) {
      this.pluck = this.shown = null;
    } else if (!strumming && atMs - this.heardAtMs > SHOWN_MS) {
      this.shown = null;
    }
    return null;
  }

  /** The last string of a strum to die is not a pluck. */
  isRinging({ pluck }: Hearing): boolean {
    return pluck === this.pluck;
  }
}
