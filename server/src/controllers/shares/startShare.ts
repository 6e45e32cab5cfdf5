import { ShareRequest } from '@farhail/protocol';
import { runInTransaction } from '../../domain/transaction';
import { openShare } from '../../domain/shares';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const startShare = createAuthenticatedHandler(
  { params: IdParams, body: ShareRequest },
  ({ params, body, caller }, services) =>
    runInTransaction(services, (transaction) =>
      openShare(transaction, caller, params.id, body.minutes),
    ),
);
