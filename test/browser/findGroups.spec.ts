import { MAX_GROUP_MEMBERS, PAGE_SIZE } from '@farhail/protocol';
import { expect, createTestGroup, sendTone, signIn, test } from './support';
import { seedMembersWithTags, getButton, getLabelsInScreenOrder, getSheet } from './support/social';

const GROUP_ROW = /, \d+ members?, /;

async function openFindGroups({ screen }) {
  await getButton(screen('Talk'), 'Find groups').click();
  const findScreen = screen('Find groups');
  const getRowLabels = () => getLabelsInScreenOrder(getButton(findScreen, GROUP_ROW));
  const getNames = async () => (await getRowLabels()).map((label) => label.split(',')[0]);
  return { findScreen, getRowLabels, getNames, searchBox: findScreen.getByRole('searchbox') };
}

test('acceptance check 2, group creation: a public group shows in Conversations and a stranger finds it by tag', async ({
  server,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const annPhone = await createTestClient(ann);
  await annPhone.button('Create group').click();
  const form = annPhone.screen('New group');
  await form.getByLabel('Group name').fill('Fleet North');
  await expect(form.getByRole('radio', { name: 'Private' })).toBeChecked();
  await form.getByRole('radio', { name: 'Public' }).click();
  await expect(form).toContainText('Anyone can find this group, join it and hear its history.');
  for (const name of ['Driving', 'Logistics']) await form.getByRole('checkbox', { name }).click();
  await getButton(form, 'Create group').click();
  await getButton(annPhone.screen('Invite contacts'), 'Skip').click();

  await expect(annPhone.talkButton).toBeEnabled();
  await annPhone.openTab('Conversations');
  await expect(getButton(annPhone.screen('Conversations'), /^Fleet North/)).toBeVisible();

  await createTestGroup(ann, [], { name: 'Hill Walkers', tags: ['hiking'] });
  const { findScreen, getNames, searchBox } = await openFindGroups(await createTestClient(bo));
  await findScreen.getByRole('checkbox', { name: 'Logistics' }).click();
  await expect.poll(getNames).toEqual(['Fleet North']);
  await findScreen.getByRole('checkbox', { name: 'Logistics' }).click();
  await expect.poll(getNames).toHaveLength(2);
  await searchBox.fill('driving');
  await expect.poll(getNames).toEqual(['Fleet North']);
});

test('suggestions say why, and follow new interests at once', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann');
  await createTestGroup(ann, [], { name: 'Hill Walkers', tags: ['hiking'] });
  await createTestGroup(ann, [], { name: 'Road Trips', tags: ['hiking', 'driving'] });
  await createTestGroup(ann, [], {
    name: 'Hidden Valley',
    tags: ['hiking', 'driving'],
    isPublic: false,
  });
  await sendTone(
    ann,
    await createTestGroup(ann, [], { name: 'Night Cabs', tags: ['taxi'] }),
    1100,
    1000,
  );
  const phone = await createTestClient(await signIn(server, 'Nia'));

  const { findScreen, getRowLabels } = await openFindGroups(phone);
  await expect(findScreen.getByRole('heading', { name: 'Lively groups' })).toBeVisible();
  await expect
    .poll(async () => (await getRowLabels())[0])
    .toMatch(/^Night Cabs, 1 member, Talked /);

  await getButton(findScreen, 'Pick interests').click();
  const profile = phone.screen('Your profile');
  for (const name of ['Hiking', 'Driving']) await profile.getByRole('checkbox', { name }).click();
  await getButton(profile, 'Save').click();

  await expect(findScreen.getByRole('heading', { name: 'Matches your interests' })).toBeVisible();
  await expect
    .poll(getRowLabels)
    .toEqual([
      'Road Trips, 1 member, No talk yet, Your interests, in common: hiking, driving',
      'Hill Walkers, 1 member, No talk yet, Your interests, in common: hiking',
    ]);
});

test('a late response never replaces a newer one, and no result offers to create the group', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann');
  for (const name of ['Hill Walkers', 'Ötztal Café']) await createTestGroup(ann, [], { name });
  const phone = await createTestClient(await signIn(server, 'Nia'));
  const { findScreen, getNames, searchBox } = await openFindGroups(phone);
  const results = findScreen.getByRole('region', { name: 'Results' });
  await expect.poll(getNames).toHaveLength(2);

  // Disables `abort`, so that the outdated response reaches the app.
  await phone.page.evaluate(() => void (XMLHttpRequest.prototype.abort = () => {}));
  const pendingRoutes = [];
  await phone.page.route(/\/groups\?q=hill/, (route) => pendingRoutes.push(route));
  await searchBox.fill('hill');
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await expect(results).toHaveAttribute('aria-busy', 'true');
  expect(await getNames()).toHaveLength(2);

  await searchBox.fill(' OTZTAL ');
  await expect.poll(getNames).toEqual(['Ötztal Café']);
  await pendingRoutes[0].continue();
  expect(await (await pendingRoutes[0].request().response()).text()).toContain('Hill Walkers');
  await getButton(findScreen, /^Ötztal Café/).hover();
  expect(await getNames()).toEqual(['Ötztal Café']);
  await expect(results).toHaveAttribute('aria-busy', 'false');

  await searchBox.fill('  Night   Owls ');
  await findScreen.getByRole('checkbox', { name: 'Taxi' }).click();
  await expect(findScreen).toContainText('No groups for “Night Owls” + Taxi');
  await getButton(findScreen, 'Create group').click();
  const form = phone.screen('New group');
  await expect(form.getByLabel('Group name')).toHaveValue('Night Owls');
  await expect(form.getByRole('checkbox', { name: 'Taxi' })).toBeChecked();
});

test('scrolling reaches every group, also after a page or the search has failed', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann');
  const depots = Array.from({ length: PAGE_SIZE.groups + 3 }, (_, index) => `Depot ${index + 1}`);
  for (const name of depots) await createTestGroup(ann, [], { name });
  const phone = await createTestClient(await signIn(server, 'Nia'));
  const { findScreen, getNames, searchBox } = await openFindGroups(phone);
  const seenNames = new Set();
  async function scrollDown() {
    for (const name of await getNames()) seenNames.add(name);
    await phone.page.mouse.move(150, 400);
    await phone.page.mouse.wheel(0, 300);
    return seenNames;
  }

  await phone.page.route(/q=depot/, (route) => route.abort(), { times: 1 });
  await searchBox.fill('depot');
  await expect(findScreen).toContainText('Groups didn’t load');
  await expect(searchBox).toHaveValue('depot');
  await phone.page.route(/cursor=/, (route) => route.abort(), { times: 1 });
  await getButton(findScreen, 'Retry').click();
  // Otherwise the first scroll could recycle the top rows before they are read.
  await expect(getButton(findScreen, GROUP_ROW).first()).toBeEnabled();

  await expect
    .poll(() => scrollDown().then(() => findScreen.textContent()), { intervals: [100] })
    .toContain('More groups didn’t load.');
  await getButton(findScreen, 'Retry').click();
  await expect.poll(scrollDown, { intervals: [100] }).toEqual(new Set(depots));
});

test('a group that filled up, turned private or was deleted says so where Join was', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann');
  const [fullGroup, privateGroup, deletedGroup] = await Promise.all(
    ['Packed', 'Shy', 'Brief'].map((name) => createTestGroup(ann, [], { name })),
  );
  const phone = await createTestClient(await signIn(server, 'Nia'));
  const { findScreen, getNames } = await openFindGroups(phone);
  await expect.poll(getNames).toHaveLength(3);
  await seedMembersWithTags(server, fullGroup.id, MAX_GROUP_MEMBERS - 1);
  await ann.api.patchGroup(privateGroup.id, { isPublic: false });
  await ann.api.deleteGroup(deletedGroup.id);

  await getButton(findScreen, 'Join Packed').click();
  await expect(getButton(findScreen, 'Full Packed')).toBeDisabled();
  await expect(findScreen).toContainText('This group is full');

  await getButton(findScreen, 'Join Brief').click();
  await expect(findScreen).toContainText('This group was deleted or is no longer public.');

  await getButton(findScreen, /^Shy/).click();
  await expect(getSheet(phone, 'Shy')).toContainText(
    'This group was deleted or is no longer public.',
  );
  await expect(getButton(getSheet(phone, 'Shy'), 'Join')).toBeHidden();
});
