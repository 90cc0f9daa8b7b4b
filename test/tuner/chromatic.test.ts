import { ChromaticTuner } from '../../model/tuner/ChromaticTuner';
import { Scene } from '../support/signals';

function saysInTune(scene) {
  const tuner = new ChromaticTuner(440);
  return scene.frames().some(frame => tuner.hear(frame)?.state === 'inTune');
}

describe.each([52, 60, 69, 76, 83])('MIDI %d', note => {
  const room = () => new Scene(3.5, { seed: note });

  test('is in tune when plucked true', () => {
    expect(saysInTune(room().pluck(0.3, note))).toBe(true);
  });

  test('is not in tune when a tuned partner rings on after the flat string is damped', () => {
    const scene = room()
      .pluck(0.3, note, { cents: -20, seconds: 0.4 })
      .pluck(0.3, note, { dbfs: -35, seconds: 3, dbPerSecond: 10 });
    expect(saysInTune(scene)).toBe(false);
  });
});
