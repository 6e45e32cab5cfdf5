import { MAX_GROUP_MEMBERS, ApiError, Role, type Member } from '@farhail/protocol';
import { and, count, eq, gt, sql, type SQL } from 'drizzle-orm';
import {
  conversations,
  memberships,
  users,
  type ConversationRow,
  type MembershipRow,
} from '../../db/schema';
import { isAnyOf, getOnlyRow } from '../../db/sql';
import type { QueryContext } from '../../services';
import { getMemberIds } from '../recipients';
import type { TransactionContext } from '../transaction';
import { toConversationMetadata } from '../conversationView';
import { isMembership, lockConversation, requireMember } from '../guard';
import { processDeletionBatch } from '../leftovers';
import { selectMemberProfile, toPerson } from '../people';
import { NEXT_METADATA_REVISION } from '../revisions';
import { endShares, isShare } from '../shares';
import { revokeJoinCode, revokeJoinCodeCreatedBy } from './joinCodes';

// A larger patch would delay the clips behind it on a slow socket.
const MAX_PATCH_MEMBERS = 10;

type MembershipOptions = Partial<Pick<MembershipRow, 'role' | 'firstSeq' | 'notice' | 'invitedBy'>>;

/** The owner, then admins, then by time of joining. */
export const BY_SENIORITY = [
  sql`array_position(${sql.param(Role.options)}::text[], ${memberships.role})`,
  memberships.joinedAt,
  memberships.userId,
];

export async function listConversationMembers(
  { db, urlSigner }: QueryContext,
  conversationId: string,
  condition?: SQL,
): Promise<Member[]> {
  const { role, joinedAt } = memberships;
  const profile = selectMemberProfile(db);
  const { displayName, avatarFile, interestTags } = profile;
  const rows = await db
    .select({ id: profile.id, displayName, avatarFile, interestTags, role, joinedAt })
    .from(memberships)
    .innerJoinLateral(profile, sql`true`)
    .where(and(eq(memberships.conversationId, conversationId), condition))
    .orderBy(...BY_SENIORITY);
  return rows.map((row) => {
    const { id, ...person } = toPerson(row, urlSigner);
    return { userId: id, ...person, role: row.role, joinedAt: row.joinedAt.toISOString() };
  });
}

/** Emits `members.changed` after `userIds` joined, left or changed role in a locked group. */
export async function emitMemberChanges(
  transaction: TransactionContext,
  conversationId: string,
  userIds: string[],
) {
  const patch =
    userIds.length > MAX_PATCH_MEMBERS
      ? null
      : await createMemberListPatch(transaction, conversationId, userIds);
  const memberIds = await getMemberIds(transaction.db, conversationId);
  transaction.notifyMemberListSubscribers(memberIds, { conversationId, patch });
}

async function createMemberListPatch(
  transaction: TransactionContext,
  conversationId: string,
  userIds: string[],
) {
  const isChanged = isAnyOf(memberships.userId, userIds);
  const members = await listConversationMembers(transaction, conversationId, isChanged);
  const removedIds = userIds.filter((id) => !members.some(({ userId }) => userId === id));
  return { members, removedIds };
}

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
