import { JoinCodeRequest } from '@farhail/protocol';
import { commit, lockPeople } from '../../domain/change';
import { getGroupByJoinCode, verifyJoinCode } from '../../domain/groups/joinCodes';
import { joinLockedGroup } from '../../domain/groups/selfJoin';
import { lockConversation } from '../../domain/guard';
import { handler } from '../../middleware/handler';

export const joinByCode = handler(
  { body: JoinCodeRequest },
  async ({ body: { joinCode }, caller: { userId } }, services) => {
    const { id } = await verifyJoinCode(services, joinCode, userId);
    return commit(services, async (change) => {
      await lockPeople(change, userId);
      await lockConversation(change.db, id);
      // The code may have been revoked while this request waited for the lock.
      const group = await getGroupByJoinCode(change.db, joinCode);
      return joinLockedGroup(change, group, userId);
    });
  },
);
