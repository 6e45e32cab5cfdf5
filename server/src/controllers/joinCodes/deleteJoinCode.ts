import { commit } from '../../domain/change';
import { revokeJoinCode } from '../../domain/groups/joinCodes';
import { handler, IdParams } from '../../middleware/handler';
import { lockGroupAsAdmin } from './lockGroupAsAdmin';

export const deleteJoinCode = handler(
  { params: IdParams },
  ({ params: { id }, caller }, services) =>
    commit(services, async (change) => {
      await lockGroupAsAdmin(change, id, caller.userId);
      await revokeJoinCode(change.db, id);
    }),
);
