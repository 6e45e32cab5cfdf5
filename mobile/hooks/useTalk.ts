import { useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { useConversation } from './useConversation';

export interface TalkLayout {
  buttonSize: number;
  avatarSize: number;
  bottomPadding: number;
  /** Whether the recording meter and the Cancel target overlap the banner. */
  isCompact: boolean;
}

/** Depends only on the screen height, so that no change of content moves the button. */
function useTalkLayout(): TalkLayout {
  const { top, bottom } = useSafeAreaInsets();
  const height = useSafeAreaFrame().height - top - bottom;
  if (height < 640) return { buttonSize: 128, avatarSize: 40, bottomPadding: 0, isCompact: true };
  if (height < 700) return { buttonSize: 148, avatarSize: 44, bottomPadding: 0, isCompact: true };
  if (height < 750)
    return { buttonSize: 176, avatarSize: 48, bottomPadding: (height - 640) / 4, isCompact: true };
  return {
    buttonSize: 176,
    avatarSize: 56,
    bottomPadding: Math.min(72, (height - 680) / 2),
    isCompact: false,
  };
}

export function useTalk() {
  const { settings, conversationStore } = useClientSession();
  const tunedTo = useStore(settings.state, (preferences) => preferences.tunedTo);
  const [isSwitcherOpen, setSwitcherOpen] = useState(false);
  return {
    /** Undefined when there is none yet, or the user is no longer in it. */
    conversation: useConversation(tunedTo),
    hasConversations: useStore(
      conversationStore.state,
      ({ conversations }) => conversations.length > 0,
    ),
    layout: useTalkLayout(),
    isDriving: useStore(settings.state, (preferences) => preferences.isDriving),
    startDriving: () => settings.change({ isDriving: true }),
    stopDriving: () => settings.change({ isDriving: false }),
    isSwitcherOpen,
    openSwitcher: () => setSwitcherOpen(true),
    closeSwitcher: () => setSwitcherOpen(false),
    selectConversation(conversationId: string) {
      settings.selectConversation(conversationId);
      setSwitcherOpen(false);
    },
  };
}
