import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema';
import { runInTransaction } from '../../domain/transaction';
import { deleteSessions } from '../../domain/sessionDeletion';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const signOut = createAuthenticatedHandler(
  {},
  async ({ principal: { sessionId } }, services) => {
    try {
      await runInTransaction(services, (transaction) =>
        deleteSessions(transaction, eq(sessions.id, sessionId)),
      );
    } finally {
      // The transaction may have committed even if its reply was lost.
      services.disconnectSockets({ sessionId });
    }
  },
);
