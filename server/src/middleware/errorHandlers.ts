import { ERROR_STATUS, ApiError, SECOND, type ErrorResponse } from '@farhail/protocol';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { toErrorBody } from '../errors';

export const handleUnknownRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'There is nothing at this address.');
};

export const handleError: ErrorRequestHandler = (thrown: unknown, request, response, _next) => {
  // The router throws this for a path with invalid percent-encoding.
  const error =
    thrown instanceof URIError ? new ApiError('invalid', 'The address is not valid.') : thrown;
  const errorBody = toErrorBody(error, request.log);
  if (response.headersSent) return void response.destroy();
  if (errorBody.retryAfterMs)
    response.set('Retry-After', String(Math.ceil(errorBody.retryAfterMs / SECOND)));
  response.status(ERROR_STATUS[errorBody.code]).json({ error: errorBody } satisfies ErrorResponse);
};
