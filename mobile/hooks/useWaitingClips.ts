import type { Message } from '@farhail/protocol';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClientSession } from '../context/clientSession';

/** The queue in play order, without the clip that is having its turn. */
export function useWaitingClips(): Message[] {
  const { queue, playback } = useClientSession();
  const currentId = useStore(playback.state, ({ clip, paused }) => (paused ? null : clip?.id));
  return useStore(
    queue.state,
    useShallow(({ begun, waiting }) =>
      (begun ? [begun, ...waiting] : waiting).filter(({ id }) => id !== currentId),
    ),
  );
}
