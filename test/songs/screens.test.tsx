import { fireEvent, screen } from '@testing-library/react-native';
import { LESSONS } from '../../content/lessons';
import { NEW_SONG } from '../../model/records/songs';
import { press, settle, shows, startApp, type } from '../support/app';
import { fakePorts } from '../support/fakePorts';

const LUNA = {
  ...NEW_SONG,
  id: 'luna',
  title: 'Luna',
  bpm: 120,
  chart: 'A:\n| Am | Cadd9 |\nB:\n| E7 | Am |',
};

async function openLuna(stored = {}) {
  const app = await startApp(fakePorts({ ownSongs: [LUNA], ...stored }));
  await press('Songs', 'tab');
  await press(/^Luna/);
  return app;
}

/** The bar that is lit after each further second, which is a bar of Luna. */
async function barsHeard(count) {
  const heard = [];
  while (heard.length < count) {
    await settle(1000);
    heard.push(
      screen.getAllByTestId('bar').findIndex(bar => bar.props['aria-current']) +
        1,
    );
  }
  return heard.join(' ');
}

test('the editor says what is missing or unreadable, and never loses the text', async () => {
  const { storage } = await startApp();
  await press('Songs', 'tab');
  await press('New song');
  type('Tempo', 'fast');
  await press('Save');
  [
    'Give the song a title.',
    /^The tempo is a number/,
    'The chart needs at least one chord.',
  ].forEach(shows);

  const tooLong = 'Am '.repeat(6667);
  type('Title', '  Mi   canción ');
  type('Tempo', '95,6');
  type('Chart', tooLong);
  await press('Save');
  shows(/^A chart can have at most 20,000 characters/);
  await press('Back');
  await press('Cancel');
  expect(screen.getByLabelText('Chart')).toHaveDisplayValue(tooLong);

  type('Chart', '| Am |\n| H7 | C |');
  await press('Save');
  expect(storage.record('ownSongs')).toMatchObject([
    { title: 'Mi canción', bpm: 96, chart: '| Am |\n| H7 | C |' },
  ]);
  ['Line 2: cannot read “H7”.', 'Play along'].forEach(shows);
});

test('an own song is edited, shared, and deleted after asking, with its star', async () => {
  const { storage, system } = await openLuna();
  shows('Cadd9 is played with the nearest grip, C.');
  await press('Favourite: Luna', 'checkbox');
  await press('Copy, share or edit');
  await press('Edit');
  type('Chart', 'Em B7');
  await press('Save');
  await press('Copy, share or edit');
  await press('Share as text');
  expect(system.shareText).toHaveBeenCalledWith(
    'Luna',
    'Title: Luna\nStrum: Huayno\nTempo: 120\n\nEm B7',
  );

  await press('Copy, share or edit');
  await press('Delete Luna');
  expect(storage.record('ownSongs')).toHaveLength(1);
  await press('Yes, delete');
  expect([storage.record('ownSongs'), storage.record('favourites')]).toEqual([
    [],
    [],
  ]);
  shows('New song');
});

test('a song starts from any bar after a visible count, and a diagram does not stop it', async () => {
  const { storage } = await openLuna();
  await press('Bar 2, Cadd9');
  await press('Play from here');
  await settle(1500);
  expect(screen.getByLabelText('Count-in')).toBeOnTheScreen();
  expect(await barsHeard(1)).toBe('2');
  await press('Fingerings of Am');
  await press('Fingering 2', 'radio');
  fireEvent.press(screen.getByTestId('diagram'));
  await press('Close');
  expect(await barsHeard(3)).toBe('3 4 0');
  shows('Play along');
  await press('Fingerings of Am');
  expect(screen.getByRole('radio', { name: 'Fingering 2' })).toBeChecked();
  expect(Object.keys(storage.record('songPrefs')[0].grips)).toHaveLength(1);
});

test('a section loops, on the stand too, and the screen stays awake only while a song is open', async () => {
  const { system, storage } = await openLuna();
  expect(system.awake).toBe(true);
  await press('Loop', 'switch');
  await press('B · 3–4', 'radio');
  await press('Stand');
  await press('Increase Type size');
  expect([system.awake, storage.record('settings').standTypeSize]).toEqual([
    true,
    40,
  ]);
  await press('Play along');
  await settle(1500);
  expect(await barsHeard(4)).toBe('3 4 3 4');
  await press('Back');
  await press('Back');
  expect(system.awake).toBe(false);
});

test('a lesson opens its song in its own key and tempo, and nothing done there is saved', async () => {
  const songPrefs = [
    { songId: 'dos-palomitas', transpose: 3, capo: 1, tempoPct: 120 },
  ];
  const lessonProgress = LESSONS.slice(
    0,
    LESSONS.findIndex(({ id }) => id === 'first-huayno'),
  ).map(({ id }) => ({
    lessonId: id,
    completedAt: '2027-01-02T12:00:00.000Z',
  }));
  const { storage } = await startApp(fakePorts({ songPrefs, lessonProgress }));
  await press('Learn', 'tab');
  await press(/^Continue/);
  await press('Dos palomitas');
  await press('Tempo: 75%');
  await press('Increase Tempo');
  for (const setting of ['Key: Am', 'Capo: No', 'Tempo: 80%']) {
    expect(screen.getByLabelText(setting)).toBeOnTheScreen();
  }
  expect(storage.record('songPrefs')).toEqual(songPrefs);
});
