import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@farhail/protocol';
import { createAdapter } from '@socket.io/redis-adapter';
import type { Logger } from 'pino';
import { DependencyError } from '../errors';
import type { Services } from '../services';
import { deliverLocally, isConnectedLocally } from './delivery';
import { disconnectEndedSessions } from './disconnectEndedSessions';
import { pollMissedMessages } from './missedMessages';
import { ONLINE_USERS_INTERVAL_MS } from './remoteUsers';

const PING_INTERVAL_MS = 2 * SECOND;
const IDLE_TIMEOUT_MS = 6 * SECOND;

export type Redis = Awaited<ReturnType<typeof openRedis>>;

export async function openRedis(url: string, log: Logger) {
  // Loaded on demand: a single server does not need this module.
  const { createClient } = await import('redis');
  let hasStarted = false;
  let isDisconnected = false;
  const commands = createClient({
    url,
    // Commands fail while Redis is disconnected; clients sync from the database instead.
    disableOfflineQueue: true,
    pingInterval: PING_INTERVAL_MS,
    socket: { socketTimeout: IDLE_TIMEOUT_MS, reconnectStrategy: () => hasStarted && SECOND / 2 },
  });
  const subscriptions = commands.duplicate();
  const clients = [commands, subscriptions];
  const close = () => clients.forEach((client) => client.isOpen && client.destroy());
  for (const client of clients) {
    client.on('ready', () => (isDisconnected = false));
    client.on('error', (err: unknown) => {
      if (hasStarted && !isDisconnected) log.error({ err }, 'The Redis server is unavailable');
      isDisconnected = true;
    });
  }
  try {
    for (const client of clients) await client.connect();
  } catch (error) {
    close();
    throw new DependencyError('Redis server', error);
  }
  hasStarted = true;

  // The adapter ignores these promises, and an ignored rejection would end the process.
  const publish = commands.publish.bind(commands);
  Object.assign(commands, {
    publish: (...args: Parameters<typeof publish>) => publish(...args).catch(() => 0),
  });
  return { commands, subscriptions, close };
}

/** Connects this server to its peers through Redis. */
export async function joinPeers(services: Services, { commands, subscriptions }: Redis) {
  const { io, tasks, log } = services;
  io.adapter(
    createAdapter(commands, subscriptions, {
      key: 'farhail',
      publishOnSpecificResponseChannel: true,
    }),
  );
  io.on('deliver', (message, recipients, clip) =>
    deliverLocally(services, message, recipients, clip ? Buffer.from(clip, 'base64') : undefined),
  );
  io.on('whichAreConnected', (sessionIds, acknowledge) =>
    acknowledge(sessionIds.filter((id) => isConnectedLocally(services, id))),
  );
  io.on('revokeMediaKeys', services.revokedMediaKeys.addKeys);
  io.on('recover', () => resyncLocalClients(services));
  exchangeOnlineUsers(services);

  // Events in both directions were lost while Redis was disconnected.
  function onReady() {
    if (!commands.isReady || !subscriptions.isReady) return;
    log.info('Reconnected to the Redis server');
    io.serverSideEmit('recover');
    resyncLocalClients(services);
  }
  commands.on('ready', onReady);
  subscriptions.on('ready', onReady);
  tasks.repeat(PING_INTERVAL_MS, () => reconnectOnPingTimeout(commands));
  // Redis replies in order, so this waits for the adapter's subscriptions.
  await subscriptions.ping();
  await pollMissedMessages(services);
}

function exchangeOnlineUsers({ io, tasks, connections, remoteUsers }: Services) {
  const serverId = randomUUID();
  io.on('onlineUsers', remoteUsers.setServerUsers);
  tasks.repeat(ONLINE_USERS_INTERVAL_MS, async () =>
    io.serverSideEmit('onlineUsers', serverId, connections.getUserIds()),
  );
}

/** Every write resets `socketTimeout`, so it never fires on a busy server. */
async function reconnectOnPingTimeout(commands: Redis['commands']) {
  const reply = commands.ping().catch(() => 'already reconnecting');
  if (await Promise.race([reply, sleep(IDLE_TIMEOUT_MS, null, { ref: false })])) return;
  commands.destroy();
  // Retries until it connects or the server closes.
  commands.connect().catch(() => {});
}

/** Emits `resync` to this server's sockets, and disconnects those whose sign-out it missed. */
function resyncLocalClients(services: Services) {
  services.io.local.emit('resync');
  services.tasks.run(disconnectEndedSessions(services));
}
