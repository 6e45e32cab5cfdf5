import { createHmac, timingSafeEqual } from 'node:crypto';
import { SIGNED_URL_TTL_MS, MINUTE, ApiError, SECOND } from '@farhail/protocol';

// URLs signed within one step are identical, so that a client's image cache can reuse them.
const EXPIRY_STEP_MS = 10 * MINUTE;

export type Sign = (...parts: string[]) => string;
export type UrlSigner = ReturnType<typeof createUrlSigner>;
type UrlPurpose = 'download' | 'upload';

export const createSigner =
  (secret: string): Sign =>
  (...parts) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');

/** Signed URLs, which replace the token where a player or an uploader cannot send one. */
export function createUrlSigner(sign: Sign) {
  function signUrl(purpose: UrlPurpose, name: string) {
    const now = Date.now();
    const expires = String((now - (now % EXPIRY_STEP_MS) + SIGNED_URL_TTL_MS) / SECOND);
    return `/media/${name}?expires=${expires}&signature=${sign(purpose, name, expires)}`;
  }

  return {
    upload: (key: string) => signUrl('upload', key),
    download: (file: string | null) => (file === null ? null : signUrl('download', file)),

    verify(
      purpose: UrlPurpose,
      name: string,
      { expires, signature }: Record<string, unknown>,
      { allowExpired = false } = {},
    ) {
      const expected = Buffer.from(sign(purpose, name, String(expires)));
      const actual = Buffer.from(String(signature));
      const isSignatureValid =
        actual.length === expected.length && timingSafeEqual(actual, expected);
      const isExpired = Number(expires) * SECOND <= Date.now();
      if (!isSignatureValid || (isExpired && !allowExpired))
        throw new ApiError('bad_link', 'This link has expired or is not valid.');
    },
  };
}
