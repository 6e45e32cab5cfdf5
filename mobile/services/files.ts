import type { FileStore } from '@farhail/core';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode } from 'expo-file-system';

/** `entry.delete` throws if the entry does not exist. */
export function deleteIfExists(entry: File | Directory): void {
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

const ensureDirectory = (directory: Directory) =>
  directory.create({ intermediates: true, idempotent: true });

export function createFileStore(root: Directory): FileStore {
  const getFile = (path: string) => new File(root, path);
  const tempDirectory = new Directory(root, 'drafts');
  let isTempCleared = false;

  /** Writes a temporary file and moves it to `path`. The first call deletes stale temporary files. */
  async function writeAtomically(
    path: string,
    writeContent: (tempFile: File) => void | Promise<void>,
  ) {
    if (!isTempCleared) deleteIfExists(tempDirectory);
    isTempCleared = true;
    ensureDirectory(tempDirectory);
    const tempFile = new File(tempDirectory, randomUUID());
    const target = getFile(path);
    try {
      await writeContent(tempFile);
      ensureDirectory(target.parentDirectory);
      tempFile.moveSync(target, { overwrite: true });
    } catch (error) {
      deleteIfExists(tempFile);
      throw error;
    }
  }

  return {
    uri: (path) => getFile(path).uri,
    exists: async (path) => getFile(path).exists,
    // Only clips are read. On iOS the asynchronous call would queue behind a slow audio mode change.
    read: async (path) => getFile(path).bytesSync(),
    getSize: async (path) => getFile(path).size,
    readRange: async (path, offset, length) => readFileRange(getFile(path), offset, length),
    copyFrom: (uri, path) => writeAtomically(path, (tempFile) => new File(uri).copy(tempFile)),

    write: (path, bytes) =>
      writeAtomically(path, (tempFile) => {
        tempFile.write(bytes);
        // On a full disk, Android truncates the write without an error.
        if (tempFile.size !== bytes.length) throw new Error('The phone’s storage is full.');
      }),

    async remove(path) {
      deleteIfExists(getFile(path));
      deleteIfExists(new Directory(root, path));
    },

    async list(path) {
      const directory = new Directory(root, path);
      return (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File)
        .map(({ name, size, lastModified }) => ({ name, size, writtenAt: lastModified ?? 0 }))
        .sort((a, b) => a.writtenAt - b.writtenAt);
    },
  };
}
