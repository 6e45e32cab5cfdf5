import { runInTransaction } from '../../domain/transaction';
import { lockOwnGroup } from '../../domain/groups/roles';
import { deleteConversationRow } from '../../domain/groups/conversationRows';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const deleteGroup = createAuthenticatedHandler(
  { params: IdParams },
  ({ params, principal }, services) =>
    runInTransaction(services, async (transaction) => {
      await lockOwnGroup(transaction, params.id, principal.userId);
      await deleteConversationRow(transaction, params.id);
    }),
);
