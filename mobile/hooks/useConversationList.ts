import { titleOf } from '@farhail/core';
import { foldForSearch } from '@farhail/protocol';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useRadio } from '../context/radio';
import { useGoTo } from './useGoTo';
import { useServerNow } from './useServerNow';

export function useConversationList() {
  const all = useStore(useRadio().directory.state, ({ conversations }) => conversations);
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const wanted = foldForSearch(query ?? '');
  const conversations = useMemo(
    () => (wanted ? all.filter((one) => foldForSearch(titleOf(one)).includes(wanted)) : all),
    [all, wanted],
  );
  return {
    conversations,
    hasAny: all.length > 0,
    query,
    setQuery,
    now: useServerNow(),
    goTo: useGoTo(),
  };
}
