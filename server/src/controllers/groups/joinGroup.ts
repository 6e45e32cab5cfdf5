import { runInTransaction, lockUsers } from '../../domain/transaction';
import { joinLockedGroup } from '../../domain/groups/selfJoin';
import { lockConversation, requireMember } from '../../domain/memberAccess';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const joinGroup = createAuthenticatedHandler(
  { params: IdParams },
  ({ params: { id }, principal: { userId } }, services) =>
    runInTransaction(services, async (transaction) => {
      const { db } = transaction;
      await lockUsers(transaction, userId);
      const group = await lockConversation(db, id);
      if (!group.isPublic) await requireMember(db, id, userId);
      return joinLockedGroup(transaction, group, userId);
    }),
);
