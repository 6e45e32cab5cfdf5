import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createConnectedGroup } from '../server/groupHelpers';
import { startTestServer } from '../support/server';
import { createLabelledClip, createLiveClient } from './liveClient';

const server = await startTestServer();
afterAll(() => server.close());

async function openPhone(person) {
  const phone = await createLiveClient(server, person);
  onTestFinished(phone.shutDown);
  return phone.session;
}

test('a heard clip is not unread on a new phone, but the text before it is', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await openPhone(ben);
  await ana.sendText(id, 'Gate B');
  await ana.talk(id, createLabelledClip('Stop'));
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
  const clip = await ana.talk(id, createLabelledClip('Stop'));
  await expect.poll(getTabletCount).toBe(1);

  phone.playback.replay(clip);
  await expect.poll(getTabletCount).toBe(0);
});
