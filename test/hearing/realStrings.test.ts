import { sequence } from '../../model/range';
import { midiOfHz } from '../../model/theory/pitch';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { replayFrames } from '../../scripts/replayFrames';
import { coupled, doubled } from '../support/modes';
import { play, room } from './play';

const needles = ({ hz, otherHz }, note) =>
  [hz, otherHz]
    .map(each => 100 * (midiOfHz(each) - note))
    .sort((a, b) => a - b);

describe.each([57, 67, 76])('MIDI %d', note => {
  const scenes = {
    'a nylon string': scene => scene.nylon(0.3, note),
    'automatic gain': scene => scene.nylon(0.3, note).levelled(),
    'a stiff string': scene => scene.nylon(0.3, note, { stiffness: 7 }),
    'a doubled fundamental': scene =>
      scene.nylon(0.3, note, { modes: doubled([-12], -9) }),
    'a stiff overtone that outlasts the fundamental': scene =>
      scene.nylon(0.3, note, {
        stiffness: 6,
        partials: [1, 0.3],
        dbPerSecond: [50, 22],
      }),
    'a tuned partner ringing through the bridge': scene =>
      scene.nylon(0.3, note, { modes: coupled(0.5, 0) }),
    'a flat partner ringing through the bridge': scene =>
      scene.nylon(0.3, note, { modes: coupled(-25, 0) }),
    'both strings of a tuned pair': scene =>
      scene.nylon(0.3, note, { modes: coupled(1.5, 0.8) }),
    'a flat partner that was only brushed': scene =>
      scene.nylon(0.3, note).nylon(0.305, note, { cents: -30, dbfs: -42 }),
    'the octave below, 22 dB softer': scene =>
      scene.nylon(0.3, note).nylon(0.3, note - 12, { dbfs: -42 }),
    'talk 25 dB down': scene => scene.speech(0, 2, -45).nylon(0.3, note),
  };
  test.each(Object.keys(scenes))('one needle and a tick with %s', name => {
    const { ticks, strums, frames } = play(scenes[name](room(2, note)), note);
    expect(frames.filter(({ otherHz }) => otherHz)).toEqual([]);
    expect([ticks.length, strums.length]).toEqual([1, 0]);
  });

  test.each([
    [-12, -2],
    [12, -6],
    [-18, -8],
    [30, 0],
    [-55, -8],
    [120, -4],
    [-200, -6],
  ])(
    'a partner %d cents off and at %d dB gets its own needle, and no tick',
    (cents, db) => {
      const scene = room(3, note)
        .nylon(0.3, note, { seconds: 3 })
        .nylon(0.306, note, { cents, dbfs: -20 + db, seconds: 1.3 });
      const { ticks, between } = play(scene, note);
      const [low, high] = needles(between(1.1, 1.2)[0], note);
      expect(Math.abs(low - Math.min(0, cents))).toBeLessThan(3);
      expect(Math.abs(high - Math.max(0, cents))).toBeLessThan(3);
      expect(ticks).toEqual([]);
    },
  );

  const traps = {
    'a pair 14 cents apart on one bridge': scene =>
      scene.nylon(0.3, note, { modes: coupled(-14, 0.5) }),
    'a pair under automatic gain': scene =>
      scene
        .nylon(0.3, note)
        .nylon(0.3, note, { cents: 20, dbfs: -27 })
        .levelled(),
    'a pair that is plucked over and over': scene =>
      [0.3, 0.8, 1.3, 1.8].reduce(
        (_, at) =>
          scene
            .nylon(at, note, { seconds: 0.49 })
            .nylon(at, note, { cents: -20, dbfs: -26, seconds: 0.49 }),
        scene,
      ),
    'a true note from across the room': scene =>
      scene
        .nylon(0.3, note, { cents: -20, seconds: 0.8 })
        .nylon(1.3, note, { dbfs: -42 }),
  };
  test.each(Object.keys(traps))('no tick for %s', name => {
    expect(play(traps[name](room(3, note)), note).ticks).toEqual([]);
  });

  test.each([-12, -19.02, -0.8])(
    'a resonance %d semitones away, which a room draws out, does not cost the tick',
    step => {
      const scene = room(2.2, note)
        .nylon(0.3, note)
        .tone(0.3, note + step, { dbfs: -24, dbPerSecond: 100 });
      expect(play(scene, note).ticks).toHaveLength(1);
    },
  );

  test('hard plucks every half second earn one tick', () => {
    const scene = room(3, note);
    [0.3, 0.8, 1.3, 1.8, 2.3].forEach(at =>
      scene.nylon(at, note, { seconds: 0.5 }),
    );
    expect(play(scene, note).ticks).toHaveLength(1);
  });

  test.each([0.05, 0.3, 0.7])(
    'a peg turned 30 cents in %d s is not two strings',
    seconds => {
      const bend = time =>
        -30 * Math.max(0, Math.min(1, 1 - (time - 0.35) / seconds));
      const { frames } = play(room(2, note).nylon(0.3, note, { bend }), note);
      expect(frames.filter(({ doubt }) => doubt === 'twoStrings')).toEqual([]);
    },
  );

  test('someone who plays 18 dB softer never moves the needle', () => {
    const scene = room(4, note).nylon(0.3, note);
    [3, -4, 8, 2, -9, 4].forEach((step, i) =>
      scene.nylon(0.6 + i / 2, note + step, { dbfs: -38, seconds: 0.8 }),
    );
    const { ticks, cents } = play(scene, note);
    expect(Math.max(...cents(0.4, 4).map(Math.abs))).toBeLessThan(10);
    expect(ticks).toHaveLength(1);
  });

  test('a string that is that much quieter is heard after a pause', () => {
    const scene = room(8, note)
      .nylon(0.3, note + 5, { seconds: 1 })
      .nylon(6.3, note, { dbfs: -38 });
    expect(play(scene, note).ticks).toHaveLength(1);
  });

  test('a loud clink does not shut the player out', () => {
    const scene = room(2.8, note)
      .pluck(0.3, 86, { dbfs: -8, seconds: 0.15 })
      .nylon(1.1, note, { dbfs: -30 });
    expect(play(scene, note).ticks).toHaveLength(1);
  });
});

test.each([
  [0, 1],
  [-13, 0],
  [15, 0],
  [-55, 0],
  [-150, 0],
])(
  'the octave course, its thin string %d cents off, earns %d ticks',
  (cents, count) => {
    const scene = room(2, 1)
      .nylon(0.3, 64)
      .nylon(0.305, 76, { cents, dbfs: -24 });
    const { ticks, frames } = replayFrames(scene.frames(), {
      midi: TEMPLE_NATURAL,
      selected: 4,
      a4Hz: 440,
    });
    const { otherHz } = frames[24];
    expect(ticks).toHaveLength(count);
    expect(
      Math.abs((otherHz ? 100 * (midiOfHz(otherHz) - 76) : 0) - cents),
    ).toBeLessThan(3);
  },
);

test('two equal strings that cancel for a moment keep their octave', () => {
  const misnamed = sequence(120).filter(seed => {
    const shape = { partials: [1, 0.5] };
    const scene = room(0.7, seed)
      .pluck(0.1, 69, shape)
      .pluck(0.1, 69, { ...shape, cents: -20 });
    return Math.abs(play(scene, 69).cents(0.55, 0.7)[0]) > 50;
  });
  expect(misnamed).toEqual([]);
});

describe.each([8000, 11025, 16000, 22050, 32000, 88200, 96000])(
  'at %d Hz',
  rate => {
    const heard = (note, shape) =>
      play(room(2.2, note, { rate }).pluck(0.3, note, shape), note);

    test.each([52, 69, 83])(
      'MIDI %d ticks when true, and reads 40 cents when that sharp',
      note => {
        expect(heard(note, {}).ticks).toHaveLength(1);
        const { ticks, cents } = heard(note, { cents: 40 });
        expect(
          cents(0.8, 1.6).filter(each => Math.abs(each - 40) > 0.5),
        ).toEqual([]);
        expect(ticks).toEqual([]);
      },
    );

    test('a pair 20 cents apart earns no tick', () => {
      const scene = room(2.4, 1, { rate })
        .nylon(0.3, 76)
        .nylon(0.3, 76, { cents: 20, dbfs: -27 });
      expect(play(scene, 76).ticks).toEqual([]);
    });
  },
);
