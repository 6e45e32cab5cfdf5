import { File, Paths } from 'expo-file-system';
import { createNativeDevice } from '../../mobile/services';
import { listFiles } from './nativeHarness';

const bytes = (...values) => new Uint8Array(values);
const { write } = File.prototype;

test('a written file creates its directories, replaces the last one and reads back', async () => {
  const { documents, cache } = createNativeDevice();
  await documents.write('ana/outbox/a.m4a', bytes(1, 2, 3));
  await documents.write('ana/outbox/a.m4a', bytes(4));
  expect(await documents.read('ana/outbox/a.m4a')).toEqual(bytes(4));
  expect(await documents.exists('ana/outbox/a.m4a')).toBe(true);
  expect(await cache.exists('ana/outbox/a.m4a')).toBe(false);
  expect(listFiles(Paths.document)).toEqual(['a.m4a']);
});

test.each([
  ['with an error', new Error('The disk is full.')],
  ['without a word', null],
])(
  'a full disk that stops a write %s leaves the old file and no partial one',
  async (_how, error) => {
    const { documents } = createNativeDevice();
    await documents.write('a.m4a', bytes(1));
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (content) {
      write.call(this, content.slice(0, 2));
      if (error) throw error;
    });
    await expect(documents.write('a.m4a', bytes(5, 6, 7, 8))).rejects.toThrow('full');
    expect(await documents.read('a.m4a')).toEqual(bytes(1));
    expect(listFiles(Paths.document)).toEqual(['a.m4a']);
  },
);

test('a copy that a crash interrupted is never visible, and is cleared after the restart', async () => {
  const picked = new File(Paths.cache, 'picked.mov');
  picked.write(bytes(1, 2, 3));
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce((target) => {
    target.write(bytes(1));
    return new Promise(() => {});
  });
  void createNativeDevice().documents.copyFrom(picked.uri, 'ana/a.mp4');

  const { documents } = createNativeDevice();
  expect(await documents.exists('ana/a.mp4')).toBe(false);
  await documents.copyFrom(picked.uri, 'ana/b.mp4');
  expect(await documents.read('ana/b.mp4')).toEqual(bytes(1, 2, 3));
  expect(listFiles(Paths.document)).toEqual(['b.mp4']);
  expect(picked.exists).toBe(true);
});

test('a directory lists its files oldest first, and a missing one is empty', async () => {
  const { cache } = createNativeDevice();
  expect(await cache.list('clips')).toEqual([]);
  await cache.write('clips/a', bytes(1));
  await cache.write('clips/b', bytes(1));
  await cache.write('clips/inner/c', bytes(1));
  await cache.write('clips/a', bytes(1, 2));
  expect(await cache.list('clips')).toMatchObject([
    { name: 'b', size: 1 },
    { name: 'a', size: 2 },
  ]);
});

test('remove deletes a file or a directory, and ignores a missing path', async () => {
  const { documents } = createNativeDevice();
  for (const path of ['ana/outbox/a', 'ben/b', 'ben/c']) await documents.write(path, bytes(1));
  for (const path of ['ana', 'ben/b', 'nobody']) await documents.remove(path);
  expect(listFiles(Paths.document)).toEqual(['c']);
});

test('an upload is one PUT that reports progress and returns an error response', async () => {
  const errorResponse = { status: 413, body: '{}', headers: {} };
  const native = jest
    .spyOn(File.prototype, 'upload')
    .mockImplementationOnce(async (_url, options) => {
      options.onProgress({ bytesSent: 0, totalBytes: -1 });
      options.onProgress({ bytesSent: 1, totalBytes: 4 });
      return errorResponse;
    });
  const { signal } = new AbortController();
  const onProgress = jest.fn();
  const { upload, documents } = createNativeDevice();
  const file = { uri: documents.uri('a.jpg'), contentType: 'image/jpeg' };

  expect(await upload({ ...file, url: '/slot', signal, onProgress })).toBe(errorResponse);
  expect(onProgress.mock.calls).toEqual([[0], [0.25]]);
  expect(native.mock.contexts[0].uri).toBe(file.uri);
  expect(native.mock.calls).toMatchObject([
    ['/slot', { httpMethod: 'PUT', headers: { 'Content-Type': 'image/jpeg' }, signal }],
  ]);
});
