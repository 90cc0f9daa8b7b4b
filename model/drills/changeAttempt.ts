import { sum } from '../statistics';
import type { Position } from '../theory/neck';
import type { Strings } from '../theory/tuning';
import type { ChangeQuestion, Marked } from './question';
import { shapeFaults, tapShape } from './shapes';

/** The chords that the microphone chooses between. */
export const CHANGE_ENDS = ['from', 'to'] as const;
export type ChangeEnd = (typeof CHANGE_ENDS)[number];

export interface ChangeAttempt extends ChangeQuestion, Marked {
  frets: number[];
  secondsSpent: number;
  /** The last chord of this change that was strummed on the instrument. */
  strummed?: ChangeEnd;
}

export function secondsLeft({ seconds, secondsSpent }: ChangeAttempt): number {
  return Math.ceil(seconds - secondsSpent);
}

export function passTime(
  attempt: ChangeAttempt,
  seconds: number,
): ChangeAttempt {
  const secondsSpent = attempt.secondsSpent + seconds;
  return secondsSpent < attempt.seconds
    ? { ...attempt, secondsSpent }
    : {
        ...attempt,
        secondsSpent: attempt.seconds,
        frets: attempt.to.grip.frets,
        marks: [false],
      };
}

export function moveFinger(
  attempt: ChangeAttempt,
  position: Position,
  tuning: Strings,
): ChangeAttempt {
  const { chord } = attempt.to;
  const frets = tapShape({ chord, frets: attempt.frets }, position, tuning);
  return shapeFaults({ chord, frets }, tuning)
    ? { ...attempt, frets }
    : { ...attempt, frets, marks: [true] };
}

export function hearChord(
  attempt: ChangeAttempt,
  strummed: ChangeEnd,
): ChangeAttempt {
  return {
    ...attempt,
    strummed,
    marks: strummed === 'to' ? [true] : undefined,
  };
}

/** Null unless a change was made on the instrument. Time lost on a failed change counts. */
export function changesAMinute(attempts: ChangeAttempt[]): number | null {
  const made = attempts.filter(({ strummed }) => strummed === 'to').length;
  const seconds = sum(attempts.map(({ secondsSpent }) => secondsSpent));
  return made > 0 ? Math.round((60 * made) / seconds) : null;
}
