import { MIB } from '@farhail/protocol';
import type { Device } from '../device';

export const CLIP_CACHE = { maxBytes: 40 * MIB, maxFiles: 400 };

export type ClipCache = Awaited<ReturnType<typeof openClipCache>>;

/** A clip could not be written, most likely because the storage is full. */
export class CacheWriteError extends Error {
  override readonly name = 'CacheWriteError';
}

interface Dependencies {
  device: Pick<Device, 'cache' | 'logger'>;
  directory: string;
  /** Returns the ids of the messages whose files must not be evicted. */
  getPinnedIds: () => string[];
}

/** An LRU cache of clip files, keyed by message id. */
export async function openClipCache({ device, directory, getPinnedIds }: Dependencies) {
  const files = device.cache;
  const storedFiles = await files.list(directory).catch((error: unknown) => {
    device.logger.error('Clip cache could not be listed', { error });
    return [];
  });
  // A Map keeps insertion order, so the first entry is the least recently used.
  const sizeByPath = new Map(storedFiles.map(({ name, size }) => [`${directory}/${name}`, size]));
  // iOS infers a file's type from its extension.
  const getPath = (messageId: string) => `${directory}/${messageId}.m4a`;

  function markUsed(path: string, size: number) {
    sizeByPath.delete(path);
    sizeByPath.set(path, size);
  }

  function isOverLimit() {
    const totalBytes = [...sizeByPath.values()].reduce((sum, size) => sum + size, 0);
    return totalBytes > CLIP_CACHE.maxBytes || sizeByPath.size > CLIP_CACHE.maxFiles;
  }

  /** Least recently used first. */
  function listEvictablePaths() {
    const pinnedPaths = new Set(getPinnedIds().map(getPath));
    return [...sizeByPath.keys()].filter((path) => !pinnedPaths.has(path));
  }

  async function evictFile(path: string) {
    sizeByPath.delete(path);
    try {
      await files.remove(path);
    } catch (error) {
      device.logger.error('Cached clip could not be removed', { error });
    }
  }

  /** Evicts one file after each failed write, until the write succeeds or none is evictable. */
  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    try {
      await files.write(path, bytes);
    } catch (cause) {
      const [oldestPath] = listEvictablePaths();
      if (!oldestPath) throw new CacheWriteError(`Cannot write ${bytes.length} bytes.`, { cause });
      await evictFile(oldestPath);
      await writeFile(path, bytes);
    }
  }

  return {
    /** Checks the index only. */
    has: (messageId: string) => sizeByPath.has(getPath(messageId)),
    evict: (messageId: string) => evictFile(getPath(messageId)),

    /** Returns the clip's URI, or null. The system may delete cache files at any time. */
    async find(messageId: string): Promise<string | null> {
      const path = getPath(messageId);
      const size = sizeByPath.get(path);
      if (size === undefined || !(await files.exists(path))) {
        sizeByPath.delete(path);
        return null;
      }
      markUsed(path, size);
      return files.uri(path);
    },

    /** Stores `bytes` and returns the clip's URI. Rejects with `CacheWriteError`. */
    async put(messageId: string, bytes: Uint8Array): Promise<string> {
      const path = getPath(messageId);
      await writeFile(path, bytes);
      markUsed(path, bytes.length);
      for (const oldestPath of listEvictablePaths()) {
        if (!isOverLimit()) break;
        void evictFile(oldestPath);
      }
      return files.uri(path);
    },
  };
}
