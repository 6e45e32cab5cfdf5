import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Limits } from '@farhail/server';
import { createServerStorage, findLastSignInCode, TEST_SECRET, type ServerStorage } from './server';
import { startSmtpListener } from './smtp';

const SERVER_DIR = fileURLToPath(new URL('../../server', import.meta.url));
const MAX_LOG_LINES = 10_000;

let buildPromise: Promise<unknown> | undefined;

/** Builds the production bundle, once per process, and returns its path. */
export async function buildServer() {
  await (buildPromise ??= promisify(execFile)(process.execPath, ['build.js'], { cwd: SERVER_DIR }));
  return `${SERVER_DIR}/dist/index.js`;
}

/** Runs the production bundle with exactly these settings. */
export async function runBuiltServer(env: Record<string, string>, nodeArgs: string[] = []) {
  const bundlePath = await buildServer();
  const child = spawn(process.execPath, [...nodeArgs, bundlePath], {
    cwd: SERVER_DIR,
    env,
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', killChild);
    return code as number | null;
  });

  const logLines: string[] = [];
  const listening = new Promise<string | null>((resolve) => {
    void exited.then(() => resolve(null));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (logLines.push(line) > 2 * MAX_LOG_LINES) logLines.splice(0, MAX_LOG_LINES);
        if (line.includes('Farhail is listening')) resolve(JSON.parse(line).url);
      });
    }
  });
  return { child, logLines, exited, url: await listening };
}

interface Options {
  serverStorage?: ServerStorage;
  limits?: Partial<Limits>;
  env?: Record<string, string>;
  nodeArgs?: string[];
}

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;

/** The production server as a child process, mailing its codes to a real SMTP listener. */
export async function startBuiltServer({
  serverStorage: sharedStorage,
  limits = {},
  env,
  nodeArgs,
}: Options = {}) {
  const serverStorage = sharedStorage ?? (await createServerStorage());
  const smtp = await startSmtpListener();
  const settings = {
    DATABASE_URL: serverStorage.database.url,
    SECRET: TEST_SECRET,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Farhail <codes@farhail.example>',
    MEDIA_DIR: serverStorage.mediaDir,
    PORT: '0',
    LIMITS: Object.entries(limits)
      .map((pair) => pair.join('='))
      .join(),
    ...env,
  };
  let run: Awaited<ReturnType<typeof runBuiltServer>>;

  async function start() {
    run = await runBuiltServer(settings, nodeArgs);
    if (!run.url) throw new Error(`The server did not start: ${run.logLines.join('\n')}`);
    settings.PORT = new URL(run.url).port;
    return run.url;
  }

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    run.child.kill(signal);
    return run.exited;
  }

  async function close() {
    await stop();
    await smtp.close();
    if (!sharedStorage) await serverStorage.remove();
  }

  return {
    url: await start().catch((error) => close().then(() => Promise.reject(error))),
    serverStorage,
    database: serverStorage.database,
    settings,
    smtp,
    getPid: () => run.child.pid,
    logLines: () => run.logLines,
    getSignInCode: (email: string) => findLastSignInCode(smtp.mails, email),
    /** Resolves with the exit code. */
    stop,
    /** Starts it again, on the same port and data. */
    start,
    close,
  };
}
