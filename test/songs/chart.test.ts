import fc from 'fast-check';
import { RHYTHMS } from '../../content/rhythmList';
import { readChord } from '../../model/chart/chordSymbol';
import { CHART_LIMIT, NEW_SONG } from '../../model/records/songs';
import { readOwnSong } from '../../model/songs/ownSong';
import { CHORD_TYPES } from '../../model/theory/chords';

const SEEDED = { seed: 14, numRuns: 300 };

function read(chart, rhythmId = 'huayno') {
  const { song, reading } = readOwnSong(
    { ...NEW_SONG, title: 'Mía', rhythmId, chart },
    RHYTHMS,
  );
  return { ...reading, ...song };
}
const chordsIn = chart =>
  read(chart)
    .bars.map(bar => bar.chords.join(' '))
    .join('|');
const cuesIn = chart =>
  read(chart)
    .bars.map(bar => `${bar.chords}:${bar.words ?? ''}`)
    .join('|');

describe('chord names', () => {
  test.each([
    ['Am', 'Am Lam LAm lam la La- a am Amin A- LAmenor'],
    ['A', 'A LA La LaM LAM laM Amaj LAmayor'],
    ['F#m', 'F#m fa#m FA#m fa# Fa#- F♯m f#'],
    ['Bb', 'Bb Sib SIb SIB Si♭ B♭'],
    ['Bbm', 'Bbm sib bb SIbm'],
    ['G7', 'G7 SOL7 Sol7 sol7 g7'],
    ['Cmaj7', 'Cmaj7 CM7 DoM7 DO7M DOMAJ7 CΔ'],
    ['Cm', 'Cm Dom DOm do'],
    ['C7', 'C7 Do7 DO7'],
    ['Faug', 'Faug F+ FAaum Fa5+'],
    ['Bdim', 'Bdim B° SIº Sidis'],
    ['Bm7b5', 'Bm7b5 Bø Bm7(b5) SIm7♭5'],
    ['Dsus4', 'Dsus4 Dsus RE4 resus4'],
    ['E9', 'E9 MI7/9 E7(9)'],
    ['G/B', 'G/B SOL/SI Sol/si'],
  ])('%s is also written %s', (symbol, ways) => {
    expect(ways.split(' ').map(way => readChord(way)?.symbol)).toEqual(
      ways.split(' ').map(() => symbol),
    );
  });

  test.each([
    ['Cadd9', 0, 'major', 'add9'],
    ['Fadd9', 5, 'major', 'add9'],
    ['A7sus4', 9, 'sus4', '7sus4'],
    ['MI7(b9)', 4, '7', '7(b9)'],
    ['Am9', 9, 'm7', 'm9'],
    ['Am(maj7)', 9, 'm', 'm(maj7)'],
    ['G13', 7, '9', '13'],
    ['C6/9', 0, '6', '6/9'],
    ['E5', 4, 'major', '5'],
  ])(
    '%s keeps its name and takes the nearest grip',
    (name, root, type, suffix) => {
      expect(readChord(name)).toMatchObject({ chord: { root, type }, suffix });
    },
  );

  test('words are not chords', () => {
    const words =
      'solo mío dos Ah Eh Go lado ama Dame Fue es de del al H7 A/X Aconstructor';
    expect(words.split(' ').filter(word => readChord(word))).toEqual([]);
  });

  test('a small root with a seventh is minor only where case alone marks the mode', () => {
    expect(chordsIn('| la | re7 | MI7 |')).toBe('Am|Dm7|E7');
    expect(chordsIn('| Lam | rem | mi7 |')).toBe('Am|Dm|E7');
    expect(chordsIn('| la | mi7 |')).toBe('Am|E7');
  });
});

test.each([
  ['| Am | C E7 | Am |', 'Am|C E7|Am'],
  ['Am|C E7|Am', 'Am|C E7|Am'],
  ['\uFEFF│\u00A0Lam │ DO-MI7 │\r\n| la |\r', 'Am|C E7|Am'],
  ['| G |: Am | E7 :| C |', 'G|Am|E7|Am|E7|C'],
  ['||: Am |\n| E7:|| x3', 'Am|E7|Am|E7|Am|E7'],
  ['|: Am :|: C :|', 'Am|Am|C|C'],
  ['|: Am |1. G :|2. C |', 'Am|G|Am|C'],
  ['| Am C | % | N.C. |', 'Am C|Am C|N.C.'],
  ['| Am . . E7 | / C |', 'Am Am Am E7|E7 C'],
  ['| G |\n| Am | C | x2', 'G|Am|C|Am|C'],
  ['| Am | C | (BIS)', 'Am|C|Am|C'],
  ['Am C (2 veces)', 'Am|C|Am|C'],
  ['| G |\n\n| Am |\n| C |\n(x2)', 'G|Am|C|Am|C'],
  ['| Am | C |\n|---|:-:|\n| **E7** | Am |', 'Am|C|E7|Am'],
  ['| uno | dos |\n|---|---|\n| E7 | Am |', 'E7|Am'],
  ['| 1 | 2 | 3 |\n|---|---|---|\n| E7 | Am | |', 'E7|Am'],
  ['Intro: La- Mi7, RE-LA - (SOL)', 'Am|E7|D|A|G'],
  ['la re mi la\nla re mi la', 'Am|Dm|Em|Am|Am|Dm|Em|Am'],
  ['Coro x2:\n| C | G |\nFinal: Am', 'C|G|C|G|Am'],
  ['Coro:\n| C | G |\n\nPuente:\n| F |\n\n(CORO)\n\nFinal: Am', 'C|G|F|C|G|Am'],
  ['| Intro | Am (lento) | C (G) |', 'Am|C G'],
  ['Coro:\nC\nG\n\nAm\n\nCoro', 'C|G|Am|C|G'],
  ['{soc}\n[C]Ya\n{eoc}\n[Am]voy\n{chorus}', 'C|Am|C'],
  ['A:\n\n| C |\n\nA:\n\n| G |', 'C|G'],
  ['| La m | Do M | Mi 7 | Si b | Fa # m | A m 7 |', 'Am|C|E7|Bb|F#m|Am7'],
  ['La menor  Do mayor  Mi7', 'Am|C|E7'],
  ['| A b | E |', 'A Bm|E'],
  ['Am/C/E7 G/B-Am F...G', 'Am|C|E7|G/B|Am|F|G'],
  ['Am C(x2)\nG Fx2', 'Am|C|Am|C|G|F|G|F'],
  ['Am C (dos veces)', 'Am|C|Am|C'],
  ['G\n// Am C //', 'G|Am|C|Am|C'],
  ['Am\n///Sube la luna\nC\npor el cerro///', 'Am|C|Am|C|Am|C'],
  ['Am /// C ///', 'Am|C'],
  ['Intro.- Am C', 'Am|C'],
  ['Afinación: Sol Do Mi La Mi\nLam Do', 'Am|C'],
  ['Tuning: G C E A E\nStrumming: D D U\nTom: Am\nF G', 'F|G'],
  ['Acordes: Am C E7\n\nAm  C\nSube ya', 'Am|C'],
  ['Acordes: Am C E7\n\nSube ya', 'Am|C|E7'],
  ['Am x02210\nC: 0-0-0-3-0\n| F | G |', 'F|G'],
])('%j is %s', (chart, bars) => {
  expect(chordsIn(chart)).toBe(bars);
  expect(read(chart).problems).toEqual([]);
});

test('sections are named in any of the usual ways', () => {
  const { bars } = read(
    'Intro: Am\n[Verse 1]\nC\nESTRIBILLO\nG\n{soc}\nF\n{eoc}\n{zapateo}\nE7\n## Parte B\nAm\n[A]\n| C |\nFuga |: G :|\nMi parte: | D |',
  );
  expect(bars.map(bar => bar.heading).join()).toBe(
    'Intro,Verse 1,ESTRIBILLO,chorus,zapateo,Parte B,A,Fuga,,Mi parte',
  );
});

test.each([
  ['| Am | 3/4 C | (1/4) G | Am |', 'huayno', [2, 3, 1, 2]],
  ['| Am | 9/8 C | 3/4 G |', 'cueca', [2, 3, 2]],
  ['Compás: 4/4\n| Am | 2/4 C | G |', 'huayno', [4, 2, 4]],
  ['| Am |\n3/4 | C | G |', 'huayno', [2, 3, 3]],
])('%j with the %s strum has bars of %j beats', (chart, strum, beats) => {
  expect(read(chart, strum).bars.map(bar => bar.beats)).toEqual(beats);
});

describe('chords with words', () => {
  test.each([
    'Lam          DO     MI7\nSube la luna por el cerro',
    'Lam            DO     MI7\r\nSube la luna por el cerro\r\n',
    'la\t\tDO\tMI7\nSube la luna\tpor el cerro',
    '[Am]Sube la luna [C]por el ce[E7]rro',
    '(Lam)Sube la luna (Do)por el ce(Mi7)rro',
    'Su[LAm]be la luna [DO] por el [MI7]cerro',
  ])('%j gives each chord a bar and its words', chart => {
    expect(cuesIn(chart)).toBe('Am:Sube la luna|C:por el|E7:cerro');
  });

  test.each([
    ['Am C E7\nSube la luna por el cerro', 'Am:Sube la|C:luna por|E7:el cerro'],
    ['[Am]Cami[E7]nito', 'Am:Cami-|E7:nito'],
    ['Am    C     G\nYa voy', 'Am:Ya voy|C:|G:'],
    ['Am   C\nSube ya (bis)', 'Am:Sube|C:ya|Am:Sube|C:ya'],
    ['Lam   MI7\nA mi sol la vi', 'Am:A mi|E7:sol la vi'],
    ['Lam   MI7\nla la la la', 'Am:la la|E7:la la'],
    ['LAm   MI7\nLA LA LA LA', 'Am:LA LA|E7:LA LA'],
    ['Am\nMi sol', 'Am:Mi sol'],
    ['Am\nNúmero 12345', 'Am:Número 12345'],
    ['Lam\nes la mayor', 'Am:es la mayor'],
    ['Am\nTe vi dos veces', 'Am:Te vi dos veces'],
    ['Am\nVuelve ya (si)', 'Am:Vuelve ya (si)'],
    ['  Am   C\n//Sube ya//', 'Am:Sube|C:ya|Am:Sube|C:ya'],
    ['Lam\nmi sol\nMI7\nya se va', 'Am:mi sol|E7:ya se va'],
    ['LA\nSube la luna\nmi\npor el cerro', 'A:Sube la luna|Em:por el cerro'],
    ['Am\nY me dijo:\nC\nSolo quiero ir', 'Am:Y me dijo:|C:Solo quiero ir'],
  ])('%j is %s', (chart, cues) => {
    expect(cuesIn(chart)).toBe(cues);
    expect(read(chart).problems).toEqual([]);
  });

  test('what surrounds a chart is understood, and later verses are kept', () => {
    expect(
      read(
        'Mía\nCapo en el 2º traste\n{key: MIm}\n{time: 6/8}\nTempo: 96,5\nRitmo: yaravi\n{define: Em frets 0 2 0}\n\n[MIm]Sube\n\nEstrofa 2:\nBaja el río',
        'cueca',
      ),
    ).toMatchObject({
      facts: {
        capo: 2,
        key: { tonic: 4, minor: true },
        meter: '6/8',
        bpm: 97,
        rhythmId: 'vidala',
      },
      passages: [{ beforeBar: 1, heading: 'Estrofa 2', words: 'Baja el río' }],
      problems: [],
    });
  });
});

test.each([
  'Capo 3',
  'Capo: III',
  'Cejilla en el tercer traste',
  'capo on third fret',
])('%j sets the capo', line => {
  expect(read(`${line}\nAm`).capo).toBe(3);
});

test.each([
  ['Am C E7 Am', 9, true],
  ['F C G7 C E7 Am', 9, true],
  ['C Am F G7', 0, false],
  ['C F Am G', 0, false],
  ['Am E7', 9, true],
  ['D7 G', 7, false],
])('%s is in the key of %d, minor: %s', (chart, key, minor) => {
  expect(read(chart)).toMatchObject({ key, minor });
});

test.each([
  ['| Am |\n| Xyz | C |', 2, 'unreadable', 'Xyz', 'Am|N.C.|C'],
  ['Am  H7  C\nSube la luna', 1, 'unreadable', 'H7', 'Am|N.C.|C'],
  ['[Am]Sube [Q]ya', 1, 'unreadable', 'Q', 'Am|N.C.'],
  ['Am\r\n\r\nE|--0--3--|', 3, 'unreadable', 'E|--0--3--|', 'Am'],
  ['| Sube la | luna |', 1, 'unreadable', '| Sube la | luna |', ''],
  ['Capo 9\nAm', 1, 'unreadable', 'Capo 9', 'Am'],
  ['| 3/5 Am |', 1, 'unreadable', '3/5', 'Am'],
  ['| Am | x500', 1, 'unreadable', 'x500', 'Am'],
  ['| % | Am |', 1, 'nothingToRepeat', '%', 'Am'],
  [
    '| A B C D E F G A B |',
    1,
    'crowdedBar',
    '| A B C D E F G A B |',
    'A B C D E F G A',
  ],
])('%j names line %d', (chart, line, kind, text, bars) => {
  expect(read(chart).problems).toEqual([{ line, kind, text }]);
  expect(chordsIn(chart)).toBe(bars);
});

test('the longest text is read whole, and repeats cannot outgrow it', () => {
  expect(read('A|'.repeat(CHART_LIMIT / 2)).bars).toHaveLength(10_000);
  const { bars, problems } = read(`Am\n${'x32\n'.repeat(3)}`);
  expect([bars.length, problems]).toEqual([
    1024,
    [{ line: 4, kind: 'tooManyBars', text: 'x32' }],
  ]);
});

describe('for any', () => {
  const LETTERS = 'C C# D Eb E F F# G Ab A Bb B'.split(' ');
  const SOLFEGE = 'Do Do# Re Mib Mi Fa Fa# Sol Lab La Sib Si'.split(' ');
  const suffixOf = type => type.replace('major', '');
  const HABITS = [
    (root, type) => LETTERS[root] + suffixOf(type),
    (root, type) => SOLFEGE[root] + suffixOf(type),
    (root, type) => SOLFEGE[root].toUpperCase() + suffixOf(type),
    (root, type) => SOLFEGE[root] + ({ major: 'M', m: '-' }[type] ?? type),
    (root, type) =>
      type === 'm'
        ? SOLFEGE[root].toLowerCase()
        : SOLFEGE[root].toUpperCase() + suffixOf(type),
  ];
  const chord = fc.tuple(fc.nat(11), fc.constantFrom(...CHORD_TYPES));
  const bars = fc.array(fc.array(chord, { minLength: 1, maxLength: 3 }), {
    minLength: 1,
  });

  test('bars, every habit of naming and spacing gives the same song', () => {
    const written = (song, habit, barline) =>
      song.map(bar => bar.map(each => habit(...each)).join(' ')).join(barline);
    fc.assert(
      fc.property(
        bars,
        fc.constantFrom(...HABITS),
        fc.constantFrom('|', ' | ', '\t|\t', ' |\r\n| ', ' ||\n\n| '),
        (song, habit, barline) => {
          expect(chordsIn(`|${written(song, habit, barline)}|`)).toBe(
            written(song, HABITS[0], '|'),
          );
        },
      ),
      SEEDED,
    );
  });

  test('text, the bars can be played and each problem names a line that holds something', () => {
    const piece = fc.oneof(
      chord.map(each => HABITS[each[0] % HABITS.length](...each)),
      fc.constantFrom(' ', ' ', '\n', '\n', '\r\n', '\t', '|', ' | '),
      fc.constantFrom(
        ...'|: :| % x2 x0 bis 1. 2. 3/4 0/4 [ ] { } ( ) : - / . # N.C. la mi add9 /B Coro Capo key: time: __proto__ ñ 🎸'.split(
          ' ',
        ),
      ),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    fc.assert(
      fc.property(
        fc.array(piece, { maxLength: 60, size: 'max' }),
        fc.constantFrom('', ' '),
        (pieces, gap) => {
          const chart = pieces.join(gap);
          const lines = chart.split(/\r\n|[\r\n\u2028\u2029]/);
          const song = read(chart);
          const unplayable = song.bars.filter(
            ({ chords, beats }) =>
              !(beats > 0) ||
              chords.length === 0 ||
              chords.some(
                symbol =>
                  symbol !== 'N.C.' && readChord(symbol)?.symbol !== symbol,
              ),
          );
          expect(unplayable).toEqual([]);
          expect(
            song.problems.filter(({ line }) => !lines[line - 1].trim()),
          ).toEqual([]);
        },
      ),
      { ...SEEDED, numRuns: 2000 },
    );
  });
});
