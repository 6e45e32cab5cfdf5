import { MINUTE } from '@farhail/protocol';
import { createAcceptedContact } from '../support/people';
import { routeNames } from '../support/routeNames';
import { expect, createTestGroup, sendTone, signIn, test } from './support';
import { expectAccessible } from './support/accessibility';
import { longPress } from './support/longPress';
import { pickFile, createTwoColourImage } from './support/pictures';
import { expectTransientText } from './support/transientText';

const EMAIL = 'ann@example.com';
const POSITION = { lat: 47, lng: 11 };
const SMALL_PHONE = {
  viewport: { width: 320, height: 640 },
  permissions: ['microphone', 'camera', 'geolocation'],
  geolocation: { latitude: 47.002, longitude: 11.002 },
};

/** Seeds data for each of Ann's screens. She owns Fleet North, which has Bo's messages. */
async function seedScreenData(server, photo) {
  const interestTags = ['hiking', 'driving'];
  const ann = await signIn(server, 'Ann', { email: EMAIL, interestTags });
  const [bo, cy, di, ed] = await Promise.all(
    ['Bo', 'Cy', 'Di', 'Ed'].map((name) => signIn(server, name, { interestTags })),
  );
  const details = { tags: interestTags, description: 'Routes, lifts and road news' };
  const group = await createTestGroup(ann, [bo], details);
  const hillWalkers = await createTestGroup(bo, [cy], { ...details, name: 'Hill Walkers' });
  const { joinCode } = await bo.api.createJoinCode(hillWalkers.id);
  for (const name of ['Depot', 'Harbour', 'Night Shift', 'Yard'])
    await createTestGroup(bo, [ann], { name });
  const direct = await createAcceptedContact(ann, cy);
  await cy.api.inviteMembers((await createTestGroup(cy, [], { name: 'Lake Tour' })).id, [ann.id]);
  await di.api.createContactRequest({ userCode: ann.user.userCode });
  await ed.api.createContactRequest({ userCode: ann.user.userCode });
  await ann.api.blockUser(ed.id);

  const boSocket = await bo.connect();
  const send = (content) => boSocket.send({ conversationId: group.id, ...content });
  await send({ kind: 'photo', mediaKey: await bo.upload('photo', photo) });
  await send({ kind: 'location', ...POSITION });
  await send({ kind: 'text', body: 'Gate 4 is closed' });
  boSocket.close();
  await bo.api.startShare(group.id, { minutes: 60 });
  await bo.api.updateSharedLocation(group.id, { ...POSITION, accuracyM: 5, ageMs: 0 });
  return { bo, cy, group, joinCode, directId: direct.conversationId };
}

test('every screen and main sheet passes axe in light and dark, with targets of 44 points', async ({
  server,
  link,
  createTestClient,
}) => {
  // About 70 pages, each with two axe runs.
  test.setTimeout(15 * MINUTE);
  const phone = await createTestClient(null, { ...SMALL_PHONE, via: link });
  const { page, button, screen, openTab } = phone;
  const photo = await createTwoColourImage(400, 200).jpeg().toBuffer();
  const visitedRoutes = new Set();
  const dialog = page.getByRole('dialog');
  const tap = (name) => button(name).click();

  /** Checks the page, once `landmark` shows that its content is there. */
  async function checkPage(landmark) {
    await expect(landmark).toBeVisible();
    // A sheet that is replaced by another loses its role while it slides out.
    await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
    await expectAccessible(page, `beside ${landmark}`);
    visitedRoutes.add(await page.getByRole('main').getAttribute('data-testid'));
  }
  const openAndCheck = (opener, landmark) => tap(opener).then(() => checkPage(landmark));
  const checkAndGoBack = (opener, landmark) =>
    openAndCheck(opener, landmark).then(() => tap('Back'));
  async function checkSheet(opener) {
    if (opener) await tap(opener);
    await checkPage(dialog);
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  }

  await page.getByLabel('Email address').fill(EMAIL);
  await checkPage(button('Send code'));
  await openAndCheck('Send code', button('Sign in'));
  await page.getByLabel('Code', { exact: true }).fill(server.getSignInCode(EMAIL));
  await tap('Sign in');
  await openAndCheck('Save', page.getByRole('alert'));
  await page.getByLabel('Display name').fill('Ann');
  await openAndCheck('Save', button('Create group'));
  await tap('Create group');
  await page.getByLabel('Group name').fill('Fleet South');
  await page.getByRole('radio', { name: 'Public' }).click();
  await openAndCheck('Create group', button('I agree'));
  await tap('Not now');
  await tap('Back');
  await tap('Discard');

  const { bo, cy, group, joinCode, directId } = await seedScreenData(server, photo);
  await checkPage(button('Members'));
  await phone.press();
  await checkPage(page.getByText('Release to send'));
  await page.getByText('Slide here to cancel').hover({ force: true });
  await phone.release();
  await sendTone(bo, group, 700, 58_000);
  await sendTone(bo, group, 900, 3000);
  await checkPage(page.getByRole('region', { name: 'Now playing' }));
  await openAndCheck('Driving mode', button('Exit driving mode'));
  await tap('Exit driving mode');
  await tap('Pause');
  await checkSheet(/^\d waiting/);
  await checkSheet(/Switch conversation/);

  await openAndCheck('Open map', button('Bo'));
  await checkSheet('Bo');
  await page.getByRole('switch').click();
  await tap('Share for 15 min');
  await openAndCheck('Back', button('Stop sharing'));

  await openAndCheck('Open chat', button('Location from Bo'));
  await button('Save clip').last().click();
  await longPress(phone, button(/^Play clip from Bo, 3 seconds/));
  await checkPage(dialog);
  await openAndCheck('Delete for everyone', button('Delete'));
  await checkSheet();
  await longPress(phone, button(/^Play clip from Bo, 3 seconds/));
  await openAndCheck('Remove from group', button('Remove'));
  await checkSheet();
  await checkAndGoBack('Open photo from Bo', screen('Photo').getByAltText('Photo from Bo'));
  await openAndCheck('Attach', dialog);
  await pickFile(phone, { name: 'gate.jpg', mimeType: 'image/jpeg', buffer: photo });
  await checkPage(button('Send photo'));
  await tap('Cancel');
  await tap('Attach');
  await openAndCheck(/^Send my location/, page.getByText('Position found'));
  await tap('Cancel');
  await tap('Attach');
  await openAndCheck('Use the camera', button('Take photo'));
  await tap('Take photo');
  await button('Send photo').waitFor();
  await openAndCheck('Cancel', button('Discard'));
  await tap('Discard');

  await openAndCheck('Fleet North, Members', button(/^Bo/));
  await checkSheet(/^Bo/);
  await checkSheet('Leave group');
  await openAndCheck('Join code', button('Make and share a code'));
  await checkSheet();
  await checkAndGoBack('Edit group', button('Save'));
  await tap('Invite contacts');
  await page.getByRole('checkbox', { name: 'Cy' }).click();
  await checkPage(button('Invite 1 person'));
  await openAndCheck('Back', dialog);
  await tap('Discard');
  await tap('Back');
  await tap('Back');

  await openTab('Conversations');
  await checkPage(button(/^Lake Tour/));
  await openAndCheck('New conversation', dialog);
  await openAndCheck('Join with a code', button('Continue'));
  await page.getByLabel('Join code').fill(joinCode);
  await checkAndGoBack('Continue', button('Join'));
  await checkAndGoBack(/^Lake Tour/, button('Dismiss welcome'));
  await openAndCheck('Find groups', button('Join Hill Walkers'));
  await checkSheet('Add your area');
  await checkSheet(/^Your language/);
  await openAndCheck(/^Hill Walkers/, dialog);
  await openAndCheck('Report group', button('Send report'));
  await checkSheet();
  await tap('Back');

  await openTab('Settings');
  await checkPage(button('Saved voices'));
  await openAndCheck(/^Edit profile/, button('Save'));
  await cy.api.startQuickCall(directId);
  await checkAndGoBack('Answer', button(/^Hold to talk/));
  await tap('Back');
  await checkAndGoBack('Saved voices', button(/^Play clip/));
  await checkAndGoBack(/^Choose groups/, page.getByRole('switch', { name: 'Mute Depot' }));
  await checkAndGoBack(/^Blocked people/, button('Unblock, Ed'));
  await openAndCheck('Signed-in phones', button('Sign out other phones'));
  await checkSheet('Sign out other phones');
  await tap('Back');
  await openAndCheck(/^About/, button(/^Copy the support address/));
  await checkAndGoBack('Licences', button(/^axios/));
  await tap('Back');
  await checkSheet('Delete account');

  await openTab('Contacts');
  await checkPage(button('Accept, Di'));
  await checkSheet('Add contact');
  await checkSheet('More about Cy');
  await tap('Talk to Cy');
  await phone.talk(700);
  await openAndCheck('Not heard yet', dialog.getByText('Cy', { exact: true }));
  await checkSheet();
  await checkSheet('Call Cy');
  // Until the server has the cancellation, Cy's call would answer Ann's.
  await expect
    .poll(() => cy.api.getConversation(directId))
    .toMatchObject({ notice: { kind: 'missedCall' } });
  await cy.api.startQuickCall(directId);
  await button('Answer').waitFor();

  link.cut();
  const toastInSheet = { selector: '[role=dialog] [role=status]', text: 'reach Farhail' };
  await expectTransientText(page, toastInSheet, () => tap('Answer'));
  await checkSheet();
  await phone.talk(700);
  await checkPage(button('1 clip waiting to send'));
  await openAndCheck('Open chat', page.getByRole('img', { name: 'Sending' }));

  expect([...visitedRoutes].filter(Boolean).sort()).toEqual(routeNames());
});
