import { createJoinLink } from '@farhail/protocol';
import { createTestGroup, expect, signIn, test } from './support';
import { getButton, openMembers, getSheet } from './support/social';
import { getWebUrl } from './support/webApp';
import { expectToast } from './support/transientText';

const PRIVATE_GROUP = { name: 'Night Shift', isPublic: false };
// On a phone: choose the drivers' chat, then Send.
const TAPS_PER_SHARE_SHEET = 2;

const openLink = ({ page }, url: string) =>
  page.evaluate((url) => window.farhailPhone.openLink(url), url);

/** Returns the invitation in the share sheet, and closes the sheet without a tap. */
async function readInvitation(phone) {
  const shareSheet = getSheet(phone, 'Share sheet');
  const invitation = await shareSheet.getByText('farhail://').textContent();
  await phone.page.evaluate(() => window.farhailPhone.shareSheet.setState({ text: null }));
  await expect(shareSheet).toBeHidden();
  return invitation;
}

async function createGroupWithCode(server) {
  const dana = await signIn(server, 'Dana');
  const { id } = await createTestGroup(dana, [], PRIVATE_GROUP);
  const { joinCode } = await dana.api.createJoinCode(id);
  return { dana, id, joinCode };
}

test('a new account goes from a shared link to being heard in a private group', async ({
  server,
  createTestClient,
}) => {
  const dana = await signIn(server, 'Dana');
  await createTestGroup(dana, [], PRIVATE_GROUP);
  const [owner, newcomer] = await Promise.all([createTestClient(dana), createTestClient()]);
  await openMembers(owner);
  await owner.button('Join code').click();
  await owner.button('Make and share a code').click();
  const [link] = /farhail:\S+/.exec(await readInvitation(owner));
  await owner.button('Back').click();

  const { page, button, screen } = newcomer;
  await page.goto(`${getWebUrl()}?${new URLSearchParams({ link })}`);
  await expect(page.getByText('You’re invited to a group')).toBeVisible();
  await page.getByLabel('Email address').fill('nia@example.com');
  await button('Send code').click();
  await button('Sign in').waitFor();
  await page.getByRole('textbox', { name: 'Code' }).fill(server.getSignInCode('nia@example.com'));
  await button('Sign in').click();
  await page.getByLabel('Display name').fill('Nia');
  await button('Save').click();

  await expect(screen('Join with a code')).toContainText('Night Shift');
  await button('Join').click();
  await expect(screen('Talk')).toContainText('Night Shift');
  await owner.expectPlayedTones(await newcomer.talk());
  await expect(owner.button('Nia joined')).toBeVisible();
});

test('a dispatcher puts 25 drivers into three groups in at most 20 taps', async ({
  server,
  createTestClient,
}) => {
  const dana = await signIn(server, 'Dana');
  const phone = await createTestClient(dana);
  const { page, button } = phone;
  const taps = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    addEventListener('pointerdown', () => taps.count++, { capture: true });
    return taps;
  });

  const invitations = [];
  await phone.openTab('Conversations');
  for (const name of ['North', 'South', 'Airport']) {
    if (invitations.length > 0) {
      await button('Back').click();
      await button('New conversation').click();
    }
    await button('Create group').click();
    await expect(page.getByLabel('Group name')).toBeFocused();
    await page.keyboard.insertText(name);
    await getButton(phone.screen('New group'), 'Create group').click();
    await button(/^Share a join code/).click();
    invitations.push(await readInvitation(phone));
  }
  const { count: appTapCount } = await taps.jsonValue();
  expect(appTapCount + invitations.length * TAPS_PER_SHARE_SHEET).toBeLessThanOrEqual(20);

  for (let index = 0; index < 25; index++) {
    const driver = await signIn(server, `Driver ${index}`);
    for (const invitation of invitations) await driver.api.joinByCode(invitation);
  }
  const { items: groups } = await dana.api.listConversations();
  expect(groups.map(({ memberCount }) => memberCount)).toEqual([26, 26, 26]);
});

test('a wrong code is rejected under its field, and can be corrected', async ({
  server,
  createTestClient,
}) => {
  const { joinCode } = await createGroupWithCode(server);
  const { page, button, screen } = await createTestClient(await signIn(server, 'Nia'));
  await button('Join with a code').click();
  await page.getByLabel('Join code').fill('aaaa bbbb cccc');
  await button('Continue').click();
  await expect(page.getByRole('alert')).toContainText('That code doesn’t work');

  await page.getByLabel('Join code').fill(` ${joinCode.toLowerCase()} `);
  await button('Continue').click();
  await expect(screen('Join with a code')).toContainText('Private group · 1 member');
});

test('a link opened in the running app joins only after a tap, and makes the group active', async ({
  server,
  createTestClient,
}) => {
  const { dana, id, joinCode } = await createGroupWithCode(server);
  const nia = await signIn(server, 'Nia');
  await createTestGroup(nia, [], { name: 'Family' });
  const phone = await createTestClient(nia);
  await expect(phone.screen('Talk')).toContainText('Family');

  await openLink(phone, createJoinLink(joinCode));
  await expect(phone.button('Join')).toBeEnabled();
  expect((await dana.api.getConversation(id)).memberCount).toBe(1);
  await phone.button('Join').click();
  await expect(phone.screen('Talk').getByRole('heading', { name: 'Night Shift' })).toBeVisible();
});

test('a code that the owner ends is rejected from an open preview', async ({
  server,
  createTestClient,
}) => {
  const { dana, joinCode } = await createGroupWithCode(server);
  const owner = await createTestClient(dana);
  const newcomer = await createTestClient(await signIn(server, 'Nia'));
  await newcomer.button('Join with a code').waitFor();
  await openLink(newcomer, createJoinLink(joinCode));
  await newcomer.button('Join').waitFor();

  await openMembers(owner);
  await owner.button('Join code').click();
  await owner.button('End code').click();
  await expectToast(owner.page, 'The join code has ended.', () =>
    getButton(getSheet(owner, 'End this code?'), 'End code').click(),
  );

  await newcomer.button('Join').click();
  await expect(newcomer.page.getByRole('alert')).toContainText('That code doesn’t work');
});
