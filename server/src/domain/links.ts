import { createHmac, timingSafeEqual } from 'node:crypto';
import { SIGNED_URL_TTL_MS, MINUTE, ApiError, SECOND } from '@farhail/protocol';

// Links made within one step are the same text, so that a phone's image cache can reuse them.
const EXPIRY_STEP_MS = 10 * MINUTE;

export type Sign = (...parts: string[]) => string;
export type Links = ReturnType<typeof createLinks>;
type Use = 'download' | 'upload';

export const createSigner =
  (secret: string): Sign =>
  (...parts) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');

/** Signed URLs, which stand in for the token where a player or an uploader cannot send one. */
export function createLinks(sign: Sign) {
  function link(use: Use, name: string) {
    const now = Date.now();
    const expires = String((now - (now % EXPIRY_STEP_MS) + SIGNED_URL_TTL_MS) / SECOND);
    return `/media/${name}?expires=${expires}&signature=${sign(use, name, expires)}`;
  }

  return {
    upload: (key: string) => link('upload', key),
    download: (file: string | null) => (file === null ? null : link('download', file)),

    verify(
      use: Use,
      name: string,
      { expires, signature }: Record<string, unknown>,
      { allowExpired = false } = {},
    ) {
      const expected = Buffer.from(sign(use, name, String(expires)));
      const given = Buffer.from(String(signature));
      const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
      const isExpired = Number(expires) * SECOND <= Date.now();
      if (!isGenuine || (isExpired && !allowExpired))
        throw new ApiError('bad_link', 'This link has expired or is not valid.');
    },
  };
}
