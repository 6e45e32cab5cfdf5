import { ApiError, MINUTE, SECOND, SYNC_LIMITS } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import {
  countSyncRequests,
  dropEvents,
  failSyncRequests,
  getConversation,
  getCursorState,
  SYNC_ROUTE,
} from '../../../test/support/memory/syncHelpers';

test('a resync fetches a clip whose event was lost', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  dropEvents(ben, 'message');
  sendClip(north, 'X');
  server.createEmitter(ben.id)('resync');
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test('missed clips of all conversations play in server order', async () => {
  const { ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  ben.link.cut();
  for (const [index, conversationId] of [south, north, south, north].entries()) {
    sendClip(conversationId, `${index}`);
    await advanceTime();
  }
  await ben.reconnect();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['0', '1', '2', '3']);
});

test('missed clips in 40 groups take one request besides the audio', async () => {
  const { ben, cy, advanceTime, sendClip, server } = await createGroupFixture();
  const groupIds = Array.from({ length: 40 }, () => server.insertGroup('Depot', [cy, ben.id]));
  await advanceTime();
  ben.link.cut();
  for (const groupId of groupIds) sendClip(groupId, 'X');
  ben.link.requests = [];
  await ben.reconnect();
  await advanceTime(MINUTE);

  expect(ben.speaker.getPlayedClips()).toHaveLength(40);
  expect(ben.link.requests.filter((route) => !route.includes('/media/'))).toEqual([SYNC_ROUTE]);
});

test('a new phone plays nothing from before its first sync', async () => {
  const { south, advanceTime, createTestClient, sendClip } = await createGroupFixture();
  sendClip(south, 'before');
  const tablet = await createTestClient('Ben');
  sendClip(south, 'after');
  await advanceTime(5 * SECOND);
  expect(tablet.speaker.getPlayedClips()).toEqual(['after']);
});

test('a new phone selects the most recent conversation', async () => {
  const { south, createTestClient, sendClip } = await createGroupFixture();
  sendClip(south, 'X');
  const tablet = await createTestClient('Ben');
  expect(tablet.session.settings.state.getState().tunedTo).toBe(south);
});

test('a phone that restarts before its first sync succeeds plays no history', async () => {
  const { ben, north, south, advanceTime, awaitWithFakeTime, sendClip, server } =
    await createGroupFixture();
  await awaitWithFakeTime(ben.client.signOut());
  sendClip(north, 'history');
  failSyncRequests(ben, 1);
  await ben.signIn('Ben');
  server.setMuted(south, ben.id, true);
  await advanceTime();
  await ben.restart();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual([]);
});

test('server events do not change the selected conversation', async () => {
  const { ben, north, south, advanceTime, sendClip, server } = await createGroupFixture();
  sendClip(south, 'X');
  server.insertGroup('Added', [ben.id]);
  server.removeMembership(north, ben.id);
  await advanceTime();
  await ben.restart();
  expect(ben.session.settings.state.getState().tunedTo).toBe(north);
});

test('a member added while offline hears only the clips sent since', async () => {
  const { ben, cy, advanceTime, sendClip, server } = await createGroupFixture();
  ben.kill();
  const east = server.insertGroup('East', [cy]);
  sendClip(east, 'before');
  server.addMembership(east, ben.id);
  sendClip(east, 'since');
  await ben.restart();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['since']);
});

test.each([
  ['a removal', ({ server, north, ben }) => server.removeMembership(north, ben.id)],
  ['a mute', ({ server, north, ben }) => server.setMuted(north, ben.id, true)],
  ['a block', ({ server, cy, ben }) => server.setBlocked(ben.id, [cy])],
])('%s made while offline silences waiting and missed clips', async (_, applyChange) => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, sendClip } = fixture;
  ben.session.playback.pause();
  sendClip(north, 'waiting');
  await advanceTime();
  ben.link.cut();
  sendClip(north, 'missed');
  applyChange(fixture);
  await ben.reconnect();
  ben.session.playback.resume();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.playbackSegments).toEqual([]);
});

test('a block removes that sender’s message from the preview', async () => {
  const { ben, cy, north, advanceTime, server } = await createGroupFixture();
  server.storeMessage(north, cy, { body: 'Rude words' });
  server.setBlocked(ben.id, [cy]);
  await advanceTime();
  expect(getConversation(ben, north).lastMessage).toBeNull();
});

test('a block applies even while sync requests fail', async () => {
  const { ben, cy, north, advanceTime, sendClip, server } = await createGroupFixture();
  sendClip(north, 'X');
  await advanceTime();
  failSyncRequests(ben);
  server.setBlocked(ben.id, [cy]);
  await advanceTime();
  expect(ben.speaker.getPlayingClips()).toEqual([]);
});

test('a resync applies an unblock whose event was lost', async () => {
  const { ben, cy, north, advanceTime, sendClip, server } = await createGroupFixture();
  server.setBlocked(ben.id, [cy]);
  await advanceTime();
  dropEvents(ben, 'blocks.changed');
  server.setBlocked(ben.id, []);
  server.createEmitter(ben.id)('resync');
  sendClip(north, 'X');
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test('a sync applies a read position set on another phone', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  const clip = sendClip(north, 'X');
  await advanceTime();
  server.readSeqs.set(north + ben.id, clip.seq);
  await ben.reconnect();
  expect(getConversation(ben, north).unreadCount).toBe(0);
});

test('with receiveAll off, clips of other conversations do not displace the active one’s', async () => {
  const { ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  ben.session.settings.change({ receiveAll: false, tunedTo: north });
  ben.link.cut();
  sendClip(north, 'active');
  await advanceTime();
  for (let count = 0; count < SYNC_LIMITS.clips; count++) sendClip(south, 'other');
  await ben.reconnect();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['active']);
});

test('records the first of the missed clips that the server skipped', async () => {
  const { ben, cy, north, sendClip, server } = await createGroupFixture();
  ben.link.cut();
  const clips = Array.from({ length: 60 }, () => {
    for (const body of ['1', '2', '3']) server.storeMessage(north, cy, { body });
    return sendClip(north, 'X');
  });
  await ben.reconnect();
  expect(getCursorState(ben, north)).toMatchObject({
    overflowed: 10,
    firstSkippedSeq: clips[0].seq,
  });
});

test('records the first of the waiting clips that missed clips displace', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.session.playback.pause();
  const [firstClip] = ['X', 'Y'].map((words) => sendClip(north, words));
  await advanceTime();
  ben.link.cut();
  for (let count = 0; count < 60; count++) sendClip(north, 'missed');
  await ben.reconnect();
  expect(getCursorState(ben, north)).toMatchObject({
    overflowed: 12,
    firstSkippedSeq: firstClip.seq,
  });
});

test('clearing the skipped clips also resets the first skipped seq', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.session.playback.pause();
  const clips = Array.from({ length: SYNC_LIMITS.clips + 1 }, () => sendClip(north, 'X'));
  await advanceTime();
  ben.session.queue.clearOverflow(north);
  sendClip(north, 'Y');
  await advanceTime();
  expect(getCursorState(ben, north).firstSkippedSeq).toBe(clips[1].seq);
});

test('losing the conversation list does not count old clips as skipped', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  for (let count = 0; count < SYNC_LIMITS.clips; count++) sendClip(north, 'heard');
  await advanceTime(2 * MINUTE);
  ben.kill();
  ben.disk.values.delete(`farhail.${ben.id}.conversations`);
  sendClip(north, 'missed');
  await ben.restart();
  expect(getCursorState(ben, north).overflowed).toBe(0);
});

test('a sync confirms a failed message that the server had stored', async () => {
  const { ben, north, advanceTime } = await createGroupFixture();
  dropEvents(ben, 'ack', 'message');
  await ben.session.outbox.addText(north, 'Roger');
  await advanceTime();
  ben.link.cut();
  await advanceTime(11 * MINUTE);
  await ben.reconnect();
  expect(ben.session.outbox.state.getState().items).toEqual([]);
});

test('a sync succeeds with more unsent messages than its request can list', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.link.getInjectedError = (name) =>
    name === 'send' ? new ApiError('forbidden', 'No.') : undefined;
  ben.link.cut();
  for (let count = 0; count <= SYNC_LIMITS.pendingClientIds; count++)
    await ben.session.outbox.addText(north, 'Roger');
  sendClip(north, 'X');
  await ben.reconnect();
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
  expect(countSyncRequests(ben)).toBe(1);
});

test('a sync reports missed messages only for the conversations that have some', async () => {
  const { ben, cy, north, south, server } = await createGroupFixture();
  const reportedIds = [];
  ben.session.sessionEvents.on('messagesMissed', (conversationId) =>
    reportedIds.push(conversationId),
  );
  ben.link.cut();
  server.storeMessage(north, cy, { body: 'Hi' });
  server.renameGroup(south, 'Renamed');
  await ben.reconnect();
  expect(reportedIds).toEqual([north]);
});

test('a sync removes a stored conversation that has no cursor', async () => {
  const { ben, north, server } = await createGroupFixture();
  ben.kill();
  ben.disk.values.delete(`farhail.${ben.id}.queue`);
  server.removeMembership(north, ben.id);
  await ben.restart();
  expect(getConversation(ben, north)).toBeUndefined();
});

test('a sync succeeds with receiveAll off and no selected conversation', async () => {
  const { createTestClient, server } = await createGroupFixture();
  const dee = await createTestClient('Dee');
  dee.session.settings.change({ receiveAll: false });
  dee.link.cut();
  const east = server.insertGroup('East', [dee.id]);
  await dee.reconnect();
  expect(getConversation(dee, east)).toBeDefined();
});

test('a sync waits until the server has the positions that were read offline', async () => {
  const { ben, cy, north, advanceTime, server, time } = await createGroupFixture();
  server.storeMessage(north, cy, { body: 'Hi' });
  await advanceTime();
  ben.link.cut();
  const closeChat = ben.session.readTracker.viewConversation(north);
  closeChat();
  const { emitWithAck } = ben.session.connection;
  ben.session.connection.emitWithAck = async (name, payload) => {
    await new Promise((resolve) => time.setTimer(SECOND, resolve));
    return emitWithAck(name, payload);
  };
  await ben.reconnect();
  await advanceTime(SECOND / 2);
  expect(getConversation(ben, north).unreadCount).toBe(0);
});

test('a clip that stalled offline plays on reconnect, without waiting for its retry timer', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.session.playback.pause();
  sendClip(north, 'X');
  await advanceTime();
  ben.disk.clearCache();
  ben.link.cut();
  ben.session.playback.resume();
  await advanceTime();
  await ben.reconnect();
  expect(ben.speaker.getPlayingClips()).toEqual(['X']);
});

test('a sync marks an empty conversation list as loaded', async () => {
  const { createTestClient } = await createGroupFixture();
  const dee = await createTestClient('Dee');
  expect(dee.session.conversationStore.state.getState().isKnown).toBe(true);
});

test('a sync applies a sender’s new name to the clips that were already queued', async () => {
  const { ben, cy, north, advanceTime, sendClip, server } = await createGroupFixture();
  ben.session.playback.pause();
  sendClip(north, 'X');
  await advanceTime();
  ben.link.cut();
  server.accounts.get(cy).displayName = 'Cyrus';
  server.storeMessage(north, cy, { body: 'Hi' });
  await ben.reconnect();
  expect(ben.session.queue.listClips()).toMatchObject([{ senderName: 'Cyrus' }]);
});
