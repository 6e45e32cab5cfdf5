import { createReadStream } from 'node:fs';
import { access, constants, mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { describeError, Outage } from '../faults';
import type { MediaStore } from './mediaStore';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 } as const;

export async function openDiskStore(root: string): Promise<MediaStore> {
  await mkdir(root, PRIVATE_FOLDER)
    .then(() => access(root, constants.W_OK))
    .catch(Outage.of('media store'));
  const pathOf = (key: string) => join(root, key.slice(0, 2), key);

  return {
    async put(key, content) {
      const path = pathOf(key);
      if (await mkdir(dirname(path), PRIVATE_FOLDER)) await flushFolder(root);
      const bytes = Buffer.isBuffer(content) ? content : createReadStream(content.path);
      await writeFile(path, bytes, { flush: true });
      await flushFolder(dirname(path));
    },

    async size(key) {
      try {
        return (await stat(pathOf(key))).size;
      } catch (error) {
        if (describeError(error).code === 'ENOENT') return null;
        throw error;
      }
    },

    read: async (key, range) => (await open(pathOf(key))).createReadStream(range),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}

/** A new file's name is durable only once its folder is. Windows cannot flush one. */
async function flushFolder(path: string) {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}
