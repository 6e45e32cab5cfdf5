import { ApiError } from '@farhail/protocol';
import type { Logger } from '../device';
import { NetworkError } from '../net/transport';

/** Returns whether `error` is one of the two failures that any request can have. */
export const isRequestError = (error: unknown): error is ApiError | NetworkError =>
  error instanceof ApiError || error instanceof NetworkError;

/** Logs `error` unless it is a request error, which the caller shows or retries, with no `cause`. */
export function logUnexpectedError(logger: Logger, message: string, error: unknown): void {
  if (!isRequestError(error) || error.cause) logger.error(message, { error });
}
