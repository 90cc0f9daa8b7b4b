import { RECORD_NAMES, RECORD_TYPES } from '../model/records';
import { LIST_LIMITS } from '../model/records/limits';
import { sequence } from '../model/range';
import { favourites, stringChanges } from '../slices/lists';
import { settingsChanged } from '../slices/settings';
import { recordsReplaced } from '../slices/store';
import { sessionChanged } from '../slices/tunerSession';
import { selectSession, selectTuning } from '../slices/tuning';
import fixture from './fixtures/store-v1.json';
import { fakePorts } from './support/fakePorts';
import { startServices, wait } from './support/services';

const keyOf = name => `clavija.${name}.v1`;
const RELEASED = RECORD_NAMES.filter(name => keyOf(name) in fixture);
const filled = Object.fromEntries(
  RELEASED.map(name => [
    name,
    RECORD_TYPES[name].read(fixture[keyOf(name)]).value,
  ]),
);
const OUT_OF_RANGE = {
  settings: { a4Hz: 900 },
  tunerSession: { selected: 10 },
  customTunings: { midi: Array(10).fill(200) },
  lessonProgress: { completedAt: 'yesterday' },
  drillResults: { score: 11 },
  favourites: { addedAt: 5 },
  songPrefs: { capo: 8 },
  recordings: { fileUri: '../../secrets.wav' },
  stringChanges: { playMinutes: -1 },
};

test('the released format opens whole, and opening leaves its keys alone', async () => {
  const ports = fakePorts();
  Object.entries(fixture).forEach(([key, value]) =>
    ports.storage.values.set(key, JSON.stringify(value)),
  );
  const { store, storage } = await startServices(ports);
  await wait(10_000);
  for (const name of RELEASED) {
    expect(store.getState()[name]).toMatchObject(fixture[keyOf(name)]);
    expect(RECORD_TYPES[name].read(fixture[keyOf(name)]).intact).toBe(true);
  }
  expect(RELEASED).toHaveLength(Object.keys(fixture).length);
  expect(storage.write.mock.calls.filter(([key]) => key in fixture)).toEqual(
    [],
  );
});

test('a record that only lacks a newer field is whole', async () => {
  const ports = fakePorts();
  ports.storage.values.set(
    keyOf('settings'),
    JSON.stringify({ ...filled.settings, metronome: undefined }),
  );
  const { store, storage } = await startServices(ports);
  store.dispatch(settingsChanged({ paletteId: 2 }));
  await wait();
  expect(await storage.keys()).toEqual([keyOf('settings')]);
  expect(storage.record('settings')).toEqual({
    ...filled.settings,
    paletteId: 2,
    metronome: RECORD_TYPES.settings.empty.metronome,
  });
});

describe.each(RELEASED)('%s', name => {
  const key = keyOf(name);
  const good = filled[name];
  const isList = Array.isArray(good);

  async function touch(store) {
    store.dispatch(
      recordsReplaced({
        [name]: JSON.parse(JSON.stringify(store.getState()[name])),
      }),
    );
    await wait();
  }

  async function openWith(text) {
    const ports = fakePorts(filled);
    ports.storage.values.set(key, text);
    const { store } = await startServices(ports);
    await touch(store);
    expect({ ...store.getState(), [name]: good }).toMatchObject({
      ...filled,
      notice: null,
    });
    const setAside = [...ports.storage.values].filter(([other]) =>
      other.startsWith(`${key}.damaged.`),
    );
    expect(setAside.map(([, value]) => value)).toEqual([text]);
    expect(ports.storage.record(name)).toEqual(store.getState()[name]);
    return store.getState()[name];
  }

  test.each([
    '{"cut off',
    '',
    'null',
    '42',
    '"words"',
    '[[1]]',
    '{"__proto__":{"a":1},"constructor":1}',
  ])('%j gives defaults and is set aside', async text => {
    expect(await openWith(text)).toEqual(RECORD_TYPES[name].empty);
  });

  test('a value out of range, or a bad item, costs nothing else', async () => {
    const bad = OUT_OF_RANGE[name];
    const [field] = Object.keys(bad);
    const read = await openWith(
      JSON.stringify(
        isList ? [{ ...good[0], ...bad }, null, good[1]] : { ...good, ...bad },
      ),
    );
    expect(isList ? read.at(-1) : read).toEqual(
      isList ? good[1] : { ...good, [field]: RECORD_TYPES[name].empty[field] },
    );
    expect([read].flat().map(item => item[field])).not.toContainEqual(
      bad[field],
    );
  });

  test('after a failed read, nothing is written until it can be read and kept', async () => {
    const ports = fakePorts({
      [name]:
        name === 'tunerSession'
          ? { ...good, tuningId: 'natural', selected: 0 }
          : good,
    });
    const before = ports.storage.record(name);
    const read = ports.storage.read.getMockImplementation();
    ports.storage.read.mockRejectedValue(new Error('busy'));
    const { store } = await startServices(ports);
    await touch(store);
    expect(ports.storage.write).not.toHaveBeenCalled();
    ports.storage.read.mockImplementation(read);
    await wait(5000);
    expect(ports.storage.write).toHaveBeenCalled();
    expect(ports.storage.record(name)).toEqual(before);
    expect(store.getState()[name]).toEqual(before);
  });

  test('a failed write keeps the value, says so and is tried again', async () => {
    const { store, storage } = await startServices();
    storage.write.mockRejectedValueOnce(new Error('full'));
    store.dispatch(recordsReplaced({ [name]: good }));
    await wait();
    expect(store.getState()).toMatchObject({
      [name]: good,
      notice: { id: 'saveFailed' },
    });
    await wait(5000);
    expect(storage.record(name)).toEqual(good);
    expect(store.getState().notice).toBeNull();
  });
});

test('changes made while a key was unreadable join what it held', async () => {
  const tuned = [true, ...Array(9).fill(false)];
  const ports = fakePorts({
    ...filled,
    settings: { paletteId: 4 },
    tunerSession: { tuned },
  });
  RECORD_NAMES.forEach(() =>
    ports.storage.read.mockRejectedValueOnce(new Error('busy')),
  );
  const { store, storage } = await startServices(ports);
  store.dispatch(settingsChanged({ theme: 'light' }));
  store.dispatch(
    sessionChanged({ ...selectSession(store.getState()), selected: 5 }),
  );
  store.dispatch(
    favourites.saved({ songId: 'vidalita', addedAt: new Date().toISOString() }),
  );
  await wait();
  expect(storage.record('settings')).toMatchObject({
    paletteId: 4,
    theme: 'light',
  });
  expect(storage.record('tunerSession')).toMatchObject({ tuned, selected: 5 });
  expect(storage.record('favourites')).toHaveLength(3);
});

test('a slow older write never lands over a newer one', async () => {
  const { store, storage } = await startServices();
  storage.write.mockImplementationOnce(
    (key, value) =>
      new Promise(done =>
        setTimeout(() => done(storage.values.set(key, value)), 500),
      ),
  );
  store.dispatch(settingsChanged({ paletteId: 2 }));
  await wait(10);
  store.dispatch(settingsChanged({ paletteId: 3 }));
  await wait(1000);
  expect(storage.record('settings').paletteId).toBe(3);
});

test('an unknown tuning gives temple natural, without the other tuning’s ticks', async () => {
  const { store } = await startServices(
    fakePorts({ ...filled, customTunings: [] }),
  );
  expect(selectTuning(store.getState()).id).toBe('natural');
  expect(selectSession(store.getState()).tuned).not.toContain(true);
});

test('only the last three damaged copies of a key are kept', async () => {
  const ports = fakePorts();
  for (const text of ['a', 'b', 'c', 'd', 'e']) {
    ports.storage.values.set(keyOf('settings'), text);
    (await startServices(ports)).store.dispatch(
      settingsChanged({ paletteId: 2 }),
    );
    await wait(10);
  }
  const copies = [...ports.storage.values].filter(([key]) =>
    key.includes('.damaged.'),
  );
  expect(copies.map(([, text]) => text)).toEqual(['c', 'd', 'e']);
});

test('a record whose shape has changed is upgraded from its old key, which stays', async () => {
  const ports = fakePorts({ stringChanges: ['2026-05-01'] });
  const upgraded = jest.replaceProperty(RECORD_TYPES, 'stringChanges', {
    ...RECORD_TYPES.stringChanges,
    upgrades: [
      dates => dates.map(date => ({ ...filled.stringChanges[0], date })),
    ],
  });
  const { store, storage } = await startServices(ports);
  store.dispatch(stringChanges.saved(filled.stringChanges[1]));
  await wait();
  const reopened = (await startServices(ports)).store.getState();
  upgraded.restore();
  expect(reopened.stringChanges).toMatchObject([
    { date: '2026-05-01' },
    filled.stringChanges[1],
  ]);
  expect(await storage.keys()).toEqual([
    keyOf('stringChanges'),
    'clavija.stringChanges.v2',
  ]);
  expect(storage.record('stringChanges')).toEqual(['2026-05-01']);
});

describe('at a list’s limit', () => {
  const limit = LIST_LIMITS.stringChanges;
  const longest = i => ({
    id: String(i).padStart(36, '0'),
    date: '2026-05-01',
    note: '🎵'.repeat(200),
    playMinutes: 99999,
  });
  const openWith = count =>
    startServices(fakePorts({ stringChanges: sequence(count).map(longest) }));

  test('the last item fits, and the next is refused until one goes', async () => {
    const { store } = await openWith(limit - 1);
    expect(store.dispatch(stringChanges.saved(longest('last')))).toBe(true);
    expect(store.dispatch(stringChanges.saved(longest('next')))).toBe(false);
    expect(store.dispatch(stringChanges.hasRoom())).toBe(false);
    expect(store.getState().stringChanges).toHaveLength(limit);
    expect(store.getState().notice).toEqual({
      id: 'listFull',
      values: { limit },
    });
    store.dispatch(stringChanges.removed(longest(0).id));
    expect(store.getState().notice).toBeNull();
    expect(store.dispatch(stringChanges.saved(longest('next')))).toBe(true);
  });

  test('a longer list from before opens whole and can be edited', async () => {
    const { store } = await openWith(limit + 5);
    expect(
      store.dispatch(stringChanges.saved({ ...longest(3), note: '' })),
    ).toBe(true);
    expect(store.getState().stringChanges).toHaveLength(limit + 5);
  });

  test('nothing is stored that Android could not read back', async () => {
    const { store } = await openWith(0);
    expect(store.dispatch(stringChanges.saved(longest('ñ'.repeat(1e6))))).toBe(
      false,
    );
  });
});

test('a migration waits while a key is unreadable, so it overwrites nothing there', async () => {
  const ports = fakePorts(filled);
  ports.storage.read.mockImplementation(async key =>
    key === keyOf('ownSongs')
      ? Promise.reject(new Error('busy'))
      : (ports.storage.values.get(key) ?? null),
  );
  const { store } = await startServices(ports);
  expect(store.getState().ownSongs).toEqual([]);
  expect(
    (await startServices(fakePorts(filled))).store.getState().ownSongs,
  ).not.toEqual([]);
});
