import { execFile } from 'node:child_process';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { buildServer } from './builtServer';
import { TEST_SECRET, type ServerStorage } from './server';

/** Returns the settings for an operator command on the given database and media directory. */
export const getAdminSettings = ({ database, mediaDir }: ServerStorage) => ({
  DATABASE_URL: database.url,
  MEDIA_DIR: mediaDir,
  SECRET: TEST_SECRET,
  // Required, although no command sends mail.
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'codes@farhail.example',
});

/** Runs the built operator command. Resolves with its output, or rejects with `code` and `stderr`. */
export async function runAdminCommand(env: Record<string, string>, ...args: string[]) {
  const bundlePath = join(dirname(await buildServer()), 'admin.js');
  const { stdout } = await promisify(execFile)(process.execPath, [bundlePath, ...args], { env });
  return stdout;
}
