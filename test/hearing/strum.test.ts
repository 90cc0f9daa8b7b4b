import { TUNINGS } from '../../content/tuningList';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { replayFrames } from '../../scripts/replayFrames';
import { room } from './play';

const NATURAL = TEMPLE_NATURAL;
const hear = (scene, midi = NATURAL, a4Hz = 440) =>
  replayFrames(scene.frames(), { midi, a4Hz, selected: 8 });
const strummed = (cents, shape?) =>
  room(2.2, 1).strum(0.3, NATURAL, cents, shape);
const only = changes =>
  NATURAL.map((_, string) => (string in changes ? changes[string] : 0));

/** The notes that are not fine, each with its verdict or its worst string to the nearest 5 cents. */
const faults = ({ notes }) =>
  Object.fromEntries(
    notes
      .filter(({ verdict }) => verdict === 'off' || verdict === 'unheard')
      .map(({ midi, verdict, cents }) => {
        const [worst] = [...cents].sort((a, b) => Math.abs(b) - Math.abs(a));
        return [midi, verdict === 'off' ? 5 * Math.round(worst / 5) : verdict];
      }),
  );

const OWN = [
  ['course 4 a semitone up', [76, 76, 69, 69, 64, 76, 73, 73, 67, 67]],
  ['notes a semitone apart', [76, 76, 68, 68, 64, 76, 72, 72, 67, 67]],
  ['three octave courses', [76, 76, 69, 69, 64, 76, 60, 72, 55, 67]],
  ['fifths alone', [76, 76, 69, 69, 64, 64, 69, 69, 76, 76]],
];

describe.each([...TUNINGS.map(({ id, midi }) => [id, midi]), ...OWN])(
  '%s',
  (_, midi) => {
    test('one strum finds the one string that is out, within 1.3 s, and ticks nothing', () => {
      const { strums, ticks } = hear(
        room(1.8, midi[2]).strum(0.3, midi, only({ 3: -20 })),
        midi,
      );
      expect(strums.map(faults)).toEqual([{ [midi[3]]: -20 }]);
      expect(strums[0].atMs).toBeLessThan(1600);
      expect(ticks).toEqual([]);
    });
  },
);

test.each([
  ['nothing', {}, {}],
  ['one of three high Es', { 1: 15 }, { 76: 15 }],
  ['the thick E, whose overtone is no high E', { 4: -30 }, { 64: -30 }],
  ['both of a pair', { 6: 25, 7: 25 }, { 72: 25 }],
  ['a string beyond the needle', { 8: -80 }, { 67: -80 }],
  ['a string that has slipped', { 0: -160 }, { 76: -160 }],
  ['a muted course', { 6: null, 7: null }, { 72: 'unheard' }],
  [
    'the thick E without a high one',
    { 0: null, 1: null, 5: null },
    { 76: 'unheard' },
  ],
  ['C major', { 2: 300, 3: 300 }, { 69: 'unheard' }],
  ['a finger on course 1', { 0: 200, 1: 200 }, { 76: 'unheard' }],
])('a strum finds %s', (_, changes, expected) => {
  expect(hear(strummed(only(changes))).strums.map(faults)).toEqual([expected]);
});

test.each([
  ['upward', strummed(only({ 9: 20 }), { gap: -0.008 })],
  ['slow', strummed(only({ 9: 20 }), { gap: 0.04 })],
  ['amid talk', strummed(only({ 9: 20 })).speech(0, 2, -48)],
  ['under automatic gain', strummed(only({ 9: 20 })).levelled()],
  ...[8000, 48000, 96000].map(rate => [
    `at ${rate} Hz`,
    room(2.6, 1, { rate }).strum(0.3, NATURAL, only({ 9: 20 })),
  ]),
])('a strum is measured %s', (_, scene) => {
  expect(hear(scene).strums.map(faults)).toEqual([{ 67: 20 }]);
});

test('it is measured against the chosen A4', () => {
  const scene = strummed(Array(10).fill(1200 * Math.log2(432 / 440)));
  expect(hear(scene, NATURAL, 432).strums.map(faults)).toEqual([{}]);
});

test.each([0.3, 0.6])(
  'nothing is heard in a strum that is damped after %d s',
  seconds => {
    const [{ notes }] = hear(strummed([], { seconds })).strums;
    expect(notes.map(({ verdict }) => verdict)).toEqual(
      Array(5).fill('unheard'),
    );
  },
);

test('another strum checks again, and a pluck brings the needle back', () => {
  const scene = room(5.5, 1)
    .strum(0.3, NATURAL, only({ 2: 30 }), { seconds: 1.5 })
    .strum(1.8, NATURAL)
    .nylon(3.5, 67, { dbfs: -26 });
  const { strums, ticks, frames } = hear(scene);
  expect(strums.map(faults)).toEqual([{ 69: 30 }, {}]);
  expect(
    frames.filter(({ hz, atMs }) => hz && atMs > 2100 && atMs < 3500),
  ).toEqual([]);
  expect(ticks).toHaveLength(1);
});

test('in a run of strums, the last is the one checked', () => {
  const scene = room(3.4, 1);
  [0.3, 0.8, 1.3].forEach(at => scene.strum(at, NATURAL, [], { seconds: 0.5 }));
  const { strums, ticks } = hear(scene.strum(1.8, NATURAL));
  expect(strums.map(faults)).toEqual([{}]);
  expect(ticks).toEqual([]);
});

test.each([0.85, 0.95, 1.05])(
  'a strum that is struck again after %d s accuses no string',
  gap => {
    const scene = room(3, 1)
      .strum(0.3, NATURAL, [], { seconds: gap })
      .strum(0.3 + gap, NATURAL);
    expect(Object.assign({}, ...hear(scene).strums.map(faults))).toEqual({});
  },
);

test.each([
  ['the octave course', room(2, 1).nylon(0.3, 64).nylon(0.3, 76)],
  ['two courses', room(2, 1).nylon(0.3, 69).nylon(0.31, 76)],
  ['loud talk', room(6, 1).speech(0.5, 5.5, -22)],
  ['a knock', room(2, 1).noise(0.3, 0.1, -12)],
  [
    'a strum across the room',
    room(3, 1)
      .nylon(0.3, 69, { seconds: 0.8 })
      .strum(1.4, NATURAL, [], { dbfs: -48 }),
  ],
])('%s is no strum', (_, scene) => {
  expect(hear(scene).frames.filter(({ strumming }) => strumming)).toEqual([]);
});
