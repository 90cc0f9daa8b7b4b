import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { RHYTHMS } from '../../content/rhythmList';
import { TUNINGS } from '../../content/tuningList';
import { QUESTIONS } from '../../model/drills';
import { changesAMinute } from '../../model/drills/changeAttempt';
import {
  RECENT_RESULTS,
  bestScore,
  scoresOf,
  withResult,
} from '../../model/drills/history';
import { rightPositions } from '../../model/drills/notePlaces';
import {
  afterMove,
  awaitsFirstStrum,
  marksOf,
  scoreOf,
  startRound,
} from '../../model/drills/round';
import { gridOf } from '../../model/playback/rhythm';
import { sequence } from '../../model/range';
import { parseChord } from '../../model/theory/chords';
import { noteAt } from '../../model/theory/neck';
import { ownTunings } from '../support/ownTunings';
import { movesFor } from './player';

const NEXT = { type: 'next' };
const tap = (course, fret) => ({
  type: 'tap',
  position: { course: course - 1, fret },
});

function ask(kind, level, seed, { tuning = TUNINGS[seed % 9], chords } = {}) {
  const strum = {
    grid: gridOf(RHYTHMS[seed % 16]),
    bpm: 40 + ((seed * 20) % 180),
  };
  const random = seedrandom.alea(String(seed));
  return startRound(
    QUESTIONS[kind]({ level, tuning, strum, random, chords }),
    tuning,
  );
}

/** What a player who knows every answer scores, and one who is always a step off. */
function scores(round) {
  return [0, 1].map(slip =>
    scoreOf(
      round.questions
        .flatMap(question => [
          ...movesFor(question, round.tuning.midi, slip),
          NEXT,
        ])
        .reduce(afterMove, round),
    ),
  );
}

describe.each(Object.keys(QUESTIONS))('%s', kind => {
  test.each([1, 2, 3])(
    'level %d: a perfect player scores 10, a wrong one 0, and nothing repeats back to back',
    level => {
      for (const seed of sequence(32)) {
        const round = ask(kind, level, seed);
        expect(scores(round)).toEqual([10, 0]);
        const texts = round.questions.map(question => JSON.stringify(question));
        expect(texts.filter((text, i) => text === texts[i - 1])).toEqual([]);
      }
    },
  );

  test('every question can be answered in a tuning of the player’s own', () => {
    fc.assert(
      fc.property(ownTunings, fc.constantFrom(1, 2, 3), (tuning, level) => {
        const round = ask(kind, level, 0, { tuning });
        fc.pre(kind !== 'changes' || round.questions.length > 0);
        expect(scores(round)[0]).toBe(10);
      }),
      { seed: 1, numRuns: 30, examples: [[{ midi: Array(10).fill(88) }, 1]] },
    );
  });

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

describe('notes on the neck', () => {
  const marks = (question, ...moves) =>
    marksOf(
      moves.reduce(
        afterMove,
        startRound([{ kind: 'notes', fretCount: 5, ...question }], TUNINGS[0]),
      ),
    );

  test('a dictated A4 C5 A4 must come back in its own octave, with or without its first note', () => {
    const phrase = { prompt: 'phrase', firstNote: 69, notes: [72, 69] };
    expect(marks(phrase, tap(4, 0), tap(1, 5))).toEqual([false]);
    expect(marks(phrase, tap(4, 0), tap(2, 0))).toEqual([true]);
    expect(marks(phrase, tap(5, 2), tap(2, 3), tap(3, 5))).toEqual([true]);
    expect(marks(phrase, tap(4, 0))).toEqual([]);
  });

  test('a note of a scale tapped twice is no mistake, but in a phrase it is', () => {
    const notes = [69, 72];
    const twice = [tap(2, 0), tap(2, 0), tap(4, 0)];
    expect(marks({ prompt: 'scale', notes }, ...twice)).toEqual([true]);
    expect(marks({ prompt: 'phrase', firstNote: 67, notes }, ...twice)).toEqual(
      [false],
    );
  });

  test('a named note counts in any octave, and an answer is final', () => {
    const findA = { prompt: 'name', notes: [69] };
    expect(marks(findA, tap(1, 5), tap(1, 4))).toEqual([true]);
    expect(marks(findA, tap(1, 4), tap(1, 5))).toEqual([false]);
    expect(marks(findA, NEXT, tap(2, 0))).toEqual([true]);
  });

  test.each([
    ['E5 and the middle course, heard as E4', 76, 64, true],
    ['E5 and course 1', 76, 76, true],
    ['E4 and course 1', 64, 76, false],
    ['C5 and a C4 that no course has', 72, 60, false],
  ])('reading by microphone: %s', (_, written, note, right) => {
    expect(
      marks({ prompt: 'staff', notes: [written] }, { type: 'pluck', note }),
    ).toEqual([right]);
  });
});

describe('chord changes', () => {
  const strum = chord => ({ type: 'strum', chord });
  const wait = seconds => ({ type: 'wait', seconds });

  test('a lesson’s chords are the only ones asked', () => {
    const chords = ['Am', 'E7'].map(parseChord);
    const { questions } = ask('changes', 2, 0, { chords });
    expect(new Set(questions.map(({ to }) => to.chord))).toEqual(
      new Set(chords),
    );
  });

  test('on the instrument the round starts from its first chord', () => {
    const round = ask('changes', 3, 0);
    expect(afterMove(round, strum('to'))).toBe(round);
    expect(awaitsFirstStrum(afterMove(round, strum('from')))).toBe(false);
  });

  test('a late strum goes on without the point, and its time counts against the pace', () => {
    const round = [
      strum('from'),
      wait(7),
      strum('to'),
      ...sequence(9).flatMap(() => [
        wait(1),
        strum('from'),
        wait(1),
        strum('to'),
      ]),
    ].reduce(afterMove, ask('changes', 3, 0));
    expect([round.current, scoreOf(round)]).toEqual([null, 9]);
    // Nine changes in 25 seconds.
    expect(changesAMinute(round.done)).toBe(22);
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

test('scores are in the order that they were played, not stored', () => {
  const history = [3, 1, 2].map(day => ({
    drillId: 'ear',
    difficulty: 1,
    score: day,
    at: `2026-01-0${day}T10:00:00.000Z`,
  }));
  expect(scoresOf(history, 'ear', 1)).toEqual([1, 2, 3]);
});
