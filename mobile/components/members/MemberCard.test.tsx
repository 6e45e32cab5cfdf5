import { MINUTE } from '@farhail/protocol';
import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
// An open sheet leaves animation frames that cannot run in jest.
afterEach(() => jest.clearAllTimers());

/** Opens the card of Cy, whose clip is playing in a conversation of `type`. */
async function openSenderCard(type) {
  const { server, ana, cy, north, sendClip, advanceTime, pressButton } = await renderApp();
  const profile = server.accounts.get(cy);
  const items = [{ ...profile, userId: cy, role: 'member' }];
  const { request } = ana.link.transport;
  ana.link.transport.request = async (call) =>
    call.path.endsWith('/members') ? { status: 200, data: { items, next: null } } : request(call);
  // A reconnect fetches the member list again.
  await act(ana.reconnect);

  server.createEmitter(ana.id)('conversation', {
    ...server.getConversationView(north, ana.id),
    revision: 1000,
    membershipRevision: 1000,
    type,
    peer: type === 'direct' ? profile : null,
  });
  sendClip(north, 'hello', MINUTE);
  await advanceTime();
  await act(async () => jest.advanceTimersByTime(0));
  await pressButton(/^About Cy/);
}

test('a card in a group shows the role', async () => {
  await openSenderCard('group');
  expect(screen.getByText('Member')).toBeOnTheScreen();
});

test('a card in a direct chat shows no role', async () => {
  await openSenderCard('direct');
  expect(screen.queryByText('Member')).not.toBeOnTheScreen();
});
