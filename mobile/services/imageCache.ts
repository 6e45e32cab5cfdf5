import type { Client, Logger } from '@farhail/core';
import { Image } from 'expo-image';

/** expo-image caches an account's photos and avatars outside the directories that the client erases. */
export function clearImageCacheOnSignOut(client: Client, logger: Logger): void {
  client.state.subscribe((current, previous) => {
    if (previous.phase !== 'signedIn' || current.phase !== 'signedOut') return;
    Image.clearDiskCache().catch((error: unknown) =>
      logger.error('Clearing the image cache failed', { error }),
    );
  });
}
