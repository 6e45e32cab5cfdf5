import { CallReply } from '@farhail/protocol';
import { applyCallReply } from '../../domain/calls';
import { runInTransaction } from '../../domain/transaction';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const replyToCall = createAuthenticatedHandler(
  { params: IdParams, body: CallReply },
  ({ params, body, principal }, services) =>
    runInTransaction(services, (transaction) =>
      applyCallReply(transaction, params.id, principal.userId, body),
    ),
);
