import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import { TAP_GUARD_MS } from '../../hooks/useTapGuard';

jest.unmock('../../hooks/useTapGuard');
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const waitForTapGuard = () => act(async () => jest.advanceTimersByTime(TAP_GUARD_MS));
const getDeleteButton = () => screen.getByRole('button', { name: 'Delete 1 damaged message' });

test('Delete is briefly disabled when it moves to the position of Retry all', async () => {
  const { server, ana, south, advanceTime, pressButton } = await renderApp();
  server.removeMembership(south, ana.id);
  await act(async () => {
    ana.session.outbox.state.setState({ corruptCount: 1 });
    void ana.session.outbox.addText(south, 'Rejected');
  });
  await advanceTime();
  await act(async () => ana.link.cut());
  await waitForTapGuard();

  await pressButton('Retry all');

  expect(getDeleteButton()).toBeDisabled();
  await waitForTapGuard();
  expect(getDeleteButton()).toBeEnabled();
});
