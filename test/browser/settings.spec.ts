import { expect, createTestGroup, signIn, test } from './support';
import { getButton, getSheet } from './support/social';

test('one group among 200 is muted by a search and a tap', async ({ server, createTestClient }) => {
  const ann = await signIn(server, 'Ann');
  const targetGroup = await createTestGroup(ann, [], { name: 'Ötztal Café' });
  await server.database.query(
    `with depots as (
       insert into conversations (type, name, member_count)
       select 'group', 'Depot ' || n, 1 from generate_series(1, 199) n returning id
     )
     insert into memberships (conversation_id, user_id) select id, $1 from depots`,
    [ann.id],
  );
  const { page, button, openTab } = await createTestClient(ann);

  await openTab('Settings');
  await expect(button(/^Choose groups to mute/)).toBeInViewport();
  await expect(page.getByRole('switch', { name: /^Mute / })).toHaveCount(0);
  await button(/^Choose groups to mute/).click();
  await page.getByRole('searchbox').fill('cafe');
  await page.getByRole('switch', { name: 'Mute Ötztal Café' }).click();
  await button('Back').click();

  await expect(button(/^Choose groups to mute/)).toContainText('1 of 200 muted');
  expect((await ann.api.getConversation(targetGroup.id)).muted).toBe(true);
});

test('signing out warns of unsent messages, loses none while the server is unreachable, and ends the session', async ({
  server,
  link,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann');
  const group = await createTestGroup(ann);
  const phone = await createTestClient(ann, { via: link });
  const confirmSheet = getSheet(phone, 'Sign out?');

  link.cut();
  await phone.talk();
  await phone.openTab('Settings');
  await phone.button('Sign out').click();
  await expect(confirmSheet).toContainText('You have 1 unsent message');
  await getButton(confirmSheet, 'Sign out anyway').click();
  await expect(confirmSheet.getByRole('alert')).toBeVisible();

  link.restore();
  await phone.dispatchOnlineEvent();
  await expect(confirmSheet).not.toContainText('unsent');
  expect((await ann.api.getConversation(group.id)).lastSeq).toBe(1);
  await getButton(confirmSheet, 'Sign out').click();

  await expect(phone.page.getByLabel('Email address')).toBeVisible();
  await expect(ann.api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
});

test('deleting the account asks first, and leaves the group to its other member', async ({
  server,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const group = await createTestGroup(ann, [bo]);
  const phone = await createTestClient(ann);

  await phone.openTab('Settings');
  await phone.button('Delete account').click();
  const confirmSheet = getSheet(phone, 'Delete your account?');
  await expect(confirmSheet).toContainText('This can’t be undone.');
  expect((await ann.api.getAccount()).id).toBe(ann.id);
  await getButton(confirmSheet, 'Delete account').click();

  await expect(phone.page.getByLabel('Email address')).toBeVisible();
  expect(await bo.api.getConversation(group.id)).toMatchObject({ role: 'owner', memberCount: 1 });
});
