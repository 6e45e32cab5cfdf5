import { randomUUID } from 'node:crypto';
import { DELETED_USER_NAME } from '@farhail/protocol';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { blocks, conversations, memberships, shares, users } from '../db/schema';
import { isAnyOf } from '../db/sql';
import { endCalls, isCallWith } from './calls';
import { lockUsers, type TransactionContext } from './transaction';
import { notifyContacts } from './contacts/contactList';
import { emitConversationViewsWhere, toConversationMetadata } from './conversationView';
import { createOwnerNotice } from './groups/ownerNotice';
import { deleteConversationRow } from './groups/conversationRows';
import { MEMBER_ORDER } from './groups/memberList';
import { processDeletionBatch } from './pendingDeletions';
import { NEXT_METADATA_REVISION } from './revisions';
import { recordDeletedAccountTokens } from './sessions';
import { endShares } from './shares';

const { conversationId } = memberships;

/** Locks in order of id, so that concurrent account deletions cannot deadlock. */
const lockUserConversations = ({ db }: TransactionContext, userId: string) =>
  db
    .select({ id: conversations.id, type: conversations.type, ownerId: conversations.ownerId })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, conversationId))
    .where(eq(memberships.userId, userId))
    .orderBy(conversations.id)
    .for('no key update', { of: conversations });

function assignNewOwners({ db }: TransactionContext, groupIds: string[]) {
  const newOwners = db
    .selectDistinctOn([conversationId], { conversationId, userId: memberships.userId })
    .from(memberships)
    .where(isAnyOf(conversationId, groupIds))
    .orderBy(conversationId, ...MEMBER_ORDER);
  return db
    .update(memberships)
    .set({ role: 'owner', notice: createOwnerNotice(DELETED_USER_NAME) })
    .where(sql`(${conversationId}, ${memberships.userId}) in ${newOwners}`);
}

/** Recomputes the conversations in `ids` from their memberships, and deletes those that have none. */
async function updateMemberCountsAndOwners(transaction: TransactionContext, ids: string[]) {
  const { db, notify } = transaction;
  const { userId, role } = memberships;
  const remainingMembers = db
    .select({
      conversationId,
      ids: sql<string[]>`array_agg(${userId})`.as('ids'),
      owner: sql`(array_agg(${userId}) filter (where ${role} = 'owner'))[1]`.as('owner'),
    })
    .from(memberships)
    .where(isAnyOf(conversationId, ids))
    .groupBy(conversationId)
    .as('remaining_members');
  const updatedRows = await db
    .update(conversations)
    .set({
      memberCount: sql`cardinality(${remainingMembers.ids})`,
      ownerId: sql`${remainingMembers.owner}`,
      pairKey: null,
      ...NEXT_METADATA_REVISION,
    })
    .from(remainingMembers)
    .where(eq(conversations.id, remainingMembers.conversationId))
    .returning({ ...getTableColumns(conversations), memberIds: remainingMembers.ids });
  for (const row of updatedRows)
    notify(row.memberIds, 'conversation.changed', toConversationMetadata(row));
  const updatedIds = new Set(updatedRows.map(({ id }) => id));
  for (const id of ids) if (!updatedIds.has(id)) await deleteConversationRow(transaction, id);
}

const anonymizeInviterName = ({ db }: TransactionContext, userId: string) =>
  db
    .update(memberships)
    .set({
      notice: sql`${memberships.notice} || ${JSON.stringify({ byName: DELETED_USER_NAME })}::jsonb`,
    })
    .where(and(eq(memberships.invitedBy, userId), sql`${memberships.notice} ->> 'kind' = 'added'`));

async function notifyOfDeletion(
  { db, notify }: TransactionContext,
  userId: string,
  conversationIds: string[],
) {
  const members = db
    .select({ id: memberships.userId })
    .from(memberships)
    .where(isAnyOf(conversationId, conversationIds));
  const blockers = db
    .select({ id: blocks.blockerId })
    .from(blocks)
    .where(eq(blocks.blockedId, userId));
  const recipients = await members.union(blockers);
  notify(
    recipients.map(({ id }) => id),
    'user.deleted',
    { userId },
  );
}

/**
 * Copies every block against `userId` to a random id, so that messages moved to that id stay hidden
 * from the blockers. Returns the id, or null if nobody has blocked `userId`.
 */
async function copyBlocksToAnonymousId(
  { db }: TransactionContext,
  userId: string,
): Promise<string | null> {
  const anonymousId = randomUUID();
  const copies = db
    .select({
      blockerId: blocks.blockerId,
      blockedId: sql`${anonymousId}::uuid`.as('blocked_id'),
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .where(eq(blocks.blockedId, userId));
  const { rowCount } = await db.insert(blocks).select(copies);
  return rowCount ? anonymousId : null;
}

/** Deleting the user row cascades to its sessions, contacts and own blocks. Messages are anonymised. */
export async function deleteAccountData(transaction: TransactionContext, userId: string) {
  const { db } = transaction;
  await lockUsers(transaction, userId);
  const lockedConversations = await lockUserConversations(transaction, userId);
  const directIds = lockedConversations.filter(({ type }) => type === 'direct').map(({ id }) => id);
  const ownedIds = lockedConversations
    .filter(({ ownerId }) => ownerId === userId)
    .map(({ id }) => id);
  await endCalls(transaction, isCallWith(userId));
  await endShares(transaction, eq(shares.userId, userId));

  // The locks block every send to these conversations, so one statement deletes all memberships.
  const deletedMemberships = await db
    .delete(memberships)
    .where(eq(memberships.userId, userId))
    .returning({ id: conversationId });
  const conversationIds = deletedMemberships.map(({ id }) => id);
  await assignNewOwners(transaction, ownedIds);
  await updateMemberCountsAndOwners(transaction, conversationIds);
  await notifyOfDeletion(transaction, userId, conversationIds);
  await notifyContacts(transaction, userId);
  await anonymizeInviterName(transaction, userId);
  await recordDeletedAccountTokens(db, userId);
  await db.delete(users).where(eq(users.id, userId));
  const anonymousId = await copyBlocksToAnonymousId(transaction, userId);
  await processDeletionBatch(db, userId, anonymousId);
  await emitConversationViewsWhere(transaction, isAnyOf(conversationId, directIds));
  await emitConversationViewsWhere(
    transaction,
    and(isAnyOf(conversationId, ownedIds), eq(memberships.role, 'owner')),
  );
}
