import type { FileStore, KeyValueStore } from '@farhail/core';

export function createMemoryKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

/** Files by their address, shared by every store of one device. */
export type MemoryDisk = Map<string, Uint8Array>;

export function readFromDisk(disk: MemoryDisk, uri: string): Uint8Array {
  const bytes = disk.get(uri);
  if (!bytes) throw new Error(`There is no file at ${uri}.`);
  return bytes;
}

export function createMemoryFileStore(disk: MemoryDisk, root: string): FileStore {
  const uri = (path: string) => `memory://${root}/${path}`;
  const listEntries = (directory: string) =>
    [...disk].filter(([key]) => key.startsWith(`${uri(directory)}/`));
  return {
    uri,
    exists: async (path) => disk.has(uri(path)),
    read: async (path) => readFromDisk(disk, uri(path)),
    getSize: async (path) => readFromDisk(disk, uri(path)).length,
    readRange: async (path, offset, length) =>
      readFromDisk(disk, uri(path)).subarray(offset, offset + length),
    write: async (path, bytes) => void disk.set(uri(path), bytes),
    copyFrom: async (from, path) => void disk.set(uri(path), readFromDisk(disk, from)),
    list: async (directory) =>
      listEntries(directory).map(([key, { length }]) => ({
        name: key.slice(uri(directory).length + 1),
        size: length,
      })),
    async remove(path) {
      if (!disk.delete(uri(path))) listEntries(path).forEach(([key]) => disk.delete(key));
    },
  };
}
