import { ApiError } from '@farhail/protocol';
import { eq, sql } from 'drizzle-orm';
import { conversations } from '../../db/schema';
import { getOnlyRow } from '../../db/sql';
import { getMemberIds } from '../recipients';
import type { TransactionContext } from '../transaction';
import { toConversationMetadata } from '../conversationView';
import { lockConversation, requireMember } from '../memberAccess';
import { processDeletionBatch } from '../pendingDeletions';
import { NEXT_METADATA_REVISION } from '../revisions';

/** Locks a group, and returns the `MemberAccess` of `userId`. */
export async function lockGroup({ db }: TransactionContext, groupId: string, userId: string) {
  await lockConversation(db, groupId);
  const memberAccess = await requireMember(db, groupId, userId);
  if (memberAccess.conversation.type !== 'group')
    throw new ApiError('forbidden', 'This can be done only in a group.');
  return memberAccess;
}

const LAST_PUBLIC_SEQ = sql`case when ${conversations.isPublic} then ${conversations.lastSeq} else ${conversations.lastPublicSeq} end`;

/** Updates a locked conversation's metadata and notifies its members. Returns the new revision. */
export async function updateConversationRow(
  { db, notify }: TransactionContext,
  id: string,
  values: Partial<typeof conversations.$inferInsert>,
) {
  const lastPublicSeq = values.isPublic === false ? LAST_PUBLIC_SEQ : undefined;
  const row = await db
    .update(conversations)
    .set({ ...values, lastPublicSeq, ...NEXT_METADATA_REVISION })
    .where(eq(conversations.id, id))
    .returning()
    .then(getOnlyRow);
  notify(await getMemberIds(db, id), 'conversation.changed', toConversationMetadata(row));
  return row.revision;
}

/** Deletes a locked conversation and its messages. The cleanup task deletes its files. */
export async function deleteConversationRow(
  { db, notify }: TransactionContext,
  conversationId: string,
) {
  const memberIds = await getMemberIds(db, conversationId);
  const { lastRevision, lastSeq } = await db
    .delete(conversations)
    .where(eq(conversations.id, conversationId))
    .returning()
    .then(getOnlyRow);
  notify(memberIds, 'conversation.gone', {
    conversationId,
    reason: 'deleted',
    revision: lastRevision + 1,
    lastSeq,
  });
  await processDeletionBatch(db, conversationId);
}
