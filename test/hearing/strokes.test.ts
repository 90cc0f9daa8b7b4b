import { byId } from '../../content/byId';
import { RHYTHMS } from '../../content/rhythmList';
import { FRAME_SIZE, frameEndSeconds } from '../../model/audio/frames';
import {
  barSeconds,
  leadSeconds,
  playedMs,
  roundPerformance,
} from '../../model/drills/timedRound';
import { judgeStrokes } from '../../model/drills/timedScore';
import { StrokeDetector } from '../../model/hearing/StrokeDetector';
import { gridOf, parseGrid } from '../../model/playback/rhythm';
import { sequence } from '../../model/range';
import { CLICKS, renderClick } from '../../model/synthesis/tones';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { Scheduler } from '../../services/sound/Scheduler';
import { startServices, wait } from '../support/services';
import { Scene } from '../support/signals';
import { strum } from './strum';

function strokesIn(frames) {
  const detector = new StrokeDetector();
  return frames.flatMap(frame => detector.hear(frame) ?? []);
}

const near = times => times.map(time => expect.closeTo(time, 1));

function click(scene, at, kind, size) {
  const samples = new Float32Array(CLICKS[kind].seconds * scene.rate);
  renderClick(samples, scene.rate, kind);
  samples.forEach((sample, i) => {
    scene.samples[Math.round(at * scene.rate) + i] += size * sample;
  });
}

/** The app plays a whole round, the player's bars too, and its microphone hears that 80 ms later. */
async function judgeOwnSound(grid, bpm, barCount) {
  const bars = Array(barCount).fill('pattern');
  const question = { prompt: 'strum', grid, bpm, bars, closeCounts: false };
  const { services, sound } = await startServices();
  await services
    .get(Scheduler)
    .play('round', roundPerformance(question, TEMPLE_NATURAL));
  const seconds = leadSeconds(question) + barCount * barSeconds(question) + 0.6;
  await wait(1000 * seconds);
  const from = sound.played()[0].startTime - 0.08;
  const scene = new Scene(0.3 + seconds, { rate: sound.sampleRate });
  const first = 0.3 * scene.rate;
  sound.render(from, from + seconds).forEach((sample, i) => {
    scene.samples[first + i] += 0.3 * sample;
  });
  const heard = strokesIn(scene.frames()).map(at => at - 0.3);
  const tapsMs = playedMs(question, heard, {
    byMicrophone: true,
    tapDelayMs: 0,
  });
  return judgeStrokes(question, { tapsMs, byMicrophone: true }).bars;
}

const FAULTLESS = { correct: true, forgiven: false };

test.each(['huayno', 'saya', 'cachimbo', 'rin', 'repique', 'chasquido'])(
  'the app’s own %s scores ten bars of ten, with nothing to forgive',
  async id => {
    const rhythm = byId(RHYTHMS, id);
    expect(await judgeOwnSound(gridOf(rhythm), rhythm.bpm, 10)).toMatchObject(
      Array(10).fill(FAULTLESS),
    );
  },
);

test.each([
  ['DUDU DUDU', 200],
  ['D..U D.X.', 200],
  ['DUX DUX', 200],
  ['D..U D.X.', 40],
  ['R.U D.X', 84],
])('so does %s at %d BPM', async (pattern, bpm) => {
  expect(await judgeOwnSound(parseGrid(pattern), bpm, 2)).toMatchObject([
    FAULTLESS,
    FAULTLESS,
  ]);
});

test.each([0.01, 0.1, 0.9])(
  'a click of size %d is no stroke, in silence or over ringing strings',
  size => {
    const scene = new Scene(6);
    strum(scene, 3, TEMPLE_NATURAL, { seconds: 3, dbPerSecond: 10 });
    sequence(26, 1).forEach(beat =>
      click(scene, 0.207 * beat, beat % 3 ? 'plain' : 'accent', size),
    );
    expect(strokesIn(scene.frames())).toEqual(near([3]));
  },
);

test('a stroke on a click louder than itself still counts', () => {
  const scene = new Scene(3);
  const times = [0.5, 1, 1.5, 2];
  times.forEach((at, beat) => {
    strum(scene, at, TEMPLE_NATURAL);
    click(scene, at + 0.01 * (beat - 1), beat % 2 ? 'plain' : 'accent', 0.5);
  });
  expect(strokesIn(scene.frames())).toEqual(near(times));
});

test('a slow hand, whose courses sound one by one, makes one stroke each time', () => {
  const scene = new Scene(4);
  const times = [0.5, 1.3, 2.1, 2.9];
  times.forEach(at => strum(scene, at, TEMPLE_NATURAL, { sweep: 0.1 }));
  expect(strokesIn(scene.frames())).toHaveLength(times.length);
});

test('a squeak between strokes is no stroke, but playing 18 dB softer is heard', () => {
  const scene = new Scene(5);
  [0.5, 1.5].forEach(at =>
    strum(scene, at, TEMPLE_NATURAL).noise(at + 0.7, 0.03, -60),
  );
  [3, 3.5, 4].forEach(at => strum(scene, at, TEMPLE_NATURAL, { dbfs: -50 }));
  expect(strokesIn(scene.frames())).toEqual(near([0.5, 1.5, 3, 3.5, 4]));
});

test('a bang on the microphone does not shut a quiet player out', () => {
  const scene = new Scene(5, { hissDbfs: -85 }).noise(0.5, 0.1, -6);
  [3, 3.5, 4].forEach(at => strum(scene, at, TEMPLE_NATURAL, { dbfs: -55 }));
  expect(strokesIn(scene.frames()).slice(1)).toEqual(near([3, 3.5, 4]));
});

test('hiss, hum and strings that already ring are no stroke', () => {
  const scene = new Scene(5, { hissDbfs: -45 })
    .hum(50, -35)
    .tone(0, 69)
    .tone(0, 69, { cents: 15 });
  expect(strokesIn(scene.frames())).toEqual([]);
  expect(strokesIn(new Scene(1).map(() => 0).frames())).toEqual([]);
});

test.each([16000, 44100, 48000, 96000])(
  'at %d Hz a knock is timed within 10 ms and told within half a second, also after lost sound',
  rate => {
    const frames = new Scene(2.5, { rate })
      .noise(0.5, 0.005, -20)
      .noise(1.8, 0.005, -20)
      .frames();
    frames.splice(Math.round((1.2 * rate) / FRAME_SIZE), 1);
    const detector = new StrokeDetector();
    const told = frames
      .map(frame => [detector.hear(frame), frameEndSeconds(frame)])
      .filter(([at]) => at !== null);
    expect(told).toHaveLength(2);
    told.forEach(([at, toldAt], i) => {
      expect(Math.abs(at - [0.5, 1.8][i])).toBeLessThan(0.01);
      expect(toldAt - at).toBeLessThan(0.5);
    });
  },
);
