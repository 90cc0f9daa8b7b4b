import { act, fireEvent, screen } from '@testing-library/react-native';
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

const showsTempo = bpm =>
  expect(screen.getByTestId('tempo')).toHaveTextContent(`${bpm}BPM`);

test('the metronome counts 6/8 in two, shows the beat, goes on after leaving and keeps its tempo', async () => {
  const { sound } = await openTool('Metronome');
  for (const timeStamp of [5000, 6000]) {
    fireEvent.press(screen.getByRole('button', { name: 'Tap tempo' }), {
      timeStamp,
      nativeEvent: {},
    });
  }
  showsTempo('60');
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
  await settle(1000);
  expect(sound.played()).toHaveLength(4);
  await press('Stop the metronome');
  await press(/^Metronome/);
  showsTempo('60');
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
  const { frequency, partials } = sound.played().at(-1);
  expect(frequency.at(1) * (partials.length - 1)).toBeGreaterThan(1000);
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

test('chord-and-scale and the overtones answer a tap', async () => {
  const { sound } = await openTool('Chord-and-scale');
  await press(/^V7/);
  await settle(200);
  expect(screen.getByRole('button', { name: /^Play E7/ })).toBeOnTheScreen();
  expect(sound.played()).toHaveLength(10);
  await press('Close');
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

test('a new take opens, and still plays with the microphone denied or storage full', async () => {
  const { hear, microphone, files } = await openTool('Recorder');
  await press('Record');
  await hear(new Scene(2.1));
  shows('0:02');
  await press('Stop');
  microphone.access = 'denied';
  await press('Record');
  shows('Microphone access is off');
  files.free = 0;
  await press('Record');
  shows('Not enough space to save recording.');
  await press('Play Take 1');
  expect(files.playing.path).toMatch(/^recordings\//);
  await press('Back');
  expect(files.playing).toBeNull();
  await press(/^Recorder/);
  expect(screen.queryByText(/^Not enough space/)).toBeNull();
});

test('the recorder notices access being granted', async () => {
  const { microphone, system } = await openTool('Recorder');
  microphone.access = 'denied';
  await press('Record');
  microphone.access = 'granted';
  await act(() => system.emit('foreground'));
  expect(screen.queryByText('Microphone access is off')).toBeNull();
});

test('the position bar follows a take and seeks, stopped or playing', async () => {
  const { hear, files } = await openTool('Recorder');
  await press('Record');
  await hear(new Scene(6));
  await press('Stop');
  const drag = async (...stops) => {
    for (const seconds of stops) {
      fireEvent(screen.getByLabelText('Position'), 'valueChange', seconds);
      await settle(50);
    }
    await settle(200);
  };
  await drag(2);
  expect(files.playing).toBeNull();
  await press('Play Take 1');
  expect(files.playing.fromSeconds).toBe(2);
  act(() => files.playing.onProgress(3.2));
  shows('0:03 / 0:06');
  const play = jest.spyOn(files, 'play');
  await drag(2, 1, 5);
  expect([play.mock.calls.length, files.playing.fromSeconds]).toEqual([1, 5]);
  act(() => files.playing.onEnd(true));
  shows('0:00 / 0:06');
});

test('choosing another scale stops the one that is playing', async () => {
  const { sound } = await openTool('Scales');
  await press('A minor pentatonic');
  for (const choice of ['D', 'Dorian']) {
    await press('Play');
    await settle(600);
    await press(choice, 'radio');
    expect(sound.isSilentAfter()).toBe(true);
  }
});

test('every point of the circle picks the key drawn there', async () => {
  await openTool('Circle of fifths');
  const circle = screen.getByTestId('circle');
  const size = circle.find(node => node.props.width > 0).props.width;
  const tap = (degrees, radius) => {
    const angle = (degrees * Math.PI) / 180;
    const locationX = size * (0.5 + radius * Math.sin(angle));
    const locationY = size * (0.5 - radius * Math.cos(angle));
    fireEvent(circle, 'responderRelease', {
      nativeEvent: { locationX, locationY },
    });
  };
  const headed = name =>
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  for (const degrees of [16, 30, 44]) {
    for (const [radius, key] of [
      [0.16, 'E minor'],
      [0.35, 'G major'],
      [0.34, 'E minor'],
      [0.49, 'G major'],
    ]) {
      tap(degrees, radius);
      headed(key);
    }
  }
  tap(270, 0.25);
  headed('C minor');
  shows('B♭ E♭ A♭');
  tap(150, 0.4);
  await press('F♯ major');
  await press('D♯ minor');
  headed('D♯ minor');
});

test('the capo keeps its fret from mode to mode, spells with sharps, and shows a chosen answer', async () => {
  await openTool('Capo and transpose');
  await press('E', 'radio');
  await press('Major', 'radio');
  shows('Sounds in F♯ major');
  expect(
    screen.getByRole('button', { name: 'A sounds as B' }),
  ).toBeOnTheScreen();
  await press('Increase Capo');
  await press('A key', 'radio');
  await press('My shapes', 'radio');
  shows('Sounds in G major');
  await press('A key', 'radio');
  await press('Capo 4');
  shows('Sounds in E major');
  await press('F sounds as A');
  shows('Count the frets from the capo at 4. It sounds as A.');
});

test('an old set stops ageing at the next, and one logged a time zone ahead can be edited', async () => {
  const stringChanges = ['2026-11-01', '2027-01-08', '2026-12-01'].map(
    date => ({ id: date, date, note: '', playMinutes: 0 }),
  );
  const { storage } = await startApp(fakePorts({ stringChanges }));
  jest.setSystemTime(new Date(2027, 0, 7, 22));
  await openFromMore('Tools', 'String health');
  ['New today', 'Lasted 38 days', 'Lasted 30 days'].forEach(shows);
  await press(/^8 Jan 2027/);
  type('Note', 'Nylon');
  await press('Save');
  expect(storage.record('stringChanges')[1]).toMatchObject({
    date: '2027-01-08',
    note: 'Nylon',
  });
});

test('a long history of strings opens with its latest sets, and the rest on request', async () => {
  const stringChanges = Array.from({ length: 7 }, (_, i) => ({
    id: `set-${i}`,
    date: `202${i}-01-01`,
    note: '',
    playMinutes: 0,
  }));
  await startApp(fakePorts({ stringChanges }));
  await openFromMore('Tools', 'String health');
  expect(screen.getAllByText(/^1 Jan/)).toHaveLength(5);
  await press('Earlier sets');
  expect(screen.getAllByText(/^1 Jan/)).toHaveLength(7);
});
