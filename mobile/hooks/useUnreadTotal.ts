import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { getBadgeCount } from '../utils/badgeCount';

/** Returns the sum of the badge counts of all unmuted conversations except `exceptId`. */
export function useUnreadTotal(exceptId?: string): number {
  return useStore(useClientSession().conversationStore.state, ({ conversations }) =>
    conversations
      .filter(({ id, muted }) => !muted && id !== exceptId)
      .reduce((total, conversation) => total + getBadgeCount(conversation), 0),
  );
}
