import { NetworkError } from '@farhail/core';
import { createAcceptedContact } from '../support/people';
import { expect, signIn, test } from './support';
import { getButton, doubleTap, getSheet } from './support/social';

const NETWORK_ERROR_MESSAGE = new NetworkError().message;

/** Forwards the next request for `path` to the server, and drops its response. */
const dropNextResponse = (page, path) =>
  page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('the profile form rejects invalid input under its field and keeps what was typed', async ({
  server,
  link,
  createTestClient,
}) => {
  const nia = await signIn(server);
  const phone = await createTestClient(nia, { via: link });
  const { page, button } = phone;
  const name = page.getByLabel('Display name');
  const alert = page.getByRole('alert');

  await name.fill(' \u200b  ');
  await button('Save').click();
  await expect(alert).toHaveText('Your name needs at least 2 characters.');
  await name.fill('🇳🇴'.repeat(31));
  await expect(alert).toHaveText('Your name can have up to 30 characters.');
  await name.fill('  Nia \u00a0 Adé ');
  for (const tag of ['Hiking', 'Driving', 'Travel', 'Taxi', 'Family'])
    await page.getByRole('checkbox', { name: tag }).click();
  await expect(page.getByRole('checkbox', { name: 'Camping' })).toBeDisabled();

  link.cut();
  await button('Save').click();
  await expect(alert).toHaveText(NETWORK_ERROR_MESSAGE);
  await button('Sign out').click();
  await getButton(getSheet(phone, 'Sign out?'), 'Cancel').click();
  link.restore();
  await button('Save').click();
  await phone.openTab('Settings');
  expect(await nia.api.getAccount()).toMatchObject({
    displayName: 'Nia Adé',
    interestTags: ['hiking', 'driving', 'travel', 'taxi', 'family'],
  });

  await button(/^Edit profile/).click();
  await name.fill('Someone else');
  await button('Back').click();
  await button('Cancel').click();
  await expect(name).toHaveValue('Someone else');
  await button('Back').click();
  await button('Discard').click();
  await expect(button('Edit profile, Nia Adé')).toBeVisible();
});

test('a group is created and a contact invited once, through bad input, double taps and lost replies', async ({
  server,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const { page, button, screen } = await createTestClient(ann);
  await button('Create group').click();
  await createAcceptedContact(ann, bo);
  const form = screen('New group');
  const createButton = getButton(form, 'Create group');

  await form.getByLabel('Group name').fill('   ');
  await form.getByLabel('Description').fill('x'.repeat(201));
  await createButton.click();
  await expect(form.getByRole('alert')).toHaveText([
    'The name needs at least 2 characters.',
    'The description can have up to 200 characters.',
  ]);

  await dropNextResponse(page, '/conversations');
  await form.getByLabel('Group name').fill('  Fleet   North ');
  await form.getByLabel('Description').fill('Days');
  await doubleTap(createButton);
  await expect(form.getByRole('alert')).toHaveText([NETWORK_ERROR_MESSAGE]);

  await form.getByLabel('Description').fill(' Nights\n');
  await doubleTap(createButton);

  const picker = screen('Invite contacts');
  await picker.getByRole('checkbox', { name: 'Bo' }).click();
  await expect(getButton(picker, 'Don’t invite Bo')).toBeVisible();
  await page.route('**/members', (route) => route.abort());
  await getButton(picker, 'Invite 1 person').click();
  await expect(picker.getByRole('alert')).toHaveText(NETWORK_ERROR_MESSAGE);
  await page.unroute('**/members');
  await doubleTap(getButton(picker, 'Invite 1 person'));

  await expect(screen('Talk')).toContainText(/Fleet North.*2 members/);
  const groups = (await ann.api.listConversations()).items.filter(({ type }) => type === 'group');
  expect(groups).toMatchObject([{ name: 'Fleet North', description: 'Nights', isPublic: false }]);
});

test('a short code, your own and an unknown one each get their own message, and a request goes once', async ({
  server,
  link,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const phone = await createTestClient(ann, { via: link });
  await phone.button('Add contact').click();
  const sheet = getSheet(phone, 'Add a contact');
  async function expectRejection(code, message) {
    await sheet.getByLabel('Their code').fill(code);
    await sheet.getByLabel('Their code').press('Enter');
    await expect(sheet.getByRole('alert')).toHaveText([message]);
  }

  await expectRejection('ABC', 'A code has 8 letters and digits.');
  await expectRejection(ann.user.userCode, /your own/);
  await expectRejection('2222-2222', /Nobody|No one/);
  link.cut();
  await expectRejection(bo.user.userCode, NETWORK_ERROR_MESSAGE);

  link.restore();
  const posts = [];
  phone.page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await doubleTap(getButton(sheet, 'Send request'));
  await expect(phone.button('Take back, Bo')).toBeVisible();
  // The socket reconnects at any time, and then posts to /sync.
  expect(posts.filter((url) => url === `${link.url}/contacts`)).toHaveLength(1);
});
