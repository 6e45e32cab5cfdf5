import type { ClientEvents, Outcome } from '@farhail/protocol';
import type { z } from 'zod';
import type { Caller } from '../domain/sessions';
import { problemFor } from '../faults';
import type { Rate } from '../limits';
import { parse } from '../middleware/parse';
import type { Services } from '../services';
import type { Phone } from './phones';

/** Handles one event. It never rejects: a failure is its result. */
export type Listener = (
  payload: unknown,
  phone: Phone,
  services: Services,
) => Promise<Parameters<Outcome>[0]>;

/** One subject's part in the life of a socket. */
export interface Topic {
  events: Partial<Record<keyof ClientEvents, Listener>>;
  /** Once, when the server is listening: the place for `tasks.repeat`. */
  afterStart?(services: Services): void;
  afterWelcome?(phone: Phone, services: Services): Promise<void>;
  afterDisconnect?(phone: Phone, services: Services): Promise<void>;
  /** While the session still exists. */
  beforeSignOut?(caller: Caller, services: Services): Promise<void>;
}

interface Options<Payload> {
  schema: z.ZodType<Payload>;
  /** Null for an event that costs no more than counting it would. */
  rate?: Rate | null;
  /** Events that share a lane are handled one at a time, in the order they arrived. */
  lane?: keyof Phone['lanes'];
}

export function listener<Payload>(
  { schema, rate = 'events', lane }: Options<Payload>,
  action: (payload: Payload, phone: Phone, services: Services) => unknown,
): Listener {
  return async (raw, phone, services) => {
    try {
      services.tasks.refuseIfStopping();
      const payload = parse(schema, raw);
      const act = async () => {
        if (rate) await services.limiter.spend(rate, phone.caller.userId);
        return action(payload, phone, services);
      };
      await (lane ? phone.lanes[lane](act) : act());
      return {};
    } catch (error) {
      return { error: problemFor(error, phone.log) };
    }
  };
}
