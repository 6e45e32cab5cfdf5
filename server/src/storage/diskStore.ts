import { createReadStream } from 'node:fs';
import { access, constants, mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { describeError, DependencyError } from '../errors';
import type { MediaStore } from './mediaStore';

const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 } as const;

export async function openDiskStore(root: string): Promise<MediaStore> {
  await mkdir(root, DIRECTORY_OPTIONS)
    .then(() => access(root, constants.W_OK))
    .catch(DependencyError.createRethrower('media store'));
  const getPath = (key: string) => join(root, key.slice(0, 2), key);

  return {
    async put(key, content) {
      const path = getPath(key);
      const createdDirectory = await mkdir(dirname(path), DIRECTORY_OPTIONS);
      const file = await open(path, 'w');
      try {
        const bytes = Buffer.isBuffer(content) ? content : createReadStream(content.path);
        // The directory entry exists once the file is open, so the fsync calls can overlap.
        await Promise.all([
          writeFile(file, bytes).then(() => file.sync()),
          syncDirectory(dirname(path)),
          createdDirectory && syncDirectory(root),
        ]);
      } finally {
        await file.close();
      }
    },

    async size(key) {
      try {
        return (await stat(getPath(key))).size;
      } catch (error) {
        if (describeError(error).code === 'ENOENT') return null;
        throw error;
      }
    },

    read: async (key, range) => (await open(getPath(key))).createReadStream(range),
    remove: (key) => rm(getPath(key), { force: true }),
  };
}

/** A new file's name is durable only after an fsync of its directory, which Windows lacks. */
async function syncDirectory(path: string) {
  if (process.platform === 'win32') return;
  const directory = await open(path);
  await directory.sync().finally(() => directory.close());
}
