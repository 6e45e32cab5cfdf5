import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { useAppNavigation } from './useAppNavigation';

/** Counts the clips that the queue's limit skipped. `open` shows Chat at the first of them. */
export function useSkippedClips() {
  const { queue, conversationStore } = useClientSession();
  const navigateTo = useAppNavigation();
  const count = useStore(queue.state, ({ cursorStates }) =>
    Object.values(cursorStates).reduce((sum, { overflowed }) => sum + overflowed, 0),
  );

  function open() {
    const { cursorStates } = queue.state.getState();
    const conversation = conversationStore.state
      .getState()
      .conversations.find(({ id }) => cursorStates[id]?.overflowed);
    if (conversation)
      navigateTo.chat(conversation.id, cursorStates[conversation.id]?.firstSkippedSeq);
  }

  return { count, open };
}
