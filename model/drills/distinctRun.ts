import { QUESTION_COUNT, type Level } from '../records/progress';

/** A player's own tuning may leave only one value to draw. */
const MOST_REDRAWS = 1000;

/** Draws values until it has enough, none the same as the one before. */
export function distinctRun<Value>(
  draw: () => Value,
  count: number = QUESTION_COUNT,
): Value[] {
  const values: Value[] = [];
  for (let draws = 0; values.length < count; draws++) {
    const next = draw();
    if (
      draws > MOST_REDRAWS ||
      JSON.stringify(next) !== JSON.stringify(values.at(-1))
    ) {
      values.push(next);
    }
  }
  return values;
}

export function byLevel<Value>(
  level: Level,
  ...choices: [Value, Value, Value]
): Value {
  return choices[level - 1];
}
