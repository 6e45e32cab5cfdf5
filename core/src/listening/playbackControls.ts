import type { StoreApi } from 'zustand/vanilla';
import type { PlaybackRate, Settings } from '../settings';
import type { PlaybackState } from './playbackState';
import type { Queue } from './queue';
import type { createReplayController } from './replayController';

interface Dependencies {
  queue: Queue;
  settings: Settings;
  state: StoreApi<PlaybackState>;
  replayController: ReturnType<typeof createReplayController>;
  skipCurrentClip: () => void;
  restartPlayer: () => void;
  clearReplay: () => void;
  setQueuePaused: (paused: boolean) => void;
}

/** The playback actions that the user can take. */
export function createPlaybackControls(dependencies: Dependencies) {
  const { queue, settings, state, replayController } = dependencies;
  const { skipCurrentClip, restartPlayer, clearReplay, setQueuePaused } = dependencies;

  return {
    /** Pauses the replay, if there is one, and the queue. */
    pause() {
      replayController.pause(state.getState().paused);
      setQueuePaused(true);
    },

    /** Resumes the replay, and the queue unless it was paused before the replay started. */
    resume() {
      const wasQueuePaused = replayController.getReplay()?.pause?.wasQueuePaused ?? false;
      replayController.resume();
      setQueuePaused(wasQueuePaused);
    },

    /** Sets the rate of clips that had to wait. The playing clip continues at the new rate. */
    setRate(playbackRate: PlaybackRate) {
      if (playbackRate === settings.state.getState().playbackRate) return;
      settings.change({ playbackRate });
      restartPlayer();
    },

    /** Plays `clip` from its start. The queue resumes afterwards. */
    replay: replayController.playAgain,
    replayLast: () => replayController.playAgain(state.getState().last),

    /** Plays an unheard clip ahead of the queue, even a paused one, and then removes it from there. */
    playNow: replayController.playNow,

    /** Ends the current clip and continues with the next. */
    skip: skipCurrentClip,

    /** Like `skip`, but a replay does not continue with its next clip. */
    stop() {
      replayController.endAfterCurrentClip();
      skipCurrentClip();
    },

    skipAll() {
      replayController.clear();
      queue.skipAll();
    },

    /** Skips every queued clip but the newest, which plays even if the queue is paused. */
    skipToNewest() {
      const clip = queue.getNewestClip();
      if (!clip) return;
      queue.skipAllExcept(clip.id);
      if (state.getState().paused) replayController.playNow(clip);
      else clearReplay();
    },
  };
}
