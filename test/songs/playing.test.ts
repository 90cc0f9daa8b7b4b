import { byId } from '../../content/byId';
import { RHYTHMS } from '../../content/rhythmList';
import { songOf } from '../../content/songbook';
import { SONGS } from '../../content/songs';
import { TUNINGS } from '../../content/tuningList';
import { noteNames } from '../../formatters/notes';
import { chordNamesOf } from '../../formatters/songs';
import { createTranslator } from '../../locales';
import { gridOf } from '../../model/playback/rhythm';
import { songPerformance } from '../../model/playback/song';
import { sequence } from '../../model/range';
import { AS_WRITTEN, NEW_SONG } from '../../model/records/songs';
import { shapesOf, voicingsOf } from '../../model/songs/arrangement';
import { melodyOf } from '../../model/songs/melody';
import { chartRows } from '../../model/songs/rows';
import { sum } from '../../model/statistics';
import {
  parseChord,
  transposeChord,
  voicingFaults,
} from '../../model/theory/chords';

const names = noteNames(createTranslator('en').t, 'letter');
const own = chart => songOf({ ...NEW_SONG, rhythmId: 'saya', bpm: 60, chart });

/** Each step with the time at which it starts. `during` may change what is playing. */
function perform(
  song,
  { from = 0, most = Infinity, during = () => {}, ...playing } = {},
) {
  const now = { ...AS_WRITTEN, parts: 'both', loop: null, ...playing };
  now.voicings = voicingsOf(shapesOf(song, now).shapes, now, TUNINGS[0]);
  const steps = [];
  let time = 0;
  for (const step of songPerformance(
    song,
    gridOf(byId(RHYTHMS, song.rhythmId)),
    from,
    () => now,
  ).steps) {
    if (steps.push({ ...step, time }) >= most) {
      break;
    }
    time += step.seconds;
    during(step, now);
  }
  return steps;
}
const barStarts = steps =>
  steps.filter(({ cue }) => cue?.bar >= 0 && cue.beat === 0);

test('for every chord in the book, transpose, capo and tuning, the shape shown sounds the chord that is played', () => {
  const song = own(
    [
      ...new Set(SONGS.flatMap(({ bars }) => bars.flatMap(bar => bar.chords))),
    ].join(' '),
  );
  const settings = sequence(23, -11).flatMap(transpose =>
    sequence(8).map(capo => ({ transpose, capo })),
  );
  const wrong = TUNINGS.flatMap(tuning =>
    settings.filter(({ transpose, capo }) =>
      [
        ...voicingsOf(
          shapesOf(song, { transpose, capo }).shapes,
          { capo },
          tuning,
        ),
      ].some(
        ([symbol, { chosen, notes }]) =>
          notes.some(
            (note, string) =>
              note !==
              tuning.midi[string] + capo + chosen.frets[Math.floor(string / 2)],
          ) ||
          voicingFaults(transposeChord(parseChord(symbol), transpose), notes),
      ),
    ),
  );
  expect(wrong).toEqual([]);
});

test.each([
  ['D G A D', 3, 0, 'F B♭ C in F major'],
  ['D G A D', -3, 0, 'B E F♯ in B major'],
  ['D G A D', 6, 0, 'A♭ D♭ E♭ in A♭ major'],
  ['D G A D', 4, 0, 'F♯ B C♯ in F♯ major'],
  ['D G A D', 0, 2, 'C F G in D major'],
  ['Am F C E7 Am', 6, 0, 'E♭m B G♭ B♭7 in E♭ minor'],
  ['Cadd9 G/B A7sus4 C', 2, 0, 'Dadd9 A/C♯ B7sus4 D in D major'],
])(
  '%s transposed by %d with capo %d is %s',
  (chart, transpose, capo, spelled) => {
    const shapes = shapesOf(own(chart), { transpose, capo });
    expect(
      `${[...chordNamesOf(shapes, names).values()].join(' ')} in ${names.key(shapes.soundingKey)}`,
    ).toBe(spelled);
  },
);

test('in no key has a chord a name that the chord library lacks', () => {
  const roots = sequence(24).flatMap(key =>
    sequence(12).map(root =>
      names.chord(
        { root, type: 'major' },
        { tonic: key % 12, minor: key >= 12 },
      ),
    ),
  );
  expect([...new Set(roots)].sort().join(' ')).toBe(
    'A A♭ A♯ B B♭ C C♯ D D♭ D♯ E E♭ F F♯ G G♭ G♯',
  );
});

test('the play-along counts in, honours odd bars, split bars and rests, and follows the tempo', () => {
  const steps = perform(own('| 1/4 C | 3/4 C | C Am | N.C. C |'), {
    during({ cue }, now) {
      now.tempoPct = cue.bar >= 2 || cue.beat === 2.75 ? 50 : 100;
    },
  });
  expect(
    steps
      .filter(({ click, plucks }) => click || plucks)
      .map(
        ({ time, click, plucks }) =>
          `${time}:${click ?? plucks.find(pluck => pluck.string === 9).midi}`,
      )
      .join(' '),
  ).toBe(
    '0:accent 1:plain 2:accent 3:plain 4:67 4.75:67 5:67 5.75:67 6:67 6.5:67 7:67 7.75:67 8:67 9.5:67 10:69 11:69 14:67 15:67',
  );
});

describe('a loop', () => {
  const song = own('C F G Am E7');
  const loop = { from: 1, to: 2, faster: false };

  test('goes round from any bar, and the song carries on once it is taken off', () => {
    const steps = perform(song, {
      from: 2,
      loop,
      during({ cue }, now) {
        now.loop = cue.bar === 1 ? null : now.loop;
      },
    });
    expect(
      barStarts(steps)
        .map(({ cue, time }) => [cue.bar, time])
        .join(' '),
    ).toBe('2,4 1,6 2,8 3,10 4,12');
  });

  test('can be 5% faster on each pass, up to the fastest tempo', () => {
    const steps = perform(song, {
      from: 1,
      loop: { ...loop, faster: true },
      tempoPct: 135,
      most: 80,
    });
    expect(
      barStarts(steps)
        .filter(({ cue }) => cue.bar === 1)
        .map(({ seconds }) => Math.round(25 / seconds)),
    ).toEqual([135, 140, 145, 150, 150]);
  });
});

describe('a melody', () => {
  const tuneful = SONGS.filter(song => song.bars[0].melody);
  const timesOf = (steps, part) =>
    steps.filter(step => step[part]).map(({ time }) => time);
  const furthest = (heard, wanted) =>
    heard.length === wanted.length
      ? Math.max(...heard.map((time, i) => Math.abs(time - wanted[i])))
      : Infinity;

  test.each(tuneful.map(song => [song.id, song]))(
    'of %s sounds every note on time, over an unchanged strum',
    (_, song) => {
      const strummed = perform(song, { parts: 'strum' });
      const starts = barStarts(strummed);
      const written = melodyOf(song).flatMap((notes, bar) =>
        notes.map(({ beat }) => starts[bar].time + (beat * 60) / song.bpm),
      );
      const both = perform(song);
      expect(furthest(timesOf(both, 'melody'), written)).toBeLessThan(1e-4);
      expect(
        furthest(timesOf(both, 'plucks'), timesOf(strummed, 'plucks')),
      ).toBeLessThan(1e-4);
      expect(timesOf(strummed, 'melody')).toEqual([]);
    },
  );

  test.each([
    [2, 2],
    [-6, -6],
    [10, -2],
  ])(
    'alone, transposed by %d, moves by %d and has clicks in place of the strum',
    (transpose, moved) => {
      const [song] = tuneful;
      const steps = perform(song, { parts: 'melody', transpose, capo: 3 });
      expect(steps.flatMap(({ melody }) => melody?.midi ?? [])).toEqual(
        melodyOf(song)
          .flat()
          .map(({ midi }) => midi + moved),
      );
      expect(timesOf(steps, 'plucks')).toEqual([]);
      expect(timesOf(steps, 'click')).toHaveLength(
        4 + sum(song.bars.map(bar => bar.beats)),
      );
    },
  );
});

test.each([
  ['| C | C | C | G | C |\n| F | C |', '60 60 60 60 60, 75 75'],
  ['| C | C | G | C | F | C | G | C |', '75 75 75 75, 75 75 75 75'],
  ['| C | F G | C | C |', '67 100 67 67'],
  ['| C F | C G | C F | G C |', '150 150, 150 150'],
  ['Despacio\n| C |\n\nOtra vez\n| G |', 'Despacio, 75, Otra vez, 75'],
])('%j is laid out as %s', (chart, layout) => {
  const rows = chartRows(own(chart), 300, bar => 50 * bar.chords.length);
  expect(
    rows
      .map(row => row.words ?? row.widths.map(Math.round).join(' '))
      .join(', '),
  ).toBe(layout);
});
