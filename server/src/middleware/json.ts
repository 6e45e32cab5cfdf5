import { promisify } from 'node:util';
import { KIB, ApiError } from '@farhail/protocol';
import { json, type Request, type Response } from 'express';
import { MAX_BODY_BYTES } from '../limits';

/** Each handler calls its reader, so that no body is read before the token is checked, and no upload at all. */
export function createJsonReader(maxBodyBytes = MAX_BODY_BYTES) {
  const parseBody = promisify(json({ limit: maxBodyBytes, inflate: false }));
  return async (request: Request, response: Response): Promise<unknown> => {
    await parseBody(request, response).catch(({ status }: { status?: number }) => {
      throw status === 413
        ? new ApiError('too_large', `A request can be up to ${maxBodyBytes / KIB} KB.`)
        : new ApiError('invalid', 'The request is not valid JSON.');
    });
    if (request.body === undefined)
      throw new ApiError('invalid', 'The request needs a body of type application/json.');
    return request.body as unknown;
  };
}
