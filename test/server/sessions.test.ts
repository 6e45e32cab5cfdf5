import { DAY } from '@farhail/protocol';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTestGroup, createTestPerson, signIn } from '../support/people';
import { startTestServer } from '../support/server';
import { getErrorCode } from './groupHelpers';
import { listVisibleShares, sharePin } from './userHelpers';

const server = await startTestServer();
afterAll(() => server.close());

/** Signs one account in on two phones. */
async function createFixture() {
  const currentPhone = await signIn(server, 'Ana');
  const { api, email } = currentPhone;
  await api.requestCode(email);
  const session = await api.signIn(email, server.getSignInCode(email), 'Google Pixel 8');
  return { currentPhone, lostPhone: createTestPerson(server.url, session) };
}

const setIdleDays = ({ id }, dayCount) =>
  server.database.query(
    `update sessions set last_used_at = now() - $2 * interval '1 day' where user_id = $1`,
    [id, dayCount],
  );

test('lists only the account’s phones, the current one first', async () => {
  await signIn(server, 'Ben');
  const { currentPhone } = await createFixture();
  expect((await currentPhone.api.listSessions()).items).toMatchObject([
    { isCurrent: true, deviceName: null },
    { isCurrent: false, deviceName: 'Google Pixel 8' },
  ]);
});

test('signing out other phones revokes only the account’s other tokens', async () => {
  const ben = await signIn(server, 'Ben');
  const { currentPhone, lostPhone } = await createFixture();
  await currentPhone.api.deleteOtherSessions();
  expect(await getErrorCode(lostPhone.api.getAccount())).toBe('unauthorized');
  expect(await getErrorCode(currentPhone.api.getAccount())).toBe('accepted');
  expect(await getErrorCode(ben.api.getAccount())).toBe('accepted');
});

test('signing out other phones disconnects only their sockets', async () => {
  const { currentPhone, lostPhone } = await createFixture();
  const [current, lost] = await Promise.all([currentPhone.connect(), lostPhone.connect()]);
  await currentPhone.api.deleteOtherSessions();
  await expect.poll(() => lost.socket.connected).toBe(false);
  expect(await current.flushPendingEvents()).toEqual({});
});

test('signing out other phones ends their location shares', async () => {
  const { currentPhone, lostPhone } = await createFixture();
  const { id } = await createTestGroup(currentPhone);
  const connection = await currentPhone.connect();
  await sharePin(lostPhone, id);
  await currentPhone.api.deleteOtherSessions();
  await connection.waitFor('location.ended');
  expect(await listVisibleShares(currentPhone, id)).toEqual([]);
});

test('one of two phones that sign each other out stays signed in', async () => {
  const phones = Object.values(await createFixture());
  const codes = await Promise.all(phones.map(({ api }) => getErrorCode(api.deleteOtherSessions())));
  expect(codes.sort()).toEqual(['accepted', 'unauthorized']);
});

test.each([
  { idleDays: 179, expected: 'accepted' },
  { idleDays: 181, expected: 'unauthorized' },
])('a session unused for $idleDays days is $expected', async ({ idleDays, expected }) => {
  const ana = await signIn(server, 'Ana');
  await setIdleDays(ana, idleDays);
  await server.runCleanup();
  expect(await getErrorCode(ana.api.getAccount())).toBe(expected);
});

test('a request counts as use', async () => {
  const ana = await signIn(server, 'Ana');
  await setIdleDays(ana, 179);
  const [{ createdAt, lastUsedAt }] = (await ana.api.listSessions()).items;
  expect(Date.parse(lastUsedAt)).toBeGreaterThanOrEqual(Date.parse(createdAt));
});

test('an open socket counts as use', async () => {
  const ana = await signIn(server, 'Ana');
  await ana.connect();
  await setIdleDays(ana, 181);
  await server.runCleanup();
  expect(await getErrorCode(ana.api.getAccount())).toBe('accepted');
});

test('a server clock that is a year ahead of the database ends no session', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 365 * DAY, shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());
  const serverWithWrongClock = await startTestServer();
  onTestFinished(serverWithWrongClock.close);
  const ana = await signIn(serverWithWrongClock, 'Ana');
  await serverWithWrongClock.runCleanup();
  expect(await getErrorCode(ana.api.getAccount())).toBe('accepted');
});
