import { createAcceptedContact } from '../support/people';
import { expect, createTestGroup, signIn, test } from './support';
import { getButton, openMembers, getSheet } from './support/social';

async function openCard(phone, name) {
  await getButton(phone.screen('Members'), new RegExp(`^${name}(,|$)`)).click();
  return getSheet(phone, name);
}

const getCardActions = (card) => getButton(card, /admin|ownership|Remove|Block/);

test('inviting, editing, promoting, removing, handing over, leaving and deleting show live on another phone', async ({
  server,
  createTestClient,
}) => {
  const [ann, bo, cy] = await Promise.all(['Ann', 'Bo', 'Cy'].map((name) => signIn(server, name)));
  await createTestGroup(ann, [], { name: 'Alps Tour', isPublic: false });
  const [annPhone, boPhone] = await Promise.all([createTestClient(ann), createTestClient(bo)]);
  for (const contact of [bo, cy]) await createAcceptedContact(ann, contact);
  const annMembers = await openMembers(annPhone);
  const boMembers = boPhone.screen('Members');

  await test.step('the owner invites two contacts', async () => {
    await boPhone.openTab('Conversations');
    await getButton(annMembers, 'Invite contacts').click();
    for (const name of ['Bo', 'Cy']) await annPhone.page.getByRole('checkbox', { name }).click();
    await annPhone.button('Invite 2 people').click();
    await expect(annMembers).toContainText('3 members');
    await getButton(boPhone.screen('Conversations'), /^Alps Tour/).click();
    await expect(boPhone.screen('Chat')).toContainText('Ann added you');
    await getButton(boPhone.screen('Chat'), /, Members$/).click();
  });

  await test.step('an open card gains its actions when a member is promoted', async () => {
    await expect(getButton(boMembers, /^(Invite contacts|(Edit|Leave|Delete) group)$/)).toHaveText([
      /Leave/,
    ]);
    const card = await openCard(boPhone, 'Cy');
    await expect(getCardActions(card)).toHaveText([/Block/]);
    await expect(getButton(card, /^Add contact/)).toBeHidden();
    await getButton(await openCard(annPhone, 'Bo'), 'Make admin').click();
    await getButton(getSheet(annPhone, 'Make Bo an admin?'), 'Make admin').click();
    await expect(getCardActions(card)).toHaveText([/Make admin/, /Remove from group/, /Block/]);
  });

  await test.step('the admin removes a member', async () => {
    await boPhone.button('Remove from group').click();
    await getButton(getSheet(boPhone, 'Remove Cy?'), 'Remove').click();
    await expect(annMembers).toContainText('2 members');
  });

  await test.step('the owner renames the group and, once warned, makes it public', async () => {
    await getButton(annMembers, 'Edit group').click();
    await annPhone.page.getByLabel('Group name').fill('Alps Open Tour');
    await annPhone.page.getByRole('radio', { name: 'Public' }).click();
    await annPhone.button('Save').click();
    const warning = getSheet(annPhone, 'Make this group public?');
    await expect(warning).toContainText('Anyone will be able to find it');
    await expect(boMembers).toContainText('Private group');
    await getButton(warning, 'Make public').click();
    await expect(boMembers).toContainText(/Alps Open Tour.*Public group/);
  });

  await test.step('the owner can leave only after handing the group over', async () => {
    await getButton(annMembers, 'Leave group').click();
    await getButton(getSheet(annPhone, 'You own this group'), 'Back to members').click();
    await getButton(await openCard(annPhone, 'Bo'), 'Transfer ownership').click();
    await annPhone.button('Transfer').click();
    await expect(getButton(boMembers, 'Bo, Owner, You')).toBeVisible();
    await getButton(annMembers, 'Leave group').click();
    await getButton(getSheet(annPhone, 'Leave Alps Open Tour?'), 'Leave group').click();
    await expect(annPhone.screen('Conversations')).not.toContainText('Alps');
    await expect(getButton(boMembers, /^Ann/)).toBeHidden();
  });

  await test.step('the new owner deletes it', async () => {
    await getButton(boMembers, 'Delete group').click();
    await getButton(getSheet(boPhone, 'Delete Alps Open Tour?'), 'Delete').click();
    await expect(boPhone.screen('Conversations')).not.toContainText('Alps');
    expect((await cy.api.findGroups({ q: 'Alps' })).items).toEqual([]);
  });
});
