import { SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { delayReply } from '../../../test/support/memory/delayReply';
import { createGroupFixture } from '../../../test/support/memory/environment';
import {
  countSyncRequests,
  delayEvents,
  dropEvents,
  getConversation,
} from '../../../test/support/memory/syncHelpers';

test('a removed member loses the group and gets a notice', async () => {
  const { ben, north, advanceTime, server } = await createGroupFixture();
  server.removeMembership(north, ben.id);
  await advanceTime();
  expect(getConversation(ben, north)).toBeUndefined();
  expect(ben.notices).toMatchObject([{ kind: 'removed', conversation: { name: 'North' } }]);
});

test('leaving on another phone gives no notice', async () => {
  const { ben, north, advanceTime, server } = await createGroupFixture();
  server.removeMembership(north, ben.id, 'left');
  await advanceTime();
  expect(ben.notices).toEqual([]);
});

test('the removal of an unknown conversation gives no notice', async () => {
  const { ben, advanceTime, server } = await createGroupFixture();
  dropEvents(ben, 'conversation');
  server.removeMembership(server.insertGroup('East', [ben.id]), ben.id);
  await advanceTime();
  expect(ben.notices).toEqual([]);
});

test('the reply to create adds and selects the group without its event', async () => {
  const { ben, awaitWithFakeTime } = await createGroupFixture();
  dropEvents(ben, 'conversation');
  const { id } = await awaitWithFakeTime(ben.session.memberships.create({ name: 'Mine' }));
  expect(getConversation(ben, id).name).toBe('Mine');
  expect(ben.session.settings.state.getState().tunedTo).toBe(id);
});

test('the reply to leave removes the group without its event', async () => {
  const { ben, north, awaitWithFakeTime } = await createGroupFixture();
  dropEvents(ben, 'conversation.gone');
  await awaitWithFakeTime(ben.session.memberships.leave(north));
  expect(getConversation(ben, north)).toBeUndefined();
});

test('a late reply to mute does not undo a later unmute', async () => {
  const { ben, north, advanceTime, server, time } = await createGroupFixture();
  delayReply(ben, 'PATCH /conversations', time);
  void ben.session.memberships.setMuted(north, true);
  await advanceTime();
  server.setMuted(north, ben.id, false);
  await advanceTime(2 * SECOND);
  expect(getConversation(ben, north).muted).toBe(false);
});

test('a late reply to mute does not undo a later rename', async () => {
  const { ben, north, advanceTime, server, time } = await createGroupFixture();
  dropEvents(ben, 'conversation');
  delayReply(ben, 'PATCH /conversations', time);
  void ben.session.memberships.setMuted(north, true);
  await advanceTime();
  server.renameGroup(north, 'Renamed');
  await advanceTime(2 * SECOND);
  expect(getConversation(ben, north)).toMatchObject({ name: 'Renamed', muted: true });
});

test('a late reply to mute does not undo a later removal', async () => {
  const { ben, north, advanceTime, server, time } = await createGroupFixture();
  delayReply(ben, 'PATCH /conversations', time);
  void ben.session.memberships.setMuted(north, true);
  await advanceTime();
  server.removeMembership(north, ben.id);
  await advanceTime(2 * SECOND);
  expect(getConversation(ben, north)).toBeUndefined();
});

test('a late reply to leave does not remove a later membership', async () => {
  const { ben, north, advanceTime, server, time } = await createGroupFixture();
  delayReply(ben, 'DELETE /conversations', time);
  void ben.session.memberships.leave(north);
  await advanceTime();
  server.addMembership(north, ben.id);
  await advanceTime(2 * SECOND);
  expect(getConversation(ben, north)).toBeDefined();
});

test('a late rename event does not undo a later rename', async () => {
  const { ben, north, advanceTime, server } = await createGroupFixture();
  ben.link.getEventDelaysMs = (_name, { name }) => [name === 'First' ? SECOND : 0];
  server.renameGroup(north, 'First');
  server.renameGroup(north, 'Second');
  await advanceTime(2 * SECOND);
  expect(getConversation(ben, north).name).toBe('Second');
});

test('a late removal event does not affect a later membership', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  delayEvents(ben, 1.5 * SECOND, 'conversation.gone');
  server.removeMembership(north, ben.id);
  server.addMembership(north, ben.id);
  ['X', 'Y'].forEach((words) => sendClip(north, words));
  await advanceTime(10 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'Y']);
  expect(ben.notices).toEqual([]);
});

/** Ben is removed from North and added again, and then receives the event of the removal. */
async function receiveOutdatedRemoval() {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, server } = fixture;
  delayEvents(ben, SECOND, 'conversation.gone');
  server.removeMembership(north, ben.id);
  server.addMembership(north, ben.id);
  await advanceTime(2 * SECOND);
  return fixture;
}

test('a removal event with an outdated revision keeps the cursor', async () => {
  const { ben, north } = await receiveOutdatedRemoval();
  expect(ben.session.queue.getCursor(north)).toBe(0);
});

test('a removal event with an outdated revision gives no notice', async () => {
  const { ben } = await receiveOutdatedRemoval();
  expect(ben.notices).toEqual([]);
});

test('a removal event does not drop a clip of a later membership that arrived before it', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  delayEvents(ben, SECOND, 'conversation.gone', 'conversation');
  server.removeMembership(north, ben.id);
  server.addMembership(north, ben.id);
  sendClip(north, 'X', 3 * SECOND);
  await advanceTime(10 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test('the newest of two removals wins when their events are reversed', async () => {
  const { ben, north, advanceTime, server } = await createGroupFixture();
  delayEvents(ben, SECOND, 'conversation.gone', 'conversation');
  server.removeMembership(north, ben.id);
  server.addMembership(north, ben.id);
  delayEvents(ben, 0);
  server.removeMembership(north, ben.id);
  await advanceTime(2 * SECOND);
  expect(getConversation(ben, north)).toBeUndefined();
});

test('a new membership moves the cursor past the messages sent before it', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  dropEvents(ben, 'conversation.gone');
  server.removeMembership(north, ben.id);
  sendClip(north, 'before');
  server.addMembership(north, ben.id);
  sendClip(north, 'since');
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['since']);
  expect(countSyncRequests(ben)).toBe(0);
});

test('a reply that overtakes a message event does not count the message twice', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.session.playback.pause();
  delayEvents(ben, SECOND, 'message');
  sendClip(north, 'X');
  void ben.session.memberships.dismissNotice(north);
  await advanceTime(5 * SECOND);
  expect(getConversation(ben, north).unreadCount).toBe(1);
});

test('a reply that overtakes message events does not reorder their clips', async () => {
  const { ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  delayEvents(ben, 2 * SECOND, 'message');
  sendClip(north, 'older');
  await advanceTime();
  sendClip(south, 'newer');
  void ben.session.memberships.dismissNotice(south);
  await advanceTime(10 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['older', 'newer']);
});

test('a late reply to mute does not undo a later leave whose event was lost', async () => {
  const { ben, north, advanceTime, time } = await createGroupFixture();
  dropEvents(ben, 'conversation.gone');
  delayReply(ben, 'PATCH /conversations', time);
  void ben.session.memberships.setMuted(north, true);
  await advanceTime();
  void ben.session.memberships.leave(north);
  await advanceTime(2 * SECOND);
  expect(getConversation(ben, north)).toBeUndefined();
});
