import type { Pluck } from './Pluck';
import { IN_TUNE_CENTS } from './SettleTimer';
import { OFF_CENTS } from './strum';

const AFTER_TICK_MS = 400;
const BETWEEN_PLUCKS_MS = 1500;

/** The plucks that follow a tick without a pause. Those at its pitch are the ticked string again. */
export class PluckRun {
  private untilMs: number;
  private over = false;
  /** Where another string was first heard during the run. */
  private otherCents: number | null = null;

  constructor(
    readonly string: number,
    readonly midi: number,
    readonly firstPluck: Pluck,
    private readonly tickMs: number,
  ) {
    this.untilMs = Math.max(
      tickMs + AFTER_TICK_MS,
      firstPluck.startMs + BETWEEN_PLUCKS_MS,
    );
  }

  includes(pluck: Pluck, midi: number): boolean {
    const cents = 100 * (midi - this.midi);
    const samePitch = pluck === this.firstPluck || Math.abs(cents) < OFF_CENTS;
    this.over ||= pluck.startMs >= this.untilMs;
    if (samePitch || pluck.isNote) {
      const pluckedMs =
        pluck.renewedMs > this.tickMs ? pluck.renewedMs : pluck.startMs;
      this.untilMs = Math.max(this.untilMs, pluckedMs + BETWEEN_PLUCKS_MS);
    }
    // Plucking a true and an off string in turn is still the run. Turning the off one ends it.
    if (!samePitch && pluck.isNote) {
      this.otherCents ??= cents;
      this.over ||=
        Math.abs(this.otherCents) - Math.abs(cents) > 2 * IN_TUNE_CENTS;
    }
    return samePitch && !this.over;
  }
}
