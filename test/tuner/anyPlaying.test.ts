import seedrandom from 'seedrandom';
import { TEMPLE_NATURAL, partnerOf } from '../../model/theory/tuning';
import { ALL, Player } from './Player';

const OWN_TUNINGS = [
  [76, 76, 69, 57, 76, 64, 72, 71, 67, 67],
  [69, 69, 69, 69, 40, 88, 70, 70, 68, 68],
];

test.each([TEMPLE_NATURAL, ...OWN_TUNINGS].map(midi => [midi]))(
  'whatever is played in %j, ticks are earned and no arrow points up from above',
  midi => {
    const random = seedrandom.alea(midi.join());
    const pick = list => list[Math.floor(random() * list.length)];
    const faults = [];
    let ticks = 0;
    for (let round = 0; round < 12; round++) {
      const player = new Player(pick(ALL), {
        midi,
        followPluck: round % 2 === 0,
        ticked: ALL.filter(() => random() < round / 10),
      });
      for (let step = 0; step < 25; step++) {
        const before = player.ticked;
        const [note, cents] = [
          pick([pick(midi), midi[player.selected - 1]]),
          pick([0, 0, -5, 20, -60, 110, -400, -1200]),
        ];
        const move = pick([
          'settle',
          'settle',
          'settle',
          'pair',
          'strum',
          'tap',
          'answer',
        ]);
        ({
          settle: () => player.settle(note, cents),
          pair: () =>
            player.pluck(note, 0, { seconds: 1.3, other: note - 0.2 }),
          strum: () => player.strum({ [note]: pick([[], [cents % 50]]) }),
          tap: () => player.tap(pick(ALL)),
          answer: () => player.answer(pick(['newString', 'slipped', note])),
        })[move]();

        const earned = player.ticked.filter(string => !before.includes(string));
        const heard = move === 'settle' ? note + cents / 100 : NaN;
        ticks += earned.length;
        if (
          player.ticked.length !== before.length + earned.length ||
          earned.length > 1 ||
          earned.some(
            string =>
              heard !== midi[string - 1] &&
              heard !== midi[partnerOf(string - 1)],
          ) ||
          player.marked.some(string => !player.ticked.includes(string)) ||
          (player.turn === 'tighten' && heard >= midi[player.selected - 1]) ||
          /undefined|NaN|advice\.|{{| 0 semi/.test(
            player.says() + player.says('es'),
          )
        ) {
          faults.push({ round, step, move, heard, says: player.says() });
        }
      }
    }
    expect(faults).toEqual([]);
    expect(ticks).toBeGreaterThan(5);
  },
);
