import { buffer } from 'node:stream/consumers';
import { MIB, SECOND } from '@farhail/protocol';
import { LRUCache } from 'lru-cache';
import type { MediaStore } from './mediaStore';

export type ClipMemoryCache = LRUCache<string, Buffer>;

/** Concurrent downloads of a new clip share one buffer and at most one read from `store`. */
export const createClipMemoryCache = (store: MediaStore): ClipMemoryCache =>
  new LRUCache<string, Buffer>({
    maxSize: 24 * MIB,
    sizeCalculation: (clip) => Math.max(clip.length, 1),
    // Also bounds how long a server that missed a revocation can serve a deleted clip.
    ttl: 10 * SECOND,
    // A pending read that is evicted still resolves for its callers.
    ignoreFetchAbort: true,
    fetchMethod: async (key) =>
      (await store.size(key)) === null ? undefined : buffer(await store.read(key)),
  });
