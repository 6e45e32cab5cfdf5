import { createAcceptedContact } from '../support/people';
import { expect, createTestGroup, sendTone, signIn, test } from './support';
import { getButton, getLabelsInScreenOrder, openMembers, getSheet } from './support/social';
import { expectToast } from './support/transientText';

test('acceptance check 3, direct talk: a contact hears a 3 s clip by itself and sees its bubble', async ({
  server,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const [annPhone, boPhone] = await Promise.all([
    createTestClient(ann),
    createTestClient(bo, { permissions: ['clipboard-read', 'clipboard-write'] }),
  ]);

  await boPhone.openTab('Contacts');
  await expectToast(boPhone.page, 'Your code is copied.', () =>
    boPhone.button('Copy your code').click(),
  );
  const code = await boPhone.page.evaluate(() => navigator.clipboard.readText());
  await annPhone.button('Add contact').click();
  await annPhone.page
    .getByLabel('Their code')
    .fill(` ${code.slice(0, 4)} – ${code.slice(4)} `.toLowerCase());
  await annPhone.button('Send request').click();
  await boPhone.button('Accept, Ann').click();

  await annPhone.button(/^Talk to Bo/).click();
  await boPhone.expectPlayedTones(await annPhone.talk(3000));

  // The hold also lasts for as long as the test takes to start the tone and to release.
  const { durationMs } = (await bo.api.listConversations()).items[0].lastMessage;
  expect(durationMs).toBeGreaterThanOrEqual(3000);
  await boPhone.openTab('Conversations');
  await getButton(boPhone.screen('Conversations'), /^Ann/).click();
  const seconds = String(Math.round(durationMs / 1000)).padStart(2, '0');
  await expect(boPhone.screen('Chat').getByText(`0:${seconds}`, { exact: true })).toBeVisible();
});

test('requests arrive live and can be accepted, declined or taken back, and a contact can be removed', async ({
  server,
  createTestClient,
}) => {
  const [nia, zed, emile, bo, cy, dee] = await Promise.all(
    ['Nia', 'Zed', 'Émile', 'bo', 'Cy', 'Dee'].map((name) => signIn(server, name)),
  );
  for (const contact of [zed, bo]) await createAcceptedContact(nia, contact);
  await nia.api.createContactRequest({ userCode: dee.user.userCode });
  const phone = await createTestClient(nia);
  const tab = phone.page.getByRole('tab', { name: 'Contacts' });
  const getContactLabels = () => getLabelsInScreenOrder(phone.button(/^Talk to /));

  // The first request comes while the list is still loading, and the second once it is shown.
  await phone.page.route('**/contacts', () => {}, { times: 1 });
  await Promise.all([phone.page.waitForRequest('**/contacts'), phone.page.reload()]);
  await phone.waitUntilSynced();
  for (const [index, requester] of [emile, cy].entries()) {
    await requester.api.createContactRequest({ userCode: nia.user.userCode });
    await expect(tab).toContainText(String(index + 1));
  }
  await tab.click();
  for (const label of ['Accept, Émile', 'Decline, Cy', 'Take back, Dee']) {
    await phone.button(label).click();
    await expect(phone.button(label)).toBeHidden();
  }
  await expect(tab).not.toContainText(/\d/);
  await expect.poll(getContactLabels).toEqual(['Talk to bo', 'Talk to Émile', 'Talk to Zed']);

  await phone.button('More about Zed').click();
  await phone.button(/Remove contact/).click();
  await getButton(getSheet(phone, 'Remove Zed?'), 'Remove').click();
  await expect.poll(getContactLabels).toEqual(['Talk to bo', 'Talk to Émile']);
  for (const stranger of [cy, dee, zed])
    expect((await stranger.api.listContacts()).items).toEqual([]);
});

test('a blocked member is not heard until they are unblocked in Settings', async ({
  server,
  createTestClient,
}) => {
  const [ann, bo, cy] = await Promise.all(['Ann', 'Bo', 'Cy'].map((name) => signIn(server, name)));
  const group = await createTestGroup(cy, [ann, bo]);
  const phone = await createTestClient(ann);

  const members = await openMembers(phone);
  await getButton(members, 'Bo').click();
  await getButton(getSheet(phone, 'Bo'), 'Block').click();
  await getButton(getSheet(phone, 'Block Bo?'), 'Block').click();
  await expect(getButton(members, 'Bo, Blocked')).toBeVisible();
  await sendTone(bo, group, 700, 1000);
  await sendTone(cy, group, 1100, 1000);
  await phone.expectPlayedTones({ hertz: 1100, ms: 1000 });

  await getButton(members, 'Back').click();
  await getButton(phone.screen('Chat'), 'Back').click();
  await phone.openTab('Settings');
  await phone.button(/^Blocked people/).click();
  await phone.button('Unblock, Bo').click();
  await expect(phone.screen('Blocked people')).toContainText('Nobody is blocked');
  await sendTone(bo, group, 1700, 1000);
  await phone.expectPlayedTones({ hertz: 1100, ms: 1000 }, { hertz: 1700, ms: 1000 });
});
