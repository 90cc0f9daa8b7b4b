import { adviceWording } from '../../formatters/advice';
import { noteNames } from '../../formatters/notes';
import { createTranslator } from '../../locales';
import { Listening } from '../../services/Listening';
import { SustainedTone } from '../../services/sound/SustainedTone';
import { StringTuner } from '../../services/StringTuner';
import {
  changeA4,
  chooseTuning,
  selectSession,
  selectString,
  selectTuning,
} from '../../slices/tuning';
import { fakePorts } from '../support/fakePorts';
import { startServices, wait } from '../support/services';
import { Scene } from '../support/signals';

const { t } = createTranslator('en');

async function tunerOn(selected, stored = {}) {
  const app = await startServices(
    fakePorts({ tunerSession: { selected }, ...stored }),
  );
  const tuner = app.services.get(StringTuner);
  app.services.get(Listening).listen('measure', tuner.hear);
  await wait();
  const session = () => selectSession(app.store.getState());
  return {
    ...app,
    tuner,
    session,
    pluck: (midi, cents = 0, seconds = 0.9) =>
      app.microphone.hear(new Scene(seconds + 0.3).pluck(0.3, midi, { cents })),
    turn: () => tuner.advice.get().turn,
    says: () =>
      adviceWording(tuner.advice.get(), {
        t,
        names: noteNames(t, 'letter'),
        tuning: selectTuning(app.store.getState()),
        session: session(),
      })
        .filter(Boolean)
        .join(' / '),
  };
}

test.each([
  [2, 69, -20, 'tighten', 'A little low: tighten'],
  [2, 69, 20, 'loosen', 'A little high: loosen'],
  [2, 69, 1, undefined, 'Hold it there and let it ring'],
  [2, 69, -70, 'tighten', 'Hearing G♯4, 1 semitone low / Tighten slowly.'],
  [
    0,
    74,
    0,
    'tighten',
    'Hearing D5, 2 semitones low / Follow the string to its peg, then tighten.',
  ],
  [2, 70, 0, 'loosen', /^Hearing B♭4, 1 semitone high \/ Too tight/],
  [2, 72, 10, undefined, 'Did you pluck string 7, C5?'],
  [2, 65, 0, undefined, 'New string, or a ronroco?'],
  [4, 64, -20, 'tighten', 'A little low: tighten / Hearing the thick string'],
  [
    4,
    76,
    0,
    undefined,
    'Hearing the thin string / That is the other one of this pair.',
  ],
  [
    5,
    64,
    -20,
    undefined,
    'Hearing the thick string / It is low: tighten it at its own peg.',
  ],
  [5, 74, 0, undefined, /Thick string: loosen. Thin string: tighten./],
])(
  'string index %d hearing MIDI %d %d cents',
  async (selected, midi, cents, turn, words) => {
    const tuner = await tunerOn(selected);
    await tuner.pluck(midi, cents);
    expect(tuner.says()).toMatch(words);
    expect(tuner.turn()).toBe(turn);
  },
);

test('the thick string is never steered up from above its own note', async () => {
  for (let cents = 20; cents < 1200; cents += 58) {
    const { tuner, pluck, turn } = await tunerOn(4);
    [67, 69, 72].forEach(note => tuner.answer(note));
    await pluck(64, cents, 0.5);
    expect(tuner.advice.get().kind).not.toBe('pluck');
    expect(turn()).not.toBe('tighten');
  }
});

test('once its questions are answered, a far string is guided up', async () => {
  const { tuner, pluck, says } = await tunerOn(2);
  await pluck(57);
  tuner.answer('slack');
  await pluck(57, 10);
  expect(says()).toMatch('Hearing A3, 12 semitones low');
  await pluck(67);
  tuner.answer(67);
  await pluck(67);
  expect(says()).toMatch('Hearing G4, 2 semitones low');
  await pluck(72);
  expect(says()).toMatch('Did you pluck string 7');
});

test('"Wrong peg?" takes three plucks that stay put, and ends when the pitch moves', async () => {
  const { pluck, says } = await tunerOn(2);
  await pluck(69, -30);
  await pluck(69, -30);
  expect(says()).toMatch('tighten');
  await pluck(69, -29);
  expect(says()).toMatch('Wrong peg?');
  await pluck(69, -20);
  expect(says()).toMatch('tighten');
});

test.each([
  [
    'Damp the other string of the pair',
    new Scene(2.2).pluck(0.3, 69, { cents: -8 }).pluck(0.3, 69, { cents: 8 }),
  ],
  [
    'Pluck again and let it ring',
    new Scene(2).pluck(0.3, 69, { seconds: 0.7 }),
  ],
  ['The room is too loud', new Scene(3, { hissDbfs: -25 })],
  ['The microphone is silent', new Scene(3, { hissDbfs: -200 })],
])('says "%s"', async (words, scene) => {
  const { microphone, says, session } = await tunerOn(2);
  await microphone.hear(scene);
  expect(says()).toMatch(words);
  expect(session().tuned).not.toContain(true);
});

test('advice stands for over half a second even when the pitch wavers across the band', async () => {
  const { microphone, tuner } = await tunerOn(2);
  const changes = [];
  tuner.advice.subscribe(() => changes.push(Date.now()));
  await microphone.hear(
    new Scene(5).tone(0.3, 69, { seconds: 5, bend: s => 9 * Math.sin(9 * s) }),
  );
  expect(changes.length).toBeGreaterThan(2);
  expect(
    Math.min(...changes.slice(1).map((at, i) => at - changes[i])),
  ).toBeGreaterThan(550);
});

test('the note that ticked neither ticks nor advises the next string, and only the tick reaches the store', async () => {
  const { microphone, tuner, session, store, system } = await tunerOn(1);
  const afterTick = new Set();
  const changed = jest.fn();
  store.subscribe(changed);
  await microphone.hear(
    new Scene(4).pluck(0.3, 76, { seconds: 4, dbPerSecond: 6 }),
    () => {
      if (session().tuned[1]) {
        afterTick.add(tuner.advice.get().kind);
      }
    },
  );
  expect([...afterTick]).toEqual(['pluck']);
  expect(session().selected).toBe(2);
  expect(changed).toHaveBeenCalledTimes(1);
  expect(system.hapticTap).toHaveBeenCalledTimes(1);
});

test('the needle closes 30% of the gap a frame, and is "in tune" only with the second full', async () => {
  const { microphone, tuner } = await tunerOn(2);
  const readouts = [];
  await microphone.hear(
    new Scene(2.2).tone(0.3, 69, { bend: s => (s < 0.6 ? -30 : 0) }),
    () => readouts.push(tuner.readout.get()),
  );
  const holding = readouts.filter(each => each?.state === 'holding');
  expect(holding[2].cents / holding[1].cents).toBeCloseTo(0.7, 1);
  expect(holding).toHaveLength(21);
  expect(
    readouts
      .filter(each => each?.state === 'inTune')
      .every(each => each.hold === 1),
  ).toBe(true);
});

test('the selection wraps round to the next untuned string', async () => {
  const tuned = [true, true, false, true, true, true, true, true, false, true];
  const { pluck, session } = await tunerOn(8, {
    tunerSession: { tuned, selected: 8 },
  });
  await pluck(67, 0, 1.3);
  expect(session().selected).toBe(2);
});

test('either octave ticks the octave course, which says when one octave earned both', async () => {
  const { pluck, session, says } = await tunerOn(4);
  expect(says()).toMatch('the thick one');
  await pluck(76, 0, 1.3);
  await pluck(76, 0, 1.3);
  expect(session().tuned.slice(4, 6)).toEqual([true, true]);
  expect(says()).toMatch('Both ticks came from E5. Check string 5.');
});

test.each([
  ['string', selectString(3)],
  ['tuning', chooseTuning('mine')],
  ['A4', changeA4(440.2)],
])('changing %s restarts the hold', async (_, change) => {
  const customTunings = [
    { id: 'mine', name: 'Mine', baseId: 'natural', midi: Array(10).fill(69) },
  ];
  const { microphone, store, session } = await tunerOn(2, { customTunings });
  setTimeout(() => store.dispatch(change), 1000);
  await microphone.hear(new Scene(1.9).tone(0.3, 69));
  expect(session().tuned).not.toContain(true);
});

test('the reference tone and its echo earn no tick, and the next pluck does', async () => {
  const { microphone, services, session, pluck } = await tunerOn(2);
  services.get(SustainedTone).play(440, 3);
  await microphone.hear(new Scene(4.5).tone(0.1, 69, { seconds: 3.9 }));
  expect(session().tuned).not.toContain(true);
  await pluck(69, 0, 1.3);
  expect(session().tuned[2]).toBe(true);
});

test.each([
  [true, 6],
  [false, 0],
])(
  'with Follow my pluck %s, a C selects string index %d',
  async (followPluck, selected) => {
    const { pluck, session } = await tunerOn(0, { settings: { followPluck } });
    await pluck(72, -30);
    expect(session().selected).toBe(selected);
  },
);

test('a string last heard sharp does not leave "tighten" on the screen', async () => {
  const { microphone, turn } = await tunerOn(0);
  await microphone.hear(
    new Scene(3).pluck(0.3, 76, {
      seconds: 1.3,
      bend: s => -200 + 900 * Math.max(0, s - 0.7),
    }),
  );
  expect(turn()).toBe('loosen');
});

test('the over-tightening warning outlasts repeated plucks and a rise to the next course’s note', async () => {
  const { pluck, says } = await tunerOn(8);
  for (const note of [68, 68, 68, 69]) {
    await pluck(note);
    expect(says()).toMatch('Too tight');
  }
});
