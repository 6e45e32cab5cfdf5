import { expect, test, vi } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { failSyncRequests, getConversation } from '../../../test/support/memory/syncHelpers';

async function restartWithoutConversationList(phone) {
  phone.kill();
  phone.disk.values.delete(`farhail.${phone.id}.conversations`);
  await phone.restart();
}

test('a sync downloads no unchanged conversation', async () => {
  const { ben } = await createGroupFixture();
  const requestSpy = vi.spyOn(ben.link.transport, 'request');
  await ben.reconnect();
  expect(requestSpy.mock.settledResults).toMatchObject([
    { value: { data: { conversations: [] } } },
  ]);
});

test('a sync restores a conversation of which only the cursor was stored', async () => {
  const { ben, north } = await createGroupFixture();
  await restartWithoutConversationList(ben);
  expect(getConversation(ben, north)).toBeDefined();
});

test('a live message does not list a conversation of which only the cursor was stored', async () => {
  const { ben, cy, north, advanceTime, server } = await createGroupFixture();
  failSyncRequests(ben);
  await restartWithoutConversationList(ben);
  server.storeMessage(north, cy, { body: 'Hi' });
  await advanceTime();
  expect(ben.session.conversationStore.state.getState().conversations).toEqual([]);
});
