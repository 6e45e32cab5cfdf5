import { ApiError, canInviteMember } from '@farhail/protocol';
import type { Change } from '../../domain/change';
import { lockGroup } from '../../domain/groups/roster';

export async function lockGroupAsAdmin(change: Change, groupId: string, userId: string) {
  const { membership } = await lockGroup(change, groupId, userId);
  if (!canInviteMember(membership.role))
    throw new ApiError('forbidden', 'Only the owner and admins can manage the join code.');
}
