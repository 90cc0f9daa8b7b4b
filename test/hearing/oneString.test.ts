import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { FRAME_SIZE } from '../../model/audio/frames';
import { PitchDetector } from '../../model/hearing/PitchDetector';
import { midiOfHz } from '../../model/theory/pitch';
import { play, room } from './play';

const NOTES = [52, 57, 60, 64, 69, 72, 76, 83];
const range = (low, high) =>
  Array.from({ length: high - low + 1 }, (_, i) => low + i);

describe('every string ticks', () => {
  test.each(
    [44100, 48000].flatMap(rate => [430, 440, 450].map(a4Hz => [rate, a4Hz])),
  )('at %d Hz with A4 at %d', (rate, a4Hz) => {
    const cents = 1200 * Math.log2(a4Hz / 440);
    const missed = range(52, 83).filter(note => {
      const { ticks, worst } = play(
        room(1.6, note, { rate }).pluck(0.3, note, { cents }),
        note,
        a4Hz,
      );
      return ticks.length !== 1 || worst(0.5, 1.4) > 0.2;
    });
    expect(missed).toEqual([]);
  });

  test.each([0, 0.3, 0.31, 0.32, 0.33, 0.34])(
    'a steady tone from %d s, after 1.0 to 1.2 s',
    at => {
      const { ticks } = play(room(3, 1).tone(at, 76, { seconds: 3 }), 76);
      expect(ticks).toHaveLength(1);
      expect(ticks[0].atMs - 1000 * at).toBeGreaterThanOrEqual(1000);
      expect(ticks[0].atMs - 1000 * at).toBeLessThanOrEqual(1200);
    },
  );

  test('each note from C2 to E6 is read within a cent', () => {
    const missed = range(36, 88).filter(
      note => play(room(1.1, note).pluck(0.2, note), note).worst(0.7, 1.1) > 1,
    );
    expect(missed).toEqual([]);
  });
});

describe.each(NOTES)('MIDI %d', note => {
  const scenes = {
    'a weak fundamental': scene =>
      scene.pluck(0.5, note, { partials: [0.08, 1, 0.2, 0.3] }),
    'a weak fundamental under one overtone': scene =>
      scene.pluck(0.5, note, { partials: [0.15, 1] }),
    'no fundamental': scene =>
      scene.pluck(0.5, note, { partials: [0, 1, 0.7, 0.4] }),
    'a fundamental that fades first': scene =>
      scene.pluck(0.5, note, { partials: [1, 0.6], dbPerSecond: [70, 12] }),
    'eight equal harmonics': scene =>
      scene.pluck(0.5, note, { partials: Array(8).fill(1) }),
    'strings a fifth and an octave below ringing in sympathy': scene =>
      scene
        .pluck(0.5, note)
        .pluck(0.5, note - 7, { dbfs: -40 })
        .pluck(0.5, note - 12, { dbfs: -50 }),
    '50 Hz hum': scene => scene.hum(50, -30).pluck(0.5, note),
    '60 Hz hum': scene => scene.hum(60, -30).pluck(0.5, note),
    'a 120 Hz buzz': scene => scene.hum(120, -40).pluck(0.5, note),
    'a DC offset': scene => scene.pluck(0.5, note).map(x => x + 0.2),
    'a clipped attack': scene => scene.pluck(0.5, note, { dbfs: 6 }),
    'a microphone 25 dB quieter': scene =>
      scene.pluck(0.5, note).map(x => x / 17.8),
    'quiet talk': scene => scene.speech(0, 2, -50).pluck(0.5, note),
    ...Object.fromEntries(
      [-9, -7, -5, -3, -2, 2, 3, 4, 5, 7].map(step => [
        `a course ${step} semitones away still ringing`,
        scene => scene.pluck(0.05, note + step, { cents: 12 }).pluck(0.5, note),
      ]),
    ),
  };
  test.each(Object.keys(scenes))('ticks with %s', name => {
    const { ticks, worst } = play(scenes[name](room(2, note)), note);
    expect(worst(0.75, 1.7)).toBeLessThan(2);
    expect(ticks).toHaveLength(1);
  });

  const traps = {
    '3.3 cents sharp': { cents: 3.3 },
    '3.3 cents flat': { cents: -3.3 },
    'an octave high': { cents: 1200 },
    'an octave low': { cents: -1200 },
    'a twelfth low': { cents: -1902 },
    '2 cents sharp, then 4': { bend: s => (s < 0.6 ? 2 : 4) },
    drifting: { bend: s => 5 * s },
    'turning through the target': {
      seconds: 3,
      dbPerSecond: 10,
      bend: s => 8 * s - 12,
    },
    'a 0.2 s slip of 10 cents': {
      seconds: 1.7,
      bend: s => (s > 0.7 && s < 0.9 ? 10 : 0),
    },
    'a 0.2 s slip of 4 cents': {
      seconds: 1.7,
      bend: s => (s > 0.7 && s < 0.9 ? 4 : 0),
    },
    'damped after 0.95 s': { seconds: 0.95 },
  };
  test.each(Object.keys(traps))('never ticks %s', name => {
    expect(
      play(room(3.5, note).pluck(0.5, note, traps[name]), note).ticks,
    ).toEqual([]);
  });

  test('never ticks a note damped amid talk, or talk alone', () => {
    expect(
      play(
        room(2.5, note).speech(0, 2.5, -48).pluck(0.5, note, { seconds: 0.9 }),
        note,
      ).ticks,
    ).toEqual([]);
    expect(play(room(4, note).speech(0, 4, -22), note).ticks).toEqual([]);
  });

  test('never ticks a pair that straddles the target', () => {
    const ticking = [10, 12, 16, 24, 36, 48, 70, 100].filter(apart => {
      const scene = room(3.3, note + apart);
      [-0.5, 0.5].forEach(side =>
        scene.pluck(0.3, note, {
          cents: side * apart,
          seconds: 3,
          dbPerSecond: 12,
          dbfs: -23,
        }),
      );
      return play(scene, note).ticks.length > 0;
    });
    expect(ticking).toEqual([]);
  });

  test('one pluck earns one tick through a knock, talk and a slow beat', () => {
    const long = { seconds: 6, dbPerSecond: 5 };
    const scene = room(6, note)
      .pluck(0.3, note, long)
      .pluck(0.3, note, { ...long, cents: 1, dbfs: -24 })
      .noise(2.6, 0.03, -12)
      .speech(3, 2, -45);
    expect(play(scene, note).ticks).toHaveLength(1);
  });

  test.each(
    Object.entries({
      'a tuned partner that rings on after the flat string is damped': scene =>
        scene
          .pluck(0.3, note, { cents: -20, seconds: 0.4 })
          .pluck(0.3, note, { dbfs: -35, seconds: 3, dbPerSecond: 10 }),
      'a tuned partner that outlasts the flat string': scene =>
        scene
          .pluck(0.3, note, { cents: -20, dbPerSecond: 40 })
          .pluck(0.3, note, { dbfs: -40, seconds: 3, dbPerSecond: 8 }),
      'a flat string under its true octave': scene =>
        scene.pluck(0.3, note, { cents: -25, dbfs: -26 }).pluck(0.3, note + 12),
      'a faint whine at its pitch': scene =>
        scene.tone(0, note, { seconds: 4, dbfs: -48 }),
    }),
  )('is not ticked by %s', (_, fill) => {
    expect(play(fill(room(3.5, note)), note).ticks).toEqual([]);
  });

  test.each([0, 0.05, 0.15])(
    'a steady tone %d s after another is heard',
    gap => {
      const scene = room(3, note)
        .tone(0.3, note + 5, { seconds: 0.7 })
        .tone(1 + gap, note);
      expect(play(scene, note).ticks).toHaveLength(1);
    },
  );

  test('a second, softer pluck ticks the partner', () => {
    const scene = room(3.6, note)
      .pluck(0.3, note, { seconds: 3 })
      .pluck(2, note, { dbfs: -34 });
    expect(play(scene, note).ticks.map(tick => tick.string)).toEqual([2, 3]);
  });

  test.each([150, 400, 1000])(
    'follows a peg turned four semitones at %d cents a second',
    speed => {
      const bend = s => Math.min(0, -400 + speed * Math.max(0, s - 0.3));
      const end = 0.6 + 400 / speed;
      const { between, ticks } = play(
        room(end + 1.5, note).pluck(0.3, note, {
          seconds: 5,
          dbPerSecond: 8,
          bend,
        }),
        note,
      );
      const lagging = between(0.5, end + 0.3).filter(
        ({ hz, atMs }) =>
          !hz ||
          Math.abs(100 * (midiOfHz(hz) - note) - bend(atMs / 1000 - 0.3)) >
            3 + 0.1 * speed,
      );
      expect(lagging.length).toBeLessThanOrEqual(1);
      expect(ticks).toHaveLength(1);
    },
  );

  test('a dying note goes quiet without a swing, and faint talk after it gives no reading', () => {
    const { cents } = play(
      room(7, note)
        .pluck(0.3, note, { seconds: 4, dbPerSecond: 30 })
        .speech(3.5, 3.5, -48),
      note,
    );
    expect(Math.max(...cents(0, 3.5).map(Math.abs))).toBeLessThan(3);
    expect(cents(3.5, 7).filter(each => each !== null)).toEqual([]);
  });
});

describe('time that was not heard', () => {
  const frames = () => room(2, 1).tone(0.3, 69, { seconds: 1.6 }).frames();

  test('a frame of digital silence restarts the hold', () => {
    const input = frames();
    input[22].samples.fill(0);
    expect(play(input, 69).ticks).toEqual([]);
  });

  test('a missing frame restarts the hold', () => {
    expect(play(frames(), 69).ticks).toHaveLength(1);
    expect(
      play(
        frames().filter((_, i) => i !== 22),
        69,
      ).ticks,
    ).toEqual([]);
  });

  test('a gap does not turn a ringing note into a new pluck', () => {
    const input = room(4, 1)
      .pluck(0.3, 69, { seconds: 4, dbPerSecond: 6 })
      .frames();
    expect(
      play(
        input.filter((_, i) => i !== 36),
        69,
      ).ticks,
    ).toHaveLength(1);
  });
});

test('the room is called silent, loud or fine', () => {
  const verdict = scene => play(scene, 69).frames.at(-1).room;
  expect(verdict(room(3, 1, { hissDbfs: -200 }))).toBe('silent');
  expect(verdict(room(3, 1, { hissDbfs: -25 }))).toBe('loud');
  expect(verdict(room(3, 1, { hissDbfs: -92 }))).toBe('fine');
  expect(verdict(room(5, 1).pluck(0.3, 69).speech(0, 5, -50))).toBe('fine');
});

test('an hour of listening does not grow memory or make a buffer', () => {
  setFlagsFromString('--expose-gc');
  const collect = runInNewContext('gc');
  const loop = room(8, 1).pluck(0.3, 69).speech(3, 1, -50).frames();
  const detector = new PitchDetector();
  let count = 0;
  const listen = minutes => {
    let hearing;
    for (
      const end = count + (minutes * 60 * 44100) / FRAME_SIZE;
      count < end;
      count++
    ) {
      hearing = detector.hear({
        ...loop[count % loop.length],
        position: count * FRAME_SIZE,
      });
    }
    return hearing;
  };
  listen(2);
  collect();
  const before = process.memoryUsage().heapUsed;
  expect(listen(60).pluck).toBeGreaterThan(450);
  collect();
  expect(process.memoryUsage().heapUsed - before).toBeLessThan(500_000);

  const makers = [
    'Float64Array',
    'Float32Array',
    'Int32Array',
    'Int16Array',
    'Uint8Array',
  ].map(name => jest.spyOn(globalThis, name));
  listen(0.2);
  const made = makers.map(maker => maker.mock.calls.length);
  jest.restoreAllMocks();
  expect(made).toEqual([0, 0, 0, 0, 0]);
});
