import { useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { useConversation } from './useConversation';

export interface Fit {
  button: number;
  face: number;
  /** The room under the button's caption. */
  foot: number;
  /** Whether a hold's pills need the banner's place. */
  isCramped: boolean;
}

/** Sizes follow the phone's height alone, so nothing that comes and goes can move the button. */
function useFit(): Fit {
  const { top, bottom } = useSafeAreaInsets();
  const height = useSafeAreaFrame().height - top - bottom;
  if (height < 640) return { button: 128, face: 40, foot: 0, isCramped: true };
  if (height < 700) return { button: 148, face: 44, foot: 0, isCramped: true };
  if (height < 750) return { button: 176, face: 48, foot: (height - 640) / 4, isCramped: true };
  return { button: 176, face: 56, foot: Math.min(72, (height - 680) / 2), isCramped: false };
}

export function useTalk() {
  const { settings, conversationStore } = useClientSession();
  const tunedTo = useStore(settings.state, (preferences) => preferences.tunedTo);
  const [isSwitching, setSwitching] = useState(false);
  return {
    /** Undefined when there is none yet, or the user is no longer in it. */
    conversation: useConversation(tunedTo),
    hasAny: useStore(conversationStore.state, ({ conversations }) => conversations.length > 0),
    fit: useFit(),
    isDriving: useStore(settings.state, (preferences) => preferences.isDriving),
    startDriving: () => settings.change({ isDriving: true }),
    stopDriving: () => settings.change({ isDriving: false }),
    isSwitching,
    openSwitcher: () => setSwitching(true),
    closeSwitcher: () => setSwitching(false),
    switchTo(conversationId: string) {
      settings.selectConversation(conversationId);
      setSwitching(false);
    },
  };
}
