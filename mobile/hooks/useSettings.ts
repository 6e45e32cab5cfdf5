import { useState } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { useAccount } from './useAccount';

export function useSettings() {
  const { settings, conversationStore } = useClientSession();
  const [question, ask] = useState<'signOut' | 'delete' | null>(null);
  return {
    account: useAccount(),
    preferences: useStore(settings.state),
    change: settings.change,
    blockedCount: useStore(conversationStore.state, ({ blockedIds }) => blockedIds.length),
    question,
    ask,
  };
}
