import type { Logger } from 'pino';
import type { Database, Transact } from './db/database';
import type { UrlSigner, Sign } from './domain/urlSigner';
import type { CheckQuota } from './domain/media/quota';
import type { Limiter, Limits } from './limits';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './push/pushSender';
import type { Io } from './socket/io';
import type { Notifier } from './socket/notifier';
import type { ConnectionRegistry } from './socket/connections';
import type { RemoteUsers } from './socket/remoteUsers';
import type { ClipMemoryCache } from './storage/clipMemoryCache';
import type { MediaStore } from './storage/mediaStore';
import type { RevokedMediaKeys } from './storage/revokedMediaKeys';
import type { Tasks } from './tasks';

/** The dependencies of a query whose result has signed URLs. */
export interface QueryContext {
  db: Database;
  urlSigner: UrlSigner;
}

/** The dependencies of every handler. */
export interface Services extends QueryContext, Notifier {
  transact: Transact;
  sign: Sign;
  limits: Limits;
  limiter: Limiter;
  checkQuota: CheckQuota;
  mailer: Mailer;
  supportEmail: string;
  store: MediaStore;
  clipMemoryCache: ClipMemoryCache;
  revokedMediaKeys: RevokedMediaKeys;
  pushSender?: PushSender;
  io: Io;
  connections: ConnectionRegistry;
  remoteUsers: RemoteUsers;
  /** Whether other servers may hold some of the sockets. */
  hasPeers: boolean;
  /** With peers: `createdAt` in ms, by id, of the recent messages that this server has delivered. */
  deliveredMessages: Map<string, number>;
  tasks: Tasks;
  log: Logger;
}
