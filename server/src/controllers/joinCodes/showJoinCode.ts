import type { JoinCodeStatus } from '@farhail/protocol';
import { runInTransaction } from '../../domain/transaction';
import { findActiveJoinCode } from '../../domain/groups/joinCodes';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';
import { lockGroupAsAdmin } from './lockGroupAsAdmin';

export const showJoinCode = createAuthenticatedHandler(
  { params: IdParams },
  ({ params: { id }, principal }, services) =>
    runInTransaction(services, async (transaction): Promise<JoinCodeStatus> => {
      await lockGroupAsAdmin(transaction, id, principal.userId);
      return (await findActiveJoinCode(transaction.db, id)) ?? { joinCode: null };
    }),
);
