import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { createGroupWithClients } from './groupFixture';

const server = await startTestServer();
afterAll(() => server.close());

/** Ana has received a clip from Ben, who can then be renamed to Benjamin. */
async function deliverClip({ isPaused = false } = {}) {
  const { id: groupId, phones } = await createGroupWithClients(server, 'Ana', 'Ben');
  const [listener, sender] = phones;
  const { session } = listener;
  if (isPaused) session.playback.pause();
  await sender.talk(groupId, 'hello');
  await expect.poll(() => session.queue.getCursor(groupId)).toBe(1);
  const renameSender = () => sender.session.profile.save({ displayName: 'Benjamin' });
  return { groupId, listener, sender, session, renameSender };
}

test('a rename reaches an open timeline', async () => {
  const { groupId, session, renameSender } = await deliverClip();
  const timeline = session.getTimeline(groupId);
  timeline.subscribe();
  await expect.poll(() => timeline.state.getState().newest).toBe('ready');
  await renameSender();
  await expect.poll(() => timeline.state.getState().messages[0].senderName).toBe('Benjamin');
});

test('a rename reaches the conversation list', async () => {
  const { groupId, session, renameSender } = await deliverClip();
  await renameSender();
  await expect
    .poll(() => session.conversationStore.find(groupId).lastMessage.senderName)
    .toBe('Benjamin');
});

test('a rename reaches a queued clip', async () => {
  const { session, renameSender } = await deliverClip({ isPaused: true });
  await renameSender();
  await expect.poll(() => session.queue.state.getState().waiting[0].senderName).toBe('Benjamin');
});

test('a rename reaches the last played clip', async () => {
  const { session, renameSender } = await deliverClip();
  const getLastSenderName = () => session.playback.state.getState().last?.senderName;
  await expect.poll(getLastSenderName).toBe('Ben');
  await renameSender();
  await expect.poll(getLastSenderName).toBe('Benjamin');
});

/** Runs `action` while the listener has no connection. */
async function runWhileOffline({ link, session }, action) {
  link.cut();
  await expect.poll(session.connection.isOnline).toBe(false);
  await action();
  link.restore();
  session.connection.reconnect();
}

test('a rename made while offline reaches a queued clip', async () => {
  const { listener, session, renameSender } = await deliverClip({ isPaused: true });
  await runWhileOffline(listener, renameSender);
  await expect.poll(() => session.queue.state.getState().waiting[0].senderName).toBe('Benjamin');
});

test('a rename made while offline reaches a cached timeline', async () => {
  const { groupId, listener, session, renameSender } = await deliverClip();
  await runWhileOffline(listener, renameSender);
  const timeline = session.getTimeline(groupId);
  await expect.poll(() => timeline.state.getState().messages[0].senderName).toBe('Benjamin');
});

test('a sync response that predates a rename does not restore the old name', async () => {
  const { groupId, listener, sender, session, renameSender } = await deliverClip({
    isPaused: true,
  });
  const { syncConversations } = session.api;
  session.api.syncConversations = async (...args) => {
    const response = await syncConversations(...args);
    const renameEvent = new Promise((resolve) => session.connection.on('user.changed', resolve));
    await Promise.all([renameEvent, renameSender()]);
    return response;
  };

  await runWhileOffline(listener, () => sender.talk(groupId, 'again'));

  await expect
    .poll(() => session.queue.state.getState().waiting.map(({ senderName }) => senderName))
    .toEqual(['Benjamin', 'Benjamin']);
});
