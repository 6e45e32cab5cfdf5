import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { MINUTE, SECOND } from '@farhail/protocol';
import type { Logger } from 'pino';
import { createServices } from './createServices';
import { openDatabase, prepareDatabase } from './db/database';
import { runCleanup } from './domain/retention';
import { createRetentionClock, type RetentionClock } from './domain/retentionClock';
import { describeError } from './errors';
import { createHttpServer, mountRoutes, type HttpOptions } from './http';
import type { Limits } from './limits';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './push/pushSender';
import { routes } from './routes';
import type { Services } from './services';
import { acceptConnections, createIo } from './socket';
import { pollOperatorActions } from './socket/operatorActions';
import { openRedis, joinPeers } from './socket/peers';
import { eventHandlers, topics } from './socket/topics';
import type { MediaStore } from './storage/mediaStore';

// Resolves to the same directory from src/ and from the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const CLEANUP_INTERVAL_MS = 10 * MINUTE;
const SHUTDOWN_TIMEOUT_MS = 8 * SECOND;

export interface ServerDependencies extends HttpOptions {
  databaseUrl: string;
  secret: string;
  host: string;
  /** 0 selects any free port. */
  port: number;
  mailer: Mailer;
  /** Receives a mail for each report, and is shown in the app. */
  supportEmail: string;
  store: MediaStore;
  log: Logger;
  pushSender?: PushSender;
  /** Connects this server to the others that use this Redis. */
  redisUrl?: string;
  limits?: Partial<Limits>;
  /** Runs after the migrations. If it rejects, the server does not start. */
  beforeListen?: (services: Services) => Promise<void>;
}

export interface RunningServer {
  url: string;
  /** The handled routes and events, such as `GET /conversations/:id` and `member.speaking`. */
  routes: string[];
  events: string[];
  /** Deletes expired data without waiting for the next scheduled cleanup. */
  runCleanup(): Promise<void>;
  /** Completes pending work, then closes all connections. */
  close(): Promise<void>;
}

export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { databaseUrl, redisUrl, mailer, supportEmail, store, pushSender } = dependencies;
  const log = dependencies.log.child({}, { serializers: { err: describeError } });
  await prepareDatabase(databaseUrl, MIGRATIONS_DIRECTORY, log);
  const redis = redisUrl ? await openRedis(redisUrl, log) : undefined;
  const { close: closeDatabase, ...database } = openDatabase(databaseUrl, log);
  const { app, server } = createHttpServer();
  const io = createIo(server, dependencies.allowedOrigins);
  const services = createServices({
    ...database,
    secret: dependencies.secret,
    limitOverrides: dependencies.limits,
    redis,
    mailer,
    supportEmail,
    store,
    pushSender,
    io,
    log,
  });

  async function shutDown() {
    const deadline = sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false });
    await drain(server, services, deadline);
    redis?.close();
    // The pool waits for running queries, whose own timeout is longer than the deadline.
    await Promise.race([closeDatabase(), deadline]);
  }

  let shutdownPromise: Promise<void> | undefined;
  const close = () => (shutdownPromise ??= shutDown());

  let retentionClock: RetentionClock;
  try {
    await dependencies.beforeListen?.(services);
    retentionClock = await createRetentionClock(services.db);
    mountRoutes(app, services, dependencies);
    acceptConnections(services);
    if (redis) await joinPeers(services, redis);
    await pollOperatorActions(services);
    await once(
      server.listen({ port: dependencies.port, host: dependencies.host, backlog: 4096 }),
      'listening',
    );
  } catch (error) {
    await close();
    throw error;
  }
  services.tasks.repeat(CLEANUP_INTERVAL_MS, () => runCleanup(services, retentionClock));
  topics.forEach((topic) => topic.afterStart?.(services));

  return {
    url: getServerUrl(server),
    routes: routes.map(([method, path]) => `${method.toUpperCase()} ${path}`),
    events: [...eventHandlers.keys()],
    runCleanup: () => runCleanup(services, retentionClock),
    close,
  };
}

function getServerUrl(server: Server) {
  const { address, family, port } = server.address() as AddressInfo;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Sends that have arrived are committed, acknowledged and delivered before any socket closes. */
async function drain(server: Server, { io, tasks }: Services, deadline: Promise<void>) {
  const closed = new Promise((resolve) => server.close(resolve));
  await Promise.race([tasks.drain(), deadline]);
  io.local.disconnectSockets(true);
  // A kept-alive connection would stay open after its last response.
  const idleConnectionTimer = setInterval(() => server.closeIdleConnections(), 50);
  await Promise.race([closed.then(tasks.drain), deadline]);
  clearInterval(idleConnectionTimer);
  io.engine.close();
  server.closeAllConnections();
}
