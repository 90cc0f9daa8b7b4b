import { chromaticWording } from '../../formatters/advice';
import { noteNames } from '../../formatters/notes';
import { createTranslator } from '../../locales';
import { ChromaticTuner } from '../../model/tuner/ChromaticTuner';
import { Scene } from '../support/signals';
import { Ear } from './Player';

const { t } = createTranslator('en');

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

test.each([
  [
    0,
    { other: 61.82 },
    'Two strings: one is true, the other 18 cents low / Pluck one alone to find which.',
  ],
  [-55, { other: 62 }, 'one is true, the other 55 cents low'],
  [0, { other: 74.2 }, 'the thick one is true, the thin one 20 cents high'],
  [0, { doubt: 'twoStrings' }, 'Two strings are sounding'],
  [0, { doubt: 'strayed' }, 'may be another string'],
  [0, { seconds: 0.7 }, 'The note ended before the second was up'],
  [-4, {}, 'A little low: tighten / In tune is one second within 3 cents.'],
])('%d cents with %j says why it is not "In tune"', (cents, sound, words) => {
  const tuner = new ChromaticTuner(440);
  const states = [];
  new Ear(hearing => states.push(tuner.respond(hearing)?.state)).pluck(
    62,
    cents,
    { seconds: 2, ...sound },
  );
  expect(states).not.toContain('inTune');
  expect(
    chromaticWording(tuner.advice, t, noteNames(t, 'letter')).join(' / '),
  ).toMatch(words);
});
