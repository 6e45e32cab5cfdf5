import { MAX_GROUP_MEMBERS, ApiError } from '@farhail/protocol';
import { and, count, eq, gt } from 'drizzle-orm';
import {
  conversations,
  memberships,
  users,
  type ConversationRow,
  type MembershipRow,
} from '../../db/schema';
import { isAnyOf } from '../../db/sql';
import type { TransactionContext } from '../transaction';
import { isMembership } from '../memberAccess';
import { endShares, isShare } from '../shares';
import { updateConversationRow } from './conversationRows';
import { revokeJoinCode, revokeJoinCodeCreatedBy } from './joinCodes';
import { emitMemberChanges } from './memberList';

type MembershipOptions = Partial<Pick<MembershipRow, 'role' | 'firstSeq' | 'notice' | 'invitedBy'>>;

async function checkGroupsPerAccount({ db, limits }: TransactionContext, userIds: string[]) {
  const [overLimit] = await db
    .select({ name: users.displayName })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(isAnyOf(memberships.userId, userIds), eq(conversations.type, 'group')))
    .groupBy(users.id)
    .having(gt(count(), limits.groupsPerAccount));
  if (overLimit)
    throw new ApiError(
      'limit_reached',
      `An account can be in up to ${limits.groupsPerAccount} groups, and ${overLimit.name} is in that many.`,
    );
}

/** Adds `userIds` to a locked group, skipping existing members. Returns the added ids. */
export async function insertMemberships(
  transaction: TransactionContext,
  group: ConversationRow,
  userIds: string[],
  options: MembershipOptions,
) {
  const { id: conversationId, lastSeq: joinedSeq } = group;
  const rows = await transaction.db
    .insert(memberships)
    .values(userIds.map((userId) => ({ conversationId, userId, joinedSeq, ...options })))
    .onConflictDoNothing()
    .returning({ userId: memberships.userId });
  const addedIds = rows.map(({ userId }) => userId);
  if (!addedIds.length) return addedIds;

  const memberCount = group.memberCount + addedIds.length;
  if (memberCount > MAX_GROUP_MEMBERS) {
    const remainingCapacity = MAX_GROUP_MEMBERS - group.memberCount;
    const state = remainingCapacity ? `has room for only ${remainingCapacity} more` : 'is full';
    throw new ApiError(
      'group_full',
      `This group ${state}. A group can have up to ${MAX_GROUP_MEMBERS} members.`,
    );
  }
  await checkGroupsPerAccount(transaction, addedIds);
  await updateConversationRow(transaction, conversationId, { memberCount });
  await emitMemberChanges(transaction, conversationId, addedIds);
  return addedIds;
}

/** Deletes a membership of a locked conversation, and ends its location share. */
export async function deleteMembershipRow(
  transaction: TransactionContext,
  { id: conversationId, memberCount, lastSeq }: ConversationRow,
  userId: string,
  reason: 'left' | 'removed',
) {
  await endShares(transaction, isShare({ conversationId, userId }));
  await transaction.db.delete(memberships).where(isMembership(conversationId, userId));
  // A removed member may know the code, and could use it from another account.
  if (reason === 'removed') await revokeJoinCode(transaction.db, conversationId);
  else await revokeJoinCodeCreatedBy(transaction.db, conversationId, userId);
  const revision = await updateConversationRow(transaction, conversationId, {
    memberCount: memberCount - 1,
  });
  transaction.notify([userId], 'conversation.gone', { conversationId, reason, revision, lastSeq });
  await emitMemberChanges(transaction, conversationId, [userId]);
}
