import { createUrlSigner, createSigner } from './domain/urlSigner';
import { createQuotaCheck } from './domain/media/quota';
import { createLimiter, DEFAULT_LIMITS, type Limits } from './limits';
import type { Services } from './services';
import { createConnectionRegistry } from './socket/connections';
import { createNotifier } from './socket/notifier';
import type { Redis } from './socket/peers';
import { createRemoteUsers } from './socket/remoteUsers';
import { createClipMemoryCache } from './storage/clipMemoryCache';
import { createRevokedMediaKeys } from './storage/revokedMediaKeys';
import { createTasks } from './tasks';

interface Dependencies extends Pick<
  Services,
  'db' | 'transact' | 'io' | 'log' | 'mailer' | 'pushSender' | 'store' | 'supportEmail'
> {
  secret: string;
  limitOverrides?: Partial<Limits>;
  redis?: Redis;
}

export function createServices({
  secret,
  limitOverrides,
  redis,
  ...resources
}: Dependencies): Services {
  const { db, io, log, store } = resources;
  const sign = createSigner(secret);
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
  return {
    ...resources,
    ...createNotifier(io),
    sign,
    urlSigner: createUrlSigner(sign),
    limits,
    limiter: createLimiter(limits, redis?.commands),
    checkQuota: createQuotaCheck(db, limits),
    clipMemoryCache: createClipMemoryCache(store),
    revokedMediaKeys: createRevokedMediaKeys(),
    connections: createConnectionRegistry(),
    remoteUsers: createRemoteUsers(),
    hasPeers: Boolean(redis),
    deliveredMessages: new Map(),
    tasks: createTasks(log),
  };
}
