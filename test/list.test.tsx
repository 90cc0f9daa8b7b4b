import '@shopify/flash-list/jestSetup';
import { act, render, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';
import { Text } from 'react-native';
import { List } from '../widgets/List';

const NEVER = new Promise(() => {});

function Stall() {
  return use(NEVER);
}

test('a list keeps its rows when a render with other data is abandoned', async () => {
  const before = [{ title: 'Ojos azules' }];
  const after = [...before, { title: 'La paloma' }, { title: 'Longuita' }];
  const renderRow = jest.fn(({ item }) => <Text>{item.title}</Text>);
  let show;
  let touch;
  function Songs() {
    const [songs, setSongs] = useState(before);
    show = setSongs;
    [, touch] = useState(0);
    return (
      <Suspense>
        <List data={songs} renderItem={row => renderRow(row)} />
        {songs === after && <Stall />}
      </Suspense>
    );
  }
  jest.useFakeTimers();
  render(<Songs />);
  await act(async () => startTransition(() => show(after)));
  await act(async () => touch(1));
  expect(renderRow.mock.calls.filter(([{ item }]) => !item)).toEqual([]);
  expect(screen.getAllByText(/./).map(row => row.props.children)).toEqual([
    'Ojos azules',
  ]);
});
