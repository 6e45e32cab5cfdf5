import { CLIP, SECOND } from '@farhail/protocol';
import type { Device, PlaybackHandle } from '../device';
import type { LocalMessage } from '../localMessage';
import { NetworkError } from '../net/transport';
import type { Scheduler } from '../time/scheduler';
import type { ClipSource } from './clipSource';

const MAX_TRIES = 3;
const RETRY_AFTER_MS = 400;
const STALLED_RETRY_MS = 2 * SECOND;
const END_GRACE_MS = 3 * SECOND;
const REWIND_MS = SECOND;

/** `offline` and `interrupted` (as by a phone call) are waited out. */
export type ClipPlaybackPhase = 'loading' | 'playing' | 'offline' | 'interrupted';

export interface ClipPlaybackDependencies {
  device: Device;
  scheduler: Scheduler;
  source: ClipSource;
}

interface TurnEvents {
  onPhase(phase: ClipPlaybackPhase): void;
  onProgress(positionMs: number): void;
  onEnd(outcome: 'heard' | 'unplayable'): void;
}

export type ClipPlayback = ReturnType<typeof startClipPlayback>;

/** One clip's turn at the speaker: loads it, plays it, and sees that it ends one way or the other. */
export function startClipPlayback(
  { device, scheduler, source }: ClipPlaybackDependencies,
  clip: LocalMessage,
  fromMs: number,
  events: TurnEvents,
) {
  const retry = scheduler.createTimer(() => void attempt());
  // Some failures never reach the app as an event. The grace is a second step, so that the player
  // has all of it after the app was suspended.
  const overdue = scheduler.createTimer(() => {
    if (inGrace) return end('unplayable');
    inGrace = true;
    overdue.set(END_GRACE_MS);
  });
  let inGrace = false;
  let resumeAtMs = fromMs;
  let sound: PlaybackHandle | null = null;
  let tries = 0;
  let stalled = false;
  let over = false;

  const rewound = (positionMs: number) => Math.max(0, positionMs - REWIND_MS);

  function stop() {
    over = true;
    retry.clear();
    overdue.clear();
    if (sound) {
      const positionMs = sound.stop();
      events.onProgress(positionMs);
      resumeAtMs = rewound(positionMs);
    }
    sound = null;
    return resumeAtMs;
  }

  function end(outcome: 'heard' | 'unplayable') {
    stop();
    events.onEnd(outcome);
  }

  function stall(phase: 'offline' | 'interrupted') {
    stalled = true;
    tries = 0;
    retry.set(STALLED_RETRY_MS);
    events.onPhase(phase);
  }

  function blameClip() {
    source.distrust(clip);
    if (++tries < MAX_TRIES) retry.set(RETRY_AFTER_MS);
    else end('unplayable');
  }

  function play(uri: string) {
    let reachedMs = -1;
    const onProgress = (positionMs: number) => {
      if (positionMs <= reachedMs) return;
      reachedMs = positionMs;
      inGrace = false;
      overdue.set(Math.max(0, (clip.durationMs ?? CLIP.maxMs) - positionMs));
      events.onProgress(positionMs);
    };
    sound = device.player.play(uri, resumeAtMs, {
      onProgress,
      onEnd(outcome) {
        sound = null;
        overdue.clear();
        if (reachedMs > resumeAtMs) resumeAtMs = rewound(reachedMs);
        if (outcome === 'finished') end('heard');
        else if (outcome === 'failed') blameClip();
        else stall('interrupted');
      },
    });
    onProgress(resumeAtMs);
    events.onPhase('playing');
  }

  async function attempt() {
    stalled = false;
    retry.clear();
    try {
      const uri = await source.locate(clip);
      if (!over) play(uri);
    } catch (error) {
      if (over) return;
      if (error instanceof NetworkError) stall('offline');
      else blameClip();
    }
  }

  void attempt();
  return {
    /** Returns where to go on from: a second before the point reached. */
    stop,
    /** Tries again now if the turn is waiting out the network or an interruption. */
    retryIfStalled() {
      if (stalled) void attempt();
    },
  };
}
