import { KIB } from '@farhail/protocol';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { rawRequest, signIn } from '../support/people';
import { createServerStorage, startTestServer } from '../support/server';
import {
  createConnectedGroup,
  connectUser,
  getErrorCode,
  SHORT_CLIP,
  createRange,
} from './groupHelpers';

const serverStorage = await createServerStorage();
afterAll(serverStorage.remove);

async function startServerWith(overrides = {}) {
  const server = await startTestServer({ serverStorage, ...overrides });
  onTestFinished(server.close);
  return server;
}

const requestCode = ({ url }, email, headers = {}) =>
  rawRequest(url, 'POST', '/auth/code', { body: { email }, headers });

test('two hundred drivers behind one address all sign in', async () => {
  const server = await startServerWith();
  const users = [];
  while (users.length < 200)
    users.push(...(await Promise.all(createRange(20).map(() => signIn(server)))));
  expect(new Set(users.map(({ user }) => user.userCode)).size).toBe(200);
});

test('one client gets five codes an hour for a mailbox, however it is typed', async () => {
  const server = await startServerWith();
  await Promise.all(createRange(5).map(() => requestCode(server, 'busy@example.com')));
  const { status, headers, body } = await requestCode(server, 'BUSY@example.com');
  expect([status, server.mails.length]).toEqual([429, 5]);
  expect(body.error.message).toMatch(/Try again in (59|60) minutes/);
  expect(Number(headers.get('Retry-After'))).toBe(Math.ceil(body.error.retryAfterMs / 1000));
});

test.each([
  ['is ignored without a proxy', undefined, [204, 429, 429]],
  ['is trusted only as far as the proxy wrote it', 1, [204, 204, 429]],
])('a forwarded address %s', async (_, trustProxy, expected) => {
  const server = await startServerWith({ trustProxy, limits: { codesPerAddress: 1 } });
  const statuses = [];
  for (const forwarded of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'])
    statuses.push(
      (await requestCode(server, 'driver@example.com', { 'X-Forwarded-For': forwarded })).status,
    );
  expect(statuses).toEqual(expected);
});

test('someone who sends or uploads too fast is told when to retry, and nobody else is slowed', async () => {
  const { id, ana, ben } = await createConnectedGroup(
    await startServerWith({ limits: { sends: 1, uploads: 1 } }),
  );
  const results = await Promise.allSettled([
    ana.sendText(id, '1'),
    ana.sendText(id, '2'),
    ana.createUploadSlot(),
    ana.createUploadSlot(),
  ]);
  const expectedError = {
    code: 'rate_limited',
    retryAfterMs: expect.any(Number),
    isPermanent: false,
  };
  expect(results.flatMap(({ reason }) => reason ?? [])).toMatchObject([
    expectedError,
    expectedError,
  ]);
  expect((await ben.talk(id)).seq).toBe(2);
});

test('an account at its daily voice limit is told so, and a discarded clip frees quota', async () => {
  const server = await startServerWith({ limits: { dailyVoiceBytes: SHORT_CLIP.length } });
  const { id, ana } = await createConnectedGroup(server);
  const earlierSlotKey = await ana.createUploadSlot();
  const mediaKey = await ana.upload('voice', SHORT_CLIP);
  await expect(ana.createUploadSlot()).rejects.toThrow('daily limit');
  expect(
    await getErrorCode(
      ana.send({ conversationId: id, ...ana.emitChunks(earlierSlotKey, SHORT_CLIP) }),
    ),
  ).toBe('limit_reached');
  await ana.emitWithAck('discard', { mediaKey });
  expect(await getErrorCode(ana.talk(id))).toBe('accepted');
});

async function insertOldSlot(owner, kind, size) {
  const [{ key }] = await serverStorage.database.query(
    `insert into slots (owner_id, kind, size, avatar_of, created_at)
     values ($1, $2, $3, $1, now() - interval '2 days') returning key`,
    [owner.id, kind, size],
  );
  return key;
}

test('an old photo counts against storage until it is deleted', async () => {
  const ana = await signIn(await startServerWith({ limits: { storedBytes: KIB } }));
  const createPhotoSlot = () =>
    ana.api.createUploadSlot({ kind: 'photo', contentType: 'image/jpeg' });
  const key = await insertOldSlot(ana, 'photo', KIB);
  expect(await getErrorCode(createPhotoSlot())).toBe('limit_reached');
  await serverStorage.database.query('delete from slots where key = $1', [key]);
  expect(await getErrorCode(createPhotoSlot())).toBe('accepted');
});

test('a slot too old to count against the daily voice limit cannot be filled', async () => {
  const ana = await connectUser(await signIn(await startServerWith()));
  const key = await insertOldSlot(ana, 'voice', 0);
  const { error } = await ana.emitWithAck('piece', {
    mediaKey: key,
    offset: 0,
    bytes: Buffer.from('clip'),
  });
  expect(error.code).toBe('upload_incomplete');
});

test('sockets per account, body size and frame size are limited', async () => {
  const ana = await connectUser(
    await signIn(await startServerWith({ limits: { socketsPerAccount: 1 } })),
  );
  expect(await getErrorCode(ana.connect())).toBe('limit_reached');
  expect(
    (await ana.request('PATCH', '/me', { displayName: 'x'.repeat(64 * KIB) })).body.error.code,
  ).toBe('too_large');

  ana.socket.emit('send', 'x'.repeat(128 * KIB));
  await expect.poll(() => ana.socket.connected).toBe(false);
  await expect.poll(() => getErrorCode(ana.connect())).toBe('accepted');
});
