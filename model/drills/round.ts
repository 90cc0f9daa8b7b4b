import type { Position } from '../theory/neck';
import type { Strings } from '../theory/tuning';
import {
  hearChord,
  moveFinger,
  passTime,
  type ChangeAttempt,
  type ChangeEnd,
} from './changeAttempt';
import { hearNote, tapNote, type NotesAttempt } from './notesAttempt';
import type {
  ChoiceQuestion,
  Marked,
  Question,
  TimedQuestion,
} from './question';
import { judgeStrokes, type Judgement, type Playing } from './timedScore';

export type ChoiceAttempt = ChoiceQuestion & Marked & { chosen?: number };
export type TimedAttempt = TimedQuestion & Marked & { judgement?: Judgement };

/** A question, with what the player has done about it so far. */
export type Attempt =
  ChoiceAttempt | NotesAttempt | ChangeAttempt | TimedAttempt;

export interface Round {
  questions: Question[];
  /** The one that the questions were made for. */
  tuning: Strings;
  done: Attempt[];
  /** Null once the player has gone on from the last question. */
  current: Attempt | null;
}

/** Something that the player does, or time passing. */
export type Move =
  | { type: 'choose'; option: number }
  | { type: 'tap'; position: Position }
  | { type: 'pluck'; note: number }
  | { type: 'strum'; chord: ChangeEnd }
  | { type: 'wait'; seconds: number }
  | ({ type: 'play' } & Playing)
  | { type: 'next' };

function attemptAt(question: Question | undefined): Attempt | null {
  switch (question?.kind) {
    case 'notes':
      return { ...question, found: [] };
    case 'change':
      return { ...question, frets: question.from.grip.frets, secondsSpent: 0 };
    default:
      return question ?? null;
  }
}

export function startRound(questions: Question[], tuning: Strings): Round {
  return { questions, tuning, done: [], current: attemptAt(questions[0]) };
}

function answer(attempt: Attempt, move: Move, tuning: Strings): Attempt {
  const { kind } = attempt;
  if (kind === 'choice' && move.type === 'choose') {
    const { option } = move;
    return { ...attempt, chosen: option, marks: [option === attempt.answer] };
  }
  if (kind === 'notes' && move.type === 'tap') {
    return tapNote(attempt, move.position, tuning.midi);
  }
  if (kind === 'notes' && move.type === 'pluck') {
    return hearNote(attempt, move.note, tuning.midi);
  }
  if (kind === 'change' && move.type === 'tap') {
    return moveFinger(attempt, move.position, tuning);
  }
  if (kind === 'change' && move.type === 'strum') {
    return hearChord(attempt, move.chord);
  }
  if (kind === 'change' && move.type === 'wait') {
    return passTime(attempt, move.seconds);
  }
  if (kind === 'timed' && move.type === 'play') {
    const judgement = judgeStrokes(attempt, move);
    const marks = judgement.bars.map(bar => bar.correct);
    return { ...attempt, judgement, marks };
  }
  return attempt;
}

/** On the instrument, the clock waits for the chord that the first change starts from. */
export function awaitsFirstStrum({ done, current }: Round): boolean {
  return (
    done.length === 0 &&
    current?.kind === 'change' &&
    !current.strummed &&
    !current.marks
  );
}

/** An answer is final. Strumming the chord on show goes on, even late, since both hands are busy. */
export function afterMove(round: Round, move: Move): Round {
  const { questions, tuning, current } = round;
  const reachesChord = move.type === 'strum' && move.chord === 'to';
  if (!current || (reachesChord && awaitsFirstStrum(round))) {
    return round;
  }
  const attempt = current.marks ? current : answer(current, move, tuning);
  if (attempt.marks && (move.type === 'next' || reachesChord)) {
    const done = [...round.done, attempt];
    return { ...round, done, current: attemptAt(questions[done.length]) };
  }
  return attempt === current ? round : { ...round, current: attempt };
}

export function marksOf({ done, current }: Round): boolean[] {
  return [...done, current].flatMap(attempt => attempt?.marks ?? []);
}

/** Null until the last question is answered. */
export function scoreOf(round: Round): number | null {
  const answered = round.done.length + (round.current?.marks ? 1 : 0);
  return answered > 0 && answered === round.questions.length
    ? marksOf(round).filter(Boolean).length
    : null;
}
