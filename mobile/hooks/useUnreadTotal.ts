import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';

/** Unread messages in the conversations that are not muted, perhaps leaving one out. */
export function useUnreadTotal(exceptId?: string): number {
  return useStore(useClientSession().conversationStore.state, ({ conversations }) =>
    conversations
      .filter(({ id, muted }) => !muted && id !== exceptId)
      .reduce((total, { unreadCount }) => total + unreadCount, 0),
  );
}
