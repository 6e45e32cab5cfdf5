import { createAcceptedContact } from '../support/people';
import { SUPPORT_EMAIL } from '../support/server';
import { createTestGroup, expect, signIn, test } from './support';
import { expectAccessible } from './support/accessibility';
import { longPress } from './support/longPress';
import { getButton, openMembers, getSheet } from './support/social';
import { expectToast } from './support/transientText';

const signInWithoutConsent = (server) => signIn(server, 'Nia', { hasAcceptedRules: undefined });
const listGroups = async ({ api }) => (await api.listConversations()).items;
const listReports = (server) =>
  server.database.query('select reason, target_type as type, target_id as id from reports');

async function openFindGroups(phone) {
  await phone.openTab('Conversations');
  await getButton(phone.screen('Conversations'), 'Find groups').first().click();
}

async function submitReport({ page, button }) {
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await expectToast(page, 'Report sent. Thank you.', () => button('Send report').click());
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('community rules', () => {
  test('Not now joins nothing', async ({ server, createTestClient }) => {
    await createTestGroup(await signIn(server, 'Ann'));
    const nia = await signInWithoutConsent(server);
    const phone = await createTestClient(nia, { viewport: { width: 320, height: 568 } });
    await openFindGroups(phone);
    await phone.button('Join Fleet North').click();
    await expect(phone.button('I agree')).toBeEnabled();
    await expectAccessible(phone.page);
    await phone.button('Not now').click();
    await expect(getSheet(phone, 'Community rules')).toBeHidden();
    expect(await listGroups(nia)).toEqual([]);
  });

  test('agreeing in a preview joins, and a second join does not ask', async ({
    server,
    createTestClient,
  }) => {
    const ann = await signIn(server, 'Ann');
    for (const name of ['Hills', 'Lakes']) await createTestGroup(ann, [], { name });
    const nia = await signInWithoutConsent(server);
    const firstPhone = await createTestClient(nia);
    await openFindGroups(firstPhone);
    await firstPhone.button(/^Hills/).click();
    await firstPhone.button('Join').click();
    await firstPhone.button('I agree').click();
    await expect(firstPhone.screen('Chat')).toBeVisible();

    const secondPhone = await createTestClient(nia);
    await openFindGroups(secondPhone);
    await secondPhone.button('Join Lakes').click();
    await expect.poll(() => listGroups(nia)).toHaveLength(2);
  });

  test('a public group’s join code asks first', async ({ server, createTestClient }) => {
    const ann = await signIn(server, 'Ann');
    const { joinCode } = await ann.api.createJoinCode((await createTestGroup(ann)).id);
    const nia = await signInWithoutConsent(server);
    const { page, button } = await createTestClient(nia);
    await button('Join with a code').click();
    await page.getByLabel('Join code').fill(joinCode);
    await button('Continue').click();
    await button('Join').click();
    await button('I agree').click();
    await expect.poll(() => listGroups(nia)).toHaveLength(1);
  });

  test('creating a public group asks first', async ({ server, createTestClient }) => {
    const nia = await signInWithoutConsent(server);
    const { page, button, screen } = await createTestClient(nia);
    await button('Create group').click();
    await page.getByLabel('Group name').fill('Hills');
    await page.getByRole('radio', { name: 'Public' }).click();
    await getButton(screen('New group'), 'Create group').click();
    await button('I agree').click();
    await expect.poll(() => listGroups(nia)).toMatchObject([{ isPublic: true }]);
  });

  test('making a group public asks first', async ({ server, createTestClient }) => {
    const nia = await signInWithoutConsent(server);
    await createTestGroup(nia, [], { isPublic: false });
    const phone = await createTestClient(nia);
    await openMembers(phone);
    await phone.button('Edit group').click();
    await phone.page.getByRole('radio', { name: 'Public' }).click();
    await phone.button('Save').click();
    await phone.button('I agree').click();
    await phone.button('Make public').click();
    await expect.poll(() => listGroups(nia)).toMatchObject([{ isPublic: true }]);
  });
});

test.describe('reports', () => {
  /** Ann is in Bo's group, where he has sent a text. */
  async function createFixture(server, createTestClient, options = {}) {
    const [ann, bo] = [await signIn(server, 'Ann'), await signIn(server, 'Bo')];
    const group = await createTestGroup(bo, [ann]);
    const message = await (await bo.connect()).sendText(group.id, 'Buy my pills');
    return { ann, bo, group, message, phone: await createTestClient(ann, options) };
  }

  test('a long press reports the message', async ({ server, createTestClient }) => {
    const { message, phone } = await createFixture(server, createTestClient);
    await phone.button('Open chat').click();
    await longPress(phone, phone.screen('Chat').getByText('Buy my pills'));
    await phone.button('Report').click();
    await submitReport(phone);
    expect(await listReports(server)).toEqual([
      { reason: 'spam', type: 'message', id: message.id },
    ]);
  });

  test('a member’s card reports the person', async ({ server, createTestClient }) => {
    const { bo, phone } = await createFixture(server, createTestClient);
    await getButton(await openMembers(phone), /^Bo/).click();
    await phone.button('Report').click();
    await submitReport(phone);
    expect(await listReports(server)).toEqual([{ reason: 'spam', type: 'person', id: bo.id }]);
  });

  test('a contact’s card reports the person', async ({ server, createTestClient }) => {
    const { ann, bo, phone } = await createFixture(server, createTestClient);
    await createAcceptedContact(ann, bo);
    await phone.openTab('Contacts');
    await phone.button('More about Bo').click();
    await phone.button('Report').click();
    await submitReport(phone);
    expect(await listReports(server)).toEqual([{ reason: 'spam', type: 'person', id: bo.id }]);
  });

  test('a preview reports the group', async ({ server, createTestClient }) => {
    const { id } = await createTestGroup(await signIn(server, 'Bo'));
    const phone = await createTestClient(await signIn(server, 'Ann'));
    await openFindGroups(phone);
    await phone.button(/^Fleet North/).click();
    await phone.button('Report group').click();
    await submitReport(phone);
    expect(await listReports(server)).toEqual([{ reason: 'spam', type: 'group', id }]);
  });

  test('a report from Members that fails keeps its sheet and reason', async ({
    server,
    link,
    createTestClient,
  }) => {
    const { phone } = await createFixture(server, createTestClient, { via: link });
    await getButton(await openMembers(phone), 'Report group').click();
    const reason = phone.page.getByRole('radio', { name: 'Something else' });
    await reason.click();
    link.cut();
    await phone.button('Send report').click();
    await expect(phone.page.getByRole('dialog').getByRole('alert')).toContainText('reach Farhail');
    await expect(reason).toBeChecked();
  });
});

test('Sign out other phones sends a lost phone to Sign-in', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann');
  const lostPhone = await createTestClient(ann);
  const phone = await createTestClient(await signIn(server, undefined, { email: ann.email }));
  await phone.openTab('Settings');
  await phone.button('Signed-in phones').click();
  await phone.button('Sign out other phones').click();
  await phone.button('Sign them out').click();
  await expect(lostPhone.button('Send code')).toBeVisible();
  await expect(phone.screen('Signed-in phones')).not.toContainText('Last used');
});

test('About shows the server’s support address', async ({ server, createTestClient }) => {
  const phone = await createTestClient(await signIn(server, 'Ann'));
  await phone.openTab('Settings');
  await phone.button(/^About/).click();
  await expect(phone.screen('About')).toContainText(SUPPORT_EMAIL);
});
