import { A4, ALL, C5, E4, E5, G4, Player } from './Player';

const following = (string, ticked = []) =>
  new Player(string, { ticked, followPluck: true });

test('a pluck selects its string only with Follow on', () => {
  expect(following(1).pluck(C5, -80).selected).toBe(7);
  expect(new Player(1).pluck(C5, -30).selected).toBe(1);
});

test('a pitch between the selected note and the next is left with the selected string', () => {
  const player = following(9).pluck(G4, 110);
  expect([player.selected, player.turn]).toEqual([9, 'loosen']);
});

test('turning Follow on says what it does, and frees a tapped peg', () => {
  const player = new Player(1).tap(3);
  player.tuner.update({ ...player.setup, followPluck: true }, player.session);
  expect(player.wait(3).says()).toMatch(
    'A peg you tap stays selected until it ticks',
  );
  expect(player.pluck(C5).selected).toBe(7);
});

describe.each([
  ['with Follow on', string => following(string)],
  ['with all ten ticked', string => new Player(string, { ticked: ALL })],
])('%s', (_, start) => {
  test.each([
    [[60, 110, 200]],
    [[60, 200]],
    [[-40, 110, 290, 500]],
    [[40, 160, 200]],
    [[60, 110, 5, 200]],
  ])('a G wound up through %j stays selected, to be loosened', steps => {
    const player = start(9);
    const { ticked } = player;
    for (const cents of steps) {
      player.settle(G4, cents);
      expect([player.selected, player.turn]).toEqual([
        9,
        cents > 0 ? 'loosen' : 'tighten',
      ]);
    }
    expect(player.ticked).toEqual(ticked);
  });

  test('so does one wound up while it rings', () => {
    const player = start(9)
      .pluck(G4, at => Math.min(200, 10 + 150 * at), { seconds: 3 })
      .settle(A4);
    expect([player.selected, ...player.turns]).toEqual([9, 'loosen']);
  });

  test('an A let down to G stays selected, to be tightened', () => {
    const player = start(3)
      .pluck(A4, -60)
      .pluck(A4, -110)
      .settle(G4)
      .settle(G4);
    expect([player.selected, ...player.turns]).toEqual([3, 'tighten']);
  });

  test('a G that is nearly there is left for a plucked A', () => {
    expect(start(9).pluck(G4, -30).pluck(G4, 6).pluck(A4, -20).selected).toBe(
      3,
    );
  });

  test('a tapped peg stays selected until it ticks', () => {
    const player = start(1).tap(3).pluck(A4, -110);
    expect([player.selected, player.turn]).toEqual([3, 'tighten']);
    expect(player.pluck(C5).selected).toBe(3);
    expect(player.settle(A4).pluck(C5).selected).toBe(7);
  });

  test('a brief sound moves nothing', () => {
    expect(start(1).pluck(C5, 0, { seconds: 0.15 }).selected).toBe(1);
  });
});

test('a pluck that moves the selection earns no tick, and the line names the string', () => {
  const player = following(1)
    .settle(E5)
    .settle(E5)
    .pluck(E5, 0, { seconds: 3 });
  expect([player.ticked, player.selected]).toEqual([[1, 2], 6]);
  expect(player.says()).toMatch('Pluck string 6 · course 3, thin');
  expect(player.settle(E5).ticked).toEqual([1, 2, 6]);
});

test('nor do the plucks that follow it without a pause, if a ticked string has that note', () => {
  const quickly = (player, midi) =>
    [1, 2, 3, 4].reduce(
      each => each.pluck(midi, 0, { seconds: 1.2, gap: 0 }),
      player,
    );
  expect(quickly(following(3, [1, 2]), E5).ticked).toEqual([1, 2]);
  expect(quickly(following(3, [1, 2]), C5).ticked).toEqual([1, 2, 7]);
});

test('the thin string is not left for its ticked partner', () => {
  const player = following(6, [5]).pluck(E4, 30);
  expect([player.selected, player.turn, player.marked]).toEqual([
    6,
    undefined,
    [],
  ]);
});

test('with all ten ticked, a pluck within 50 cents selects its note without a question', () => {
  const player = new Player(10, { ticked: ALL }).pluck(A4, -45);
  expect([player.selected, player.turn]).toEqual([3, 'tighten']);
  expect(player.said).not.toMatch('Did you');
});

test('and one further out is asked about, with no arrow on the wrong peg', () => {
  const player = new Player(10, { ticked: ALL }).pluck(A4, -70);
  expect([player.selected, player.says(), ...player.turns]).toEqual([
    10,
    'Did you pluck string 3, A4?',
  ]);
});

test('the last string tuned, even from far above, does not claim the next note’s plucks', () => {
  const finish = () =>
    new Player(10, { ticked: ALL.slice(0, 9) })
      .pluck(G4, 110)
      .settle(G4)
      .wait(3)
      .forget();
  expect(finish().pluck(A4).selected).toBe(3);
  expect([...finish().pluck(A4, -70).turns]).toEqual([]);
});

test('a followed string that settles hands the selection back to a marked one, with no question as it rings on', () => {
  const player = new Player(1, { ticked: ALL })
    .strum({ [A4]: [-20] })
    .pluck(C5, 0, { seconds: 3 });
  expect(player.selected).toBe(3);
  expect(player.said).not.toMatch('Did you');
});
