import { Scene } from '../support/signals';
import { A4, C5, E4, E5, G4, Player } from './Player';

const QUESTION = /Did you pluck|New string, or|Which string/;

test.each([
  [3, A4, -20, 'tighten', 'A little low: tighten / String 3 · course 2'],
  [3, A4, 20, 'loosen', 'A little high: loosen'],
  [3, A4, 1, undefined, 'Hold it there and let it ring'],
  [3, A4, -70, 'tighten', 'Hearing G♯4, 1 semitone low / Tighten slowly.'],
  [
    1,
    E5,
    -200,
    'tighten',
    /^Hearing D5, 2 semitones low .* Follow it to its peg, then tighten/,
  ],
  [3, A4, 100, 'loosen', 'Hearing B♭4, 1 semitone high / Too tight'],
  [3, C5, 10, undefined, 'Did you pluck string 7, C5?'],
  [3, A4, -400, undefined, 'New string, or a ronroco?'],
  [5, E4, -20, 'tighten', 'A little low: tighten / String 5 · course 3, thick'],
  [
    5,
    E5,
    0,
    undefined,
    'Hearing the thin string / That is the other one of this pair.',
  ],
  [5, E5, -20, undefined, 'Pluck the thick string alone'],
  [5, E5, -200, 'loosen', 'Loosen it if it is the thick one'],
  [6, E4, -20, undefined, 'Pluck the thin string alone'],
])(
  'string %d hearing MIDI %d at %d cents',
  (string, midi, cents, turn, words) => {
    const player = new Player(string).pluck(midi, cents, { gap: 0 });
    expect(player.says()).toMatch(words);
    expect(player.turn).toBe(turn);
  },
);

test('Spanish gives the turn as an order', () => {
  expect(new Player(5).pluck(E4, -20).says('es')).toBe(
    'Un poco baja: ténsala / Cuerda 5 · orden 3, gruesa',
  );
  expect(new Player(1).pluck(E5, 20).says('es')).toMatch(
    'Un poco alta: aflójala',
  );
});

describe('an octave under the target', () => {
  test.each([-1290, -1200, -1110])(
    '%d cents never gets "tighten", whatever is answered',
    cents => {
      const player = new Player(3)
        .pluck(A4, cents)
        .answer('newString')
        .pluck(A4, cents)
        .pluck(A4, cents + 5);
      expect(player.says()).toMatch('an octave low');
      expect([...player.turns]).toEqual([]);
    },
  );

  test('nor does the thick E, heard while string 1 is selected', () => {
    const player = new Player(1)
      .pluck(E4)
      .answer(E4)
      .pluck(E4)
      .answer('newString')
      .pluck(E4);
    expect([...player.turns]).toEqual([]);
  });

  test('a string seen rising there does', () => {
    const player = new Player(3)
      .pluck(A4, -1400)
      .answer('newString')
      .pluck(A4, -1200);
    expect(player.turn).toBe('tighten');
  });
});

describe('the thin string of the octave course', () => {
  const afterThick = () => new Player(5).settle(E4).forget();

  test.each([-100, -700, -1000, -1500])(
    'at %d cents is tightened, measured from its own note',
    cents => {
      const player = afterThick().pluck(E5, cents);
      expect([player.selected, player.turn]).toEqual([6, 'tighten']);
      expect(player.readout.cents).toBeCloseTo(cents);
      expect(player.said).not.toMatch(QUESTION);
    },
  );

  test('on another course’s note is tightened only if it is not that course', () => {
    expect(afterThick().pluck(A4).pluck(A4).says()).toMatch(
      'Tighten string 6, unless you plucked string 3.',
    );
  });

  test.each([-1290, -1230, -1170, -1105])(
    'at %d cents has no arrow, and is asked for alone',
    cents => {
      const player = afterThick().pluck(E5, cents);
      expect(player.says()).toMatch('Pluck the thin string alone');
      expect([...player.turns]).toEqual([]);
    },
  );

  test('is guided up through the thick string’s note, and earns no tick there', () => {
    const player = afterThick();
    for (const cents of [-1500, -1290, -1200, -1170, -900]) {
      expect(player.settle(E5, cents).turn).toBe('tighten');
    }
    expect(player.ticked).toEqual([5]);
  });

  test('is not taken for a thick string that rises because the wrong peg is turned', () => {
    const player = afterThick().pluck(E4, at => 150 * at, { seconds: 2 });
    expect([...player.turns]).toEqual([]);
    expect(player.says()).toMatch('Which string is it?');
  });

  test('is asked about once while the thick one has no tick', () => {
    const player = new Player(6).pluck(E5, -700);
    expect([player.says(), player.turn]).toEqual([
      'Hearing A4. Which string is it?',
      undefined,
    ]);
    expect(player.answer('thin').turn).toBe('tighten');
    player.pluck(E5, -400).pluck(E5, -1000);
    expect(player.said).not.toMatch(QUESTION);
  });

  test('gives way to the thick string, which is loosened, if that is the answer', () => {
    const player = new Player(6)
      .pluck(E5, -400)
      .answer('thick')
      .pluck(E5, -400)
      .pluck(E5, -600);
    expect([player.selected, ...player.turns]).toEqual([5, 'loosen']);
    expect(player.says()).toMatch('Too tight');
  });
});

describe('the thick string', () => {
  test('is never steered up from above its own note', () => {
    for (let cents = 20; cents < 1400; cents += 29) {
      const player = new Player(5)
        .pluck(E4, cents)
        .answer(Math.round(E4 + cents / 100))
        .pluck(E4, cents);
      expect(player.says()).not.toMatch(/^Pluck string/);
      expect(player.turns).not.toContain('tighten');
    }
  });

  test('earns no tick when wound up to the thin one’s note', () => {
    const player = new Player(5);
    for (let cents = 100; cents <= 1200; cents += 100) {
      expect(player.settle(E4, cents).says()).toMatch('Too tight');
    }
    expect(player.ticked).toEqual([]);
  });
});

describe('a new string', () => {
  test.each([false, true])(
    'comes up from slack with one question, counting down (follow %s)',
    followPluck => {
      const player = new Player(1, { followPluck })
        .pluck(E5, -1500)
        .answer('newString');
      for (const semitones of [14, 12, 9, 7, 4, 2]) {
        expect(player.settle(E5 - semitones).says()).toMatch(
          `: ${semitones} semitones to go`,
        );
      }
      expect(player.settle(E5).ticked).toEqual([1]);
      expect(player.said).not.toMatch(QUESTION);
    },
  );
});

describe('a string that was just heard up to pitch', () => {
  test.each([
    ['a new one', () => new Player(1).pluck(E5, -1400).answer('newString')],
    ['the thin one', () => new Player(6, { ticked: [5] })],
    ['one that was asked about', () => new Player(1).pluck(C5).answer(C5)],
  ])('is not tightened for a sound far below: %s', (_, start) => {
    for (let cents = -200; cents > -1500; cents -= 50) {
      const player = start()
        .pluck(E5, 20)
        .wait(5)
        .forget()
        .pluck(E4)
        .pluck(E5, cents)
        .pluck(E5, cents);
      expect([...player.turns]).toEqual([]);
    }
  });

  test('is guided up again once the player says that it slipped', () => {
    const player = new Player(1).pluck(E5, -10).pluck(E5, -300);
    expect(player.says()).toMatch('Did string 1 slip?');
    expect(player.answer('slipped').pluck(E5, -300).turn).toBe('tighten');
  });
});

test('three plucks that stay put keep the arrow and add a hint, until the pitch moves', () => {
  const player = new Player(3).pluck(A4, -18).pluck(A4, -18);
  expect(player.said).not.toMatch('Not moving');
  expect(player.pluck(A4, -17).says()).toBe(
    'A little low: tighten / Not moving? Follow the string to its peg.',
  );
  expect(player.turn).toBe('tighten');
  expect(player.pluck(A4, -10).says()).not.toMatch('Not moving');
});

test('the over-tightening warning outlasts repeated plucks and a rise to the next course’s note', () => {
  const player = new Player(9);
  for (const cents of [100, 100, 100, 200]) {
    expect(player.pluck(G4, cents).says()).toMatch('Too tight');
  }
});

test.each([
  [1, C5],
  [1, 60],
  [6, 74],
])(
  'the question on string %d about MIDI %d lapses in silence',
  (string, midi) => {
    const player = new Player(string).pluck(midi).wait(4);
    expect(player.says()).toMatch(QUESTION);
    expect(player.wait(3).says()).toMatch(`Pluck string ${string}`);
  },
);

test('syllables bring no question, advice or needle', () => {
  const player = new Player(1);
  for (const midi of [48, 52, 57, 60]) {
    player.pluck(midi, at => 300 * at, { seconds: 0.3, gap: 0 });
    expect(player.readout).toBeNull();
  }
  expect(player.lines.size).toBe(1);
  expect(player.pluck(50, 0, { seconds: 0.35 }).lines.size).toBe(1);
});

test('advice stands for over half a second even when the pitch wavers across the band', () => {
  const player = new Player(3).strike();
  const changes = [];
  for (let frame = 0; frame < 100; frame++) {
    const before = player.says();
    if (player.ring(A4, 9 * Math.sin(0.42 * frame), 0.01).says() !== before) {
      changes.push(player.atMs);
    }
  }
  expect(changes.length).toBeGreaterThan(2);
  expect(
    Math.min(...changes.slice(1).map((at, i) => at - changes[i])),
  ).toBeGreaterThan(550);
});

test.each([
  [20, -20],
  [-20, 20],
])(
  'a note at %d cents whose last frame strays to %d leaves "loosen"',
  (cents, last) => {
    expect(
      new Player(3).strike().ring(A4, cents, 1).ring(A4, last, 0.01).wait(1)
        .turn,
    ).toBe('loosen');
  },
);

test('a string last heard sharp does not leave "tighten" on the screen', () => {
  const player = new Player(1).pluck(
    E5,
    at => -200 + 900 * Math.max(0, at - 0.7),
    { seconds: 1.05 },
  );
  expect(player.turn).toBe('loosen');
});

test.each([
  [
    'Pluck again and let it ring',
    () => new Scene(2).pluck(0.3, A4, { seconds: 0.7 }),
  ],
  ['The room is too loud', () => new Scene(3, { hissDbfs: -25 })],
  ['The microphone is silent', () => new Scene(3, { hissDbfs: -200 })],
  ['Pluck string 3', () => new Scene(8).speech(0.3, 7, -45)],
])('on sound, says "%s"', (words, scene) => {
  const player = new Player(3).hear(scene());
  expect(player.says()).toMatch(words);
  expect(player.said).not.toMatch(QUESTION);
  expect(player.ticked).toEqual([]);
});
