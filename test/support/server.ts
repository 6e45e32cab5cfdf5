import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { PushAlert } from '@farhail/protocol';
import {
  createLog,
  DEFAULT_LIMITS,
  openDiskStore,
  startServer,
  type Mail,
  type ServerDependencies,
} from '@farhail/server';
import { createTestDatabase } from './database';

export const TEST_SECRET = 'a-secret-that-only-tests-ever-use';
export const SUPPORT_EMAIL = 'support@farhail.example';

/** Pass as `limits` where a test or benchmark would exceed the rate limits. */
export const NO_LIMITS = Object.fromEntries(
  Object.keys(DEFAULT_LIMITS).map((name) => [name, 1e15]),
);

/** A database and a media directory. Several servers, or restarts of one, can share them. */
export type ServerStorage = Awaited<ReturnType<typeof createServerStorage>>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export async function createServerStorage() {
  const database = await createTestDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'farhail-media-'));
  return {
    database,
    mediaDir,
    async remove() {
      await database.drop();
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}

/** Returns the sign-in code in the last mail to `email`. */
export const findLastSignInCode = (mails: Pick<Mail, 'to' | 'text'>[], email: string) =>
  mails.findLast(({ to }) => to === email)?.text.match(/code is (\d+)/)?.[1];

/** The real server in this process, on a free port, with its mail, pushes and log recorded. */
export async function startTestServer({
  serverStorage: sharedStorage,
  ...overrides
}: Partial<ServerDependencies> & { serverStorage?: ServerStorage } = {}) {
  const serverStorage = sharedStorage ?? (await createServerStorage());
  const mails: Mail[] = [];
  const pushes: ({ pushToken: string } & PushAlert)[] = [];
  const logLines: string[] = [];
  const server = await startServer({
    databaseUrl: serverStorage.database.url,
    secret: TEST_SECRET,
    host: '127.0.0.1',
    port: 0,
    mailer: { send: async (mail) => void mails.push(mail) },
    supportEmail: SUPPORT_EMAIL,
    pushSender: { send: async (pushToken, alert) => void pushes.push({ pushToken, ...alert }) },
    store: await openDiskStore(serverStorage.mediaDir),
    log: createLog(
      {},
      {
        write(line) {
          logLines.push(line);
          if (line.includes('Unexpected failure')) process.stderr.write(line);
        },
      },
    ),
    ...overrides,
  });
  return {
    ...server,
    serverStorage,
    database: serverStorage.database,
    mails,
    pushes,
    logLines,
    getSignInCode: (email: string) => findLastSignInCode(mails, email),
    async close() {
      await server.close();
      if (!sharedStorage) await serverStorage.remove();
    },
  };
}
