import { act, fireEvent, screen } from '@testing-library/react-native';
import { openFromMore, press, settle, shows, startApp } from './support/app';
import { fakePorts } from './support/fakePorts';

async function tap(role, name, timeStamp, pageX, pageY) {
  const control = screen.getByRole(role, { name });
  fireEvent.press(control, {
    timeStamp,
    currentTarget: control,
    nativeEvent: { pageX, pageY },
  });
  await settle();
}

const screenInFront = () =>
  screen.UNSAFE_root.findAll(node => node.props.screenOrientation).at(-1).props;

test('a double tap acts once whatever the clock is set to, and steppers take every tap', async () => {
  const { storage } = await startApp();
  await openFromMore('Settings');
  await tap('switch', /^Left-handed/, 1000, 50, 300);
  jest.setSystemTime(Date.now() - 3_600_000);
  await tap('switch', /^Left-handed/, 1150, 250, 300);
  await tap('button', /^Increase/, 1300, 55, 305);
  expect(storage.record('settings')).toMatchObject({
    leftHanded: true,
    a4Hz: 440,
  });

  await tap('switch', /^Left-handed/, 1400, 50, 300);
  for (const at of [1450, 1550, 1650]) {
    await tap('button', /^Increase/, at, 300, 500);
  }
  expect(storage.record('settings')).toMatchObject({
    leftHanded: false,
    a4Hz: 443,
  });
});

test('a slider ignores the second half of a double tap, and takes the next touch', async () => {
  const { storage } = await startApp();
  await press('More', 'tab');
  await tap('button', /^Settings/, 5000, 200, 300);
  const slider = () =>
    screen.UNSAFE_root.findAll(node => node.props.tapToSeek).at(-1);
  // As on a phone, where the native slider reports its value whoever takes the touch.
  async function touch(timeStamp) {
    let surface = slider();
    const { onChange } = surface.props;
    while (!surface.props.onStartShouldSetResponderCapture) {
      surface = surface.parent;
    }
    await act(async () => {
      surface.props.onStartShouldSetResponderCapture({
        timeStamp,
        nativeEvent: { pageX: 205, pageY: 300 },
      });
      onChange({ nativeEvent: { value: 446 } });
    });
    await settle();
  }
  await touch(5200);
  shows('440 Hz');
  await touch(6000);
  expect(storage.record('settings').a4Hz).toBe(446);
});

test('a notice can be closed, and goes when its cause does', async () => {
  const { storage } = await startApp();
  await openFromMore('Settings');
  storage.write
    .mockRejectedValueOnce(new Error('full'))
    .mockRejectedValueOnce(new Error('full'));
  await press('Sky', 'radio');
  await press('Close');
  expect(screen.queryByText(/^Could not save/)).toBeNull();
  await press('Clay', 'radio');
  shows(/^Could not save/);
  await press('Maize', 'radio');
  expect(screen.queryByText(/^Could not save/)).toBeNull();
});

test('an app mounted again on the same ports keeps its services', async () => {
  const { ports, storage } = await startApp();
  screen.unmount();
  storage.read.mockClear();
  await startApp(ports);
  shows('Temple natural');
  expect(storage.read).not.toHaveBeenCalled();
});

test('swipe-back keeps to the edge, and a played screen turns and has none', async () => {
  await startApp();
  await openFromMore();
  expect(screenInFront()).toMatchObject({
    screenOrientation: 'portrait_up',
    gestureEnabled: true,
    fullScreenSwipeEnabled: 'false',
  });
  await press(/^Simulation/);
  expect(screenInFront()).toMatchObject({
    screenOrientation: 'default',
    gestureEnabled: false,
  });
});

test('after one refusal, Try again has the system ask again, and coming back does not', async () => {
  const ports = fakePorts();
  ports.microphone.access = 'refused';
  const { microphone, system } = await startApp(ports);
  await openFromMore('Tools', 'Recorder', 'Record$');
  microphone.requestAccess.mockClear();
  await act(() => system.emit('foreground'));
  expect(microphone.requestAccess).not.toHaveBeenCalled();
  microphone.requestAccess.mockImplementation(
    async () => (microphone.access = 'granted'),
  );
  await press('Try again');
  expect(microphone.start).toHaveBeenCalled();
});
