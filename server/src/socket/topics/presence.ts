import { isDeepStrictEqual } from 'node:util';
import { CONTACTS_SCOPE, PresenceRequest, SECOND, type Presence } from '@farhail/protocol';
import { requireMember } from '../../domain/memberAccess';
import { loadPresence, type PresenceWatcher } from '../../domain/presence';
import type { Services } from '../../services';
import type { ClientConnection } from '../connections';
import { createEventHandler, type Topic } from '../topic';

// Connects and disconnects emit nothing: the next refresh finds them all.
const REFRESH_INTERVAL_MS = 20 * SECOND;

interface PresenceSubscription extends PresenceWatcher {
  connection: ClientConnection;
  lastSent?: Presence;
}

/** A connection watches one scope at most. */
const subscriptions = new WeakMap<ClientConnection, PresenceSubscription>();

async function emitChangedPresence(services: Services, watchers: PresenceSubscription[]) {
  const { db, connections, remoteUsers } = services;
  const isOnline = (userId: string) =>
    connections.getByUser(userId).length > 0 || remoteUsers.hasUser(userId);
  const getPresence = await loadPresence(db, watchers, isOnline);
  for (const watcher of watchers) {
    if (subscriptions.get(watcher.connection) !== watcher) continue;
    const presence = getPresence(watcher);
    if (isDeepStrictEqual(presence, watcher.lastSent)) continue;
    watcher.lastSent = presence;
    watcher.connection.socket.emit('presence', presence);
  }
}

async function watchPresence(
  { scope }: PresenceRequest,
  connection: ClientConnection,
  services: Services,
) {
  subscriptions.delete(connection);
  if (!scope) return;
  const { userId } = connection.principal;
  if (scope !== CONTACTS_SCOPE) await requireMember(services.db, scope, userId);
  const subscription = { connection, userId, scope };
  subscriptions.set(connection, subscription);
  await emitChangedPresence(services, [subscription]);
}

async function refreshPresence(services: Services) {
  const watchers = services.connections
    .getAll()
    .flatMap((connection) => subscriptions.get(connection) ?? []);
  if (watchers.length) await emitChangedPresence(services, watchers);
}

export const presenceTopic: Topic = {
  events: {
    // The serial queue makes the latest request win.
    'presence.watch': createEventHandler(
      { schema: PresenceRequest, queue: 'speaking' },
      watchPresence,
    ),
  },

  afterStart: (services) =>
    services.tasks.repeat(REFRESH_INTERVAL_MS, () => refreshPresence(services)),
};
