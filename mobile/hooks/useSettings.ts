import { useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { useServices } from '../context/services';
import { showToast } from '../utils/toasts';
import { useAccount } from './useAccount';

export function useSettings() {
  const { settings, conversationStore } = useClientSession();
  const [activeSheet, setActiveSheet] = useState<'signOut' | 'delete' | null>(null);
  const { logger, system } = useServices();

  async function shareLog() {
    const log = await logger.readLog();
    if (!log) return showToast('No errors have been logged on this phone.');
    await system.shareText(`Farhail log, ${Platform.OS} ${Platform.Version}\n${log}`);
  }

  return {
    shareLog,
    account: useAccount(),
    preferences: useStore(settings.state),
    change: settings.change,
    blockedCount: useStore(conversationStore.state, ({ blockedIds }) => blockedIds.length),
    activeSheet,
    setActiveSheet,
  };
}
