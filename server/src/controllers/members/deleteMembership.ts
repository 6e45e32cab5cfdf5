import { canRemoveGroupMember, ApiError, MemberRemovalQuery } from '@farhail/protocol';
import { eq } from 'drizzle-orm';
import { memberships, messages, removals } from '../../db/schema';
import { runInTransaction, lockUsers, type TransactionContext } from '../../domain/transaction';
import { revokeJoinCode } from '../../domain/groups/joinCodes';
import { lockGroup } from '../../domain/groups/conversationRows';
import { deleteMembershipRow } from '../../domain/groups/memberships';
import { isMembership } from '../../domain/memberAccess';
import { deleteMessagesWhere } from '../../domain/messageDeletion';
import { createAuthenticatedHandler } from '../../middleware/handler';
import { isOwnUserId, MemberParams } from './memberParams';

async function endOwnMembership(transaction: TransactionContext, groupId: string, userId: string) {
  const { conversation, membership } = await lockGroup(transaction, groupId, userId);
  if (membership.role === 'owner')
    throw new ApiError(
      'owner_must_transfer',
      'Make someone else the owner before you leave, or delete the group.',
    );
  await deleteMembershipRow(transaction, conversation, userId, 'left');
}

/** Removes `userId`, who may already have left, and prevents them from joining again. */
async function banMember(
  transaction: TransactionContext,
  groupId: string,
  callerId: string,
  userId: string,
) {
  const { db } = transaction;
  const existingIds = await lockUsers(transaction, callerId, [userId]);
  const { conversation, membership } = await lockGroup(transaction, groupId, callerId);
  const [target] = await db.select().from(memberships).where(isMembership(groupId, userId));
  if (!canRemoveGroupMember(membership.role, target?.role))
    throw new ApiError('forbidden', 'You cannot remove this member.');
  if (!existingIds.has(userId)) throw new ApiError('not_found', 'This account no longer exists.');

  const [newRemoval] = await db
    .insert(removals)
    .values({ conversationId: groupId, userId })
    .onConflictDoNothing()
    .returning();
  if (target) await deleteMembershipRow(transaction, conversation, userId, 'removed');
  else if (newRemoval) await revokeJoinCode(db, groupId);
}

export const deleteMembership = createAuthenticatedHandler(
  { params: MemberParams, query: MemberRemovalQuery },
  async ({ params, query, principal }, services) => {
    const isLeaving = isOwnUserId(params.userId, principal);
    const userId = isLeaving ? principal.userId : params.userId;
    await runInTransaction(services, (transaction) =>
      isLeaving
        ? endOwnMembership(transaction, params.id, userId)
        : banMember(transaction, params.id, principal.userId, userId),
    );
    if (query.deleteMessages)
      await deleteMessagesWhere(services, params.id, eq(messages.senderId, userId));
  },
);
