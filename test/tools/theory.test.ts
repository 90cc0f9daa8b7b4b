import { execFileSync } from 'node:child_process';
import { bundledTuning } from '../../content/tuningList';
import { noteNames } from '../../formatters/notes';
import { createTranslator } from '../../locales';
import { createTapTempo } from '../../model/playback/metronome';
import {
  checkDate,
  checkMinutes,
  checkNote,
} from '../../model/records/stringChange';
import { checkName } from '../../model/records/text';
import {
  keyAtHour,
  keyOf,
  relatedKeys,
  signatureOf,
  tonicOf,
} from '../../model/theory/fifths';
import { gripsOf } from '../../model/theory/grips';
import { chordsOfKey, easiestCapos } from '../../model/theory/keys';
import { effortOf } from '../../model/theory/grips/hand';
import { harmonicsOf } from '../../model/theory/overtones';
import { scaleNotes, spellScale } from '../../model/theory/scales';

const names = noteNames(createTranslator('en').t, 'letter');
const outcome = ({ value, problem }) => problem ?? value;

test.each([
  [9, 'minorPentatonic', 'A C D E G', [0, 3, 5, 7, 10, 12]],
  [7, 'majorPentatonic', 'G A B D E', [0, 2, 4, 7, 9, 12]],
  [5, 'major', 'F G A B♭ C D E', [0, 2, 4, 5, 7, 9, 11, 12]],
  [1, 'naturalMinor', 'C♯ D♯ E F♯ G♯ A B', [0, 2, 3, 5, 7, 8, 10, 12]],
  [2, 'harmonicMinor', 'D E F G A B♭ C♯', [0, 2, 3, 5, 7, 8, 11, 12]],
  [0, 'melodicMinor', 'C D E♭ F G A B', [0, 2, 3, 5, 7, 9, 11, 12]],
  [4, 'dorian', 'E F♯ G A B C♯ D', [0, 2, 3, 5, 7, 9, 10, 12]],
  [8, 'mixolydian', 'A♭ B♭ C D♭ E♭ F G♭', [0, 2, 4, 5, 7, 9, 10, 12]],
])('the scale on %d, %s, is %s', (root, type, spelled, semitones) => {
  expect(spellScale(root, type).map(names.note).join(' ')).toBe(spelled);
  expect(scaleNotes(0, type)).toEqual(semitones);
});

test.each([
  [3, false, 'I E♭, ii Fm, iii Gm, IV A♭, V B♭, V7 B♭7, vi Cm, vii° Ddim'],
  [4, true, 'i Em, ii° F♯dim, III G, iv Am, v Bm, V B, V7 B7, VI C, VII D'],
])('the key on %d (minor: %s) has its chords', (tonic, minor, chords) => {
  const key = { tonic, minor };
  expect(
    chordsOfKey(key)
      .map(chord => `${chord.degree} ${names.chord(chord, key)}`)
      .join(', '),
  ).toBe(chords);
});

test.each([
  [9, false, 'E♭ major: B♭ E♭ A♭; A♭ major, C minor, B♭ major'],
  [1, true, 'E minor: F♯; A minor, G major, B minor'],
  [6, false, 'F♯ major: F♯ C♯ G♯ D♯ A♯ E♯; B major, D♯ minor, C♯ major'],
  [7, true, 'B♭ minor: B♭ E♭ A♭ D♭ G♭; E♭ minor, D♭ major, F minor'],
])('hour %d of the circle (minor: %s) is %s', (hour, minor, facts) => {
  const nameOf = key => names.key(keyOf(key), tonicOf(key));
  const key = keyAtHour(hour, minor);
  const signature = signatureOf(key).map(names.note).join(' ');
  const related = Object.values(relatedKeys(key)).map(nameOf).join(', ');
  expect(`${nameOf(key)}: ${signature}; ${related}`).toBe(facts);
});

test('in every key the capos come easiest shapes first', () => {
  const gripOf = chord => gripsOf(chord, bundledTuning('natural'))[0];
  for (let key = 0; key < 24; key++) {
    const efforts = easiestCapos(
      { tonic: key % 12, minor: key >= 12 },
      gripOf,
    ).map(({ chords }) =>
      chords.reduce((total, chord) => total + effortOf(gripOf(chord)), 0),
    );
    expect(efforts).toEqual(efforts.toSorted((a, b) => a - b));
  }
});

test.each([
  [{ tonic: 10, minor: true }, 'natural', '1 A minor'],
  [{ tonic: 3, minor: false }, 'natural', '3 C major'],
  [{ tonic: 5, minor: true }, 'diablo', '1 E minor'],
])('the easiest way to %j in %s is capo %s', (wanted, tuningId, answer) => {
  const [{ capo, key }] = easiestCapos(
    wanted,
    chord => gripsOf(chord, bundledTuning(tuningId))[0],
  );
  expect(`${capo} ${names.key(key)}`).toBe(answer);
});

test('the harmonics of A4 at 442 Hz', () => {
  expect(
    harmonicsOf(69, 442).map(
      ({ hz, midi, cents, fret }) =>
        `${hz} ${names.pitch(midi)} ${Math.round(cents)} ${fret}`,
    ),
  ).toEqual([
    '442 A4 0 null',
    '884 A5 0 12',
    '1326 E6 2 7',
    '1768 A6 0 5',
    '2210 C♯7 -14 3.9',
    '2652 E7 2 3.2',
    '3094 G7 -31 2.7',
    '3536 A7 0 2.3',
  ]);
});

test('tap tempo averages recent taps, starts over after a pause and stays in range', () => {
  expect(
    [0, 490, 1000, 9000, 10_000, 20_000, 20_100].map(createTapTempo()),
  ).toEqual([null, 122, 120, null, 60, null, 250]);
});

test.each([
  ['7/1/2027', '2027-01-07'],
  [' 07 /１２/26', '2026-12-07'],
  ['29/2/2024', '2024-02-29'],
  ['29/2/2026', 'impossible'],
  ['1/13/2026', 'impossible'],
  ['0/1/2026', 'impossible'],
  ['8/1/2027', 'future'],
  ['/1/2027', 'incomplete'],
  ['1/1/202', 'incomplete'],
])('the date %s is %s', (typed, expected) => {
  const [day, month, year] = typed.split('/');
  expect(outcome(checkDate({ day, month, year }, '2027-01-07'))).toBe(expected);
});

test.each([
  ['', 0],
  [' 90 ', 90],
  ['90,5', 91],
  ['90.2', 90],
  ['1 200', 1200],
  ['45 MIN', 45],
  ['45 minutos', 45],
  ['1.200', 'ambiguous'],
  ['1,200', 'ambiguous'],
  ['-5', 'notNumber'],
  ['2h', 'notNumber'],
  ['100000', 'tooMany'],
])('%j minutes is %s', (typed, expected) => {
  expect(outcome(checkMinutes(typed))).toBe(expected);
});

test('limits count characters as a player does', () => {
  expect(checkName('🎵'.repeat(60)).problem).toBeUndefined();
  expect(checkName('n\u0303'.repeat(60)).value).toBe('ñ'.repeat(60));
  expect(
    ['x'.repeat(61), ' \u00A0\u200B'].map(name => checkName(name).problem),
  ).toEqual(['tooLong', 'blank']);
  expect(
    [200, 201].map(length => checkNote('x'.repeat(length)).problem),
  ).toEqual([undefined, 'tooLong']);
});

test.each(['Pacific/Kiritimati', 'America/Santiago', 'Pacific/Pago_Pago'])(
  'string age in %s turns at local midnight, across a clock change',
  TZ => {
    const script = `const { daysBetween, localDate } = require('./model/calendar.ts');
    [[10, 0, 1], [10, 23, 59], [11, 0, 1]].map(time => daysBetween('2026-09-01', localDate(new Date(2026, 8, ...time)))).join()`;
    const ages = execFileSync(
      process.execPath,
      ['--require=tsx/cjs', '--print', script],
      { env: { ...process.env, TZ } },
    );
    expect(String(ages).trim()).toBe('9,9,10');
  },
);
