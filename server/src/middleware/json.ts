import { promisify } from 'node:util';
import { KIB, ApiError } from '@farhail/protocol';
import { json, type Request, type Response } from 'express';
import { MAX_BODY_BYTES } from '../limits';

const parseBody = promisify(json({ limit: MAX_BODY_BYTES, inflate: false }));

/** Called by each handler, so that no body is read before the token is checked, and no upload at all. */
export async function readJson(request: Request, response: Response): Promise<unknown> {
  await parseBody(request, response).catch(({ status }: { status?: number }) => {
    throw status === 413
      ? new ApiError('too_large', `A request can be up to ${MAX_BODY_BYTES / KIB} KB.`)
      : new ApiError('invalid', 'The request is not valid JSON.');
  });
  if (request.body === undefined)
    throw new ApiError('invalid', 'The request needs a body of type application/json.');
  return request.body as unknown;
}
