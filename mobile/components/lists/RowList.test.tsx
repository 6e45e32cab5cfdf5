import { expect, jest, test } from '@jest/globals';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RowList } from './RowList';

// The list is rendered without a navigator.
jest.mock('@react-navigation/native', () => ({ useScrollToTop() {} }));

const createList = (ids) => (
  <RowList data={ids.map((id) => ({ id }))} renderItem={({ item }) => <Text>{item.id}</Text>} />
);

test('a list survives a layout event that was pending when the list shrank', async () => {
  await renderAsync(createList(['a', 'b', 'c']));
  let cell = screen.getByText('c');
  while (!cell.props.onLayout) cell = cell.parent;
  const lateEvent = cell.props.onLayout;

  await screen.rerenderAsync(createList(['c']));
  await act(async () => lateEvent({ nativeEvent: { layout: { width: 320, height: 72 } } }));
  expect(screen.getByText('c')).toBeTruthy();
});
