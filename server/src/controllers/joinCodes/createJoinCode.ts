import { runInTransaction } from '../../domain/transaction';
import { findActiveJoinCode, replaceJoinCode } from '../../domain/groups/joinCodes';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';
import { lockGroupAsAdmin } from './lockGroupAsAdmin';

/** Returns the active code if there is one, so that sharing again never revokes a shared code. */
export const createJoinCode = createAuthenticatedHandler(
  { params: IdParams },
  ({ params: { id }, principal }, services) =>
    runInTransaction(services, async (transaction) => {
      await lockGroupAsAdmin(transaction, id, principal.userId);
      const activeCode = await findActiveJoinCode(transaction.db, id);
      return activeCode ?? replaceJoinCode(transaction.db, id, principal.userId);
    }),
);
