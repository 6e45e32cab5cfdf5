import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestGroup, createTestPerson, signIn } from '../support/people';
import { startTestServer, SUPPORT_EMAIL } from '../support/server';
import { createConnectedGroup, getErrorCode, connectUser, listStoredKeys } from './groupHelpers';
import { captureEvents, PICTURE, getResponseOrError } from './userHelpers';

const REPORT_LIMIT = 3;
const server = await startTestServer({ limits: { reports: REPORT_LIMIT } });
afterAll(() => server.close());

const sendReport = ({ api }, target) => api.createReport({ reason: 'abuse', ...target });
const listMails = (reportId) => server.mails.filter(({ text }) => text.includes(reportId));

async function getEvidence(reportId) {
  const [row] = await server.database.query('select evidence from reports where id = $1', [
    reportId,
  ]);
  return row?.evidence;
}

/** Ana reports a clip of Ben's. */
async function createReportedClip() {
  const group = await createConnectedGroup(server);
  const clip = await group.ben.talk(group.id);
  const { id: reportId } = await sendReport(group.ana, { messageId: clip.id });
  const [{ copyKey }] = (await getEvidence(reportId)).files;
  return { ...group, clip, reportId, copyKey };
}

test('the mail to support holds only the id and the reason', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const report = await sendReport(ana, { messageId: (await ben.sendText(id, 'Insult')).id });
  await expect
    .poll(() => listMails(report.id)[0])
    .toEqual({
      to: SUPPORT_EMAIL,
      subject: 'Farhail report',
      text: `Report: ${report.id}\nReason: abuse`,
    });
});

test('the reported person receives no event', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  expect(await captureEvents(ben, () => sendReport(ana, { userId: ben.id }))).toEqual([]);
});

test('the evidence outlives the message and its sender', async () => {
  const { id, ben, clip, reportId, copyKey } = await createReportedClip();
  await ben.request('DELETE', `/conversations/${id}/messages/${clip.id}`);
  await ben.api.deleteAccount();
  await server.runCleanup();
  expect(listStoredKeys(server)).not.toContain(clip.mediaKey);
  expect(listStoredKeys(server)).toContain(copyKey);
  expect(await getEvidence(reportId)).toMatchObject({ user: { displayName: 'Ben' } });
});

test.each([
  { ageDays: 29, isKept: true },
  { ageDays: 31, isKept: false },
])('evidence of $ageDays days is kept: $isKept', async ({ ageDays, isKept }) => {
  const { reportId, copyKey } = await createReportedClip();
  await server.database.query(
    `update reports set created_at = now() - $2 * interval '1 day' where id = $1`,
    [reportId, ageDays],
  );
  await server.runCleanup();
  expect(listStoredKeys(server).includes(copyKey)).toBe(isKept);
  expect(Boolean(await getEvidence(reportId))).toBe(isKept);
});

test('a report of a person copies their photo', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  await ben.api.patchAccount({ avatarKey: await ben.upload('photo', PICTURE) });
  const { files } = await getEvidence((await sendReport(ana, { userId: ben.id })).id);
  expect(listStoredKeys(server)).toContain(files[0].copyKey);
});

test('a report of a former member holds only their messages that the reporter can see', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  await ben.sendText(id, 'Visible');
  await cy.sendText(id, 'From someone else');
  await ben.sendText((await createTestGroup(ben)).id, 'In another group');
  await ben.api.deleteMembership(id, ben.id);
  const { messages } = await getEvidence((await sendReport(ana, { userId: ben.id })).id);
  expect(messages).toMatchObject([{ body: 'Visible' }]);
});

test('an outsider’s report of a public group holds its details and no messages', async () => {
  const { id, ben } = await createConnectedGroup(server);
  await ben.sendText(id, 'For members');
  const report = await sendReport(await signIn(server, 'Di'), { conversationId: id });
  expect(await getEvidence(report.id)).toMatchObject({
    conversation: { name: 'Fleet North' },
    messages: [],
  });
});

test('the sender of a contact request can be reported', async () => {
  const [ana, ben] = [await signIn(server, 'Ana'), await signIn(server, 'Ben')];
  await ben.api.createContactRequest({ userCode: ana.user.userCode });
  expect(await getErrorCode(sendReport(ana, { userId: ben.id }))).toBe('accepted');
});

test('the sender of a contact request can be reported after being blocked', async () => {
  const [ana, ben] = [await signIn(server, 'Ana'), await signIn(server, 'Ben')];
  await ben.api.createContactRequest({ userCode: ana.user.userCode });
  await ana.api.blockUser(ben.id);
  expect(await getErrorCode(sendReport(ana, { userId: ben.id }))).toBe('accepted');
});

test('a message from before the reporter’s history is rejected like an unknown one', async () => {
  const ben = await connectUser(await signIn(server, 'Ben'));
  const { id } = await createTestGroup(ben, [], { isPublic: false });
  const message = await ben.sendText(id, 'Private');
  await ben.api.patchGroup(id, { isPublic: true });
  const ana = await signIn(server, 'Ana');
  await ana.api.joinGroup(id);
  const error = await getResponseOrError(sendReport(ana, { messageId: message.id }));
  expect(error.code).toBe('not_found');
  expect(error).toEqual(await getResponseOrError(sendReport(ana, { messageId: randomUUID() })));
});

test('a former member whose messages are all deleted cannot be reported', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ben.sendText(id, 'Spam');
  await ana.api.deleteMembership(id, ben.id, { deleteMessages: true });
  const newMember = await signIn(server, 'Di');
  await newMember.api.joinGroup(id);
  expect(await getErrorCode(sendReport(newMember, { userId: ben.id }))).toBe('not_found');
});

test('a deleted message cannot be reported', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const { id: messageId } = await ben.sendText(id, 'Spam');
  await ben.api.deleteMessage(id, messageId);
  expect(await getErrorCode(sendReport(ana, { messageId }))).toBe('not_found');
});

test('a repeat after the message was deleted returns the first report', async () => {
  const { id, ana, ben, clip, reportId } = await createReportedClip();
  await ben.api.deleteMessage(id, clip.id);
  expect(await sendReport(ana, { messageId: clip.id })).toEqual({ id: reportId });
});

test('a second report with another reason is stored', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  const firstReport = await sendReport(ana, { userId: ben.id, reason: 'spam' });
  expect(await sendReport(ana, { userId: ben.id, reason: 'violence' })).not.toEqual(firstReport);
});

test('a second report of a person holds what they sent since the first', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ben.sendText(id, 'Insult');
  await sendReport(ana, { userId: ben.id });
  await ben.sendText(id, 'Threat');
  const { messages } = await getEvidence((await sendReport(ana, { userId: ben.id })).id);
  expect(messages).toMatchObject([{ body: 'Insult' }, { body: 'Threat' }]);
});

test('a report without a target is invalid', async () => {
  expect(await getErrorCode(sendReport(await signIn(server, 'Ana'), {}))).toBe('invalid');
});

test('concurrent repeats store one report, and do not count against the limit', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  const receipts = await Promise.all(
    Array.from({ length: REPORT_LIMIT + 1 }, () => sendReport(ana, { userId: ben.id })),
  );
  expect(new Set(receipts.map(({ id }) => id)).size).toBe(1);
});

test('reports are rate-limited', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  for (let index = 0; index < REPORT_LIMIT; index++)
    await sendReport(ana, { messageId: (await ben.sendText(id, 'Spam')).id });
  expect(await getErrorCode(sendReport(ana, { userId: ben.id }))).toBe('rate_limited');
});

test('a report made while mail is down is mailed by a later cleanup', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  const mailer = { send: () => Promise.reject(new Error('ECONNREFUSED')) };
  const serverWithoutMail = await startTestServer({ serverStorage: server.serverStorage, mailer });
  onTestFinished(serverWithoutMail.close);
  const report = await sendReport(createTestPerson(serverWithoutMail.url, ana), { userId: ben.id });
  await server.runCleanup();
  await expect.poll(() => listMails(report.id)).toHaveLength(1);
});
