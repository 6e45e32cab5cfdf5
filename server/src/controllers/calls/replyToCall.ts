import { CallReply } from '@farhail/protocol';
import { applyCallReply } from '../../domain/calls';
import { runInTransaction } from '../../domain/transaction';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const replyToCall = createAuthenticatedHandler(
  { params: IdParams, body: CallReply },
  ({ params, body, caller }, services) =>
    runInTransaction(services, (transaction) =>
      applyCallReply(transaction, params.id, caller.userId, body),
    ),
);
