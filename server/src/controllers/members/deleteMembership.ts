import { canRemoveGroupMember, ApiError } from '@farhail/protocol';
import { removals } from '../../db/schema';
import { commit, type Change } from '../../domain/change';
import { getMemberRole } from '../../domain/groups/roles';
import { lockGroup, deleteMembershipRow } from '../../domain/groups/roster';
import type { MemberAccess } from '../../domain/guard';
import { handler } from '../../middleware/handler';
import { isOneself, MemberParams } from './memberParams';

async function leave(change: Change, { conversation, membership }: MemberAccess) {
  if (membership.role === 'owner')
    throw new ApiError(
      'owner_must_transfer',
      'Make someone else the owner before you leave, or delete the group.',
    );
  await deleteMembershipRow(change, conversation, membership.userId, 'left');
}

async function expel(change: Change, { conversation, membership }: MemberAccess, userId: string) {
  if (!canRemoveGroupMember(membership.role, await getMemberRole(change, conversation.id, userId)))
    throw new ApiError('forbidden', 'You cannot remove this member.');
  await change.db.insert(removals).values({ conversationId: conversation.id, userId });
  await deleteMembershipRow(change, conversation, userId, 'removed');
}

export const deleteMembership = handler(
  { params: MemberParams },
  ({ params: { id, userId }, caller }, services) =>
    commit(services, async (change) => {
      const standing = await lockGroup(change, id, caller.userId);
      await (isOneself(userId, caller) ? leave(change, standing) : expel(change, standing, userId));
    }),
);
