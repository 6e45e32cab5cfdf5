import { SECOND } from '@farhail/protocol';
import { findExistingSessionIds } from '../domain/sessions';
import type { Services } from '../services';

/** Disconnects this server's sockets whose session no longer exists. Retries until it succeeds. */
export async function disconnectEndedSessions(services: Services) {
  const connected = services.connections.getAll();
  try {
    const existingSessionIds = await findExistingSessionIds(
      services.db,
      connected.map(({ principal }) => principal.sessionId),
    );
    for (const { principal, socket } of connected)
      if (!existingSessionIds.has(principal.sessionId)) socket.disconnect(true);
  } catch (error) {
    services.tasks.runAfter(5 * SECOND, () => disconnectEndedSessions(services));
    throw error;
  }
}
