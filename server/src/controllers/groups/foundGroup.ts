import { foldForSearch, GroupCreation } from '@farhail/protocol';
import { conversations } from '../../db/schema';
import { theRow } from '../../db/sql';
import { announceOwnView } from '../../domain/conversationView';
import { admit } from '../../domain/groups';
import { handler } from '../../middleware/handler';

export const foundGroup = handler(
  { body: GroupCreation, rate: 'newGroups' },
  async ({ body, caller: { userId } }, services) => {
    const { id } = await services.transact(async (tx) => {
      const group = await tx
        .insert(conversations)
        .values({
          ...body,
          description: body.description || null,
          type: 'group',
          ownerId: userId,
          searchName: foldForSearch(body.name),
        })
        .returning()
        .then(theRow);
      return admit(tx, group, [userId], { role: 'owner' });
    });
    return announceOwnView(services, id, userId);
  },
);
