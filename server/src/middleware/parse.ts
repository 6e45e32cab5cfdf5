import { ApiError } from '@farhail/protocol';
import type { z } from 'zod';

// Used only where the schema defines no message.
const getFallbackMessage: z.core.$ZodErrorMap = ({ path }) =>
  path?.length
    ? `The request’s “${String(path[0])}” is missing or not valid.`
    : 'The request is not valid.';

export function parse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  // Passing an error map makes a parse several times slower, so only invalid input is parsed with it.
  const fastResult = schema.safeParse(input);
  const result = fastResult.success
    ? fastResult
    : schema.safeParse(input, { error: getFallbackMessage });
  if (result.success) return result.data;
  throw new ApiError('invalid', result.error.issues[0]?.message ?? result.error.message);
}
