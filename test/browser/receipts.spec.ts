import { createAcceptedContact } from '../support/people';
import { createTestGroup, expect, signIn, test } from './support';
import { expectAccessible } from './support/accessibility';
import { getButton, openMembers, getSheet } from './support/social';

async function createPrivateGroup(server, names: string[]) {
  const people = await Promise.all(names.map((name) => signIn(server, name)));
  const [owner, ...members] = people;
  const { id } = await createTestGroup(owner, members);
  await owner.api.patchGroup(id, { isPublic: false });
  return people;
}

test('a dispatcher watches "Heard by" rise for those who listened, and not for one who skipped', async ({
  server,
  createTestClient,
}) => {
  test.slow();
  const people = await createPrivateGroup(server, ['Dispatcher', 'Ann', 'Bo', 'Cy']);
  const [dispatcher, ann, bo, cy] = await Promise.all(
    people.map((person) => createTestClient(person)),
  );
  for (const driver of [ann, bo, cy]) await driver.button('Pause').click();

  const tone = await dispatcher.talk(1500);
  await cy.button('Skip').click();
  await expect(dispatcher.button('Heard by 0 of 3')).toBeVisible();

  await ann.button('Resume').click();
  await ann.expectPlayedTones({ hertz: tone.hertz });
  await expect(dispatcher.button('Heard by 1 of 3')).toBeVisible();

  await dispatcher.button('Open chat').click();
  await bo.button('Resume').click();
  await getButton(dispatcher.screen('Chat'), 'Heard by 2 of 3').click();
  await expect(getSheet(dispatcher, 'Who heard your clip')).toContainText(
    /Not heard yet \(1\).*Cy.*Heard \(2\).*Ann.*Bo/,
  );
  await expectAccessible(dispatcher.page);
});

test('Talk, Contacts and Members show who is online', async ({ server, createTestClient }) => {
  const [dispatcher, ann, bo] = await createPrivateGroup(server, ['Dispatcher', 'Ann', 'Bo']);
  await ann.connect();
  const phone = await createTestClient(dispatcher);
  await expect(phone.screen('Talk')).toContainText('2 online');

  for (const driver of [ann, bo]) await createAcceptedContact(dispatcher, driver);
  await phone.openTab('Contacts');
  await expect(phone.button('Talk to Ann, online')).toBeVisible();
  await expect(phone.button('Talk to Bo')).toBeVisible();

  await phone.openTab('Talk');
  const members = await openMembers(phone);
  await expect(getButton(members, 'Ann, online')).toBeVisible();
  await expect(getButton(members, 'Bo')).toBeVisible();
});
