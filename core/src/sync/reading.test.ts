import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

const unreadOf = (phone, id) => phone.session.conversationStore.find(id).unreadCount;

test('an open Chat clears the count on all of one’s phones, but not from a pocket', async () => {
  const { ben, north, advanceTime, createTestClient, say } = await createGroupFixture();
  const tablet = await createTestClient('Ben');
  const counts = () => [unreadOf(ben, north), unreadOf(tablet, north)];
  const close = ben.session.reading.view(north);
  ben.lock();
  say(north, 'X');
  await advanceTime();
  expect(counts()).toEqual([1, 1]);

  ben.unlock();
  say(north, 'Y');
  await advanceTime();
  expect(counts()).toEqual([0, 0]);

  close();
  say(north, 'Z');
  await advanceTime();
  expect(counts()).toEqual([1, 1]);
});

test('a Chat read offline stays read after the reconnect', async () => {
  const { ben, north, advanceTime, say } = await createGroupFixture();
  say(north, 'X');
  await advanceTime();
  ben.link.cut();
  ben.session.reading.view(north)();
  say(north, 'Y');
  await ben.reconnect();
  expect(unreadOf(ben, north)).toBe(1);
});
