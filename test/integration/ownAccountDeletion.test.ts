import { afterAll, expect, onTestFinished, test } from 'vitest';
import { signIn } from '../support/people';
import { NO_LIMITS, startTestServer } from '../support/server';
import { createLiveClient, waitUntil } from './liveClient';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(() => server.close());

/** Returns a signed-in client with stored data, and a second session of the same account. */
async function createClientWithData() {
  const otherSession = await signIn(server, 'Ana');
  const client = await createLiveClient(server, otherSession);
  onTestFinished(client.shutDown);
  client.session.settings.change({ receiveAll: false });
  const getStoredKeys = () =>
    [...client.disk.values.keys()].filter((key) => key.includes(otherSession.id));
  return { otherSession, client, getStoredKeys };
}

async function waitForEndReason({ client }) {
  await waitUntil(() => client.state.getState().phase === 'signedOut');
  return client.state.getState().endReason;
}

test('a token of a deleted account gets a 401 that released apps also recognise', async () => {
  const ana = await signIn(server, 'Ana');
  await ana.api.deleteAccount();
  expect(await ana.request('GET', '/me')).toMatchObject({
    status: 401,
    body: { error: { code: 'unauthorized', accountDeleted: true } },
  });
});

test('a request that races the deletion never gets a plain 401', async () => {
  const ana = await signIn(server, 'Ana');
  const responses = await Promise.all(
    Array.from({ length: 4 }, () => ana.request('DELETE', '/me')),
  );
  const rejected = responses.filter(({ status }) => status !== 204);
  expect(rejected.map(({ body }) => body.error.accountDeleted)).toEqual([true, true, true]);
});

test('a client that was offline during the deletion erases its data on reconnect', async () => {
  const { otherSession, client, getStoredKeys } = await createClientWithData();
  client.link.cut();
  await otherSession.api.deleteAccount();
  await server.runCleanup();
  client.link.restore();
  client.noticeNetworkChange();
  expect(await waitForEndReason(client)).toBe('accountDeleted');
  expect(getStoredKeys()).toEqual([]);
});

test('a client erases its data when the response to DELETE /me is lost', async () => {
  const { client, getStoredKeys } = await createClientWithData();
  const { api } = client.session;
  const { deleteAccount } = api;
  api.deleteAccount = () => deleteAccount().then(() => Promise.reject(new Error('Response lost')));
  await Promise.allSettled([client.client.deleteAccount()]);
  expect(await waitForEndReason(client)).toBe('accountDeleted');
  expect(getStoredKeys()).toEqual([]);
});

test('a plain 401 to DELETE /me erases nothing', async () => {
  const { otherSession, client, getStoredKeys } = await createClientWithData();
  await server.database.query('delete from sessions where user_id = $1', [otherSession.id]);
  await client.client.deleteAccount();
  expect(getStoredKeys()).not.toEqual([]);
  expect(await waitForEndReason(client)).toBe('refused');
});
