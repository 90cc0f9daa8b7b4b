import { fireEvent, screen } from '@testing-library/react-native';
import { TUNINGS } from '../../content/tuningList';
import { sequence } from '../../model/range';
import { TEMPLE_NATURAL, unsafeStrings } from '../../model/theory/tuning';
import { press, settle, shows, startApp, type } from '../support/app';
import { fakePorts } from '../support/fakePorts';
import { Scene } from '../support/signals';

const ticks = () => screen.queryAllByLabelText(/, tuned$/).length;
const allTuned = { tuned: Array(10).fill(true) };

test('the picker asks only before a change of instrument that raises the pitch', async () => {
  const { storage } = await startApp(fakePorts({ tunerSession: allTuned }));
  await press(/^Temple natural/);
  expect(screen.getAllByRole('radio')).toHaveLength(9);
  await press(/^Ronroco, Bolivian/, 'radio');
  expect(ticks()).toBe(0);
  await press(/^Ronroco, Bolivian/);
  await press(/^Temple natural/, 'radio');
  shows('Are you holding a charango?');
  expect(storage.record('settings').tuningId).toBe('ronroco-bolivian');
  await press('Yes, use it');
  expect(storage.record('settings').tuningId).toBe('natural');
});

test('a tuning is copied, changed, named, used, edited and deleted', async () => {
  const { hear, storage } = await startApp();
  await press(/^Temple natural/);
  await press('Copy Temple natural');
  await press('Increase String 1');
  await press('Increase String 1');
  shows('Too high for a charango: a string could snap.');
  type('Name', '  ');
  await press('Save');
  shows('The name cannot be blank.');
  await press('Back');
  await press('Cancel');
  type('Name', ' Kimsa {{temple}} ');
  await press('Save');
  await press(/^Kimsa {{temple}}/, 'radio');
  await hear(new Scene(1.6).pluck(0.3, 78));
  expect(screen.getByLabelText('String 1, F♯5, tuned')).toBeOnTheScreen();

  await press(/^Kimsa/);
  await press('Edit Kimsa {{temple}}');
  await press('Decrease String 1');
  await press('Save');
  expect(storage.record('tunerSession').tuned).not.toContain(true);
  await press(/^Edit Kimsa/);
  await press(/^Delete Kimsa/);
  await press(/^Yes, delete/);
  expect(storage.record('customTunings')).toEqual([]);
  expect(storage.record('settings').tuningId).toBe('natural');
});

test('no bundled tuning is unsafe, nor a swapped octave pair, but the thick string at E5 is', () => {
  expect(
    TUNINGS.flatMap(({ midi, instrument }) => unsafeStrings(midi, instrument)),
  ).toEqual([]);
  expect(
    unsafeStrings(TEMPLE_NATURAL.with(4, 76).with(5, 64), 'charango'),
  ).toEqual([]);
  expect(unsafeStrings(TEMPLE_NATURAL.with(4, 76), 'charango')).toEqual([4]);
});

test('each saved copy has a name of its own', async () => {
  const { storage } = await startApp();
  await press(/^Temple natural/);
  await press('Copy Temple natural');
  await press('Save');
  await press('New tuning');
  await press('Save');
  shows('Temple natural (copy)');
  shows('Temple natural (copy 2)');

  await press('New tuning');
  type('Name', ' temple  NATURAL (copy)');
  await press('Save');
  shows('Another tuning has this name.');
  expect(storage.record('customTunings')).toHaveLength(2);
});

test('tunings that were stored under one name can still be edited', async () => {
  const customTunings = sequence(2).map(i => ({
    id: `own-${i}`,
    name: 'Mine',
    baseId: 'natural',
    midi: TEMPLE_NATURAL,
  }));
  const { storage } = await startApp(fakePorts({ customTunings }));
  await press(/^Temple natural/);
  fireEvent.press(screen.getAllByLabelText('Edit Mine')[0]);
  await settle();
  await press('Decrease String 3');
  shows('was A4');
  await press('Save');
  expect(storage.record('customTunings')[1].midi[2]).toBe(68);
});
