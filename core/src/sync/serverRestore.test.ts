import { SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { getConversation } from '../../../test/support/memory/syncHelpers';

test('clips on both sides of a restore play once and in order', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  ben.link.cut();
  const keptClip = sendClip(north, 'kept');
  server.restoreGroup(north, keptClip.seq);
  sendClip(north, 'missed');
  await ben.reconnect();
  sendClip(north, 'live');
  await advanceTime(5 * SECOND);
  await ben.restart();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['kept', 'missed', 'live']);
});

test('a member whose removal is undone by a restore hears new clips', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  const backup = structuredClone(server.groups.get(north));
  server.removeMembership(north, ben.id);
  await advanceTime();
  ben.link.cut();
  server.groups.set(north, backup);
  server.restoreGroup(north, 0);
  sendClip(north, 'new');
  await ben.reconnect();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['new']);
});

test('reading the last message clears the count after a restore', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  const { seq } = sendClip(north, 'X');
  server.restoreGroup(north, seq);
  await ben.reconnect();
  server.createEmitter(ben.id)('read', { conversationId: north, seq });
  await advanceTime();
  expect(getConversation(ben, north).unreadCount).toBe(0);
});

test('an open timeline drops the messages that a restore removed', async () => {
  const { ben, cy, north, advanceTime, server } = await createGroupFixture();
  const timeline = ben.session.getTimeline(north);
  timeline.subscribe();
  server.storeMessage(north, cy, { body: 'removed' });
  await advanceTime();
  server.restoreGroup(north, 0);
  await ben.reconnect();
  server.storeMessage(north, cy, { body: 'new' });
  await advanceTime();
  expect(timeline.state.getState().messages.map(({ body }) => body)).toEqual(['new']);
});

test('new clips play and are listed after a rollback that the server did not detect', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  const backup = structuredClone(server.groups.get(north));
  sendClip(north, 'before');
  await advanceTime(2 * SECOND);
  server.groups.set(north, backup);
  await ben.reconnect();
  const clip = sendClip(north, 'after');
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['before', 'after']);
  expect(getConversation(ben, north).lastMessage.id).toBe(clip.id);
});

test('a text that reuses the seq of a heard clip is unread after an undetected rollback', async () => {
  const { ben, cy, north, advanceTime, sendClip, server } = await createGroupFixture();
  const backup = structuredClone(server.groups.get(north));
  sendClip(north, 'before');
  await advanceTime(2 * SECOND);
  server.groups.set(north, backup);
  await ben.reconnect();
  server.storeMessage(north, cy, { body: 'after' });
  await advanceTime();
  expect(getConversation(ben, north).unreadCount).toBe(1);
});

test('a clip that reuses the seq of a deleted one plays after an undetected rollback', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  const backup = structuredClone(server.groups.get(north));
  server.deleteMessages(sendClip(north, 'deleted'));
  await advanceTime(2 * SECOND);
  server.groups.set(north, backup);
  await ben.reconnect();
  sendClip(north, 'after');
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['after']);
});
