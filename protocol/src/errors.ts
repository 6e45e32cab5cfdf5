import { z } from 'zod';

/** Every refusal's code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalid: 400,
  wrong_code: 400,
  own_code: 400,
  unauthorized: 401,
  forbidden: 403,
  not_a_member: 403,
  removed: 403,
  read_only: 403,
  bad_link: 403,
  not_found: 404,
  unknown_code: 404,
  conflict: 409,
  group_full: 409,
  limit_reached: 409,
  owner_must_transfer: 409,
  upload_incomplete: 409,
  share_ended: 409,
  too_large: 413,
  bad_media: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `message` is written for the person holding the phone, and the app shows it as it is. */
export const Problem = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  retryAfterMs: z.number().optional(),
});
export type Problem = z.infer<typeof Problem>;

export const ErrorReply = z.object({ error: Problem });
export type ErrorReply = z.infer<typeof ErrorReply>;

const PASSING: readonly ErrorCode[] = [
  'upload_incomplete',
  'bad_link',
  'rate_limited',
  'internal',
  'unavailable',
];

/** A "no" from the server: thrown there, and thrown again on the phone that receives it. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }

  static from({ code, message, retryAfterMs }: Problem): Refusal {
    return new Refusal(code, message, retryAfterMs);
  }

  /** Whether trying the same thing again, with a fresh slot or link, is pointless. */
  get isFinal(): boolean {
    return !PASSING.includes(this.code);
  }

  toProblem(): Problem {
    return { code: this.code, message: this.message, retryAfterMs: this.retryAfterMs };
  }
}
