import assert from 'node:assert/strict';
import { DRAWINGS } from '../../../content/drawings';
import type { Lesson } from '../../../model/lessons/lesson';
import { checkExamples } from './checkExamples';
import { checkOrder } from './checkOrder';
import { checkTasks } from './checkTasks';
import { checkWording } from './checkWording';
import { examplesOf, shapeOf, shownChords } from './parts';

function checkBlocks(lesson: Lesson): void {
  const { id, blocks } = lesson;
  for (const needed of ['text', 'audio', 'exercise']) {
    assert(
      blocks.some(({ kind }) => kind === needed),
      `${id}: no ${needed}`,
    );
  }
  assert(
    blocks.every(
      ({ kind, value }) => kind !== 'drawing' || DRAWINGS[value]?.caption,
    ),
    `${id}: no such drawing`,
  );
  assert(shownChords(lesson).every(shapeOf), `${id}: no such fingering`);
}

export function checkLessons(lessons: Lesson[]): void {
  for (const lesson of lessons) {
    checkBlocks(lesson);
    checkWording(lesson);
    checkExamples(lesson);
    checkTasks(lesson);
  }
  checkOrder(lessons);
  assert(
    lessons.flatMap(examplesOf).some(example => 'tuneOf' in example),
    'No lesson teaches a whole melody',
  );
}
