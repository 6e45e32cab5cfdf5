import { DELETED_USER_NAME } from '@farhail/protocol';
import { afterAll, expect, test } from 'vitest';
import { CLEANUP_BATCH_SIZE } from '../../server/src/domain/pendingDeletions';
import { startTestServer } from '../support/server';
import { createConnectedGroup, getFullHistory } from './groupHelpers';

const MULTI_BATCH_COUNT = CLEANUP_BATCH_SIZE + 20;

const server = await startTestServer();
afterAll(() => server.close());

/** A group in which `blocker` has blocked `sender`, who has sent `messageCount` texts. */
async function createGroupWithBlock(messageCount = 1) {
  const {
    id: groupId,
    ana: blocker,
    ben: sender,
    cy: otherMember,
  } = await createConnectedGroup(server);
  await blocker.api.blockUser(sender.id);
  await server.database.query(
    `with updated as (update conversations set last_seq = $3 where id = $1)
     insert into messages (conversation_id, seq, sender_id, client_id, kind, body, created_at)
     select $1, seq, $2, gen_random_uuid(), 'text', 'Spam', now() from generate_series(1, $3) seq`,
    [groupId, sender.id, messageCount],
  );
  return { groupId, blocker, sender, otherMember };
}

async function countHiddenMessages(member, groupId) {
  const entries = await getFullHistory(member, groupId);
  return entries.filter((entry) => entry.hidden).length;
}

const selectBlockRows = (blockerId) =>
  server.database.query('select from blocks where blocker_id = $1', [blockerId]);

test('messages stay hidden from the blocker after their sender deletes the account', async () => {
  const { groupId, blocker, sender } = await createGroupWithBlock();
  await sender.api.deleteAccount();
  expect(await countHiddenMessages(blocker, groupId)).toBe(1);
});

test.each([
  ['unreadCount', 0],
  ['lastMessage', null],
])('the blocker’s %s excludes those messages', async (field, expected) => {
  const { groupId, blocker, sender } = await createGroupWithBlock();
  await sender.api.deleteAccount();
  expect(await blocker.api.getConversation(groupId)).toHaveProperty(field, expected);
});

test('other members get those messages without a senderId', async () => {
  const { groupId, otherMember, sender } = await createGroupWithBlock();
  await sender.api.deleteAccount();
  expect(await getFullHistory(otherMember, groupId)).toMatchObject([
    { senderId: null, senderName: DELETED_USER_NAME },
  ]);
});

test('messages past the first batch are hidden before the cleanup', async () => {
  const { groupId, blocker, sender } = await createGroupWithBlock(MULTI_BATCH_COUNT);
  await sender.api.deleteAccount();
  expect(await countHiddenMessages(blocker, groupId)).toBe(MULTI_BATCH_COUNT);
});

test('messages past the first batch are hidden after the cleanup', async () => {
  const { groupId, blocker, sender } = await createGroupWithBlock(MULTI_BATCH_COUNT);
  await sender.api.deleteAccount();
  await server.runCleanup();
  expect(await countHiddenMessages(blocker, groupId)).toBe(MULTI_BATCH_COUNT);
});

test('unblocking a deleted account reveals no message', async () => {
  const { groupId, blocker, sender } = await createGroupWithBlock(MULTI_BATCH_COUNT);
  await sender.api.deleteAccount();
  await blocker.api.unblockUser(sender.id);
  expect(await countHiddenMessages(blocker, groupId)).toBe(MULTI_BATCH_COUNT);
});

test('a blocker who shares no conversation with the account gets user.deleted', async () => {
  const { groupId, blocker, sender } = await createGroupWithBlock();
  await sender.api.deleteMembership(groupId, sender.id);
  await sender.api.deleteAccount();
  expect(await blocker.waitFor('user.deleted')).toEqual({ userId: sender.id });
});

test('blockedIds omits a deleted account', async () => {
  const { blocker, sender, otherMember } = await createGroupWithBlock();
  await sender.api.deleteAccount();
  await blocker.flushPendingEvents();
  const event = blocker.next('blocks.changed');
  await blocker.api.blockUser(otherMember.id);
  expect(await event).toEqual({ blockedIds: [otherMember.id] });
});

test('the cleanup deletes a block once the deleted account has no messages', async () => {
  const { groupId, blocker, sender } = await createGroupWithBlock();
  await sender.api.deleteAccount();
  await blocker.api.deleteGroup(groupId);
  await server.runCleanup();
  expect(await selectBlockRows(blocker.id)).toHaveLength(0);
});

test('the cleanup keeps a block against an existing account that has no messages', async () => {
  const { blocker } = await createGroupWithBlock(0);
  await server.runCleanup();
  expect(await selectBlockRows(blocker.id)).toHaveLength(1);
});
