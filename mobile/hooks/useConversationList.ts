import { titleOf } from '@farhail/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useRadio } from '../context/radio';
import { named } from '../utils/lists';
import { useGoTo } from './useGoTo';
import { useServerNow } from './useServerNow';

export function useConversationList() {
  const all = useStore(useRadio().directory.state, ({ conversations }) => conversations);
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  return {
    conversations: named(all, titleOf, query ?? ''),
    hasAny: all.length > 0,
    query,
    setQuery,
    now: useServerNow(),
    goTo: useGoTo(),
  };
}
