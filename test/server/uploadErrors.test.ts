import { MIN_UPLOAD_PART_BYTES } from '@farhail/protocol';
import { openDiskStore } from '@farhail/server';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { signIn } from '../support/people';
import { createServerStorage, startTestServer } from '../support/server';
import { readFixture, getErrorCode, padMp4 } from './groupHelpers';

vi.mock('sharp', () => {
  throw new Error('Could not load the sharp module');
});

const VIDEO_BYTES = padMp4(readFixture('media/video-2s.mp4'), 4 * MIN_UPLOAD_PART_BYTES);
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

const serverStorage = await createServerStorage();
const store = await openDiskStore(serverStorage.mediaDir);
const server = await startTestServer({ serverStorage, store });
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await server.close();
  await serverStorage.remove();
});

/** Uploads the first part of a video. `putLastPart` resolves with an error code, or `accepted`. */
async function startVideoUpload() {
  const { api } = await signIn(server, 'Ana');
  const { mediaKey, uploadUrl } = await api.createUploadSlot({
    kind: 'video',
    contentType: 'video/mp4',
  });
  async function putPart(query: string, body: Buffer) {
    const response = await fetch(`${server.url}${uploadUrl}&${query}`, { method: 'PUT', body });
    return response.ok ? 'accepted' : (await response.json()).error.code;
  }
  const offset = MIN_UPLOAD_PART_BYTES;
  await putPart('hasMore=true', VIDEO_BYTES.subarray(0, offset));
  return { mediaKey, putLastPart: () => putPart(`offset=${offset}`, VIDEO_BYTES.subarray(offset)) };
}

test('the last part can be retried after the store failed to read an earlier one', async () => {
  const { putLastPart } = await startVideoUpload();
  vi.spyOn(store, 'read').mockRejectedValueOnce(new Error('EIO: i/o error'));
  expect(await putLastPart()).toBe('unavailable');
  expect(await putLastPart()).toBe('accepted');
});

test('an upload whose earlier part is missing from the store is incomplete', async () => {
  const { mediaKey, putLastPart } = await startVideoUpload();
  await store.remove(`${mediaKey}.0`);
  expect(await putLastPart()).toBe('upload_incomplete');
});

test('a failure to load the image library is logged, and not reported as a damaged photo', async () => {
  const ana = await signIn(server, 'Ana');
  expect(await getErrorCode(ana.upload('photo', JPEG_SIGNATURE))).toBe('internal');
  expect(server.logLines.join('')).toContain('Could not load the sharp module');
});
