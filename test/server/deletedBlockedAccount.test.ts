import { DELETED_USER_NAME } from '@farhail/protocol';
import { afterAll, expect, test } from 'vitest';
import { BATCH } from '../../server/src/domain/leftovers';
import { startTestServer } from '../support/server';
import { crew, wholeHistory } from './crew';

const server = await startTestServer();
afterAll(() => server.close());

/** A group in which `blocker` has blocked `sender`, who has sent `messageCount` texts. */
async function createGroupWithBlock(messageCount = 1) {
  const { id: groupId, ana: blocker, ben: sender, cy: otherMember } = await crew(server);
  await blocker.api.block(sender.id);
  await server.database.query(
    `with updated as (update conversations set last_seq = $3 where id = $1)
     insert into messages (conversation_id, seq, sender_id, client_id, kind, body, created_at)
     select $1, seq, $2, gen_random_uuid(), 'text', 'Spam', now() from generate_series(1, $3) seq`,
    [groupId, sender.id, messageCount],
  );
  return { groupId, blocker, sender, otherMember };
}

async function countHiddenMessages(member, groupId) {
  const entries = await wholeHistory(member, groupId);
  return entries.filter((entry) => entry.hidden).length;
}

const selectBlockRows = (blockerId) =>
  server.database.query('select from blocks where blocker_id = $1', [blockerId]);

test('messages stay hidden from the blocker after their sender deletes the account', async () => {
  const { groupId, blocker, sender } = await createGroupWithBlock();
  await sender.api.deleteAccount();
  expect(await countHiddenMessages(blocker, groupId)).toBe(1);
});

test('the blocker gets no unread count or preview for those messages', async () => {
  const { groupId, blocker, sender } = await createGroupWithBlock();
  await sender.api.deleteAccount();
  expect(await blocker.api.conversation(groupId)).toMatchObject({
    unreadCount: 0,
    lastMessage: null,
  });
});

test('other members get those messages without a senderId', async () => {
  const { groupId, otherMember, sender } = await createGroupWithBlock();
  await sender.api.deleteAccount();
  expect(await wholeHistory(otherMember, groupId)).toMatchObject([
    { senderId: null, senderName: DELETED_USER_NAME },
  ]);
});

test('a history longer than one batch is hidden both before and after the sweep', async () => {
  const messageCount = BATCH + 20;
  const { groupId, blocker, sender } = await createGroupWithBlock(messageCount);
  await sender.api.deleteAccount();
  expect(await countHiddenMessages(blocker, groupId)).toBe(messageCount);
  await server.sweep();
  expect(await countHiddenMessages(blocker, groupId)).toBe(messageCount);
});

test('blockedIds omits a deleted account', async () => {
  const { blocker, sender, otherMember } = await createGroupWithBlock();
  await sender.api.deleteAccount();
  await blocker.settle();
  const event = blocker.next('blocks.changed');
  await blocker.api.block(otherMember.id);
  expect(await event).toEqual({ blockedIds: [otherMember.id] });
});

test('the sweep deletes a block once the deleted account has no messages', async () => {
  const { groupId, blocker, sender } = await createGroupWithBlock();
  await sender.api.deleteAccount();
  await blocker.api.deleteGroup(groupId);
  await server.sweep();
  expect(await selectBlockRows(blocker.id)).toHaveLength(0);
});

test('the sweep keeps a block against an existing account that has no messages', async () => {
  const { blocker } = await createGroupWithBlock(0);
  await server.sweep();
  expect(await selectBlockRows(blocker.id)).toHaveLength(1);
});
