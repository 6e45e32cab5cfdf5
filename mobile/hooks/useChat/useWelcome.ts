import { DAY, type Conversation } from '@farhail/protocol';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import type { MessageTimeline } from './useTimeline';

const NEW_MEMBER_PERIOD_MS = 7 * DAY;

/** Whether the user is a new member of a public group, or the only member of any group. */
function isEligibleForWelcome(
  { memberCount, isPublic, role, joinedAt }: Conversation,
  now: number,
) {
  if (memberCount === 1) return true;
  return isPublic && role !== 'owner' && now - Date.parse(joinedAt) < NEW_MEMBER_PERIOD_MS;
}

/** A group welcomes the user until they dismiss that, or leave the Chat where they first spoke. */
export function useWelcome(
  conversation: Conversation | undefined,
  { rows, newest, hasOldest }: MessageTimeline,
) {
  const { settings, conversationStore, scheduler, userId } = useClientSession();
  const dismissedIds = useStore(settings.state, (preferences) => preferences.dismissedWelcomes);
  const [isNewcomer, setNewcomer] = useState(false);
  const isLoaded = newest === 'ready' || newest === 'refreshing';
  if (conversation?.type !== 'group' || !isLoaded || dismissedIds.includes(conversation.id))
    return null;
  if (!isEligibleForWelcome(conversation, scheduler.serverNow())) return null;

  const hasHistorySinceJoin =
    hasOldest || (rows[0]?.message.seq ?? 0) <= conversation.joinedSeq + 1;
  const hasSpoken = rows.some(({ message }) => message.senderId === userId);
  if (hasHistorySinceJoin && !hasSpoken && !isNewcomer) setNewcomer(true);
  if (!isNewcomer) return null;

  const currentDismissedIds = dismissedIds.filter((id) => conversationStore.find(id));
  return {
    hasSpoken,
    onDismiss: () =>
      settings.change({ dismissedWelcomes: [...currentDismissedIds, conversation.id] }),
  };
}
