import { createAcceptedContact } from '../support/people';
import { expect, createTestGroup, signIn, test } from './support';
import { buttonIn, openMembers, getSheet } from './support/social';

async function openCard(phone, name) {
  await buttonIn(phone.screen('Members'), new RegExp(`^${name}(,|$)`)).click();
  return getSheet(phone, name);
}

const actionsOn = (card) => buttonIn(card, /admin|ownership|Remove|Block/);

test('inviting, editing, promoting, removing, handing over, leaving and deleting show live on another phone', async ({
  server,
  createTestClient,
}) => {
  const [ann, bo, cy] = await Promise.all(['Ann', 'Bo', 'Cy'].map((name) => signIn(server, name)));
  await createTestGroup(ann, [], { name: 'Alps Tour', isPublic: false });
  const [anns, bos] = await Promise.all([createTestClient(ann), createTestClient(bo)]);
  for (const contact of [bo, cy]) await createAcceptedContact(ann, contact);
  const annsList = await openMembers(anns);
  const bosList = bos.screen('Members');

  await test.step('the owner invites two contacts', async () => {
    await bos.openTab('Conversations');
    await buttonIn(annsList, 'Invite contacts').click();
    for (const name of ['Bo', 'Cy']) await anns.page.getByRole('checkbox', { name }).click();
    await anns.button('Invite 2 people').click();
    await expect(annsList).toContainText('3 members');
    await buttonIn(bos.screen('Conversations'), /^Alps Tour/).click();
    await expect(bos.screen('Chat')).toContainText('Ann added you');
    await buttonIn(bos.screen('Chat'), /, Members$/).click();
  });

  await test.step('an open card gains its actions when a member is promoted', async () => {
    await expect(buttonIn(bosList, /^(Invite contacts|(Edit|Leave|Delete) group)$/)).toHaveText([
      /Leave/,
    ]);
    const card = await openCard(bos, 'Cy');
    await expect(actionsOn(card)).toHaveText([/Block/]);
    await expect(buttonIn(card, /^Add contact/)).toBeHidden();
    await buttonIn(await openCard(anns, 'Bo'), 'Make admin').click();
    await buttonIn(getSheet(anns, 'Make Bo an admin?'), 'Make admin').click();
    await expect(actionsOn(card)).toHaveText([/Make admin/, /Remove from group/, /Block/]);
  });

  await test.step('the admin removes a member', async () => {
    await bos.button('Remove from group').click();
    await buttonIn(getSheet(bos, 'Remove Cy?'), 'Remove').click();
    await expect(annsList).toContainText('2 members');
  });

  await test.step('the owner renames the group and, once warned, makes it public', async () => {
    await buttonIn(annsList, 'Edit group').click();
    await anns.page.getByLabel('Group name').fill('Alps Open Tour');
    await anns.page.getByRole('radio', { name: 'Public' }).click();
    await anns.button('Save').click();
    const warning = getSheet(anns, 'Make this group public?');
    await expect(warning).toContainText('Anyone will be able to find it');
    await expect(bosList).toContainText('Private group');
    await buttonIn(warning, 'Make public').click();
    await expect(bosList).toContainText(/Alps Open Tour.*Public group/);
  });

  await test.step('the owner can leave only after handing the group over', async () => {
    await buttonIn(annsList, 'Leave group').click();
    await buttonIn(getSheet(anns, 'You own this group'), 'Back to members').click();
    await buttonIn(await openCard(anns, 'Bo'), 'Transfer ownership').click();
    await anns.button('Transfer').click();
    await expect(buttonIn(bosList, 'Bo, Owner, You')).toBeVisible();
    await buttonIn(annsList, 'Leave group').click();
    await buttonIn(getSheet(anns, 'Leave Alps Open Tour?'), 'Leave group').click();
    await expect(anns.screen('Conversations')).not.toContainText('Alps');
    await expect(buttonIn(bosList, /^Ann/)).toBeHidden();
  });

  await test.step('the new owner deletes it', async () => {
    await buttonIn(bosList, 'Delete group').click();
    await buttonIn(getSheet(bos, 'Delete Alps Open Tour?'), 'Delete').click();
    await expect(bos.screen('Conversations')).not.toContainText('Alps');
    expect((await cy.api.findGroups({ q: 'Alps' })).items).toEqual([]);
  });
});
