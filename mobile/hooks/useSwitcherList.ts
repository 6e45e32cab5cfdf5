import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { filterByName } from '../utils/lists';

const MIN_SEARCHABLE_COUNT = 8;

/** Conversations with messages rank first, then empty groups, then empty direct chats. */
function getRank({ lastMessage, type }: Conversation): number {
  if (lastMessage) return 0;
  return type === 'group' ? 1 : 2;
}

export function useSwitcherList() {
  const { conversations } = useStore(useClientSession().conversationStore.state);
  const [query, setQuery] = useState('');
  // Fixed while the switcher is open, so that no row moves from under a finger.
  const [indexById] = useState(() => {
    const ranked = [...conversations].sort((a, b) => getRank(a) - getRank(b));
    return new Map(ranked.map(({ id }, index) => [id, index]));
  });
  const getIndex = ({ id }: Conversation) => indexById.get(id) ?? indexById.size;
  const sorted = [...conversations].sort((a, b) => getIndex(a) - getIndex(b));

  return {
    conversations: filterByName(sorted, getConversationTitle, query),
    isSearchable: indexById.size >= MIN_SEARCHABLE_COUNT,
    query,
    setQuery,
  };
}
