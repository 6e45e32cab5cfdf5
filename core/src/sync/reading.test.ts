import { expect, test } from 'vitest';
import { createCrew } from '../../../test/support/memory/world';

const unreadOf = (phone, id) => phone.radio.directory.find(id).unreadCount;

test('an open Chat clears the count on all of one’s phones, but not from a pocket', async () => {
  const { ben, north, pass, phoneOf, say } = await createCrew();
  const tablet = await phoneOf('Ben');
  const counts = () => [unreadOf(ben, north), unreadOf(tablet, north)];
  const close = ben.radio.reading.view(north);
  ben.lock();
  say(north, 'X');
  await pass();
  expect(counts()).toEqual([1, 1]);

  ben.unlock();
  say(north, 'Y');
  await pass();
  expect(counts()).toEqual([0, 0]);

  close();
  say(north, 'Z');
  await pass();
  expect(counts()).toEqual([1, 1]);
});

test('a Chat read offline stays read after the reconnect', async () => {
  const { ben, north, pass, say } = await createCrew();
  say(north, 'X');
  await pass();
  ben.link.cut();
  ben.radio.reading.view(north)();
  say(north, 'Y');
  await ben.reconnect();
  expect(unreadOf(ben, north)).toBe(1);
});
