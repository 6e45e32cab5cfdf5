import { GroupPatch } from '@farhail/protocol';
import { commit } from '../../domain/change';
import { emitOwnConversationView } from '../../domain/conversationView';
import { editDetails } from '../../domain/groups/details';
import { lockOwnGroup } from '../../domain/groups/roles';
import { handler, IdParams } from '../../middleware/handler';

export const patchGroup = handler(
  { params: IdParams, body: GroupPatch },
  ({ params: { id }, body, caller: { userId } }, services) =>
    commit(services, async (change) => {
      await editDetails(change, await lockOwnGroup(change, id, userId), body);
      return emitOwnConversationView(change, id, userId);
    }),
);
