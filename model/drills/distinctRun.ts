import { QUESTION_COUNT, type Level } from '../records/progress';

/** Draws values until it has enough, none the same as the one before. */
export function distinctRun<Value>(
  draw: () => Value,
  count: number = QUESTION_COUNT,
): Value[] {
  const values: Value[] = [];
  while (values.length < count) {
    const next = draw();
    if (JSON.stringify(next) !== JSON.stringify(values.at(-1))) {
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
