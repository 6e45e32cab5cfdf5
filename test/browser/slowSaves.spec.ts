import { createAcceptedContact } from '../support/people';
import { createTestGroup, expect, signIn, test as base } from './support';
import { getButton, openMembers } from './support/social';
import { expectToast } from './support/transientText';

const STILL_SAVING = 'Your changes are still being saved.';

const test = base.extend({
  /** Ann owns the group, and has the app open on its Talk screen. */
  async owner({ server, createTestClient }, provide) {
    const ann = await signIn(server, 'Ann');
    const group = await createTestGroup(ann, [], { isPublic: true });
    await provide({ ann, group, phone: await createTestClient(ann) });
  },
});

/** Delays the writes to `path` until the returned function is called. */
async function pauseWrites({ page }, path) {
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  await page.route(`**${path}`, async (route) => {
    if (route.request().method() !== 'GET') await resumed;
    await route.continue();
  });
  return resume;
}

async function openProfile(phone) {
  await phone.openTab('Settings');
  await phone.button(/^Edit profile/).click();
}

async function openGroupForm(phone) {
  await getButton(await openMembers(phone), 'Edit group').click();
}

test('Back during a profile save says that it is saving, and leaves once it is saved', async ({
  owner: { phone },
}) => {
  await openProfile(phone);
  const resume = await pauseWrites(phone, '/me');
  await phone.page.getByLabel('Display name').fill('Annie');
  await phone.button('Save').click();

  await expectToast(phone.page, STILL_SAVING, () => phone.button('Back').click());

  resume();
  await expect(phone.button('Edit profile, Annie')).toBeVisible();
});

test('Back during a group save says that it is saving', async ({ owner: { phone, group } }) => {
  await openGroupForm(phone);
  await pauseWrites(phone, `/conversations/${group.id}`);
  await phone.page.getByLabel('Group name').fill('Fleet South');
  await phone.button('Save').click();

  await expectToast(phone.page, STILL_SAVING, () => phone.button('Back').click());
});

test('Back during an invitation says that it is saving', async ({
  server,
  owner: { ann, phone },
}) => {
  await createAcceptedContact(ann, await signIn(server, 'Bo'));
  await getButton(await openMembers(phone), 'Invite contacts').click();
  await pauseWrites(phone, '/members');
  await phone.page.getByRole('checkbox', { name: 'Bo' }).click();
  await phone.button('Invite 1 person').click();

  await expectToast(phone.page, STILL_SAVING, () => phone.button('Back').click());
});

test('a form takes no changes while it is saving', async ({ owner: { phone } }) => {
  await openProfile(phone);
  await pauseWrites(phone, '/me');
  await phone.page.getByLabel('Display name').fill('Annie');

  await phone.button('Save').click();

  await expect(phone.page.getByLabel('Display name')).not.toBeEditable();
  await expect(phone.page.getByRole('checkbox', { name: 'Camping' })).toBeDisabled();
});

test('a confirmed action offers no Cancel while it runs', async ({ owner: { phone, group } }) => {
  await getButton(await openMembers(phone), 'Delete group').click();
  await pauseWrites(phone, `/conversations/${group.id}`);

  await phone.button('Delete').click();

  await expect(phone.button('Cancel')).toBeDisabled();
});

test('saving an interest keeps a rename from another phone', async ({ owner: { ann, phone } }) => {
  await openProfile(phone);
  await phone.page.getByRole('checkbox', { name: 'Camping' }).click();
  await ann.api.patchAccount({ displayName: 'Annie' });

  await phone.button('Save').click();

  await expect(phone.screen('Settings')).toBeVisible();
  expect(await ann.api.getAccount()).toMatchObject({
    displayName: 'Annie',
    interestTags: ['camping'],
  });
});

test('saving a description keeps the other changes from another phone', async ({
  owner: { ann, group, phone },
}) => {
  await openGroupForm(phone);
  await phone.page.getByLabel('Description').fill('Nights');
  const otherChanges = { name: 'Fleet South', isPublic: false };
  await ann.api.patchGroup(group.id, otherChanges);

  await phone.button('Save').click();

  await expect(phone.screen('Members')).toBeVisible();
  expect(await ann.api.getConversation(group.id)).toMatchObject({
    ...otherChanges,
    description: 'Nights',
  });
});

test('a name can be changed back after a save whose reply was lost', async ({
  owner: { ann, phone },
}) => {
  await openProfile(phone);
  await phone.page.route('**/me', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.page.getByLabel('Display name').fill('Annie');
  await phone.button('Save').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();

  await phone.page.getByLabel('Display name').fill('Ann');
  await phone.button('Save').click();

  await expect(phone.screen('Settings')).toBeVisible();
  expect(await ann.api.getAccount()).toMatchObject({ displayName: 'Ann' });
});

test('a mute that is switched off again before its reply ends up off', async ({
  owner: { ann, group, phone },
}) => {
  await phone.openTab('Settings');
  const resume = await pauseWrites(phone, '/members/*');
  const muteSwitch = phone.page.getByRole('switch', { name: 'Mute Fleet North' });
  await muteSwitch.check();

  await muteSwitch.uncheck();
  const unmuteResponse = phone.page.waitForResponse(
    (response) => response.request().postDataJSON()?.muted === false,
  );
  resume();
  await unmuteResponse;

  await expect(muteSwitch).not.toBeChecked();
  expect(await ann.api.getConversation(group.id)).toMatchObject({ muted: false });
});
