import { endSession } from '../../domain/sessions';
import { handler } from '../../middleware/handler';
import { topics } from '../../socket/topics';

export const signOut = handler({}, async ({ caller }, services) => {
  for (const topic of topics) await topic.beforeSignOut?.(caller, services);
  const { sessionId } = caller;
  // Even if only the database's answer was lost, no socket outlives the session.
  await endSession(services.db, sessionId).finally(() => services.disconnectSockets({ sessionId }));
});
