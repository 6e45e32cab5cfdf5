import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { Share } from 'react-native';
import type { SystemTools } from './types';

export const system: SystemTools = {
  openSettings: () => void openSettings(),
  buzz: () => void impactAsync(ImpactFeedbackStyle.Heavy),
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
