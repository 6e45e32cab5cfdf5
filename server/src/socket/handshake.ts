import type { IncomingMessage } from 'node:http';
import { ApiError } from '@farhail/protocol';
import { parseBearerToken, requirePrincipal } from '../domain/sessions';
import { toErrorBody } from '../errors';
import type { Services } from '../services';
import type { ClientSocket } from './io';

/** React Native sends an Origin too, but only a phone can set the bearer header on a WebSocket. */
export const isAllowedOrigin = (
  { headers: { origin, authorization } }: IncomingMessage,
  allowedOrigins: string[],
) => !origin || Boolean(parseBearerToken(authorization)) || allowedOrigins.includes(origin);

async function authenticateSocket(
  socket: ClientSocket,
  { db, limiter, limits, connections, tasks }: Services,
) {
  const { headers, auth } = socket.handshake;
  const principal = await requirePrincipal(
    db,
    parseBearerToken(headers.authorization) ?? auth.token,
  );
  await limiter.consumeQuota('connections', principal.userId);
  if (connections.getByUser(principal.userId).length >= limits.socketsPerAccount)
    throw new ApiError(
      'limit_reached',
      `An account can be connected from up to ${limits.socketsPerAccount} phones.`,
    );
  tasks.throwIfStopping();
  socket.data = principal;
}

/** A rejection reaches the client as `connect_error`, with the error body as its `data`. */
export const checkHandshake =
  (services: Services) => (socket: ClientSocket, next: (error?: Error) => void) => {
    authenticateSocket(socket, services).then(
      () => next(),
      (error) => {
        const errorBody = toErrorBody(error, services.log);
        next(Object.assign(new Error(errorBody.message), { data: errorBody }));
      },
    );
  };
