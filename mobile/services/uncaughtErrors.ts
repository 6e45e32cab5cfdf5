import type { StoredLogger } from '@farhail/core';

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

/** Logs uncaught errors and unhandled rejections. React Native's own handler runs afterwards. */
export function logUncaughtErrors(logger: StoredLogger): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    logger.error('Uncaught error', { error, isFatal });
    // The default handler ends the process after a fatal error, so the entry is written first.
    void logger.flush().then(() => defaultHandler(error, isFatal));
  });

  // React Native tracks rejections only in development builds.
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => logger.error('Unhandled promise rejection', { error }),
  });
}
