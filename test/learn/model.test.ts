import { LESSONS } from '../../content/lessons';
import { nextLesson } from '../../model/lessons/nextLesson';
import {
  parseTab,
  rowsOf,
  tabPerformance,
} from '../../model/lessons/tablature';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';

const plucksOf = tab =>
  [
    ...tabPerformance({ tab, bpm: 60, notesPerBeat: 2 }, TEMPLE_NATURAL).steps,
  ].map(({ plucks }) => plucks);

test('a slur or a slide changes the pitch without a pluck', () => {
  expect(
    plucksOf('2.0 ~2.3 2.3 /2.5').map(([{ midi, slurred }]) => [midi, slurred]),
  ).toEqual([
    [69, false],
    [72, true],
    [72, false],
    [74, true],
  ]);
});

test('a whole shape is strummed: down on the beat, and up after it', () => {
  const [down, up] = plucksOf('[00005] [00003]');
  expect([down[0].midi, down.at(-1).midi]).toEqual([67, 81]);
  expect([up[0].midi, up.at(-1).midi]).toEqual([79, 67]);
});

test('tablature breaks into rows only at bar lines', () => {
  const bars = parseTab('1.0 - | 2.0 - | 3.0 - - - - - | 4.0 -');
  expect(rowsOf(bars, 5).map(row => row.map(bar => bar.length))).toEqual([
    [2, 2],
    [6],
    [2],
  ]);
});

test.each([
  ['nothing', [], 'strings-and-courses'],
  ['a lesson in a later course', ['e7', 'saya'], 'tinku'],
  ['a lesson gone back to', ['saya', 'f-major', 'e7'], 'g-and-g7'],
  ['the end of a course', ['first-huayno'], 'chasquido'],
  [
    'the last lesson',
    ['strings-and-courses', 'arrange-and-record'],
    'tuning-safely',
  ],
  ['a lesson that this version lacks', ['e7', 'unknown'], 'f-major'],
  ['everything', LESSONS.map(({ id }) => id), undefined],
])('Continue, after completing %s', (_, ids, wanted) => {
  const progress = ids.map((lessonId, i) => ({
    lessonId,
    completedAt: new Date(1000 * i).toISOString(),
  }));
  expect(nextLesson(LESSONS, progress.reverse())?.id).toBe(wanted);
});
