import { commit, lockPeople } from '../../domain/change';
import { joinLockedGroup } from '../../domain/groups/selfJoin';
import { lockConversation, requireMember } from '../../domain/guard';
import { handler, IdParams } from '../../middleware/handler';

export const joinGroup = handler(
  { params: IdParams },
  ({ params: { id }, caller: { userId } }, services) =>
    commit(services, async (change) => {
      const { db } = change;
      await lockPeople(change, userId);
      const group = await lockConversation(db, id);
      if (!group.isPublic) await requireMember(db, id, userId);
      return joinLockedGroup(change, group, userId);
    }),
);
