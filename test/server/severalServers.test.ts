import { randomUUID } from 'node:crypto';
import { MIB } from '@farhail/protocol';
import { Client } from 'minio';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { clipFrameParser } from '../../core/src/net/clipFrameParser';
import { openS3Store } from '../../server/src/storage/s3Store';
import { startFaultyProxy } from '../support/faultyProxy';
import {
  createAcceptedContact,
  createTestGroup,
  createTestPerson,
  rawRequest,
  signIn,
} from '../support/people';
import { connectPhone } from '../support/phone';
import { getAdminSettings, runAdminCommand } from '../support/runAdmin';
import { createServerStorage, startTestServer } from '../support/server';
import {
  createConnectedGroup,
  downloadMedia,
  readFixture,
  connectUser,
  padMp4,
  getErrorCode,
  SHORT_CLIP,
  createRange,
  getFullHistory,
} from './groupHelpers';
import { openMap } from './mapClient';
import { sharePin } from './userHelpers';

const REQUIRED_SETTINGS = [
  'TEST_REDIS_URL',
  'TEST_S3_ENDPOINT',
  'TEST_S3_ACCESS_KEY',
  'TEST_S3_SECRET_KEY',
];
const missingSettings = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
const [redisUrl, endpoint, accessKey, secretKey] = REQUIRED_SETTINGS.map(
  (name) => process.env[name],
);

test.runIf(process.env.CI)('CI has the Redis and the S3 store that two servers need', () => {
  expect(missingSettings).toEqual([]);
});

async function createBucket() {
  const { hostname, port, protocol } = new URL(endpoint);
  const client = new Client({
    endPoint: hostname,
    port: Number(port),
    useSSL: protocol === 'https:',
    accessKey,
    secretKey,
  });
  const name = `farhail-test-${randomUUID()}`;
  await client.makeBucket(name);
  const listKeys = async () =>
    (await client.listObjectsV2(name).toArray()).map((object) => object.name);
  async function remove() {
    await client.removeObjects(name, await listKeys());
    await client.removeBucket(name);
  }
  return { name, listKeys, remove };
}

describe.skipIf(missingSettings.length)('two servers on one database, Redis and S3 store', () => {
  let serverStorage, bucket, east, west;

  async function startPeerServer() {
    const [redis, s3] = await Promise.all([
      startFaultyProxy(redisUrl, 6379),
      startFaultyProxy(endpoint, 80),
    ]);
    const store = await openS3Store({
      endpoint: s3.url,
      bucket: bucket.name,
      accessKey,
      secretKey,
    });
    return {
      ...(await startTestServer({
        serverStorage,
        store,
        redisUrl: redis.url,
        limits: { codesPerAddress: 1e9, signInsPerAddress: 1e9 },
      })),
      redis,
      s3,
    };
  }

  async function closeServer(server) {
    for (const part of [server, server.redis, server.s3]) await part.close();
  }

  beforeAll(async () => {
    [serverStorage, bucket] = await Promise.all([createServerStorage(), createBucket()]);
    [east, west] = await Promise.all([startPeerServer(), startPeerServer()]);
  });

  afterAll(async () => {
    for (const server of [east, west]) await closeServer(server);
    await Promise.all([serverStorage.remove(), bucket.remove()]);
  });

  /** Ana is connected to the east server and Ben to the west one. */
  async function createCrossServerGroup() {
    const [ana, ben] = await Promise.all([
      signIn(east, 'Ana').then(connectUser),
      signIn(west, 'Ben').then(connectUser),
    ]);
    return { ana, ben, id: (await createTestGroup(ana, [ben])).id };
  }

  test('give one order, and take a message sent to both only once', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    const westConnection = await createTestPerson(west.url, ana).connect();
    const requests = createRange(10).map((n) => ({
      clientId: randomUUID(),
      conversationId: id,
      kind: 'text',
      body: `${n}`,
    }));
    await Promise.all([ana, westConnection, ben].flatMap(({ send }) => requests.map(send)));
    for (const { seqs } of [ana, ben]) await expect.poll(seqs).toEqual(createRange(20));
  });

  test('count a member as online only while connected to the other server', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    async function getOnlineCount() {
      await ana.emitWithAck('presence.watch', { scope: id });
      return ana.getReceivedEvents('presence').at(-1).onlineCount;
    }
    await expect.poll(getOnlineCount, { interval: 250 }).toBe(2);
    ben.close();
    await expect.poll(getOnlineCount, { interval: 250 }).toBe(1);
  });

  test('reject the link of a deleted clip that the other server has in memory', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    const clip = await ben.talk(id);
    await ana.api.deleteMessage(id, clip.id);
    await expect.poll(async () => (await downloadMedia(west, clip.mediaUrl)).status).toBe(404);
  });

  test('stop serving a cached clip that was deleted while Redis was down', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    const isolatedServer = await startPeerServer();
    onTestFinished(() => closeServer(isolatedServer));
    const clip = await ben.talk(id);
    isolatedServer.redis.cut();
    await createTestPerson(isolatedServer.url, ana).api.deleteMessage(id, clip.id);
    await expect
      .poll(async () => (await fetch(west.url + clip.mediaUrl)).status, { interval: 250 })
      .toBe(404);
  });

  test('send a receipt to a sender on the other server', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    await ben.emitWithAck('heard', { messageIds: [(await ana.talk(id)).id] });
    expect(await ana.waitFor('receipts')).toMatchObject({ heardCount: 1 });
  });

  test('show a pin on a map that is open on the other server', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    const map = await openMap(ben, id);
    await sharePin(ana, id);
    await expect.poll(map.getPins).toMatchObject([{ userId: ana.id }]);
  });

  test('relay speaking, a clip and a video', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    const keysBefore = await bucket.listKeys();
    await ana.emitWithAck('member.speaking', { conversationId: id, speaking: true });
    const { clip, mediaUrl } = await ben.receive(await ana.talk(id));
    expect(ben.getReceivedEvents('member.speaking')).toEqual([
      { conversationId: id, userId: ana.id, speaking: true },
    ]);
    expect(
      [clip, (await downloadMedia(west, mediaUrl)).bytes].map((bytes) => SHORT_CLIP.equals(bytes)),
    ).toEqual([true, true]);

    const video = padMp4(readFixture('media/video-2s.mp4'), 12 * MIB);
    const sent = await ana.send({
      conversationId: id,
      kind: 'video',
      mediaKey: await ana.upload('video', video),
    });
    expect((await downloadMedia(west, sent.mediaUrl)).bytes.equals(video)).toBe(true);
    expect((await downloadMedia(west, sent.mediaUrl, { Range: 'bytes=0-1' })).bytes).toEqual(
      video.subarray(0, 2),
    );
    expect((await downloadMedia(west, sent.mediaUrl, { Range: 'bytes=40-99' })).bytes).toEqual(
      video.subarray(40, 100),
    );

    await ana.api.deleteGroup(id);
    await west.runCleanup();
    expect(await bucket.listKeys()).toEqual(keysBefore);
    expect((await downloadMedia(east, sent.mediaUrl)).status).toBe(404);
  });

  /** Uploads `parts` to the two servers alternately, and returns the media key. */
  async function uploadParts({ api }, parts, { isComplete = true } = {}) {
    const slot = await api.createUploadSlot({ kind: 'video', contentType: 'video/mp4' });
    let offset = 0;
    for (const [index, body] of parts.entries()) {
      const hasMore = !isComplete || index < parts.length - 1;
      const path = `${slot.uploadUrl}&offset=${offset}&hasMore=${hasMore}`;
      const response = await fetch((index % 2 ? west : east).url + path, { method: 'PUT', body });
      expect(response.status).toBe(204);
      offset += body.length;
    }
    return slot.mediaKey;
  }

  const getStoredKeys = async (mediaKey) =>
    (await bucket.listKeys()).filter((key) => key.startsWith(mediaKey));

  test('assemble one file from parts that arrive at both', async () => {
    const { id, ana } = await createCrossServerGroup();
    const video = padMp4(readFixture('media/video-2s.mp4'), 3 * MIB);
    const parts = [0, 1, 2].map((index) => video.subarray(index * MIB, (index + 1) * MIB));

    const mediaKey = await uploadParts(ana, parts);

    const { mediaUrl } = await ana.send({ conversationId: id, kind: 'video', mediaKey });
    expect((await downloadMedia(west, mediaUrl)).bytes.equals(video)).toBe(true);
    await expect.poll(() => getStoredKeys(mediaKey)).toEqual([mediaKey]);
  });

  test('delete the parts of a discarded upload', async () => {
    const { ana } = await createCrossServerGroup();
    const parts = [Buffer.alloc(MIB), Buffer.alloc(MIB)];
    const mediaKey = await uploadParts(ana, parts, { isComplete: false });
    await ana.emitWithAck('discard', { mediaKey });
    expect(await getStoredKeys(mediaKey)).toEqual([]);
  });

  test('patch a member list that was fetched from the other server', async () => {
    const { id, ben } = await createCrossServerGroup();
    await createTestPerson(east.url, ben).api.listMembers(id);
    await (await signIn(east, 'Cy')).api.joinGroup(id);
    expect(await ben.waitFor('members.changed')).toMatchObject({
      patch: { members: [{ displayName: 'Cy' }] },
    });
  });

  test('patch a member list on one server while it has no Redis', async () => {
    const isolatedServer = await startPeerServer();
    onTestFinished(() => closeServer(isolatedServer));
    const { id, ben, cy } = await createConnectedGroup(isolatedServer);
    isolatedServer.redis.cut();
    await ben.api.listMembers(id);
    await cy.api.deleteMembership(id, cy.id);
    await ben.flushPendingEvents();
    expect(ben.getReceivedEvents('members.changed')).toMatchObject([
      { patch: { removedIds: [cy.id] } },
    ]);
  });

  test('send a rename to a group mate on the other server', async () => {
    const { ana, ben } = await createCrossServerGroup();
    await ana.api.patchAccount({ displayName: 'Anabel' });
    expect(await ben.waitFor('user.changed')).toMatchObject({ displayName: 'Anabel' });
  });

  /** Ana has pressed and released on the east server. The app's socket listens on the west one. */
  async function pressAndRelease() {
    const { id, ana, ben } = await createCrossServerGroup();
    const listener = await connectPhone(west.url, ben.token, {
      auth: { clipFrames: true },
      parser: clipFrameParser,
    });
    onTestFinished(listener.close);
    for (const speaking of [true, false])
      await ana.emitWithAck('member.speaking', { conversationId: id, speaking });
    return { id, ana, listener };
  }

  test('send the deferred stop after a press without a clip', async () => {
    const { listener } = await pressAndRelease();
    await expect
      .poll(() => listener.getReceivedEvents('member.speaking').map(({ speaking }) => speaking))
      .toEqual([true, false]);
  });

  test('repeat a newer press after the clip that would end its indicator', async () => {
    const { id, ana, listener } = await pressAndRelease();
    await ana.emitWithAck('member.speaking', { conversationId: id, speaking: true });
    const events = [];
    listener.socket.onAny((name, { speaking }) => events.push({ name, speaking }));
    await ana.talk(id);
    await expect
      .poll(() => events.slice(-2))
      .toEqual([{ name: 'message' }, { name: 'member.speaking', speaking: true }]);
  });

  test('relay a call and its answer', async () => {
    const { ana, ben } = await createCrossServerGroup();
    const { conversationId } = await createAcceptedContact(ana, ben);
    await ana.api.startQuickCall(conversationId);
    await ben.waitFor('call');
    await ben.api.replyToCall(conversationId, { action: 'answer' });
    await expect
      .poll(() => ana.getReceivedEvents('call').map(({ state }) => state))
      .toEqual(['ringing', 'answered']);
  });

  test('honour a removal and a sign-out made on the other', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    const other = await createTestGroup(ana, [ben]);
    await ana.api.deleteMembership(id, ben.id);
    await ana.talk(id);
    await ben.receive(await ana.sendText(other.id, 'Still in this one'));
    expect(ben.getReceivedEvents('message')).toMatchObject([{ conversationId: other.id }]);

    await createTestPerson(east.url, ben).api.signOut();
    await expect.poll(() => ben.socket.connected).toBe(false);
  });

  test('send one push to an offline or suspended phone, and none to one that confirms to the other', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    const [offlineUser, suspendedUser] = await Promise.all([
      signIn(west, 'Absent'),
      signIn(west, 'Frozen').then(connectUser),
    ]);
    for (const { api, user } of [ben, offlineUser, suspendedUser])
      await Promise.all([api.joinGroup(id), api.patchAccount({ pushToken: user.displayName })]);
    ben.socket.on('message', (message) => ben.socket.emit('received', { messageId: message.id }));
    await ana.talk(id);
    const getPushTokens = () =>
      [east, west].map(({ pushes }) => pushes.map(({ pushToken }) => pushToken));
    await expect.poll(getPushTokens).toEqual([['Absent'], ['Frozen']]);
  });

  test('count limits together', async () => {
    const body = { email: `${randomUUID()}@example.com` };
    const replies = await Promise.all(
      createRange(14).map((n) =>
        rawRequest((n % 2 ? east : west).url, 'POST', '/auth/code', { body }),
      ),
    );
    expect(replies.filter(({ status }) => status === 204)).toHaveLength(5);
  });

  test.each(['talker', 'listener'])(
    'have phones catch up, and end a missed sign-out, after the %s’s server lost Redis',
    async (side) => {
      const { id, ana, ben } = await createCrossServerGroup();
      const signedOutUser = await connectUser(await signIn(west, 'Leaver'));
      const { redis } = side === 'talker' ? east : west;
      redis.cut();
      const missed = await ana.talk(id);
      await createTestPerson(east.url, signedOutUser).api.signOut();
      redis.restore();

      await ben.waitFor('resync');
      expect(await getFullHistory(ben, id)).toMatchObject([{ id: missed.id }]);
      await expect.poll(() => signedOutUser.socket.connected).toBe(false);
      await ben.receive(missed);
      // Only a message that came through Redis carries its clip.
      expect(await ben.receive(await ana.talk(id))).toHaveProperty('clip');
      expect(ben.seqs()).toEqual([1, 2]);
    },
  );

  test('notice a Redis link that has gone silent, and deliver all the same', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    east.redis.silence();
    const readTimer = setInterval(() => ana.socket.emit('read', { conversationId: id }), 500);
    await ana.sendText(id, 'Anyone?').finally(() => clearInterval(readTimer));
    await ben.waitFor('resync');
    await expect.poll(() => ana.talk(id).then(ben.receive)).toHaveProperty('clip');
  });

  /** Runs `action` as `person` on a third server, which never reaches Redis and then exits. */
  async function runOnIsolatedServer(person, action) {
    const isolatedServer = await startTestServer({ serverStorage });
    try {
      return await action(await connectUser(createTestPerson(isolatedServer.url, person)));
    } finally {
      await isolatedServer.close();
    }
  }

  test('deliver a clip once whose server exited without publishing it', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    await ana.talk(id);
    await ben.receive(await runOnIsolatedServer(ana, ({ talk }) => talk(id)));
    expect(ben.seqs()).toEqual([1, 2]);
  });

  test('deliver an unpublished clip whose sender has deleted their account', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    const unpublished = await runOnIsolatedServer(ana, ({ talk }) => talk(id));
    await ana.api.deleteAccount();
    expect(await ben.receive(unpublished)).toMatchObject({ id: unpublished.id });
  });

  test('do not deliver history again when the database clock jumps forward', async () => {
    const ownHome = await createServerStorage();
    onTestFinished(ownHome.remove);
    const { query, url } = ownHome.database;
    // Lets `public.now()` shadow the built-in function.
    await query(
      `alter database ${new URL(url).pathname.slice(1)} set search_path = public, pg_catalog`,
    );
    const isolatedServer = await startTestServer({ serverStorage: ownHome });
    onTestFinished(isolatedServer.close);
    const { id, ana, ben } = await createConnectedGroup(isolatedServer);
    await ana.talk(id);
    await query(`update messages set created_at = created_at - interval '1 hour'`);
    await query(
      `create function public.now() returns timestamptz language sql
       as $$ select pg_catalog.now() - interval '1 year' $$`,
    );
    const polling = await startTestServer({ serverStorage: ownHome, redisUrl });
    onTestFinished(polling.close);
    const listener = await connectUser(createTestPerson(polling.url, ben));

    await query(
      `create or replace function public.now() returns timestamptz language sql
       as $$ select pg_catalog.now() $$`,
    );
    await listener.receive(await ana.talk(id));
    expect(listener.seqs()).toEqual([2]);
  });

  test('do not deliver messages from before their own start', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    await ana.sendText(id, 'Before');
    const added = await startPeerServer();
    onTestFinished(() => closeServer(added));
    const listener = await connectUser(createTestPerson(added.url, ben));
    await listener.receive(await runOnIsolatedServer(ana, ({ sendText }) => sendText(id, 'After')));
    expect(listener.seqs()).toEqual([2]);
  });

  test('keep an unpublished message from someone who joined after it', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    const newcomer = await connectUser(await signIn(west, 'Newcomer'));
    const unpublished = await runOnIsolatedServer(ana, ({ sendText }) => sendText(id, 'Before'));
    await newcomer.api.joinGroup(id);
    await ben.receive(unpublished);
    await newcomer.receive(await ana.sendText(id, 'After'));
    expect(newcomer.seqs()).toEqual([2]);
  });

  test('keep an unpublished message from a socket whose sign-out was unpublished too', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    await runOnIsolatedServer(ben, ({ api }) => api.signOut());
    await runOnIsolatedServer(ana, ({ sendText }) => sendText(id, 'Private'));
    await expect.poll(() => ben.socket.connected).toBe(false);
    expect(ben.seqs()).toEqual([]);
  });

  test('disconnect a suspended account from both', async () => {
    const { ana } = await createCrossServerGroup();
    const westConnection = await createTestPerson(west.url, ana).connect();
    const settings = {
      ...getAdminSettings(serverStorage),
      S3_ENDPOINT: endpoint,
      S3_BUCKET: bucket.name,
      S3_ACCESS_KEY: accessKey,
      S3_SECRET_KEY: secretKey,
    };
    await runAdminCommand(settings, 'suspend', ana.id);
    await expect.poll(() => ana.socket.connected || westConnection.socket.connected).toBe(false);
  });

  test('copy a report’s clip on the repeat if the store was unavailable', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    const report = { reason: 'abuse', messageId: (await ben.talk(id)).id };
    east.s3.cut();
    expect(await getErrorCode(ana.api.createReport(report))).toBe('unavailable');
    east.s3.restore();
    await ana.api.createReport(report);
    const [{ evidence }] = await serverStorage.database.query('select evidence from reports');
    expect(await bucket.listKeys()).toContain(evidence.files[0].copyKey);
  });

  test('return unavailable while the store is down, and then recover', async () => {
    const { id, ana, ben } = await createCrossServerGroup();
    east.s3.cut();
    expect(await getErrorCode(ana.talk(id))).toBe('unavailable');
    expect(
      await getErrorCode(ana.upload('video', padMp4(readFixture('media/video-2s.mp4'), 6 * MIB))),
    ).toBe('unavailable');
    east.s3.restore();
    expect(await ben.receive(await ana.talk(id))).toMatchObject({ seq: 1 });
  });
});
