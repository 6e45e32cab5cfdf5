import { BlockRequest } from '@farhail/protocol';
import { runInTransaction } from '../../domain/transaction';
import { deleteBlock } from '../../domain/contacts/blocking';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const unblockUser = createAuthenticatedHandler(
  { params: BlockRequest },
  ({ params, principal }, services) =>
    runInTransaction(services, (transaction) =>
      deleteBlock(transaction, principal.userId, params.userId),
    ),
);
