import { NoteListener } from '../../model/hearing/NoteListener';
import { sequence } from '../../model/range';
import { Scene } from '../support/signals';
import { strum } from './strum';

const COURSES_OF_C = [
  [67, 67],
  [72, 72],
  [64, 76],
  [72, 72],
  [76, 76],
];

function heard(scene, how = 'hearPluck') {
  const listener = new NoteListener(440);
  return scene.frames().flatMap(frame => listener[how](frame) ?? []);
}

/** Each course in turn, as a pair 6 cents apart, while the others ring on. */
function pluckCourses(shapes = {}, gap = 1) {
  const scene = new Scene(5 * gap + 1.5);
  COURSES_OF_C.forEach(([first, second], i) =>
    strum(scene, 0.5 + gap * i, [first, second + 0.06], {
      sweep: 0.01,
      dbfs: -24,
      seconds: 4,
      dbPerSecond: 25,
      ...shapes[i],
    }),
  );
  return scene;
}

test.each([0.6, 1.5])(
  'courses plucked %d s apart are each named once, the octave course by its lower note',
  gap => {
    expect(heard(pluckCourses({}, gap))).toEqual([67, 72, 64, 72, 76]);
  },
);

test('a course that thuds is dead, and gives no note', () => {
  const thud = { dbPerSecond: 500 };
  const scene = pluckCourses({ 0: thud, 3: thud, 4: thud });
  expect(heard(scene)).toEqual(['dead', 72, 64, 'dead', 'dead']);
  expect(heard(scene, 'hear')).toEqual([72, 64]);
});

test('a nail’s click just before a note is no dead course', () => {
  expect(heard(pluckCourses().noise(1.35, 0.01, -25))).toEqual([
    67, 72, 64, 72, 76,
  ]);
});

test('a pair that beats is one pluck', () => {
  const scene = strum(new Scene(4), 0.5, [69, 69.05], {
    dbfs: -24,
    seconds: 4,
    dbPerSecond: 8,
  });
  expect(heard(scene)).toEqual([69]);
});

test('talk is neither a note nor a dead course', () => {
  expect(heard(new Scene(10).speech(0, 10, -35))).toEqual([]);
});

test('a pluck 15 dB softer than the last is named', () => {
  const soft = { dbfs: -39 };
  expect(heard(pluckCourses({ 1: soft, 4: soft }))).toEqual([
    67, 72, 64, 72, 76,
  ]);
});

test('a dead course is not taken for its unison, which still rings', () => {
  const scene = pluckCourses({ 2: { dbPerSecond: 6 }, 4: { seconds: 0.03 } });
  expect(heard(scene)).toEqual([67, 72, 64, 72, 'dead']);
});

test('a hand that stops the strings is no dead course', () => {
  const scene = strum(new Scene(3), 0.5, [69], {
    dbfs: -20,
    dbPerSecond: 15,
    seconds: 1,
  });
  expect(heard(scene.noise(1.49, 0.02, -35))).toEqual([69]);
});

test('every note from a ronroco’s lowest to E6 is named, those at the click’s pitch too', () => {
  const notes = sequence(37, 52);
  const scene = new Scene(0.7 * notes.length + 0.5);
  notes.forEach((note, i) =>
    scene.pluck(0.5 + 0.7 * i, note, {
      partials: [0.5, 1, 0.3],
      dbPerSecond: 40,
    }),
  );
  expect(heard(scene)).toEqual(notes);
});
