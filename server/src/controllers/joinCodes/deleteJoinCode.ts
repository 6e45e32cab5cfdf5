import { runInTransaction } from '../../domain/transaction';
import { revokeJoinCode } from '../../domain/groups/joinCodes';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';
import { lockGroupAsAdmin } from './lockGroupAsAdmin';

export const deleteJoinCode = createAuthenticatedHandler(
  { params: IdParams },
  ({ params: { id }, principal }, services) =>
    runInTransaction(services, async (transaction) => {
      await lockGroupAsAdmin(transaction, id, principal.userId);
      await revokeJoinCode(transaction.db, id);
    }),
);
