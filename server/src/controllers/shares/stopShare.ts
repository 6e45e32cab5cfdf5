import { runInTransaction } from '../../domain/transaction';
import { requireMember } from '../../domain/memberAccess';
import { endShares, isShare } from '../../domain/shares';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const stopShare = createAuthenticatedHandler(
  { params: IdParams },
  ({ params, principal }, services) =>
    runInTransaction(services, async (transaction) => {
      const { membership } = await requireMember(transaction.db, params.id, principal.userId);
      await endShares(transaction, isShare(membership));
    }),
);
