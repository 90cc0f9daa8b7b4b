import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { fakePorts } from './fakePorts';

const laidOut = new WeakSet();

const waitingViews = () =>
  screen.UNSAFE_root.findAll(
    node => node.type === 'View' && node.props.onLayout && !laidOut.has(node),
  );

/** Lets time pass, and gives a size to every view that is waiting for one. */
export async function settle(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  const layout = { x: 0, y: 0, width: 360, height: 400 };
  while (waitingViews().length > 0) {
    await act(async () => {
      for (const view of waitingViews()) {
        laidOut.add(view);
        view.props.onLayout({ nativeEvent: { layout }, persist() {} });
      }
    });
  }
}

export async function startApp(ports = fakePorts()) {
  render(<App ports={ports} />);
  await settle();
  await settle();
  return {
    ...ports,
    ports,
    hear: scene => act(() => ports.microphone.hear(scene)),
  };
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  // A menu's item acts once the menu has gone.
  act(() => jest.advanceTimersByTime(0));
  await settle();
}

export async function openFromMore(...rows) {
  await press('More', 'tab');
  for (const row of rows) {
    await press(new RegExp(`^${row}`));
  }
}

export const type = (label, words) =>
  fireEvent.changeText(screen.getByLabelText(label), words);
export const shows = words =>
  expect(screen.getAllByText(words)[0]).toBeOnTheScreen();
