import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema';
import { runInTransaction } from '../../domain/transaction';
import { deleteSessions } from '../../domain/sessionDeletion';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const signOut = createAuthenticatedHandler({}, ({ principal }, services) =>
  runInTransaction(services, (transaction) =>
    deleteSessions(transaction, eq(sessions.id, principal.sessionId)),
  ),
);
