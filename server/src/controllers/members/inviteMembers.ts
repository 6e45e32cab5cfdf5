import { Invitation, canInviteMember, ApiError } from '@farhail/protocol';
import { and, eq } from 'drizzle-orm';
import { removals, users } from '../../db/schema';
import { isAnyOf } from '../../db/sql';
import { getAccount } from '../../domain/accounts';
import { runInTransaction, lockUsers, type TransactionContext } from '../../domain/transaction';
import { emitConversationViews, getConversationView } from '../../domain/conversationView';
import { lockGroup } from '../../domain/groups/conversationRows';
import { insertMemberships } from '../../domain/groups/memberships';
import { areUnblockedContacts } from '../../domain/relations';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

async function requireContacts({ db }: TransactionContext, userId: string, otherIds: string[]) {
  const contactCount = await db.$count(
    users,
    and(isAnyOf(users.id, otherIds), areUnblockedContacts(userId, users.id)),
  );
  if (contactCount < new Set(otherIds).size)
    throw new ApiError('forbidden', 'You can invite only your contacts.');
}

export const inviteMembers = createAuthenticatedHandler(
  { params: IdParams, body: Invitation },
  ({ params: { id }, body: { userIds }, principal }, services) =>
    runInTransaction(services, async (transaction) => {
      await lockUsers(transaction, principal.userId, userIds);
      const { conversation, membership } = await lockGroup(transaction, id, principal.userId);
      if (!canInviteMember(membership.role))
        throw new ApiError('forbidden', 'Only the owner and admins can invite.');
      await requireContacts(transaction, principal.userId, userIds);

      const { displayName } = await getAccount(transaction, principal);
      const addedIds = await insertMemberships(transaction, conversation, userIds, {
        invitedBy: principal.userId,
        notice: { kind: 'added', byName: displayName, at: new Date().toISOString() },
      });
      await transaction.db
        .delete(removals)
        .where(and(eq(removals.conversationId, id), isAnyOf(removals.userId, addedIds)));
      await emitConversationViews(transaction, id, addedIds);
      return getConversationView(transaction, id, principal.userId);
    }),
);
