import { DELETED_USER_NAME, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { delayReply } from '../../../test/support/memory/delayReply';
import { createGroupFixture } from '../../../test/support/memory/environment';
import {
  countSyncRequests,
  dropEvents,
  failSyncRequests,
  getConversation,
  getCursorState,
  SYNC_ROUTE,
} from '../../../test/support/memory/syncHelpers';

/** Starts a sync on Ben's phone. The server takes its snapshot now, and replies after `delayMs`. */
async function startSlowSync({ ben, server, time, advanceTime }, delayMs) {
  delayReply(ben, SYNC_ROUTE, time, delayMs);
  server.createEmitter(ben.id)('resync');
  await advanceTime();
}

function sendMissedClip({ ben, sendClip }, conversationId, words) {
  dropEvents(ben, 'message');
  const clip = sendClip(conversationId, words);
  dropEvents(ben);
  return clip;
}

test('a live clip waits for the older clips of a running sync', async () => {
  const fixture = await createGroupFixture();
  const { ben, north, south, advanceTime, sendClip } = fixture;
  sendMissedClip(fixture, south, 'missed');
  await startSlowSync(fixture, SECOND);
  sendClip(north, 'live');
  await advanceTime(4 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['missed', 'live']);
});

test('a live clip waits for the sync that follows a reconnect', async () => {
  const { ben, north, south, advanceTime, sendClip, time } = await createGroupFixture();
  ben.link.cut();
  sendClip(south, 'missed');
  delayReply(ben, SYNC_ROUTE, time);
  await ben.reconnect();
  sendClip(north, 'live');
  await advanceTime(4 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['missed', 'live']);
});

test('a live clip is confirmed without waiting for the sync', async () => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, sendClip } = fixture;
  await startSlowSync(fixture, MINUTE);
  const clip = sendClip(north, 'live');
  await advanceTime();
  expect(ben.link.emitted.at(-1)).toMatchObject({
    name: 'received',
    payload: { messageId: clip.id },
  });
});

test('a live clip plays after 5 s of syncing', async () => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, sendClip } = fixture;
  await startSlowSync(fixture, MINUTE);
  sendClip(north, 'live');
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayingClips()).toEqual(['live']);
});

test('queued clips keep playing during a sync', async () => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, sendClip } = fixture;
  ['X', 'Y'].forEach((words) => sendClip(north, words));
  await startSlowSync(fixture, MINUTE);
  await advanceTime(3 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'Y']);
});

test('a disconnect leaves buffered clips to the next sync, which keeps their order', async () => {
  const fixture = await createGroupFixture();
  const { ben, north, south, advanceTime, sendClip } = fixture;
  sendMissedClip(fixture, south, 'missed');
  await startSlowSync(fixture, MINUTE);
  sendClip(north, 'buffered');
  await advanceTime();
  ben.link.cut();
  await advanceTime(10 * SECOND);
  await ben.reconnect();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['missed', 'buffered']);
});

test('a gap does not restart a running sync', async () => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, sendClip } = fixture;
  sendMissedClip(fixture, north, 'missed');
  await startSlowSync(fixture, 10 * SECOND);
  sendClip(north, 'live');
  await advanceTime(15 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['missed', 'live']);
  expect(countSyncRequests(ben)).toBe(1);
});

test('a gap that opens during a slow sync causes another sync', async () => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, sendClip } = fixture;
  await startSlowSync(fixture, 10 * SECOND);
  sendMissedClip(fixture, north, 'missed');
  sendClip(north, 'live');
  await advanceTime(15 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['missed', 'live']);
});

test('the response of a superseded sync is ignored', async () => {
  const fixture = await createGroupFixture();
  const { ben, cy, advanceTime, server } = fixture;
  await startSlowSync(fixture, SECOND);
  server.setBlocked(ben.id, [cy]);
  await advanceTime(2 * SECOND);
  expect(ben.session.conversationStore.state.getState().blockedIds).toEqual([cy]);
});

test('a read event is applied after the older response', async () => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, server } = fixture;
  const { seq } = sendMissedClip(fixture, north, 'X');
  await startSlowSync(fixture, SECOND);
  server.createEmitter(ben.id)('read', { conversationId: north, seq });
  await advanceTime(2 * SECOND);
  expect(getConversation(ben, north).unreadCount).toBe(0);
});

test('a rename is applied after the response that adds its conversation', async () => {
  const fixture = await createGroupFixture();
  const { ben, advanceTime, server } = fixture;
  dropEvents(ben, 'conversation');
  const east = server.insertGroup('East', [ben.id]);
  await startSlowSync(fixture, SECOND);
  server.renameGroup(east, 'Renamed');
  await advanceTime(2 * SECOND);
  expect(getConversation(ben, east).name).toBe('Renamed');
});

/** Clips X and Y play live before a response arrives that contains only X. */
async function overtakeSyncResponse({ isPaused = false } = {}) {
  const { ben, north, advanceTime, sendClip, server, time } = await createGroupFixture();
  if (isPaused) ben.session.playback.pause();
  delayReply(ben, SYNC_ROUTE, time, 10 * SECOND);
  server.createEmitter(ben.id)('resync');
  sendClip(north, 'X');
  await advanceTime();
  sendClip(north, 'Y');
  await advanceTime(15 * SECOND);
  return { ben, north };
}

test('a late response does not move a cursor back', async () => {
  const { ben, north } = await overtakeSyncResponse();
  expect(getCursorState(ben, north).cursor).toBe(2);
});

test('a late response does not lower the unread count', async () => {
  const { ben, north } = await overtakeSyncResponse({ isPaused: true });
  expect(getConversation(ben, north).unreadCount).toBe(2);
});

test('a late response adds only the clips that have not played live', async () => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, sendClip, server, time } = fixture;
  delayReply(ben, SYNC_ROUTE, time, 10 * SECOND);
  server.createEmitter(ben.id)('resync');
  sendClip(north, 'live');
  sendMissedClip(fixture, north, 'missed');
  await advanceTime(15 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['live', 'missed']);
  expect(getCursorState(ben, north).unheard).toEqual([]);
});

test('a late response plays nothing of a conversation that was since removed', async () => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, server } = fixture;
  sendMissedClip(fixture, north, 'missed');
  await startSlowSync(fixture, 10 * SECOND);
  server.removeMembership(north, ben.id);
  await advanceTime(15 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual([]);
});

test('a late response does not remove a conversation that was since joined again', async () => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, server } = fixture;
  dropEvents(ben, 'conversation.gone', 'conversation');
  server.removeMembership(north, ben.id, 'left');
  await startSlowSync(fixture, SECOND);
  void ben.session.memberships.join(north);
  await advanceTime(2 * SECOND);
  expect(getConversation(ben, north)).toBeDefined();
});

test('a late response does not restore the name of a deleted user', async () => {
  const fixture = await createGroupFixture();
  const { ben, cy, north, advanceTime, server } = fixture;
  ben.session.playback.pause();
  sendMissedClip(fixture, north, 'X');
  await startSlowSync(fixture, SECOND);
  server.createEmitter(ben.id)('user.deleted', { userId: cy });
  await advanceTime(2 * SECOND);
  expect(ben.session.queue.getHead().senderName).toBe(DELETED_USER_NAME);
  expect(getConversation(ben, north).lastMessage.senderName).toBe(DELETED_USER_NAME);
});

test('a late response does not restore the block of a deleted user', async () => {
  const { ben, cy, advanceTime, server, time } = await createGroupFixture();
  delayReply(ben, SYNC_ROUTE, time);
  server.setBlocked(ben.id, [cy]);
  await advanceTime();
  server.createEmitter(ben.id)('user.deleted', { userId: cy });
  await advanceTime(2 * SECOND);
  expect(ben.session.conversationStore.state.getState().blockedIds).toEqual([]);
});

test('a conversation that arrives before the first sync gets its cursor from that sync', async () => {
  const { ben, advanceTime, awaitWithFakeTime, server } = await createGroupFixture();
  await awaitWithFakeTime(ben.client.signOut());
  failSyncRequests(ben, 1);
  await ben.signIn('Ben');
  const groupId = server.insertGroup('Added', [ben.id]);
  await advanceTime(5 * SECOND);
  expect(getCursorState(ben, groupId)).toMatchObject({ cursor: 0 });
});

test('a late response does not queue a clip that was since deleted', async () => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, server } = fixture;
  ben.session.playback.pause();
  const clip = sendMissedClip(fixture, north, 'deleted');
  await startSlowSync(fixture, SECOND);
  server.deleteMessages(clip);
  await advanceTime(2 * SECOND);
  expect(ben.session.queue.listClips()).toEqual([]);
});

test('a profile change is applied after the older response', async () => {
  const fixture = await createGroupFixture();
  const { ben, cy, north, advanceTime, server } = fixture;
  sendMissedClip(fixture, north, 'X');
  await startSlowSync(fixture, SECOND);
  server.createEmitter(ben.id)('user.changed', { id: cy, displayName: 'Cyrus', avatarUrl: null });
  await advanceTime(2 * SECOND);
  expect(getConversation(ben, north).lastMessage.senderName).toBe('Cyrus');
});
