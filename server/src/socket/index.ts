import type { IncomingMessage, Server as HttpServer } from 'node:http';
import { MIB, SECOND, SOCKET, type AckCallback, type ApiErrorBody } from '@farhail/protocol';
import { Server } from 'socket.io';
import { getAccount } from '../domain/accounts';
import { reserveSlot } from '../domain/media/slots';
import { getBlockedIds } from '../domain/relations';
import { MAX_FRAME_BYTES } from '../limits';
import { resetPushThrottle } from '../push/pushAlerts';
import type { Services } from '../services';
import { checkHandshake, isAllowedOrigin } from './handshake';
import type { Io, ClientSocket } from './io';
import { createSerialQueue } from './serialQueue';
import { getSessionRoom, getUserRoom } from './notifier';
import type { ClientConnection } from './connections';
import { createClipBuffers, createChunkAssembler, type ClipBuffers } from './chunkAssembler';
import { createReceipts } from './receipts';
import { getForegroundRoom } from './speakingIndicator';
import { eventHandlers, topics } from './topics';

const MAX_UNWRITTEN_BYTES = MIB;
const UNKNOWN_EVENT: ApiErrorBody = {
  code: 'invalid',
  message: 'The server does not know this event.',
};

export const createIo = (server: HttpServer, allowedOrigins: string[] = []): Io =>
  new Server(server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    connectTimeout: 30 * SECOND,
    pingInterval: SOCKET.pingIntervalMs,
    pingTimeout: SOCKET.idleTimeoutMs - SOCKET.pingIntervalMs,
    allowRequest: (request: IncomingMessage, callback) =>
      callback(null, isAllowedOrigin(request, allowedOrigins)),
  });

export function acceptConnections(services: Services) {
  const clipBuffers = createClipBuffers();
  services.io.use(checkHandshake(services));
  services.io.on('connection', (socket) =>
    handleConnection(createClientConnection(socket, clipBuffers, services), services),
  );
}

function createClientConnection(
  socket: ClientSocket,
  clipBuffers: ClipBuffers,
  services: Services,
): ClientConnection {
  const principal = socket.data;
  return {
    principal,
    socket,
    log: services.log.child({ socketId: socket.id }),
    chunkAssembler: createChunkAssembler(clipBuffers, async (mediaKey) => {
      await services.limiter.consumeQuota('events', principal.userId);
      return reserveSlot(services, mediaKey, principal.userId);
    }),
    receipts: createReceipts(),
    speakingIn: new Set(),
    deferredStops: new Set(),
    queues: { sends: createSerialQueue(), speaking: createSerialQueue() },
  };
}

function handleConnection(connection: ClientConnection, services: Services) {
  const { socket, principal } = connection;
  const { connections, tasks } = services;
  connections.add(connection);
  void socket.join([
    getUserRoom(principal.userId),
    getForegroundRoom(socket),
    getSessionRoom(principal.sessionId),
  ]);
  disconnectIfNotReading(connection);
  socket.conn.on('packet', () => connection.receipts.recordPacket(performance.now()));

  socket.onAny((name: string, ...args: unknown[]) => {
    const ackCallback = typeof args.at(-1) === 'function' ? (args.pop() as AckCallback) : undefined;
    const handle = eventHandlers.get(name);
    if (handle) tasks.run(handle(args[0], connection, services).then(ackCallback));
    else ackCallback?.({ error: UNKNOWN_EVENT });
  });
  socket.on('disconnect', () => {
    connections.remove(connection);
    for (const topic of topics)
      if (topic.afterDisconnect) tasks.run(topic.afterDisconnect(connection, services));
  });
  tasks.run(sendWelcome(connection, services));
}

/** The account is read once the socket is in its rooms, so no change or sign-out is missed. */
async function sendWelcome(connection: ClientConnection, services: Services) {
  const { socket, principal } = connection;
  try {
    const [user, blockedIds] = await Promise.all([
      getAccount(services, principal),
      getBlockedIds(services.db, principal.userId),
      resetPushThrottle(services, principal.sessionId),
    ]);
    socket.emit('welcome', { serverTime: new Date().toISOString(), user, blockedIds });
  } catch (error) {
    socket.disconnect(true);
    throw error;
  }
  for (const topic of topics) await topic.afterWelcome?.(connection, services);
}

/** Bounds the write buffer of a client that does not read. It syncs when it reconnects. */
function disconnectIfNotReading({ socket: { conn }, log }: ClientConnection) {
  let unwrittenBytes = 0;
  conn.on('drain', () => (unwrittenBytes = 0));
  conn.on('packetCreate', ({ data }: { data?: string | Buffer }) => {
    unwrittenBytes += data?.length ?? 0;
    if (unwrittenBytes <= MAX_UNWRITTEN_BYTES) return;
    log.warn('Closed a socket whose client is not reading');
    conn.close(true);
  });
}
