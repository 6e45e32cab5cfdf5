import { MapCloseRequest, MapOpenRequest, SECOND } from '@farhail/protocol';
import { requireMember } from '../../domain/memberAccess';
import { getVisiblePins } from '../../domain/mapPins';
import type { Services } from '../../services';
import type { ClientConnection } from '../connections';
import { createPinStream, type PinStream } from '../pinStream';
import { createEventHandler, type Topic } from '../topic';

const REFRESH_INTERVAL_MS = SECOND;

interface MapSubscription extends MapOpenRequest {
  userId: string;
  connection: ClientConnection;
  stream: PinStream;
}

/** A connection has one open map at most. */
const subscriptions = new WeakMap<ClientConnection, MapSubscription>();

async function openMap(request: MapOpenRequest, connection: ClientConnection, services: Services) {
  const { conversationId, subscriptionId } = request;
  const { userId } = connection.principal;
  await requireMember(services.db, conversationId, userId);
  const [pins] = await getVisiblePins(services, [{ conversationId, userId }]);
  const stream = createPinStream((changes, onAck) =>
    connection.socket.emit('location', { subscriptionId, ...changes }, onAck),
  );
  subscriptions.get(connection)?.stream.close();
  subscriptions.set(connection, { ...request, userId, connection, stream });
  stream.setPins(pins ?? []);
}

function closeMap({ subscriptionId }: MapCloseRequest, connection: ClientConnection) {
  const subscription = subscriptions.get(connection);
  if (subscription?.subscriptionId !== subscriptionId) return;
  subscription.stream.close();
  subscriptions.delete(connection);
}

/**
 * Updates this server's open maps from the database. Fixes, stops, blocks, removals and renames all
 * reach a map this way, whichever server committed them, so none of them needs an event or Redis.
 */
async function refreshOpenMaps(services: Services) {
  const openMaps = services.connections
    .getAll()
    .flatMap((connection) => subscriptions.get(connection) ?? []);
  if (!openMaps.length) return;

  const pinLists = await getVisiblePins(services, openMaps);
  for (const [index, subscription] of openMaps.entries()) {
    const { connection, stream } = subscription;
    if (subscriptions.get(connection) !== subscription) continue;
    const pins = pinLists[index];
    stream.setPins(pins ?? []);
    if (!pins) subscriptions.delete(connection);
  }
}

export const mapTopic: Topic = {
  events: {
    // One serial queue keeps a close behind its open. Clips use the other queue.
    'map.open': createEventHandler({ schema: MapOpenRequest, queue: 'speaking' }, openMap),
    'map.close': createEventHandler(
      { schema: MapCloseRequest, queue: 'speaking', rate: null },
      closeMap,
    ),
  },

  afterStart: (services) =>
    services.tasks.repeat(REFRESH_INTERVAL_MS, () => refreshOpenMaps(services)),
};
