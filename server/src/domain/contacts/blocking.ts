import { ApiError } from '@farhail/protocol';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { blocks, contacts, memberships, messages } from '../../db/schema';
import { lockUsers, type TransactionContext } from '../transaction';
import { getBlockedIds, isContactRowOf } from '../relations';
import { isListedFor } from './contactList';
import { setContactStatus, deleteContactRow } from './contactRecords';

const isBlockRow = (blockerId: string, blockedId: string) =>
  and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));

export const isBlocking = async (db: Database, blockerId: string, blockedId: string) =>
  (await db.$count(blocks, isBlockRow(blockerId, blockedId))) > 0;

async function emitBlockedIds({ db, notify }: TransactionContext, blockerId: string) {
  notify([blockerId], 'blocks.changed', { blockedIds: await getBlockedIds(db, blockerId) });
}

/** `blockedId` sees only a removed contact, a declined request or a stopped share. */
export async function createBlock(
  transaction: TransactionContext,
  blockerId: string,
  blockedId: string,
) {
  const { db } = transaction;
  if (blockedId === blockerId) throw new ApiError('invalid', 'You cannot block yourself.');
  const existingIds = await lockUsers(transaction, blockerId, [blockedId]);
  if (!existingIds.has(blockedId))
    throw new ApiError('not_found', 'This account no longer exists.');

  const [contactRecord] = await db
    .select()
    .from(contacts)
    .where(and(isContactRowOf(blockerId, blockedId), isListedFor(blockerId)));
  if (contactRecord?.status === 'pending' && contactRecord.addresseeId === blockerId)
    await setContactStatus(transaction, contactRecord, 'declined');
  else if (contactRecord) await deleteContactRow(transaction, contactRecord);
  await db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
  await emitBlockedIds(transaction, blockerId);
}

/** Adds the messages that were sent during `block` to the blocker's `blockedSeqs`. */
async function excludeFromUnread({ db }: TransactionContext, block: typeof blocks.$inferSelect) {
  const sentDuringBlock = db
    .select({
      conversationId: messages.conversationId,
      seqs: sql`array_agg(${messages.seq})`.as('seqs'),
    })
    .from(messages)
    .where(and(eq(messages.senderId, block.blockedId), gte(messages.createdAt, block.createdAt)))
    .groupBy(messages.conversationId)
    .as('sent');
  const { blockedSeqs, readSeq, userId, conversationId } = memberships;
  await db
    .update(memberships)
    .set({
      blockedSeqs: sql`array(select seq from unnest(${blockedSeqs} || ${sentDuringBlock.seqs}) seq where seq > ${readSeq})`,
    })
    .from(sentDuringBlock)
    .where(and(eq(userId, block.blockerId), eq(conversationId, sentDuringBlock.conversationId)));
}

export async function deleteBlock(
  transaction: TransactionContext,
  blockerId: string,
  blockedId: string,
) {
  const existingIds = await lockUsers(transaction, blockerId, [blockedId]);
  // A block against a deleted account is permanent.
  if (!existingIds.has(blockedId)) return;
  const [block] = await transaction.db
    .delete(blocks)
    .where(isBlockRow(blockerId, blockedId))
    .returning();
  if (!block) return;
  await excludeFromUnread(transaction, block);
  await emitBlockedIds(transaction, blockerId);
  // A request that `blockedId` sent during the block is now listed.
  transaction.notify([blockerId], 'contacts.changed');
}
