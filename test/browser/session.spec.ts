import { expect, createTestGroup, signIn, test } from './support';

test('acceptance check 1, empty start: a new user signs in, sets up a profile and is offered three first actions', async ({
  server,
  createTestClient,
}) => {
  const { page, button, screen } = await createTestClient();
  await page.getByLabel('Email address').fill('new@example.com');
  await button('Send code').click();
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await code.fill(server.getSignInCode('new@example.com'));
  await button('Sign in').click();

  await page.getByLabel('Display name').fill('Nia');
  await button('Save').click();

  for (const name of ['Create group', 'Find groups', 'Add contact'])
    await expect(screen('Talk').getByRole('button', { name })).toBeVisible();
});

test('a rejected token returns to Sign-in, and is deleted', async ({
  server,
  link,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann');
  await createTestGroup(ann);
  const { page, talkButton, dispatchOnlineEvent } = await createTestClient(ann, { via: link });

  link.cut();
  await ann.api.signOut();
  await page.reload();
  await expect(talkButton).toBeEnabled();

  link.restore();
  await dispatchOnlineEvent();
  await expect(page.getByText('Your session has ended')).toBeVisible();

  link.cut();
  await page.reload();
  await expect(page.getByLabel('Email address')).toBeVisible();
});
