import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

test('Talk hides the receipts of an earlier clip while a later one is unsent', async () => {
  const { ana, north, advanceTime } = await renderApp();
  await act(() => ana.talk(north, 'sent'));
  await advanceTime();
  expect(await screen.findByText(/^Heard by/)).toBeOnTheScreen();

  await act(async () => ana.link.cut());
  await act(() => ana.talk(north, 'unsent'));
  await advanceTime();

  expect(screen.queryByText(/^Heard by/)).not.toBeOnTheScreen();
});
