import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

const getUnreadCount = (phone, id) => phone.session.conversationStore.find(id).unreadCount;

test('an open Chat clears the count on all of one’s phones, but not while locked', async () => {
  const { ben, north, advanceTime, createTestClient, sendClip } = await createGroupFixture();
  const tablet = await createTestClient('Ben');
  const getCounts = () => [getUnreadCount(ben, north), getUnreadCount(tablet, north)];
  const close = ben.session.readTracker.viewConversation(north);
  ben.lock();
  sendClip(north, 'X');
  await advanceTime();
  expect(getCounts()).toEqual([1, 1]);

  ben.unlock();
  sendClip(north, 'Y');
  await advanceTime();
  expect(getCounts()).toEqual([0, 0]);

  close();
  sendClip(north, 'Z');
  await advanceTime();
  expect(getCounts()).toEqual([1, 1]);
});

test('a Chat read offline stays read after the reconnect', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'X');
  await advanceTime();
  ben.link.cut();
  ben.session.readTracker.viewConversation(north)();
  sendClip(north, 'Y');
  await ben.reconnect();
  expect(getUnreadCount(ben, north)).toBe(1);
});

test('the skipped count stays until Chat has loaded the first skipped clip', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  const getSkippedCount = () => ben.session.queue.state.getState().cursorStates[north].overflowed;
  ben.link.cut();
  for (let index = 0; index < 60; index++) sendClip(north, `clip ${index}`);
  await ben.reconnect();
  ben.session.readTracker.viewConversation(north);
  await advanceTime();
  expect(getSkippedCount()).toBe(10);

  ben.session.getTimeline(north).loadFrom(1);
  await advanceTime();
  expect(getSkippedCount()).toBe(0);
});
