import { Band } from '../../model/hearing/front/Band';
import { BLOCK, GAIN } from '../../model/hearing/front/block';
import { FrontEnd } from '../../model/hearing/front/FrontEnd';
import { newPeaks } from '../../model/hearing/front/peaks';
import { Spectrum } from '../../model/hearing/front/Spectrum';
import { fundamentalOf } from '../../model/hearing/note/octave';
import { PartialBlend } from '../../model/hearing/note/PartialBlend';
import { PartialTrack } from '../../model/hearing/note/PartialTrack';
import { repeatsAt } from '../../model/hearing/note/period';
import { Probation } from '../../model/hearing/note/Probation';
import { acrossPluck } from '../../model/hearing/note/repluck';
import { linesIn } from '../../model/hearing/pair/lines';
import { centsBetween, hzOfMidi } from '../../model/theory/pitch';
import { doubled } from '../support/modes';
import { room } from './play';

/** Every block of a scene. Only the last one's history is still whole. */
function blocksOf(scene, onBlock = _ => {}) {
  const front = new FrontEnd();
  const blocks = [];
  scene.frames().forEach(frame =>
    front.hear(frame, block => {
      blocks.push(block);
      onBlock(block);
    }),
  );
  return blocks;
}

function spectrumOf(scene, size = BLOCK, onsetSlicesAgo = 60) {
  const block = blocksOf(scene).at(-1);
  const spectrum = new Spectrum(size);
  spectrum.measureBefore(block, onsetSlicesAgo);
  spectrum.measure(block);
  return spectrum;
}

const centsOf = hz => centsBetween(hz, 440);

describe('the front end', () => {
  test.each([8000, 32000, 44100, 96000])(
    'keeps a tone’s pitch and power from %d Hz',
    rate => {
      const band = new Band();
      blocksOf(room(1.6, 1, { rate }).tone(0, 69, { cents: 10 }), block =>
        band.advance(block, 4, 440),
      );
      const [line] = linesIn(band, 64, 1, 50);
      expect(centsOf(line.hz)).toBeCloseTo(10, 1);
      expect(line.power / (2 * (0.1 * 32768 * GAIN) ** 2)).toBeCloseTo(1, 1);
    },
  );

  test('a pluck is a sure onset, and the swell of a beat only a slight one', () => {
    const scene = room(2, 1)
      .tone(0.5, 69, { dbPerSecond: 10 })
      .tone(0.5, 69, { dbPerSecond: 10, cents: 30 });
    const kinds = blocksOf(scene).flatMap(({ onset }) => onset?.kind ?? []);
    expect(kinds.filter(kind => kind !== 'slight')).toEqual([
      'opening',
      'sure',
    ]);
    expect(kinds.length).toBeGreaterThan(8);
  });

  test('new peaks leave out noise and what was sounding before', () => {
    const scene = room(1.2, 1, { hissDbfs: -30 })
      .tone(0, 60)
      .tone(0.9, 67)
      .tone(0.9, 69, { dbfs: -32 });
    const peaks = newPeaks(spectrumOf(scene, 4 * BLOCK, 30));
    expect(peaks.map(({ hz }) => Math.round(hz))).toEqual([392, 440]);
  });
});

describe('naming a note', () => {
  test('a pluck repeats at its pitch, through hum, and noise does not repeat', () => {
    const scene = room(1.2, 1).hum(60, -26).pluck(1, 69);
    expect(Math.abs(centsOf(repeatsAt(spectrumOf(scene))))).toBeLessThan(5);
    expect(repeatsAt(spectrumOf(room(1.2, 1).noise(1, 1, -20)))).toBeNull();
  });

  test.each([
    [[1, 0.5, 0.3], 220, 440],
    [[1, 0.5, 0.3], 110, 440],
    [[0.15, 1], 880, 440],
    [[0, 1, 0.12], 880, 440],
    [[0.15, 0.15, 1], 1320, 440],
    [[0.1, 1], 880, 880],
    [[0.1, 1], 440, 880],
  ])(
    'A4’s partials at %j, taken for %d Hz, are %d Hz',
    (partials, named, hz) => {
      const spectrum = spectrumOf(room(1.2, 1).tone(1, 69, { partials }));
      expect(fundamentalOf(spectrum, named)).toBeCloseTo(hz);
    },
  );

  test.each([
    [[0, 1.5, -1.5], 2],
    [[0, 3, 0, 0, 0], 4],
    [[0, 7, -7, 7, 0], 4],
    [[0, 10, 0, 10, 0, 10], -1],
  ])('a sound at %j cents is believed at block %d', (cents, block) => {
    const probation = new Probation();
    expect(
      cents.findIndex(each => probation.passes(hzOfMidi(69 + each / 100))),
    ).toBe(block);
  });
});

describe('following a note', () => {
  test('a partial that wobbles counts for far less than a clean one', () => {
    const [clean, wobbling] = [{}, { modes: doubled([-15], -12) }].map(
      shape => {
        const track = new PartialTrack();
        blocksOf(room(1, 1).tone(0, 69, shape), block =>
          block.afterGap
            ? track.start(block, 440, 4)
            : track.follow(block, 440),
        );
        return track.fit(40);
      },
    );
    expect(clean.cents).toBeCloseTo(0, 1);
    expect(clean.weight / wobbling.weight).toBeGreaterThan(12);
  });

  test('the reading stays put when a stretched partial is the last one left', () => {
    const blend = new PartialBlend(2);
    const stretched = { cents: 6, weight: 300, power: 1 };
    for (let block = 0; block < 15; block++) {
      blend.cents([{ cents: 0, weight: 100, power: 20 }, stretched], 400);
    }
    expect(
      blend.cents([{ cents: 0, weight: 0, power: 0 }, stretched], 300),
    ).toBeLessThan(1);
  });

  test.each([
    [6, 6, 1.5],
    [6, 24, 6],
    [10, 6, 10],
    [-5, 6, -5],
  ])(
    'plucked again at %d cents, after %d slices it reads %d',
    (cents, age, expected) => {
      expect(
        centsOf(acrossPluck(440, hzOfMidi(69 + cents / 100), age)),
      ).toBeCloseTo(expected, 1);
    },
  );
});

describe('the lines in a band', () => {
  function linesOf(scene) {
    const band = new Band();
    blocksOf(scene, block => band.advance(block, 4, 440));
    return linesIn(band, 80, 3, 90);
  }

  test.each([5, -10, 25, -70])(
    'two decaying tones %d cents apart are measured, and beat',
    cents => {
      const lines = linesOf(
        room(1.1, 1)
          .tone(0, 69, { dbPerSecond: 25 })
          .tone(0, 69, { dbPerSecond: 25, cents, dbfs: -30 }),
      );
      expect(lines.map(({ hz }) => Math.round(centsOf(hz)) + 0)).toEqual([
        0,
        cents,
      ]);
      expect(lines[1].power / lines[0].power).toBeCloseTo(0.1, 1);
      expect(lines[1].beating).toBeGreaterThan(0.6);
    },
  );

  test('one tone that moved gives two lines that do not beat', () => {
    const [, second] = linesOf(
      room(1.1, 1).tone(0, 69, { bend: time => (time < 0.6 ? -25 : 0) }),
    );
    expect(second.beating).toBeLessThan(0.1);
  });
});
