import type { LocalMessage, PlaybackState } from '@farhail/core';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { getCurrentClip } from '../utils/playbackLabels';
import { getRowKey } from '../utils/timelineRows';

/** Null unless the clip is the current one. */
export type ClipPhase = PlaybackState['phase'] | 'paused' | null;

/** Returns the phase of `message`, and what a tap on it does. `play` starts it. */
export function useClipControl(message: LocalMessage, play: () => void) {
  const { playback } = useClientSession();
  const phase = useStore(playback.state, (state): ClipPhase => {
    const clip = getCurrentClip(state);
    if (!clip || getRowKey(clip) !== getRowKey(message)) return null;
    return state.isReplayPaused ? 'paused' : state.phase;
  });
  if (phase === null) return { phase, actionLabel: 'Play', onPress: play };
  if (phase === 'paused') return { phase, actionLabel: 'Resume', onPress: playback.resume };
  return { phase, actionLabel: 'Stop', onPress: playback.stop };
}
