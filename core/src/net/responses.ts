import { ErrorResponse, ApiError, type ApiErrorBody } from '@farhail/protocol';
import { parseJson } from '../storage/parseJson';
import { NetworkError, type UnauthorizedReason } from './transport';

/** A binary request also receives its JSON error body as bytes. */
function decodeErrorBody(data: unknown): unknown {
  const isBinary = data instanceof ArrayBuffer || data instanceof Uint8Array;
  return isBinary ? parseJson(new TextDecoder().decode(data)) : data;
}

/** Returns `data` for a 2xx `status`. Throws `ApiError`, or `NetworkError` for a proxy's error page. */
export function parseResponse({ status, data }: { status: number; data: unknown }): unknown {
  if (status >= 200 && status < 300) return data;
  const errorResponse = ErrorResponse.safeParse(decodeErrorBody(data));
  throw errorResponse.success ? ApiError.from(errorResponse.data.error) : new NetworkError();
}

export const isPermanentApiError = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.isPermanent;

export const getUnauthorizedReason = (error: ApiErrorBody): UnauthorizedReason =>
  error.accountDeleted ? 'accountDeleted' : 'refused';

/** Returns the user-facing message for `error`. */
export function getUserErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof NetworkError
    ? error.message
    : 'Something went wrong. Try again.';
}
