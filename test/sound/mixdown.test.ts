import {
  chordPerformance,
  fixedPerformance,
  practised,
} from '../../model/playback/performance';
import { pluckCourses, strum } from '../../model/synthesis/strokes';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { Chime } from '../../services/sound/Chime';
import { NoteBank } from '../../services/sound/NoteBank';
import { Scheduler } from '../../services/sound/Scheduler';
import { SustainedTone } from '../../services/sound/SustainedTone';
import { FakeSound } from '../support/FakeSound';
import { measureHz, peakOf, roughnessOf } from '../support/measure';
import { startServices, wait } from '../support/services';

const LEAD_IN = 0.06;
const courseTwo = fret => pluckCourses(TEMPLE_NATURAL, [{ course: 1, fret }]);

async function perform(performance) {
  const app = await startServices();
  const scheduler = app.services.get(Scheduler);
  await scheduler.play('test', performance);
  const heard = (from, to) => app.sound.render(LEAD_IN + from, LEAD_IN + to);
  return { ...app, scheduler, heard };
}

test('sixteenths at 250 BPM with a melody, a click and a drone keep eight sources or fewer, and never clip', async () => {
  const steps = Array.from({ length: 64 }, (_, slot) => ({
    seconds: 0.06,
    plucks: strum(TEMPLE_NATURAL, ['down', 'up', 'mute', 'rasgueo'][slot % 4]),
    melody: { midi: 69 + (slot % 8) },
    click: slot % 4 === 0 ? 'accent' : undefined,
  }));
  const { services, sound, heard } = await perform(fixedPerformance(steps));
  await services.get(SustainedTone).play(65);
  let most = 0;
  for (let ms = 0; ms < 4000; ms += 5) {
    await wait(5);
    most = Math.max(most, sound.alive());
  }
  expect(most).toBeGreaterThan(3);
  expect(most).toBeLessThanOrEqual(8);
  expect(peakOf(heard(0, 1))).toBeLessThan(1);
});

test('mixed blocks join into exactly the note, which rings on after the last step', async () => {
  const { services, scheduler, heard, sound } = await perform(
    fixedPerformance([
      { seconds: 0.1, plucks: courseTwo(0) },
      { seconds: 0.1 },
    ]),
  );
  await wait(300);
  expect(scheduler.playing.get()).toBeNull();
  await wait(4000);
  const note = services.get(NoteBank).take(69, false).getChannelData(0);
  const mix = heard(0, 1.6);
  const level = peakOf(mix) / peakOf(note);
  expect(level).toBeGreaterThan(0.2);
  expect(peakOf(mix.map((x, i) => x - level * note[i]))).toBeLessThan(1e-6);
  expect(sound.state).toBe('suspended');
});

test('the melody stands above the strum, outlasts a chasquido and ends on time', async () => {
  const { heard } = await perform(
    fixedPerformance([
      { seconds: 0.2, melody: { midi: 74, seconds: 0.9 } },
      { seconds: 0.2, plucks: strum(TEMPLE_NATURAL, 'down') },
      { seconds: 0.6, plucks: strum(TEMPLE_NATURAL, 'mute') },
      { seconds: 0.2, plucks: strum(TEMPLE_NATURAL, 'down') },
    ]),
  );
  await wait(1500);
  const power = samples => samples.reduce((total, x) => total + x * x, 0);
  expect(power(heard(0, 0.2))).toBeGreaterThan(2 * power(heard(1, 1.2)));
  expect(measureHz(heard(0.6, 0.85), 48000, 587)).toBeCloseTo(587.33, 0);
  expect(peakOf(heard(0.901, 0.99))).toBe(0);
});

test('a slur changes the note without a gap or a new attack', async () => {
  const slur = courseTwo(2).map(pluck => ({ ...pluck, slurred: true }));
  const { heard } = await perform(
    fixedPerformance([
      { seconds: 0.3, plucks: courseTwo(0) },
      { seconds: 0.3, plucks: slur },
    ]),
  );
  await wait(800);
  const before = heard(0.27, 0.29);
  expect(measureHz(heard(0.31, 0.6), 48000, 494)).toBeCloseTo(493.88, 0);
  expect(peakOf(heard(0.296, 0.3))).toBeGreaterThan(peakOf(before) / 2);
  expect(roughnessOf(heard(0.29, 0.33))).toBeLessThan(
    1.6 * roughnessOf(before),
  );
  expect(peakOf(heard(0.3, 0.32))).toBeLessThan(peakOf(heard(0, 0.02)) / 2);
});

test('a note that was not prepared, as after a change of key, sounds in tune', async () => {
  const { heard } = await perform({
    notes: [60],
    steps: [{ seconds: 1, plucks: courseTwo(0) }],
  });
  await wait(1000);
  expect(measureHz(heard(0.6, 0.9), 48000, 440)).toBeCloseTo(440, 0);
});

test('an example slows and loops until the loop is turned off', async () => {
  const how = { speed: 0.5, loop: true };
  const steps = [0, 1].map(beat => ({
    seconds: 0.5,
    click: 'plain',
    cue: { bar: 0, beat },
  }));
  const { sound, scheduler } = await perform(
    practised(fixedPerformance(steps), () => how),
  );
  await wait(2500);
  how.loop = false;
  await wait(2000);
  expect(sound.played().map(({ startTime }) => Math.round(startTime))).toEqual([
    0, 1, 2, 3,
  ]);
  expect(scheduler.playing.get()).toBeNull();
});

test('sound carries on, in tune, on a context that replaces a dead one', async () => {
  const { services, sound, scheduler } = await perform(
    chordPerformance(TEMPLE_NATURAL),
  );
  const tone = services.get(SustainedTone);
  await tone.play(220);
  await wait(500);
  const fresh = Object.assign(new FakeSound(), { sampleRate: 44100 });
  sound.state = 'suspended';
  sound.start = () => {
    sound.context = fresh.context;
    return fresh.start();
  };
  await scheduler.play(
    'again',
    fixedPerformance([{ seconds: 1, plucks: courseTwo(0) }]),
  );
  expect(measureHz(fresh.render(0.1, 0.5), 44100, 440)).toBeCloseTo(440, 0);
  expect(tone.hz.get()).toBeNull();
});

test('the chime is short and soft, and fails without a message', async () => {
  const { services, sound, store } = await startServices();
  sound.failing = true;
  expect(await services.get(Chime).play()).toBe(false);
  expect(store.getState().notice).toBeNull();
  sound.failing = false;
  expect(await services.get(Chime).play()).toBe(true);
  expect(peakOf(sound.render(0, 0.1))).toBeCloseTo(0.3, 1);
  expect(sound.isSilentAfter(0.1)).toBe(true);
});

test('a mix rides out a 200 ms stall unchanged, and comes back on the beat after a longer one', async () => {
  const steps = [0, 2, 3, 5, 7, 8].map(fret => ({
    seconds: 0.4,
    plucks: courseTwo(fret),
  }));
  const mixes = [];
  for (const stall of [0, 0.2, 1]) {
    const { sound, heard } = await perform(fixedPerformance(steps));
    await wait(300);
    sound.stalledSeconds += stall;
    await wait(2500);
    mixes.push(heard(0, 2.4));
  }
  const [smooth, brief, long] = mixes;
  const difference = mix => mix.map((x, i) => x - smooth[i]);
  expect(peakOf(difference(brief))).toBeLessThan(1e-6);
  expect(peakOf(difference(long).subarray(1.61 * 48000))).toBeLessThan(1e-6);
  expect(roughnessOf(long)).toBeLessThan(1.001 * roughnessOf(smooth));
});
