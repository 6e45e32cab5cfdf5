import { MAX_GROUP_MEMBERS, PAGE_SIZE } from '@farhail/protocol';
import { expect, createTestGroup, sendTone, signIn, test } from './support';
import { seedMembersWithTags, buttonIn, labelsFromTheTop, getSheet } from './support/social';

const GROUP_ROW = /, \d+ members?, /;

async function openFind({ screen }) {
  await buttonIn(screen('Talk'), 'Find groups').click();
  const find = screen('Find groups');
  const rows = () => labelsFromTheTop(buttonIn(find, GROUP_ROW));
  const names = async () => (await rows()).map((label) => label.split(',')[0]);
  return { find, rows, names, search: find.getByRole('searchbox') };
}

test('acceptance check 2, group creation: a public group shows in Conversations and a stranger finds it by tag', async ({
  server,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const anns = await createTestClient(ann);
  await anns.button('Create group').click();
  const form = anns.screen('New group');
  await form.getByLabel('Group name').fill('Fleet North');
  await expect(form.getByRole('radio', { name: 'Private' })).toBeChecked();
  await form.getByRole('radio', { name: 'Public' }).click();
  await expect(form).toContainText('Anyone can find this group, join it and hear its history.');
  for (const name of ['Driving', 'Logistics']) await form.getByRole('checkbox', { name }).click();
  await buttonIn(form, 'Create group').click();
  await buttonIn(anns.screen('Invite contacts'), 'Skip').click();

  await expect(anns.talkButton).toBeEnabled();
  await anns.openTab('Conversations');
  await expect(buttonIn(anns.screen('Conversations'), /^Fleet North/)).toBeVisible();

  await createTestGroup(ann, [], { name: 'Hill Walkers', tags: ['hiking'] });
  const { find, names, search } = await openFind(await createTestClient(bo));
  await find.getByRole('checkbox', { name: 'Logistics' }).click();
  await expect.poll(names).toEqual(['Fleet North']);
  await find.getByRole('checkbox', { name: 'Logistics' }).click();
  await expect.poll(names).toHaveLength(2);
  await search.fill('driving');
  await expect.poll(names).toEqual(['Fleet North']);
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

  const { find, rows } = await openFind(phone);
  await expect(find.getByRole('heading', { name: 'Lively groups' })).toBeVisible();
  await expect.poll(async () => (await rows())[0]).toMatch(/^Night Cabs, 1 member, Talked /);

  await buttonIn(find, 'Pick interests').click();
  const profile = phone.screen('Your profile');
  for (const name of ['Hiking', 'Driving']) await profile.getByRole('checkbox', { name }).click();
  await buttonIn(profile, 'Save').click();

  await expect(find.getByRole('heading', { name: 'Matches your interests' })).toBeVisible();
  await expect
    .poll(rows)
    .toEqual([
      'Road Trips, 1 member, No talk yet, Your interests, in common: hiking, driving',
      'Hill Walkers, 1 member, No talk yet, Your interests, in common: hiking',
    ]);
});

test('a slow old answer never replaces a newer one, and no result offers to create the group', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann');
  for (const name of ['Hill Walkers', 'Ötztal Café']) await createTestGroup(ann, [], { name });
  const phone = await createTestClient(await signIn(server, 'Nia'));
  const { find, names, search } = await openFind(phone);
  const results = find.getByRole('region', { name: 'Results' });
  await expect.poll(names).toHaveLength(2);

  // The old request is not let go of, so that its answer really reaches the app.
  await phone.page.evaluate(() => void (XMLHttpRequest.prototype.abort = () => {}));
  const held = [];
  await phone.page.route(/\/groups\?q=hill/, (route) => held.push(route));
  await search.fill('hill');
  await expect.poll(() => held.length).toBe(1);
  await expect(results).toHaveAttribute('aria-busy', 'true');
  expect(await names()).toHaveLength(2);

  await search.fill(' OTZTAL ');
  await expect.poll(names).toEqual(['Ötztal Café']);
  await held[0].continue();
  expect(await (await held[0].request().response()).text()).toContain('Hill Walkers');
  await buttonIn(find, /^Ötztal Café/).hover();
  expect(await names()).toEqual(['Ötztal Café']);
  await expect(results).toHaveAttribute('aria-busy', 'false');

  await search.fill('  Night   Owls ');
  await find.getByRole('checkbox', { name: 'Taxi' }).click();
  await expect(find).toContainText('No groups for “Night Owls” + Taxi');
  await buttonIn(find, 'Create group').click();
  const form = phone.screen('New group');
  await expect(form.getByLabel('Group name')).toHaveValue('Night Owls');
  await expect(form.getByRole('checkbox', { name: 'Taxi' })).toBeChecked();
});

test('scrolling reaches every group, also after a page or the search has failed', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann');
  const depots = Array.from({ length: PAGE_SIZE.groups + 3 }, (_, at) => `Depot ${at + 1}`);
  for (const name of depots) await createTestGroup(ann, [], { name });
  const phone = await createTestClient(await signIn(server, 'Nia'));
  const { find, names, search } = await openFind(phone);
  const seen = new Set();
  async function scroll() {
    for (const name of await names()) seen.add(name);
    await phone.page.mouse.move(150, 400);
    await phone.page.mouse.wheel(0, 300);
    return seen;
  }

  await phone.page.route(/q=depot/, (route) => route.abort(), { times: 1 });
  await search.fill('depot');
  await expect(find).toContainText('Groups didn’t load');
  await expect(search).toHaveValue('depot');
  await phone.page.route(/cursor=/, (route) => route.abort(), { times: 1 });
  await buttonIn(find, 'Retry').click();
  // Otherwise the first scroll could recycle the top rows before they are read.
  await expect(buttonIn(find, GROUP_ROW).first()).toBeEnabled();

  await expect
    .poll(() => scroll().then(() => find.textContent()), { intervals: [100] })
    .toContain('More groups didn’t load.');
  await buttonIn(find, 'Retry').click();
  await expect.poll(scroll, { intervals: [100] }).toEqual(new Set(depots));
});

test('a group that filled up, turned private or was deleted says so where Join was', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann');
  const [packed, shy, brief] = await Promise.all(
    ['Packed', 'Shy', 'Brief'].map((name) => createTestGroup(ann, [], { name })),
  );
  const phone = await createTestClient(await signIn(server, 'Nia'));
  const { find, names } = await openFind(phone);
  await expect.poll(names).toHaveLength(3);
  await seedMembersWithTags(server, packed.id, MAX_GROUP_MEMBERS - 1);
  await ann.api.patchGroup(shy.id, { isPublic: false });
  await ann.api.deleteGroup(brief.id);

  await buttonIn(find, 'Join Packed').click();
  await expect(buttonIn(find, 'Full Packed')).toBeDisabled();
  await expect(find).toContainText('This group is full');

  await buttonIn(find, 'Join Brief').click();
  await expect(find).toContainText('This group was deleted or is no longer public.');

  await buttonIn(find, /^Shy/).click();
  await expect(getSheet(phone, 'Shy')).toContainText(
    'This group was deleted or is no longer public.',
  );
  await expect(buttonIn(getSheet(phone, 'Shy'), 'Join')).toBeHidden();
});
