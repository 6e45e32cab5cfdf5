import { CLIP, SECOND } from '@farhail/protocol';
import type { Device, PlaybackHandle, PlayerEvents } from '../device';
import type { LocalMessage } from '../localMessage';
import { isPermanentApiError } from '../net/responses';
import { computeBackoffMs } from '../time/backoff';
import type { Scheduler } from '../time/scheduler';
import type { ClipSource, LoadFailureReason } from './clipSource';

const MAX_PLAYER_FAILURES = 3;
const PLAYER_RETRY_DELAY_MS = 400;
const STALL_RETRY_DELAY_MS = 2 * SECOND;
// Caps the delay between download attempts at 8 s.
const MAX_BACKOFF_EXPONENT = 3;
const END_GRACE_MS = 3 * SECOND;
const REWIND_MS = SECOND;

/** A temporary condition, retried without limit. A phone call causes `interrupted`. */
export type StallReason = LoadFailureReason | 'interrupted';

export type ClipPlaybackPhase = 'loading' | 'playing' | StallReason;

export interface ClipPlaybackDependencies {
  device: Device;
  scheduler: Scheduler;
  source: ClipSource;
}

interface ClipPlaybackEvents {
  /** The file is ready. It plays when `startPlayer` is called. */
  onLoad(startPlayer: () => void): void;
  onStart(): void;
  onStall(reason: StallReason): void;
  onProgress(positionMs: number): void;
  onEnd(outcome: 'heard' | 'unplayable'): void;
}

export type ClipPlayback = ReturnType<typeof startClipPlayback>;

/** Loads `clip` and plays it from `fromMs` at `rate`, retrying until it ends or `stop` is called. */
export function startClipPlayback(
  { device, scheduler, source }: ClipPlaybackDependencies,
  { clip, fromMs, rate }: { clip: LocalMessage; fromMs: number; rate: number },
  events: ClipPlaybackEvents,
) {
  const retryTimer = scheduler.createTimer(() => void loadAndPlay());
  // Some player failures emit no event. The grace period is a second timeout, so that it runs in
  // full after the app was suspended.
  const watchdogTimer = scheduler.createTimer(() => {
    if (isInGracePeriod) {
      device.logger.warn('Player timed out', { messageId: clip.id });
      return endPlayback('unplayable');
    }
    isInGracePeriod = true;
    watchdogTimer.set(END_GRACE_MS);
  });
  let isInGracePeriod = false;
  let resumeAtMs = fromMs;
  let playerHandle: PlaybackHandle | null = null;
  let playerFailureCount = 0;
  let downloadFailureCount = 0;
  let isStalled = false;
  let isStopped = false;

  const rewindPosition = (positionMs: number) => Math.max(0, positionMs - REWIND_MS);

  function stop() {
    isStopped = true;
    retryTimer.clear();
    watchdogTimer.clear();
    if (playerHandle) {
      const positionMs = playerHandle.stop();
      events.onProgress(positionMs);
      resumeAtMs = rewindPosition(positionMs);
    }
    playerHandle = null;
    return resumeAtMs;
  }

  function endPlayback(outcome: 'heard' | 'unplayable') {
    stop();
    events.onEnd(outcome);
  }

  function stallPlayback(reason: StallReason, retryDelayMs = STALL_RETRY_DELAY_MS) {
    isStalled = true;
    playerFailureCount = 0;
    retryTimer.set(retryDelayMs);
    events.onStall(reason);
  }

  function handleLoadFailure(error: unknown) {
    if (isStopped) return;
    if (isPermanentApiError(error)) return endPlayback('unplayable');
    const reason = source.getFailureReason(error);
    if (reason !== 'downloadFailed') return stallPlayback(reason);
    const exponent = Math.min(++downloadFailureCount, MAX_BACKOFF_EXPONENT);
    stallPlayback(reason, computeBackoffMs(exponent, device.random()));
  }

  function handlePlayerFailure(error?: unknown) {
    device.logger.warn('Player rejected a clip', { error, messageId: clip.id });
    source.invalidateCachedClip(clip);
    if (++playerFailureCount < MAX_PLAYER_FAILURES) retryTimer.set(PLAYER_RETRY_DELAY_MS);
    else endPlayback('unplayable');
  }

  function playFile(uri: string) {
    let reachedMs = -1;
    const onProgress = (positionMs: number) => {
      if (positionMs <= reachedMs) return;
      reachedMs = positionMs;
      isInGracePeriod = false;
      watchdogTimer.set(Math.max(0, (clip.durationMs ?? CLIP.maxMs) - positionMs));
      events.onProgress(positionMs);
    };
    const playerEvents: PlayerEvents = {
      onProgress,
      onEnd(outcome) {
        playerHandle = null;
        watchdogTimer.clear();
        if (reachedMs > resumeAtMs) resumeAtMs = rewindPosition(reachedMs);
        if (outcome === 'finished') endPlayback('heard');
        else if (outcome === 'failed') handlePlayerFailure();
        else stallPlayback('interrupted');
      },
    };
    playerHandle = device.player.play(uri, resumeAtMs, playerEvents, rate);
    onProgress(resumeAtMs);
    events.onStart();
  }

  function startPlayer(uri: string) {
    if (isStopped) return;
    try {
      playFile(uri);
    } catch (error) {
      handlePlayerFailure(error);
    }
  }

  async function loadAndPlay() {
    isStalled = false;
    retryTimer.clear();
    const uri = await source.loadClip(clip).catch(handleLoadFailure);
    if (uri && !isStopped) events.onLoad(() => startPlayer(uri));
  }

  void loadAndPlay();
  return {
    /** Returns the position to resume from: `REWIND_MS` before the position reached. */
    stop,
    /** Retries immediately if playback is stalled. */
    retryIfStalled() {
      if (isStalled) void loadAndPlay();
    },
  };
}
