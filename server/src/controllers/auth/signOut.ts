import { endSession } from '../../domain/sessions';
import { handler } from '../../middleware/handler';
import { topics } from '../../socket/topics';

export const signOut = handler({}, async ({ caller }, services) => {
  for (const topic of topics) await topic.beforeSignOut?.(caller, services);
  await endSession(services.db, caller.sessionId);
  services.hangUp({ sessionId: caller.sessionId });
});
