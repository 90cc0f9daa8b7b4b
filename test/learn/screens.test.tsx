import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { LESSONS } from '../../content/lessons';
import fixture from '../fixtures/store-v1.json';
import { press, settle, shows, startApp } from '../support/app';
import { fakePorts } from '../support/fakePorts';
import { measureHz } from '../support/measure';

const DRAWN = { includeHiddenElements: true };
const inDiagram = words =>
  within(screen.getByTestId('diagram')).queryAllByText(words, DRAWN).length;
const completed = lessons =>
  lessons.map(({ id }) => ({
    lessonId: id,
    completedAt: '2026-01-01T00:00:00.000Z',
  }));

/** Reaches a lesson by Continue, with all before it complete. */
async function openLesson(id, settings = {}, stored = {}) {
  const lessonProgress = completed(
    LESSONS.slice(
      0,
      LESSONS.findIndex(lesson => lesson.id === id),
    ),
  );
  const app = await startApp(
    fakePorts({ settings, lessonProgress, ...stored }),
  );
  await press(/Learn|Aprender/, 'tab');
  await press(/^Continu/);
  await settle();
  return app;
}

/** The pitch near `hz` that sounded this long after the first note. */
function heardAt(sound, seconds, hz) {
  const from = sound.played()[0].startTime + seconds + 0.1;
  return Math.round(measureHz(sound.render(from, from + 0.25), 48000, hz));
}

test('chromatic mode keeps the diagram and swaps its finger number for note names', async () => {
  await openLesson('reading-a-diagram');
  // One 2 is the course's number.
  expect([inDiagram('2'), inDiagram('A')]).toEqual([2, 0]);
  await openLesson('reading-a-diagram', { chromatic: true });
  expect([
    inDiagram('2'),
    inDiagram('A'),
    inDiagram('C'),
    inDiagram('E'),
  ]).toEqual([1, 2, 1, 2]);
});

test('on a ronroco a lesson keeps its shape, names its sound and drills that shape', async () => {
  await openLesson('reading-a-diagram', { tuningId: 'ronroco-argentine' });
  expect(
    screen.getByLabelText('Play Am. Middle finger: course 5, fret 2.'),
  ).toBeOnTheScreen();
  shows('sounds as Em');
  await press('Shape drill');
  shows('Form Em');
});

test('a lesson’s diagram opens Check my chord', async () => {
  await openLesson('e7');
  await press('Check my chord: E7');
  shows(/^Pluck course \d/);
});

test('in a tuning with other intervals a lesson keeps its shape, and says that it does not suit', async () => {
  await openLesson(
    'reading-a-diagram',
    { tuningId: fixture['clavija.settings.v1'].tuningId },
    { customTunings: fixture['clavija.customTunings.v1'] },
  );
  shows(/do not suit this tuning/);
  expect(screen.queryByText('Check my chord')).toBeNull();
  expect(
    screen.getByLabelText('Play Am. Middle finger: course 5, fret 2.'),
  ).toBeOnTheScreen();
});

test('a ronroco in its own tuning is not sent to a charango’s pitches', async () => {
  const [own] = fixture['clavija.customTunings.v1'];
  const ronroco = {
    ...own,
    baseId: 'ronroco-argentine',
    midi: own.midi.map(note => note - 5),
  };
  await openLesson('e7', { tuningId: own.id }, { customTunings: [ronroco] });
  shows(/retune to “Ronroco, Argentine”/);
});

test.each([
  ['es', null, 'Mi7 y la vuelta a la tónica', /^Mi7 es .* y La menor/],
  ['es', 'letter', 'E7 y la vuelta a la tónica', /^E7 es .* y A menor/],
  ['en', null, 'E7 and the way home', /^E7 is .* and A minor/],
  ['en', 'solfege', 'Mi7 and the way home', /^Mi7 is .* and La minor/],
])(
  'in %s with the notation %s, title, text and diagram agree',
  async (language, notation, title, text) => {
    await openLesson('e7', { language, notation });
    shows(title);
    shows(text);
    expect(screen.getAllByTestId('diagram')[0]).toHaveAccessibleName(
      new RegExp(` ${title.split(' ')[0]}\\.`),
    );
  },
);

test('an example plays its notes and stops when the page is turned', async () => {
  const { sound } = await openLesson('strings-and-courses');
  await press('Listen');
  await settle(2500);
  await press('Next');
  expect([
    heardAt(sound, 0, 390),
    heardAt(sound, 1, 520),
    heardAt(sound, 2, 328),
  ]).toEqual([392, 523, 330]);
  expect(sound.isSilentAfter()).toBe(true);
});

test('an example plays at half speed, and goes round until Loop is turned off', async () => {
  const { sound } = await openLesson('strings-and-courses');
  await press('Speed: 100%');
  await press('Speed: 75%');
  shows('30 BPM');
  await press('Listen');
  await press('Loop', 'switch');
  await settle(13_000);
  expect([heardAt(sound, 2, 520), heardAt(sound, 12, 390)]).toEqual([523, 392]);
  shows('Stop');
  await press('Loop', 'switch');
  await settle(13_000);
  shows('Listen');
});

test.each(['six-eight', 'bailecito', 'zamba-and-chacarera'])(
  'the grid of %s counts to six',
  async id => {
    await openLesson(id);
    const counts = within(screen.getAllByLabelText(/^Strum:/)[0]).getAllByText(
      /\d/,
    );
    expect(counts.map(count => count.props.children)).toEqual([
      1, 2, 3, 4, 5, 6,
    ]);
  },
);

test.each([false, true])(
  'a drawing is mirrored if left-handed mode is %s',
  async leftHanded => {
    await openLesson('reading-a-diagram', { leftHanded });
    const hand = within(screen.getByLabelText(/^The hand that presses/));
    const [index, little] = ['1', '4'].map(
      finger =>
        StyleSheet.flatten(hand.getByText(finger, DRAWN).props.style).left,
    );
    expect(index > little).toBe(leftHanded);
  },
);

test('a lesson gives its course and number, and Continue moves on once it is complete', async () => {
  await openLesson('repique');
  shows('Strums and rhythms · Lesson 3 of 12');
  await press('Mark complete');
  await press('Back');
  shows('Saya and caporal');
  shows('3/12');
});

test('with every lesson complete, Learn says so in place of Continue', async () => {
  await openLesson('arrange-and-record');
  await press('Mark complete');
  await press('Back');
  shows('All four courses complete');
  expect(screen.queryByText('Continue')).toBeNull();
});

test('lessons completed in the first release stay completed', async () => {
  await startApp(
    fakePorts({ lessonProgress: fixture['clavija.lessonProgress.v1'] }),
  );
  await press('Learn', 'tab');
  await press(/First steps/);
  expect(
    screen.getByRole('button', { name: /^Hold it and strum/ }),
  ).toHaveTextContent(/Lesson 3 · Completed/);
});

test('an exercise opens its song with the lesson’s shapes and tempo', async () => {
  await openLesson('first-huayno', { tuningId: 'ronroco-argentine' });
  await press('Dos palomitas');
  expect(screen.getByLabelText('Key: Em')).toBeOnTheScreen();
  shows(/75%/);
});

test.each([
  ['tuning-safely', 'Tuner', /Pluck string 1/],
  ['hold-and-strum', 'Metronome', /^60( BPM)?$/],
  ['major-and-minor-scales', 'Scales', /A harmonic minor/],
])(
  'the exercise of %s opens %s as its text asks',
  async (id, button, words) => {
    await openLesson(id);
    await press(button);
    shows(words);
  },
);

test('a lesson’s metronome clicks plain beats, whatever subdivision was stored', async () => {
  await openLesson('hold-and-strum', {
    metronome: { bpm: 60, meter: '2/4', accent: true, subdivision: 4 },
  });
  await press('Metronome');
  expect(screen.getByRole('radio', { name: '1' })).toBeChecked();
});
