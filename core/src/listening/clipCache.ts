import { getConversationKey, MIB, type DeletedMessages, type Message } from '@farhail/protocol';
import type { Device } from '../device';
import { hasSeq } from './seqRanges';

export const CLIP_CACHE = { maxBytes: 40 * MIB, maxFiles: 400 };

export type ClipCache = Awaited<ReturnType<typeof openClipCache>>;
export type ClipIdentity = Pick<Message, 'id' | 'conversationId' | 'seq'>;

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

interface CachedFile {
  name: string;
  size: number;
}

// A deletion names messages by conversation and seq. iOS infers a file's type from its extension.
const formatFileName = ({ id, conversationId, seq }: ClipIdentity) =>
  `${id}.${getConversationKey(conversationId)}.${seq}.m4a`;

/** Releases before 1.1 named a file by its message id alone. */
function parseFileName(name: string) {
  const [messageId = '', conversationKey, seq] = name.split('.').slice(0, -1);
  return { messageId, conversationKey, seq: Number(seq) };
}

function mayBeDeleted({ name }: CachedFile, { conversationId, ranges }: DeletedMessages) {
  const { conversationKey, seq } = parseFileName(name);
  if (!conversationKey) return true;
  return conversationKey === getConversationKey(conversationId) && hasSeq(ranges, seq);
}

/** An LRU cache of clip files, keyed by message id. */
export async function openClipCache({ device, directory, getPinnedIds }: Dependencies) {
  const files = device.cache;
  const storedFiles = await files.list(directory).catch((error: unknown) => {
    device.logger.error('Clip cache could not be listed', { error });
    return [];
  });
  // A Map keeps insertion order, so the first entry is the least recently used.
  const filesById = new Map<string, CachedFile>(
    storedFiles.map((file) => [parseFileName(file.name).messageId, file]),
  );
  const getPath = ({ name }: CachedFile) => `${directory}/${name}`;

  function markUsed(messageId: string, file: CachedFile) {
    filesById.delete(messageId);
    filesById.set(messageId, file);
  }

  function isOverLimit() {
    const totalBytes = [...filesById.values()].reduce((sum, { size }) => sum + size, 0);
    return totalBytes > CLIP_CACHE.maxBytes || filesById.size > CLIP_CACHE.maxFiles;
  }

  /** Least recently used first. */
  function listEvictableEntries() {
    const pinnedIds = new Set(getPinnedIds());
    return [...filesById].filter(([messageId]) => !pinnedIds.has(messageId));
  }

  async function evict(messageId: string) {
    const file = filesById.get(messageId);
    if (!file) return;
    filesById.delete(messageId);
    try {
      await files.remove(getPath(file));
    } catch (error) {
      device.logger.error('Cached clip could not be removed', { error });
    }
  }

  /** Evicts one file after each failed write, until the write succeeds or none is evictable. */
  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    try {
      await files.write(path, bytes);
    } catch (cause) {
      const [oldestId] = listEvictableEntries()[0] ?? [];
      if (!oldestId) throw new CacheWriteError(`Cannot write ${bytes.length} bytes.`, { cause });
      await evict(oldestId);
      await writeFile(path, bytes);
    }
  }

  return {
    /** Checks the index only. */
    has: (messageId: string) => filesById.has(messageId),
    evict,

    /** Call after the deleted clips have left the queue, which pins them. */
    evictDeleted: (deleted: DeletedMessages) => {
      for (const [messageId, file] of listEvictableEntries())
        if (mayBeDeleted(file, deleted)) void evict(messageId);
    },

    /** Returns the clip's URI, or null. The system may delete cache files at any time. */
    async find(messageId: string): Promise<string | null> {
      const file = filesById.get(messageId);
      if (!file || !(await files.exists(getPath(file)))) {
        filesById.delete(messageId);
        return null;
      }
      markUsed(messageId, file);
      return files.uri(getPath(file));
    },

    /** Stores `bytes` and returns the clip's URI. Rejects with `CacheWriteError`. */
    async put(clip: ClipIdentity, bytes: Uint8Array): Promise<string> {
      const file = { name: formatFileName(clip), size: bytes.length };
      await writeFile(getPath(file), bytes);
      markUsed(clip.id, file);
      for (const [oldestId] of listEvictableEntries()) {
        if (!isOverLimit()) break;
        void evict(oldestId);
      }
      return files.uri(getPath(file));
    },
  };
}
