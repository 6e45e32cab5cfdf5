import { DELETED_USER_NAME } from '@farhail/protocol';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { createGroupWithClients } from './groupFixture';

const server = await startTestServer();
afterAll(() => server.close());

/** Two connected phones in one group. The listener has received a clip from the sender. */
async function deliverClip({ isPaused = false } = {}) {
  const { id: groupId, phones } = await createGroupWithClients(server, 'Ana', 'Ben');
  const [listener, sender] = phones;
  if (isPaused) listener.session.playback.pause();
  await sender.talk(groupId, 'hello');
  await expect.poll(() => listener.session.queue.getCursor(groupId)).toBe(1);
  return { groupId, listener, sender };
}

test('an open timeline renames a sender who deletes the account', async () => {
  const { groupId, listener, sender } = await deliverClip();
  const timeline = listener.session.getTimeline(groupId);
  timeline.subscribe();
  await expect.poll(() => timeline.state.getState().newest).toBe('ready');
  await sender.client.deleteAccount();
  await expect
    .poll(() => timeline.state.getState().messages)
    .toMatchObject([{ senderId: null, senderName: DELETED_USER_NAME }]);
});

async function openAndCloseTimeline(timeline) {
  const close = timeline.subscribe();
  await expect.poll(() => timeline.state.getState().newest).toBe('ready');
  close();
  expect(timeline.state.getState().messages).toHaveLength(1);
  return timeline;
}

test('a closed timeline renames that sender', async () => {
  const { groupId, listener, sender } = await deliverClip();
  const timeline = await openAndCloseTimeline(listener.session.getTimeline(groupId));
  await sender.client.deleteAccount();
  await expect
    .poll(() => timeline.state.getState().messages)
    .toMatchObject([{ senderId: null, senderName: DELETED_USER_NAME }]);
});

test('a closed timeline removes the messages of a blocked sender who deletes the account', async () => {
  const { groupId, listener, sender } = await deliverClip();
  const timeline = await openAndCloseTimeline(listener.session.getTimeline(groupId));
  await listener.session.api.blockUser(sender.session.userId);
  await sender.client.deleteAccount();
  await expect.poll(() => timeline.state.getState().messages).toEqual([]);
});

test('the conversation list renames that sender', async () => {
  const { groupId, listener, sender } = await deliverClip();
  await sender.client.deleteAccount();
  await expect
    .poll(() => listener.session.conversationStore.find(groupId).lastMessage.senderName)
    .toBe(DELETED_USER_NAME);
});

test('the last played clip renames that sender', async () => {
  const { listener, sender } = await deliverClip();
  await expect.poll(listener.speaker.getPlayedClips).toEqual(['hello']);
  await sender.client.deleteAccount();
  await expect
    .poll(() => listener.session.playback.state.getState().last.senderName)
    .toBe(DELETED_USER_NAME);
});

test('a queued clip renames that sender', async () => {
  const { listener, sender } = await deliverClip({ isPaused: true });
  await sender.client.deleteAccount();
  await expect.poll(() => listener.session.queue.getHead().senderName).toBe(DELETED_USER_NAME);
});

test('a deleted account is removed from blockedIds', async () => {
  const { listener, sender } = await deliverClip();
  const getBlockedIds = () => listener.session.conversationStore.state.getState().blockedIds;
  await listener.session.api.blockUser(sender.session.userId);
  await expect.poll(getBlockedIds).toHaveLength(1);
  await sender.client.deleteAccount();
  await expect.poll(getBlockedIds).toEqual([]);
});
