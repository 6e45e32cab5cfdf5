import type { ClientEvents, AckCallback } from '@farhail/protocol';
import type { z } from 'zod';
import { toErrorBody } from '../errors';
import type { Rate } from '../limits';
import { parse } from '../middleware/parse';
import type { Services } from '../services';
import type { ClientConnection } from './connections';

/** Handles one event. It never rejects, but resolves with `{ error }`. */
export type EventHandler = (
  payload: unknown,
  connection: ClientConnection,
  services: Services,
) => Promise<Parameters<AckCallback>[0]>;

/** One feature's event listeners and socket lifecycle hooks. */
export interface Topic {
  events: Partial<Record<keyof ClientEvents, EventHandler>>;
  /** Runs once the server is listening. Start `tasks.repeat` here. */
  afterStart?(services: Services): void;
  afterWelcome?(connection: ClientConnection, services: Services): Promise<void>;
  afterDisconnect?(connection: ClientConnection, services: Services): Promise<void>;
}

interface Options<Payload> {
  schema: z.ZodType<Payload>;
  /** Null for an event that costs less than the rate limiter. */
  rate?: Rate | null;
  /** Events that share a queue are handled one at a time, in the order they arrived. */
  queue?: keyof ClientConnection['queues'];
}

export function createEventHandler<Payload>(
  { schema, rate = 'events', queue }: Options<Payload>,
  action: (payload: Payload, connection: ClientConnection, services: Services) => unknown,
): EventHandler {
  return async (rawPayload, connection, services) => {
    try {
      services.tasks.throwIfStopping();
      const payload = parse(schema, rawPayload);
      const runAction = async () => {
        if (rate) await services.limiter.consumeQuota(rate, connection.principal.userId);
        return action(payload, connection, services);
      };
      await (queue ? connection.queues[queue](runAction) : runAction());
      return {};
    } catch (error) {
      return { error: toErrorBody(error, connection.log) };
    }
  };
}
