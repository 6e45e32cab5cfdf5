import { Role, type Member } from '@farhail/protocol';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { memberships } from '../../db/schema';
import { isAnyOf } from '../../db/sql';
import type { QueryContext } from '../../services';
import { getMemberIds } from '../recipients';
import type { TransactionContext } from '../transaction';
import { selectMemberProfile, toPublicProfile } from '../profiles';

// A larger patch would delay the clips behind it on a slow socket.
const MAX_PATCH_MEMBERS = 10;

/** The owner, then admins, then by time of joining. */
export const MEMBER_ORDER = [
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
    .orderBy(...MEMBER_ORDER);
  return rows.map((row) => {
    const { id, ...person } = toPublicProfile(row, urlSigner);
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
