import { DELETED_USER_NAME, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import {
  countSyncRequests,
  delayEvents,
  dropEvents,
  getConversation,
} from '../../../test/support/memory/syncHelpers';

test('a repeated event plays once', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.link.getEventDelaysMs = () => [0, 4 * SECOND];
  ['X', 'Y'].forEach((words) => sendClip(north, words));
  await advanceTime(10 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'Y']);
});

test('swapped events play in order without a request', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.link.getEventDelaysMs = (_name, { seq }) => [seq === 1 ? 100 : 0];
  ['X', 'Y', 'Z'].forEach((words) => sendClip(north, words));
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'Y', 'Z']);
  expect(countSyncRequests(ben)).toBe(0);
});

test('each gap is fetched before the clip behind it plays', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.link.getEventDelaysMs = (_name, { seq }) => (seq % 2 ? [] : [0]);
  ['1', '2'].forEach((words) => sendClip(north, words));
  await advanceTime(5 * SECOND);
  ['3', '4'].forEach((words) => sendClip(north, words));
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['1', '2', '3', '4']);
});

test('a clip of an unknown conversation is fetched', async () => {
  const { ben, cy, advanceTime, sendClip, server } = await createGroupFixture();
  dropEvents(ben, 'conversation');
  sendClip(server.insertGroup('East', [cy, ben.id]), 'X');
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test('a clip that arrives just before its conversation plays without a request', async () => {
  const { ben, cy, advanceTime, sendClip, server } = await createGroupFixture();
  delayEvents(ben, 100, 'conversation');
  sendClip(server.insertGroup('East', [cy, ben.id]), 'X');
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
  expect(countSyncRequests(ben)).toBe(0);
});

test('a late message of a removed conversation causes only one request', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  delayEvents(ben, SECOND, 'message');
  sendClip(north, 'X');
  server.removeMembership(north, ben.id);
  await advanceTime(10 * SECOND);
  expect(countSyncRequests(ben)).toBe(1);
});

test('a hidden message leaves no gap', async () => {
  const { ana, ben, cy, north, advanceTime, sendClip, server } = await createGroupFixture();
  server.setBlocked(ben.id, [cy]);
  await advanceTime();
  ben.link.requests = [];
  sendClip(north, 'hidden');
  server.sendClip(north, ana.id, 'visible');
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['visible']);
  expect(ben.link.requests).toEqual([]);
});

test('a live message moves its conversation to the top of the list', async () => {
  const { ben, cy, south, advanceTime, server } = await createGroupFixture();
  server.storeMessage(south, cy, { body: 'Hi' });
  await advanceTime();
  const [firstConversation] = ben.session.conversationStore.state.getState().conversations;
  expect(firstConversation).toMatchObject({ id: south, lastMessage: { body: 'Hi' } });
});

test('only messages of others count as unread', async () => {
  const { ben, south, advanceTime, sendClip } = await createGroupFixture();
  sendClip(south, 'X');
  await ben.session.outbox.addText(south, 'Roger');
  await advanceTime();
  expect(getConversation(ben, south).unreadCount).toBe(1);
});

test('steady messages behind a gap do not postpone the sync', async () => {
  const { ben, cy, north, advanceTime, server } = await createGroupFixture();
  ben.link.getEventDelaysMs = (_name, { seq }) => (seq === 1 ? [] : [0]);
  for (let count = 0; count < 10; count++) {
    server.storeMessage(north, cy, { body: 'Hi' });
    await advanceTime(100);
  }
  expect(countSyncRequests(ben)).toBe(1);
});

test('a gap causes no request after a disconnect', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.link.getEventDelaysMs = (_name, { seq }) => (seq === 1 ? [] : [0]);
  ['X', 'Y'].forEach((words) => sendClip(north, words));
  await advanceTime(100);
  ben.link.cut();
  await advanceTime(SECOND);
  expect(countSyncRequests(ben)).toBe(0);
});

test('the user’s own clip is neither played nor confirmed', async () => {
  const { ben, north, advanceTime, server } = await createGroupFixture();
  server.sendClip(north, ben.id, 'own');
  await advanceTime();
  expect(ben.speaker.playbackSegments).toEqual([]);
  expect(ben.link.emitted.filter(({ name }) => name === 'received')).toEqual([]);
});

test('a late message event does not restore the name of a deleted user', async () => {
  const { ben, cy, north, advanceTime, sendClip, server } = await createGroupFixture();
  delayEvents(ben, 100, 'message');
  sendClip(north, 'X');
  server.createEmitter(ben.id)('user.deleted', { userId: cy });
  await advanceTime();
  expect(ben.session.queue.getHead().senderName).toBe(DELETED_USER_NAME);
});

test('a queued clip loses the name of a sender who is deleted', async () => {
  const { ben, cy, north, advanceTime, sendClip, server } = await createGroupFixture();
  sendClip(north, 'X');
  await advanceTime();
  server.createEmitter(ben.id)('user.deleted', { userId: cy });
  await advanceTime();
  expect(ben.session.queue.listClips()).toMatchObject([{ senderName: DELETED_USER_NAME }]);
});

test('a clip whose event has no inline audio plays without a player failure', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'long', 5 * SECOND);
  await advanceTime(10 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['long']);
  expect(ben.logEntries).toEqual([]);
});

test('a clip with `skipReceipt` plays and is not confirmed', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.link.getEventDelaysMs = (name, payload) => {
    if (name === 'message') payload.skipReceipt = true;
    return [0];
  };
  sendClip(north, 'waived');
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['waived']);
  expect(ben.link.emitted.filter(({ name }) => name === 'received')).toEqual([]);
});

test('a hidden message does not count as unread', async () => {
  const { ben, cy, north, advanceTime, sendClip, server } = await createGroupFixture();
  server.setBlocked(ben.id, [cy]);
  await advanceTime();
  sendClip(north, 'hidden');
  await advanceTime();
  expect(getConversation(ben, north).unreadCount).toBe(0);
});

test('the last played clip loses the name of a sender who is deleted', async () => {
  const { ben, cy, north, advanceTime, sendClip, server } = await createGroupFixture();
  sendClip(north, 'X');
  await advanceTime(2 * SECOND);
  server.createEmitter(ben.id)('user.deleted', { userId: cy });
  await advanceTime();
  expect(ben.session.playback.state.getState().last.senderName).toBe(DELETED_USER_NAME);
});
