import { getUserErrorMessage } from '@farhail/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from './useAction';

export type Attempt = (action: () => unknown) => Promise<void>;

/** For failures that stay beside their control, until the next attempt, and are not toasted. */
export function useAttempt() {
  const [failure, setFailure] = useState<string | null>(null);
  const attempt: Attempt = async (action) => {
    setFailure(null);
    try {
      await action();
    } catch (error) {
      setFailure(getUserErrorMessage(error));
    }
  };
  return { attempt, failure };
}

export type Submission = ReturnType<typeof useSubmission>;

/** Sends a form once, however often its button or the keyboard's Go is pressed. */
export function useSubmission(send: () => unknown) {
  const navigation = useNavigation();
  const { attempt, failure } = useAttempt();
  // A form that was sent can still be tapped while its screen slides away.
  const { run, busy } = useAction(() => navigation.isFocused() && attempt(send));
  return { submit: run, busy, failure };
}
