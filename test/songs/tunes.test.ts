import { byId } from '../../content/byId';
import { SONGS } from '../../content/songs';
import { melodyOf } from '../../model/songs/melody';
import { checkSong, checkSongs } from '../../scripts/content/checkSongs';
import { clashesOf } from '../../scripts/content/clashes';

const inTwo = (...bars) => ({
  meter: '2/4',
  bars: bars.map(([chords, melody]) => ({
    chords: chords.split(' '),
    beats: 2,
    melody,
  })),
});

describe('a melody', () => {
  test('has its rests, accidentals and ties over the barline', () => {
    expect(
      melodyOf(inTwo(['D', 'r:2 F#4:2 Bb5:4'], ['D', '-:3 C5:1 r:4'])),
    ).toEqual([
      [
        { midi: 66, beat: 0.5, beats: 0.5 },
        { midi: 82, beat: 1, beats: 1.75 },
      ],
      [{ midi: 72, beat: 0.75, beats: 0.25 }],
    ]);
  });

  test('counts six-eight in two', () => {
    expect(melodyOf({ ...inTwo(['Am', 'r:6 A4:6']), meter: '6/8' })).toEqual([
      [{ midi: 69, beat: 1, beats: 1 }],
    ]);
  });

  test.each([
    ['A4:7', 'does not fill its beats'],
    ['A4:9', 'does not fill its beats'],
    ['H4:8', 'cannot play "H4:8"'],
    ['r:4 -:4', 'cannot play "-:4"'],
  ])('%j is refused', (melody, reason) => {
    expect(() => melodyOf(inTwo(['Am', melody]))).toThrow(reason);
  });
});

describe('against its chords', () => {
  test.each([
    ['a note of the chord', 'C', 'E5:8', []],
    ['another note on a weak beat', 'C', 'E5:4 A5:4', []],
    ['a rest', 'C', 'r:2 F5:6', []],
    ['a note that leans by a step', 'C', 'F5:2 F5:2 E5:4', []],
    ['a foreign note', 'C', 'F5:8', ['bar 1: C']],
    ['one that leaps away', 'C', 'F5:4 C5:4', ['bar 1: C']],
    ['one that steps to another', 'C', 'A5:4 B5:4', ['bar 1: C']],
    ['one under a second chord', 'C E7', 'E5:4 G5:4', ['bar 1: E7']],
  ])('%s', (_, chords, melody, clashes) => {
    expect(clashesOf(inTwo([chords, melody]))).toEqual(clashes);
  });

  test('a note held into the next bar meets that bar’s chord', () => {
    expect(clashesOf(inTwo(['C', 'G5:8'], ['E7', '-:8']))).toEqual([
      'bar 2: E7',
    ]);
  });
});

describe('the content check', () => {
  test('passes the songbook', () => {
    expect(() => checkSongs(SONGS)).not.toThrow();
  });

  test('names the bar whose chord clashes', () => {
    const song = byId(SONGS, 'dos-palomitas');
    const bars = song.bars.with(3, { ...song.bars[3], chords: ['Dm'] });
    expect(() => checkSong({ ...song, bars })).toThrow(
      'dos-palomitas: its melody clashes with bar 4: Dm',
    );
  });

  test.each(SONGS.filter(song => song.bars[0].melody))(
    'fails $title when its chords come a bar late',
    song => {
      const late = song.bars.map((bar, i) => ({
        ...bar,
        chords: song.bars[Math.max(i - 1, 0)].chords.slice(-1),
      }));
      const bars = late.with(-1, song.bars.at(-1));
      expect(() => checkSong({ ...song, bars })).toThrow('clashes');
    },
  );

  test('fails a title with no source', () => {
    const song = byId(SONGS, 'ojos-azules');
    const origin = { ...song.origin, source: undefined };
    expect(() => checkSong({ ...song, origin })).toThrow('names no source');
  });

  test('fails a songbook that leaves a strum out', () => {
    expect(() =>
      checkSongs(SONGS.filter(song => song.rhythmId !== 'tinku')),
    ).toThrow('No song has the tinku strum');
  });
});

test('Ojos azules has five-bar phrases with a long third bar', () => {
  const phrases = byId(SONGS, 'ojos-azules')
    .bars.map(bar => `${bar.section || bar.phrase ? ' ' : ''}${bar.beats}`)
    .join('');
  expect(phrases).toBe(' 22322'.repeat(4));
});

test('Zamba de Vargas is in a minor key', () => {
  expect(byId(SONGS, 'zamba-de-vargas').minor).toBe(true);
});

test('the first week’s study has two chords and even bars', () => {
  const { bars } = byId(SONGS, 'estudio-de-dos-acordes');
  expect(new Set(bars.map(bar => `${bar.chords}:${bar.beats}`))).toEqual(
    new Set(['Am:2', 'C:2']),
  );
});
