import type { Logger } from 'pino';
import type { Principal } from '../domain/sessions';
import type { ClientSocket } from './io';
import type { SerialQueue } from './serialQueue';
import type { ChunkAssembler } from './chunkAssembler';
import type { Receipts } from './receipts';

/** One connected socket and its server-side state. */
export interface ClientConnection {
  principal: Principal;
  socket: ClientSocket;
  log: Logger;
  chunkAssembler: ChunkAssembler;
  receipts: Receipts;
  /** The conversations in which its speaking indicator is active. */
  speakingIn: Set<string>;
  /** The conversations in which it stopped speaking, and whose stop event a clip may replace. */
  deferredStops: Set<string>;
  queues: Record<'sends' | 'speaking', SerialQueue>;
}

export type ConnectionRegistry = ReturnType<typeof createConnectionRegistry>;

const NO_CONNECTIONS: readonly ClientConnection[] = [];

/** This server's connections, indexed by user id. */
export function createConnectionRegistry() {
  const connections = new Set<ClientConnection>();
  const byUser = new Map<string, readonly ClientConnection[]>();
  const getByUser = (userId: string) => byUser.get(userId) ?? NO_CONNECTIONS;

  return {
    getByUser,
    getAll: () => [...connections],
    getUserIds: () => [...byUser.keys()],

    add(connection: ClientConnection) {
      const { userId } = connection.principal;
      connections.add(connection);
      byUser.set(userId, [...getByUser(userId), connection]);
    },

    remove(connection: ClientConnection) {
      const { userId } = connection.principal;
      connections.delete(connection);
      const remaining = getByUser(userId).filter((other) => other !== connection);
      if (remaining.length) byUser.set(userId, remaining);
      else byUser.delete(userId);
    },
  };
}
