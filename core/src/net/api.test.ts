import { SIGN_IN_CODE } from '@farhail/protocol';
import { expect, test, vi } from 'vitest';
import { createApi } from './api';
import { NetworkError } from './transport';

test('requestCode times out later than the server’s attempt to mail the code', async () => {
  const request = vi.fn().mockResolvedValue({ status: 204 });
  await createApi({ request }).requestCode('ana@example.com');
  const [{ timeoutMs }] = request.mock.lastCall;
  expect(timeoutMs).toBeGreaterThan(SIGN_IN_CODE.mailTimeoutMs);
});

/** Returns a download that is answered with `status` and `text`, as an ArrayBuffer like on a phone. */
function downloadWithResponse(status, text) {
  const data = new TextEncoder().encode(text).buffer;
  return createApi({ request: async () => ({ status, data }) }).downloadMedia('/media/clip', 1000);
}

test('a failed download rejects with the error in its binary body', async () => {
  const error = { code: 'bad_link', message: 'Expired.' };
  await expect(downloadWithResponse(403, JSON.stringify({ error }))).rejects.toMatchObject(error);
});

test('a download that gets a proxy’s error page rejects with NetworkError', async () => {
  await expect(downloadWithResponse(502, '<h1>Bad Gateway</h1>')).rejects.toThrow(NetworkError);
});
