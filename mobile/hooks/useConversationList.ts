import { getConversationTitle } from '@farhail/core';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { filterByName } from '../utils/lists';
import { useBackButton } from './useBackButton';
import { useAppNavigation } from './useAppNavigation';
import { useServerNow } from './useServerNow';

export function useConversationList() {
  const all = useStore(
    useClientSession().conversationStore.state,
    ({ conversations }) => conversations,
  );
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  useBackButton(useIsFocused() && query !== null, () => setQuery(null));
  return {
    conversations: filterByName(all, getConversationTitle, query ?? ''),
    hasAny: all.length > 0,
    query,
    setQuery,
    now: useServerNow(),
    navigateTo: useAppNavigation(),
  };
}
