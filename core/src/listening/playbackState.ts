import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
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

const INITIAL_PLAYBACK_STATE: PlaybackState = {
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

/** `reserved`: a clip is about to start. `busy`: a clip, a video or a recording has the audio. */
export type SpeakerStatus = 'free' | 'reserved' | 'busy';

export function createPlaybackStores() {
  const state = createStore(() => INITIAL_PLAYBACK_STATE);
  // A separate store, so that a position update re-renders only the waveform.
  const progress = createStore(() => ({ positionMs: 0 }));
  const speaker = createStore<{ status: SpeakerStatus }>(() => ({ status: 'free' }));
  let publishedItem: PlaybackItem | null = null;

  /** Makes `item` current. Subscribers are notified only if a field has changed. */
  function publishItem(item: PlaybackItem | null, patch: Partial<PlaybackState>) {
    const previousState = state.getState();
    const nextState = { ...previousState, ...patch, clip: item?.clip ?? null };
    if (item !== publishedItem) progress.setState({ positionMs: item?.fromMs ?? 0 });
    publishedItem = item;
    if (!shallow(previousState, nextState)) state.setState(nextState);
  }

  return { state, progress, speaker, publishItem };
}
