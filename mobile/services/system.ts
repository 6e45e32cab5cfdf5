import type { Device } from '@farhail/core';
import { setStringAsync } from 'expo-clipboard';
import { openSettings } from 'expo-linking';
import { Share } from 'react-native';
import type { SystemTools } from './types';

export function createSystemTools({ triggerHaptic, keepScreenAwake }: Device): SystemTools {
  return {
    triggerHaptic,
    keepScreenAwake,
    openSettings: () => void openSettings(),
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
