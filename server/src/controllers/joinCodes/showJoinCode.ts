import type { JoinCodeStatus } from '@farhail/protocol';
import { commit } from '../../domain/change';
import { findActiveJoinCode } from '../../domain/groups/joinCodes';
import { handler, IdParams } from '../../middleware/handler';
import { lockGroupAsAdmin } from './lockGroupAsAdmin';

export const showJoinCode = handler({ params: IdParams }, ({ params: { id }, caller }, services) =>
  commit(services, async (change): Promise<JoinCodeStatus> => {
    await lockGroupAsAdmin(change, id, caller.userId);
    return (await findActiveJoinCode(change.db, id)) ?? { joinCode: null };
  }),
);
