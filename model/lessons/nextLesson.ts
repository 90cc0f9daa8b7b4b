import type { LessonProgress } from '../records/progress';
import type { Lesson } from './lesson';

/** The first lesson still to do after the one completed last, and then any that was skipped. */
export function nextLesson(
  lessons: Lesson[],
  progress: LessonProgress[],
): Lesson | undefined {
  const times = new Map(
    progress.map(({ lessonId, completedAt }) => [
      lessonId,
      Date.parse(completedAt),
    ]),
  );
  const completed = lessons.map(({ id }) => times.get(id) ?? -Infinity);
  const last = completed.lastIndexOf(Math.max(...completed));
  return [...lessons.slice(last + 1), ...lessons].find(
    ({ id }) => !times.has(id),
  );
}
