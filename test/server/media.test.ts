import { request } from 'node:http';
import { Readable } from 'node:stream';
import { MEDIA_LIMITS, SIGNED_URL_TTL_MS, MIB, VIDEO } from '@farhail/protocol';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { NO_LIMITS, startTestServer } from '../support/server';
import {
  createConnectedGroup,
  downloadMedia,
  readFixture,
  padMp4,
  getErrorCode,
  SHORT_CLIP,
  listStoredKeys,
} from './groupHelpers';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(server.close);
const { id, ana, ben } = await createConnectedGroup(server);

const MOVIE = readFixture('media/video-2s.mp4');
const FRAGMENTED = readFixture('media/fragmented-2s.mp4');
const createImage = (width, height, alpha?) =>
  sharp({
    create: {
      width,
      height,
      channels: alpha ? 4 : 3,
      background: { r: 200, g: 30, b: 30, alpha: alpha ?? 1 },
    },
  });
const JPEG = await createImage(1200, 900).jpeg().toBuffer();

async function sendAttachment(kind, bytes, extra = {}) {
  const message = await ana.send({
    conversationId: id,
    kind,
    mediaKey: await ana.upload(kind, bytes),
    ...extra,
  });
  return { message, ...(await downloadMedia(server, message.mediaUrl)) };
}

const createUploadSlot = (kind, size?) =>
  ana.api.createUploadSlot({ kind, contentType: 'text/html', size });
const putUpload = (link, body) => fetch(server.url + link, { method: 'PUT', body, duplex: 'half' });

test('a large sideways photo arrives upright, 2,048 px long and without its position', async () => {
  const photo = await createImage(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 4/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  const { message, bytes, headers } = await sendAttachment('photo', photo);
  const { width, height, exif, orientation } = await sharp(bytes).metadata();
  expect({ width, height, exif, orientation }).toEqual({ width: 1536, height: 2048 });
  expect(message).toMatchObject({ width, height });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining('sandbox'),
  });
});

test.each(['png', 'webp'])(
  'a small see-through %s keeps its size and its transparency',
  async (format) => {
    const { bytes } = await sendAttachment(
      'photo',
      await createImage(300, 200, 0.5).toFormat(format).toBuffer(),
    );
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 300, height: 200 });
    expect((await sharp(bytes).stats()).isOpaque).toBe(false);
  },
);

test.each([
  ['a HEIC photo', 'photo', readFixture('media/photo.heic'), 'HEIC'],
  [
    'an SVG',
    'photo',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'must be JPEG',
  ],
  ['an empty file', 'photo', Buffer.alloc(0), 'must be JPEG'],
  ['half a JPEG', 'photo', JPEG.subarray(0, JPEG.length / 2), 'damaged'],
  ['a web page', 'video', Buffer.from('<html><script></script></html>'), 'MP4 or MOV'],
  ['sound alone', 'video', SHORT_CLIP, 'MP4 or MOV'],
  ['half a video', 'video', MOVIE.subarray(0, MOVIE.length / 2), 'whole'],
  ['a 61 s video', 'video', readFixture('media/silent-61s.mp4'), '60 seconds'],
])('%s sent as a %s is rejected with the cause', async (_, kind, bytes, cause) => {
  await expect(ana.upload(kind, bytes)).rejects.toThrow(cause);
});

test.each([
  ['video-2s.mp4', 2000, 'video/mp4'],
  ['silent-2s.mov', 2000, 'video/quicktime'],
  ['fragmented-2s.mp4', 2000, 'video/mp4'],
  ['silent-60s.mp4', 60_000, 'video/mp4'],
])('%s arrives unchanged, with its true length and its poster', async (name, durationMs, type) => {
  const video = readFixture(`media/${name}`);
  const { message, bytes, headers } = await sendAttachment('video', video, {
    posterKey: await ana.upload('photo', JPEG),
    durationMs: 5,
  });
  expect([bytes.equals(video), headers.get('Content-Type')]).toEqual([true, type]);
  expect(Math.abs(message.durationMs - durationMs)).toBeLessThanOrEqual(200);
  expect(
    await sharp((await downloadMedia(server, message.posterUrl)).bytes).metadata(),
  ).toMatchObject({
    width: message.width,
    height: 900,
  });
});

test('a video of the largest size can be fetched in ranges', async () => {
  const video = padMp4(MOVIE, VIDEO.maxBytes);
  const { mediaUrl } = await ana.send({
    conversationId: id,
    kind: 'video',
    mediaKey: await ana.upload('video', video),
  });
  const middle = await downloadMedia(server, mediaUrl, { Range: 'bytes=100-299' });
  expect([middle.status, middle.headers.get('Content-Range')]).toEqual([
    206,
    `bytes 100-299/${video.length}`,
  ]);
  expect(middle.bytes).toEqual(video.subarray(100, 300));
  expect((await downloadMedia(server, mediaUrl, { Range: 'bytes=-10' })).bytes).toHaveLength(10);
  expect((await downloadMedia(server, mediaUrl, { Range: `bytes=${video.length}-` })).status).toBe(
    416,
  );
});

test.each([
  ['photo', 11],
  ['video', 70],
])(
  'a %s of %i MB is rejected with the limit, whatever size was declared',
  async (kind, megabytes) => {
    const error = { code: 'too_large', message: MEDIA_LIMITS[kind].errorMessage };
    await expect(createUploadSlot(kind, megabytes * MIB)).rejects.toMatchObject(error);
    const { mediaKey, uploadUrl } = await createUploadSlot(kind, 1000);
    const chunkedBody = Readable.from(Array(megabytes).fill(Buffer.alloc(MIB)));
    for (const body of [Buffer.alloc(megabytes * MIB), chunkedBody])
      expect(await (await putUpload(uploadUrl, body)).json()).toEqual({ error });
    expect(listStoredKeys(server)).not.toContain(mediaKey);
  },
);

test('a damaged recording is accepted or rejected, and causes no server error', async () => {
  const originals = fc.constantFrom(['voice', SHORT_CLIP], ['video', MOVIE], ['video', FRAGMENTED]);
  const byteChangesArbitrary = fc.array(fc.tuple(fc.nat(800), fc.constantFrom(0, 1, 127, 255)), {
    minLength: 1,
    maxLength: 6,
  });
  const property = fc.asyncProperty(
    originals,
    byteChangesArbitrary,
    async ([kind, original], changes) => {
      const damaged = Buffer.from(original);
      for (const [offset, byte] of changes) damaged[original.indexOf('moov') + offset] = byte;
      expect(['accepted', 'bad_media', 'too_large']).toContain(
        await getErrorCode(ana.upload(kind, damaged)),
      );
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 60 });
});

test('an interrupted upload cannot be sent; tried again it serves one message, and only its owner’s', async () => {
  const { mediaKey, uploadUrl } = await createUploadSlot('photo');
  const photo = { conversationId: id, kind: 'photo', mediaKey };
  const state = async () =>
    (await server.database.query('select state from slots where key = $1', [mediaKey]))[0].state;
  const broken = request(server.url + uploadUrl, {
    method: 'PUT',
    headers: { 'Content-Length': JPEG.length },
  });
  broken.on('error', () => {}).write(JPEG.subarray(0, 1000));
  await expect.poll(state).toBe('filling');
  broken.destroy();
  await expect.poll(state).toBe('open');
  expect(await getErrorCode(ana.send(photo))).toBe('upload_incomplete');

  expect([
    (await putUpload(uploadUrl, JPEG)).status,
    (await putUpload(uploadUrl, JPEG)).status,
  ]).toEqual([204, 409]);
  expect(await getErrorCode(ben.send(photo))).toBe('forbidden');
  expect(await getErrorCode(ben.api.patchAccount({ avatarKey: mediaKey }))).toBe('forbidden');
  expect(await getErrorCode(ana.send({ ...photo, kind: 'voice' }))).toBe('bad_media');
  expect([await getErrorCode(ana.send(photo)), await getErrorCode(ana.send(photo))]).toEqual([
    'accepted',
    'conflict',
  ]);
});

test('a link is rejected when it is altered, used the other way or an hour old', async () => {
  const { message, status } = await sendAttachment('photo', JPEG);
  const { mediaKey, uploadUrl } = await createUploadSlot('photo');
  const { mediaUrl } = message;
  const altered = [
    mediaUrl.split('?')[0],
    mediaUrl.slice(0, -1),
    mediaUrl.replace('expires=1', 'expires=2'),
    mediaUrl.replace('.jpg', '.html'),
    mediaUrl.replace(message.mediaKey, mediaKey),
    uploadUrl,
  ];
  expect(status).toBe(200);
  for (const link of altered) expect((await downloadMedia(server, link)).status).toBe(403);
  expect((await putUpload(mediaUrl, JPEG)).status).toBe(403);

  const clock = vi.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + SIGNED_URL_TTL_MS);
  onTestFinished(() => clock.mockRestore());
  expect((await downloadMedia(server, mediaUrl)).status).toBe(403);
});

test('an avatar is small, and neither its original nor the one before is kept', async () => {
  const originals = [await ben.upload('photo', JPEG), await ben.upload('photo', JPEG)];
  const before = await ben.api.patchAccount({ avatarKey: originals[0] });
  const { avatarUrl } = await ben.api.patchAccount({ avatarKey: originals[1] });
  const getDownloadStatus = async (link) => (await downloadMedia(server, link)).status;

  expect(await sharp((await downloadMedia(server, avatarUrl)).bytes).metadata()).toMatchObject({
    width: 320,
    height: 320,
  });
  await expect.poll(() => getDownloadStatus(before.avatarUrl)).toBe(404);
  await expect
    .poll(() => listStoredKeys(server).filter((key) => originals.includes(key)))
    .toEqual([]);
  expect((await ben.api.patchAccount({ avatarKey: null })).avatarUrl).toBeNull();
  await expect.poll(() => getDownloadStatus(avatarUrl)).toBe(404);
});
