import { randomUUID } from 'node:crypto';
import { lstat, readdir, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { UNUSED_SLOT_TTL_MS } from '@farhail/protocol';
import { describeError } from '../../errors';

const FILE_PREFIX = 'farhail-upload-';
// In a container, every run has the same pid.
const OWN_FILE_PREFIX = `${FILE_PREFIX}pid${process.pid}-${randomUUID()}-`;

export const createTempFilePath = () => join(tmpdir(), OWN_FILE_PREFIX + randomUUID());

function isProcessRunning(pid: number) {
  try {
    // Signal 0 only checks that the process exists.
    return process.kill(pid, 0);
  } catch (error) {
    return describeError(error).code !== 'ESRCH';
  }
}

function hasWriterExited(fileName: string) {
  const pid = Number(/-pid(\d+)-/.exec(fileName)?.[1]);
  if (!pid) return false;
  return pid === process.pid || !isProcessRunning(pid);
}

/** Deletes the upload files of processes that have exited, and any that have expired by `now`. */
export async function deleteAbandonedTempFiles(now: number) {
  const fileNames = (await readdir(tmpdir())).filter(
    (name) => name.startsWith(FILE_PREFIX) && !name.startsWith(OWN_FILE_PREFIX),
  );
  for (const fileName of fileNames) {
    const path = join(tmpdir(), fileName);
    try {
      const isExpired = (await lstat(path)).mtimeMs < now - UNUSED_SLOT_TTL_MS;
      if (isExpired || hasWriterExited(fileName)) await unlink(path);
    } catch (error) {
      // Another server has just deleted the file, or it belongs to another system user.
      const { code } = describeError(error);
      if (code !== 'ENOENT' && code !== 'EPERM') throw error;
    }
  }
}
