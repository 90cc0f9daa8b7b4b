import { act, fireEvent, screen } from '@testing-library/react-native';
import { DRILLS } from '../../content/drillList';
import { QUESTIONS } from '../../model/drills';
import { leadSeconds } from '../../model/drills/timedRound';
import { sequence } from '../../model/range';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { press, settle, shows, startApp } from '../support/app';
import { fakePorts } from '../support/fakePorts';
import { Scene } from '../support/signals';
import { movesFor, strokeTimesMs } from './player';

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

const tapAnswer = (question, slip) =>
  movesFor(question, TEMPLE_NATURAL, slip).forEach(
    ({ position }) => position && tapFret(position),
  );

const PLAYERS = {
  choice: ({ answer }) =>
    fireEvent.press(screen.getAllByTestId('option')[answer]),
  notes: tapAnswer,
  change: tapAnswer,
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

test('a wrong tap on the neck does not score', async () => {
  const { questions } = await startDrill('fretboard');
  tapAnswer(questions[0], 1);
  shows('Not quite');
});

test('a score is saved with the tenth answer, and the results show the last ten', async () => {
  const drillResults = sequence(10).map(score => ({
    id: `old-${score}`,
    drillId: 'ear',
    difficulty: 1,
    score,
    total: 10,
    at: `2020-01-1${score}T10:00:00.000Z`,
  }));
  const { storage } = await startDrill('ear', {
    ports: fakePorts({ drillResults }),
  });
  const answerAll = () =>
    QUESTIONS.ear.mock.results.at(-1).value.forEach((question, i) => {
      if (i > 0) {
        fireEvent.press(screen.getByText('Next'));
      }
      PLAYERS.choice(question);
    });
  answerAll();
  await press('See results');
  expect(
    screen.getByLabelText('Last ten scores: 1, 2, 3, 4, 5, 6, 7, 8, 9, 10'),
  ).toBeOnTheScreen();
  await press('Play again');
  answerAll();
  await press('Back');
  expect(storage.record('drillResults').slice(10)).toMatchObject([
    { score: 10 },
    { score: 10 },
  ]);
});

test('a call stops the clock of a chord change', async () => {
  const { system } = await startDrill('changes');
  await settle(3000);
  await act(() => system.emit('interrupted'));
  await act(() => system.emit('background'));
  await act(() => system.emit('foreground'));
  await settle(60_000);
  await press('Resume');
  shows('12 s left');
  await settle(1000);
  shows('11 s left');
});

test('a call as a question starts holds its notes until the call ends', async () => {
  const { system, sound } = await startDrill('intervals');
  await act(() => system.emit('interrupted'));
  await settle(3000);
  shows('Paused');
  expect(sound.played()).toEqual([]);
  await act(() => system.emit('interruptionEnded'));
  await settle(3000);
  expect(sound.played()).toHaveLength(2);
});

test('a round started while the phone rings waits, and a call that never ends holds up no later drill', async () => {
  const { system, sound } = await startApp();
  await press('Practice', 'tab');
  await press(/^Intervals/);
  await act(() => system.emit('interrupted'));
  await press('Start');
  await settle(3000);
  expect(sound.played()).toEqual([]);
  await press('Back');
  await press(/^Intervals/);
  await press('Start');
  await settle(3000);
  expect(sound.played()).toHaveLength(2);
});

test('a strummed round whose microphone dies is stopped, not scored', async () => {
  const { hear, storage } = await startDrill('strum', { microphone: true });
  await press('Go');
  await hear(new Scene(0.5));
  await settle(5000);
  await settle(30_000);
  expect(storage.record('drillResults')).toBeNull();
  shows('Go');
});

test('the strum trainer offers 16 rhythms, and choosing one again keeps its tempo', async () => {
  await startApp();
  await press('Practice', 'tab');
  await press(/^Strum trainer/);
  const rhythms = screen
    .getAllByRole('radio')
    .flatMap(({ props }) => props.accessibilityLabel ?? []);
  expect(rhythms).toHaveLength(16);
  expect(rhythms.slice(0, 6).join()).toBe(
    'Huayno,Saya,Cachimbo,Rin chilote,Repique,Chasquido',
  );
  await press('Vals', 'radio');
  await press('Increase Tempo');
  await press('Vals', 'radio');
  shows('145 BPM');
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

test('chord changes move on as each chord is strummed, and give the pace', async () => {
  const { questions, hear, storage } = await startDrill('changes', {
    microphone: true,
  });
  async function strum({ grip }) {
    const scene = new Scene(1.5);
    [...new Set(grip.notes)].forEach((midi, i) =>
      scene.pluck(0.2 + 0.01 * i, midi, { dbfs: -28, dbPerSecond: 30 }),
    );
    // A frame at a time, so that the screen keeps up as it does on a phone.
    for (const frame of scene.frames()) {
      await hear({ frames: () => [frame] });
    }
  }
  await strum(questions[0].to);
  shows('Strum it to start');
  await strum(questions[0].from);
  shows(/ s left$/);
  for (const { to } of questions) {
    await strum(to);
  }
  shows('Changes a minute');
  shows('40');
  expect(storage.record('drillResults')).toMatchObject([{ score: 10 }]);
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

test.each(['reading', 'strum', 'changes'])(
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
