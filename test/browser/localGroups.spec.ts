import { CATALOG } from '../support/search/catalog';
import { seedGroups } from '../support/search/seedGroups';
import { createTestGroup, expect, signIn, test } from './support';
import { getButton, getLabelsInScreenOrder, getSheet } from './support/social';

const GROUP_ROW = /, \d+ members?, /;

async function getFirstRowLabel(phone) {
  const [label] = await getLabelsInScreenOrder(getButton(phone.screen('Find groups'), GROUP_ROW));
  return label;
}

async function submitArea(phone, area) {
  await phone.button('Add your area').click();
  await getSheet(phone, 'Your area').getByLabel('Town or region').fill(area);
  await getButton(getSheet(phone, 'Your area'), 'Save').click();
}

/** Resolves once the sheet has unmounted: until then it traps the focus, and `fill` types nothing. */
async function saveArea(phone, area) {
  await submitArea(phone, area);
  await expect(getSheet(phone, 'Your area')).toBeHidden();
}

test('a hiker new in Leeds is suggested the local group first among 300, joins, is noticed and talks', async ({
  server,
  createTestClient,
}) => {
  const [localGroup, ...otherGroups] = CATALOG;
  await seedGroups(server.database, otherGroups);
  const ann = await signIn(server, 'Ann', { interestTags: ['hiking'] });
  await createTestGroup(ann, [], localGroup);
  const nia = await signIn(server, 'Nia', { interestTags: ['hiking', 'camping'] });
  const [annPhone, niaPhone] = await Promise.all([
    createTestClient(ann),
    createTestClient(nia, { locale: 'en-GB' }),
  ]);
  await annPhone.button('Open chat').click();

  await niaPhone.button('Find groups').click();
  await saveArea(niaPhone, 'leeds');
  await expect
    .poll(() => getFirstRowLabel(niaPhone))
    .toMatch(/^Aire Valley Ramblers, .*Your interests, Your area, Your language/);
  await niaPhone.button('Join Aire Valley Ramblers').click();

  await expect(niaPhone.screen('Chat')).toContainText('Say hello');
  await expect(annPhone.screen('Chat')).toContainText('Nia joined');
  await annPhone.expectPlayedTones(await niaPhone.talk());
});

test('the language chip starts on the phone’s language, and changing it reorders the groups', async ({
  server,
  createTestClient,
}) => {
  await seedGroups(server.database, [
    { name: 'Large', language: 'en', memberCount: 90 },
    { name: 'Wanderer', language: 'de' },
    { name: 'Cerddwyr', language: 'cy' },
  ]);
  const phone = await createTestClient(await signIn(server, 'Nia'), { locale: 'de-AT' });
  await phone.button('Find groups').click();
  await expect.poll(() => getFirstRowLabel(phone)).toMatch(/^Wanderer/);

  await phone.button('Your language: German').click();
  await getSheet(phone, 'Language').getByRole('searchbox').fill('cymraeg');
  await getSheet(phone, 'Language')
    .getByRole('radio', { name: /^Welsh/ })
    .click();
  await expect.poll(() => getFirstRowLabel(phone)).toMatch(/^Cerddwyr/);
});

test('the area is kept after a restart', async ({ server, createTestClient }) => {
  const phone = await createTestClient(await signIn(server, 'Nia'));
  await phone.button('Find groups').click();
  await saveArea(phone, 'Leeds');

  await phone.page.reload();
  await phone.button('Find groups').click();
  await expect(phone.button('Your area: Leeds')).toBeVisible();
});

test('an overlong area is rejected under its field', async ({ server, createTestClient }) => {
  const phone = await createTestClient(await signIn(server, 'Nia'));
  await phone.button('Find groups').click();
  await submitArea(phone, 'x'.repeat(41));
  await expect(getSheet(phone, 'Your area')).toContainText(
    'The area can have up to 40 characters.',
  );
});

test('a group started from an empty search is public, with the words, interests, language and area', async ({
  server,
  createTestClient,
}) => {
  const nia = await signIn(server, 'Nia', { interestTags: ['hiking'] });
  const phone = await createTestClient(nia, { locale: 'en-GB' });
  await phone.button('Find groups').click();
  await saveArea(phone, 'Leeds');
  await phone.screen('Find groups').getByRole('searchbox').fill('Moor Walkers');
  await expect(phone.screen('Find groups')).toContainText('Be the first to start one');
  await getButton(phone.screen('Find groups'), 'Create group').click();
  await getButton(phone.screen('New group'), 'Create group').click();
  await expect(phone.screen('Invite contacts')).toBeVisible();

  const stranger = await signIn(server, 'Bo');
  expect((await stranger.api.findGroups({ q: 'leeds' })).items).toMatchObject([
    { name: 'Moor Walkers', tags: ['hiking'], language: 'en', area: 'Leeds' },
  ]);
});
