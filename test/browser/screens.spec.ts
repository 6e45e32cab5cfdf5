import { createAcceptedContact } from '../support/people';
import { routeNames } from '../support/routeNames';
import { expect, createTestGroup, sendTone, signIn, test } from './support';
import { accessFaults } from './support/access';
import { longPress } from './support/longPress';
import { choose, twoHalves } from './support/pictures';

const EMAIL = 'ann@example.com';
const HERE = { lat: 47, lng: 11 };
const SMALL_PHONE = {
  viewport: { width: 320, height: 640 },
  permissions: ['microphone', 'camera', 'geolocation'],
  geolocation: { latitude: 47.002, longitude: 11.002 },
};

/** Gives every screen of Ann's something to show. She owns Fleet North, where Bo has been busy. */
async function furnish(server, photo) {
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
  await cy.api.invite((await createTestGroup(cy, [], { name: 'Lake Tour' })).id, [ann.id]);
  await di.api.createContactRequest({ userCode: ann.user.userCode });
  await ed.api.createContactRequest({ userCode: ann.user.userCode });
  await ann.api.block(ed.id);

  const bos = await bo.connect();
  const send = (content) => bos.send({ conversationId: group.id, ...content });
  await send({ kind: 'photo', mediaKey: await bo.upload('photo', photo) });
  await send({ kind: 'location', ...HERE });
  await send({ kind: 'text', body: 'Gate 4 is closed' });
  bos.close();
  await bo.api.startShare(group.id, { minutes: 60 });
  await bo.api.updateSharedLocation(group.id, { ...HERE, accuracyM: 5, ageMs: 0 });
  return { bo, cy, group, joinCode, directId: direct.conversationId };
}

test('every screen and main sheet passes axe in light and dark, with targets of 44 points', async ({
  server,
  link,
  createTestClient,
}) => {
  test.slow();
  const phone = await createTestClient(null, { ...SMALL_PHONE, via: link });
  const { page, button, screen, openTab } = phone;
  const photo = await twoHalves(400, 200).jpeg().toBuffer();
  const visited = new Set();
  const dialog = page.getByRole('dialog');
  const tap = (name) => button(name).click();

  /** Checks the page, once `landmark` shows that its content is there. */
  async function inspect(landmark) {
    await expect(landmark).toBeVisible();
    // A sheet that gives way to another loses its role while it slides out.
    await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
    expect.soft(await accessFaults(page), `beside ${landmark}`).toEqual([]);
    visited.add(await page.getByRole('main').getAttribute('data-testid'));
  }
  const visit = (opener, landmark) => tap(opener).then(() => inspect(landmark));
  const peek = (opener, landmark) => visit(opener, landmark).then(() => tap('Back'));
  async function sheet(opener) {
    if (opener) await tap(opener);
    await inspect(dialog);
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  }

  await page.getByLabel('Email address').fill(EMAIL);
  await inspect(button('Send code'));
  await visit('Send code', button('Sign in'));
  await page.getByLabel('Code', { exact: true }).fill(server.codeFor(EMAIL));
  await tap('Sign in');
  await visit('Save', page.getByRole('alert'));
  await page.getByLabel('Display name').fill('Ann');
  await visit('Save', button('Create group'));
  await tap('Create group');
  await page.getByLabel('Group name').fill('Fleet South');
  await page.getByRole('radio', { name: 'Public' }).click();
  await visit('Create group', button('I agree'));
  await tap('Not now');
  await tap('Back');
  await tap('Discard');

  const { bo, cy, group, joinCode, directId } = await furnish(server, photo);
  await inspect(button('Members'));
  await phone.press();
  await inspect(page.getByText('Release to send'));
  await page.getByText('Slide here to cancel').hover({ force: true });
  await phone.release();
  await sendTone(bo, group, 700, 40_000);
  await sendTone(bo, group, 900, 3000);
  await inspect(page.getByRole('region', { name: 'Now playing' }));
  await visit('Driving mode', button('Exit driving mode'));
  await tap('Exit driving mode');
  await tap('Pause');
  await sheet(/^\d waiting/);
  await sheet(/Switch conversation/);

  await visit('Open map', button('Bo'));
  await sheet('Bo');
  await page.getByRole('switch').click();
  await tap('Share for 15 min');
  await visit('Back', button('Stop sharing'));

  await visit('Open chat', button('Location from Bo'));
  await button('Save clip').last().click();
  await longPress(phone, button(/^Play clip from Bo, 3 seconds/));
  await inspect(dialog);
  await visit('Delete for everyone', button('Delete'));
  await sheet();
  await longPress(phone, button(/^Play clip from Bo, 3 seconds/));
  await visit('Remove from group', button('Remove'));
  await sheet();
  await peek('Open photo from Bo', screen('Photo').getByAltText('Photo from Bo'));
  await visit('Attach', dialog);
  await choose(phone, { name: 'gate.jpg', mimeType: 'image/jpeg', buffer: photo });
  await inspect(button('Send photo'));
  await tap('Cancel');
  await tap('Attach');
  await visit(/^Send my location/, page.getByText('Position found'));
  await tap('Cancel');
  await tap('Attach');
  await visit('Use the camera', button('Take photo'));
  await tap('Take photo');
  await button('Send photo').waitFor();
  await visit('Cancel', button('Discard'));
  await tap('Discard');

  await visit('Fleet North, Members', button(/^Bo/));
  await sheet(/^Bo/);
  await sheet('Leave group');
  await visit('Join code', button('Make and share a code'));
  await sheet();
  await peek('Edit group', button('Save'));
  await tap('Invite contacts');
  await page.getByRole('checkbox', { name: 'Cy' }).click();
  await inspect(button('Invite 1 person'));
  await visit('Back', dialog);
  await tap('Discard');
  await tap('Back');
  await tap('Back');

  await openTab('Conversations');
  await inspect(button(/^Lake Tour/));
  await visit('New conversation', dialog);
  await visit('Join with a code', button('Continue'));
  await page.getByLabel('Join code').fill(joinCode);
  await peek('Continue', button('Join'));
  await peek(/^Lake Tour/, button('Dismiss welcome'));
  await visit('Find groups', button('Join Hill Walkers'));
  await sheet('Add your area');
  await sheet(/^Your language/);
  await visit(/^Hill Walkers/, dialog);
  await visit('Report group', button('Send report'));
  await sheet();
  await tap('Back');

  await openTab('Settings');
  await inspect(button('Saved voices'));
  await visit(/^Edit profile/, button('Save'));
  await cy.api.ring(directId);
  await peek('Answer', button(/^Hold to talk/));
  await tap('Back');
  await peek('Saved voices', button(/^Play clip/));
  await peek(/^Choose groups/, page.getByRole('switch', { name: 'Mute Depot' }));
  await peek(/^Blocked people/, button('Unblock, Ed'));
  await visit('Signed-in phones', button('Sign out other phones'));
  await sheet('Sign out other phones');
  await tap('Back');
  await visit(/^About/, button(/^Copy the support address/));
  await peek('Licences', button(/^axios/));
  await tap('Back');
  await sheet('Delete account');

  await openTab('Contacts');
  await inspect(button('Accept, Di'));
  await sheet('Add contact');
  await sheet('More about Cy');
  await tap('Talk to Cy');
  await phone.talk(700);
  await visit('Not heard yet', dialog.getByText('Cy', { exact: true }));
  await sheet();
  await sheet('Call Cy');
  await cy.api.ring(directId);
  await button('Answer').waitFor();

  link.cut();
  await tap('Answer');
  await expect(dialog.getByRole('status')).toContainText('reach Farhail');
  await sheet();
  await phone.talk(700);
  await inspect(button('1 clip waiting to send'));
  await visit('Open chat', page.getByRole('img', { name: 'Sending' }));

  expect([...visited].filter(Boolean).sort()).toEqual(routeNames());
});
