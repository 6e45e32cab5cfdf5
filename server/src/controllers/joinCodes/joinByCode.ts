import { JoinCodeRequest } from '@farhail/protocol';
import { runInTransaction, lockUsers } from '../../domain/transaction';
import { getGroupByJoinCode, verifyJoinCode } from '../../domain/groups/joinCodes';
import { joinLockedGroup } from '../../domain/groups/selfJoin';
import { lockConversation } from '../../domain/memberAccess';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const joinByCode = createAuthenticatedHandler(
  { body: JoinCodeRequest },
  async ({ body: { joinCode }, principal: { userId } }, services) => {
    const { id } = await verifyJoinCode(services, joinCode, userId);
    return runInTransaction(services, async (transaction) => {
      await lockUsers(transaction, userId);
      await lockConversation(transaction.db, id);
      // The code may have been revoked while this request waited for the lock.
      const group = await getGroupByJoinCode(transaction.db, joinCode);
      return joinLockedGroup(transaction, group, userId);
    });
  },
);
