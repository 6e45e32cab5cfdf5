import type { IncomingMessage } from 'node:http';
import { ApiError } from '@farhail/protocol';
import { parseBearerToken, requirePrincipal } from '../domain/sessions';
import { toErrorBody } from '../errors';
import type { Services } from '../services';
import type { ClientSocket } from './io';

/** React Native sends an Origin too, but only a phone can set the bearer header on a WebSocket. */
export const isAllowedOrigin = (
  { headers: { origin, authorization } }: IncomingMessage,
  allowed: string[],
) => !origin || Boolean(parseBearerToken(authorization)) || allowed.includes(origin);

async function identify(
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
  tasks.refuseIfStopping();
  socket.data = principal;
}

/** A refusal reaches the phone as `connect_error`, with the Problem as its `data`. */
export const checkHandshake =
  (services: Services) => (socket: ClientSocket, next: (error?: Error) => void) => {
    identify(socket, services).then(
      () => next(),
      (error) => {
        const problem = toErrorBody(error, services.log);
        next(Object.assign(new Error(problem.message), { data: problem }));
      },
    );
  };
