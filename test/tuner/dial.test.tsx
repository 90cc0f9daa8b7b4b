import { act, screen } from '@testing-library/react-native';
import { Fragment } from 'react';
import { placeOf } from '../../components/tuner/centsScale';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { Touchable } from '../../widgets/Touchable';
import { press, settle, shows, startApp } from '../support/app';
import { fakePorts } from '../support/fakePorts';
import { Scene } from '../support/signals';

const drawn = { includeHiddenElements: true };
const angle = () =>
  parseFloat(
    screen.getByTestId('needle').props.jestAnimatedStyle.value.transform[1]
      .rotate,
  );
const animated = testID =>
  screen.UNSAFE_root.find(
    ({ props }) => props.testID === testID && props.jestAnimatedProps,
  ).props.jestAnimatedProps.value;
/** For each of the trace's lines, which sides of the note its points are on. */
const traceSides = () =>
  animated('trace')
    .d.split('M')
    .filter(line => line.includes('L'))
    .map(line => [
      ...new Set(line.split('L').map(point => -Math.sign(point.split(' ')[1]))),
    ]);

/** The types of all elements that React was given during `work`. */
async function elementsMade(work) {
  const runtime = require('react/jsx-runtime');
  const spies = [jest.spyOn(runtime, 'jsx'), jest.spyOn(runtime, 'jsxs')];
  await work();
  const types = spies.flatMap(spy => spy.mock.calls.map(([type]) => type));
  spies.forEach(spy => spy.mockRestore());
  return types;
}

test('the last ten cents have half of the scale, which stops at 50', () => {
  expect(placeOf(10)).toBeGreaterThan(0.5);
  expect(placeOf(3)).toBeGreaterThan(0.2);
  expect([-700, -50, 0, 50].map(placeOf)).toEqual([-1, -1, 0, 1]);
});

test('the needle rests upright, and the dial says low, high, hold and in tune', async () => {
  const { hear } = await startApp();
  expect(angle()).toBe(0);
  await hear(new Scene(1).tone(0.3, 76, { cents: -25 }));
  shows('Low');
  const low = angle();
  expect(low).toBeLessThan(-0.5);
  await hear(new Scene(1.5).tone(0.3, 76, { cents: 25 }));
  ['High', '+25', '668.8'].forEach(shows);
  expect(angle()).toBeCloseTo(-low, 2);
  await hear(new Scene(2.5));
  expect(angle()).toBe(0);

  const empty = animated('hold').strokeDashoffset;
  await hear(new Scene(0.9).tone(0.3, 76));
  shows('Hold');
  expect(animated('hold').strokeDashoffset / empty).toBeCloseTo(0.55, 0.5);
  await hear(new Scene(1.8).tone(0.5, 76));
  shows('In tune');
});

test('a moving needle and trace render nothing but their figures', async () => {
  const { microphone } = await startApp(
    fakePorts({ settings: { pitchTrace: true } }),
  );
  const frames = new Scene(2)
    .tone(0.3, 76, { bend: s => 45 - 10 * s })
    .frames();
  const hear = some =>
    some.forEach(frame => act(() => microphone.onFrame(frame)));
  hear(frames.slice(0, 25));
  expect(new Set(await elementsMade(() => hear(frames.slice(25))))).toEqual(
    new Set([Fragment]),
  );
});

test('a tap on a peg renders only the two pegs that change, of all the controls', async () => {
  await startApp();
  const types = await elementsMade(() => press('String 7, C5'));
  expect(screen.getByTestId('note')).toHaveTextContent('C5');
  expect(types.filter(type => type === Touchable)).toHaveLength(2);
  expect(types.length).toBeLessThan(80);
});

test('the trace has a scale and a line for each pluck, and starts afresh for each string', async () => {
  const { hear } = await startApp();
  await press('Tuner tools');
  await press('Pitch trace', 'switch');
  await hear(
    new Scene(2.2)
      .tone(0.3, 76, { cents: -10, seconds: 0.8 })
      .tone(1.3, 76, { cents: 12 }),
  );
  await settle(50);
  expect(traceSides()).toEqual([[-1], [1]]);
  expect(screen.getByRole('img', { name: /^The pitch/ })).toHaveTextContent(
    '−10+10',
  );
  await press('String 2, E5');
  await settle(50);
  expect(traceSides()).toEqual([]);
});

test('a second string gets a second needle, on Tune and on Chromatic', async () => {
  const pair = new Scene(1.3).pluck(0.3, 76).pluck(0.31, 76, { cents: -18 });
  const { hear } = await startApp();
  await hear(new Scene(1).pluck(0.3, 76));
  expect(screen.queryByTestId('second-needle')).toBeNull();
  await hear(pair);
  expect(screen.getByTestId('second-needle')).toBeOnTheScreen();
  await press('Tuner tools');
  await press('Chromatic tuner');
  await hear(pair);
  expect(screen.getByTestId('second-needle')).toBeOnTheScreen();
});

test('a strum has a column for each note and a mark for each string told apart', async () => {
  const { hear } = await startApp();
  const strum = new Scene(2.2);
  [0, 0, -14, 0, null, 0, 5, 5, 0, 0].forEach((cents, string) => {
    if (cents !== null) {
      strum.pluck(0.3 + 0.008 * string, TEMPLE_NATURAL[string], {
        cents,
        dbfs: -28,
      });
    }
  });
  await hear(strum);
  expect(
    screen.getAllByRole('img').map(({ props }) => props['aria-label']),
  ).toEqual([
    'E5: in tune',
    'A4: −14, 0 cents, check',
    'E4: not heard',
    'C5: +5 cents',
    'G4: in tune',
  ]);
  expect(screen.getAllByTestId('strum-mark', drawn)).toHaveLength(5);
  shows('not heard');
  expect(screen.queryByTestId('needle')).toBeNull();
  await press('String 3, A4');
  expect(screen.getByTestId('needle')).toBeOnTheScreen();
});

test.each([
  [440, 0],
  [442, 1],
])(
  'A4 at %d Hz is named %d times on Tune and on Chromatic',
  async (a4Hz, times) => {
    await startApp(fakePorts({ settings: { a4Hz } }));
    expect(screen.queryAllByText(`A4 = ${a4Hz}`)).toHaveLength(times);
    await press('Tuner tools');
    await press('Chromatic tuner');
    expect(screen.queryAllByText(`A4 = ${a4Hz}`)).toHaveLength(times);
  },
);

test('the chromatic tuner reads any note and leaves the ticks alone', async () => {
  const { hear, storage } = await startApp();
  await press('Tuner tools');
  await press('Chromatic tuner');
  await hear(new Scene(1.2).pluck(0.3, 42, { cents: -12 }));
  shows('F♯2');
  shows('−12');
  await hear(new Scene(1.6).pluck(0.3, 76));
  shows('In tune');
  expect(storage.record('tunerSession')).toBeNull();
});
