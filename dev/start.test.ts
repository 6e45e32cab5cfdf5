import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { getDevDatabaseUrl } from './server/database';

async function takePort() {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  return { port: String(holder.address().port), release: () => once(holder.close(), 'close') };
}

/** What `npm run dev` says before it gives up. `settings` is given a port where nothing listens. */
async function getStartupError(settings: (deadPort: string) => Record<string, string>) {
  const taken = await Promise.all([takePort(), takePort(), takePort()]);
  await Promise.all(taken.map(({ release }) => release()));
  const [PORT, WEB_PORT, deadPort] = taken.map(({ port }) => port);
  const { code, stdout, stderr } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/start.ts'],
    { env: { ...process.env, HOST: '', PORT, WEB_PORT, ...settings(deadPort) }, timeout: 50_000 },
  ).catch((failure) => failure);

  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr.trim().split('\n')).toHaveLength(1);
  return stderr;
}

test('without a database, one line says how to name one', async () => {
  const line = await getStartupError((port) => ({
    DATABASE_URL: `postgres://127.0.0.1:${port}/x`,
  }));
  expect(line).toMatch(/^No PostgreSQL server answers.*CREATEDB.*defaults to postgres:/);
});

test('a refused login gets one line that does not repeat the password', async () => {
  const url = Object.assign(new URL(getDevDatabaseUrl()), {
    username: 'farhail_nobody',
    password: 'hunter2',
  });
  const line = await getStartupError(() => ({ DATABASE_URL: url.href }));
  expect(line).toMatch(/^PostgreSQL refused the login.*CREATEDB/);
  expect(line).not.toContain('hunter2');
});

test('a port in use gets one line that names its setting', async () => {
  const { port, release } = await takePort();
  onTestFinished(release);
  expect(await getStartupError(() => ({ WEB_PORT: port }))).toMatch(
    new RegExp(`^Port ${port} is in use.*set WEB_PORT`),
  );
});
