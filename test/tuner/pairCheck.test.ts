import { PitchDetector } from '../../model/hearing/PitchDetector';
import { centsBetween, hzOfMidi } from '../../model/theory/pitch';
import { PairCheck } from '../../model/tuner/PairCheck';
import { Scene } from '../support/signals';

function check(note, beats, { seconds = 3, softerDb = 1, rate = 44100 } = {}) {
  const cents = centsBetween(hzOfMidi(note) + beats, hzOfMidi(note));
  const shape = { seconds, dbPerSecond: 15 };
  const detector = new PitchDetector();
  const pair = new PairCheck(detector.note);
  return new Scene(4.2, { seed: note + beats, rate })
    .pluck(0.3, note, shape)
    .pluck(0.31, note, { ...shape, cents, dbfs: -20 - softerDb })
    .frames()
    .map(frame => {
      const hearing = detector.hear(frame);
      return { ...pair.update(hearing), atMs: hearing.atMs };
    });
}

describe.each([55, 62, 69, 76, 83])('a pair at MIDI %d', note => {
  test.each([1, 1.5, 2, 3, 5, 8])(
    'beating %d times a second is counted within 15 percent',
    beats => {
      for (const options of [{}, { softerDb: 7, rate: 48000 }]) {
        const last = check(note, beats, options).at(-1);
        expect(last.kind).toBe('beats');
        expect(Math.abs(last.perSecond / beats - 1)).toBeLessThan(0.15);
      }
    },
  );

  test('in unison is clean, after two seconds', () => {
    const results = check(note, 0);
    expect(results[0].kind).toBe('waiting');
    expect(results.find(({ kind }) => kind === 'clean').atMs).toBeGreaterThan(
      2300,
    );
    expect(results.at(-1).kind).toBe('clean');
  });

  test('damped early is too short to tell', () => {
    expect(check(note, 0, { seconds: 1.2 }).at(-1).kind).toBe('tooShort');
  });
});
