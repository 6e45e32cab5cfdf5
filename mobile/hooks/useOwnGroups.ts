import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClientSession } from '../context/clientSession';
import { sortByName, filterByName } from '../utils/lists';

const isGroup = ({ type }: Conversation) => type === 'group';

/** From A to Z, so that no row moves under a finger when a message arrives. */
export function useOwnGroups(query = ''): Conversation[] {
  const conversations = useStore(
    useClientSession().conversationStore.state,
    (state) => state.conversations,
  );
  return sortByName(
    filterByName(conversations.filter(isGroup), getConversationTitle, query),
    getConversationTitle,
  );
}

export const useGroupCounts = () =>
  useStore(
    useClientSession().conversationStore.state,
    useShallow(({ conversations }) => {
      const groups = conversations.filter(isGroup);
      return { total: groups.length, muted: groups.filter(({ muted }) => muted).length };
    }),
  );
