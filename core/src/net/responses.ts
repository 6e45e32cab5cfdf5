import { ErrorResponse, ApiError, type ApiErrorBody } from '@farhail/protocol';
import { NetworkError, type UnauthorizedReason } from './transport';

/** A reply's data, or the reason there is none. A proxy's error page counts as no answer. */
export function parseResponse({ status, data }: { status: number; data: unknown }): unknown {
  if (status >= 200 && status < 300) return data;
  const reply = ErrorResponse.safeParse(data);
  throw reply.success ? ApiError.from(reply.data.error) : new NetworkError();
}

export const isPermanentApiError = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.isPermanent;

export const getUnauthorizedReason = (error: ApiErrorBody): UnauthorizedReason =>
  error.accountDeleted ? 'accountDeleted' : 'refused';

/** What to tell the user about a failure. */
export function getUserErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof NetworkError
    ? error.message
    : 'Something went wrong. Try again.';
}
