import { parseGrid } from '../playback/rhythm';
import { pick } from '../random';
import { sequence } from '../range';
import { QUESTION_COUNT } from '../records/progress';
import { byLevel, distinctRun } from './distinctRun';
import type { DrillSetup, TimedQuestion } from './question';

export const STRUM_BPM_RANGE = { min: 40, max: 200 };

export function timingQuestions({
  level,
  random,
}: DrillSetup): TimedQuestion[] {
  const bars = sequence(QUESTION_COUNT).map(bar =>
    byLevel(level, true, bar % 3 < 2, bar % 4 === 0) ? 'click' : 'nothing',
  );
  return [
    {
      kind: 'timed',
      prompt: 'pulse',
      grid: parseGrid('D D D D'),
      bpm: pick([80, 90, 100], random),
      bars,
      closeCounts: level < 3,
    },
  ];
}

export function rhythmQuestions({
  level,
  random,
}: DrillSetup): TimedQuestion[] {
  const cells = byLevel(
    level,
    ['D.', 'DU'],
    ['D...', 'D.U.', 'D.DU', '....'],
    ['D.U.', 'D.DU', 'DUD.', 'D..U', '..U.', 'DU.U'],
  );
  const opening = cells.filter(cell => cell.startsWith('D'));
  const bar = (): string =>
    [opening, cells, cells].map(choices => pick(choices, random)).join(' ');
  return distinctRun(bar).map(text => ({
    kind: 'timed',
    prompt: 'echo',
    grid: parseGrid(text),
    bpm: byLevel(level, 80, 72, 76),
    bars: ['click'],
    closeCounts: level < 3,
  }));
}

export function strumQuestions({ level, strum }: DrillSetup): TimedQuestion[] {
  const backing = level === 1 ? 'pattern' : 'click';
  return [
    {
      kind: 'timed',
      prompt: 'strum',
      ...strum,
      bars: Array(QUESTION_COUNT).fill(backing),
      leadsStrokes: level === 1,
      closeCounts: level < 3,
    },
  ];
}
