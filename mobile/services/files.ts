import type { FileStore } from '@farhail/core';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode } from 'expo-file-system';

/** Deletes what may not be there, which the library itself refuses. */
export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Reads up to `length` bytes at `offset`. */
export function readFileRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

const ensure = (folder: Directory) => folder.create({ intermediates: true, idempotent: true });

export function createFileStore(root: Directory): FileStore {
  const fileAt = (path: string) => new File(root, path);
  const drafts = new Directory(root, 'drafts');
  let isSwept = false;

  /** A file gets its name only when it is whole. What a crash left half-written goes first. */
  async function place(path: string, fill: (draft: File) => void | Promise<void>) {
    if (!isSwept) discard(drafts);
    isSwept = true;
    ensure(drafts);
    const draft = new File(drafts, randomUUID());
    const target = fileAt(path);
    try {
      await fill(draft);
      ensure(target.parentDirectory);
      draft.moveSync(target, { overwrite: true });
    } catch (error) {
      discard(draft);
      throw error;
    }
  }

  return {
    uri: (path) => fileAt(path).uri,
    exists: async (path) => fileAt(path).exists,
    // Only clips are read. On iOS the asynchronous call would queue behind a slow audio mode change.
    read: async (path) => fileAt(path).bytesSync(),
    getSize: async (path) => fileAt(path).size,
    readRange: async (path, offset, length) => readFileRange(fileAt(path), offset, length),
    copyFrom: (uri, path) => place(path, (draft) => new File(uri).copy(draft)),

    write: (path, bytes) =>
      place(path, (draft) => {
        draft.write(bytes);
        // Android writes what fits and says nothing.
        if (draft.size !== bytes.length) throw new Error('The phone’s storage is full.');
      }),

    async remove(path) {
      discard(fileAt(path));
      discard(new Directory(root, path));
    },

    async list(path) {
      const folder = new Directory(root, path);
      return (folder.exists ? folder.list() : [])
        .filter((entry) => entry instanceof File)
        .map(({ name, size, lastModified }) => ({ name, size, writtenAt: lastModified ?? 0 }))
        .sort((a, b) => a.writtenAt - b.writtenAt);
    },
  };
}
