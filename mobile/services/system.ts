import type { Device } from '@farhail/core';
import { setStringAsync } from 'expo-clipboard';
import { addEventListener, getInitialURL, openSettings } from 'expo-linking';
import { Share } from 'react-native';
import { getDeviceName } from './deviceName';
import type { SystemTools } from './types';

export function createSystemTools({ triggerHaptic, keepScreenAwake, logger }: Device): SystemTools {
  return {
    deviceName: getDeviceName(),
    triggerHaptic,
    keepScreenAwake,
    openSettings: () => void openSettings(),
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    subscribeToLinks(listener) {
      getInitialURL().then(
        (url) => url && listener(url),
        (error: unknown) => logger.error('Launch URL could not be read', { error }),
      );
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
