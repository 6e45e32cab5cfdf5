import { CLIP, SECOND, type Message } from '@farhail/protocol';
import type { LocalMessage } from '../localMessage';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { refreshSignedUrls } from '../net/mediaLinks';
import { isPermanentApiError } from '../net/responses';
import { NetworkError } from '../net/transport';
import type { ClipCache } from './clipCache';

export type ClipSource = ReturnType<typeof createClipSource>;

// A 2G link is slower than speech itself.
const computeDownloadTimeoutMs = ({ durationMs }: LocalMessage) =>
  10 * SECOND + 3 * (durationMs ?? CLIP.maxMs);

/** Gets a clip's sound onto the phone, deduplicateLoad, however many ask for it. */
export function createClipSource({
  api,
  connection,
  cache,
}: {
  api: Api;
  connection: Connection;
  cache: ClipCache;
}) {
  const inFlightLoads = new Map<string, Promise<string>>();

  function deduplicateLoad(messageId: string, fetchClip: () => Promise<string>) {
    const work =
      inFlightLoads.get(messageId) ?? fetchClip().finally(() => inFlightLoads.delete(messageId));
    inFlightLoads.set(messageId, work);
    return work;
  }

  async function download(clip: LocalMessage): Promise<Uint8Array> {
    if (!connection.isOnline()) throw new NetworkError();
    const signal = connection.signal();
    const from = ({ mediaUrl }: LocalMessage) =>
      api.download(mediaUrl ?? '', computeDownloadTimeoutMs(clip), signal);
    try {
      return await from(clip);
    } catch {
      // Renewing also tells a bad network, which is waited out, from a bad clip, which is not.
      const renewed = await refreshSignedUrls(api, clip, signal).catch((error: unknown) => {
        throw isPermanentApiError(error) ? error : new NetworkError();
      });
      return from(renewed).catch((cause: unknown) => {
        throw signal.aborted
          ? new NetworkError()
          : new Error('The clip would not download.', { cause });
      });
    }
  }

  return {
    /** The clip's local address. Rejects with `NetworkError` only if the network is to blame. */
    loadClip: async (clip: LocalMessage): Promise<string> =>
      clip.fileUri ??
      deduplicateLoad(
        clip.id,
        async () => (await cache.find(clip.id)) ?? cache.put(clip.id, await download(clip)),
      ),

    /** Keeps the bytes that rode on a message. If that fails, the clip is downloaded like any other. */
    keep({ id }: Message, bytes: Uint8Array) {
      deduplicateLoad(id, async () => (await cache.find(id)) ?? cache.put(id, bytes)).catch(
        () => {},
      );
    },

    /** Forgets a copy that would not play. */
    invalidateCachedClip: ({ id }: LocalMessage) => void cache.evict(id).catch(() => {}),
  };
}
