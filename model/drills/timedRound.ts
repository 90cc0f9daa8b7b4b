import {
  COUNT_IN,
  fixedPerformance,
  type Performance,
  type Step,
} from '../playback/performance';
import { beatsOf, clickBar, clickOn, strumBar } from '../playback/rhythm';
import { sequence } from '../range';
import type { TimedQuestion } from './question';

export const DEMONSTRATION = -2;
/** Time for the last stroke to arrive, however late the device reports it. */
const TAIL_SECONDS = { taps: 0.7, microphone: 1.1 };
const LONGEST_ECHO_SECONDS = 0.5;

const DEMONSTRATION_BARS = { pulse: 0, echo: 1, strum: 2 };

export function barSeconds({ grid, bpm }: TimedQuestion): number {
  return (60 * beatsOf(grid)) / bpm;
}

/** From the round's start to the player's first bar. */
export function leadSeconds(question: TimedQuestion): number {
  return (DEMONSTRATION_BARS[question.prompt] + 1) * barSeconds(question);
}

/** A demonstration, a bar of count-in, then the player's bars: silent ones for the microphone, which would hear the app as strokes. */
export function roundPerformance(
  { prompt, grid, bpm, bars }: TimedQuestion,
  notes: readonly number[],
  byMicrophone: boolean = false,
): Performance {
  const beats = beatsOf(grid);
  const play = (backing: TimedQuestion['bars'][number], bar: number): Step[] =>
    [...strumBar(grid, { bar, beats, voicings: [notes] }, () => bpm)].map(
      (step, slot) => ({
        ...step,
        plucks: backing === 'pattern' ? step.plucks : undefined,
        click:
          backing !== 'nothing' && slot % grid.slotsPerBeat === 0
            ? clickOn(slot)
            : undefined,
      }),
    );
  return fixedPerformance([
    ...sequence(DEMONSTRATION_BARS[prompt]).flatMap(() =>
      play('pattern', DEMONSTRATION),
    ),
    ...clickBar(COUNT_IN, beats, bpm).map(step => ({ ...step, damp: true })),
    ...bars.flatMap((backing, bar) =>
      play(byMicrophone ? 'nothing' : backing, bar),
    ),
    { seconds: TAIL_SECONDS[byMicrophone ? 'microphone' : 'taps'] },
  ]);
}

/** When each stroke of this many bars falls due. */
export function strokeSeconds(question: TimedQuestion, bars: number): number[] {
  const { slots } = question.grid;
  return sequence(bars * slots.length)
    .filter(slot => slots[slot % slots.length])
    .map(slot => (barSeconds(question) * slot) / slots.length);
}

/**
 * The delay from speaker to microphone, read off the demonstration. Null if the
 * microphone did not hear most of it, as with headphones.
 */
function echoSeconds(
  question: TimedQuestion,
  heard: readonly number[],
): number | null {
  const played = strokeSeconds(question, DEMONSTRATION_BARS[question.prompt]);
  const heardAfter = (delay: number): number =>
    played.filter(time =>
      heard.some(each => Math.abs(each - time - delay) < 0.03),
    ).length;
  const [best] = heard
    .filter(delay => delay < LONGEST_ECHO_SECONDS)
    .sort((a, b) => heardAfter(b) - heardAfter(a) || a - b);
  return best !== undefined && heardAfter(best) >= 0.75 * played.length
    ? best
    : null;
}

/** Strokes timed from the round's start, as ms from the player's first bar, less the device's delay. */
export function playedMs(
  question: TimedQuestion,
  strokes: readonly number[],
  { byMicrophone, tapDelayMs }: { byMicrophone: boolean; tapDelayMs: number },
): number[] {
  const echo = byMicrophone ? echoSeconds(question, strokes) : null;
  const start = leadSeconds(question) + (echo ?? tapDelayMs / 1000);
  return strokes.map(seconds => 1000 * (seconds - start));
}
