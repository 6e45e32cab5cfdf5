import type { Conversation } from '@farhail/protocol';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import type { ChatTimeline } from './useTimeline';

/** A group welcomes the user until they dismiss that, or leave the Chat where they first spoke. */
export function useWelcome(
  conversation: Conversation | undefined,
  { rows, newest, hasOldest }: ChatTimeline,
) {
  const { settings, conversationStore, userId } = useClientSession();
  const dismissed = useStore(settings.state, (preferences) => preferences.dismissedWelcomes);
  const [isNewcomer, setNewcomer] = useState(false);
  const isLoaded = newest === 'ready' || newest === 'refreshing';
  if (conversation?.type !== 'group' || !isLoaded || dismissed.includes(conversation.id))
    return null;

  const reachesJoining = hasOldest || (rows[0]?.message.seq ?? 0) <= conversation.joinedSeq + 1;
  const hasSpoken = rows.some(({ message }) => message.senderId === userId);
  if (reachesJoining && !hasSpoken && !isNewcomer) setNewcomer(true);
  if (!isNewcomer) return null;

  const stillJoined = dismissed.filter((id) => conversationStore.find(id));
  return {
    hasSpoken,
    onDismiss: () => settings.change({ dismissedWelcomes: [...stillJoined, conversation.id] }),
  };
}
