import { runInTransaction } from '../../domain/transaction';
import { revokeJoinCode } from '../../domain/groups/joinCodes';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';
import { lockGroupAsAdmin } from './lockGroupAsAdmin';

export const deleteJoinCode = createAuthenticatedHandler(
  { params: IdParams },
  ({ params: { id }, caller }, services) =>
    runInTransaction(services, async (transaction) => {
      await lockGroupAsAdmin(transaction, id, caller.userId);
      await revokeJoinCode(transaction.db, id);
    }),
);
