import { useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRadio } from '../context/radio';
import { useConversation } from './useConversation';

/** Sizes for the phone's height. `isCramped` means that a hold's pills must cover the banner. */
const FITS = {
  small: { button: 124, face: 40, foot: 0, isCramped: true },
  medium: { button: 176, face: 48, foot: 4, isCramped: true },
  large: { button: 176, face: 56, foot: 24, isCramped: false },
};
export type Fit = (typeof FITS)[keyof typeof FITS];

// It depends on the phone alone, so nothing that comes and goes on the screen can move the button.
function useFit(): Fit {
  const { top, bottom } = useSafeAreaInsets();
  const height = useSafeAreaFrame().height - top - bottom;
  if (height < 640) return FITS.small;
  return height < 820 ? FITS.medium : FITS.large;
}

export function useTalk() {
  const { settings, directory } = useRadio();
  const tunedTo = useStore(settings.state, (preferences) => preferences.tunedTo);
  const [isSwitching, setSwitching] = useState(false);
  return {
    /** Undefined when there is none yet, or the user is no longer in it. */
    conversation: useConversation(tunedTo),
    hasAny: useStore(directory.state, ({ conversations }) => conversations.length > 0),
    fit: useFit(),
    isSwitching,
    openSwitcher: () => setSwitching(true),
    closeSwitcher: () => setSwitching(false),
    switchTo(conversationId: string) {
      settings.tuneTo(conversationId);
      setSwitching(false);
    },
  };
}
