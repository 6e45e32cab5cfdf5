import { ApiError, SECOND } from '@farhail/protocol';
import { act, fireEventAsync, renderAsync, screen, within } from '@testing-library/react-native';
import { createGroupFixture } from '../../test/support/memory/environment';
import { App } from '../App';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** Renders the app for Ana, with North selected. */
async function renderApp() {
  const fixture = await createGroupFixture();
  const { ana, server } = fixture;
  await renderAsync(
    <App services={{ client: ana.client, system: { subscribeToLinks: jest.fn() } }} />,
  );

  async function advanceTime(durationMs = SECOND) {
    await act(() => fixture.advanceTime(durationMs));
  }
  async function pressButton(name) {
    await fireEventAsync.press(screen.getByRole('button', { name }));
    await advanceTime();
  }
  async function sendNotice(conversationId, notice) {
    server.to(ana.id)('conversation', {
      ...server.viewOf(conversationId, ana.id),
      notice: { ...notice, at: server.timestamp() },
    });
    await advanceTime();
  }
  await advanceTime();
  return { ...fixture, advanceTime, pressButton, sendNotice };
}

test('a clip recorded offline can be deleted from Chat', async () => {
  const { ana, north, pressButton } = await renderApp();
  await act(async () => ana.link.cut());
  const clip = { bytes: new Uint8Array(100), durationMs: SECOND, levels: [], stream: null };
  await act(() => ana.session.outbox.addClip(north, clip));
  await pressButton('1 clip waiting to send');
  await pressButton('Delete unsent message');
  await pressButton('Delete');
  expect(ana.session.outbox.state.getState().items).toEqual([]);
});

test('Delete appears for a message sent online only once it has stalled', async () => {
  const { ana, north, advanceTime, pressButton } = await renderApp();
  await pressButton('Open chat');
  ana.link.silence();
  await act(() => ana.session.outbox.addText(north, 'Regret'));
  expect(screen.queryByLabelText('Delete unsent message')).toBeNull();
  await advanceTime(3 * SECOND);
  expect(screen.getByLabelText('Delete unsent message')).toBeOnTheScreen();
});

test('Talk shows a missed call beside the notice of a more active conversation', async () => {
  const { north, south, cy, server, advanceTime, sendNotice } = await renderApp();
  await sendNotice(north, { kind: 'added', byName: 'Cy' });
  await sendNotice(south, { kind: 'missedCall' });
  server.post(north, cy, { body: 'Newer than the call' });
  await advanceTime();
  expect(screen.getByText('South · Missed call')).toBeOnTheScreen();
  expect(screen.getByText('North · Cy added you')).toBeOnTheScreen();
});

test('a missed call counts in the badge of Conversations', async () => {
  const { south, sendNotice } = await renderApp();
  await sendNotice(south, { kind: 'missedCall' });
  const tab = screen.getByRole('tab', { name: 'Conversations' });
  expect(within(tab).getByText('1', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Talk tells a member who has become the owner', async () => {
  const { south, sendNotice } = await renderApp();
  await sendNotice(south, { kind: 'added', byName: 'Cy', asOwner: true });
  expect(screen.getByText('South · You now own this group')).toBeOnTheScreen();
});

test('the sign-in screen says that the account was deleted', async () => {
  const { ana, advanceTime } = await renderApp();
  ana.link.refuses = () =>
    ApiError.from({ code: 'unauthorized', message: 'Deleted.', accountDeleted: true });
  await act(ana.reconnect);
  await advanceTime();
  expect(screen.getByText(/^Your account was deleted/)).toBeOnTheScreen();
});
