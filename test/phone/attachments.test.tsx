import { MIB } from '@farhail/protocol';
import { Paths } from 'expo-file-system';
import { mediaProcessor } from '../../mobile/services/media/mediaProcessor';
import { library } from '../../mobile/services/media/library';
import { prepareAttachment, deleteAttachmentFiles } from '../../mobile/utils/attachments';
import { album, resetAlbum } from './fakes/media/album';
import { listFiles, awaitWithFakeTime, advanceTime } from './nativeHarness';

beforeEach(resetAlbum);

const PHOTO = { type: 'image', width: 4032, height: 3024, hasLocation: true };
const VIDEO = { type: 'video', width: 3840, height: 2160, seconds: 12.5, hasLocation: true };

async function pickAndPrepare(choice, job = {}) {
  album.choice = choice;
  const asset = await library.pick(['photo', 'video']);
  return prepareAttachment(mediaProcessor, asset, {
    signal: new AbortController().signal,
    onProgress() {},
    ...job,
  }).finally(() => mediaProcessor.discard(asset.uri));
}

test.each([
  ['a landscape photo of exactly 10 MB', { bytes: 10 * MIB }, { width: 2048, height: 1536 }],
  ['a portrait one stored on its side', { isTurned: true }, { width: 1536, height: 2048 }],
  ['a photo 1 px high', { width: 9000, height: 1 }, { width: 2048, height: 1 }],
  ['a small transparent one', ...Array(2).fill({ width: 300, height: 200, isTransparent: true })],
])('%s is resized to fit, and leaves no temporary file', async (_name, metadata, expected) => {
  const photo = await pickAndPrepare({ ...PHOTO, ...metadata });
  expect(album.metadata.get(photo.uri)).toEqual({ type: 'image', ...expected });
  expect(photo).toMatchObject({ kind: 'photo', width: expected.width, height: expected.height });

  deleteAttachmentFiles(mediaProcessor, photo);
  expect([...listFiles(Paths.cache), ...album.inMemory]).toEqual([]);
});

test('a video is compressed with progress, and gets a poster and its length in milliseconds', async () => {
  const onProgress = jest.fn();
  const video = await awaitWithFakeTime(
    pickAndPrepare({ ...VIDEO, isTurned: true }, { onProgress }),
  );
  const upright = { width: 720, height: 1280 };
  expect(video).toMatchObject({ kind: 'video', durationMs: 12_500, ...upright });
  expect(album.metadata.get(video.uri)).toEqual({ type: 'video', seconds: 12.5, ...upright });
  expect(album.metadata.get(video.posterUri)).toEqual({ type: 'image', ...upright });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);

  deleteAttachmentFiles(mediaProcessor, video);
  expect(listFiles(Paths.cache)).toEqual([]);
});

test.each([
  ['This photo is 10.1 MB. Photos can be up to 10 MB.', { ...PHOTO, bytes: 10 * MIB + 1 }],
  ['This video is 70 MB. Videos can be up to 60 seconds and 50 MB.', { ...VIDEO, bytes: 70 * MIB }],
  ['This video is 1:01 long. Videos can be up to 60 seconds', { ...VIDEO, seconds: 61 }],
  ['This photo can’t be read', { ...PHOTO, fault: 'unreadable' }],
  ['This video can’t be read', { ...VIDEO, fault: 'unreadable' }],
])('"%s" is thrown before anything is compressed', async (reason, metadata) => {
  await expect(awaitWithFakeTime(pickAndPrepare(metadata))).rejects.toThrow(reason);
  expect(album.compressions).toBe(0);
  expect([...listFiles(Paths.cache), ...album.inMemory]).toEqual([]);
});

test('a video that will not compress is refused, since the original holds its location', async () => {
  const video = pickAndPrepare({ ...VIDEO, fault: 'incompressible' });
  await expect(awaitWithFakeTime(video)).rejects.toThrow('couldn’t be converted');
});

test('a failed conversion leaves no file behind', async () => {
  await expect(
    awaitWithFakeTime(pickAndPrepare({ ...VIDEO, fault: 'incompressible' })),
  ).rejects.toThrow();
  expect(listFiles(Paths.cache)).toEqual([]);
});

test('cancelling stops the compressor, or keeps it from starting', async () => {
  const cancel = new AbortController();
  const pendingConversion = pickAndPrepare(VIDEO, { signal: cancel.signal });
  await advanceTime(50);
  cancel.abort();
  await expect(awaitWithFakeTime(pendingConversion)).rejects.toThrow();
  await expect(
    awaitWithFakeTime(pickAndPrepare(VIDEO, { signal: cancel.signal })),
  ).rejects.toThrow();
  expect(album.compressions).toBe(1);
  expect(listFiles(Paths.cache)).toEqual([]);
});

test('a file of no known type is rejected, since it is the user’s own and not a copy', async () => {
  await expect(pickAndPrepare({ type: null })).rejects.toThrow('neither a photo nor a video');
});
