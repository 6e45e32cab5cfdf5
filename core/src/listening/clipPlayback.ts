import { CLIP, SECOND } from '@farhail/protocol';
import type { Device, PlaybackHandle } from '../device';
import type { LocalMessage } from '../localMessage';
import { NetworkError } from '../net/transport';
import type { Scheduler } from '../time/scheduler';
import type { ClipSource } from './clipSource';

const MAX_PLAYER_FAILURES = 3;
const PLAYER_RETRY_DELAY_MS = 400;
const STALL_RETRY_DELAY_MS = 2 * SECOND;
const END_GRACE_MS = 3 * SECOND;
const REWIND_MS = SECOND;

/** `offline` and `interrupted` (as by a phone call) are waited out. */
export type ClipPlaybackPhase = 'loading' | 'playing' | 'offline' | 'interrupted';

export interface ClipPlaybackDependencies {
  device: Device;
  scheduler: Scheduler;
  source: ClipSource;
}

interface ClipPlaybackEvents {
  onPhase(phase: ClipPlaybackPhase): void;
  onProgress(positionMs: number): void;
  onEnd(outcome: 'heard' | 'unplayable'): void;
}

export type ClipPlayback = ReturnType<typeof startClipPlayback>;

/** Loads `clip` and plays it from `fromMs`, retrying until it ends or `stop` is called. */
export function startClipPlayback(
  { device, scheduler, source }: ClipPlaybackDependencies,
  clip: LocalMessage,
  fromMs: number,
  events: ClipPlaybackEvents,
) {
  const retryTimer = scheduler.createTimer(() => void loadAndPlay());
  // Some player failures emit no event. The grace period is a second timeout, so that it runs in
  // full after the app was suspended.
  const watchdogTimer = scheduler.createTimer(() => {
    if (isInGracePeriod) return endPlayback('unplayable');
    isInGracePeriod = true;
    watchdogTimer.set(END_GRACE_MS);
  });
  let isInGracePeriod = false;
  let resumeAtMs = fromMs;
  let playerHandle: PlaybackHandle | null = null;
  let playerFailureCount = 0;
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

  function stall(phase: 'offline' | 'interrupted') {
    isStalled = true;
    playerFailureCount = 0;
    retryTimer.set(STALL_RETRY_DELAY_MS);
    events.onPhase(phase);
  }

  function handlePlayerFailure() {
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
    playerHandle = device.player.play(uri, resumeAtMs, {
      onProgress,
      onEnd(outcome) {
        playerHandle = null;
        watchdogTimer.clear();
        if (reachedMs > resumeAtMs) resumeAtMs = rewindPosition(reachedMs);
        if (outcome === 'finished') endPlayback('heard');
        else if (outcome === 'failed') handlePlayerFailure();
        else stall('interrupted');
      },
    });
    onProgress(resumeAtMs);
    events.onPhase('playing');
  }

  async function loadAndPlay() {
    isStalled = false;
    retryTimer.clear();
    try {
      const uri = await source.loadClip(clip);
      if (!isStopped) playFile(uri);
    } catch (error) {
      if (isStopped) return;
      if (error instanceof NetworkError) stall('offline');
      else handlePlayerFailure();
    }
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
