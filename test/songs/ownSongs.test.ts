import { RHYTHMS } from '../../content/rhythmList';
import { readSong, songOf } from '../../content/songbook';
import { SONGS } from '../../content/songs';
import retired from '../../content/songs/retired.json';
import { noteNames } from '../../formatters/notes';
import { chartText, headingOf, sharedText } from '../../formatters/songs';
import { createTranslator } from '../../locales';
import { AS_WRITTEN, NEW_SONG } from '../../model/records/songs';
import { shapesOf, writtenSettings } from '../../model/songs/arrangement';
import { draftOf, edited } from '../../model/songs/draft';
import { deleteOwnSong, saveOwnSong } from '../../slices/songs';
import fixture from '../fixtures/store-v1.json';
import { fakePorts } from '../support/fakePorts';
import { startServices, wait } from '../support/services';

const pasted = chart =>
  edited(draftOf({ ...NEW_SONG, id: 'new' }, RHYTHMS), { chart }, RHYTHMS);

test.each([
  ['en', 'letter', AS_WRITTEN],
  ['es', 'solfege', { transpose: 4, capo: 3 }],
])(
  'every song shared in %s with %s names pastes back as it was shown',
  (language, notation, settings) => {
    const { t } = createTranslator(language);
    const shown = (song, set) => {
      const { shapes, soundingKey } = shapesOf(song, set);
      const bars = song.bars.map(bar => [
        headingOf(bar, t) ?? Boolean(bar.phrase),
        bar.beats,
        bar.chords.map(symbol => shapes.get(symbol)),
      ]);
      return JSON.stringify([song.meter, soundingKey, set.capo, bars]);
    };
    for (const song of SONGS) {
      const copy = pasted(
        sharedText(
          song,
          chartText(song, settings, noteNames(t, notation), t),
          RHYTHMS,
          t,
        ),
      );
      expect(copy.fields).toMatchObject({
        title: song.title,
        rhythmId: song.rhythmId,
        tempo: String(song.bpm),
      });
      expect([copy.reading.problems, copy.song.passages]).toEqual([[], []]);
      expect(shown(copy.song, writtenSettings(copy.song))).toBe(
        shown(song, settings),
      );
    }
  },
);

test('an own song is shared as it was typed, with its fields overruling its text', () => {
  const own = {
    id: 'a',
    title: '**Am** | {x2}: <b>',
    rhythmId: 'vidala',
    bpm: 72,
    chart: '{title: Vieja}\nTempo: 200\nla    MI7\nSube la luna\n| ¿? |',
  };
  const { fields } = pasted(
    sharedText(songOf(own), own.chart, RHYTHMS, createTranslator('es').t),
  );
  expect(fields).toEqual({
    title: own.title,
    rhythmId: 'vidala',
    tempo: '72',
    chart: `Título: ${own.title}\nRasgueo: Vidala / yaraví\nTempo: 72\n\nla    MI7\nSube la luna\n| ¿? |`,
  });
});

test('a pasted title line and meter fill their fields once, and the player can overrule them', () => {
  const draft = pasted('Luna\n{time: 3/4}\n[Am]Sube');
  expect(draft.fields).toMatchObject({ title: 'Luna', rhythmId: 'pasillo' });
  const overruled = edited(draft, { title: 'Sol', rhythmId: 'cueca' }, RHYTHMS);
  expect(
    edited(overruled, { chart: `${draft.fields.chart} ya` }, RHYTHMS).fields,
  ).toMatchObject({ title: 'Sol', rhythmId: 'cueca' });
});

test('a pasted chart never replaces a title that the player typed', () => {
  const titled = edited(pasted(''), { title: 'La nuestra' }, RHYTHMS);
  expect(
    edited(titled, { chart: '{title: Luna}\nAm' }, RHYTHMS).fields.title,
  ).toBe('La nuestra');
});

test.each(['Noche de luna', 'Título: Noche de luna'])(
  '%j, typed above a chart and rubbed out, leaves the whole title',
  line => {
    const typing = [...line].map((_, at) => line.slice(0, at + 1));
    const { fields } = [...typing, ...[...typing].reverse(), ''].reduce(
      (draft, part) => edited(draft, { chart: `${part}\n| Am |` }, RHYTHMS),
      pasted('| Am |'),
    );
    expect(fields.title).toBe('Noche de luna');
  },
);

test('a new capo line overrules the saved capo and keeps the tempo', async () => {
  const own = { ...NEW_SONG, id: 'a', title: 'A', chart: 'Am' };
  const { store } = await startServices(
    fakePorts({
      ownSongs: [own],
      songPrefs: [{ ...AS_WRITTEN, songId: 'a', tempoPct: 80 }],
    }),
  );
  store.dispatch(saveOwnSong({ ...own, chart: 'Capo 3\nAm' }));
  expect(store.getState().songPrefs).toEqual([
    { songId: 'a', transpose: 3, capo: 3, tempoPct: 80 },
  ]);
});

describe('a retired chart', () => {
  const released = {
    favourites: fixture['clavija.favourites.v1'],
    songPrefs: fixture['clavija.songPrefs.v1'],
  };
  const idsIn = store => store.getState().ownSongs.map(({ id }) => id);

  test('that was starred or adjusted becomes an own song, with its star and settings', async () => {
    const { store, storage } = await startServices(
      fakePorts({
        ...released,
        favourites: [
          ...released.favourites,
          { ...released.favourites[0], songId: 'leonilde' },
        ],
      }),
    );
    await wait();
    expect(idsIn(store)).toEqual([
      'adios-pueblo-de-ayacucho',
      'leonilde',
      'vidalita',
    ]);
    expect(store.getState().songPrefs).toEqual(released.songPrefs);
    expect(store.getState().favourites).toHaveLength(3);
    const song = songOf(storage.record('ownSongs')[0]);
    expect(song).toMatchObject({
      title: 'Adiós pueblo de Ayacucho',
      key: 9,
      minor: true,
      bpm: 88,
      meter: '2/4',
    });
    expect(
      song.bars
        .slice(0, 11)
        .map(({ chords, beats }) => `${chords}:${beats}`)
        .join(' '),
    ).toBe('G:2 C:2 E7:2 Am:2 F:2 F:2 C:2 G7:2 C:1 E7:2 Am:2');
  });

  test('keeps its edits, and stays deleted, at the next launch', async () => {
    const ports = fakePorts(released);
    const { store } = await startServices(ports);
    const vidalita = { ...store.getState().ownSongs[1], chart: 'Em B7' };
    store.dispatch(saveOwnSong(vidalita));
    store.dispatch(deleteOwnSong('adios-pueblo-de-ayacucho'));
    await wait();
    expect((await startServices(ports)).store.getState().ownSongs).toEqual([
      vidalita,
    ]);
  });

  test('reads without a problem, and shares its id with no song', () => {
    expect(retired.flatMap(own => readSong(own).reading.problems)).toEqual([]);
    expect(
      SONGS.filter(song => retired.some(({ id }) => id === song.id)),
    ).toEqual([]);
  });
});
