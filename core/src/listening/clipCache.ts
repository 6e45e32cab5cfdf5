import { MIB } from '@farhail/protocol';
import type { FileStore } from '../device';

export const CLIP_CACHE = { maxBytes: 40 * MIB, maxFiles: 400 };

export type ClipCache = Awaited<ReturnType<typeof openClipCache>>;

/** Clips on the phone by message id. The least recently used go first. */
export async function openClipCache(files: FileStore, directory: string) {
  // A Map keeps insertion order, so the first entry is the oldestPath.
  const sizes = new Map(
    (await files.list(directory)).map(({ name, size }) => [`${directory}/${name}`, size]),
  );
  let totalBytes = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  // iOS tells a file's type by its extension.
  const getPath = (messageId: string) => `${directory}/${messageId}.m4a`;

  function unlist(path: string) {
    totalBytes -= sizes.get(path) ?? 0;
    sizes.delete(path);
  }

  function listAsNewest(path: string, size = sizes.get(path) ?? 0) {
    unlist(path);
    sizes.set(path, size);
    totalBytes += size;
  }

  function evict(path: string) {
    unlist(path);
    return files.remove(path);
  }

  /** On a full phone, old clips give way. */
  async function write(path: string, bytes: Uint8Array): Promise<void> {
    try {
      await files.write(path, bytes);
    } catch (error) {
      const [oldestPath] = sizes.keys();
      if (!oldestPath) throw error;
      await evict(oldestPath);
      await write(path, bytes);
    }
  }

  return {
    evict: (messageId: string) => evict(getPath(messageId)),

    /** The clip's address, or null if it is not here: the system may empty the cache at any time. */
    async find(messageId: string): Promise<string | null> {
      const path = getPath(messageId);
      if (!sizes.has(path) || !(await files.exists(path))) return null;
      listAsNewest(path);
      return files.uri(path);
    },

    async put(messageId: string, bytes: Uint8Array): Promise<string> {
      const path = getPath(messageId);
      await write(path, bytes);
      listAsNewest(path, bytes.length);
      for (const oldestPath of sizes.keys()) {
        if (totalBytes <= CLIP_CACHE.maxBytes && sizes.size <= CLIP_CACHE.maxFiles) break;
        // The new clip does not wait for this.
        evict(oldestPath).catch(() => {});
      }
      return files.uri(path);
    },
  };
}
