import { logUnexpectedError } from '@farhail/core';
import { useServices } from '../context/services';

/** Returns a function that logs `error`, unless it is an `ApiError` or a `NetworkError`. */
export function useErrorLogger() {
  const { logger } = useServices().client;
  return (message: string, error: unknown) => logUnexpectedError(logger, message, error);
}
