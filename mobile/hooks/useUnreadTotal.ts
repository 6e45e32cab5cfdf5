import { useStore } from 'zustand';
import { useRadio } from '../context/radio';

/** Unread messages in the conversations that are not muted, perhaps leaving one out. */
export function useUnreadTotal(exceptId?: string): number {
  return useStore(useRadio().directory.state, ({ conversations }) =>
    conversations
      .filter(({ id, muted }) => !muted && id !== exceptId)
      .reduce((total, { unreadCount }) => total + unreadCount, 0),
  );
}
