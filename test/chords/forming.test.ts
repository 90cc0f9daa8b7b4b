import { afterPluck, startCheck } from '../../model/drills/chordCheck';
import { shapeFaults, tapShape } from '../../model/drills/shapes';
import { parseChord } from '../../model/theory/chords';
import table from '../../model/theory/grips/chords.json';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';

const NATURAL = { midi: TEMPLE_NATURAL };
/** Written from course 5 to course 1. */
const fretsOf = chart => chart.split(' ').map(Number).reverse();
const shape = (symbol, chart) => ({
  chord: parseChord(symbol),
  frets: fretsOf(chart),
});

describe('a shape tapped on the neck', () => {
  test('is wrong if no hand could hold it, though its notes are right', () => {
    expect(shapeFaults(shape('Cm', '12 3 11 6 8'), NATURAL)).toEqual({
      missing: [],
      foreign: [],
      wrongCourses: [],
      outOfReach: true,
    });
  });

  test('is right if it is in the book, or barred with the ring finger', () => {
    const shapes = table.flatMap(chord =>
      chord.fingerings.map(({ frets }) => ({ chord, frets })),
    );
    expect(
      [...shapes, shape('E', '4 4 4 2 4')].filter(each =>
        shapeFaults(each, NATURAL),
      ),
    ).toEqual([]);
  });

  test('names the courses at fault, open ones too', () => {
    expect(shapeFaults(shape('Cm', '1 3 3 3 0'), NATURAL).wrongCourses).toEqual(
      [0, 4],
    );
  });

  test('may mute only as many courses as its chord needs', () => {
    const split = { midi: TEMPLE_NATURAL.with(9, 68) };
    const tapOpen = (chart, course, tuning) =>
      tapShape(shape('C', chart), { course, fret: 0 }, tuning);
    expect(tapOpen('0 0 0 3 3', 4, NATURAL)).toEqual(fretsOf('0 0 0 3 3'));
    expect(tapOpen('0 0 0 3 3', 4, split)).toEqual(fretsOf('-1 0 0 3 3'));
    expect(tapOpen('-1 0 0 3 3', 3, split)).toEqual(fretsOf('-1 0 0 3 3'));
    expect(tapOpen('-1 0 0 3 3', 4, split)).toEqual(fretsOf('0 0 0 3 3'));
    expect(shapeFaults(shape('C', '-1 0 0 3 3'), split)).toBeNull();
  });
});

// F is A4, C5, F4 with F5, A4 and F5.
test.each([
  ['clean', '2 0 1 0 1', [69, 72, 65, 69, 77], 'right right right right right'],
  [
    'heard by the octave’s thin string',
    '2 0 1 0 1',
    [69, 72, 77],
    'right right right due -',
  ],
  [
    'with two faults in a row',
    '2 0 1 0 1',
    [68, 'dead', 65, 69, 76],
    'due dead right right wrongFret',
  ],
  [
    'with a dead course whose note another repeats',
    '2 0 1 0 1',
    ['dead', 72, 65, 69, 69],
    'dead right right right due',
  ],
  [
    'with a fault mended at once',
    '2 0 1 0 1',
    [67, 67, 69, 72],
    'right right due - -',
  ],
  [
    'after two knocks',
    '2 0 1 0 1',
    ['dead', 'dead', 69, 72],
    'right right due - -',
  ],
  [
    'with a course plucked twice',
    '2 0 1 0 1',
    [69, 69, 72],
    'right right due - -',
  ],
  ['from the wrong side', '2 0 1 0 1', [77], 'otherNote due - - -'],
  ['with a muted course', '-1 0 1 0 1', [72], '- right due - -'],
])('a chord checked %s', (_, chart, plucks, expected) => {
  const { verdicts, due } = plucks.reduce(
    (check, pluck) => afterPluck(check, pluck, TEMPLE_NATURAL),
    startCheck(fretsOf(chart)),
  );
  expect(
    verdicts
      .map((verdict, course) => (course === due ? 'due' : (verdict?.is ?? '-')))
      .reverse()
      .join(' '),
  ).toBe(expected);
});
