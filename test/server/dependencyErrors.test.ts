import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startFaultyProxy } from '../support/faultyProxy';
import { createAcceptedContact, signIn } from '../support/people';
import { createServerStorage, NO_LIMITS, startTestServer } from '../support/server';
import {
  createConnectedGroup,
  downloadMedia,
  getErrorCode,
  SHORT_CLIP,
  createRange,
  getFullHistory,
} from './groupHelpers';

const serverStorage = await createServerStorage();
const postgres = await startFaultyProxy(serverStorage.database.url);
const server = await startTestServer({
  serverStorage,
  databaseUrl: postgres.url,
  limits: NO_LIMITS,
  pushSender: { send: (pushToken) => Promise.reject(new Error(`Unknown token ${pushToken}`)) },
});
afterAll(async () => {
  await server.close();
  await postgres.close();
  await serverStorage.remove();
});

const getLog = () => server.logLines.join('');
const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;

test('when the reply to a commit is lost, listeners get resync and the retry stores no duplicate', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const request = {
    clientId: randomUUID(),
    conversationId: id,
    kind: 'text',
    body: 'Did you get this?',
  };
  postgres.loseAnswerTo('commit', request.body);
  expect(await getErrorCode(ana.send(request))).toBe('unavailable');

  await ben.waitFor('resync');
  const history = await getFullHistory(ben, id);
  expect(history).toEqual([await ana.send(request)]);
});

test('listeners are told to resync only after a stalled commit has ended', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const { query, hold } = serverStorage.database;
  await query(`
    create function stall_commit() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock(45); return null; end';
    create constraint trigger stall_commit after insert on messages initially deferred
      for each row when (new.body = 'Stalled') execute function stall_commit()`);
  const commitLock = await hold('select pg_advisory_xact_lock(45)');
  onTestFinished(commitLock.release);
  postgres.loseAnswerTo('commit', 'Stalled');
  expect(await getErrorCode(ana.sendText(id, 'Stalled'))).toBe('unavailable');

  // Cancelling the wait for the conversation's lock has the same effect as its timeout.
  const cancelLockWaits = () =>
    query(`select pg_cancel_backend(pid) from pg_stat_activity
           where datname = current_database() and wait_event = 'transactionid'`);
  await expect.poll(cancelLockWaits).toHaveLength(1);
  await expect.poll(cancelLockWaits).toHaveLength(1);
  expect(ben.getReceivedEvents('resync')).toEqual([]);

  await commitLock.release();
  await ben.waitFor('resync');
  expect(await getFullHistory(ben, id)).toMatchObject([{ body: 'Stalled' }]);
});

test.each([
  ['signOut', 'delete from "sessions"'],
  ['deleteAccount', 'delete from "users"'],
])(
  '%s disconnects the socket even if the reply to its commit is lost',
  async (method, statement) => {
    const ana = await signIn(server, 'Ana');
    const { socket } = await ana.connect();
    postgres.loseAnswerTo('commit', statement);
    expect(await getErrorCode(ana.api[method]())).not.toBe('accepted');
    await expect.poll(() => socket.connected).toBe(false);
  },
);

test('deleteOtherSessions disconnects them even if the reply to its commit is lost', async () => {
  const currentPhone = await signIn(server, 'Ana');
  const lostPhone = await signIn(server, undefined, { email: currentPhone.email });
  const { socket } = await lostPhone.connect();
  postgres.loseAnswerTo('commit', 'delete from "sessions"');
  expect(await getErrorCode(currentPhone.api.deleteOtherSessions())).toBe('unavailable');
  await expect.poll(() => socket.connected).toBe(false);
});

test('database connections dropped during sends lose and duplicate no clip', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  const outcomes = new Set();
  cy.socket.on('message', ({ seq }) => seq % 2 && postgres.dropConnections());

  async function sendClipsWithRetry(talker) {
    for (const clientId of createRange(15).map(() => randomUUID())) {
      for (let outcome; outcome !== 'accepted'; outcomes.add(outcome))
        outcome = await getErrorCode(talker.talk(id, SHORT_CLIP, { clientId }));
    }
  }
  await Promise.all([ana, ben].map(sendClipsWithRetry));
  cy.socket.off('message');

  expect([...outcomes].sort()).toEqual(['accepted', 'unavailable']);
  await expect
    .poll(async () => (await getFullHistory(cy, id)).map(({ seq }) => seq))
    .toEqual(createRange(30));
  expect(cy.seqs()).toEqual([...new Set(cy.seqs())]);
  await expect
    .poll(() => cy.seqs().length + cy.getReceivedEvents('resync').length)
    .toBeGreaterThanOrEqual(30);
});

test('while the database is down the server returns unavailable, logs no address, and then recovers', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  postgres.cut();
  expect(await getHealthStatus()).toBe(503);
  await expect(ana.sendText(id, 'Hello?')).rejects.toThrow('database is unavailable');
  expect(await getErrorCode(ana.api.requestCode(ana.email))).toBe('unavailable');
  expect(await getErrorCode(ana.connect())).toBe('unavailable');

  postgres.restore();
  await expect.poll(getHealthStatus).toBe(200);
  expect(await ben.receive(await ana.talk(id))).toMatchObject({ seq: 1 });
  expect(getLog()).toContain('The database is unavailable');
  expect(getLog()).not.toContain('@example.com');
});

test('while the media store is down clips fail and texts succeed, and clips then recover', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await rename(serverStorage.mediaDir, `${serverStorage.mediaDir}-away`);
  await writeFile(serverStorage.mediaDir, 'not a folder');
  await expect(ana.talk(id)).rejects.toThrow('media store is unavailable');
  expect(await getErrorCode(ana.upload('voice', SHORT_CLIP))).toBe('unavailable');
  await ana.sendText(id, 'Typing instead');

  await rm(serverStorage.mediaDir);
  await rename(`${serverStorage.mediaDir}-away`, serverStorage.mediaDir);
  const { seq, mediaUrl } = await ben.receive(await ana.talk(id));
  expect([seq, (await downloadMedia(server, mediaUrl)).status]).toEqual([2, 200]);
});

test('a failing push sender drops no clip, and its token stays out of the log', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  cy.close();
  await cy.api.patchAccount({ pushToken: 'token-of-cy' });
  await ben.receive(await ana.talk(id));
  await expect.poll(getLog).toContain('A push failed');
  expect(getLog()).not.toContain('token-of-cy');
});

test('a cancelled query in a direct send is reported as unavailable', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  const { conversationId } = await createAcceptedContact(ana, ben);
  const mediaKey = await ana.upload('voice', SHORT_CLIP);
  const lock = await serverStorage.database.hold('select from slots where key = $1 for update', [
    mediaKey,
  ]);
  onTestFinished(lock.release);

  const rejection = getErrorCode(ana.send({ conversationId, kind: 'voice', mediaKey }));
  const cancelBlockedQueries = () =>
    serverStorage.database.query(
      `select pg_cancel_backend(pid) from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock'`,
    );
  await expect.poll(cancelBlockedQueries).toHaveLength(1);
  expect(await rejection).toBe('unavailable');
});
