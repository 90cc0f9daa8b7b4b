import { fireEvent, screen, within } from '@testing-library/react-native';
import { openFromMore, press, settle, shows, startApp } from '../support/app';
import { fakePorts } from '../support/fakePorts';
import { Scene } from '../support/signals';

function withOwnTuning(midi) {
  return fakePorts({
    customTunings: [{ id: 'mine', name: 'Mío', baseId: 'natural', midi }],
    settings: { tuningId: 'mine' },
  });
}

test('a tuning of the player’s own has its own grips, and a tap plays one', async () => {
  const { sound } = await startApp(
    withOwnTuning([76, 76, 69, 69, 64, 76, 73, 73, 67, 67]),
  );
  await openFromMore('Chords');
  await press('A', 'radio');
  shows('A, C♯, E · Tuning: Mío');
  await press('Play A. Index finger: course 5, fret 2.');
  await settle(100);
  expect(sound.played()).toHaveLength(10);
});

test('a course that cannot join the chord is crossed out, and the fingering view says so', async () => {
  await startApp(withOwnTuning([76, 76, 69, 69, 64, 76, 72, 72, 67, 68]));
  await openFromMore('Chords');
  expect(screen.getAllByTestId('muted')).toHaveLength(
    screen.getAllByTestId('diagram').length,
  );
  await press('Fingers for shape 1');
  shows('Courses 1, 4 ring open. Course 5: muted.');
});

test('a chord that the strings cannot sound says so', async () => {
  await startApp(withOwnTuning([60, 61, 60, 61, 60, 61, 60, 61, 60, 61]));
  await openFromMore('Chords');
  shows(/^This tuning has no grip for C\./);
});

test('left-handed mode mirrors barre and dots together', async () => {
  const sides = [];
  for (const leftHanded of [false, true]) {
    await startApp(fakePorts({ settings: { leftHanded } }));
    await openFromMore('Chords');
    await press('B', 'radio');
    const diagram = within(screen.getAllByTestId('diagram')[0]);
    const [from] = diagram.getByTestId('barre').props.d.match(/[\d.]+/);
    const { left, width } = diagram.getAllByText('3', {
      includeHiddenElements: true,
    })[0].props.style[1];
    sides.push(from - left - width / 2);
  }
  expect(sides[0]).toBeGreaterThan(50);
  expect(sides[1]).toBeCloseTo(-sides[0]);
});

test('the fingering view steps through the four fingers', async () => {
  await startApp();
  await openFromMore('Chords');
  await press('B', 'radio');
  await press('Fingers for shape 1');
  for (const step of [
    'Index finger: barre on fret 2, courses 1 to 3.',
    'Middle finger: course 4, fret 3.',
    'Ring finger: course 5, fret 4.',
  ]) {
    shows(step);
    await press('Next finger');
  }
  shows('Little finger: not used.');
});

test('the shape drill names missing and foreign notes, and takes any correct voicing', async () => {
  await startApp();
  await openFromMore('Chords', 'Shape drill');
  await press('Course 5, fret 2');
  await press('Check');
  shows('Missing: G. Not in the chord: A.');
  expect(
    screen.getAllByText(/^[×!]$/, { includeHiddenElements: true }),
  ).toHaveLength(2);
  await press('Course 5, fret 9');
  await press('Course 2, fret 10');
  await press('Check');
  shows('Correct');
  await press('Next');
  expect(screen.queryByText('Form C')).toBeNull();
});

test('a chord is checked a course at a time, and its faults can be mended', async () => {
  const { hear, microphone } = await startApp();
  await openFromMore('Chords', 'Check my chord');
  shows('Pluck course 5');
  await hear(
    new Scene(7)
      .pluck(1, 67)
      .noise(2.2, 0.03, -25)
      .pluck(3.4, 64)
      .pluck(3.41, 76)
      .pluck(4.6, 71)
      .pluck(5.8, 76),
  );
  shows(/^Course 4 is dead\. Course 2 sounds at fret 2, not at fret 3\. Press/);
  shows('Try course 4 again');
  await hear(new Scene(3).pluck(0.5, 72).pluck(1.8, 72));
  shows('Every course rings true');
  await press('Start again');
  shows('Pluck course 5');
  await press('Back');
  expect(microphone.onFrame).toBeNull();
});

test('a chord that is still ringing is not left for the check to hear', async () => {
  const { sound } = await startApp();
  await openFromMore('Chords');
  fireEvent.press(screen.getAllByTestId('diagram')[0]);
  await settle(1400);
  expect(sound.isSilentAfter()).toBe(false);
  await press('Check my chord');
  expect(sound.isSilentAfter()).toBe(true);
});

test('a check follows a change of tuning, and asks for the chord that it names', async () => {
  const { hear } = await startApp(
    withOwnTuning([76, 76, 69, 69, 64, 76, 73, 73, 67, 67]),
  );
  await openFromMore('Chords');
  await press('A', 'radio');
  await press('Check my chord');
  await press('Tune', 'tab');
  await press(/^Mío/);
  await press(/^Temple natural/, 'radio');
  await press('More', 'tab');
  const aMajor = new Scene(7);
  [69, 73, 64, 69, 76].forEach((midi, i) => aMajor.pluck(1 + 1.2 * i, midi));
  await hear(aMajor);
  shows('Every course rings true');
});

test('without the microphone, the check says how to go on', async () => {
  const ports = fakePorts();
  ports.microphone.access = 'denied';
  await startApp(ports);
  await openFromMore('Chords', 'Check my chord');
  shows('Microphone access is off');
  expect(screen.queryByText('Pluck course 5')).toBeNull();
});
