import type { Message } from '@farhail/protocol';
import type { Device, Disposer } from '../device';
import type { Connection } from '../net/connection';
import { isPermanentApiError } from '../net/responses';
import { computeBackoffMs } from '../time/backoff';
import type { Scheduler } from '../time/scheduler';
import type { ClipSource } from './clipSource';
import type { Playback } from './playback';
import type { Queue } from './queue';

interface Dependencies {
  device: Device;
  connection: Connection;
  scheduler: Scheduler;
  queue: Queue;
  source: ClipSource;
  playback: Playback;
}

type PrefetchResult = { status: 'cached'; uri: string } | { status: 'retryable' | 'failed' };

/**
 * Downloads waiting clips one at a time in playback order, so that they also play offline, and
 * preloads the next one in the player. The returned disposer releases that player.
 */
export function prefetchClips(dependencies: Dependencies): Disposer {
  const { device, connection, scheduler, queue, source, playback } = dependencies;
  const resultByClipId = new Map<string, PrefetchResult>();
  const retryTimer = scheduler.createTimer(retryFailedClips);
  let retryCount = 0;
  let isRunning = false;
  let isDisposed = false;

  const getWaitingClips = () => (isDisposed ? [] : queue.state.getState().waiting);
  const findNextClip = () => getWaitingClips().find(({ id }) => !resultByClipId.has(id));
  const isRetryScheduled = () =>
    [...resultByClipId.values()].some(({ status }) => status === 'retryable');

  function prepareNextClip() {
    const [nextClip] = getWaitingClips();
    const result = nextClip && resultByClipId.get(nextClip.id);
    device.player.prepare?.(result?.status === 'cached' ? result.uri : null);
  }

  async function prefetchClip(clip: Message): Promise<PrefetchResult> {
    try {
      const uri = await source.loadClip(clip);
      retryCount = 0;
      // A clip that failed to load may load now too, or may be due to let this one go ahead.
      const { phase } = playback.state.getState();
      if (phase === 'downloadFailed' || phase === 'storageFull') playback.retryIfStalled();
      return { status: 'cached', uri };
    } catch (error) {
      if (isPermanentApiError(error)) return { status: 'failed' };
      if (!isRetryScheduled()) retryTimer.set(computeBackoffMs(++retryCount, device.random()));
      return { status: 'retryable' };
    }
  }

  async function prefetchWaitingClips() {
    if (isRunning) return;
    isRunning = true;
    for (let clip = findNextClip(); clip; clip = findNextClip()) {
      resultByClipId.set(clip.id, await prefetchClip(clip));
      prepareNextClip();
    }
    isRunning = false;
  }

  function retryFailedClips() {
    for (const [clipId, { status }] of resultByClipId)
      if (status === 'retryable') resultByClipId.delete(clipId);
    void prefetchWaitingClips();
  }

  queue.state.subscribe(({ waiting }) => {
    for (const clipId of resultByClipId.keys())
      if (!waiting.some(({ id }) => id === clipId)) resultByClipId.delete(clipId);
    prepareNextClip();
    void prefetchWaitingClips();
  });
  connection.on('welcome', () => {
    resultByClipId.clear();
    void prefetchWaitingClips();
  });

  return () => {
    isDisposed = true;
    prepareNextClip();
  };
}
