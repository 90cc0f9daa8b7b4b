import { TUNINGS } from '../../content/tuningList';
import { parseChord, voicingFaults } from '../../model/theory/chords';
import { gripsOf, naturalShapes } from '../../model/theory/grips';
import table from '../../model/theory/grips/chords.json';
import { stringNotes } from '../../model/theory/neck';

const OPEN = [4, 9, 4, 0, 7];
// prettier-ignore
const SEMITONES = {
  major: [0, 4, 7], m: [0, 3, 7], 7: [0, 4, 7, 10], m7: [0, 3, 7, 10], maj7: [0, 4, 7, 11],
  6: [0, 4, 7, 9], m6: [0, 3, 7, 9], sus2: [0, 2, 7], sus4: [0, 5, 7], dim: [0, 3, 6],
  dim7: [0, 3, 6, 9], m7b5: [0, 3, 6, 10], aug: [0, 4, 8], 9: [0, 2, 4, 7, 10],
};
const shapes = table.flatMap(({ fingerings, ...chord }) =>
  fingerings.map(fingering => ({
    ...chord,
    ...fingering,
    steps: fingering.frets.map(
      (fret, course) => (OPEN[course] + fret - chord.root + 12) % 12,
    ),
    held: [0, 1, 2, 3, 4].filter(course => fingering.frets[course] > 0),
  })),
);

test.each(
  Object.entries({
    'has no foreign note': ({ steps, type }) =>
      steps.every(step => SEMITONES[type].includes(step)),
    'misses no note but a ninth’s fifth': ({ steps, type }) =>
      SEMITONES[type].every(
        step => steps.includes(step) || (type === '9' && step === 7),
      ),
    'has a finger on just the fretted courses': ({ frets, fingers }) =>
      frets.every(
        (fret, course) => fret > 0 === [1, 2, 3, 4].includes(fingers[course]),
      ),
    'keeps each finger to one fret, uncrossed': ({ frets, fingers, held }) =>
      held.every(a =>
        held.every(b => fingers[a] > fingers[b] || frets[a] <= frets[b]),
      ),
    'marks a repeated finger as its barre': ({ fingers, barre, held }) => {
      const repeated = held.filter(
        course =>
          fingers.filter(finger => finger === fingers[course]).length > 1,
      );
      return barre
        ? new Set(repeated.map(course => fingers[course])).size === 1 &&
            repeated[0] + 1 === barre.fromCourse &&
            repeated.at(-1) + 1 === barre.toCourse
        : repeated.length === 0;
    },
    'has nothing open or lower under a barre': ({ frets, barre }) =>
      !barre ||
      frets
        .slice(barre.fromCourse - 1, barre.toCourse)
        .every(fret => fret >= barre.fret),
    'reaches four frets, or five for G♯m, which has nothing closer': ({
      id,
      frets,
      held,
    }) =>
      held.every(a =>
        held.every(b => frets[a] - frets[b] < (id === 'G#m' ? 5 : 4)),
      ),
  }),
)('every fingering %s', (_, holds) => {
  expect(shapes.filter(shape => !holds(shape))).toEqual([]);
});

test('a chord’s fingerings each sound different notes', () => {
  for (const { fingerings } of table) {
    const voicings = fingerings.map(({ frets }) =>
      stringNotes(TUNINGS[0].midi, frets).sort().join(),
    );
    expect(new Set(voicings).size).toBe(fingerings.length);
  }
});

test('the 26 standard shapes come first', () => {
  const standard =
    'C 00030 D 22202 E 14020 F 20101 G 02323 A 21000 Bb 32111 B 43222 Am 20000 Bm 42222 Cm 03333 Dm 22101 Em 04023 ' +
    'Fm 10131 F#m 21202 Gm 02313 C7 00010 D7 22232 E7 12020 F7 23131 G7 02121 A7 01000 B7 23222 Am7 00000 Em7 02020 Cmaj7 00020';
  const first = symbol =>
    naturalShapes(parseChord(symbol))[0].frets.toReversed().join('');
  expect(
    standard.replace(
      /(\S+) \d{5}/g,
      (_, symbol) => `${symbol} ${first(symbol)}`,
    ),
  ).toBe(standard);
});

test.each(TUNINGS)(
  'in $id each shape sounds the chord that it is shown for',
  ({ midi }) => {
    const wrong = table.filter(chord =>
      gripsOf(chord, { midi }).some(({ frets }) =>
        voicingFaults(chord, stringNotes(midi, frets)),
      ),
    );
    expect(wrong).toEqual([]);
  },
);
