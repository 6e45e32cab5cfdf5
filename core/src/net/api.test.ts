import { SIGN_IN_CODE } from '@farhail/protocol';
import { expect, test, vi } from 'vitest';
import { createApi } from './api';

test('requestCode times out later than the server’s attempt to mail the code', async () => {
  const request = vi.fn().mockResolvedValue({ status: 204 });
  await createApi({ request }).requestCode('ana@example.com');
  const [{ timeoutMs }] = request.mock.lastCall;
  expect(timeoutMs).toBeGreaterThan(SIGN_IN_CODE.mailTimeoutMs);
});
