import type { FileStore, KeyValueStore } from '@farhail/core';
import { createStore, delMany, entries, set } from 'idb-keyval';

export function createBrowserKeyValueStore(name: string): KeyValueStore {
  return {
    get: async (key) => localStorage.getItem(`${name}/${key}`),
    set: async (key, value) => localStorage.setItem(`${name}/${key}`, value),
    remove: async (key) => localStorage.removeItem(`${name}/${key}`),
  };
}

export const fetchBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

interface StoredFile {
  blob: Blob;
  writtenAt: number;
}

/** Files in IndexedDB. Each has a `blob:` address, which images, players and uploads all take. */
export async function openBrowserFiles(
  name: string,
): Promise<FileStore & { empty(): Promise<void> }> {
  const database = createStore(name, 'files');
  // A Map keeps insertion order, so the oldest file comes first.
  const files = new Map<string, { blob: Blob; uri: string }>();
  const listEntries = (directory: string) =>
    [...files].filter(([path]) => path.startsWith(`${directory}/`));

  function getBlob(path: string) {
    const file = files.get(path);
    if (!file) throw new Error(`There is no file at ${path}.`);
    return file.blob;
  }

  function evictFile(path: string) {
    const file = files.get(path);
    if (file) URL.revokeObjectURL(file.uri);
    files.delete(path);
  }

  function cacheFile(path: string, blob: Blob) {
    evictFile(path);
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function put(path: string, blob: Blob) {
    await set(path, { blob, writtenAt: Date.now() } satisfies StoredFile, database);
    cacheFile(path, blob);
  }

  function removeAll(paths: string[]) {
    paths.forEach(evictFile);
    return delMany(paths, database);
  }

  (await entries<string, StoredFile>(database))
    .sort(([, a], [, b]) => a.writtenAt - b.writtenAt)
    .forEach(([path, { blob }]) => cacheFile(path, blob));

  return {
    uri: (path) => files.get(path)?.uri ?? `blob:${location.origin}/${path}`,
    exists: async (path) => files.has(path),
    read: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    getSize: async (path) => getBlob(path).size,
    async readRange(path, offset, length) {
      const range = getBlob(path).slice(offset, offset + length);
      return new Uint8Array(await range.arrayBuffer());
    },
    write: (path, bytes) => put(path, new Blob([new Uint8Array(bytes)])),
    copyFrom: async (uri, path) => put(path, await fetchBlob(uri)),
    remove: (path) => removeAll([path, ...listEntries(path).map(([inner]) => inner)]),
    list: async (directory) =>
      listEntries(directory).map(([path, { blob }]) => ({
        name: path.slice(directory.length + 1),
        size: blob.size,
      })),
    empty: () => removeAll([...files.keys()]),
  };
}
