import type { Conversation, Notice } from '@farhail/protocol';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClientSession } from '../context/clientSession';

type ConversationWithNotice = Conversation & { notice: Notice };

const hasNotice = (conversation: Conversation): conversation is ConversationWithNotice =>
  conversation.notice !== null;

/** Returns the conversations with the newest missed call and with the newest other notice. */
export function useLatestNotices(): ConversationWithNotice[] {
  return useStore(
    useClientSession().conversationStore.state,
    useShallow(({ conversations }) => {
      const newestFirst = conversations
        .filter(hasNotice)
        .sort((a, b) => Date.parse(b.notice.at) - Date.parse(a.notice.at));
      const missedCall = newestFirst.find(({ notice }) => notice.kind === 'missedCall');
      const otherNotice = newestFirst.find(({ notice }) => notice.kind !== 'missedCall');
      return [missedCall, otherNotice].filter((conversation) => conversation !== undefined);
    }),
  );
}
