import { ApiError } from '@farhail/protocol';
import type { z } from 'zod';

// Used only where the schema has no words of its own.
const fallback: z.core.$ZodErrorMap = ({ path }) =>
  path?.length
    ? `The request’s “${String(path[0])}” is missing or not valid.`
    : 'The request is not valid.';

export function parse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input, { error: fallback });
  if (result.success) return result.data;
  throw new ApiError('invalid', result.error.issues[0]?.message ?? result.error.message);
}
