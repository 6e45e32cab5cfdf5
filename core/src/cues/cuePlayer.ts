import type { Disposer, ToneName } from '../device';
import type { Playback } from '../listening/playback';
import type { Settings } from '../settings';
import { startCuePlayback, type CuePlaybackDependencies } from './cuePlayback';

/** `dropped`: it never started. `cut`: a clip, a video or a press stopped it. */
export type CueOutcome = 'spoken' | 'notSpoken' | 'cut' | 'dropped';

/** A tone or a spoken phrase that reports an event. */
export interface AudioCue {
  /** A cue replaces the pending one with the same key. */
  key: string;
  /** With `getSpeech`, this is the fallback. */
  tone: ToneName;
  /** Called when the cue starts. Ignored for a cue that is enqueued outside driving mode. */
  getSpeech?: () => string;
  /** Called when the cue starts. False drops it. */
  isRelevant?: () => boolean;
  onEnd?: (outcome: CueOutcome) => void;
}

export type CuePlayer = ReturnType<typeof createCuePlayer>;

export interface CuePlayerDependencies extends CuePlaybackDependencies {
  settings: Settings;
  playback: Playback;
}

/** Plays cues one at a time, in order. A tone needs a free speaker; speech may precede a clip. */
export function createCuePlayer(dependencies: CuePlayerDependencies) {
  const { device, settings, playback } = dependencies;
  const pendingCues = new Map<string, AudioCue>();
  let active: { cue: AudioCue; stop: Disposer } | null = null;

  function canUseSpeaker(cue: AudioCue): boolean {
    const { status } = playback.speaker.getState();
    return status === 'free' || (status === 'reserved' && cue.getSpeech !== undefined);
  }

  function startCue(cue: AudioCue) {
    const { playsTones, autoPlayLocked } = settings.state.getState();
    const playsInBackground = autoPlayLocked && !playback.state.getState().paused;
    const isSoundAllowed = playsInBackground || device.lifecycle.isVisible();
    const text = cue.getSpeech?.();
    // The fallback tone belongs to driving mode, so the switch does not apply to it.
    const tone = playsTones || cue.tone === 'speechFailed' ? cue.tone : undefined;
    if (!isSoundAllowed || !(text || tone) || cue.isRelevant?.() === false) {
      cue.onEnd?.('dropped');
      return;
    }
    const stop = startCuePlayback(dependencies, { text, tone }, (wasSpoken) => {
      active = null;
      cue.onEnd?.(wasSpoken ? 'spoken' : 'notSpoken');
      reconcileState();
    });
    active = { cue, stop };
  }

  function stopActiveCue() {
    active?.stop();
    active = null;
  }

  function reconcileState() {
    const activeCue = active?.cue;
    if (activeCue && !canUseSpeaker(activeCue)) {
      stopActiveCue();
      activeCue.onEnd?.('cut');
    }
    while (!active) {
      const cue = [...pendingCues.values()].find(canUseSpeaker);
      if (!cue) return;
      pendingCues.delete(cue.key);
      startCue(cue);
    }
  }

  playback.speaker.subscribe(reconcileState);

  return {
    enqueueCue(cue: AudioCue) {
      const { isDriving } = settings.state.getState();
      pendingCues.set(cue.key, isDriving ? cue : { ...cue, getSpeech: undefined });
      reconcileState();
    },

    /** Removes the cue with `key` without calling its `onEnd`. Starts no other cue. */
    cancelCue(key: string) {
      pendingCues.delete(key);
      if (active?.cue.key === key) stopActiveCue();
    },
  };
}
