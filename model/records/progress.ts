import * as v from 'valibot';
import { UNKNOWN_MOMENT, id, moment, wholeNumber } from './fields';
import { recordList } from './RecordType';

export const QUESTION_COUNT = 10;
export const LEVELS = [1, 2, 3] as const;
export type Level = (typeof LEVELS)[number];

const lesson = v.object({ lessonId: id, completedAt: moment });
const drillResult = v.object({
  id,
  drillId: id,
  difficulty: v.picklist(LEVELS),
  score: wholeNumber({ min: 0, max: QUESTION_COUNT }),
  total: v.literal(QUESTION_COUNT),
  at: moment,
});

export type LessonProgress = v.InferOutput<typeof lesson>;
export type DrillResult = v.InferOutput<typeof drillResult>;

export const lessonProgress = recordList(lesson, 'lessonId', {
  completedAt: UNKNOWN_MOMENT,
});
export const drillResults = recordList(drillResult, 'id', {
  total: QUESTION_COUNT,
  at: UNKNOWN_MOMENT,
});
