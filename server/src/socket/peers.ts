import { SECOND } from '@farhail/protocol';
import { createAdapter } from '@socket.io/redis-adapter';
import type { Logger } from 'pino';
import { liveSessionIds } from '../domain/sessions';
import { Outage } from '../faults';
import type { Services } from '../services';
import { deliverHere, isConnectedHere } from './delivery';

export type Redis = Awaited<ReturnType<typeof connectRedis>>;

export async function connectRedis(url: string, log: Logger) {
  // Loaded on demand: a single server should not pay its memory.
  const { createClient } = await import('redis');
  let hasStarted = false;
  let isKnownAway = false;
  const commands = createClient({
    url,
    // Nothing waits for Redis to return: phones catch up from the database instead.
    disableOfflineQueue: true,
    pingInterval: 2 * SECOND,
    socket: { socketTimeout: 6 * SECOND, reconnectStrategy: () => hasStarted && SECOND / 2 },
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
  io.on('recover', () => tasks.run(recover(services)));

  // While this server was cut off, events were lost both to it and from it.
  function onReady() {
    if (!commands.isReady || !subscriptions.isReady) return;
    log.info('The Redis server is back');
    io.serverSideEmit('recover');
    tasks.run(recover(services));
  }
  commands.on('ready', onReady);
  subscriptions.on('ready', onReady);
  // Its answer comes after those to the adapter's subscriptions.
  await subscriptions.ping();
}

/** Has this server's phones catch up, and ends the sockets whose sign-out it may have missed. */
async function recover({ io, db, phones }: Services) {
  io.local.emit('resync');
  const connected = phones.all();
  const live = await liveSessionIds(
    db,
    connected.map(({ caller }) => caller.sessionId),
  );
  for (const { caller, socket } of connected)
    if (!live.has(caller.sessionId)) socket.disconnect(true);
}
