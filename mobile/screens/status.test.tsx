import { ApiError, SECOND } from '@farhail/protocol';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { renderApp } from '../../test/support/renderApp';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

async function renderStatusApp() {
  const app = await renderApp();
  const { ana, server, advanceTime } = app;
  async function sendNotice(conversationId, notice) {
    server.createEmitter(ana.id)('conversation', {
      ...server.getConversationView(conversationId, ana.id),
      notice: { ...notice, at: server.getTimestamp() },
    });
    await advanceTime();
  }
  return { ...app, sendNotice };
}

test('a clip recorded offline can be deleted from Chat', async () => {
  const { ana, north, pressButton } = await renderStatusApp();
  await act(async () => ana.link.cut());
  const clip = { bytes: new Uint8Array(100), durationMs: SECOND, levels: [], stream: null };
  await act(() => ana.session.outbox.addClip(north, clip));
  await pressButton('1 clip waiting to send');
  await pressButton('Delete unsent message');
  // Android's test renderer also finds the row's Delete under the sheet, which is rendered last.
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  expect(ana.session.outbox.state.getState().items).toEqual([]);
});

test('Delete appears for a message sent online only once it has stalled', async () => {
  const { ana, north, advanceTime, pressButton } = await renderStatusApp();
  await pressButton('Open chat');
  ana.link.silence();
  await act(() => ana.session.outbox.addText(north, 'Regret'));
  expect(screen.queryByLabelText('Delete unsent message')).toBeNull();
  await advanceTime(3 * SECOND);
  expect(screen.getByLabelText('Delete unsent message')).toBeOnTheScreen();
});

test('Talk shows a missed call beside the notice of a more active conversation', async () => {
  const { north, south, cy, server, advanceTime, sendNotice } = await renderStatusApp();
  await sendNotice(north, { kind: 'added', byName: 'Cy' });
  await sendNotice(south, { kind: 'missedCall' });
  server.storeMessage(north, cy, { body: 'Newer than the call' });
  await advanceTime();
  expect(screen.getByText('South · Missed call')).toBeOnTheScreen();
  expect(screen.getByText('North · Cy added you')).toBeOnTheScreen();
});

test('a missed call counts in the badge of Conversations', async () => {
  const { south, sendNotice } = await renderStatusApp();
  await sendNotice(south, { kind: 'missedCall' });
  const tab = screen.getByRole('tab', { name: 'Conversations' });
  expect(within(tab).getByText('1', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Talk tells a member who has become the owner', async () => {
  const { south, sendNotice } = await renderStatusApp();
  await sendNotice(south, { kind: 'added', byName: 'Cy', asOwner: true });
  expect(screen.getByText('South · You now own this group')).toBeOnTheScreen();
});

test('the sign-in screen says that the account was deleted', async () => {
  const { ana, advanceTime } = await renderStatusApp();
  ana.link.getInjectedError = () =>
    ApiError.from({ code: 'unauthorized', message: 'Deleted.', accountDeleted: true });
  await act(ana.reconnect);
  await advanceTime();
  expect(screen.getByText(/^Your account was deleted/)).toBeOnTheScreen();
});
