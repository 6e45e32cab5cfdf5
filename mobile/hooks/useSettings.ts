import { useState } from 'react';
import { useStore } from 'zustand';
import { useRadio } from '../context/radio';
import { useAccount } from './useAccount';

export function useSettings() {
  const { settings, directory } = useRadio();
  const [question, ask] = useState<'signOut' | 'delete' | null>(null);
  return {
    account: useAccount(),
    preferences: useStore(settings.state),
    change: settings.change,
    blockedCount: useStore(directory.state, ({ blockedIds }) => blockedIds.length),
    question,
    ask,
  };
}
