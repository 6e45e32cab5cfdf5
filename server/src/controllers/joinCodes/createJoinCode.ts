import { commit } from '../../domain/change';
import { findActiveJoinCode, replaceJoinCode } from '../../domain/groups/joinCodes';
import { handler, IdParams } from '../../middleware/handler';
import { lockGroupAsAdmin } from './lockGroupAsAdmin';

/** Returns the active code if there is one, so that sharing again never revokes a shared code. */
export const createJoinCode = handler(
  { params: IdParams },
  ({ params: { id }, caller }, services) =>
    commit(services, async (change) => {
      await lockGroupAsAdmin(change, id, caller.userId);
      const activeCode = await findActiveJoinCode(change.db, id);
      return activeCode ?? replaceJoinCode(change.db, id, caller.userId);
    }),
);
