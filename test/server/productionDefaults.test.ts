import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, truncate } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { KIB, MIB } from '@farhail/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { buildServer, runBuiltServer, startBuiltServer } from '../support/builtServer';
import { rawRequest, signIn } from '../support/people';
import { findLastSignInCode } from '../support/server';
import { startSmtpListener } from '../support/smtp';
import { createConnectedGroup, createRange } from './groupHelpers';

async function startServer(options = {}) {
  const server = await startBuiltServer(options);
  onTestFinished(server.close);
  return server;
}

async function createTempDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'farhail-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Starts a server whose standard output and error go to a file that is limited to a few lines. */
async function startServerWithSmallLogFile() {
  const { settings, url, stop } = await startServer();
  await stop();
  const logPath = join(await createTempDirectory(), 'server.log');
  const script = 'ulimit -f 1 && exec "$0" "$1" >> "$2" 2>&1';
  const child = spawn('/bin/sh', ['-c', script, process.execPath, await buildServer(), logPath], {
    env: settings,
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const readLog = () => readFile(logPath, 'utf8');
  await expect.poll(readLog).toContain('Farhail is listening');
  const getHealthStatus = async () => (await rawRequest(url, 'GET', '/health')).status;
  const fillLog = () => Promise.all(createRange(20).map(getHealthStatus));
  return { child, logPath, readLog, getHealthStatus, fillLog };
}

/** Sends the first part of a video, and resolves with the name of its temporary file. */
async function startPartialUpload(server, tempDirectory) {
  const earlierNames = await readdir(tempDirectory);
  const { api } = await signIn(server);
  const { uploadUrl } = await api.createUploadSlot({ kind: 'video', contentType: 'video/mp4' });
  const upload = request(server.url + uploadUrl, {
    method: 'PUT',
    headers: { 'Content-Length': MIB },
  });
  // Killing the server resets the connection.
  upload.on('error', () => {}).write(Buffer.alloc(64 * KIB));
  onTestFinished(() => void upload.destroy());
  await expect.poll(() => readdir(tempDirectory)).toHaveLength(earlierNames.length + 1);
  return (await readdir(tempDirectory)).find((name) => !earlierNames.includes(name));
}

test('requests are answered while the log file cannot grow', async () => {
  const { fillLog, getHealthStatus } = await startServerWithSmallLogFile();
  await fillLog();
  expect(await getHealthStatus()).toBe(200);
});

test('SIGTERM stops the server while the log file cannot grow', async () => {
  const { child, fillLog } = await startServerWithSmallLogFile();
  await fillLog();
  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('logging resumes when the log file has room again', async () => {
  const { logPath, readLog, fillLog, getHealthStatus } = await startServerWithSmallLogFile();
  await fillLog();
  await truncate(logPath);
  await getHealthStatus();
  await expect.poll(readLog).toContain('/health');
});

test('200 people sign in at once through an SMTP server that allows 10 connections', async () => {
  const smtp = await startSmtpListener({ maxClients: 10 });
  onTestFinished(smtp.close);
  const { url } = await startServer({ env: { SMTP_URL: smtp.url } });
  // Raw requests have no timeout, so the result does not depend on the machine's speed.
  async function getSignInStatus(email) {
    await rawRequest(url, 'POST', '/auth/code', { body: { email } });
    const body = { email, code: findLastSignInCode(smtp.mails, email) };
    return (await rawRequest(url, 'POST', '/auth/signin', { body })).status;
  }
  const statuses = await Promise.all(
    createRange(200).map((index) => getSignInStatus(`user${index}@example.com`)),
  );
  expect(new Set(statuses)).toEqual(new Set([200]));
});

test.each([
  ['count separately by default', {}, [204, 204, 429]],
  ['count as one with TRUST_PROXY=0', { TRUST_PROXY: '0' }, [204, 429, 429]],
])('callers behind a proxy on loopback %s', async (_, env, expected) => {
  const { url } = await startServer({ env, limits: { codesPerAddress: 1 } });
  const statuses = [];
  for (const forwardedFor of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1']) {
    const { status } = await rawRequest(url, 'POST', '/auth/code', {
      body: { email: 'driver@example.com' },
      headers: { 'X-Forwarded-For': forwardedFor },
    });
    statuses.push(status);
  }
  expect(statuses).toEqual(expected);
});

/** Stores a clip, then returns a function that runs the server with an empty media directory. */
async function createDatabaseWithoutMedia() {
  const server = await startServer();
  const { id, ana } = await createConnectedGroup(server);
  await ana.talk(id);
  await server.stop();
  async function runServer() {
    const run = await runBuiltServer({
      ...server.settings,
      MEDIA_DIR: await createTempDirectory(),
    });
    onTestFinished(() => void run.child.kill('SIGKILL'));
    return run;
  }
  return { database: server.database, runServer };
}

test('a server whose media directory lacks the stored files exits and names MEDIA_DIR', async () => {
  const { runServer } = await createDatabaseWithoutMedia();
  const { logLines, exited } = await runServer();
  expect(logLines).toEqual([expect.stringContaining('Check MEDIA_DIR')]);
  expect(await exited).toBe(1);
});

test('the documented statement lets a server start after its media is lost', async () => {
  const { database, runServer } = await createDatabaseWithoutMedia();
  await database.query(`update slots set file = null where state = 'spent'`);
  expect((await runServer()).url).not.toBeNull();
});

test('a restart after SIGKILL deletes the partial upload', async () => {
  const TMPDIR = await createTempDirectory();
  const server = await startServer({ env: { TMPDIR } });
  await startPartialUpload(server, TMPDIR);
  await server.stop('SIGKILL');
  await server.start();
  await expect.poll(() => readdir(TMPDIR)).toEqual([]);
});

test('a starting server keeps the partial upload of a running one', async () => {
  const TMPDIR = await createTempDirectory();
  const first = await startServer({ env: { TMPDIR } });
  const fileName = await startPartialUpload(first, TMPDIR);
  const second = await startServer({ serverStorage: first.serverStorage, env: { TMPDIR } });
  // Shutdown waits for the cleanup that began at startup.
  await second.stop();
  expect(await readdir(TMPDIR)).toEqual([fileName]);
});
