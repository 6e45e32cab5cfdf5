import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@farhail/protocol';
import { createAdapter } from '@socket.io/redis-adapter';
import type { Logger } from 'pino';
import { Outage } from '../faults';
import type { Services } from '../services';
import { deliverHere, isConnectedHere } from './delivery';
import { dropSignedOut } from './dropSignedOut';
import { pollMissedMessages } from './missedMessages';
import { ONLINE_USERS_INTERVAL_MS } from './remoteUsers';

const PING_EVERY_MS = 2 * SECOND;
const SILENCE_LIMIT_MS = 6 * SECOND;

export type Redis = Awaited<ReturnType<typeof openRedis>>;

export async function openRedis(url: string, log: Logger) {
  // Loaded on demand: a single server should not pay its memory.
  const { createClient } = await import('redis');
  let hasStarted = false;
  let isKnownAway = false;
  const commands = createClient({
    url,
    // Nothing waits for Redis to return: phones catch up from the database instead.
    disableOfflineQueue: true,
    pingInterval: PING_EVERY_MS,
    socket: { socketTimeout: SILENCE_LIMIT_MS, reconnectStrategy: () => hasStarted && SECOND / 2 },
  });
  const subscriptions = commands.duplicate();
  const clients = [commands, subscriptions];
  const close = () => clients.forEach((client) => client.isOpen && client.destroy());
  for (const client of clients) {
    client.on('ready', () => (isKnownAway = false));
    client.on('error', (err: unknown) => {
      if (hasStarted && !isKnownAway) log.error({ err }, 'The Redis server is unavailable');
      isKnownAway = true;
    });
  }
  try {
    for (const client of clients) await client.connect();
  } catch (error) {
    close();
    throw new Outage('Redis server', error);
  }
  hasStarted = true;

  // The adapter ignores these promises, and an ignored rejection would end the process.
  const publish = commands.publish.bind(commands);
  Object.assign(commands, {
    publish: (...args: Parameters<typeof publish>) => publish(...args).catch(() => 0),
  });
  return { commands, subscriptions, close };
}

/** Makes this server one of several that act as one. */
export async function joinPeers(services: Services, { commands, subscriptions }: Redis) {
  const { io, tasks, log } = services;
  io.adapter(
    createAdapter(commands, subscriptions, {
      key: 'farhail',
      publishOnSpecificResponseChannel: true,
    }),
  );
  io.on('deliver', (message, audience, clip) =>
    deliverHere(services, message, audience, clip ? Buffer.from(clip, 'base64') : undefined),
  );
  io.on('whichAreConnected', (sessionIds, answer) =>
    answer(sessionIds.filter((id) => isConnectedHere(services, id))),
  );
  io.on('recover', () => recover(services));
  exchangeOnlineUsers(services);

  // While this server was cut off, events were lost both to it and from it.
  function onReady() {
    if (!commands.isReady || !subscriptions.isReady) return;
    log.info('The Redis server is back');
    io.serverSideEmit('recover');
    recover(services);
  }
  commands.on('ready', onReady);
  subscriptions.on('ready', onReady);
  tasks.repeat(PING_EVERY_MS, () => redialIfSilent(commands));
  // Its answer comes after those to the adapter's subscriptions.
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

/** The socket's own timeout counts writes as signs of life, and a busy server never stops writing. */
async function redialIfSilent(commands: Redis['commands']) {
  const answer = commands.ping().catch(() => 'already redialling');
  if (await Promise.race([answer, sleep(SILENCE_LIMIT_MS, null, { ref: false })])) return;
  commands.destroy();
  // It keeps trying until it connects or the server closes.
  commands.connect().catch(() => {});
}

/** Has this server's phones catch up, and ends the sockets whose sign-out it may have missed. */
function recover(services: Services) {
  services.io.local.emit('resync');
  services.tasks.run(dropSignedOut(services));
}
