import { GroupCreation } from '@farhail/protocol';
import { conversations } from '../../db/schema';
import { theRow } from '../../db/sql';
import { commit, lockPeople } from '../../domain/change';
import { emitOwnConversationView } from '../../domain/conversationView';
import { columnsFor } from '../../domain/groups/details';
import { insertMemberships } from '../../domain/groups/roster';
import { handler } from '../../middleware/handler';

export const createGroupConversation = handler(
  { body: GroupCreation, rate: 'newGroups' },
  ({ body, caller: { userId } }, services) =>
    commit(services, async (change) => {
      await lockPeople(change, userId);
      const group = await change.db
        .insert(conversations)
        .values({ ...columnsFor(body), type: 'group', ownerId: userId })
        .returning()
        .then(theRow);
      await insertMemberships(change, group, [userId], { role: 'owner' });
      return emitOwnConversationView(change, group.id, userId);
    }),
);
