import { screen, within } from '@testing-library/react-native';
import { openFromMore, press, settle, shows, startApp } from '../support/app';
import { fakePorts } from '../support/fakePorts';

test('a tuning of the player’s own uses its original’s shapes, says so, and a tap plays one', async () => {
  const customTunings = [
    {
      id: 'mine',
      name: 'Mío',
      baseId: 'ronroco-argentine',
      midi: Array(10).fill(60),
    },
  ];
  const { sound } = await startApp(
    fakePorts({ customTunings, settings: { tuningId: 'mine' } }),
  );
  await openFromMore('Chords');
  await press('E', 'radio');
  await press('Minor', 'radio');
  shows('Tuning: Ronroco, Argentine, which “Mío” was copied from');
  await press('Play Em. Middle finger: course 5, fret 2.');
  await settle(100);
  expect(sound.played()).toHaveLength(10);
});

test('left-handed mode mirrors barre and dots together', async () => {
  const sides = [];
  for (const leftHanded of [false, true]) {
    await startApp(fakePorts({ settings: { leftHanded } }));
    await openFromMore('Chords');
    await press('B', 'radio');
    const diagram = within(screen.getAllByTestId('diagram')[0]);
    const [from] = diagram.getByTestId('barre').props.d.match(/[\d.]+/);
    const { left, width } = diagram.getByText('3', {
      includeHiddenElements: true,
    }).props.style[1];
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
  await press('Course 5, fret 9');
  await press('Course 2, fret 10');
  await press('Check');
  shows('Correct');
  await press('Next');
  expect(screen.queryByText('Form C')).toBeNull();
});
