import { screen, within } from '@testing-library/react-native';
import { byId } from '../content/byId';
import { LESSONS } from '../content/lessons';
import { SONGS } from '../content/songs';
import { checkLesson } from '../scripts/content/checkLesson';
import { checkSongs } from '../scripts/content/checkSongs';
import { press, settle, shows, startApp } from './support/app';
import { fakePorts } from './support/fakePorts';
import { measureHz } from './support/measure';

const spoiled = (item, from, to) =>
  JSON.parse(JSON.stringify(item).replace(from, to));
const inDiagram = words =>
  within(screen.getByTestId('diagram')).queryAllByText(words, {
    includeHiddenElements: true,
  }).length;

async function openLesson(title, settings = {}) {
  const app = await startApp(fakePorts({ settings }));
  await press('Learn', 'tab');
  await press(/First steps/);
  await press(new RegExp(`^${title}`));
  return app;
}

test.each([
  ['course 5, fret 1', 'course 5, fret 3', 'no diagram has'],
  ['a 60 BPM', 'a 70 BPM', 'different numbers'],
  ['Am Am E7', 'Am G E7', 'played but not shown'],
  ['"shape":"E7"', '"shape":"H7"', 'Unknown chord'],
])('the build refuses a lesson with %j changed to %j', (from, to, reason) => {
  expect(() => checkLesson(spoiled(byId(LESSONS, 'e7'), from, to))).toThrow(
    reason,
  );
});

test.each([
  ['["Em"]', '["Em","G","C"]', 'do not fit'],
  ['"rhythmId":"huayno"', '"rhythmId":"polka"', 'polka'],
])('the build refuses a song with %s changed to %s', (from, to, reason) => {
  expect(() => checkSongs([spoiled(SONGS[0], from, to)])).toThrow(reason);
});

test('chromatic mode keeps the diagram and swaps its finger number for note names', async () => {
  await openLesson('Reading a diagram');
  expect([inDiagram('2'), inDiagram('A')]).toEqual([1, 0]);
  await openLesson('Reading a diagram', { chromatic: true });
  expect([
    inDiagram('2'),
    inDiagram('A'),
    inDiagram('C'),
    inDiagram('E'),
  ]).toEqual([0, 2, 1, 2]);
});

test('on a ronroco a lesson keeps its shape, names its sound and drills that shape', async () => {
  await openLesson('Reading a diagram', { tuningId: 'ronroco-argentine' });
  expect(
    screen.getByLabelText('Play Am. Middle finger: course 5, fret 2.'),
  ).toBeOnTheScreen();
  shows('sounds as Em');
  await press('Shape drill');
  shows('Form Em');
});

test('an example plays its tablature and stops when the page is turned', async () => {
  const { sound } = await openLesson('Ten strings');
  await press(/^Listen/);
  await settle(2500);
  await press('Next');
  const wanted = [392, 392, 523, 523, 330, 659];
  expect(
    sound
      .played()
      .map(({ buffer }, i) =>
        Math.round(measureHz(buffer.getChannelData(0), 48000, wanted[i])),
      ),
  ).toEqual(wanted);
  expect(sound.isSilentAfter()).toBe(true);
});

test('an exercise opens its song with the lesson’s shapes and tempo, and sets the metronome', async () => {
  await openLesson('Your first huayno', { tuningId: 'ronroco-argentine' });
  await press('Adiós pueblo de Ayacucho');
  shows('Transpose −5');
  shows('70%');
  await openLesson('Hold it');
  await press('Metronome');
  shows('60 BPM');
});
