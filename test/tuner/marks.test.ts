import { TUNINGS } from '../../content/tuningList';
import { verdictOf } from '../../model/tuner/strum';
import { A4, ALL, C5, E4, E5, G4, Player } from './Player';

const BANNER = 'All strings in tune';
const tuned = () => new Player(10, { ticked: ALL });

test.each([
  [[], 'unheard'],
  [[-3, 3], 'fine'],
  [[0, 3.01], 'close'],
  [[-7.99], 'close'],
  [[-8, 0], 'off'],
])('%j cents is %s', (cents, verdict) => {
  expect(verdictOf(cents)).toBe(verdict);
});

test.each([
  [
    { [A4]: [-14, 0] },
    [3, 4],
    'A pair: one string is 14 cents low / Check strings 3 and 4',
  ],
  [{ [C5]: [20] }, [7, 8], 'C pair: 20 cents high / Check strings 7 and 8'],
  [
    { [G4]: [-20, 9] },
    [9, 10],
    'G pair: one string is 20 cents low, another 9 cents high',
  ],
  [
    { [E5]: [0, 12] },
    [1, 2, 6],
    'E5 strings: one string is 12 cents high / Check strings 1, 2 and 6',
  ],
  [
    { [E4]: [-30], [A4]: [0, 9] },
    [3, 4, 5],
    'E4 string: 30 cents low / Check strings 3, 4 and 5',
  ],
  [{ [A4]: [-5] }, [], 'A pair: 5 cents low / That is close'],
  [{ [A4]: [], [G4]: [-20] }, [], 'Not heard: A4'],
  [
    { [E4]: [], [G4]: [], [A4]: [], [C5]: [], [E5]: [] },
    [],
    'That strum was not heard',
  ],
  [{}, [], `${BANNER} / That strum was true`],
])('a strum that finds %j marks %j', (found, marked, words) => {
  const player = tuned().strum(found);
  expect([player.ticked, player.marked]).toEqual([ALL, marked]);
  expect(player.says()).toMatch(words);
});

test.each(TUNINGS)('a strum marks the second course in $id', ({ midi }) => {
  expect(
    new Player(1, { ticked: ALL, midi }).strum({ [midi[2]]: [-20, 0] }).marked,
  ).toEqual([3, 4]);
});

test('a strum earns no tick, nor does the last of its strings to die, and it brings no stray advice', () => {
  const player = new Player(3)
    .pluck(C5)
    .forget()
    .strum()
    .ring(A4, 0, 2)
    .ring(C5, -20, 2);
  expect(player.ticked).toEqual([]);
  expect([...player.lines]).toEqual([
    'Checking all ten strings / Let them ring.',
    'That strum was true / Pluck each string alone for its tick.',
  ]);
});

test('another strum checks again, a pluck brings the needle back, and a result lapses', () => {
  const player = new Player(3).strum({ [A4]: [-20] });
  expect(
    player.strike().frames(0.2, () => ({ strumming: true })).tuner.view.strum,
  ).toBe('listening');
  expect(player.strum({ [A4]: [-10] }).says()).toMatch('10 cents low');
  expect(player.pluck(A4, -10).tuner.view.strum).toBeNull();
  expect(player.strum().wait(15).tuner.view.strum).toBeNull();
});

test('a note that still has an unticked string marks no ticked peg', () => {
  const player = new Player(6, { ticked: [1, 2, 3, 4, 5] }).strum({
    [E5]: [-20, 0],
    [E4]: [10],
  });
  expect([player.marked, player.selected]).toEqual([[5], 6]);
  expect(player.says()).toMatch('Check strings 5 and 6');
});

test.each([
  [-7, []],
  [-9, [3]],
  [49, [3]],
  [-60, []],
])('a steady pluck at %d cents marks %j', (cents, marked) => {
  const player = tuned().tap(3).pluck(A4, cents);
  expect([player.ticked, player.marked]).toEqual([ALL, marked]);
});

test('a pluck that only starts sharp marks nothing', () => {
  expect(tuned().pluck(G4, at => 14 * Math.exp(-4 * at)).marked).toEqual([]);
});

test('marks replace the banner, the selection advances through them, and the banner returns', () => {
  const player = tuned()
    .strum({ [A4]: [-20, 0] })
    .wait(20);
  expect(player.says()).toBe(
    'Check strings 3 and 4 / Pluck string 3 · course 2, or strum again.',
  );
  expect(player.forget().settle(A4).selected).toBe(4);
  expect(player.pluck(A4, -20).wait(5).says()).toMatch('Check string 4');
  expect(player.said).not.toMatch(BANNER);
  expect(player.settle(A4).says()).toMatch(BANNER);
});

test('one run of plucks clears one mark', () => {
  const player = tuned().strum({ [A4]: [-20, 0] });
  [1, 2, 3, 4].forEach(() => player.pluck(A4, 0, { seconds: 1.2, gap: 0 }));
  expect(player.marked).toEqual([4]);
});

test('the thick string does not clear the thin one’s mark', () => {
  expect(
    tuned()
      .strum({ [E5]: [-20, 0] })
      .settle(E5)
      .settle(E5)
      .settle(E4).marked,
  ).toEqual([6]);
});

test('a string turned away and back while it rings is marked and cleared', () => {
  const player = tuned().strike().ring(G4, 0, 1.2).ring(G4, 20, 0.6);
  expect(player.marked).toEqual([10]);
  expect(player.ring(G4, 0, 1.2).marked).toEqual([]);
});

test('a close strum changes nothing; a fine one clears the mark and renews the tick', () => {
  const player = tuned();
  const [tickedAt] = player.session.tunedAt;
  player.strum({ [A4]: [-20, 0] }).strum({ [A4]: [-5] });
  expect([player.marked, player.session.tunedAt[2]]).toEqual([
    [3, 4],
    tickedAt,
  ]);
  expect(player.strum().marked).toEqual([]);
  expect(player.session.tunedAt).not.toContain(tickedAt);
});

test('the tenth tick shows the banner even with a mark left, which then replaces it', () => {
  const player = new Player(10, { ticked: ALL.slice(0, 9) })
    .strum({ [E4]: [-20] })
    .settle(G4);
  expect(player.says()).toMatch(BANNER);
  expect(player.tuner.view.lastTick).toEqual({ string: 9, finished: true });
  expect([player.wait(4).says(), player.selected]).toEqual([
    expect.stringMatching('^Check string 5'),
    5,
  ]);
  expect(player.settle(E4).tuner.view.lastTick.finished).toBe(false);
});

test('the idle line invites a strum, and urges one when ticks are old', () => {
  expect(new Player(1).says()).toMatch('strum all ten');
  for (const player of [tuned(), new Player(2, { ticked: [1] })]) {
    player.atMs = 3600_000;
    expect(player.says()).toMatch('Strings drift. Strum');
  }
});

test('each string keeps its last measured cents, where the sound says whose they are', () => {
  const player = new Player(1).settle(E5, 2).pluck(E5, -18.4).pluck(C5, 30);
  expect(player.session.cents.slice(0, 3)).toEqual([2, -18, null]);
  expect(
    tuned()
      .strum({ [A4]: [-20, 0], [E4]: [12] })
      .session.cents.slice(1, 5),
  ).toEqual([1, null, null, 12]);
});
