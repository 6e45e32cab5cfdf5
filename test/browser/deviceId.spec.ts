import { SECOND } from '@farhail/protocol';
import { expect, test } from './support';

const SLOW_RELEASE_MS = 4 * SECOND;

const getDeviceId = (page) => page.evaluate(() => sessionStorage.getItem('farhail.dev.phone'));
const waitUntilStarted = (page) => page.waitForFunction(() => !!window.farhailPhone);

test('a reloaded tab keeps its device id when the lock is released late', async ({
  createTestClient,
}) => {
  const { page } = await createTestClient(null);
  await waitUntilStarted(page);
  const deviceId = await getDeviceId(page);
  // Simulates the previous document: the lock stays held after the app has requested it.
  await page.addInitScript((delayMs) => {
    const request = navigator.locks.request.bind(navigator.locks);
    navigator.locks.request = (name, ...args) => {
      navigator.locks.request = request;
      void request(name, () => new Promise((resolve) => setTimeout(resolve, delayMs)));
      return request(name, ...args);
    };
  }, SLOW_RELEASE_MS);
  await page.reload();
  await waitUntilStarted(page);
  expect(await getDeviceId(page)).toBe(deviceId);
});

test('a duplicated tab gets another device id', async ({ createTestClient }) => {
  const { page } = await createTestClient(null);
  await waitUntilStarted(page);
  // Like "Duplicate tab", `open` copies `sessionStorage`.
  const [duplicate] = await Promise.all([
    page.waitForEvent('popup'),
    page.evaluate(() => void open(location.href)),
  ]);
  await waitUntilStarted(duplicate);
  expect(await getDeviceId(duplicate)).not.toBe(await getDeviceId(page));
});
