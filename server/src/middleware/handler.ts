import { ApiError, Id } from '@farhail/protocol';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { parseBearerToken, requirePrincipal, type Principal } from '../domain/sessions';
import type { Rate } from '../limits';
import type { Services } from '../services';
import { getClientAddress } from './clientAddress';
import { createJsonReader } from './json';
import { parse } from './parse';

export type Handler = (request: Request, response: Response, services: Services) => Promise<void>;

export const IdParams = z.object({ id: Id });

interface Schemas<Params, Query, Body> {
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
}

type Action<Input> = (input: Input, services: Services) => Promise<unknown>;

function sendResult(response: Response, result: unknown) {
  response.set('Cache-Control', 'no-store');
  if (result === undefined) response.status(204).end();
  else response.json(result);
}

/** An authenticated route. The result of `action` is the response body; its error, the error body. */
export function createAuthenticatedHandler<Params = undefined, Query = undefined, Body = undefined>(
  schemas: Schemas<Params, Query, Body> & { rate?: Rate; maxBodyBytes?: number },
  action: Action<{ params: Params; query: Query; body: Body; principal: Principal }>,
): Handler {
  const readJson = createJsonReader(schemas.maxBodyBytes);
  return async (request, response, services) => {
    const token = parseBearerToken(request.headers.authorization);
    const principal = await requirePrincipal(services.db, token);
    await services.limiter.consumeQuota(schemas.rate ?? 'requests', principal.userId);
    const params = (schemas.params && parse(schemas.params, request.params)) as Params;
    const query = (schemas.query && parse(schemas.query, request.query)) as Query;
    const body = (schemas.body && parse(schemas.body, await readJson(request, response))) as Body;
    try {
      sendResult(response, await action({ params, query, body, principal }, services));
    } catch (error) {
      // The session ended during the action. `requirePrincipal` throws the error that says why.
      if (error instanceof ApiError && error.code === 'unauthorized')
        await requirePrincipal(services.db, token);
      throw error;
    }
  };
}

/** A route that needs no token, and so is limited by the caller's network address. */
export function createPublicHandler<Body>(
  schemas: { body: z.ZodType<Body>; rate: Rate },
  action: Action<{ body: Body; clientAddress: string }>,
): Handler {
  const readJson = createJsonReader();
  return async (request, response, services) => {
    const clientAddress = getClientAddress(request);
    await services.limiter.consumeQuota(schemas.rate, clientAddress);
    const body = parse(schemas.body, await readJson(request, response));
    sendResult(response, await action({ body, clientAddress }, services));
  };
}
