import { createAcceptedContact } from '../support/people';
import { createTestGroup, expect, sendTone, signIn, test } from './support';
import { getButton, openMembers, getSheet } from './support/social';
import { tapOutsideSheet, tapTwice, waitUntilTappable } from './support/strayTaps';

/** Records each request other than a GET that the phone sends from now on. */
function recordWrites({ page }) {
  const writes = [];
  page.on('request', (request) => request.method() !== 'GET' && writes.push(request.url()));
  return writes;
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
    await expect(getSheet(caller, 'Outgoing call')).toContainText('Ringing');
  });

  test('survives the caller’s tap above its sheet', async ({ server, createTestClient }) => {
    const { ann } = await createContacts(server);
    const caller = await createTestClient(ann);
    await caller.button('Call Bo').click();

    await tapOutsideSheet(caller.button('Cancel'));

    await waitUntilTappable(caller.button('Cancel'));
    await expect(getSheet(caller, 'Outgoing call')).toContainText('Ringing');
  });

  test('survives the callee’s tap above its sheet', async ({ server, createTestClient }) => {
    const { ann, bo, conversationId } = await createContacts(server);
    const callee = await createTestClient(bo);
    await ann.api.startQuickCall(conversationId);

    await tapOutsideSheet(callee.button('Answer'));

    await waitUntilTappable(callee.button('Answer'));
    await expect(getSheet(callee, 'Incoming call')).toContainText('is calling you');
  });
});

test('Make admin asks first', async ({ server, createTestClient }) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const group = await createTestGroup(ann, [bo]);
  const phone = await createTestClient(ann);
  await getButton(await openMembers(phone), 'Bo').click();

  await phone.button('Make admin').click();

  await expect(getSheet(phone, 'Make Bo an admin?')).toBeVisible();
  expect(await bo.api.getConversation(group.id)).toMatchObject({ role: 'member' });
});

test('a double tap takes one person out of an invitation', async ({ server, createTestClient }) => {
  const ann = await signIn(server, 'Ann');
  for (const name of ['Bo', 'Cy']) await createAcceptedContact(ann, await signIn(server, name));
  await createTestGroup(ann);
  const phone = await createTestClient(ann);
  await getButton(await openMembers(phone), 'Invite contacts').click();
  for (const name of ['Bo', 'Cy']) await phone.page.getByRole('checkbox', { name }).click();

  await tapTwice(phone.button('Don’t invite Cy'));

  await expect(phone.button('Don’t invite Bo')).toBeEnabled();
});

test.describe('in Chat', () => {
  async function openChatWithClip(server, createTestClient) {
    const ann = await signIn(server, 'Ann');
    await sendTone(ann, await createTestGroup(ann), 500);
    const phone = await createTestClient(ann);
    await phone.button('Open chat').click();
    return phone;
  }

  test('a double tap on a bookmark saves the clip', async ({ server, createTestClient }) => {
    const phone = await openChatWithClip(server, createTestClient);

    await tapTwice(phone.button('Save clip'));

    await waitUntilTappable(phone.button('Remove from saved voices'));
    await expect(phone.button('Save clip')).toBeHidden();
  });

  test('removing a bookmark asks first', async ({ server, createTestClient }) => {
    const phone = await openChatWithClip(server, createTestClient);
    await phone.button('Save clip').click();

    await phone.button('Remove from saved voices').click();
    await getButton(getSheet(phone, 'Delete this saved voice?'), 'Delete').click();

    await expect(phone.button('Save clip')).toBeVisible();
  });

  test('a row takes no tap just after a new message has moved it', async ({
    server,
    createTestClient,
  }) => {
    const ann = await signIn(server, 'Ann');
    const group = await createTestGroup(ann);
    await sendTone(ann, group, 500);
    const phone = await createTestClient(ann);
    await phone.button('Open chat').click();
    await waitUntilTappable(phone.button('Save clip'));

    // Taps in the page, so that a slow machine does not delay the tap past the guard.
    const strayTap = phone.page.evaluate(async () => {
      const getNewBookmark = () =>
        document.querySelectorAll<HTMLElement>('[aria-label="Save clip"]')[1];
      while (!getNewBookmark()) await new Promise((resolve) => setTimeout(resolve));
      getNewBookmark().click();
    });
    await sendTone(ann, group, 700);
    await strayTap;

    await waitUntilTappable(phone.button('Save clip').nth(1));
    await expect(phone.button('Remove from saved voices')).toBeHidden();
  });

  test('the second tap on Send misses the talk button', async ({ server, createTestClient }) => {
    const phone = await openChatWithClip(server, createTestClient);
    await phone.page.getByRole('textbox', { name: 'Message' }).fill('Gate 4');

    const secondTarget = await tapTwice(phone.button('Send'));

    expect(secondTarget).not.toBe('Hold to talk to Fleet North');
    await waitUntilTappable(phone.talkButton);
  });
});
