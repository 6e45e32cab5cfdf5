import { rm, writeFile } from 'node:fs/promises';
import type { Evidence, EvidenceFile } from '../../db/schema';
import { DependencyError } from '../../errors';
import type { MediaStore } from '../../storage/mediaStore';
import { splitFileName } from '../media/formats';
import { createTempFilePath } from '../media/tempFiles';

/** Does nothing if the source is gone or the copy is complete. */
async function copyFile(store: MediaStore, { sourceFile, copyKey }: EvidenceFile) {
  const { key: sourceKey } = splitFileName(sourceFile);
  const size = await store.size(sourceKey);
  if (size === null || size === (await store.size(copyKey))) return;

  const path = createTempFilePath();
  try {
    await writeFile(path, await store.read(sourceKey), { mode: 0o600, flag: 'wx' });
    await store.put(copyKey, { path, size });
  } finally {
    await rm(path, { force: true });
  }
}

export async function copyEvidenceFiles(store: MediaStore, { files }: Evidence) {
  for (const file of files)
    await copyFile(store, file).catch(DependencyError.createRethrower('media store'));
}

export async function deleteEvidenceFiles(store: MediaStore, { files }: Evidence) {
  for (const { copyKey } of files)
    await store.remove(copyKey).catch(DependencyError.createRethrower('media store'));
}
