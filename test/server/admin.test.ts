import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startBuiltServer } from '../support/builtServer';
import { createTestPerson, signIn } from '../support/people';
import { runAdminCommand } from '../support/runAdmin';
import { startTestServer } from '../support/server';
import { createConnectedGroup, downloadMedia, getErrorCode, listStoredKeys } from './groupHelpers';

const server = await startBuiltServer();
afterAll(server.close);

const runAdmin = (...args: string[]) => runAdminCommand(server.settings, ...args);

test('a report is mailed to the address in MAIL_FROM by default', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  const { id } = await ana.api.createReport({ reason: 'spam', userId: ben.id });
  const getRecipient = () => server.smtp.mails.find(({ text }) => text.includes(id))?.to;
  await expect.poll(getRecipient).toBe('codes@farhail.example');
});

test('reports lists each report with its reason and target', async () => {
  const { id: conversationId, ben } = await createConnectedGroup(server);
  const { id } = await ben.api.createReport({ reason: 'sexual', conversationId });
  expect(await runAdmin('reports')).toMatch(
    new RegExp(`${id} .* sexual +group +${conversationId}`),
  );
});

test('report saves the clip of a message that was deleted since', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const clip = await ben.talk(id);
  const { bytes } = await downloadMedia(server, clip.mediaUrl);
  const report = await ana.api.createReport({ reason: 'abuse', messageId: clip.id });
  await ben.request('DELETE', `/conversations/${id}/messages/${clip.id}`);
  const outputDirectory = await mkdtemp(join(tmpdir(), 'farhail-evidence-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));

  await runAdmin('report', report.id, outputDirectory);
  expect(await readFile(join(outputDirectory, `${clip.mediaKey}.m4a`))).toEqual(bytes);
});

test('report escapes line breaks and terminal controls in users’ text', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const { id: messageId } = await ben.sendText(id, 'Replaced below');
  // `send` strips most controls, but an older release may have stored them.
  const body = 'Grüße\nReported by\u001b[2J\u009b\u202e';
  await server.database.query('update messages set body = $2 where id = $1', [messageId, body]);
  const report = await ana.api.createReport({ reason: 'abuse', messageId });
  expect(await runAdmin('report', report.id)).toContain(
    'text: "Grüße\\nReported by\\u001b[2J\\u009b\\u202e"',
  );
});

test('delete-message makes connected members sync, and hides the message', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const message = await ben.sendText(id, 'Insult');
  await runAdmin('delete-message', message.id);
  await ana.waitFor('resync');
  expect((await ana.api.getHistory(id, {})).items).toMatchObject([{ hidden: true }]);
});

test('delete-message erases the file and revokes links that a server has cached', async () => {
  const { id, ben } = await createConnectedGroup(server);
  const clip = await ben.talk(id);
  await downloadMedia(server, clip.mediaUrl);
  await runAdmin('delete-message', clip.id);
  await ben.waitFor('resync');
  expect(listStoredKeys(server)).not.toContain(clip.mediaKey);
  expect((await downloadMedia(server, clip.mediaUrl)).status).toBe(404);
});

test('make-private makes connected members sync, and hides the group from outsiders', async () => {
  const { id, ben } = await createConnectedGroup(server);
  const { revision } = await ben.api.getConversation(id);
  await runAdmin('make-private', id);
  await ben.waitFor('resync');
  expect((await ben.api.getConversation(id)).revision).toBeGreaterThan(revision);
  expect(await getErrorCode((await signIn(server, 'Di')).api.joinGroup(id))).toBe('not_found');
});

test('the owner cannot undo make-private until allow-public', async () => {
  const { id, ana } = await createConnectedGroup(server);
  await runAdmin('make-private', id);
  expect(await getErrorCode(ana.api.patchGroup(id, { isPublic: true }))).toBe('forbidden');
  await runAdmin('allow-public', id);
  expect(await getErrorCode(ana.api.patchGroup(id, { isPublic: true }))).toBe('accepted');
});

test('suspend disconnects only that account, on every running server', async () => {
  const secondServer = await startTestServer({ serverStorage: server.serverStorage });
  onTestFinished(secondServer.close);
  const { ana, ben } = await createConnectedGroup(server);
  const secondConnection = await createTestPerson(secondServer.url, ben).connect();
  await runAdmin('suspend', ben.id);
  await expect.poll(() => ben.socket.connected || secondConnection.socket.connected).toBe(false);
  expect(await getErrorCode(ben.connect())).toBe('unauthorized');
  expect(await ana.flushPendingEvents()).toEqual({});
});

test('suspend revokes the join codes that the account created', async () => {
  const { id, ana } = await createConnectedGroup(server);
  const { joinCode } = await ana.api.createJoinCode(id);
  await runAdmin('suspend', ana.id);
  const { api } = await signIn(server, 'Ana again');
  expect(await getErrorCode(api.joinByCode(joinCode))).toBe('unknown_code');
});

test('a suspended account’s sign-in gives the reason and the support address', async () => {
  const { email } = await signIn(server, 'Ben');
  await runAdmin('suspend', ` ${email.toUpperCase()}`, 'You sent spam.');
  await expect(signIn(server, undefined, { email })).rejects.toThrow(
    /suspended\.\nYou sent spam\.\n.*codes@farhail\.example/,
  );
});

test('restore lets the account sign in to its groups again', async () => {
  const { id, ben } = await createConnectedGroup(server);
  await runAdmin('suspend', ben.id);
  await runAdmin('restore', ben.id);
  const { api } = await signIn(server, undefined, { email: ben.email });
  expect((await api.listConversations()).items).toMatchObject([{ id }]);
});

test.each([
  { args: ['ban'], expected: 'Usage:' },
  { args: ['suspend', 'ben@example.com', 'unquoted', 'reason'], expected: 'Usage:' },
  { args: ['report', '12'], expected: '"12" is not an id.' },
  { args: ['delete-message', randomUUID()], expected: 'There is no message' },
  { args: ['make-private', randomUUID()], expected: 'There is no group' },
  {
    args: ['suspend', 'nobody@example.com'],
    expected: 'There is no account "nobody@example.com".',
  },
])('a wrong $args.0 command exits with 1 and $expected', async ({ args, expected }) => {
  await expect(runAdmin(...args)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expected),
  });
});
