import { act, fireEvent, screen } from '@testing-library/react-native';
import { DRILLS } from '../../content/drillList';
import { QUESTIONS } from '../../model/drills';
import { leadSeconds } from '../../model/drills/timedRound';
import { sequence } from '../../model/range';
import { naturalShapes } from '../../model/theory/grips';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { press, settle, shows, startApp } from '../support/app';
import { fakePorts } from '../support/fakePorts';
import { Scene } from '../support/signals';
import { placeOf, strokeTimesMs } from './player';

const SCHEDULER_LEAD_MS = 60;

beforeEach(() =>
  jest
    .spyOn(Math, 'random')
    .mockImplementation(require('seedrandom').alea('drills')),
);
afterEach(() => Math.random.mockRestore());

async function startDrill(
  kind,
  { ports = fakePorts(), microphone = false } = {},
) {
  const asked = jest.spyOn(QUESTIONS, kind);
  const app = await startApp(ports);
  await press('Practice', 'tab');
  await press(
    new RegExp(`^${DRILLS.find(drill => drill.kind === kind).title.en}`),
  );
  if (microphone) {
    await press(/^Use the microphone/, 'switch');
  }
  await press('Start');
  return { ...app, questions: asked.mock.results.at(-1).value };
}

const tapFret = ({ course, fret }) =>
  fireEvent.press(
    screen.getByLabelText(
      `Course ${course + 1}, ${fret ? `fret ${fret}` : 'open'}`,
    ),
  );

async function tapAt(timesMs) {
  const pad = screen.getByLabelText('Tap here');
  const began = Date.now() + SCHEDULER_LEAD_MS;
  await act(async () => {
    for (const at of timesMs) {
      await jest.advanceTimersByTimeAsync(Math.round(began + at - Date.now()));
      pad.props.onResponderStart({
        nativeEvent: { timestamp: Date.now() - 12345 },
      });
    }
  });
  await settle(4000);
}

const PLAYERS = {
  choice: ({ answer }) =>
    fireEvent.press(screen.getAllByTestId('option')[answer]),
  notes: question =>
    question.notes.forEach(note =>
      tapFret(placeOf(note, question, TEMPLE_NATURAL)),
    ),
  change({ from, to }) {
    const [before, after] = [from, to].map(
      chord => naturalShapes(chord)[0].frets,
    );
    after.forEach(
      (fret, course) => fret !== before[course] && tapFret({ course, fret }),
    );
  },
  async timed(question, lateMs = 0) {
    await press('Go');
    await tapAt(
      strokeTimesMs(question).map(
        at => at + 1000 * leadSeconds(question) + lateMs,
      ),
    );
  },
};

test.each(Object.keys(QUESTIONS))(
  '%s is played to its results, and its tile shows the best',
  async kind => {
    const { questions, storage } = await startDrill(kind);
    for (const question of questions) {
      expect(storage.record('drillResults')).toBeNull();
      await PLAYERS[question.kind](question);
      await press(/^(Next|See results)$/);
    }
    expect(screen.getAllByText('10/10')).toHaveLength(2);
    await press('Done');
    shows('Level 1: 10/10');
    expect(storage.record('drillResults')).toMatchObject([
      { drillId: kind, difficulty: 1, score: 10, total: 10 },
    ]);
  },
);

test('a wrong choice shows the right one and cannot be changed; leaving halfway stores nothing', async () => {
  const {
    questions: [{ answer }],
    storage,
    sound,
  } = await startDrill('ear');
  await settle(2000);
  await press('Hear it again');
  await settle(200);
  expect(sound.played()).toHaveLength(20);
  PLAYERS.choice({ answer: 1 - answer });
  PLAYERS.choice({ answer });
  shows('Not quite');
  shows(`Answer: ${['Major', 'Minor'][answer]}.`);
  await press('Back');
  expect(storage.record('drillResults')).toBeNull();
});

test('a chord change fails when the clock runs out', async () => {
  await startDrill('changes');
  await settle(15_000);
  shows(/^Time is up/);
});

test('the tap-along’s delay is kept and taken off later taps', async () => {
  const ports = fakePorts();
  await startApp(ports);
  await press('Practice', 'tab');
  await press(/^Timing/);
  await press(/^Device delay/);
  await press('Start');
  await tapAt(sequence(16).map(beat => 750 * beat + 200));
  expect(ports.storage.record('settings').tapDelayMs).toBe(200);

  const { questions } = await startDrill('rhythm', { ports });
  await PLAYERS.timed(questions[0], 270);
  shows('Correct');
  shows('You tend to be 70 ms late.');
});

test('sight reading hears a note, and that note ringing on does not answer the next', async () => {
  const { questions, hear, microphone } = await startDrill('reading', {
    microphone: true,
  });
  const frames = new Scene(2.5)
    .pluck(0.3, questions[0].notes[0], { cents: 20 })
    .frames();
  await hear({ frames: () => frames.slice(0, 20) });
  shows('Correct');
  await press('Next');
  await hear({ frames: () => frames.slice(20) });
  expect(screen.queryByText(/^Answer/)).toBeNull();
  await hear(new Scene(1).pluck(0.3, questions[1].notes[0] + 1));
  shows('Not quite');
  await press('Back');
  expect(microphone.onFrame).toBeNull();
});

test.each([
  [true, '10 of 10 bars right'],
  [false, '0 of 10 bars right'],
])(
  'the strum trainer hears its own speaker 150 ms late; with a player %s it gives %s',
  async (strums, verdict) => {
    const {
      questions: [question],
      sound,
      hear,
    } = await startDrill('strum', { microphone: true });
    const rehearsal = sound.currentTime;
    await press('Go');
    await hear(new Scene(10, { rate: 48000 }));
    await press('Stop');
    const speaker = sound.render(rehearsal - 0.15, rehearsal + 10);

    const room = new Scene(19, { rate: 48000 });
    speaker.forEach((sample, i) => (room.samples[i] += sample / 2));
    for (const ms of strums ? strokeTimesMs(question) : []) {
      const at = 0.21 + leadSeconds(question) + ms / 1000;
      [67, 72, 64, 69, 76].forEach((midi, i) =>
        room
          .pluck(at + 0.006 * i, midi, {
            dbfs: -30,
            seconds: 1.2,
            dbPerSecond: 50,
          })
          .noise(at + 0.006 * i, 0.004, -45),
      );
    }
    await press('Go');
    await hear(room);
    expect(screen.queryByText(/^The microphone/)).toBeNull();
    shows(verdict);
    shows(
      strums ? 'You are right on the beat.' : 'No stroke landed near the beat.',
    );
  },
);

test.each(['reading', 'strum'])(
  '%s explains a denied microphone and takes taps',
  async kind => {
    const ports = fakePorts();
    ports.microphone.access = 'denied';
    const {
      questions: [question],
    } = await startDrill(kind, { ports, microphone: true });
    shows('Microphone access is off');
    await PLAYERS[question.kind](question);
    shows(/^(Correct|10 of 10 bars right)$/);
    await settle(100);
    expect(ports.sound.played().at(-1).startTime).toBeGreaterThan(
      ports.sound.currentTime - 5,
    );
  },
);
