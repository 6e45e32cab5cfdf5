import { BlockRequest } from '@farhail/protocol';
import { runInTransaction } from '../../domain/transaction';
import { createBlock } from '../../domain/contacts/blocking';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const blockUser = createAuthenticatedHandler(
  { body: BlockRequest },
  ({ body, principal }, services) =>
    runInTransaction(services, (transaction) =>
      createBlock(transaction, principal.userId, body.userId),
    ),
);
