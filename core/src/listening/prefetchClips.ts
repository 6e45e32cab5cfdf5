import type { Device } from '../device';
import type { Connection } from '../net/connection';
import type { ClipSource } from './clipSource';
import type { Queue } from './queue';

interface Dependencies {
  device: Device;
  connection: Connection;
  queue: Queue;
  source: ClipSource;
}

/** Downloads waiting clips one by one in play order, so that they still play in the next tunnel. */
export function prefetchClips({ device, connection, queue, source }: Dependencies): void {
  // Null marks a failed download, which playback retries when it reaches that clip.
  const uriByClipId = new Map<string, string | null>();
  let isRunning = false;

  const findNextClip = () => queue.state.getState().waiting.find(({ id }) => !uriByClipId.has(id));

  function removeDequeuedEntries() {
    const { waiting } = queue.state.getState();
    for (const clipId of uriByClipId.keys())
      if (!waiting.some(({ id }) => id === clipId)) uriByClipId.delete(clipId);
  }

  function prepareNext() {
    const [next] = queue.state.getState().waiting;
    const uri = next && uriByClipId.get(next.id);
    if (uri) device.player.prepare?.(uri);
  }

  async function run() {
    removeDequeuedEntries();
    prepareNext();
    if (isRunning) return;
    isRunning = true;
    for (let clip; (clip = findNextClip());) {
      uriByClipId.set(clip.id, await source.loadClip(clip).catch(() => null));
      prepareNext();
    }
    isRunning = false;
  }

  queue.state.subscribe(() => void run());
  connection.on('welcome', () => {
    uriByClipId.clear();
    void run();
  });
}
