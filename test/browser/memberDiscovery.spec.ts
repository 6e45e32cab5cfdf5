import { expect, createTestGroup, signIn, test } from './support';
import { seedMembersWithTags, getButton, getLabelsInScreenOrder, getSheet } from './support/social';

test('someone who knows nobody is talking in a group within three taps and one for the rules, and ends up with a contact', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server, 'Ann', { interestTags: ['hiking'] });
  await createTestGroup(ann, [], { name: 'Hill Walkers', tags: ['hiking', 'camping'] });
  const [annPhone, niaPhone] = await Promise.all([createTestClient(ann), createTestClient()]);
  const { page, button } = niaPhone;

  await page.getByLabel('Email address').fill('nia@example.com');
  await button('Send code').click();
  await button('Sign in').waitFor();
  await page.getByRole('textbox', { name: 'Code' }).fill(server.getSignInCode('nia@example.com'));
  await button('Sign in').click();
  await page.getByLabel('Display name').fill('Nia');
  for (const name of ['Hiking', 'Driving']) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByText('2 of 5')).toBeVisible();
  await button('Save').click();

  const taps = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    addEventListener('pointerdown', () => taps.count++, { capture: true });
    return taps;
  });
  await button('Find groups').click();
  await button('Join Hill Walkers').click();
  await button('I agree').click();
  await expect(niaPhone.screen('Chat')).toContainText('Say hello');
  const hello = await niaPhone.talk();
  expect(await taps.jsonValue()).toEqual({ count: 4 });
  await annPhone.expectPlayedTones(hello);

  await button('1 member shares your interests').click();
  await button('Ann, Owner, in common: hiking').click();
  await button('Add contact, Ann').click();
  await expect(button('Requested, Ann')).toBeDisabled();
  await expect(annPhone.page.getByRole('tab', { name: 'Contacts' })).toContainText('1');
  await annPhone.openTab('Contacts');
  await annPhone.button('Accept, Nia').click();

  await button('Talk, Ann').click();
  await annPhone.expectPlayedTones(hello, await niaPhone.talk(1000, 1900));
  const direct = (await ann.api.listConversations()).items.find(({ type }) => type === 'direct');
  expect(direct.lastMessage).toMatchObject({ kind: 'voice', senderName: 'Nia' });
});

test('in a group of 200, the three who share my tags come first, with those tags and Add contact', async ({
  server,
  createTestClient,
}) => {
  const group = await createTestGroup(await signIn(server, 'Owen'), [], {
    name: 'Hill Walkers',
    description: 'Weekend routes and lifts',
    tags: ['hiking', 'driving'],
  });
  await seedMembersWithTags(server, group.id, 196);
  const tagsByName = { Ann: ['hiking', 'taxi'], Zoë: ['hiking', 'driving'], Cy: ['driving'] };
  for (const [name, interestTags] of Object.entries(tagsByName))
    await (await signIn(server, name, { interestTags })).api.joinGroup(group.id);
  const phone = await createTestClient(
    await signIn(server, 'Nia', { interestTags: ['hiking', 'driving'] }),
  );

  await phone.button('Find groups').click();
  await phone.button(/^Hill Walkers, 200 members/).click();
  const preview = getSheet(phone, 'Hill Walkers');
  for (const text of [
    'Weekend routes and lifts',
    '2 shared interests',
    '3 members share an interest with you',
  ])
    await expect(preview).toContainText(text);
  await getButton(preview, 'Join').click();

  const expectedLabels = [
    'Zoë, in common: hiking, driving',
    'Ann, in common: hiking',
    'Cy, in common: driving',
  ];
  const chat = phone.screen('Chat');
  await expect
    .poll(() => getLabelsInScreenOrder(getButton(chat, /in common/)))
    .toEqual(expectedLabels);
  await expect(getButton(chat, /^Zoë/)).toContainText(/Hiking.*Driving/);
  await expect(getButton(chat, /^Add contact, /)).toHaveCount(3);
  await expect(getButton(chat, 'Mute Hill Walkers')).toBeVisible();
  await getButton(chat, 'Add contact, Zoë').click();
  await expect(getButton(chat, 'Requested, Zoë')).toBeDisabled();

  await getButton(chat, /, Members$/).click();
  const members = phone.screen('Members');
  const getRowLabels = () =>
    getLabelsInScreenOrder(getButton(members, /^(Owen|Nia|Member|Zoë|Ann|Cy)/));
  await expect
    .poll(async () => (await getRowLabels()).slice(0, 4))
    .toEqual(['Owen, Owner', ...expectedLabels]);
  await members.getByRole('checkbox', { name: 'Like me' }).click();
  await expect.poll(getRowLabels).toEqual(expectedLabels);
  await members.getByRole('searchbox').fill(' ZOE ');
  await expect.poll(getRowLabels).toEqual([expectedLabels[0]]);
});
