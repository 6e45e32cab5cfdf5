import type { Disposer, Logger } from '@farhail/core';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Each owner gets its own tag, and the library disables auto-lock while any tag is active. */
export function createKeepScreenAwake(logger: Logger): () => Disposer {
  let ownerCount = 0;
  // On Android both calls reject while the app has no activity.
  const logFailure = (error: unknown) => logger.warn('Keep-awake call failed', { error });

  return () => {
    const tag = `farhail-${++ownerCount}`;
    activateKeepAwakeAsync(tag).catch(logFailure);
    return () => void deactivateKeepAwake(tag).catch(logFailure);
  };
}
