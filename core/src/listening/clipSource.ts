import { ApiError, CLIP, SECOND, type Message } from '@farhail/protocol';
import type { ConversationStore } from '../conversations/conversationStore';
import type { Device } from '../device';
import type { LocalMessage } from '../localMessage';
import { isRequestError } from '../logging/unexpectedErrors';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { refreshSignedUrls } from '../net/mediaLinks';
import { isPermanentApiError } from '../net/responses';
import { NetworkError } from '../net/transport';
import type { SessionEventEmitter } from '../sessionEvents';
import type { Scheduler } from '../time/scheduler';
import { CacheWriteError, openClipCache, type ClipIdentity } from './clipCache';
import type { Queue } from './queue';

export type ClipSource = Awaited<ReturnType<typeof openClipSource>>;

export type LoadFailureReason = 'offline' | 'downloadFailed' | 'storageFull';

interface Dependencies {
  device: Device;
  api: Api;
  connection: Connection;
  scheduler: Scheduler;
  sessionEvents: SessionEventEmitter;
  conversationStore: ConversationStore;
  queue: Queue;
  directory: string;
}

// A 2G link is slower than the clip's bit rate.
const computeDownloadTimeoutMs = ({ durationMs }: LocalMessage) =>
  10 * SECOND + 3 * (durationMs ?? CLIP.maxMs);

/** Provides each clip as a local file. Concurrent requests for a clip share one download. */
export async function openClipSource(dependencies: Dependencies) {
  const { device, api, connection, scheduler, queue, directory } = dependencies;
  const { sessionEvents, conversationStore } = dependencies;
  const cache = await openClipCache({ device, directory, getPinnedIds: getQueuedIds });
  const inFlightLoads = new Map<string, Promise<string>>();
  // The audio of queued clips whose cache write failed, so that a retry needs no download.
  const unwrittenBytes = new Map<string, Uint8Array>();
  const firstFailureTimes = new Map<string, number>();

  function getQueuedIds() {
    return queue.listClips().map(({ id }) => id);
  }

  function getFailureReason(error: unknown): LoadFailureReason {
    if (error instanceof CacheWriteError) return 'storageFull';
    return error instanceof NetworkError && !connection.isOnline() ? 'offline' : 'downloadFailed';
  }

  function recordFailure(messageId: string, error: unknown) {
    if (getFailureReason(error) === 'offline' || firstFailureTimes.has(messageId)) return;
    firstFailureTimes.set(messageId, scheduler.now());
    const level = isRequestError(error) ? 'warn' : 'error';
    device.logger[level]('Clip could not be loaded', { error, messageId });
  }

  async function downloadClip(clip: LocalMessage): Promise<Uint8Array> {
    if (!connection.isOnline()) throw new NetworkError();
    const signal = connection.getAbortSignal();
    const downloadMedia = ({ mediaUrl }: LocalMessage) =>
      api.downloadMedia(mediaUrl ?? '', computeDownloadTimeoutMs(clip), signal);
    try {
      return await downloadMedia(clip);
    } catch (error) {
      const hasUrlExpired = error instanceof ApiError && error.code === 'bad_link';
      // A permanent error skips the clip, so it is confirmed with a fresh URL.
      if (!hasUrlExpired && !isPermanentApiError(error)) throw error;
      return downloadMedia(await refreshSignedUrls(api, clip, signal));
    }
  }

  async function cacheClip(clip: ClipIdentity, getBytes: () => Promise<Uint8Array>) {
    const messageId = clip.id;
    let bytes = unwrittenBytes.get(messageId);
    try {
      const cachedUri = await cache.find(messageId);
      if (cachedUri) return cachedUri;
      bytes ??= await getBytes();
      const uri = await cache.put(clip, bytes);
      // The deletion may have arrived during the download or the write.
      if (conversationStore.isMessageDeleted(clip)) await cache.evict(messageId);
      unwrittenBytes.delete(messageId);
      firstFailureTimes.delete(messageId);
      return uri;
    } catch (error) {
      if (bytes) unwrittenBytes.set(messageId, bytes);
      recordFailure(messageId, error);
      throw error;
    }
  }

  function deduplicateLoad(clip: ClipIdentity, getBytes: () => Promise<Uint8Array>) {
    const load =
      inFlightLoads.get(clip.id) ??
      cacheClip(clip, getBytes).finally(() => inFlightLoads.delete(clip.id));
    inFlightLoads.set(clip.id, load);
    return load;
  }

  sessionEvents.on('messagesDeleted', cache.evictDeleted);
  connection.state.subscribe(() => firstFailureTimes.clear());
  queue.state.subscribe(() => {
    for (const messageId of unwrittenBytes.keys())
      if (!getQueuedIds().includes(messageId)) unwrittenBytes.delete(messageId);
  });

  return {
    /** Returns the clip's local URI. Failures are logged here. Only a permanent `ApiError` is final. */
    loadClip: async (clip: LocalMessage): Promise<string> =>
      clip.fileUri ?? deduplicateLoad(clip, () => downloadClip(clip)),

    /** Classifies a temporary `error` from `loadClip`. */
    getFailureReason,

    /** Returns how long the clip has been failing to load since the connection last changed. */
    getFailureDurationMs(messageId: string) {
      const firstFailureTime = firstFailureTimes.get(messageId);
      return firstFailureTime === undefined ? 0 : scheduler.now() - firstFailureTime;
    },

    isCached: cache.has,

    /** Caches the `bytes` inlined in a message event. After a failure, `loadClip` retries. */
    cacheInlineClip(clip: Message, bytes: Uint8Array) {
      void Promise.allSettled([deduplicateLoad(clip, () => Promise.resolve(bytes))]);
    },

    /** Evicts a file that the player rejected. */
    invalidateCachedClip: ({ id }: LocalMessage) => void cache.evict(id),
  };
}
