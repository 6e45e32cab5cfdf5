import { GroupCreation } from '@farhail/protocol';
import { conversations } from '../../db/schema';
import { theRow } from '../../db/sql';
import { commit, lockPeople } from '../../domain/change';
import { announceOwnView } from '../../domain/conversationView';
import { columnsFor } from '../../domain/groups/details';
import { admit } from '../../domain/groups/roster';
import { handler } from '../../middleware/handler';

export const foundGroup = handler(
  { body: GroupCreation, rate: 'newGroups' },
  ({ body, caller: { userId } }, services) =>
    commit(services, async (change) => {
      await lockPeople(change, userId);
      const group = await change.db
        .insert(conversations)
        .values({ ...columnsFor(body), type: 'group', ownerId: userId })
        .returning()
        .then(theRow);
      await admit(change, group, [userId], { role: 'owner' });
      return announceOwnView(change, group.id, userId);
    }),
);
