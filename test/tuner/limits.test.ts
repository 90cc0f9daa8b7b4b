import { A4, ALL, C5, E4, E5, G4, Player } from './Player';

const following = string => new Player(string, { followPluck: true });
const tuned = string => new Player(string, { ticked: ALL });
const ringing = (cents, seconds = 1, sound = {}) =>
  new Player(3).strike().ring(A4, cents, seconds, sound);
const newString = cents => new Player(3).pluck(A4, cents).answer('newString');
const wavering = (around, by) => at => around + by * Math.cos(20 * at);

/** Each rule holds at the first value, and not at the second. */
const LIMITS: [string, number, number, (value: number) => boolean][] = [
  [
    'a note is followed once held, seconds',
    0.25,
    0.15,
    seconds => following(1).pluck(C5, 0, { seconds }).selected === 7,
  ],
  [
    'a short note is followed though it wavers, cents',
    5,
    10,
    by =>
      following(1).pluck(C5, wavering(0, by), { seconds: 0.4 }).selected === 7,
  ],
  [
    'Follow reaches a flat string, cents',
    -95,
    -105,
    cents => following(1).pluck(E4, cents).selected === 5,
  ],
  [
    'Follow keeps to an overwound string through a leap, cents',
    240,
    400,
    leap =>
      following(9)
        .pluck(G4, 60)
        .pluck(G4, 60 + leap).selected === 9,
  ],
  [
    'and to a slack one',
    480,
    900,
    leap =>
      following(1)
        .pluck(G4, -500)
        .pluck(G4, leap - 500).selected === 1,
  ],
  [
    'and to a flat one heard falling by',
    30,
    20,
    fall =>
      following(3)
        .pluck(A4, -35)
        .pluck(A4, -35 - fall)
        .pluck(G4).selected === 3,
  ],
  [
    'a string has risen to the octave below, cents',
    60,
    40,
    rise => newString(-1200 - rise).pluck(A4, -1200).turn === 'tighten',
  ],
  [
    'a rise from near the thick string’s note is asked about, cents',
    10,
    25,
    from => !new Player(6, { ticked: [5] }).pluck(E4, from).pluck(E4, 130).turn,
  ],
  [
    'a string let down from its note is still guided, cents',
    -140,
    -160,
    cents => new Player(1).pluck(E5).pluck(E5, cents).turn === 'tighten',
  ],
  [
    'with all ticked, a far note is taken for another course, cents',
    -190,
    -210,
    cents => /Did you/.test(tuned(1).pluck(E4, cents).says()),
  ],
  [
    'a pluck marks once steady, seconds',
    0.5,
    0.35,
    seconds => tuned(3).pluck(A4, 20, { seconds }).marked.length > 0,
  ],
  [
    'a pluck marks though it wavers, cents',
    1.2,
    2.5,
    by => tuned(3).pluck(A4, wavering(20, by)).marked.length > 0,
  ],
  [
    'a peg’s figure is kept through a change, cents',
    1.4,
    2.4,
    by => ringing(-20).pluck(A4, by - 20).session.cents[2] === -20,
  ],
  [
    'a string is not moving, cents',
    2.5,
    4,
    by =>
      /Not moving/.test(
        ringing(-20)
          .pluck(A4, -20)
          .pluck(A4, by - 20)
          .says(),
      ),
  ],
  [
    'the line keeps its figure through a change, cents',
    1,
    2,
    by =>
      /20 cents/.test(
        ringing(0, 1, { other: A4 + 0.2 })
          .ring(A4, 0, 1, { other: A4 + 0.2 + by / 100 })
          .says(),
      ),
  ],
  [
    'a brief swing leaves the arrow, seconds',
    0.13,
    0.2,
    seconds => ringing(-20).ring(A4, 20, seconds).turn === 'tighten',
  ],
  [
    'the start of a pluck or strum brings no advice, seconds',
    0.25,
    0.35,
    seconds => !ringing(20, seconds).turn,
  ],
  [
    'new advice stands, seconds',
    0.5,
    0.7,
    seconds => ringing(-20, 0.3).ring(A4, 20, seconds).turn === 'tighten',
  ],
  [
    'a silence is only a dip, seconds',
    0.4,
    0.6,
    seconds => /^Hold/.test(ringing(0, 0.8).wait(seconds).says()),
  ],
  [
    'the needle rests, seconds',
    1.4,
    1.6,
    seconds => ringing(-20).wait(seconds).readout !== null,
  ],
  [
    'a pluck is called out, seconds',
    0.45,
    0.3,
    seconds => ringing(-20, seconds).readout.call !== null,
  ],
  [
    'a strum stays on show, seconds',
    13,
    15,
    seconds => tuned(1).strum().wait(seconds).tuner.view.strum !== null,
  ],
  [
    'the tenth tick’s banner outlasts a flat pluck, seconds',
    2.2,
    2.7,
    seconds =>
      /^All/.test(
        new Player(1, { ticked: ALL.slice(1) })
          .strike()
          .ring(E5, 0, 1.1)
          .strike()
          .ring(E5, -20, seconds)
          .says(),
      ),
  ],
];

test.each(LIMITS)('%s: %d, and not %d', (_, inside, outside, holds) => {
  expect([holds(inside), holds(outside)]).toEqual([true, false]);
});
