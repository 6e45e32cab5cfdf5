import { MIB } from '@farhail/protocol';
import type { FileStore } from '../device';

export const CLIP_CACHE = { maxBytes: 40 * MIB, maxFiles: 400 };

export type ClipCache = Awaited<ReturnType<typeof openClipCache>>;

/** Clips on the phone by message id. The least recently used go first. */
export async function openClipCache(files: FileStore, folder: string) {
  // A Map keeps insertion order, so the first entry is the stalest.
  const sizes = new Map(
    (await files.list(folder)).map(({ name, size }) => [`${folder}/${name}`, size]),
  );
  let totalBytes = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  // iOS tells a file's type by its extension.
  const pathOf = (messageId: string) => `${folder}/${messageId}.m4a`;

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
      const [stalest] = sizes.keys();
      if (!stalest) throw error;
      await evict(stalest);
      await write(path, bytes);
    }
  }

  return {
    evict: (messageId: string) => evict(pathOf(messageId)),

    /** The clip's address, or null if it is not here: the system may empty the cache at any time. */
    async find(messageId: string): Promise<string | null> {
      const path = pathOf(messageId);
      if (!sizes.has(path) || !(await files.exists(path))) return null;
      listAsNewest(path);
      return files.uri(path);
    },

    async put(messageId: string, bytes: Uint8Array): Promise<string> {
      const path = pathOf(messageId);
      await write(path, bytes);
      listAsNewest(path, bytes.length);
      for (const stalest of sizes.keys()) {
        if (totalBytes <= CLIP_CACHE.maxBytes && sizes.size <= CLIP_CACHE.maxFiles) break;
        // The new clip does not wait for this.
        evict(stalest).catch(() => {});
      }
      return files.uri(path);
    },
  };
}
