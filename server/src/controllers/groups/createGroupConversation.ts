import { GroupCreation } from '@farhail/protocol';
import { and, eq } from 'drizzle-orm';
import { conversations } from '../../db/schema';
import { getOnlyRow } from '../../db/sql';
import { runInTransaction, lockUsers, type TransactionContext } from '../../domain/transaction';
import { emitOwnConversationView, getConversationView } from '../../domain/conversationView';
import { updateSearchColumns } from '../../domain/discovery/searchColumns';
import { toDetailColumns } from '../../domain/groups/details';
import { insertMemberships } from '../../domain/groups/memberships';
import { createAuthenticatedHandler } from '../../middleware/handler';

async function findGroupByClientId({ db }: TransactionContext, ownerId: string, clientId: string) {
  const [group] = await db
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(eq(conversations.ownerId, ownerId), eq(conversations.clientId, clientId)));
  return group;
}

export const createGroupConversation = createAuthenticatedHandler(
  { body: GroupCreation, rate: 'newGroups' },
  ({ body: { clientId, ...details }, principal: { userId } }, services) =>
    runInTransaction(services, async (transaction) => {
      // This lock also serializes concurrent requests with the same `clientId`.
      await lockUsers(transaction, userId);
      const existingGroup = clientId && (await findGroupByClientId(transaction, userId, clientId));
      if (existingGroup) return getConversationView(transaction, existingGroup.id, userId);

      const group = await transaction.db
        .insert(conversations)
        .values({ ...toDetailColumns(details), type: 'group', ownerId: userId, clientId })
        .returning()
        .then(getOnlyRow);
      await updateSearchColumns(transaction.db, [group]);
      await insertMemberships(transaction, group, [userId], { role: 'owner' });
      return emitOwnConversationView(transaction, group.id, userId);
    }),
);
