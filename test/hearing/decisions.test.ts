import { Loudness } from '../../model/hearing/Loudness';
import { HandoverWatch } from '../../model/hearing/note/HandoverWatch';
import { pegJump } from '../../model/hearing/note/pegJump';
import { farPair } from '../../model/hearing/pair/farPair';
import { findPair } from '../../model/hearing/pair/findPair';
import { isStrum } from '../../model/hearing/strum/isStrum';
import { strumNotes } from '../../model/hearing/strum/strumNotes';
import { sequence } from '../../model/range';
import { sum } from '../../model/statistics';
import { hzOfMidi, midiOfHz } from '../../model/theory/pitch';

const powerAt = db => 10 ** (db / 10);
const hzAt = (cents, midi = 69) => hzOfMidi(midi + cents / 100);
const centsOf = hz => Math.round(100 * (midiOfHz(hz) - 69));

/** "cents:dB" for each pitch. */
const peaksOf = (text, hzOf = hzAt) =>
  (text.match(/\S+/g) ?? []).map(each => {
    const [cents, db] = each.split(':').map(Number);
    return { hz: hzOf(cents), power: powerAt(db) };
  });

/** A second of steady lines, with "|" between the partials. */
const partialsOf = (text, midi?) =>
  text.split('|').map((partial, i) => {
    const peaks = peaksOf(partial, cents => (i + 1) * hzAt(cents, midi));
    return peaks.map(peak => ({
      ...peak,
      share: peak.power / sum(peaks.map(({ power }) => power)),
      beats: Math.abs(peak.hz - peaks[0].hz),
      beating: 1,
    }));
  });

test.each([
  ['a near side line', '0:0 -6:-3 | 2:-8 -3:-11 | 2:-13', null],
  [
    'a faint side line in two partials',
    '0:0 -16:-15 | 1:-17 -13:-25 | 4:-12',
    null,
  ],
  ['a side line that no overtone has', '0:0 -10:-6 | 1:-2 | 4:-9', null],
  [
    'a side line with a trace in an overtone',
    '0:0 -9:-10 | 1:-8 -8:-17 | 4:-14',
    null,
  ],
  [
    'a side line with support only in noise',
    '0:0 -11:-7 | 1:-8 | 2:-42 -10:-43',
    null,
  ],
  [
    'a side line beside stiff, doubled overtones',
    '0:0 -11:-7 | 4:-8 -4:-14 | 8:-12',
    null,
  ],
  ['a split fundamental', '-12:0 10:-1 | 0:-1 | 1:-38', null],
  ['a stiff second partial', '0:0 | 10:-5 | 14:-20', null],
  ['a side line of the second partial', '0:0 | 0:-4 -12:-8 | 1:-12', null],
  ['a pair of like strings', '0:0 8:-4 | 1:-8 9:-11 | 2:-14', 8],
  ['a softer partner', '0:0 -10:-11 | 1:-8 -9:-12 | 1:-14', -10],
  ['a stiffer partner', '0:0 11:-8 | 1:-10 20:-16 | 4:-28', 11],
  ['a partner that owns an overtone', '0:0 -11:-10 | -9:-18 | 2:-22', -11],
  ['a dull partner', '0:0 15:-7 | 1:-8 | 2:-14', 15],
  ['a thin string a little flat', '0:0 | -11:-4 0:-10 | 1:-14', 1189],
  ['a soft thin string well out', '0:0 | 0:-8 30:-11 | 1:-14', 1230],
])('the lines of %s', (_, text, otherCents) => {
  const pair = findPair(partialsOf(text));
  expect(pair && centsOf(pair.otherHz)).toBe(otherCents);
});

test.each([
  ['0:0 40:-3', false, null],
  ['0:0 70:-9', false, 70],
  ['0:0 70:-13', false, null],
  ['0:0 70:-13', true, 70],
  ['0:0 70:-17', true, null],
  ['70:-5', true, 70],
  ['0:0 1050:-6', false, 1050],
  ['0:0 400:0', false, null],
])(
  'peaks at %s, counted again: %s, show a partner at %s',
  (text, again, otherCents) => {
    const pair = farPair(
      peaksOf(text),
      { hz: 440, power: 1 },
      again ? { hz: 440, otherHz: hzAt(70) } : null,
    );
    expect(pair && centsOf(pair.otherHz)).toBe(otherCents);
  },
);

test.each([
  [
    'three open courses, two of them soft and out',
    '-165:-14 0:0 335:-14',
    true,
  ],
  ['one string, with two in sympathy', '-200:-17 0:0 300:-17', false],
  ['one string and a voice', '-280:-10 0:0 380:-10', false],
  ['a barre', '-300:-7 200:0 500:-7', true],
  ['a pair far apart, and one more string', '0:0 70:0 700:0', false],
  ['a gliding syllable', '-200:0 -50:0 100:0', false],
  ['the octave course and one more', '-500:0 0:0 720:0', false],
])('whether %s is a strum', (_, text, expected) => {
  const openHz = [-500, -200, 0, 300, 700].map(cents => hzAt(cents));
  expect(isStrum(peaksOf(text), openHz)).toBe(expected);
});

test.each([
  ['a soft course', '0:-15 | |', '', [0]],
  ['a course in sympathy', '0:-19 | |', '', []],
  ['a side line of a pair that cancels', '0:-6 -15:-12 | |', '', [0]],
  ['a string that is out', '0:-6 -15:-9 | |', '', [-15, 0]],
  ['a string beyond the band', '0:0 | |', '-70:-10', [-70, 0]],
  ['a faint peak beyond the band', '0:0 | |', '-70:-14', [0]],
  ['the peak that a beat shifted', '0:0 | |', '25:-3', [0]],
  ['a string that sounds only in its octave', '0:0 | 22:-5 |', '', [0, 22]],
  ['a far string’s octave', '0:0 | |', '1270:-4', [0, 70]],
  ['a stiff overtone', '0:0 | 10:-3 22:-9 |', '', [0]],
  ['a string nearly a semitone sharp', '0:0 | |', '88:-3', [0, 88]],
  ['a finger on the first fret', '0:0 | |', '105:-3', []],
])('in a strum, %s', (_, text, peaks, expected) => {
  const measured = [62, 69, 74].map(midi => {
    const partials = partialsOf(midi === 69 ? text : '0:0 | |', midi);
    return {
      midi,
      hz: hzOfMidi(midi),
      strings: 2,
      partials,
      lines: partials[0],
    };
  });
  const [, { cents }] = strumNotes(
    measured,
    peaksOf(`-700:0 0:0 ${peaks} 500:0`),
  );
  expect(cents.map(Math.round)).toEqual(expected);
});

test.each([
  [[5, 5, 5], 0],
  [[10, 10, 10], 10],
  [[10, 10, 0], 0],
  [[20, 20, 0], 20],
  [[20, 0, 20], 0],
  [[20, -20, 20], 0],
  [[120, 120, 120], 0],
])(
  'partials that move by %j cents in a block are a turn of %d',
  (moves, expected) => {
    const glances = moves.map((cents, i) => ({
      cents,
      power: [1, 0.3, 0.01][i],
      snr: 50,
      kept: 0.8,
      clear: true,
      errorCents: 0.5,
      reachCents: 200,
    }));
    expect(pegJump(glances, [0, 0, 0])).toBeCloseTo(expected);
  },
);

test.each([
  ['a peg turned under a smooth decay', 12, 0, 20, false],
  ['a drop, and another pitch', 12, 4, 6, true],
  ['a swell, and another pitch', 14, -1.6, 6, true],
  ['a drop, and nearly the same pitch', 12, 4, 3, false],
  ['a sharp attack that falls fast', 5, 7, -5, false],
  ['a string damped at once', 5, 10, -5, true],
])('whether %s is a handover', (_, at, dropDb, cents, expected) => {
  const watch = new HandoverWatch();
  const verdicts = sequence(20).map(block =>
    watch.hasStrayed({
      hz: hzAt(block < at ? 0 : cents),
      power: powerAt(-block - (block < at ? 0 : dropDb)),
    }),
  );
  expect(verdicts.at(-1)).toBe(expected);
});

test('the bar for the next note follows the player down in steps, and lapses after four seconds', () => {
  const loudness = new Loudness();
  const barAfter = (db, blocks) => {
    if (db !== null) {
      loudness.struck(loudness.levels);
    }
    sequence(blocks).forEach(() =>
      loudness.update({ energy: 0 }, db === null ? null : powerAt(db)),
    );
    return Math.round(10 * Math.log10(loudness.levels.faintest));
  };
  expect([
    barAfter(0, 3),
    barAfter(-9, 20),
    barAfter(null, 65),
    barAfter(null, 22),
  ]).toEqual([-10, -13, -13, -19]);
});
