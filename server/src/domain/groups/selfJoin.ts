import { ApiError, MAX_GROUP_MEMBERS, type GroupListing } from '@farhail/protocol';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { memberships, removals, type ConversationRow } from '../../db/schema';
import type { TransactionContext } from '../transaction';
import { emitOwnConversationView } from '../conversationView';
import { isMembership } from '../memberAccess';
import { insertMemberships } from './memberships';

async function wasRemoved(db: Database, groupId: string, userId: string) {
  const isRemoval = and(eq(removals.conversationId, groupId), eq(removals.userId, userId));
  return (await db.$count(removals, isRemoval)) > 0;
}

export async function getJoinEligibility(
  db: Database,
  group: ConversationRow,
  userId: string,
): Promise<GroupListing['standing']> {
  if (await db.$count(memberships, isMembership(group.id, userId))) return 'member';
  if (await wasRemoved(db, group.id, userId)) return 'removed';
  return group.memberCount < MAX_GROUP_MEMBERS ? 'open' : 'full';
}

/**
 * Adds `userId` to a locked group without an invitation, and returns their view of it. They see no
 * earlier message that was sent while the group was private.
 */
export async function joinLockedGroup(
  transaction: TransactionContext,
  group: ConversationRow,
  userId: string,
) {
  if (await wasRemoved(transaction.db, group.id, userId))
    throw new ApiError(
      'removed',
      'You were removed from this group, and need an invitation to come back.',
    );
  const firstSeq = group.isPublic ? group.publicFromSeq : group.lastSeq + 1;
  await insertMemberships(transaction, group, [userId], { firstSeq });
  return emitOwnConversationView(transaction, group.id, userId);
}
