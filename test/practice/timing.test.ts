import fc from 'fast-check';
import { byId } from '../../content/byId';
import { RHYTHMS } from '../../content/rhythmList';
import { StrokeLog } from '../../model/drills/StrokeLog';
import { measureDelayMs } from '../../model/drills/tapDelay';
import { judgeStrokes } from '../../model/drills/timedScore';
import { gridOf, parseGrid } from '../../model/playback/rhythm';
import { sequence } from '../../model/range';
import { strokeTimesMs } from './player';

const round = (text, bpm, closeCounts = true) => ({
  grid: parseGrid(text),
  bpm,
  bars: ['click', 'click'],
  closeCounts,
});
const judge = (question, tapsMs, byMicrophone = false) =>
  judgeStrokes(question, { tapsMs, byMicrophone });
const judgeRound = (question, taps) => judge(question, taps).bars;
const verdictsOf = bars =>
  bars.flatMap(bar => bar.strokes.map(stroke => stroke.verdict));

/** Ten bars at level 3, by a hand that wavers by 8 ms. */
function playLate(rhythmId, bpm, lateMs) {
  const question = {
    grid: gridOf(byId(RHYTHMS, rhythmId)),
    bpm,
    bars: Array(10).fill('click'),
    closeCounts: false,
  };
  return judge(
    question,
    strokeTimesMs(question).map((at, i) => at + lateMs + 4 * ((i % 5) - 2)),
  );
}

test.each([
  [0, 'onTime', 'steady'],
  [50, 'onTime', 'late'],
  [-50, 'onTime', 'early'],
  [51, 'close', 'late'],
  [-51, 'close', 'early'],
  [100, 'close', 'late'],
  [-100, 'close', 'early'],
  [101, 'miss', 'veryLate'],
  [-101, 'miss', 'early'],
])('taps %d ms off are %s and %s', (error, verdict, lean) => {
  const taps = [0, 1000, 2000, 3000].map(at => at + error);
  const bars = judgeRound(round('D D', 60), taps);
  expect(verdictsOf(bars)).toEqual(Array(4).fill(verdict));
  expect(judge(round('D D', 60), taps).lean).toBe(lean);
  expect(bars[0].correct).toBe(verdict !== 'miss');
  expect(judgeRound(round('D D', 60, false), taps)[0].correct).toBe(
    verdict === 'onTime',
  );
});

test.each([
  ['huayno', 120, 160],
  ['huayno', 90, 150],
  ['repique', 100, 150],
])(
  '%s at %d, %d ms behind, fits that lag best, so every stroke is a miss',
  (id, bpm, lateMs) => {
    const { bars, lean, ms } = playLate(id, bpm, lateMs);
    expect(new Set(verdictsOf(bars))).toEqual(new Set(['miss']));
    expect(bars.filter(bar => bar.correct || bar.extraTaps > 0)).toEqual([]);
    expect([lean, ms]).toEqual(['veryLate', lateMs]);
  },
);

test.each([
  [190, 'strokeLate', 0],
  [-190, 'strokeEarly', 59],
])(
  'cachimbo at 92, %d ms off, cannot be told from another stroke: %s',
  (lateMs, said, missed) => {
    const { bars, lean } = playLate('cachimbo', 92, lateMs);
    expect(verdictsOf(bars)).toEqual(
      Array(60).fill('onTime').with(missed, 'miss'),
    );
    expect(bars.filter(bar => bar.correct)).toHaveLength(9);
    expect(lean).toBe(said);
  },
);

test('at any steady lag, the message agrees with the marks', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...RHYTHMS),
      fc.integer({ min: 40, max: 200 }),
      fc.integer({ min: -400, max: 400 }),
      ({ id }, bpm, lateMs) => {
        const { bars, lean, ms } = playLate(id, bpm, lateMs);
        const right = bars.filter(bar => bar.correct).length;
        const onTime = verdictsOf(bars).filter(each => each === 'onTime');
        expect(lean === 'steady' && right < 8).toBe(false);
        expect(ms > 60 && onTime.length > 0).toBe(false);
        expect(Math.abs(lateMs) < 40 && right < 10).toBe(false);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['no tap', [], 'unheard'],
  ['one tap', [0], 'sparse'],
  ['twice the taps', sequence(8).map(i => 500 * i), 'uneven'],
])('a round failed with %s earns no praise', (_, taps, lean) => {
  expect(judge(round('D D', 60), taps).lean).toBe(lean);
});

test.each([
  ['one missed and one extra', 'D D D D', [0, 1000, 1500, 3000], true],
  ['two missed', 'D D D D', [0, 1000], false],
  ['two extra', 'D D D D', [0, 500, 1000, 1500, 2000, 3000], false],
  ['one missed of three', 'D D D', [0, 1000], false],
  ['one extra to three', 'D D D', [0, 500, 1000, 2000], false],
])(
  'the microphone, and only it, may forgive a bar with %s',
  (_, text, taps, forgiven) => {
    expect(judge(round(text, 60), taps, true).bars[0]).toMatchObject({
      correct: forgiven,
      forgiven,
    });
    expect(judge(round(text, 60), taps).bars[0].correct).toBe(false);
  },
);

test('tapping only the beats fails a pattern, and an extra tap fails only its own bar', () => {
  const correct = (text, taps) =>
    judgeRound(round(text, 60), taps).map(bar => bar.correct);
  expect(correct('D.DU D.DU', [0, 1000, 2000, 3000])).toEqual([false, false]);
  expect(correct('D D', [-1000, 0, 1000, 2000, 2500, 3000, 4000])).toEqual([
    true,
    false,
  ]);
});

test('where windows overlap, one dropped stroke is the only miss', () => {
  const question = round('D.DU DUDU', 200);
  fc.assert(
    fc.property(
      fc.nat(13),
      fc.integer({ min: -30, max: 30 }),
      (dropped, error) => {
        const taps = strokeTimesMs(question)
          .filter((_, i) => i !== dropped)
          .map(at => at + error);
        const strokes = judgeRound(question, taps).flatMap(bar => bar.strokes);
        expect(
          strokes.flatMap(({ verdict }, i) =>
            verdict === 'onTime' ? [] : [i],
          ),
        ).toEqual([dropped]);
      },
    ),
    { seed: 1 },
  );
});

test('a touch that is reported late is still timed by when it landed', () => {
  const log = new StrokeLog();
  for (const [landed, reported] of [
    [900, 1.14],
    [900.5, 1.5],
    [901, 2.09],
  ]) {
    log.synchronise(landed, reported);
    log.add(landed);
  }
  expect(log.seconds()).toEqual([1, 1.5, 2]);
});

test('the tap-along finds a delay, and refuses too few or scattered taps', () => {
  const along = (delay, count = 16) =>
    sequence(count).map(beat => 750 * beat + delay + 10 * ((beat % 3) - 1));
  expect(
    [along(280), along(-40), along(90, 5), sequence(16).map(i => i * 613)].map(
      measureDelayMs,
    ),
  ).toEqual([280, -40, null, null]);
});

test('strokes keep their times when the microphone restarts', () => {
  const log = new StrokeLog();
  log.synchronise(21, 1);
  log.add(22);
  log.restartClock();
  log.synchronise(0, 5);
  log.add(1);
  expect(log.seconds()).toEqual([2, 6]);
});
