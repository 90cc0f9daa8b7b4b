import { sequence } from '../range';
import { median } from '../statistics';
import { GOOD_SHARE } from './history';
import type { TimedQuestion } from './question';
import { CLOSE_MS, matchTaps, ON_TIME_MS, steadyLag } from './strokeMatch';
import { barSeconds, strokeSeconds } from './timedRound';

/** A median error within this is no tendency. */
const STEADY_MS = 20;
/** In a shorter bar, one stroke is too much of the pattern to forgive. */
const FEWEST_STROKES_TO_FORGIVE = 4;

export interface Playing {
  /** From the start of the player's first bar. Those on the count-in, or after the end, are no fault. */
  tapsMs: readonly number[];
  byMicrophone: boolean;
}

export interface JudgedStroke {
  verdict: 'onTime' | 'close' | 'miss';
  /** Negative is early. Null if nothing answered the stroke. */
  errorMs: number | null;
}

export interface JudgedBar {
  strokes: JudgedStroke[];
  extraTaps: number;
  correct: boolean;
  /** Correct only because the microphone may have misheard. */
  forgiven: boolean;
}

interface Tendency {
  lean:
    | 'unheard'
    | 'sparse'
    | 'strokeEarly'
    | 'strokeLate'
    | 'early'
    | 'late'
    | 'veryLate'
    | 'uneven'
    | 'steady';
  ms?: number;
}

export interface Judgement extends Tendency {
  bars: JudgedBar[];
}

/** The shortest stretch that the pattern repeats. A lag of that much cannot be told from none. */
function periodOf(question: TimedQuestion): { ms: number; strokes: number } {
  const struck = question.grid.slots.map(Boolean);
  const { length } = struck;
  const slots =
    sequence(length, 1).find(shift =>
      struck.every((stroke, i) => stroke === struck[(i + shift) % length]),
    ) ?? length;
  return {
    ms: (1000 * barSeconds(question) * slots) / length,
    strokes: struck.slice(0, slots).filter(Boolean).length,
  };
}

function judgeStroke(errorMs: number | null): JudgedStroke {
  const size = Math.abs(errorMs ?? Infinity);
  if (size > CLOSE_MS) {
    return { verdict: 'miss', errorMs };
  }
  return { verdict: size <= ON_TIME_MS ? 'onTime' : 'close', errorMs };
}

/** Read from the marks, so that the two agree. `strokesLate` is how far the whole run was displaced. */
function tendencyOf(bars: JudgedBar[], strokesLate: number): Tendency {
  const strokes = bars.flatMap(bar => bar.strokes);
  const errors = strokes.flatMap(({ errorMs }) => errorMs ?? []);
  if (errors.length < strokes.length / 2) {
    return { lean: errors.length === 0 ? 'unheard' : 'sparse' };
  }
  if (strokesLate !== 0) {
    return { lean: strokesLate > 0 ? 'strokeLate' : 'strokeEarly' };
  }
  const ms = median(errors);
  if (ms < -STEADY_MS) {
    return { lean: 'early', ms: -ms };
  }
  if (ms > STEADY_MS) {
    return { lean: ms > CLOSE_MS ? 'veryLate' : 'late', ms };
  }
  const right = bars.filter(bar => bar.correct).length;
  return { lean: right >= GOOD_SHARE * bars.length ? 'steady' : 'uneven' };
}

export function judgeStrokes(
  question: TimedQuestion,
  { tapsMs, byMicrophone }: Playing,
): Judgement {
  const targets = strokeSeconds(question, question.bars.length).map(
    seconds => 1000 * seconds,
  );
  const taps = [...tapsMs].sort((a, b) => a - b);
  const period = periodOf(question);
  const lag = steadyLag(targets, taps, period.ms);
  const fromNearest = lag - period.ms * Math.round(lag / period.ms);
  const answersOtherStroke =
    Math.abs(lag) > CLOSE_MS && Math.abs(fromNearest) <= CLOSE_MS;
  const matched = matchTaps(
    targets,
    taps,
    answersOtherStroke ? fromNearest : lag,
  );

  const strokes = matched.map((tap, target) =>
    judgeStroke(tap === null ? null : Math.round(taps[tap] - targets[target])),
  );
  const spare = taps.filter((_, tap) => !matched.includes(tap));
  const barMs = 1000 * barSeconds(question);
  const perBar = targets.length / question.bars.length;
  const allowance = byMicrophone && perBar >= FEWEST_STROKES_TO_FORGIVE ? 1 : 0;
  const bars = question.bars.map((_, bar): JudgedBar => {
    const own = strokes.slice(bar * perBar, (bar + 1) * perBar);
    const failed = own.filter(
      ({ verdict }) =>
        verdict === 'miss' || (verdict === 'close' && !question.closeCounts),
    ).length;
    const extraTaps = spare.filter(
      at => Math.floor((at + CLOSE_MS) / barMs) === bar,
    ).length;
    const correct = Math.max(failed, extraTaps) <= allowance;
    const forgiven = correct && failed + extraTaps > 0;
    return { strokes: own, extraTaps, correct, forgiven };
  });

  // A displaced run leaves a stroke unanswered at one end, and a tap to spare beyond the other.
  const displaced = (unanswered: number, end: number, side: number): number =>
    Number(
      period.strokes === 1 &&
        matched[unanswered] === null &&
        spare.some(
          at => Math.abs(at - targets[end] - side * period.ms) <= CLOSE_MS,
        ),
    );
  const last = targets.length - 1;
  const strokesLate = displaced(0, last, 1) - displaced(last, 0, -1);
  return { bars, ...tendencyOf(bars, strokesLate) };
}
