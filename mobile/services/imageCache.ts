import type { Client, Logger } from '@farhail/core';
import { Image } from 'expo-image';

/**
 * Clears expo-image's caches, which the client cannot reach, after a sign-out and after a photo or
 * video is deleted. A deletion has no URLs, and expo-image cannot remove a single entry.
 */
export function manageImageCache(client: Client, logger: Logger): void {
  function clearCaches() {
    Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]).catch((error: unknown) =>
      logger.error('Clearing the image cache failed', { error }),
    );
  }

  client.state.subscribe((current, previous) => {
    if (previous.phase === 'signedIn' && current.phase === 'signedOut') clearCaches();
    if (previous.phase === 'signedIn' || current.phase !== 'signedIn') return;
    current.session.sessionEvents.on('messagesDeleted', ({ hasImages }) => {
      if (hasImages) clearCaches();
    });
  });
}
