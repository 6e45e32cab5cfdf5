import { useState } from 'react';
import { showFailure } from '../utils/toasts';
import { useErrorLogger } from './useErrorLogger';

/**
 * Passes every toggle to `onChange`, also while an earlier one is pending. `isOn` is the latest
 * choice until the promise from `onChange` settles, and `value` afterwards. A rejection is toasted.
 */
export function useOptimisticToggle(value: boolean, onChange: (value: boolean) => unknown) {
  const logError = useErrorLogger();
  const [pendingChoice, setPendingChoice] = useState<{ isOn: boolean } | null>(null);
  const isOn = pendingChoice?.isOn ?? value;

  function toggle() {
    const choice = { isOn: !isOn };
    const result = onChange(choice.isOn);
    if (!(result instanceof Promise)) return setPendingChoice(null);
    setPendingChoice(choice);
    void result
      .catch((error: unknown) => {
        logError('Toggle failed', error);
        showFailure(error);
      })
      .finally(() => setPendingChoice((latest) => (latest === choice ? null : latest)));
  }

  return { isOn, toggle };
}
