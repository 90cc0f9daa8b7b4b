import { act, screen } from '@testing-library/react-native';
import * as drawing from '../../components/tuner/headstock/geometry';
import { TUNINGS } from '../../content/tuningList';
import { TEMPLE_NATURAL, unsafeStrings } from '../../model/theory/tuning';
import {
  openFromMore,
  press,
  settle,
  shows,
  startApp,
  type,
} from '../support/app';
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

test('frames move the needle without drawing the headstock again', async () => {
  const draws = jest.spyOn(drawing, 'headstockGeometry');
  const { hear } = await startApp();
  expect(draws).toHaveBeenCalled();
  draws.mockClear();
  await hear(new Scene(1.5).tone(0.3, 76, { cents: 25 }));
  shows('+25');
  shows('668.8');
  const { transform } =
    screen.getByTestId('needle').props.jestAnimatedStyle.value;
  expect(parseFloat(transform[1].rotate)).toBeCloseTo(0.3, 2);
  expect(draws).not.toHaveBeenCalled();
});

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

test('the picker asks only before a change of instrument that raises the pitch', async () => {
  const { storage } = await startApp(fakePorts({ tunerSession: allTuned }));
  await press(/^Temple natural/);
  expect(screen.getAllByRole('radio')).toHaveLength(9);
  await press(/^Ronroco, Bolivian/, 'radio');
  expect(ticks()).toBe(0);
  await press(/^Ronroco, Bolivian/);
  await press(/^Temple natural/, 'radio');
  shows('Are you holding a charango?');
  expect(storage.record('settings').tuningId).toBe('ronroco-bolivian');
  await press('Yes, use it');
  expect(storage.record('settings').tuningId).toBe('natural');
});

test('a tuning is copied, changed, named, used, edited and deleted', async () => {
  const { hear, storage } = await startApp();
  await press(/^Temple natural/);
  await press('Copy Temple natural');
  await press('Increase String 1');
  await press('Increase String 1');
  shows('Too high for a charango: a string could snap.');
  type('Name', '  ');
  await press('Save');
  shows('The name cannot be blank.');
  await press('Back');
  await press('Cancel');
  type('Name', ' Kimsa {{temple}} ');
  await press('Save');
  await press(/^Kimsa {{temple}}/, 'radio');
  await hear(new Scene(1.6).pluck(0.3, 78));
  expect(screen.getByLabelText('String 1, F♯5, tuned')).toBeOnTheScreen();

  await press(/^Kimsa/);
  await press('Edit Kimsa {{temple}}');
  await press('Decrease String 1');
  await press('Save');
  expect(storage.record('tunerSession').tuned).not.toContain(true);
  await press(/^Edit Kimsa/);
  await press(/^Delete Kimsa/);
  await press(/^Yes, delete/);
  expect(storage.record('customTunings')).toEqual([]);
  expect(storage.record('settings').tuningId).toBe('natural');
});

test('no bundled tuning is unsafe, nor a swapped octave pair, but the thick string at E5 is', () => {
  expect(
    TUNINGS.flatMap(({ midi, instrument }) => unsafeStrings(midi, instrument)),
  ).toEqual([]);
  expect(
    unsafeStrings(TEMPLE_NATURAL.with(4, 76).with(5, 64), 'charango'),
  ).toEqual([]);
  expect(unsafeStrings(TEMPLE_NATURAL.with(4, 76), 'charango')).toEqual([4]);
});

test('the chromatic tuner and trace read the sound and leave the ticks alone', async () => {
  const { hear, storage } = await startApp();
  await press('Pitch trace', 'switch');
  await hear(new Scene(1).tone(0.3, 76, { cents: 10 }));
  expect(screen.getByTestId('trace').props.d).toMatch(/L107 -10.0$/);

  await press('Chromatic tuner');
  await hear(new Scene(1.2).pluck(0.3, 42, { cents: -12 }));
  shows('F♯2');
  shows('−12');
  await hear(new Scene(1.6).pluck(0.3, 76));
  shows('In tune');
  expect(storage.record('tunerSession')).toBeNull();
});
