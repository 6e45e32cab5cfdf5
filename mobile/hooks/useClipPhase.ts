import type { LocalMessage, PlaybackState } from '@farhail/core';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { currentClip } from '../utils/listeningWords';
import { keyOf } from '../utils/timelineRows';

/** What is happening to a clip while it has its turn, and null at any other time. */
export const useClipPhase = (message: LocalMessage): PlaybackState['phase'] | null =>
  useStore(useClientSession().playback.state, (state) => {
    const clip = currentClip(state);
    return clip && keyOf(clip) === keyOf(message) ? state.phase : null;
  });
