import { act, screen } from '@testing-library/react-native';
import { openFromMore, press, settle, shows, startApp } from '../support/app';
import { fakePorts } from '../support/fakePorts';
import { Scene } from '../support/signals';

const ticks = () => screen.queryAllByLabelText(/, tuned$/).length;
const allTuned = { tuned: Array(10).fill(true) };

test('the microphone runs and the screen stays awake only while Tune is in front', async () => {
  const { microphone, system } = await startApp();
  const state = () => [microphone.onFrame !== null, system.awake];
  expect(state()).toEqual([true, true]);
  for (const [away, back] of [
    ['background', 'foreground'],
    ['interrupted', 'interruptionEnded'],
  ]) {
    await act(() => system.emit(away));
    expect(state()).toEqual([false, false]);
    await act(() => system.emit(back));
    expect(state()).toEqual([true, true]);
  }
  await press('More', 'tab');
  expect(state()).toEqual([false, false]);
  expect(microphone.requestAccess).toHaveBeenCalledTimes(1);
});

test('a microphone that sends nothing is restarted once, then reported', async () => {
  const { microphone, hear } = await startApp();
  await settle(4000);
  expect(microphone.start).toHaveBeenCalledTimes(2);
  shows('The microphone is not responding');
  await press('Try again');
  await hear(new Scene(1.6).pluck(0.3, 76));
  expect(ticks()).toBe(1);
});

test.each(['denied', 'absent'])(
  'with the microphone %s, settings open and a peg plays its tone',
  async access => {
    const ports = fakePorts({ settings: { a4Hz: 432 } });
    ports.microphone.access = access;
    await startApp(ports);
    await press('Open settings');
    await press('String 3, A4');
    expect(ports.system.openSettings).toHaveBeenCalled();
    expect(ports.sound.played()[0].frequency.at(1)).toBe(432);
    expect(ports.microphone.start).not.toHaveBeenCalled();
  },
);

test('old ticks show their age, outlast other settings, and go with a change of A4', async () => {
  const tunedAt = Array(10).fill(
    new Date(Date.now() - 24 * 3600_000).toISOString(),
  );
  await startApp(fakePorts({ tunerSession: { ...allTuned, tunedAt } }));
  shows('Charango · Tuned yesterday');
  expect(screen.getByTestId('spoken')).toHaveTextContent('');
  await openFromMore('Settings');
  await press('Solfège', 'radio');
  await press('Tune', 'tab');
  expect(screen.getByLabelText('String 3, La4, tuned')).toBeOnTheScreen();
  await press('More', 'tab');
  await press('Increase La4 reference');
  await press('Tune', 'tab');
  expect(ticks()).toBe(0);
});

test('a second pass clears the ticks', async () => {
  await startApp(fakePorts({ tunerSession: allTuned }));
  await press('Second pass');
  expect(ticks()).toBe(0);
});

test('the first run says why before the system asks for the microphone, with no tap', async () => {
  const ports = fakePorts();
  const { microphone } = ports;
  let answer;
  microphone.access = 'refused';
  microphone.requestAccess.mockReturnValue(
    new Promise(resolve => (answer = resolve)),
  );
  const reason = 'Clavija needs the microphone to hear your strings';
  await startApp(ports);
  shows(reason);
  expect(microphone.requestAccess).not.toHaveBeenCalled();
  await settle(2000);
  shows(reason);
  expect(microphone.requestAccess).toHaveBeenCalledTimes(1);

  answer((microphone.access = 'granted'));
  await act(() => microphone.hear(new Scene(0.2)));
  expect(screen.queryByText(reason)).toBeNull();
  expect(screen.getByTestId('needle')).toBeOnTheScreen();
});

test('one tick is "1 of 10", and Reset clears it', async () => {
  const { hear } = await startApp();
  await hear(new Scene(1.6).pluck(0.3, 76));
  shows('Charango · 1 of 10');
  await press('Tuner tools');
  await press('Reset');
  expect(ticks()).toBe(0);
});

test('a peg shows its last cents, and its name says when it is marked', async () => {
  const marked = Array(10).fill(false).with(2, true);
  const cents = Array(10).fill(null).with(2, -14).with(6, 2);
  await startApp(fakePorts({ tunerSession: { ...allTuned, marked, cents } }));
  expect(screen.getByLabelText('String 3, A4, tuned, check')).toHaveTextContent(
    /−14$/,
  );
  expect(screen.getByLabelText('String 7, C5, tuned')).toHaveTextContent(
    /\+2$/,
  );
  shows('Check string 3');
  expect(screen.queryByText('All strings in tune')).toBeNull();
});

test.each([
  ['first', false, 2],
  ['tenth', true, 12],
])('the %s tick ripples briefly', async (_, othersTuned, ripples) => {
  const tuned = Array(10).fill(othersTuned).with(0, false);
  const { hear } = await startApp(fakePorts({ tunerSession: { tuned } }));
  await hear(new Scene(1.6).pluck(0.3, 76));
  expect(screen.getAllByTestId('ripple')).toHaveLength(ripples);
  await hear(new Scene(2));
  expect(screen.queryByTestId('ripple')).toBeNull();
});
