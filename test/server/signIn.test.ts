import { SIGN_IN_CODE } from '@farhail/protocol';
import { afterAll, expect, test } from 'vitest';
import { rawRequest, signIn } from '../support/people';
import { connectPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { connectUser, getErrorCode, createRange } from './groupHelpers';

const PAGE = 'http://localhost:8081';
const server = await startTestServer({ allowedOrigins: [PAGE] });
afterAll(server.close);

const postJson = (path, body) => rawRequest(server.url, 'POST', path, { body });
const tryCode = (email, code) => postJson('/auth/signin', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function requestSignInCode(email) {
  await postJson('/auth/code', { email });
  return server.getSignInCode(email);
}

test('a new address gets an account, whose profile is complete once it has a name', async () => {
  const { user, api } = await signIn(server);
  expect(user).toMatchObject({
    profileComplete: false,
    userCode: expect.stringMatching(/^[2-9A-Z]{8}$/),
  });
  await api.patchAccount({ displayName: '  Zoë   Li ', interestTags: ['Hiking'] });
  expect(await api.getAccount()).toMatchObject({
    displayName: 'Zoë Li',
    interestTags: ['hiking'],
    profileComplete: true,
  });
  await expect(api.patchAccount({ displayName: 'Z' })).rejects.toThrow('at least 2 characters');
});

test('an address and a code work as people type them', async () => {
  const { id } = await signIn(server, 'Dana', { email: 'dana@example.com' });
  await postJson('/auth/code', { email: ' Dana@Example.COM ' });
  const spaced = server.getSignInCode('dana@example.com').replace(/^.../, '$& ');
  expect((await tryCode('DANA@example.com', spaced)).body.user.id).toBe(id);
});

test('a code works once, even when it is tried several times at once', async () => {
  const code = await requestSignInCode('once@example.com');
  const replies = await Promise.all(createRange(4).map(() => tryCode('once@example.com', code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

test.each([
  [SIGN_IN_CODE.maxTries - 1, 200],
  [SIGN_IN_CODE.maxTries, 400],
])('after %i wrong tries the right code is answered with %i', async (wrongTries, status) => {
  const email = `tries${wrongTries}@example.com`;
  const code = await requestSignInCode(email);
  await Promise.all(createRange(wrongTries).map(() => tryCode(email, getWrongCode(code))));
  expect((await tryCode(email, code)).status).toBe(status);
});

test('a code that is ten minutes old is rejected like one that was never sent', async () => {
  const code = await requestSignInCode('late@example.com');
  await server.database.query(
    `update sign_in_codes set expires_at = expires_at - interval '10 minutes'`,
  );
  const { body } = await tryCode('late@example.com', code);
  expect(body.error.code).toBe('wrong_code');
  expect((await tryCode('nobody@example.com', code)).body).toEqual(body);
});

test('signing out ends that phone’s token and socket, and leaves the other phone alone', async () => {
  const first = await connectUser(await signIn(server, 'Eve'));
  const second = await connectUser(await signIn(server, undefined, { email: first.email }));
  await first.api.signOut();

  await expect.poll(() => first.socket.connected).toBe(false);
  expect(await getErrorCode(first.api.getAccount())).toBe('unauthorized');
  expect(await getErrorCode(first.connect())).toBe('unauthorized');
  await second.api.patchAccount({ displayName: 'Evelyn' });
  expect(await second.waitFor('account')).toMatchObject({ id: first.id, displayName: 'Evelyn' });
});

test('neither a token nor a code can be read from the database', async () => {
  const { token } = await signIn(server);
  const code = await requestSignInCode('stored@example.com');
  const rows = await server.database.query(
    'select token_hash as kept from sessions union select code_hash from sign_in_codes',
  );
  expect(rows.length).toBeGreaterThan(1);
  expect(rows.filter(({ kept }) => kept.includes(token) || kept.includes(code))).toEqual([]);
});

test('only a listed page may use the server from a browser, while a phone’s own Origin is accepted', async () => {
  const { token } = await signIn(server);
  const connectFromOrigin = (Origin) =>
    connectPhone(server.url, undefined, { auth: { token }, extraHeaders: { Origin } });
  const fromPhone = connectPhone(server.url, undefined, {
    extraHeaders: { Origin: server.url, Authorization: `Bearer ${token}` },
  });
  const getAllowedOrigin = async (Origin) =>
    (await rawRequest(server.url, 'GET', '/health', { headers: { Origin } })).headers.get(
      'Access-Control-Allow-Origin',
    );

  expect(await getErrorCode(fromPhone)).toBe('accepted');
  expect(await getErrorCode(connectFromOrigin(PAGE))).toBe('accepted');
  await expect(connectFromOrigin('https://other.example')).rejects.toThrow('websocket error');
  expect([await getAllowedOrigin(PAGE), await getAllowedOrigin('https://other.example')]).toEqual([
    PAGE,
    null,
  ]);
});
