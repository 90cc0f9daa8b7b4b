import { WaveFile } from 'wavefile';
import { Recorder } from '../../services/recorder/Recorder';
import { TakeLibrary } from '../../services/recorder/TakeLibrary';
import { TakePlayer } from '../../services/recorder/TakePlayer';
import { fakePorts } from '../support/fakePorts';
import { startServices, wait } from '../support/services';
import { Scene } from '../support/signals';

const nameOf = number => `Take ${number}`;
const tone = seconds =>
  new Scene(seconds, { rate: 48000 }).tone(0, 69, { seconds });
let heard;

async function studio(ports = fakePorts()) {
  const app = await startServices(ports);
  const recorder = app.services.get(Recorder);
  const library = app.services.get(TakeLibrary);
  const takes = () => app.store.getState().recordings;
  return {
    ...app,
    recorder,
    library,
    takes,
    async record(seconds) {
      await recorder.start(nameOf);
      heard = tone(seconds);
      await app.microphone.hear(heard);
      await wait();
    },
    /** The one take's length, once its file is shown to hold exactly what was heard. */
    keptSeconds() {
      expect(takes()).toHaveLength(1);
      const samples = new WaveFile(
        app.files.disk.get(takes()[0].fileUri),
      ).getSamples(false, Int16Array);
      expect(
        Buffer.from(samples.buffer).equals(
          Buffer.from(heard.pcm().buffer, 0, samples.byteLength),
        ),
      ).toBe(true);
      expect(takes()[0].durationMs).toBe(Math.round(samples.length / 48));
      expect([app.microphone.onFrame, recorder.progress.get()]).toEqual([
        null,
        null,
      ]);
      return samples.length / 48000;
    },
  };
}

test.each([
  ['Stop', ({ recorder }) => recorder.stop()],
  ['a call', ({ system }) => system.emit('interrupted')],
  ['the background', ({ system }) => system.emit('background')],
])(
  '%s saves the take, and coming back does not record again',
  async (_, end) => {
    const app = await studio();
    await app.record(2.048);
    await app.library.rescue(nameOf);
    await end(app);
    await app.system.emit('foreground');
    expect(app.keptSeconds()).toBe(2.048);
  },
);

test.each(['background', 'interrupted'])(
  'a take that has heard nothing yet ends at %s, and is not said to be saved',
  async event => {
    const { recorder, system, microphone, store } = await studio();
    await recorder.start(nameOf);
    await wait();
    await system.emit(event);
    await system.emit('foreground');
    expect(microphone.onFrame).toBeNull();
    expect(store.getState()).toMatchObject({ recordings: [], notice: null });
  },
);

test('a take waits for Android’s permission dialog', async () => {
  const app = await studio();
  app.microphone.requestAccess.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 3000, 'granted')),
  );
  await app.recorder.start(nameOf);
  await wait();
  await app.system.emit('background');
  await wait(3000);
  await app.system.emit('foreground');
  await app.record(2.048);
  await app.recorder.stop();
  await wait();
  expect(app.keptSeconds()).toBe(2.048);
});

test('a take cut off by a kill, or whose record was lost, is listed after the next launch', async () => {
  const first = await studio();
  await first.record(3);
  for (const damage of [null, '{"lost']) {
    const ports = { ...fakePorts(), files: first.files };
    ports.storage.values.set('clavija.recordings.v1', damage);
    const next = await studio(ports);
    await next.library.rescue(nameOf);
    await next.library.rescue(nameOf);
    expect(next.keptSeconds()).toBeGreaterThan(2.2);
  }
});

test('a take streams in small writes, and stops and saves at 60 minutes', async () => {
  const { recorder, microphone, files, takes, library } = await studio();
  let largest = 0;
  files.write = async (_, bytes) => (largest = Math.max(largest, bytes.length));
  await recorder.start(nameOf);
  await wait();
  const frame = { samples: new Int16Array(2048), sampleRate: 44100 };
  for (let count = 0; microphone.onFrame && count < 90_000; count++) {
    microphone.onFrame(frame);
    if (count % 100 === 0) {
      await wait();
    }
  }
  await wait();
  expect(Math.round(takes()[0].durationMs / 1000)).toBe(3600);
  expect(library.message.get()).toBe('limitReached');
  expect(largest).toBe(65536);
});

test.each([
  ['before the take', files => (files.free = 1e6)],
  [
    'at its first sound',
    files => {
      const write = files.write;
      files.write = async (path, bytes, position) => {
        files.free = 0;
        return position > 0
          ? Promise.reject(new Error('full'))
          : write(path, bytes, position);
      };
    },
  ],
])('storage that is full %s leaves no record and no file', async (_, fill) => {
  const { files, record, takes, library, microphone } = await studio();
  fill(files);
  await record(1);
  expect([
    library.message.get(),
    takes(),
    files.disk.size,
    microphone.onFrame,
  ]).toEqual(['full', [], 0, null]);
});

test.each([
  ['fullButKept', files => (files.free = 1e6)],
  ['failedButKept', files => files.write.mockRejectedValue(new Error('disk'))],
])(
  'a fault in mid-take stops it and keeps what was written: %s',
  async (message, fault) => {
    const app = await studio();
    setTimeout(() => fault(app.files), 1500);
    await app.record(5);
    expect(app.library.message.get()).toBe(message);
    expect(app.keptSeconds()).toBeGreaterThan(1.3);
    expect(app.keptSeconds()).toBeLessThan(2.5);
  },
);

test.each([
  ['../a/b:ñ🎵', /^a-b-ñ🎵\.wav$/],
  ['..', /^[\w-]{36}\.wav$/],
])(
  'a take named %j is shared under a safe file name',
  async (name, fileName) => {
    const { record, recorder, library, takes, files } = await studio();
    await record(1);
    await recorder.stop();
    await library.share({ ...takes()[0], name });
    expect(files.share).toHaveBeenCalledWith(
      takes()[0].fileUri,
      expect.stringMatching(fileName),
    );
  },
);

test('a failed delete keeps the record; a missing file says so and can be deleted', async () => {
  const { record, recorder, library, takes, files, services } = await studio();
  await record(1);
  await recorder.stop();
  files.remove.mockRejectedValueOnce(new Error('busy'));
  await library.remove(takes()[0]);
  expect([library.message.get(), takes().length]).toEqual(['cannotDelete', 1]);

  files.disk.clear();
  await services.get(TakePlayer).play(takes()[0]);
  expect([
    library.message.get(),
    services.get(TakePlayer).playingId.get(),
  ]).toEqual(['missing', null]);
  await library.remove(takes()[0]);
  expect(takes()).toEqual([]);
});
