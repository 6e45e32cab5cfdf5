import { GroupCreation } from '@farhail/protocol';
import { and, eq } from 'drizzle-orm';
import { conversations } from '../../db/schema';
import { theRow } from '../../db/sql';
import { commit, lockPeople, type Change } from '../../domain/change';
import { emitOwnConversationView, getConversationView } from '../../domain/conversationView';
import { updateSearchColumns } from '../../domain/discovery/searchColumns';
import { toDetailColumns } from '../../domain/groups/details';
import { insertMemberships } from '../../domain/groups/roster';
import { handler } from '../../middleware/handler';

async function findGroupByClientId({ db }: Change, ownerId: string, clientId: string) {
  const [group] = await db
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(eq(conversations.ownerId, ownerId), eq(conversations.clientId, clientId)));
  return group;
}

export const createGroupConversation = handler(
  { body: GroupCreation, rate: 'newGroups' },
  ({ body: { clientId, ...details }, caller: { userId } }, services) =>
    commit(services, async (change) => {
      // This lock also serializes concurrent requests with the same `clientId`.
      await lockPeople(change, userId);
      const existingGroup = clientId && (await findGroupByClientId(change, userId, clientId));
      if (existingGroup) return getConversationView(change, existingGroup.id, userId);

      const group = await change.db
        .insert(conversations)
        .values({ ...toDetailColumns(details), type: 'group', ownerId: userId, clientId })
        .returning()
        .then(theRow);
      await updateSearchColumns(change.db, [group]);
      await insertMemberships(change, group, [userId], { role: 'owner' });
      return emitOwnConversationView(change, group.id, userId);
    }),
);
