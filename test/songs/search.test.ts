import { SONGS } from '../../content/songs';
import { searchSongs } from '../../content/songSearch';
import { NEW_SONG } from '../../model/records/songs';

const BOOK = [
  { ...NEW_SONG, id: 'mine', title: 'Ñusta del lago', rhythmId: 'tinku' },
  ...SONGS,
];
const titles = query => searchSongs(BOOK, query).map(song => song.title);

test.each([
  'adios',
  'ADIÓS ',
  'wachu',
  'adio\u0301s',
  '  pueblo,  adiós',
  '¡Adiós!',
])('%j finds only Adiós pueblo de mi Waychu', query => {
  expect(titles(query)).toEqual(['Adiós pueblo de mi Waychu']);
});

test.each([
  ['ojos azuels', 'Ojos azules'],
  ['azuels', 'Ojos azules'],
  ['asules', 'Ojos azules'],
  ['los ojos azules', 'Ojos azules'],
  ['ojos azules zamba', 'Ojos azules'],
  ['acordes de ojos azules para charango', 'Ojos azules'],
  ['el codnor pasa', 'El cóndor pasa'],
  ['la codnor', 'El cóndor pasa'],
  ['sobre los olas', 'Sobre las olas'],
  ['valz', 'Sobre las olas'],
  ['peru', 'El cóndor pasa'],
  ['la paloma', 'La paloma'],
  ['la ll', 'La llorona'],
  ['huayno vargas', 'Zamba de Vargas'],
  ['nusta', 'Ñusta del lago'],
  ['tinku lago', 'Ñusta del lago'],
])('%j finds %s first', (query, title) => {
  expect(titles(query)[0].toLowerCase()).toBe(title.toLowerCase());
});

test('every title finds its song first, even with two letters swapped', () => {
  const missed = BOOK.flatMap(({ title }) =>
    [
      title,
      title.replace(/(\p{L}{2})(\p{L})(\p{L})(?=\p{L})/u, '$1$3$2'),
    ].filter(query => titles(query)[0] !== title),
  );
  expect(missed).toEqual([]);
});

test.each(['wayno', 'huayño', 'Huaynos'])('%j finds the huaynos', query => {
  expect(new Set(searchSongs(BOOK, query))).toEqual(
    new Set(SONGS.filter(song => song.genre === 'huayno')),
  );
});

test('a country finds its songs', () => {
  expect(searchSongs(BOOK, 'PERÚ')).toEqual(
    SONGS.filter(song => song.origin?.place.en.includes('Peru')),
  );
});

test('a blank search finds all, and nonsense nothing', () => {
  expect(
    [' ', 'qqqq', 'x'.repeat(50_000)].map(query => titles(query).length),
  ).toEqual([38, 0, 0]);
});
