import { MIB, MINUTE, ApiError, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createMemoryFileStore } from '../../../dev/headless/memoryStores';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { createFakeLogger } from '../../../test/support/memory/logger';
import { CLIP_CACHE, openClipCache } from './clipCache';
import { isUnheard } from './queueState';

// Too long to be inlined in its message event.
const LONG_MS = 5 * SECOND;
const getDownloads = (phone) =>
  phone.link.requests.filter((route) => route.startsWith('GET /media'));
const createClip = (id) => ({ id, conversationId: 'north', seq: 1 });
const openTestCache = (cache) =>
  openClipCache({
    device: { cache, logger: createFakeLogger() },
    directory: 'clips',
    getPinnedIds: () => [],
  });

test('a short clip needs no download, and a long one needs exactly one', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'long', LONG_MS);
  sendClip(north, 'short', 3000);
  await advanceTime(10 * SECOND);

  expect(ben.speaker.getPlayedClips()).toEqual(['long', 'short']);
  expect(getDownloads(ben)).toHaveLength(1);
});

test('waiting clips are prefetched, so they play offline', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ['X', 'Y', 'Z'].forEach((words) => sendClip(north, words, LONG_MS));
  await advanceTime(SECOND);
  ben.link.cut();
  await advanceTime(20 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'Y', 'Z']);
});

test('a clip with a 61-minute-old signed URL is renewed and played', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.session.playback.pause();
  sendClip(north, 'old');
  await advanceTime(61 * MINUTE);
  ben.disk.clearCache();
  ben.session.playback.resume();
  await advanceTime(2 * SECOND);

  expect(ben.speaker.getPlayedClips()).toEqual(['old']);
  expect(getDownloads(ben)).toHaveLength(2);
});

test.each([
  ['corrupt', (server, clip) => server.media.set(clip.mediaKey, new Uint8Array(99))],
  ['missing', (server, clip) => server.media.delete(clip.mediaKey)],
])('a %s clip is skipped with a note, and never blocks the queue', async (_, damageClip) => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  const clip = sendClip(north, 'bad', LONG_MS);
  damageClip(server, clip);
  sendClip(north, 'good');
  await advanceTime(3 * SECOND);

  expect(ben.speaker.getPlayedClips()).toEqual(['good']);
  expect(ben.notices).toMatchObject([{ kind: 'unplayable', senderName: 'Cy' }]);
  expect(isUnheard(ben.session.queue.state.getState(), clip)).toBe(true);
});

test('a damaged copy in the cache is downloaded again', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.session.playback.pause();
  sendClip(north, 'X');
  await advanceTime();
  ben.disk.files.set(ben.disk.listFiles('clips')[0], new Uint8Array(9));
  ben.session.playback.resume();
  await advanceTime(3 * SECOND);
  expect([ben.speaker.getPlayedClips(), ben.notices]).toEqual([['X'], []]);
});

test('a download that fails once or twice is tried again', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.link.getInjectedError = (route) =>
    route.startsWith('GET /media') && getDownloads(ben).length < 3
      ? new ApiError('unavailable', 'Busy.')
      : undefined;
  sendClip(north, 'X', LONG_MS);
  await advanceTime(15 * SECOND);
  expect([ben.speaker.getPlayedClips(), ben.notices]).toEqual([['X'], []]);
});

test.each(['cut', 'silence'])(
  'a clip whose download is interrupted waits for the network (link.%s)',
  async (fault) => {
    const { ben, north, advanceTime, sendClip } = await createGroupFixture();
    ben.link.bytesPerMs = 20;
    sendClip(north, 'X', LONG_MS);
    sendClip(north, 'Y');
    await advanceTime(SECOND);
    ben.link[fault]();
    await advanceTime(5 * MINUTE);
    expect(ben.session.playback.state.getState().phase).toBe('offline');

    await ben.reconnect();
    await advanceTime(10 * SECOND);
    expect([ben.speaker.getPlayedClips(), ben.notices]).toEqual([['X', 'Y'], []]);
  },
);

test('a replay that needs the network says so at once, and does not play later', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'X');
  await advanceTime(2 * SECOND);
  ben.disk.clearCache();
  ben.link.cut();
  ben.session.playback.replayLast();
  await advanceTime();
  expect(ben.notices).toEqual([{ kind: 'replayStalled', reason: 'offline' }]);

  await ben.reconnect();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test.each([
  { limit: 'size', bytes: MIB, capacity: CLIP_CACHE.maxBytes / MIB },
  { limit: 'number of files', bytes: 10, capacity: CLIP_CACHE.maxFiles },
])(
  'the cache keeps to its $limit over restarts, and evicts the least recently used',
  async ({ bytes, capacity }) => {
    const disk = new Map();
    const open = () => openTestCache(createMemoryFileStore(disk, 'cache'));
    const clip = new Uint8Array(bytes);
    const before = await open();
    for (let index = 0; index < capacity; index++) await before.put(createClip(`${index}`), clip);
    const cache = await open();
    await cache.find('0');
    await Promise.all([cache.put(createClip('new'), clip), cache.put(createClip('newer'), clip)]);

    expect(disk.size).toBe(capacity);
    expect(await cache.find('0')).not.toBeNull();
    expect(await cache.find('1')).toBeNull();
  },
);

test('when the storage is full, old clips are evicted for a new one', async () => {
  const disk = new Map();
  const files = createMemoryFileStore(disk, 'cache');
  const write = (path, bytes) =>
    disk.size < 3 ? files.write(path, bytes) : Promise.reject(new Error('Full.'));
  const cache = await openTestCache({ ...files, write });
  for (const id of ['a', 'b', 'c', 'd']) await cache.put(createClip(id), new Uint8Array(10));
  expect(await cache.find('d')).not.toBeNull();
});
