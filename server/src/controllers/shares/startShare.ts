import { ShareRequest } from '@farhail/protocol';
import { runInTransaction } from '../../domain/transaction';
import { upsertShare } from '../../domain/shares';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const startShare = createAuthenticatedHandler(
  { params: IdParams, body: ShareRequest },
  ({ params, body, principal }, services) =>
    runInTransaction(services, (transaction) =>
      upsertShare(transaction, principal, params.id, body.minutes),
    ),
);
