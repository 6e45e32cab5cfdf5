import { getUserErrorMessage } from '@farhail/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { useErrorLogger } from './useErrorLogger';

/** Requests the permission and a fresh fix on mount, and then keeps `fix` up to date. */
export function useCurrentFix() {
  const { locationTracker } = useClientSession();
  const logError = useErrorLogger();
  const latestFix = useStore(locationTracker.state, ({ fix }) => fix);
  const {
    mutate: locate,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: () => locationTracker.locate(),
    networkMode: 'always',
    onError: (error) => logError('Position could not be requested', error),
  });

  useEffect(() => locate(), [locate]);
  useEffect(() => (isSuccess ? locationTracker.watch() : undefined), [isSuccess, locationTracker]);

  return {
    fix: isSuccess ? latestFix : null,
    errorMessage: error && getUserErrorMessage(error),
    retry: () => locate(),
  };
}
