import type { Locator } from '@playwright/test';
import { createAcceptedContact } from '../support/people';
import { createTestGroup, expect, signIn, test } from './support';
import { sheetOf } from './support/social';

const waitUntilTappable = (target: Locator) => target.click({ trial: true });

/**
 * A double tap at its worst timing: taps `target`, then taps the same point as soon as another
 * control is there. It runs in the page, so that a slow machine does not widen the gap.
 */
async function tapTwice(target: Locator) {
  await waitUntilTappable(target);
  await target.evaluate(async (element: HTMLElement) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const getElementAtPoint = () => document.elementFromPoint(x + width / 2, y + height / 2);
    const { ariaLabel } = element;
    element.click();
    while (getElementAtPoint().closest('[aria-label]')?.ariaLabel === ariaLabel)
      await new Promise((resolve) => setTimeout(resolve));
    getElementAtPoint().dispatchEvent(new MouseEvent('click', { bubbles: true }));
  });
}

/** Records each request other than a GET that the phone sends from now on. */
function recordWrites({ page }) {
  const writes = [];
  page.on('request', (request) => request.method() !== 'GET' && writes.push(request.url()));
  return writes;
}

/** Taps above the open sheet, after waiting until its `buttonName` takes taps. */
async function tapOutsideSheet({ page, button }, buttonName) {
  await waitUntilTappable(button(buttonName));
  await page.mouse.click(195, 30);
}

for (const label of ['Accept', 'Decline', 'Take back']) {
  test(`a double tap on ${label} leaves the next request alone`, async ({
    server,
    createTestClient,
  }) => {
    const [nia, ...others] = await Promise.all(
      ['Nia', 'Ann', 'Bo'].map((name) => signIn(server, name)),
    );
    for (const other of others) {
      const [requester, addressee] = label === 'Take back' ? [nia, other] : [other, nia];
      await requester.api.createContactRequest({ userCode: addressee.user.userCode });
    }
    const phone = await createTestClient(nia);
    await phone.openTab('Contacts');
    const writes = recordWrites(phone);

    await tapTwice(phone.button(`${label}, Ann`));

    await expect(phone.button(`${label}, Bo`)).toBeEnabled();
    expect(writes.filter((url) => url.includes('/contacts'))).toHaveLength(1);
  });
}

test('a double tap that opens a list does not switch the row under it', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann');
  for (let index = 0; index < 8; index++) await createTestGroup(ann, [], { name: `Team ${index}` });
  const phone = await createTestClient(ann);
  await phone.openTab('Settings');
  const writes = recordWrites(phone);

  await tapTwice(phone.button(/^Choose groups to mute/));

  await expect(phone.page.getByRole('switch', { name: 'Mute Team 0' })).toBeEnabled();
  expect(writes.filter((url) => url.includes('/members'))).toEqual([]);
});

test('a double tap that closes an overlay does not reach the screen under it', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann');
  await createTestGroup(ann);
  const phone = await createTestClient(ann);
  await phone.button(/Switch conversation/).click();

  // The row covers the member strip, which would open Members.
  await tapTwice(phone.button(/, active$/));

  await expect(phone.button('Open chat')).toBeEnabled();
});

test.describe('a ringing call', () => {
  async function createContacts(server) {
    const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
    const { conversationId } = await createAcceptedContact(ann, bo);
    return { ann, bo, conversationId };
  }

  test('survives a double tap on Call', async ({ server, createTestClient }) => {
    const { ann } = await createContacts(server);
    const caller = await createTestClient(ann);

    await tapTwice(caller.button('Call Bo'));

    await waitUntilTappable(caller.button('Cancel'));
    await expect(sheetOf(caller, 'Outgoing call')).toContainText('Ringing');
  });

  test('survives the caller’s tap above its sheet', async ({ server, createTestClient }) => {
    const { ann } = await createContacts(server);
    const caller = await createTestClient(ann);
    await caller.button('Call Bo').click();

    await tapOutsideSheet(caller, 'Cancel');

    await waitUntilTappable(caller.button('Cancel'));
    await expect(sheetOf(caller, 'Outgoing call')).toContainText('Ringing');
  });

  test('survives the callee’s tap above its sheet', async ({ server, createTestClient }) => {
    const { ann, bo, conversationId } = await createContacts(server);
    const callee = await createTestClient(bo);
    await ann.api.ring(conversationId);

    await tapOutsideSheet(callee, 'Answer');

    await waitUntilTappable(callee.button('Answer'));
    await expect(sheetOf(callee, 'Incoming call')).toContainText('is calling you');
  });
});
