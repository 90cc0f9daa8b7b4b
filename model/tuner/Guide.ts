import type { Hearing } from '../hearing/hearing';
import { advise, type Advice, type Question } from './advice';
import { IN_TUNE_CENTS } from './SettleTimer';
import type { Aim, StringPitch, Verdict } from './StringJudge';

export const PLUCK: Advice = { kind: 'pluck' };

/** New advice must stand this long before it is shown, and is then shown at least this long. */
const STEADY_MS = 130;
const SHOWN_MS = 600;
/** A note that comes back within this had only dipped. */
const DIED_MS = 300;
/** Advice outlasts its note, because the player reads it and then reaches for the peg. */
const LINGER_MS = 4000;
/** Three plucks this far off, and this alike, mean that the turning is not reaching this string. */
const STUCK = { plucks: 3, offCents: 8, spreadCents: 3 };
/** How long into a pluck its pitch is noted for that comparison. */
const PLUCK_SETTLED_MS = 250;

const isSame = (a: Advice, b: Advice): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

/** Turns each frame's verdict into one calm line of advice, for one selected string. */
export class Guide {
  private readonly answered = new Set<Question>();
  private shown = PLUCK;
  private shownAtMs = -Infinity;
  private pending = PLUCK;
  private pendingAtMs = 0;
  private heardAtMs = -Infinity;
  private pluck = { number: 0, atMs: 0, noted: false };
  private pluckCents: number[] = [];

  answer(question: Question): Advice {
    this.answered.add(question);
    this.pluckCents = [];
    this.shownAtMs = -Infinity;
    this.shown = this.pending = PLUCK;
    return this.shown;
  }

  update(
    hearing: Hearing,
    { pitch }: Verdict,
    aim: Aim,
    tuned: boolean[],
  ): Advice {
    const { atMs } = hearing;
    const advice = pitch
      ? this.adviseOnNote(hearing, pitch, aim, tuned)
      : this.adviseInSilence(hearing);
    if (!isSame(advice, this.pending)) {
      this.pending = advice;
      this.pendingAtMs = atMs;
    }
    const due =
      atMs - this.pendingAtMs >= STEADY_MS && atMs - this.shownAtMs >= SHOWN_MS;
    if (due && !isSame(advice, this.shown)) {
      this.shown = advice;
      this.shownAtMs = atMs;
    }
    return this.shown;
  }

  private adviseOnNote(
    hearing: Hearing,
    pitch: StringPitch,
    aim: Aim,
    tuned: boolean[],
  ): Advice {
    // A string that rose to another course's note while too tight is not that course.
    const rose = this.shown.kind === 'overTight' && pitch.cents > 0;
    const answered = rose ? new Set(aim.midi) : this.answered;
    const advice = advise(pitch, aim, tuned, answered);
    const stuck = this.isStuck(hearing, pitch.cents);
    this.heardAtMs = hearing.atMs;
    if (advice.kind === 'overTight') {
      return advice;
    }
    if (hearing.doubt === 'twoStrings') {
      return { kind: 'beating' };
    }
    if (hearing.doubt === 'strayed' && Math.abs(pitch.cents) <= IN_TUNE_CENTS) {
      return { kind: 'strayed' };
    }
    return stuck && advice.turn ? { kind: 'wrongPeg' } : advice;
  }

  private adviseInSilence({ atMs, room }: Hearing): Advice {
    const silentMs = atMs - this.heardAtMs;
    const { kind } = this.shown;
    // The last turn heard must reach the screen, or an older one would linger in its place.
    if (
      silentMs < DIED_MS ||
      (this.pending.turn && !isSame(this.pending, this.shown))
    ) {
      return this.pending;
    }
    if (kind === 'otherCourse' || kind === 'slack') {
      return this.shown;
    }
    if (silentMs < LINGER_MS) {
      return kind === 'hold' ? { kind: 'died' } : this.shown;
    }
    return room === 'fine' ? PLUCK : { kind: room };
  }

  private isStuck({ pluck, atMs }: Hearing, cents: number): boolean {
    if (pluck !== this.pluck.number) {
      this.pluck = { number: pluck, atMs, noted: false };
    }
    if (!this.pluck.noted && atMs - this.pluck.atMs >= PLUCK_SETTLED_MS) {
      this.pluck.noted = true;
      this.pluckCents = [...this.pluckCents, cents].slice(-STUCK.plucks);
    }
    return (
      this.pluckCents.length === STUCK.plucks &&
      Math.abs(cents) > STUCK.offCents &&
      this.pluckCents.every(
        earlier => Math.abs(earlier - cents) <= STUCK.spreadCents,
      )
    );
  }
}
