import { ErrorReply, Refusal } from '@farhail/protocol';
import { Unreachable } from './transport';

/** A reply's data, or the reason there is none. A proxy's error page counts as no answer. */
export function dataOf({ status, data }: { status: number; data: unknown }): unknown {
  if (status >= 200 && status < 300) return data;
  const reply = ErrorReply.safeParse(data);
  throw reply.success ? Refusal.from(reply.data.error) : new Unreachable();
}

export const isFinalRefusal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.isFinal;

/** What to tell the user about a failure. */
export function explain(error: unknown): string {
  return error instanceof Refusal || error instanceof Unreachable
    ? error.message
    : 'Something went wrong. Try again.';
}
