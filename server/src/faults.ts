import { ApiError, type ApiErrorBody } from '@farhail/protocol';
import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';

/** Something the server depends on is away or full. Trying again later may well work. */
export class Outage extends Error {
  constructor(
    readonly part: 'database' | 'media store' | 'mail server' | 'Redis server',
    cause: unknown,
  ) {
    super(`The ${part} is unavailable`, { cause });
  }

  /** For `catch`: rethrows any failure as an outage of `part`. */
  static of(part: Outage['part']) {
    return (cause: unknown): never => {
      throw new Outage(part, cause);
    };
  }
}

// SQLSTATEs for a lost connection, a standby, a deadlock, no resources, a shutdown and disk errors.
const PASSING_STATES = /^(08|25006|25P03|40|53|57|58)/;

function partThatFailed(error: unknown): Outage['part'] | undefined {
  if (error instanceof Outage) return error.part;
  if (!(error instanceof DrizzleQueryError)) return undefined;
  const { cause } = error;
  const isOurMistake = cause instanceof DatabaseError && !PASSING_STATES.test(cause.code ?? '');
  return isOurMistake ? undefined : 'database';
}

export const isOutage = (error: unknown) => partThatFailed(error) !== undefined;

/** What the phone is told about any failure. All but refusals are logged. */
export function problemFor(error: unknown, log: Logger): ApiErrorBody {
  if (error instanceof ApiError) return error.toErrorBody();
  const part = partThatFailed(error);
  log.error({ err: error }, part ? `The ${part} is unavailable` : 'Unexpected failure');
  return part
    ? { code: 'unavailable', message: `Farhail’s ${part} is unavailable. Try again in a moment.` }
    : { code: 'internal', message: 'Something went wrong on the server. Try again.' };
}

const withoutAddresses = (text: string) => text.replace(/[^\s/]+@\S+/g, '[address]');

/**
 * The part of an error that is safe to log. Wrappers quote a query's parameters, so only the root
 * cause is kept, and mail servers quote the recipient, so addresses go too.
 */
export function describeError(error: unknown): { message: string; code?: string; stack?: string } {
  if (!(error instanceof Error)) return { message: withoutAddresses(String(error)) };
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  if (cause instanceof Error || typeof cause === 'string') return describeError(cause);
  return {
    message: withoutAddresses(error.message),
    code: 'code' in error ? String(error.code) : undefined,
    stack: withoutAddresses(error.stack ?? ''),
  };
}
