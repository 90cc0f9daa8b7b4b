import { markedStrings } from '../../model/tuner/session';
import { Listening } from '../../services/Listening';
import { SustainedTone } from '../../services/sound/SustainedTone';
import { StringTuner } from '../../services/StringTuner';
import { settingsChanged } from '../../slices/settings';
import {
  changeA4,
  chooseTuning,
  saveCustomTuning,
  selectSession,
} from '../../slices/tuning';
import { fakePorts } from '../support/fakePorts';
import { startServices, wait } from '../support/services';
import { Scene } from '../support/signals';

const MINE = {
  id: 'mine',
  name: 'Mine',
  baseId: 'natural',
  midi: Array(10).fill(69),
};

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
  };
}

test.each([
  [true, 1],
  [false, 0],
])(
  'a tick reaches the store once and taps; with the sound %s it chimes %d times',
  async (tickSound, chimes) => {
    const { pluck, session, store, system, sound } = await tunerOn(1, {
      settings: { tickSound },
    });
    const stored = new Set();
    store.subscribe(() => stored.add(session()));
    await pluck(76, 0, 2);
    expect(session().selected).toBe(2);
    expect(stored.size).toBe(1);
    expect(system.hapticTap).toHaveBeenCalledTimes(1);
    expect(sound.played()).toHaveLength(chimes);
  },
);

test('a string’s cents are stored when its note ends, even if the store changed meanwhile', async () => {
  const { microphone, session, store } = await tunerOn(2);
  const whileRinging = [];
  setTimeout(() => {
    store.dispatch(settingsChanged({ pitchTrace: true }));
    whileRinging.push(session().cents[2]);
  }, 1300);
  await microphone.hear(
    new Scene(2).pluck(0.3, 69, { cents: -18, seconds: 1.1 }),
  );
  expect([...whileRinging, session().cents[2]]).toEqual([null, -18]);
});

test('marks survive a restart', async () => {
  const { pluck, storage } = await tunerOn(2, {
    tunerSession: { tuned: Array(10).fill(true), selected: 2 },
  });
  await pluck(69, -30);
  await wait(1000);
  const { session } = await tunerOn(0, {
    tunerSession: storage.record('tunerSession'),
  });
  expect(markedStrings(session())).toEqual([2]);
});

test('saving the tuning in use clears the ticks only if a note changed', async () => {
  const { store, session } = await tunerOn(0, {
    customTunings: [MINE],
    settings: { tuningId: 'mine' },
    tunerSession: { tuningId: 'mine', tuned: Array(10).fill(true) },
  });
  store.dispatch(
    saveCustomTuning({ ...MINE, name: 'Renamed', midi: [...MINE.midi] }),
  );
  store.dispatch(
    saveCustomTuning({ ...MINE, id: 'other', midi: Array(10).fill(60) }),
  );
  expect(session().tuned).not.toContain(false);
  store.dispatch(saveCustomTuning({ ...MINE, midi: MINE.midi.with(9, 67) }));
  expect(session().tuned).not.toContain(true);
});

test.each([
  ['string', ({ tuner }) => tuner.select(3)],
  ['tuning', ({ store }) => store.dispatch(chooseTuning('mine'))],
  ['A4', ({ store }) => store.dispatch(changeA4(440.2))],
])('changing %s restarts the hold', async (_, change) => {
  const { microphone, store, tuner, session } = await tunerOn(2, {
    customTunings: [MINE],
  });
  setTimeout(() => change({ store, tuner }), 1000);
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
