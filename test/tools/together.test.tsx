import { act, screen, within } from '@testing-library/react-native';
import { openFromMore, press, settle, shows, startApp } from '../support/app';
import { peakOf } from '../support/measure';
import { Scene } from '../support/signals';

const inBar = () => {
  const bar = screen.queryByTestId('running');
  return bar
    ? within(bar)
        .getAllByText(/^[A-Z][a-z]+$/)
        .map(({ props }) => props.children)
    : [];
};

/** Leaves the metronome, the drone and a two-second take going, and the list of tools in front. */
async function startAll() {
  const app = await startApp();
  await openFromMore('Tools', 'Drone');
  await press('Play');
  await press('Back');
  await press(/^Recorder/);
  await press('Click', 'switch');
  await press('Record');
  expect(inBar()).toEqual(['Drone']);
  await app.hear(new Scene(1.1));
  await press('Back');
  await app.hear(new Scene(1.1));
  const takeSeconds = () =>
    (app.storage.record('recordings') ?? []).map(({ durationMs }) =>
      Math.round(durationMs / 1000),
    );
  return { ...app, takeSeconds };
}

test('the three tools go on together across screens, unclipped, and the bar names and stops each', async () => {
  const { sound, takeSeconds, system, hear } = await startAll();
  expect(inBar()).toEqual(['Metronome', 'Drone', 'Recording']);
  ['90 BPM', 'A3', '0:02'].forEach(shows);
  const lastSecond = () =>
    peakOf(sound.render(sound.currentTime - 0.8, sound.currentTime));
  expect(lastSecond()).toBeGreaterThan(0.62);
  expect(lastSecond()).toBeLessThanOrEqual(1);

  await press('Stop the metronome');
  await hear(new Scene(1));
  expect(lastSecond()).toBeCloseTo(0.6);
  await press('Stop recording');
  expect([inBar(), takeSeconds()]).toEqual([['Drone'], [3]]);
  await press('A3');
  expect(inBar()).toEqual([]);
  await press('Stop');
  expect([sound.isSilentAfter(), system.awake]).toEqual([true, false]);
  expect(screen.queryByText(/^Stopped/)).toBeNull();
});

test.each([
  ['Tune', () => press('Tune', 'tab'), 'to listen'],
  [
    'a call',
    async system => {
      await act(() => system.emit('interrupted'));
      await act(() => system.emit('background'));
      await settle(60_000);
      await act(() => system.emit('interruptionEnded'));
      await settle(60_000);
      await act(() => system.emit('foreground'));
    },
    'for a call or another app',
  ],
  [
    'the lock screen',
    async system => {
      await act(() => system.emit('background'));
      await settle(60_000);
      await act(() => system.emit('foreground'));
    },
    'when you left or locked the phone',
  ],
])('%s stops all three, saves the take and says so', async (_, cause, why) => {
  const { sound, system, takeSeconds } = await startAll();
  await cause(system);
  await settle(100);
  shows(
    `Stopped ${why}: the metronome, the drone and the recording, which is saved.`,
  );
  expect([inBar(), takeSeconds(), sound.isSilentAfter()]).toEqual([
    [],
    [2],
    true,
  ]);
});

test('a chord stops nothing; a scale has its own beat, and stops the metronome alone', async () => {
  await startAll();
  await press(/^Chord-and-scale/);
  await press(/^V7/);
  await press('Close');
  await press('Back');
  expect(inBar()).toHaveLength(3);
  await press(/^Scales/);
  await press('Play');
  shows('Stopped for another beat: the metronome.');
  expect(inBar()).toEqual(['Drone', 'Recording']);
});

test('a take is heard without the click and the drone, and the notice goes when the click is back', async () => {
  const { sound, files } = await startAll();
  await press('Recording');
  await press('Stop');
  await press('Play Take 1');
  shows('Stopped to play the take: the metronome and the drone.');
  expect([sound.isSilentAfter(), files.playing.fromSeconds]).toEqual([true, 0]);
  await press('Click', 'switch');
  expect(screen.queryByText(/^Stopped/)).toBeNull();
});

test.each([
  [
    'Space ran low',
    ({ files, hear }) => {
      files.free = 0;
      return hear(new Scene(1));
    },
  ],
  ['The microphone stopped', () => settle(4000)],
])('a take that ends on another screen says why: %s', async (why, fault) => {
  const app = await startAll();
  await fault(app);
  shows(`${why}. The take was saved up to there.`);
  expect(inBar()).toEqual(['Metronome', 'Drone']);
  expect(app.takeSeconds()).toHaveLength(1);
});
