import { ApiError } from '@farhail/protocol';
import type { Logger } from '../device';
import { NetworkError } from '../net/transport';

/** Returns whether `error` is one of the two failures that any request can have. */
export const isRequestError = (error: unknown): error is ApiError | NetworkError =>
  error instanceof ApiError || error instanceof NetworkError;

/** The caller shows or retries a request error, so only one with a `cause` is logged, as a warning. */
export function logUnexpectedError(logger: Logger, message: string, error: unknown): void {
  if (!isRequestError(error)) logger.error(message, { error });
  else if (error.cause) logger.warn(message, { error });
}
