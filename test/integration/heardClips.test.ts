import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createConnectedGroup } from '../server/crew';
import { startTestServer } from '../support/server';
import { clipSaying, livePhone } from './livePhone';

const server = await startTestServer();
afterAll(() => server.close());

async function openPhone(person) {
  const phone = await livePhone(server, person);
  onTestFinished(phone.switchOff);
  return phone.session;
}

test('a heard clip is not unread on a new phone, but the text before it is', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await openPhone(ben);
  await ana.sendText(id, 'Gate B');
  await ana.talk(id, clipSaying('Stop'));
  await ana.waitFor('receipts');

  const newPhone = await openPhone(ben);
  expect(newPhone.conversationStore.find(id)).toMatchObject({
    unreadCount: 1,
    unreadRanges: [[1, 1]],
  });
});

test('replaying a muted group’s clip clears the badge on the other phone', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ben.api.patchMember(id, 'me', { muted: true });
  const phone = await openPhone(ben);
  const tablet = await openPhone(ben);
  const getTabletCount = () => tablet.conversationStore.find(id).unreadCount;
  const clip = await ana.talk(id, clipSaying('Stop'));
  await expect.poll(getTabletCount).toBe(1);

  phone.playback.replay(clip);
  await expect.poll(getTabletCount).toBe(0);
});
