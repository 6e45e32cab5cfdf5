import { ApiError, type ApiErrorBody } from '@farhail/protocol';
import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';

/** A dependency of the server is unreachable or out of capacity. The request can be retried. */
export class DependencyError extends Error {
  constructor(
    readonly dependency: 'database' | 'media store' | 'mail server' | 'Redis server',
    cause: unknown,
  ) {
    super(`The ${dependency} is unavailable`, { cause });
  }

  /** Returns a `catch` handler that rethrows any error as a failure of `dependency`. */
  static createRethrower(dependency: DependencyError['dependency']) {
    return (cause: unknown): never => {
      throw new DependencyError(dependency, cause);
    };
  }
}

// SQLSTATEs for a lost connection, a standby, a deadlock, no resources, a shutdown and disk errors.
const TRANSIENT_SQLSTATES = /^(08|25006|25P03|40|53|57|58)/;

function getFailedDependency(error: unknown): DependencyError['dependency'] | undefined {
  if (error instanceof DependencyError) return error.dependency;
  if (!(error instanceof DrizzleQueryError)) return undefined;
  const { cause } = error;
  const isQueryBug = cause instanceof DatabaseError && !TRANSIENT_SQLSTATES.test(cause.code ?? '');
  return isQueryBug ? undefined : 'database';
}

export const isDependencyError = (error: unknown) => getFailedDependency(error) !== undefined;

/** Returns the response body for `error`, and logs it unless it is an `ApiError`. */
export function toErrorBody(error: unknown, log: Logger): ApiErrorBody {
  if (error instanceof ApiError) return error.toErrorBody();
  const dependency = getFailedDependency(error);
  log.error({ err: error }, dependency ? `The ${dependency} is unavailable` : 'Unexpected failure');
  return dependency
    ? {
        code: 'unavailable',
        message: `Farhail’s ${dependency} is unavailable. Try again in a moment.`,
      }
    : { code: 'internal', message: 'Something went wrong on the server. Try again.' };
}

const redactEmails = (text: string) => text.replace(/[^\s/]+@\S+/g, '[address]');

/**
 * The part of an error that is safe to log. Wrappers quote a query's parameters, so only the root
 * cause is kept, and mail servers quote the recipient, so addresses are redacted.
 */
export function describeError(error: unknown): { message: string; code?: string; stack?: string } {
  if (!(error instanceof Error)) return { message: redactEmails(String(error)) };
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  if (cause instanceof Error || typeof cause === 'string') return describeError(cause);
  return {
    message: redactEmails(error.message),
    code: 'code' in error ? String(error.code) : undefined,
    stack: redactEmails(error.stack ?? ''),
  };
}
