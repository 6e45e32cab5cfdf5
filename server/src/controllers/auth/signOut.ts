import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema';
import { commit } from '../../domain/change';
import { deleteSessions } from '../../domain/sessionDeletion';
import { handler } from '../../middleware/handler';

export const signOut = handler({}, async ({ caller: { sessionId } }, services) => {
  try {
    await commit(services, (change) => deleteSessions(change, eq(sessions.id, sessionId)));
  } finally {
    // The transaction may have committed even if its reply was lost.
    services.disconnectSockets({ sessionId });
  }
});
