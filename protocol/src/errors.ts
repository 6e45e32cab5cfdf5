import { z } from 'zod';

/** The HTTP status of each error code. */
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
  message_deleted: 410,
  too_large: 413,
  bad_media: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `message` is user text, which the app displays unchanged. */
export const ApiErrorBody = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  retryAfterMs: z.number().optional(),
  /** Set with `unauthorized` when the token belonged to an account that was deleted. */
  accountDeleted: z.boolean().optional(),
});
export type ApiErrorBody = z.infer<typeof ApiErrorBody>;

export const ErrorResponse = z.object({ error: ApiErrorBody });
export type ErrorResponse = z.infer<typeof ErrorResponse>;

const RETRYABLE_ERROR_CODES: readonly ErrorCode[] = [
  'upload_incomplete',
  'bad_link',
  'rate_limited',
  'internal',
  'unavailable',
];

/** An error response. The server throws it, and the client that receives it throws it again. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
    readonly accountDeleted?: boolean,
  ) {
    super(message);
  }

  static from({ code, message, retryAfterMs, accountDeleted }: ApiErrorBody): ApiError {
    return new ApiError(code, message, retryAfterMs, accountDeleted);
  }

  /** Whether a retry fails too, even with a new upload slot or signed URL. */
  get isPermanent(): boolean {
    return !RETRYABLE_ERROR_CODES.includes(this.code);
  }

  toErrorBody(): ApiErrorBody {
    const { code, message, retryAfterMs, accountDeleted } = this;
    return { code, message, retryAfterMs, accountDeleted };
  }
}
