import { act, screen } from '@testing-library/react-native';
import {
  openFromMore,
  press,
  settle,
  shows,
  startApp,
  type,
} from '../support/app';
import { fakePorts } from '../support/fakePorts';
import { measureHz, peakOf, roughnessOf } from '../support/measure';
import { Scene } from '../support/signals';

async function openTool(name, settings = {}) {
  const app = await startApp(fakePorts({ settings }));
  await openFromMore('Tools', name);
  return app;
}

test('the metronome counts 6/8 in two, shows the beat, stops on leaving and keeps its tempo', async () => {
  const { sound } = await openTool('Metronome');
  await press('Tap tempo');
  await settle(1000);
  await press('Tap tempo');
  shows('60 BPM');
  await press('6/8', 'radio');
  await press('Start');
  for (const [afterMs, beat] of [
    [100, '1'],
    [1000, '2'],
    [1000, '1'],
  ]) {
    await settle(afterMs);
    expect(
      screen.getByTestId('lit', { includeHiddenElements: true }),
    ).toHaveTextContent(beat);
  }
  await press('Back');
  expect(sound.isSilentAfter()).toBe(true);
  await press(/^Metronome/);
  shows('60 BPM');
});

test('the drone follows A4, reaches a phone speaker, and starts, changes and stops without a click', async () => {
  const { sound } = await openTool('Drone', { a4Hz: 432 });
  await press('Play');
  await settle(500);
  await press('2', 'radio');
  await settle(20);
  await press('C', 'radio');
  await settle(500);
  await press('Stop');
  const steady = sound.render(0.1, 0.45);
  expect(measureHz(steady, 48000, 216)).toBeCloseTo(216, 2);
  expect(roughnessOf(sound.render(0, 1.3))).toBeLessThan(
    1.5 * roughnessOf(steady),
  );
  expect(peakOf(sound.render(1.1, 1.3))).toBe(0);
  expect(sound.played().at(-1).frequency.at(1)).toBeGreaterThan(1000);
});

test('a scale follows the tuning and notation, and plays', async () => {
  const { sound } = await openTool('Scales', {
    tuningId: 'ronroco-argentine',
    notation: 'solfege',
  });
  shows('Mi Sol La Si Re');
  await press('Play');
  await settle(3000);
  const wanted = [329.63, 392, 440, 493.88, 587.33, 659.26];
  expect(
    sound
      .played()
      .map(({ buffer }, i) =>
        Math.round(measureHz(buffer.getChannelData(0), 48000, wanted[i])),
      ),
  ).toEqual(wanted.map(Math.round));
});

test('chord-and-scale, the circle, the capo and the overtones answer a tap', async () => {
  const { sound } = await openTool('Chord-and-scale');
  await press(/^V7/);
  await settle(200);
  expect(screen.getByRole('button', { name: /^Play E7/ })).toBeOnTheScreen();
  expect(sound.played()).toHaveLength(10);
  await press('Close');
  await press('Back');

  await press(/^Circle of fifths/);
  await press('D major, B minor', 'radio');
  shows('F♯ C♯');
  shows('A major F♯ minor');
  await press('B major, G♯ minor', 'radio');
  shows('F♯ major D♯ minor');
  await press('Back');

  await press(/^Capo and transpose/);
  await press('Increase Capo');
  shows('Sounds in C minor');
  await press('Back');

  await press(/^Overtones/);
  await press(/^Harmonic 3/);
  expect(sound.played()[10].frequency.at(9)).toBe(1320);
});

test('a string change is refused with the reason, logged, edited and deleted', async () => {
  const { storage } = await startApp();
  jest.setSystemTime(new Date(2027, 0, 7, 12));
  await openFromMore('Tools', 'String health');
  await press('Log a change');
  type('Day', '8');
  await press('Save');
  shows('That date is in the future.');
  type('Day', '2');
  type('Minutes played', '90,4');
  await press('Save');
  shows('5 days old');
  await press(/^2 Jan 2027/);
  type('Note', ' Only string 1 ');
  await press('Save');
  expect(storage.record('stringChanges')).toMatchObject([
    { date: '2027-01-02', note: 'Only string 1', playMinutes: 90 },
  ]);
  await press(/^2 Jan 2027/);
  await press(/^Delete/);
  await press('Yes, delete');
  shows('Log your first string change');
});

test('leaving the recorder saves the take, which still plays with the microphone denied or storage full', async () => {
  const { hear, microphone, files } = await openTool('Recorder');
  await press('Record');
  await hear(new Scene(2.1));
  shows('0:02');
  await press('Back');
  await press(/^Recorder/);
  microphone.access = 'denied';
  await press('Record');
  shows('Microphone access is off');
  files.free = 0;
  await press('Record');
  shows('Not enough space to save recording.');
  await press(/^Take 1/);
  await press('Play Take 1');
  expect(files.playing.path).toMatch(/^recordings\//);
  await press('Back');
  expect(files.playing).toBeNull();
});

test('the recorder notices access being granted, and a double tap on Stop does not record again', async () => {
  const { microphone, system } = await openTool('Recorder');
  microphone.access = 'denied';
  await press('Record');
  microphone.access = 'granted';
  await act(() => system.emit('foreground'));
  expect(screen.queryByText('Microphone access is off')).toBeNull();
  for (const name of ['Record', 'Stop', 'Record']) {
    await press(name);
  }
  expect(microphone.onFrame).toBeNull();
});
