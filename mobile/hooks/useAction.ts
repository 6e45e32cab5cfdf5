import { useRef, useState } from 'react';
import { showFailure } from '../utils/toasts';
import { useErrorLogger } from './useErrorLogger';

/** Runs `action` one call at a time. `busy` is true while it is pending, and `onFailure` gets a rejection. */
export function useAction<Args extends unknown[]>(
  action: ((...args: Args) => unknown) | undefined,
  onFailure: (error: unknown) => void = showFailure,
) {
  const logError = useErrorLogger();
  const [busy, setBusy] = useState(false);
  // The second tap of a double tap can come before the render that `busy` causes.
  const running = useRef(false);

  function handleFailure(error: unknown) {
    logError('Action failed', error);
    onFailure(error);
  }

  function run(...args: Args) {
    if (running.current) return;
    const result = action?.(...args);
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.catch(handleFailure).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return { run, busy };
}
