import { Scene } from '../support/signals';
import { A4, ALL, E4, E5, G4, Player } from './Player';

test.each([
  [3, [3]],
  [-3, [3]],
  [3.01, []],
  [-3.01, []],
])('%d cents ticks %j', (cents, ticked) => {
  expect(new Player(3).settle(A4, cents).ticked).toEqual(ticked);
});

test.each([
  ['a reading outside the band', player => player.ring(A4, 4, 0.01)],
  ['no reading', player => player.wait(0.01)],
  ['a doubt', player => player.ring(A4, 0, 0.01, { doubt: 'strayed' })],
])('one frame with %s starts the second again', (_, slip) => {
  const player = slip(new Player(3).strike().ring(A4, 0, 0.9));
  expect(player.ring(A4, 0, 1).ticked).toEqual([]);
  expect(player.ring(A4, 0, 0.01).ticked).toEqual([3]);
});

test('the needle closes 30% of the gap a frame, and is "in tune" only with the second full', () => {
  const player = new Player(3).strike().ring(A4, -30, 0.5).ring(A4, 0, 0.01);
  expect(player.readout.cents).toBeCloseTo(-21);
  expect(player.readout.rawCents).toBeCloseTo(0);
  expect(player.ring(A4, 0, 0.95).readout.state).toBe('holding');
  expect(player.ring(A4, 0, 0.01).readout).toMatchObject({
    state: 'inTune',
    hold: 1,
  });
});

test('the selection wraps round to the next untuned string', () => {
  const ticked = ALL.filter(string => string !== 3 && string !== 9);
  expect(new Player(9, { ticked }).settle(G4).selected).toBe(3);
});

test('the note that ticked neither ticks nor advises the next string', () => {
  const player = new Player(1)
    .strike()
    .ring(E5, 0, 1.2)
    .forget()
    .ring(E5, 0, 3);
  expect(player.ticked).toEqual([1]);
  expect(player.said).toBe(
    'Pluck the other string of the pair / String 2 · course 1. Damp the one you just tuned.',
  );
});

describe('a run of plucks', () => {
  const run = (player, seconds, plucks, cents = _ => 0) => {
    for (let pluck = 0; pluck < plucks; pluck++) {
      player.pluck(E5, cents(pluck), { seconds, gap: 0 });
    }
    return player;
  };

  test.each([0.3, 0.5, 0.8, 1.2, 1.4])(
    'every %d s earns one tick, with the needle live',
    seconds => {
      const player = run(new Player(1), seconds, 12);
      expect(player.ticked).toEqual([1]);
      expect(player.readout).toMatchObject({
        state: 'live',
        withheld: 'otherString',
      });
      expect(player.says()).toBe(
        'That string has its tick / Pause, then pluck string 2 · course 1.',
      );
      expect(player.wait(1.3).settle(E5).ticked).toEqual([1, 2]);
    },
  );

  test('brings no question when the next string is on another note', () => {
    const player = run(new Player(2), 0.8, 6);
    expect(player.said).not.toMatch('Did you');
    expect(player.readout.targetMidi).toBe(E5);
  });

  test('goes on through a pluck too soft to be counted', () => {
    const player = run(new Player(1), 1.15, 1).wait(0.05).ring(E5, 0, 1.15);
    expect(run(player, 1.2, 1).ticked).toEqual([1]);
  });

  test('goes on while the true string and its off partner are plucked in turn', () => {
    expect(
      run(new Player(1), 1.2, 8, pluck => (pluck % 2 ? -15 : 0)).ticked,
    ).toEqual([1]);
  });

  test('ends when the partner is heard coming into tune', () => {
    const player = run(
      new Player(1),
      1.2,
      5,
      pluck => [0, -30, -20, -9, 0][pluck],
    );
    expect(player.ticked).toEqual([1, 2]);
  });

  test.each([
    [0.3, [1]],
    [0.5, [1, 2]],
  ])('is joined by a pluck %d s after a late tick: %j', (gap, ticked) => {
    const player = new Player(1).strike().ring(E5, -10, 2).ring(E5, 0, 1.05);
    expect(player.ticked).toEqual([1]);
    expect(player.wait(gap).settle(E5).ticked).toEqual(ticked);
  });

  test.each([0.5, 0.8, 1.2])(
    'of sound, every %d s, earns one tick',
    seconds => {
      const scene = new Scene(5);
      for (let at = 0.3; at < 4.5; at += seconds) {
        scene.pluck(at, E5, { seconds });
      }
      expect(new Player(1).hear(scene).ticked).toEqual([1]);
    },
  );
});

describe('two strings at once', () => {
  test.each([
    [0, -18],
    [-18, 0],
  ])('at %d and %d cents are both shown, and earn no tick', (cents, other) => {
    const player = new Player(3).pluck(A4, cents, {
      seconds: 2,
      other: A4 + other / 100,
    });
    expect(player.says()).toBe(
      'Two strings: one is true, the other 18 cents low / Pluck one alone to find which.',
    );
    expect(player.readout.otherCents).toBeCloseTo(other);
    expect([player.ticked, player.turn]).toEqual([[], undefined]);
  });

  test('that cannot be told apart still say why there is no tick', () => {
    const player = new Player(3).pluck(A4, 0, {
      seconds: 2,
      doubt: 'twoStrings',
    });
    expect(player.says()).toBe(
      'Two strings are sounding / Pluck string 3 alone.',
    );
    expect(player.ticked).toEqual([]);
  });

  test('point to the selected peg once its partner has a tick', () => {
    const player = new Player(4, { ticked: [3] }).pluck(A4, 0, {
      other: A4 + 0.25,
    });
    expect(player.says()).toMatch(
      '25 cents high / Pluck string 4 alone and loosen it.',
    );
    expect(player.turn).toBe('loosen');
  });

  test.each([
    [5, undefined],
    [6, 'tighten'],
  ])('an octave apart are named, with string %d selected', (string, turn) => {
    const player = new Player(string).pluck(E4, 0, {
      seconds: 2,
      other: E5 - 0.2,
    });
    expect(player.says()).toMatch(
      'the thick one is true, the thin one 20 cents low',
    );
    expect(player.readout.otherCents).toBeCloseTo(-20);
    expect([player.ticked, player.turn]).toEqual([[], turn]);
  });
});

describe('either octave', () => {
  test('ticks the octave course, which says when one octave earned both', () => {
    const player = new Player(5).settle(E5).settle(E5);
    expect(player.ticked).toEqual([5, 6]);
    expect(player.says()).toMatch('Both ticks came from E5. Check string 5.');
    expect(player.strum().wait(15).says()).not.toMatch('Both ticks');
  });

  test.each([
    ['alone', player => player.pluck(E5, -6)],
    ['with its partner', player => player.pluck(E4, 0, { other: E5 - 0.2 })],
  ])('but not a string that was heard out of tune %s', (_, pluck) => {
    const player = pluck(new Player(6, { ticked: [5] })).settle(E4);
    expect(player.ticked).toEqual([5]);
    expect(player.says()).toMatch('Pluck the thin string alone');
    expect(player.settle(E5).ticked).toEqual([5, 6]);
  });
});
