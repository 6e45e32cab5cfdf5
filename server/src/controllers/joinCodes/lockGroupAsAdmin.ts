import { ApiError, canInviteMember } from '@farhail/protocol';
import type { TransactionContext } from '../../domain/transaction';
import { lockGroup } from '../../domain/groups/conversationRows';

export async function lockGroupAsAdmin(
  transaction: TransactionContext,
  groupId: string,
  userId: string,
) {
  const { membership } = await lockGroup(transaction, groupId, userId);
  if (!canInviteMember(membership.role))
    throw new ApiError('forbidden', 'Only the owner and admins can manage the join code.');
}
