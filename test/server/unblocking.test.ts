import { afterAll, expect, test } from 'vitest';
import { createAcceptedContact } from '../support/people';
import { startTestServer } from '../support/server';
import { createConnectedGroup } from './groupHelpers';
import { createConnectedUsers } from './userHelpers';

const server = await startTestServer();
afterAll(() => server.close());

const getUnreadCount = async ({ api }, id) => (await api.getConversation(id)).unreadCount;

async function startCallFromAna() {
  const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
  const contact = await createAcceptedContact(ana, ben);
  await ana.api.startQuickCall(contact.conversationId);
  return { id: contact.conversationId, contact, ana, ben };
}

test('blocking the caller of a ringing call never shows a missed call', async () => {
  const { id, ana, ben } = await startCallFromAna();
  await ben.api.blockUser(ana.id);
  await ben.api.unblockUser(ana.id);
  await ben.flushPendingEvents();
  expect(ben.getReceivedEvents('conversation').filter(({ notice }) => notice)).toEqual([]);
  expect((await ben.api.getConversation(id)).notice).toBeNull();
});

test.each([
  ['the callee blocks the caller', ({ ana, ben }) => ben.api.blockUser(ana.id)],
  ['the caller removes the contact', ({ ana, contact }) => ana.api.deleteContact(contact.id)],
])('an earlier missed call is cleared when %s', async (_title, closeChat) => {
  const fixture = await startCallFromAna();
  const { id, ana, ben } = fixture;
  await ana.api.replyToCall(id, { action: 'cancel' });
  await closeChat(fixture);
  expect((await ben.api.getConversation(id)).notice).toBeNull();
});

test('after an unblock, only the messages sent during the block are not unread', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  await ana.sendText(id, 'Before the block');
  await ben.api.blockUser(ana.id);
  await cy.sendText(id, 'From another sender');
  await ana.sendText(id, 'During the block');
  await ben.api.unblockUser(ana.id);
  await ana.sendText(id, 'After the block');
  expect(await getUnreadCount(ben, id)).toBe(3);
});

test('a second unblock keeps the messages of the first block read', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  for (const text of ['First block', 'Second block']) {
    await ben.api.blockUser(ana.id);
    await ana.sendText(id, text);
    await ben.api.unblockUser(ana.id);
  }
  expect(await getUnreadCount(ben, id)).toBe(0);
});
