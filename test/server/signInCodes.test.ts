import { randomUUID } from 'node:crypto';
import { SIGN_IN_CODE } from '@farhail/protocol';
import { DEFAULT_LIMITS } from '@farhail/server';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { rawRequest } from '../support/people';
import { startTestServer } from '../support/server';
import { createRange } from './groupHelpers';

const OWNER_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '198.51.100.1';

const server = await startTestServer({ trustProxy: 1 });
afterAll(server.close);

const createEmail = () => `${randomUUID()}@example.com`;

/** Calls the sign-in routes for `email` through a proxy that reports `address`. */
function createClient(email, address, { url, getSignInCode, mails } = server) {
  const postJson = (path, body) =>
    rawRequest(url, 'POST', path, { body, headers: { 'X-Forwarded-For': address } });
  const submitCode = (code) => postJson('/auth/signin', { email, code });
  return {
    submitCode,
    async requestCode() {
      const { status } = await postJson('/auth/code', { email });
      return { status, code: getSignInCode(email) };
    },
    async submitWrongCodes(count) {
      const wrongCode = ['000000', '000001'].find((code) =>
        mails.every(({ text }) => !text.includes(code)),
      );
      await Promise.all(createRange(count).map(() => submitCode(wrongCode)));
    },
  };
}

async function startServerWithOneCodePerAddress(overrides = {}) {
  const limitedServer = await startTestServer({
    serverStorage: server.serverStorage,
    trustProxy: 1,
    limits: { codesPerAddress: 1 },
    ...overrides,
  });
  onTestFinished(limitedServer.close);
  return limitedServer;
}

test('the first code is accepted after a resend', async () => {
  const owner = createClient(createEmail(), OWNER_ADDRESS);
  const first = await owner.requestCode();
  await owner.requestCode();
  expect((await owner.submitCode(first.code)).status).toBe(200);
});

test('a wrong try counts against every live code', async () => {
  const owner = createClient(createEmail(), OWNER_ADDRESS);
  const first = await owner.requestCode();
  const second = await owner.requestCode();
  await owner.submitWrongCodes(SIGN_IN_CODE.maxTries);
  expect((await owner.submitCode(first.code)).status).toBe(400);
  expect((await owner.submitCode(second.code)).status).toBe(400);
});

test('a resend gives an earlier code no further tries', async () => {
  const owner = createClient(createEmail(), OWNER_ADDRESS);
  const first = await owner.requestCode();
  await owner.submitWrongCodes(SIGN_IN_CODE.maxTries);
  await owner.requestCode();
  expect((await owner.submitCode(first.code)).status).toBe(400);
});

test('a code entered after five wrong ones is rejected with that reason', async () => {
  const owner = createClient(createEmail(), OWNER_ADDRESS);
  const { code } = await owner.requestCode();
  await owner.submitWrongCodes(SIGN_IN_CODE.maxTries);
  expect((await owner.submitCode(code)).body.error).toEqual({
    code: 'wrong_code',
    message: 'Too many wrong codes. Ask for a new one.',
  });
});

test('the owner signs in after another address has requested ten codes', async () => {
  const email = createEmail();
  await Promise.all(createRange(10).map(createClient(email, OTHER_ADDRESS).requestCode));
  const owner = createClient(email, OWNER_ADDRESS);
  const { status, code } = await owner.requestCode();
  expect(status).toBe(204);
  expect((await owner.submitCode(code)).status).toBe(200);
});

test('the owner signs in after another address has tried ten wrong codes', async () => {
  const email = createEmail();
  const owner = createClient(email, OWNER_ADDRESS);
  const { code } = await owner.requestCode();
  await createClient(email, OTHER_ADDRESS).submitWrongCodes(10);
  expect((await owner.submitCode(code)).status).toBe(200);
});

test('a code is accepted after the phone has changed network', async () => {
  const email = createEmail();
  const { code } = await createClient(email, OWNER_ADDRESS).requestCode();
  expect((await createClient(email, OTHER_ADDRESS).submitCode(code)).status).toBe(200);
});

test('many addresses together get no more codes than the limit of the mailbox', async () => {
  const email = createEmail();
  await Promise.all(
    createRange(20).map((host) => createClient(email, `203.0.113.${host}`).requestCode()),
  );
  expect(server.mails.filter(({ to }) => to === email)).toHaveLength(DEFAULT_LIMITS.codesPerEmail);
});

test('a mail that failed does not count against the network address', async () => {
  const send = vi.fn().mockRejectedValueOnce(new Error('421 Too many connections'));
  send.mockResolvedValue(undefined);
  const limitedServer = await startServerWithOneCodePerAddress({ mailer: { send } });
  const owner = createClient(createEmail(), OWNER_ADDRESS, limitedServer);
  expect((await owner.requestCode()).status).toBe(503);
  expect((await owner.requestCode()).status).toBe(204);
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::2', 429],
  ['2001:db8:1::1', '2001:db8:2::1', 204],
  ['::ffff:192.0.2.1', '192.0.2.1', 429],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 204],
])('when %s has reached its limit, %s gets status %i', async (first, second, expected) => {
  const limitedServer = await startServerWithOneCodePerAddress();
  await createClient(createEmail(), first, limitedServer).requestCode();
  const { status } = await createClient(createEmail(), second, limitedServer).requestCode();
  expect(status).toBe(expected);
});
