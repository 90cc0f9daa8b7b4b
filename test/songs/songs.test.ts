import { byId } from '../../content/byId';
import { RHYTHMS } from '../../content/rhythmList';
import { SONGS } from '../../content/songs';
import { searchSongs } from '../../content/songSearch';
import { TUNINGS } from '../../content/tuningList';
import { noteNames } from '../../formatters/notes';
import { createTranslator } from '../../locales';
import { gridOf } from '../../model/playback/rhythm';
import { arrange, songPerformance } from '../../model/playback/song';
import { sequence } from '../../model/range';
import {
  parseChord,
  transposeChord,
  voicingFaults,
} from '../../model/theory/chords';

test.each([
  'adios',
  'ADIÓS ',
  'ayacuho',
  'adio\u0301s',
  '  pueblo,  adiós',
  '¡Adiós!',
])('%j finds Adiós pueblo de Ayacucho', query => {
  expect(searchSongs(query).map(song => song.title)).toEqual([
    'Adiós pueblo de Ayacucho',
  ]);
});

test.each(['wayno', 'huayño', 'Huaynos'])('%j finds the huaynos', query => {
  expect(searchSongs(query)).toEqual(
    SONGS.filter(song => song.genre === 'huayno'),
  );
});

test('a blank search finds all, and nonsense nothing', () => {
  expect(
    [' ', 'qqqq', 'a '.repeat(50_000)].map(query => searchSongs(query).length),
  ).toEqual([37, 0, 0]);
});

test('for every song, transpose, capo and tuning, the shape shown sounds the chord that is played', () => {
  const prefs = sequence(23, -11).flatMap(transpose =>
    sequence(8).map(capo => ({ transpose, capo })),
  );
  const wrong = SONGS.flatMap(song =>
    TUNINGS.flatMap(tuning =>
      prefs.filter(({ transpose, capo }) =>
        Object.entries(arrange(song, { transpose, capo }, tuning).grips).some(
          ([symbol, { fingering, notes }]) =>
            notes.some(
              (note, string) =>
                note !==
                tuning.midi[string] +
                  capo +
                  fingering.frets[(string - (string % 2)) / 2],
            ) ||
            voicingFaults(transposeChord(parseChord(symbol), transpose), notes),
        ),
      ),
    ),
  );
  expect(wrong).toEqual([]);
});

test.each([
  [3, 0, 'F B♭ C in F major'],
  [-3, 0, 'B E F♯ in B major'],
  [6, 0, 'A♭ D♭ E♭ in A♭ major'],
  [0, 2, 'C F G in D major'],
])('D G A transposed by %d with capo %d is %s', (transpose, capo, spelled) => {
  const names = noteNames(createTranslator('en').t, 'letter');
  const song = { key: 2, minor: false, bars: [{ chords: ['D', 'G', 'A'] }] };
  const { grips, shapeKey, soundingKey } = arrange(
    song,
    { transpose, capo },
    TUNINGS[0],
  );
  expect(
    `${Object.values(grips)
      .map(grip => names.chord(grip.shape, shapeKey))
      .join(' ')} in ${names.key(soundingKey)}`,
  ).toBe(spelled);
});

test('the play-along counts in, honours odd bars and split bars, and follows the tempo', () => {
  const song = {
    meter: '2/4',
    bars: [
      { chords: ['C'], beats: 1 },
      { chords: ['C'], beats: 3 },
      { chords: ['C', 'Am'], beats: 2 },
    ],
  };
  const now = {
    bpm: 60,
    grips: arrange(song, { transpose: 0, capo: 0 }, TUNINGS[0]).grips,
  };
  const heard = [];
  let time = 0;
  for (const { click, plucks, cue, seconds } of songPerformance(
    song,
    gridOf(byId(RHYTHMS, 'saya')),
    () => now,
  ).steps) {
    if (click || plucks) {
      heard.push(
        `${time}:${click ?? plucks.find(pluck => pluck.string === 9).midi}`,
      );
    }
    time += seconds;
    now.bpm = cue.bar === 2 || cue.beat === 2.75 ? 120 : 60;
  }
  expect(heard.join(' ')).toBe(
    '0:accent 1:plain 2:67 2.75:67 3:67 3.75:67 4:67 4.5:67 5:67 5.75:67 6:67 6.375:67 6.5:69 6.75:69',
  );
});
