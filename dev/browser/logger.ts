import {
  createStoredLogger,
  systemClock,
  type KeyValueStore,
  type StoredLogger,
} from '@farhail/core';

/** The phone's stored log. Errors also go to the browser's console, unredacted. */
export function createBrowserLogger(storage: KeyValueStore): StoredLogger {
  const storedLogger = createStoredLogger({ storage, clock: systemClock });
  return {
    ...storedLogger,
    error(message, context) {
      console.error(message, context);
      storedLogger.error(message, context);
    },
  };
}
