import { listQueuedClips } from '@farhail/core';
import type { Message } from '@farhail/protocol';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClientSession } from '../context/clientSession';
import { getCurrentClip } from '../utils/playbackLabels';

/** The queue in play order, without the current clip. */
export function useWaitingClips(): Message[] {
  const { queue, playback } = useClientSession();
  const currentId = useStore(playback.state, (state) => getCurrentClip(state)?.id);
  return useStore(
    queue.state,
    useShallow((state) => listQueuedClips(state).filter(({ id }) => id !== currentId)),
  );
}
