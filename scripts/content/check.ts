import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import courses from '../../content/courses.json';
import { DRILLS } from '../../content/drillList';
import { LESSONS } from '../../content/lessons';
import { SONGS } from '../../content/songs';
import { TUNINGS } from '../../content/tuningList';
import { QUESTIONS } from '../../model/drills';
import chords from '../../model/theory/grips/chords.json';
import { checkSongs } from './checkSongs';
import { CHORDS_FILE, chordTable } from './chordTable';
import { checkLessons } from './lessons/checkLessons';

const COUNTS: [name: string, items: { id: string }[], count: number][] = [
  ['tunings', TUNINGS, 9],
  ['chords', chords, 168],
  ['songs', SONGS, 37],
  ['courses', courses, 4],
  ['lessons', LESSONS, 46],
  ['drills', DRILLS, 10],
];

for (const [name, items, count] of COUNTS) {
  assert.deepEqual(
    [items.length, new Set(items.map(({ id }) => id)).size],
    [count, count],
    `There must be ${count} different ${name}`,
  );
}
assert(
  chords.every(({ fingerings }) => [1, 2, 3].includes(fingerings.length)),
  'Each chord needs 1-3 fingerings',
);
assert.deepEqual(
  DRILLS.map(({ kind }) => kind),
  Object.keys(QUESTIONS),
);
assert.deepEqual(
  LESSONS.map(({ courseId, order, id }) => [courseId, order, id]),
  courses.flatMap(course =>
    course.lessonIds.map((id, i) => [course.id, i + 1, id]),
  ),
);
checkSongs(SONGS);
checkLessons(LESSONS);
assert(
  readFileSync(CHORDS_FILE, 'utf8') === chordTable(),
  `${CHORDS_FILE} is stale: run npm run chords`,
);

console.log(COUNTS.map(([name, , count]) => `${count} ${name}`).join(', '));
