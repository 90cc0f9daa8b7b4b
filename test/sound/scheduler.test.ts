import { metronomePerformance } from '../../model/playback/metronome';
import { Scheduler } from '../../services/sound/Scheduler';
import { SustainedTone } from '../../services/sound/SustainedTone';
import { fakePorts } from '../support/fakePorts';
import { peakOf } from '../support/measure';
import { startServices, wait } from '../support/services';

async function metronome(settings, stored = {}) {
  const app = await startServices(fakePorts(stored));
  const scheduler = app.services.get(Scheduler);
  await scheduler.play(
    'metronome',
    metronomePerformance(() => ({
      meter: '3/4',
      accent: true,
      subdivision: 1,
      ...settings,
    })),
  );
  const times = () => app.sound.played().map(source => source.startTime);
  const gapsMs = () =>
    times()
      .slice(1)
      .map((time, i) => Math.round(1e6 * (time - times()[i])) / 1000);
  return { ...app, scheduler, times, gapsMs };
}

test('60 bars of 3/4 at 200 BPM are 180 even clicks, the first gap like the rest, with every third accented', async () => {
  const { scheduler, gapsMs, sound } = await metronome({ bpm: 200 });
  await wait(54_000);
  scheduler.stop();
  expect(gapsMs()).toEqual(Array(179).fill(300));
  const clicks = sound.played();
  expect(
    clicks.every(
      (click, i) => (click.buffer === clicks[0].buffer) === (i % 3 === 0),
    ),
  ).toBe(true);
});

test('ten minutes drift by under a millisecond', async () => {
  const { times } = await metronome({ bpm: 97 });
  await wait(600_500);
  expect(Math.abs(times()[970] - times()[0] - 600)).toBeLessThan(0.001);
});

test('a 150 ms stall drops and delays nothing', async () => {
  const { sound, gapsMs } = await metronome({ bpm: 250 });
  for (let stall = 0; stall < 30; stall++) {
    await wait(107);
    sound.stalledSeconds += 0.15;
  }
  expect(new Set(gapsMs())).toEqual(new Set([240]));
});

test('a longer stall skips what it missed and stays on the beat', async () => {
  const { sound, gapsMs } = await metronome({ bpm: 120 });
  await wait(1000);
  sound.stalledSeconds += 2.2;
  await wait(1000);
  expect(gapsMs()).toEqual([500, 500, 2500, 500]);
});

test('a change of tempo while running does not stumble', async () => {
  const settings = { bpm: 100 };
  const { gapsMs } = await metronome(settings);
  await wait(1200);
  settings.bpm = 150;
  await wait(1200);
  expect(gapsMs()).toEqual([600, 600, 400, 400, 400]);
});

test.each([100, 700, 1500, 1790, 1900])(
  'from 30 to 250 BPM, %d ms into a beat, the new tempo is heard within half a second',
  async ms => {
    const settings = { bpm: 30 };
    const { times } = await metronome(settings);
    await wait(ms);
    settings.bpm = 250;
    await wait(1000);
    const [first, second] = times().filter(time => time > ms / 1000);
    expect(first - ms / 1000).toBeLessThan(0.35);
    expect(second - first).toBeCloseTo(0.24, 6);
  },
);

test.each([
  ['2/4', 2, 2],
  ['3/4', 3, 3],
  ['4/4', 4, 4],
  ['6/8', 2, 3],
  ['6/8', 6, 6],
  ['2/4', 6, 4],
])(
  'in %s, subdivision %d gives %d even clicks a beat, softer between beats',
  async (meter, subdivision, count) => {
    const { gapsMs, sound } = await metronome({ bpm: 50, meter, subdivision });
    await wait(5000);
    expect(new Set(gapsMs())).toEqual(new Set([1200 / count]));
    sound
      .played()
      .forEach(({ buffer }, i) =>
        expect(peakOf(buffer.getChannelData(0)) > 0.5).toBe(i % count === 0),
      );
  },
);

test('a change of subdivision in mid-beat leaves the beats where they were', async () => {
  const settings = { bpm: 60, subdivision: 4 };
  const { sound } = await metronome(settings);
  for (const subdivision of [3, 1, 2, 4, 3]) {
    await wait(830);
    settings.subdivision = subdivision;
  }
  expect(
    sound
      .played()
      .filter(({ buffer }) => peakOf(buffer.getChannelData(0)) > 0.5)
      .map(({ startTime }) => startTime.toFixed(6)),
  ).toEqual([0, 1, 2, 3, 4].map(beat => `${beat}.060000`));
});

test.each([
  [0, 560],
  [300, 860],
  [-100, 560],
])(
  'with a device delay of %d ms, the second beat shows at %d ms',
  async (tapDelayMs, ms) => {
    const { scheduler } = await metronome(
      { bpm: 120 },
      { settings: { tapDelayMs } },
    );
    await wait(ms - 20);
    expect(scheduler.cue.get().beat).toBe(0);
    await wait(40);
    expect(scheduler.cue.get().beat).toBe(1);
  },
);

test.each([
  ['Stop', ({ scheduler }) => scheduler.stop()],
  ['a call', ({ system }) => system.emit('interrupted')],
  ['the background', ({ system }) => system.emit('background')],
])('%s is silent at once and lets the screen sleep', async (_, end) => {
  const app = await metronome({ bpm: 250 });
  await wait(790);
  expect(app.system.awake).toBe(true);
  await end(app);
  await wait(3000);
  expect(peakOf(app.sound.render(0.81, 2))).toBe(0);
  expect([
    app.scheduler.playing.get(),
    app.system.awake,
    app.sound.state,
  ]).toEqual([null, false, 'suspended']);
});

test('a tone sounds beside the click without clipping, and a failed start shows as stopped', async () => {
  const { scheduler, services, sound, system } = await metronome({ bpm: 100 });
  await services.get(SustainedTone).play(220);
  await wait(2000);
  expect(scheduler.playing.get()).toBe('metronome');
  expect(peakOf(sound.render(0, 2))).toBeGreaterThan(0.7);
  expect(peakOf(sound.render(0, 2))).toBeLessThan(1);
  await system.emit('interrupted');
  sound.failing = true;
  await scheduler.play('song', { notes: [69], steps: [{ seconds: 1 }] });
  expect(scheduler.playing.get()).toBeNull();
});
