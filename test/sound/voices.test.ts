import { fixedPerformance } from '../../model/playback/performance';
import { crossing, single, strum } from '../../model/synthesis/strokes';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { LiveStrings } from '../../services/sound/LiveStrings';
import { NoteBank } from '../../services/sound/NoteBank';
import { Scheduler } from '../../services/sound/Scheduler';
import { fakePorts } from '../support/fakePorts';
import { measureHz, peakOf, roughnessOf } from '../support/measure';
import { startServices, wait } from '../support/services';

const UP = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

test.each([
  [44100, 440],
  [48000, 440],
  [48000, 431],
])(
  'at %d Hz with A4 at %d, each note is within a cent, under full scale, and 60 dB down at 80 ms when muted',
  async (rate, a4Hz) => {
    const { services, sound } = await startServices(
      fakePorts({ settings: { a4Hz } }),
    );
    sound.sampleRate = rate;
    const bank = services.get(NoteBank);
    for (let midi = 52; midi <= 95; midi++) {
      const hz = a4Hz * 2 ** ((midi - 69) / 12);
      const open = bank.take(midi, false).getChannelData(0);
      const muted = bank.take(midi, true).getChannelData(0);
      expect(
        Math.abs(1200 * Math.log2(measureHz(open, rate, hz) / hz)),
      ).toBeLessThan(1);
      expect(Math.max(peakOf(open), peakOf(muted))).toBeLessThan(1);
      expect(peakOf(open.subarray(rate / 2))).toBeGreaterThan(0.01);
      expect(peakOf(muted.subarray(0.08 * rate))).toBeLessThan(
        peakOf(muted) / 1000,
      );
    }
  },
);

test('the cache stays under 24 MB', async () => {
  const bank = (await startServices()).services.get(NoteBank);
  await bank.prepare(Array.from({ length: 90 }, (_, i) => 50 + i / 2));
  expect(bank.bytes).toBeLessThan(24e6);
  expect([bank.isReady(50, false), bank.isReady(94, false)]).toEqual([
    false,
    true,
  ]);
});

test('ten voices in unison, a loud melody note and a click never clip', async () => {
  const { services, sound } = await startServices();
  const unison = strum(Array(10).fill(76), 'down').map(pluck => ({
    ...pluck,
    delay: 0,
  }));
  const steps = [unison, unison, single(76), unison].map(plucks => ({
    seconds: 0.04,
    plucks,
    click: 'accent',
  }));
  await services.get(Scheduler).play('loud', fixedPerformance(steps));
  await wait(300);
  expect(peakOf(sound.render(0, 0.3))).toBeGreaterThan(0.6);
  expect(peakOf(sound.render(0, 0.3))).toBeLessThan(1);
});

test('a new pluck replaces its string’s voice, and Mute ends all without a pop', async () => {
  const { services, sound } = await startServices();
  const strings = services.get(LiveStrings);
  await strings.play(crossing(TEMPLE_NATURAL, UP, false));
  await wait(100);
  await strings.play(crossing(TEMPLE_NATURAL, [0, 4], false));
  await wait(200);
  expect(sound.played().filter(source => source.endTime > 0.3)).toHaveLength(
    10,
  );
  strings.stop();
  expect(roughnessOf(sound.render(0.3, 0.35))).toBeLessThanOrEqual(
    roughnessOf(sound.render(0.2, 0.3)),
  );
  expect(peakOf(sound.render(0.3155, 0.316))).toBeLessThan(
    peakOf(sound.render(0.29, 0.3)) / 10,
  );
  expect(peakOf(sound.render(0.32, 0.5))).toBe(0);
});

test('sound that fails or is interrupted says so, until the next tap works', async () => {
  const { services, sound, store, system } = await startServices();
  const tap = () => services.get(LiveStrings).play(single(69));
  sound.failing = true;
  await tap();
  expect(store.getState().notice.id).toBe('soundFailed');
  sound.failing = false;
  await tap();
  await wait(100);
  await system.emit('interrupted');
  expect(store.getState().notice.id).toBe('soundInterrupted');
  expect(sound.isSilentAfter()).toBe(true);
  await tap();
  expect(sound.isSilentAfter()).toBe(false);
  expect(store.getState().notice).toBeNull();
});
