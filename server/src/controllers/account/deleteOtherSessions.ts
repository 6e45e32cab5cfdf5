import { and, eq, ne } from 'drizzle-orm';
import { sessions } from '../../db/schema';
import { getAccount } from '../../domain/accounts';
import { runInTransaction, lockUsers } from '../../domain/transaction';
import { deleteSessions } from '../../domain/sessionDeletion';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const deleteOtherSessions = createAuthenticatedHandler({}, ({ principal }, services) =>
  runInTransaction(services, async (transaction) => {
    await lockUsers(transaction, principal.userId);
    // Throws if another phone signed this one out while it waited for the lock.
    await getAccount(transaction, principal);
    const isOtherSession = and(
      eq(sessions.userId, principal.userId),
      ne(sessions.id, principal.sessionId),
    );
    await deleteSessions(transaction, isOtherSession);
  }),
);
