import { GroupPatch } from '@farhail/protocol';
import { runInTransaction } from '../../domain/transaction';
import { emitOwnConversationView } from '../../domain/conversationView';
import { updateGroupDetails } from '../../domain/groups/details';
import { lockOwnGroup } from '../../domain/groups/roles';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const patchGroup = createAuthenticatedHandler(
  { params: IdParams, body: GroupPatch },
  ({ params: { id }, body, principal: { userId } }, services) =>
    runInTransaction(services, async (transaction) => {
      await updateGroupDetails(transaction, await lockOwnGroup(transaction, id, userId), body);
      return emitOwnConversationView(transaction, id, userId);
    }),
);
