import { QUEUE_LIMIT } from '@farhail/core';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { useGoTo } from './useGoTo';

/** The clips that the queue's limit pushed out, and the way to the first of them. */
export function useSkippedClips() {
  const { queue, conversationStore } = useClientSession();
  const goTo = useGoTo();
  const count = useStore(queue.state, ({ marks }) =>
    Object.values(marks).reduce((sum, { overflowed }) => sum + overflowed, 0),
  );

  function open() {
    const { marks } = queue.state.getState();
    const conversation = conversationStore.state
      .getState()
      .conversations.find(({ id }) => marks[id]?.overflowed);
    if (!conversation) return;
    // They came since Chat was last open, so they are the first unheard ones among the unread.
    const firstUnread = conversation.lastSeq - conversation.unreadCount + 1;
    const runs = marks[conversation.id]?.unheard ?? [];
    const [first = firstUnread] = runs.find(([, last]) => last >= firstUnread) ?? runs.at(-1) ?? [];
    goTo.chat(conversation.id, Math.max(first, firstUnread - QUEUE_LIMIT));
  }

  return { count, open };
}
