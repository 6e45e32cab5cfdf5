import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import type { SystemTools } from './types';

export const system: SystemTools = {
  openSettings: () => void openSettings(),
  buzz: () => void impactAsync(ImpactFeedbackStyle.Heavy),
  async copyText(text) {
    await setStringAsync(text);
  },
};
