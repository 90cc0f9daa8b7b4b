import { RECORD_NAMES } from '../model/records';
import { LIST_LIMITS } from '../model/records/limits';
import { sequence } from '../model/range';
import { Backups } from '../services/Backups';
import { selectSession } from '../slices/tuning';
import fixture from './fixtures/store-v1.json';
import { fakePorts } from './support/fakePorts';
import { startServices, wait } from './support/services';

const released = Object.fromEntries(
  Object.entries(fixture).map(([key, value]) => [key.split('.')[1], value]),
);

async function phone(stored = {}, ports = fakePorts(stored)) {
  const { services, documents, store, storage } = await startServices(ports);
  const backups = services.get(Backups);
  return {
    backups,
    documents,
    storage,
    state: store.getState,
    async save() {
      expect(await backups.save()).toBeNull();
      return documents.shareJson.mock.lastCall[1];
    },
    async restore(text) {
      documents.pickText.mockResolvedValue({ text });
      const { value, problem } = await backups.choose();
      const outcome = problem ?? backups.restore(value) ?? 'restored';
      await wait();
      return outcome;
    },
  };
}

const backupOf = async stored => (await phone(stored)).save();
const edited = change => text => {
  const file = JSON.parse(text);
  change(file);
  return JSON.stringify(file);
};

test('a backup is one dated file with every record but the takes', async () => {
  const old = await phone(released);
  jest.setSystemTime(new Date(2027, 2, 4, 23, 30));
  const { records } = JSON.parse(await old.save());
  expect(old.documents.shareJson.mock.lastCall[0]).toBe(
    'clavija-2027-03-04.json',
  );
  expect(Object.keys(records)).toEqual(
    RECORD_NAMES.filter(name => name !== 'recordings'),
  );
});

test.each([
  ['as saved', text => text],
  [
    'with a byte order mark and Windows line ends',
    text => `\uFEFF${text.replaceAll('\n', '\r\n')}\r\n`,
  ],
])(
  '%s, it restores all but the takes, the ticks and the delay',
  async (_, resave) => {
    const old = await phone(released);
    const text = await old.save();
    const fresh = await phone();
    expect(await fresh.restore(resave(text))).toBe('restored');
    expect(fresh.state()).toEqual({
      ...old.state(),
      recordings: [],
      settings: { ...old.state().settings, tapDelayMs: 0 },
      tunerSession: expect.objectContaining({ tuned: Array(10).fill(false) }),
    });
    expect(fresh.storage.record('customTunings')).toEqual(
      released.customTunings,
    );
  },
);

test('lists are joined, this phone’s item stays, and a second restore changes nothing', async () => {
  const results = from =>
    sequence(400).map(i => ({
      ...released.drillResults[0],
      id: `${from}${i}`,
      score: i ? 1 : 9,
      at: new Date(1e12 + i * 1000).toISOString(),
    }));
  const text = await backupOf({ ...released, drillResults: results('old') });
  const [shared, onlyThere] = released.customTunings;
  const own = [
    { ...shared, name: 'Renamed' },
    { ...shared, id: 'only-here' },
  ];
  const here = await phone({
    customTunings: own,
    drillResults: results('new'),
    recordings: released.recordings,
  });
  await here.restore(text);
  const once = here.state();
  expect(once.customTunings).toEqual([...own, onlyThere]);
  expect(once.recordings).toMatchObject(released.recordings);
  expect(once.drillResults.map(({ score }) => score)).toEqual([
    9,
    ...Array(500).fill(1),
  ]);
  await here.restore(text);
  expect(here.state()).toEqual(once);
});

test.each([
  [{ paletteId: 3 }, true],
  [{ a4Hz: 432 }, false],
  [{ tuningId: 'ronroco-bolivian' }, false],
])('after restoring %j, a tick stands: %s', async (settings, stands) => {
  const text = await backupOf({ settings });
  const here = await phone({
    tunerSession: {
      tuned: Array(10).fill(true),
      tunedAt: Array(10).fill(new Date().toISOString()),
    },
  });
  await here.restore(text);
  expect(selectSession(here.state()).tuned[0]).toBe(stands);
});

test('a backup goes through the migrations: its starred retired song arrives as the player’s own', async () => {
  const old = await phone(released);
  const text = edited(file => delete file.records.ownSongs)(await old.save());
  const here = await phone();
  await here.restore(text);
  expect(here.state().ownSongs).not.toEqual([]);
  expect(here.state().ownSongs).toEqual(old.state().ownSongs);
});

test('a damaged item is left out and reported, and lost settings leave this phone’s', async () => {
  const text = edited(({ records }) => {
    records.customTunings.value[0].midi = [1];
    records.settings.value = null;
  })(await backupOf(released));
  const here = await phone({ settings: { paletteId: 5 } });
  await here.restore(text);
  expect((await here.backups.choose()).value.intact).toBe(false);
  expect(here.state()).toMatchObject({
    customTunings: [released.customTunings[1]],
    settings: { paletteId: 5 },
  });
});

test.each([
  ['notBackup', () => 'Am C | E7 Am'],
  ['notBackup', () => '{"name":"other"}'],
  ['notBackup', () => 'null'],
  ['cutShort', () => ''],
  ['cutShort', text => text.slice(0, 9)],
  ['cutShort', text => text.slice(0, -1)],
  ['cutShort', edited(file => delete file.records)],
  ['newer', edited(file => file.version++)],
  ['newer', edited(file => (file.records.settings.version = 99))],
  [
    'newer',
    edited(file => (file.records.setLists = { version: 1, value: [] })),
  ],
  [
    'customTunings',
    edited(({ records: { customTunings } }) => {
      customTunings.value = sequence(LIST_LIMITS.customTunings + 1).map(i => ({
        ...customTunings.value[0],
        id: `own-${i}`,
      }));
    }),
  ],
])(
  'a file is refused as %s, and changes nothing (%#)',
  async (cause, spoil) => {
    const text = await backupOf(released);
    const here = await phone();
    const before = here.state();
    expect(await here.restore(spoil(text))).toBe(cause);
    expect(here.state()).toBe(before);
  },
);

test('a failure of the phone’s is named', async () => {
  const { backups, documents } = await phone();
  documents.shareJson.mockRejectedValue(new Error('full'));
  documents.pickText
    .mockResolvedValueOnce('tooLarge')
    .mockRejectedValue(new Error('gone'));
  expect(await backups.save()).toBe('cannotShare');
  expect(await backups.choose()).toEqual({ problem: 'tooLarge' });
  expect(await backups.choose()).toEqual({ problem: 'cannotOpen' });
  expect(documents.pickText).toHaveBeenCalledWith(20e6);
});

test('no backup is made or restored while a record could not be read', async () => {
  const ports = fakePorts(released);
  ports.storage.read.mockRejectedValueOnce(new Error('busy'));
  const { backups } = await phone({}, ports);
  expect(await backups.save()).toBe('storeUnread');
  expect(await backups.choose()).toEqual({ problem: 'storeUnread' });
});
