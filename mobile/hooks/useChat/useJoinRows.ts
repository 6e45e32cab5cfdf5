import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { insertJoinRows, listNewcomers } from '../../utils/chatRows';
import { useConversationSelector } from '../useConversation';
import { useMembers } from '../useMembers';
import type { MessageTimeline } from './useTimeline';

/** Returns the group's members who joined after the user. Empty for a direct chat. */
function useNewcomers(conversationId: string) {
  const { conversationStore, userId } = useClientSession();
  const isGroup = useConversationSelector(conversationId, ({ type }) => type) === 'group';
  const { data: members } = useMembers(conversationId, { enabled: isGroup });
  const blockedIds = useStore(conversationStore.state, (state) => state.blockedIds);
  return useMemo(
    () => (isGroup && members ? listNewcomers(members, userId, blockedIds) : []),
    [isGroup, members, userId, blockedIds],
  );
}

/**
 * Returns `timeline` with rows for the members who joined. Joins come from the member list and have
 * no seq, so they affect no unread count, last message or ranking.
 */
export function useJoinRows(conversationId: string, timeline: MessageTimeline) {
  const { rows: messageRows, hasOldest, startIndex } = timeline;
  const newcomers = useNewcomers(conversationId);
  const rows = useMemo(
    () => insertJoinRows(messageRows, newcomers, hasOldest),
    [messageRows, newcomers, hasOldest],
  );
  const startRow = startIndex === undefined ? undefined : messageRows[startIndex];
  return {
    ...timeline,
    rows,
    startIndex: startRow && rows.findIndex(({ key }) => key === startRow.key),
  };
}

export type ChatTimeline = ReturnType<typeof useJoinRows>;
