import type { Hearing } from '../hearing/hearing';
import { PLUCK, isQuestion, type Advice } from './advice';

/** New advice must stand this long before it is shown, and is then shown at least this long. */
const STEADY_MS = 130;
const SHOWN_MS = 600;
/** Longer in a pluck's first moments, which run sharp and may turn out to be a strum. */
const ATTACK_MS = 300;
const FINISHED_MS = 2500;
/** A note that comes back within this had only dipped. */
const DIED_MS = 300;
/** Advice outlasts its note, because the player reads it and then reaches for the peg or the screen. */
const LINGER_MS = 4000;
const QUESTION_MS = 7000;
/** A figure in the line is rewritten only once it is this far out. */
const REWRITE_CENTS = 1.5;

function isSame(a: Advice, b: Advice): boolean {
  if (a.kind === 'twoStrings' && b.kind === 'twoStrings') {
    return (
      a.turn === b.turn &&
      a.cents.every((cents, i) => Math.abs(cents - b.cents[i]) < REWRITE_CENTS)
    );
  }
  return (
    a === b || (a.kind === b.kind && JSON.stringify(a) === JSON.stringify(b))
  );
}

/** Turns each frame's advice into one calm line. */
export class Guide {
  shown = PLUCK;
  private atMs = 0;
  private keptUntilMs = 0;
  private pending = PLUCK;
  private pendingAtMs = 0;
  private heardAtMs = -Infinity;

  /** Shows this at once, as the answer to something that the player did. */
  show(advice: Advice): void {
    this.shown = this.pending = advice;
    this.heardAtMs = advice === PLUCK ? -Infinity : this.atMs;
    this.keptUntilMs = advice.kind === 'finished' ? this.atMs + FINISHED_MS : 0;
  }

  /** `onNote` is null in a frame without a note to advise on. */
  update(hearing: Hearing, onNote: Advice | null): void {
    const { atMs } = hearing;
    const advice = onNote ?? this.adviseInSilence(hearing);
    this.atMs = atMs;
    if (onNote) {
      this.heardAtMs = atMs;
    }
    // While a peg turns the figures never stand still, so only the gist has to.
    if (
      advice.kind !== this.pending.kind ||
      advice.turn !== this.pending.turn
    ) {
      this.pendingAtMs = atMs;
    }
    this.pending = advice;
    const stoodMs = atMs - this.pendingAtMs;
    const due =
      stoodMs >= STEADY_MS &&
      Math.max(stoodMs, atMs - hearing.pluckAtMs) >= ATTACK_MS &&
      atMs >= this.keptUntilMs;
    if (due && !isSame(advice, this.shown)) {
      this.shown = advice;
      this.keptUntilMs = atMs + SHOWN_MS;
    }
  }

  private adviseInSilence({ atMs, room }: Hearing): Advice {
    const { shown, pending } = this;
    const silentMs = atMs - this.heardAtMs;
    // A dying note's last frames stray, but "tighten" must not linger over a string last heard sharp.
    const believed =
      this.heardAtMs - this.pendingAtMs >= STEADY_MS ||
      (pending.turn === 'loosen' && shown.turn === 'tighten');
    if (
      believed &&
      (silentMs < DIED_MS || (pending.turn && !isSame(pending, shown)))
    ) {
      return pending;
    }
    if (silentMs < (isQuestion(shown) ? QUESTION_MS : LINGER_MS)) {
      return shown.kind === 'hold' && silentMs >= DIED_MS
        ? { kind: 'died' }
        : shown;
    }
    return room === 'fine' ? PLUCK : { kind: room };
  }
}
