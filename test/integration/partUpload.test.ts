import { setTimeout as sleep } from 'node:timers/promises';
import { MIB, MIN_UPLOAD_PART_BYTES, PHOTO, SECOND } from '@farhail/protocol';
import { afterAll, expect, test } from 'vitest';
import { download, fixture, online, padded, storedKeys } from '../server/crew';
import { signIn } from '../support/people';
import { startTestServer } from '../support/server';
import { createGroupWithClients } from './groupFixture';

const server = await startTestServer();
afterAll(() => server.close());

const VIDEO_BYTES = padded(fixture('media/video-2s.mp4'), 3 * MIB);
const FIRST_PART = VIDEO_BYTES.subarray(0, MIN_UPLOAD_PART_BYTES);

const getStoredKeys = (mediaKey) => storedKeys(server).filter((key) => key.startsWith(mediaKey));

function sendVideo(phone, groupId) {
  phone.disk.files.set('picked', VIDEO_BYTES);
  const details = { contentType: 'video/mp4', width: 1280, height: 720, durationMs: 2000 };
  return phone.session.outbox.addAttachment(groupId, { kind: 'video', uri: 'picked', ...details });
}

async function createSlot(kind = 'video') {
  const owner = await online(await signIn(server, 'Ana'));
  const { mediaKey, uploadUrl } = await owner.api.createUploadSlot({
    kind,
    contentType: 'video/mp4',
  });
  /** Returns the error code, or null on success. */
  async function putPart(offset, body) {
    const url = `${server.url}${uploadUrl}&offset=${offset}&hasMore=true`;
    const response = await fetch(url, { method: 'PUT', body });
    return response.ok ? null : (await response.json()).error.code;
  }
  return { owner, mediaKey, putPart };
}

test('a video sent in parts is stored whole, as one file', async () => {
  const { id: groupId, phones, stored } = await createGroupWithClients(server, 'Ana');
  await sendVideo(phones[0], groupId);
  await expect.poll(stored).toHaveLength(1);

  const [{ mediaKey, mediaUrl }] = await stored();
  expect((await download(server, mediaUrl)).bytes.equals(VIDEO_BYTES)).toBe(true);
  await expect.poll(() => getStoredKeys(mediaKey)).toEqual([mediaKey]);
});

test('a video upload waits until the clip being recorded is sent', async () => {
  const { id: groupId, phones, stored } = await createGroupWithClients(server, 'Ana');
  const [talker] = phones;
  const keysBefore = storedKeys(server);

  await talker.talk(groupId, 'hello', async () => {
    await sendVideo(talker, groupId);
    await sleep(SECOND);
    expect(storedKeys(server)).toEqual(keysBefore);
  });

  await expect.poll(stored).toMatchObject([{ kind: 'voice' }, { kind: 'video' }]);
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

  await owner.ask('discard', { mediaKey });

  expect(getStoredKeys(mediaKey)).toEqual([]);
});
