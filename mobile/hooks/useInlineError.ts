import { getUserErrorMessage } from '@farhail/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { showFailure } from '../utils/toasts';
import { useAction } from './useAction';
import { useErrorLogger } from './useErrorLogger';

export type RunAction = (action: () => unknown) => Promise<void>;

/** Keeps a failure for inline display until the next attempt. After unmounting, it is toasted. */
export function useInlineError() {
  const logError = useErrorLogger();
  const [failure, setFailure] = useState<string | null>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const clearFailure = () => setFailure(null);
  const attempt: RunAction = async (action) => {
    clearFailure();
    try {
      await action();
    } catch (error) {
      logError('Action failed', error);
      if (isMounted.current) setFailure(getUserErrorMessage(error));
      else showFailure(error);
    }
  };
  return { attempt, failure, clearFailure };
}

export type Submission = ReturnType<typeof useSubmission>;

/** Sends a form once, however often its button or the keyboard's Go is pressed. */
export function useSubmission(send: () => unknown) {
  const navigation = useNavigation();
  const { attempt, failure, clearFailure } = useInlineError();
  // A form that was sent can still be tapped while its screen slides away.
  const { run, busy } = useAction(() => navigation.isFocused() && attempt(send));
  return { submit: run, busy, failure, clearFailure };
}
