import { setTimeout as sleep } from 'node:timers/promises';
import { MIB, MIN_UPLOAD_PART_BYTES, PHOTO, SECOND, SIGNED_URL_TTL_MS } from '@farhail/protocol';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import {
  downloadMedia,
  readFixture,
  getErrorCode,
  connectUser,
  padMp4,
  listStoredKeys,
} from '../server/groupHelpers';
import { signIn } from '../support/people';
import { startTestServer } from '../support/server';
import { createGroupWithClients } from './groupFixture';

const server = await startTestServer();
afterAll(() => server.close());

const VIDEO_BYTES = padMp4(readFixture('media/video-2s.mp4'), 3 * MIB);
const FIRST_PART = VIDEO_BYTES.subarray(0, MIN_UPLOAD_PART_BYTES);

const getStoredKeys = (mediaKey) =>
  listStoredKeys(server).filter((key) => key.startsWith(mediaKey));

function sendVideo(phone, groupId, bytes = VIDEO_BYTES) {
  phone.disk.files.set('picked', bytes);
  const details = { contentType: 'video/mp4', width: 1280, height: 720, durationMs: 2000 };
  return phone.session.outbox.addAttachment(groupId, { kind: 'video', uri: 'picked', ...details });
}

async function createSlot(kind = 'video', targetServer = server) {
  const owner = await connectUser(await signIn(targetServer, 'Ana'));
  const { mediaKey, uploadUrl } = await owner.api.createUploadSlot({
    kind,
    contentType: 'video/mp4',
  });
  /** Returns the error code, or null on success. */
  async function putPart(offset, body) {
    const url = `${targetServer.url}${uploadUrl}&offset=${offset}&hasMore=true`;
    const response = await fetch(url, { method: 'PUT', body });
    return response.ok ? null : (await response.json()).error.code;
  }
  return { owner, mediaKey, putPart };
}

function expireSignedUrls() {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + SIGNED_URL_TTL_MS });
  onTestFinished(() => vi.useRealTimers());
}

test('a video sent in parts is stored whole, as one file', async () => {
  const { id: groupId, phones, listStoredMessages } = await createGroupWithClients(server, 'Ana');
  await sendVideo(phones[0], groupId);
  await expect.poll(listStoredMessages).toHaveLength(1);

  const [{ mediaKey, mediaUrl }] = await listStoredMessages();
  expect((await downloadMedia(server, mediaUrl)).bytes.equals(VIDEO_BYTES)).toBe(true);
  await expect.poll(() => getStoredKeys(mediaKey)).toEqual([mediaKey]);
});

test('a video upload waits until the clip being recorded is sent', async () => {
  const { id: groupId, phones, listStoredMessages } = await createGroupWithClients(server, 'Ana');
  const [talker] = phones;
  const keysBefore = listStoredKeys(server);

  await talker.talk(groupId, 'hello', async () => {
    await sendVideo(talker, groupId);
    await sleep(SECOND);
    expect(listStoredKeys(server)).toEqual(keysBefore);
  });

  await expect.poll(listStoredMessages).toMatchObject([{ kind: 'voice' }, { kind: 'video' }]);
});

test('a part that does not start where the last one ended is rejected', async () => {
  const { putPart } = await createSlot();
  await putPart(0, FIRST_PART);
  expect(await putPart(FIRST_PART.length + 1, FIRST_PART)).toBe('upload_incomplete');
});

test('a part below the minimum size is rejected', async () => {
  const { putPart } = await createSlot();
  expect(await putPart(0, FIRST_PART.subarray(1))).toBe('invalid');
});

test('the size limit applies to the sum of the parts', async () => {
  const { putPart } = await createSlot('photo');
  await putPart(0, Buffer.alloc(PHOTO.maxBytes));
  expect(await putPart(PHOTO.maxBytes, FIRST_PART)).toBe('too_large');
});

test('discarding a slot deletes its parts', async () => {
  const { owner, mediaKey, putPart } = await createSlot();
  await putPart(0, FIRST_PART);
  await putPart(FIRST_PART.length, FIRST_PART);
  expect(getStoredKeys(mediaKey)).toHaveLength(2);

  await owner.emitWithAck('discard', { mediaKey });

  expect(getStoredKeys(mediaKey)).toEqual([]);
});

test('a failed upload leaves no parts that count against the quota', async () => {
  const { id: groupId, owner, phones } = await createGroupWithClients(server, 'Ana');
  await sendVideo(phones[0], groupId, Buffer.alloc(MIB));
  await expect.poll(() => phones[0].getOutboxItems()[0].failure).not.toBeNull();

  const getSlots = () => server.database.query('select from slots where owner_id = $1', [owner.id]);
  await expect.poll(getSlots).toEqual([]);
});

test.each([
  ['its client stopped', 'open'],
  ['its server was killed in mid-part', 'filling'],
])('the cleanup deletes an upload’s parts a day after %s', async (_title, slotState) => {
  const { mediaKey, putPart } = await createSlot();
  await putPart(0, FIRST_PART);
  await putPart(FIRST_PART.length, FIRST_PART);
  await server.database.query(
    `update slots set state = $2, created_at = now() - interval '25 hours' where key = $1`,
    [mediaKey, slotState],
  );

  await server.runCleanup();

  expect(getStoredKeys(mediaKey)).toEqual([]);
});

test('parts do not use up the rate limit that clips need', async () => {
  const limitedServer = await startTestServer({ limits: { uploads: 2 } });
  onTestFinished(limitedServer.close);
  const { owner, putPart } = await createSlot('video', limitedServer);
  await putPart(0, FIRST_PART);

  expect(await getErrorCode(owner.createUploadSlot())).toBe('accepted');
});

test('an upload that has started continues after its URL expires', async () => {
  const { putPart } = await createSlot();
  await putPart(0, FIRST_PART);
  expireSignedUrls();
  expect(await putPart(FIRST_PART.length, FIRST_PART)).toBeNull();
});

test('an upload cannot start after its URL expires', async () => {
  const { putPart } = await createSlot();
  expireSignedUrls();
  expect(await putPart(0, FIRST_PART)).toBe('bad_link');
});
