import { execFile } from 'node:child_process';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { buildServer } from './builtServer';

/** Runs the built operator command. Resolves with its output, or rejects with `code` and `stderr`. */
export async function runAdminCommand(env: Record<string, string>, ...args: string[]) {
  const bundlePath = join(dirname(await buildServer()), 'admin.js');
  const { stdout } = await promisify(execFile)(process.execPath, [bundlePath, ...args], { env });
  return stdout;
}
