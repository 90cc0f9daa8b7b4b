import fc from 'fast-check';
import { TUNINGS } from '../../content/tuningList';
import { sequence } from '../../model/range';
import { parseChord, voicingFaults } from '../../model/theory/chords';
import { chordNotes, gripsOf, naturalShapes } from '../../model/theory/grips';
import table from '../../model/theory/grips/chords.json';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { ownTunings } from '../support/ownTunings';

// prettier-ignore
const SEMITONES = {
  major: [0, 4, 7], m: [0, 3, 7], 7: [0, 4, 7, 10], m7: [0, 3, 7, 10], maj7: [0, 4, 7, 11],
  6: [0, 4, 7, 9], m6: [0, 3, 7, 9], sus2: [0, 2, 7], sus4: [0, 5, 7], dim: [0, 3, 6],
  dim7: [0, 3, 6, 9], m7b5: [0, 3, 6, 10], aug: [0, 4, 8], 9: [0, 2, 4, 7, 10],
};

const RULES = {
  'has no foreign note': ({ steps, type }) =>
    steps.every(step => SEMITONES[type].includes(step)),
  'misses no note but a ninth’s fifth': ({ steps, type }) =>
    SEMITONES[type].every(
      step => steps.includes(step) || (type === '9' && step === 7),
    ),
  'is played as its strings would sound': ({ notes, sounding }) =>
    notes.length === 10 &&
    notes.every(note => sounding.includes(note)) &&
    sounding.every(note => notes.includes(note)),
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
      course => fingers.filter(finger => finger === fingers[course]).length > 1,
    );
    return barre
      ? new Set(repeated.map(course => fingers[course])).size === 1 &&
          repeated[0] + 1 === barre.fromCourse &&
          repeated.at(-1) + 1 === barre.toCourse
      : repeated.length === 0;
  },
  'has nothing open, muted or lower under a barre': ({ frets, barre }) =>
    !barre ||
    frets
      .slice(barre.fromCourse - 1, barre.toCourse)
      .every(fret => fret >= barre.fret),
  'reaches five frets at most': ({ reach }) => reach <= 5,
  'stays on the neck': ({ frets, capo }) => capo + Math.max(...frets) <= 18,
  'leaves three courses ringing': ({ sounding }) => sounding.length >= 6,
};

function examine(chord, { midi }, capo = 0) {
  return gripsOf(chord, { midi }, capo).map(grip => {
    const { frets } = grip;
    const sounding = midi.flatMap((open, string) => {
      const fret = frets[Math.floor(string / 2)];
      return fret < 0 ? [] : open + capo + fret;
    });
    const pressed = frets.filter(fret => fret > 0);
    return {
      ...chord,
      ...grip,
      capo,
      sounding,
      steps: sounding.map(note => (note - chord.root) % 12),
      held: sequence(5).filter(course => frets[course] > 0),
      reach: Math.max(...pressed) - Math.min(...pressed) + 1,
    };
  });
}

const brokenRules = grips =>
  Object.keys(RULES).filter(rule => !grips.every(RULES[rule]));

test.each(TUNINGS)(
  'in $id every chord has true grips, at every capo',
  tuning => {
    const books = table.flatMap(chord =>
      sequence(8).map(capo => examine(chord, tuning, capo)),
    );
    expect(books.filter(grips => grips.length === 0)).toEqual([]);
    expect(brokenRules(books.flat())).toEqual([]);
  },
);

test('in any tuning every grip has the chord’s notes and is in reach, and every chord can be heard', () => {
  fc.assert(
    fc.property(
      ownTunings,
      fc.constantFrom(...table),
      fc.nat(7),
      (tuning, chord, capo) => {
        expect(brokenRules(examine(chord, tuning, capo))).toEqual([]);
        expect(
          voicingFaults(chord, chordNotes(chord, tuning, capo)),
        ).toBeNull();
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('a course is muted only where no full grip exists', () => {
  const mutedCourses = midi =>
    table.map(chord =>
      gripsOf(chord, { midi })
        .map(({ frets }) => frets.indexOf(-1) + 1)
        .join(),
    );
  const [cMajor] = mutedCourses(TEMPLE_NATURAL.with(9, 68));
  expect(cMajor).toBe('5,5,5');
  const withCSharp = mutedCourses(TEMPLE_NATURAL.with(6, 73).with(7, 73));
  expect(withCSharp.filter(courses => !/^0(,0)*$/.test(courses))).toEqual([]);
});

test('octaves do not change the shapes', () => {
  const midi = TEMPLE_NATURAL.with(4, 76)
    .with(8, 55)
    .map(note => note - 3);
  expect(gripsOf(parseChord('E'), { midi })).toMatchObject(
    naturalShapes(parseChord('G')),
  );
});

test('in temple natural only G♯m, which has nothing closer, reaches five frets', () => {
  expect(
    table
      .filter(chord =>
        examine(chord, TUNINGS[0]).some(({ reach }) => reach > 4),
      )
      .map(({ id }) => id),
  ).toEqual(['G#m']);
});

test('a chord’s fingerings each sound different notes', () => {
  for (const chord of table) {
    const voicings = gripsOf(chord, TUNINGS[0]).map(({ notes }) =>
      notes.sort().join(),
    );
    expect(new Set(voicings).size).toBe(chord.fingerings.length);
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
