import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { getSiblingUrl } from '../../dev/server/database';
import { runBuiltServer, startBuiltServer } from '../support/builtServer';
import { startFaultyProxy } from '../support/faultyProxy';
import { rawRequest, signIn } from '../support/people';
import {
  createConnectedGroup,
  downloadMedia,
  connectUser,
  getErrorCode,
  SHORT_CLIP,
  createRange,
  getFullHistory,
} from './groupHelpers';

const server = await startBuiltServer();
afterAll(server.close);

/** Returns the output of a server that cannot start. */
async function getStartupError(settings) {
  const { exited, logLines } = await runBuiltServer(settings);
  expect([await exited, logLines.length]).toEqual([1, 1]);
  return logLines[0];
}

test('someone signs in by real mail and is heard, and the log records it without a secret', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const { mediaUrl } = await ben.receive(await ana.talk(id));
  await ana.api.patchAccount({ pushToken: 'token-of-ana' });
  const { bytes, headers } = await downloadMedia(server, mediaUrl);
  expect(bytes.equals(SHORT_CLIP)).toBe(true);
  expect(server.smtp.mails[0].from).toBe('codes@farhail.example');

  const getRequestIds = () => server.logLines().map((line) => JSON.parse(line).req?.id);
  await expect.poll(getRequestIds).toContain(headers.get('X-Request-Id'));
  const secrets = [
    ana.email,
    `"${server.getSignInCode(ana.email)}"`,
    ana.token,
    'token-of-ana',
    mediaUrl.split('signature=')[1],
  ];
  expect(secrets.filter((secret) => server.logLines().join().includes(secret))).toEqual([]);
});

test('the production server has no inbox and lets no web page in', async () => {
  const { status, headers } = await rawRequest(server.url, 'GET', '/dev/inbox', {
    headers: { Origin: 'http://localhost:8081' },
  });
  expect([status, headers.get('Access-Control-Allow-Origin')]).toEqual([404, null]);
});

test('every missing or wrong setting is named, in one line', async () => {
  expect(await getStartupError({ SECRET: 'short', PORT: 'eighty', S3_BUCKET: 'talk' })).toMatch(
    /DATABASE_URL is not set; SECRET must have at least 32.*SMTP_URL is not.*MAIL_FROM is not.*PORT must.*S3_ENDPOINT is not/,
  );
});

test('no database, a rejected login and a port in use each get one line that says what to do', async () => {
  const { url } = server.database;
  const closed = await startFaultyProxy(url);
  await closed.close();
  const getDatabaseError = (DATABASE_URL) => getStartupError({ ...server.settings, DATABASE_URL });

  expect(await getDatabaseError(closed.url)).toContain('No PostgreSQL server answers');
  expect(await getDatabaseError(getSiblingUrl(url, 'farhail_never_made'))).toContain(
    'does not exist. Create it',
  );
  expect(
    await getDatabaseError(Object.assign(new URL(url), { username: 'farhail_nobody' }).href),
  ).toContain('refused the login');
  expect(await getStartupError(server.settings)).toContain(
    `Port ${server.settings.PORT} is in use`,
  );
});

test('an unencoded # in the database password gets one line that says what to do', async () => {
  const DATABASE_URL = 'postgres://farhail:top#secret@127.0.0.1/farhail';
  expect(await getStartupError({ ...server.settings, DATABASE_URL })).toContain(
    'DATABASE_URL is not a valid URL. Percent-encode its password.',
  );
});

test('while mail is down sign-in says so, and those tries count against nobody', async () => {
  const email = 'patient@example.com';
  server.smtp.rejectRecipients(451, `4.3.0 <${email}>: try again later`);
  for (let attemptCount = 0; attemptCount < 10; attemptCount++)
    await expect(signIn(server, 'Pat', { email })).rejects.toThrow('mail server is unavailable');
  server.smtp.rejectRecipients(550, '5.1.1 No such mailbox');
  await expect(signIn(server)).rejects.toThrow('Check its spelling');
  server.smtp.accept();

  expect((await signIn(server, 'Pat', { email })).user.profileComplete).toBe(true);
  await expect.poll(() => server.logLines().join()).toContain('try again later');
  expect(server.logLines().join()).not.toContain(email);
});

test('on SIGTERM, sends that have arrived are acknowledged and delivered before the server exits', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const lock = await server.database.hold('select from conversations where id = $1 for update', [
    id,
  ]);
  const pendingSends = Promise.all(createRange(5).map((n) => ana.sendText(id, `${n}`)));
  await ana.flushPendingEvents();
  const exited = server.stop('SIGTERM');
  await expect.poll(() => server.logLines().join()).toContain('Shutting down');
  expect(await getErrorCode(ben.sendText(id, 'Too late'))).toBe('unavailable');
  await lock.release();

  expect((await pendingSends).map(({ seq }) => seq)).toEqual(createRange(5));
  expect(await exited).toBe(0);
  expect(ben.seqs()).toEqual(createRange(5));
  await server.start();
});

test('on SIGTERM, the server exits without waiting for a blocked query to time out', async () => {
  const { id, ana } = await createConnectedGroup(server);
  const lock = await server.database.hold('select from conversations where id = $1 for update', [
    id,
  ]);
  ana.sendText(id, 'Blocked').catch(() => {});
  await ana.flushPendingEvents();
  // As a supervisor would: after the 8 s shutdown timeout, and before the 20 s query timeout.
  const killTimer = setTimeout(() => server.stop('SIGKILL'), 16_000);
  const exitCode = await server.stop('SIGTERM');
  clearTimeout(killTimer);
  await lock.release();
  await server.start();

  expect(exitCode).toBe(0);
});

test('after SIGKILL during sends and a restart, the server has every acknowledged clip, once', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  const outboxes = [ana, ben].map((talker) => ({
    talker,
    unsent: createRange(10).map(() => randomUUID()),
  }));
  const acknowledged = [];
  async function flushOutbox({ talker, unsent }) {
    const { talk } = await connectUser(talker);
    for (; unsent.length; unsent.shift())
      acknowledged.push(await talk(id, SHORT_CLIP, { clientId: unsent[0] }));
  }
  const killed = cy.receive({ conversationId: id, seq: 7 }).then(() => server.stop('SIGKILL'));
  await Promise.allSettled([killed, ...outboxes.map(flushOutbox)]);
  await server.start();
  await Promise.all(outboxes.map(flushOutbox));

  const history = await getFullHistory(cy, id);
  expect(history.map(({ seq }) => seq)).toEqual(createRange(20));
  expect(new Set(history.map((message) => message.id))).toEqual(
    new Set(acknowledged.map((message) => message.id)),
  );
  for (const { mediaUrl } of history)
    expect((await downloadMedia(server, mediaUrl)).bytes.equals(SHORT_CLIP)).toBe(true);
});
