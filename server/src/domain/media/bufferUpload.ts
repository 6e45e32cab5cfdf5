import { rm, stat, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { ApiError, type MediaKind } from '@farhail/protocol';
import { DependencyError } from '../../errors';
import type { Content } from '../../storage/mediaStore';
import { checkSize } from './slots';
import { createTempFilePath } from './tempFiles';

async function* enforceSizeLimit(kind: MediaKind, chunks: AsyncIterable<Buffer>) {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    checkSize(kind, size);
    yield chunk;
  }
}

/** Buffers an upload while `accept` runs: a clip in memory, anything larger in a temporary file. */
export async function bufferUpload(
  kind: MediaKind,
  body: AsyncIterable<Buffer>,
  processUpload: (upload: Content) => Promise<unknown>,
) {
  const chunks = enforceSizeLimit(kind, body);
  if (kind === 'voice') return processUpload(await buffer(chunks));

  const path = createTempFilePath();
  try {
    await writeFile(path, chunks, { mode: 0o600, flag: 'wx' }).catch((error: unknown) => {
      throw error instanceof ApiError ? error : new DependencyError('media store', error);
    });
    return await processUpload({ path, size: (await stat(path)).size });
  } finally {
    await rm(path, { force: true });
  }
}
