// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import { requireHttpsUrl } from './services/serverUrl';

/** expo-task-manager declares background fetch for every app, and location updates do not need it. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    const modes = plist.modResults.UIBackgroundModes as string[];
    plist.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plist;
  });

/** Takes app.json, and stops a build that could not reach its server safely. */
export default function releaseConfig({ config }: ConfigContext): ExpoConfig {
  requireHttpsUrl(process.env.EXPO_PUBLIC_SERVER_URL);
  return withoutBackgroundFetch(config as ExpoConfig);
}
