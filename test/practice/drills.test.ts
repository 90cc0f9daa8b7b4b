import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { byId } from '../../content/byId';
import { RHYTHMS } from '../../content/rhythmList';
import { TUNINGS } from '../../content/tuningList';
import { QUESTIONS } from '../../model/drills';
import {
  RECENT_RESULTS,
  bestScore,
  withResult,
} from '../../model/drills/history';
import { rightPositions } from '../../model/drills/neckAnswers';
import { INTERVALS } from '../../model/drills/question';
import { StrokeLog } from '../../model/drills/StrokeLog';
import { TRAINER_RHYTHMS } from '../../model/drills/timedQuestions';
import {
  judgeRound,
  measureDelayMs,
  tendencyOf,
} from '../../model/drills/timedScore';
import { gridOf, parseGrid } from '../../model/playback/rhythm';
import { sequence } from '../../model/range';
import { sum } from '../../model/statistics';
import { voicingFaults } from '../../model/theory/chords';
import { gripsOf } from '../../model/theory/grips';
import { noteAt, stringNotes } from '../../model/theory/neck';
import { placeOf, strokeTimesMs } from './player';

function ask(kind, level, seed) {
  const strum = {
    grid: gridOf(byId(RHYTHMS, TRAINER_RHYTHMS[seed % 6])),
    bpm: 40 + ((seed * 20) % 180),
  };
  const tuning = TUNINGS[seed % 9];
  return {
    tuning,
    questions: QUESTIONS[kind]({
      level,
      tuning,
      strum,
      random: seedrandom.alea(String(seed)),
    }),
  };
}

/** Works an answer out from what is heard or shown, then gives it, or gives one that is a step off. */
function points(question, { midi }, slip) {
  if (question.kind === 'choice') {
    const { notes } = question.sound;
    const fitting = question.options.filter(({ chord, interval }) =>
      chord
        ? !voicingFaults({ root: Math.min(...notes) % 12, type: chord }, notes)
        : INTERVALS[Math.abs(notes[0] - notes[1]) - 1] === interval,
    );
    expect(fitting).toHaveLength(1);
    return Number(
      question.options.indexOf(fitting[0]) + slip === question.answer,
    );
  }
  if (question.kind === 'notes') {
    return Number(
      question.notes.every(note => {
        const { course, fret } = placeOf(note, question, midi);
        return rightPositions(question, note, midi).some(
          each => each.course === course && each.fret === fret + slip,
        );
      }),
    );
  }
  if (question.kind === 'change') {
    const [{ frets }] = gripsOf(slip ? question.from : question.to, { midi });
    return Number(
      Math.max(...frets) <= 5 &&
        !voicingFaults(question.to, stringNotes(midi, frets)),
    );
  }
  const taps = strokeTimesMs(question).flatMap(at =>
    slip ? [at, at + 1] : [at],
  );
  return judgeRound(question, taps).filter(bar => bar.correct).length;
}

describe.each(Object.keys(QUESTIONS))('%s', kind => {
  test.each([1, 2, 3])(
    'level %d: a perfect player scores 10, a wrong one 0, and nothing repeats back to back',
    level => {
      for (const seed of sequence(36)) {
        const { tuning, questions } = ask(kind, level, seed);
        expect(
          [0, 1].map(slip =>
            sum(questions.map(question => points(question, tuning, slip))),
          ),
        ).toEqual([10, 0]);
        const texts = questions.map(question => JSON.stringify(question));
        expect(texts.filter((text, i) => text === texts[i - 1])).toEqual([]);
      }
    },
  );

  test('its levels differ', () => {
    expect(
      new Set(
        [1, 2, 3].map(level => JSON.stringify(ask(kind, level, 0).questions)),
      ).size,
    ).toBe(3);
  });
});

test('major and minor do not simply alternate', () => {
  expect(
    ask('ear', 1, 0)
      .questions.map(({ answer }) => answer)
      .join(''),
  ).toMatch(/00|11/);
});

test('the place shown for a dictated note is in its own octave', () => {
  const { tuning, questions } = ask('dictation', 3, 0);
  for (const question of questions) {
    expect(
      question.notes.map(note =>
        noteAt(tuning.midi, rightPositions(question, note, tuning.midi)[0]),
      ),
    ).toEqual(question.notes);
  }
});

describe('timed scoring', () => {
  const round = (text, bpm, closeCounts = true) => ({
    grid: parseGrid(text),
    bpm,
    bars: ['click', 'click'],
    closeCounts,
  });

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
    expect(
      bars.flatMap(bar => bar.strokes.map(stroke => stroke.verdict)),
    ).toEqual(Array(4).fill(verdict));
    expect(tendencyOf(round('D D', 60), taps).lean).toBe(lean);
    expect(bars[0].correct).toBe(verdict !== 'miss');
    expect(judgeRound(round('D D', 60, false), taps)[0].correct).toBe(
      verdict === 'onTime',
    );
  });

  test.each(['D.DU D.DU', 'DUX DUX'])(
    'a player 150 ms behind %s is told so, not that the next stroke came early',
    text => {
      const question = round(text, 90);
      expect(
        tendencyOf(
          question,
          strokeTimesMs(question).map(at => at + 150),
        ),
      ).toEqual({ lean: 'veryLate', ms: 150 });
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
          const strokes = judgeRound(question, taps).flatMap(
            bar => bar.strokes,
          );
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
      [
        along(280),
        along(-40),
        along(90, 5),
        sequence(16).map(i => i * 613),
      ].map(measureDelayMs),
    ).toEqual([280, -40, null, null]);
  });
});

test('the history stays bounded and never loses a best score', () => {
  let history = [{ id: 'best', drillId: 'ear', difficulty: 1, score: 9 }];
  for (const i of sequence(1200)) {
    history = withResult(history, {
      id: String(i),
      drillId: 'ear',
      difficulty: 1 + (i % 2),
      score: i % 8,
    });
  }
  expect(history).toHaveLength(RECENT_RESULTS + 1);
  expect([1, 2, 3].map(level => bestScore(history, 'ear', level))).toEqual([
    9,
    7,
    null,
  ]);
});
