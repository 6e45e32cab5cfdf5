import type { LocalMessage } from '../localMessage';
import type { ClipPlaybackPhase } from './clipPlayback';

export interface PlaybackState {
  /** The current clip: the replay if there is one, otherwise the head of the queue. */
  clip: LocalMessage | null;
  /** Whether the user started `clip`, as opposed to the queue. */
  isReplay: boolean;
  /** False for a replay of a clip that has already played. */
  isFirstListen: boolean;
  /** `idle` while there is no clip, or a pause or a lock keeps it from playing. */
  phase: ClipPlaybackPhase | 'idle';
  /** Whether the user paused the queue. A replay that starts afterwards plays. Not persisted. */
  paused: boolean;
  isReplayPaused: boolean;
  /** What "Replay last" plays. */
  last: LocalMessage | null;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  clip: null,
  isReplay: false,
  isFirstListen: true,
  phase: 'idle',
  paused: false,
  isReplayPaused: false,
  last: null,
};

export interface PlaybackItem {
  clip: LocalMessage;
  fromMs: number;
  /** True once the player has reported a position above 0, even if a rewind has reset it since. */
  hasProgressed?: boolean;
}

/** Resolves with the clip to play after `clip`, or null. Must not reject. */
export type FindNextClip = (clip: LocalMessage) => Promise<LocalMessage | null>;

/** Playback that the user started. The queue waits until it ends. */
export interface Replay {
  item: PlaybackItem;
  /** Whether it replaces the clip's playback from the queue, as opposed to repeating it. */
  isFirstListen: boolean;
  findNextClip?: FindNextClip;
  /** `item` has ended, and `findNextClip` is pending. */
  isAdvancing?: boolean;
  /** Set while it is paused. Resuming restores `wasQueuePaused`. */
  pause?: { wasQueuePaused: boolean };
}
