import { SIGNED_URL_TTL_MS } from '@farhail/protocol';
import { LRUCache } from 'lru-cache';

const MAX_KEY_COUNT = 20_000;

export type RevokedMediaKeys = ReturnType<typeof createRevokedMediaKeys>;

/** The media keys of deleted messages. Their files may still be in the store or in a memory cache. */
export function createRevokedMediaKeys() {
  const cache = new LRUCache<string, true>({ max: MAX_KEY_COUNT, ttl: SIGNED_URL_TTL_MS });
  return {
    has: (key: string) => cache.has(key),
    addKeys: (keys: string[]) => keys.forEach((key) => cache.set(key, true)),
  };
}
