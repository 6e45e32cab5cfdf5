import { and, eq, ne } from 'drizzle-orm';
import { sessions } from '../../db/schema';
import { getAccount } from '../../domain/accounts';
import { commit, lockPeople } from '../../domain/change';
import { deleteSessions } from '../../domain/sessionDeletion';
import { handler } from '../../middleware/handler';

export const deleteOtherSessions = handler({}, async ({ caller }, services) => {
  const sessionIds = await commit(services, async (change) => {
    await lockPeople(change, caller.userId);
    // Throws if another phone signed this one out while it waited for the lock.
    await getAccount(change, caller);
    const isOtherSession = and(
      eq(sessions.userId, caller.userId),
      ne(sessions.id, caller.sessionId),
    );
    return deleteSessions(change, isOtherSession);
  });
  for (const sessionId of sessionIds) services.disconnectSockets({ sessionId });
});
