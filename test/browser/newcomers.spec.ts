import { createAcceptedContact } from '../support/people';
import { createTestGroup, expect, sendTone, signIn, test } from './support';
import { seedMembersWithTags, getButton, getSheet } from './support/social';

const HIKER = { interestTags: ['hiking'] };

/** Ann owns the public group Hill Walkers. Nia shares an interest with her, and is not a member. */
async function createFixture(server, details = {}) {
  const [ann, nia] = await Promise.all([
    signIn(server, 'Ann', HIKER),
    signIn(server, 'Nia', HIKER),
  ]);
  const group = await createTestGroup(ann, [], { name: 'Hill Walkers', ...details });
  return { ann, nia, group };
}

async function sendText(person, conversationId: string, text: string) {
  const socket = await person.connect();
  await socket.sendText(conversationId, text);
  socket.close();
}

test('an open Chat shows a join with the shared interests, and it opens the card', async ({
  server,
  createTestClient,
}) => {
  const { ann, nia, group } = await createFixture(server);
  const phone = await createTestClient(ann);
  await phone.button('Open chat').click();
  await expect(phone.screen('Chat')).toContainText('It’s just you so far');

  await nia.api.joinGroup(group.id);
  await phone.button('Nia joined, You both like hiking').click();
  await expect(getButton(getSheet(phone, 'Nia'), 'Add contact, Nia')).toBeVisible();
});

test('200 joins take three lines and a count', async ({ server, createTestClient }) => {
  const { ann, group } = await createFixture(server);
  await seedMembersWithTags(server, group.id, 200);
  const phone = await createTestClient(ann);
  await phone.button('Open chat').click();
  await expect(phone.button('197 others joined')).toBeVisible();
  await expect(phone.button(/^Member \d+ joined/)).toHaveCount(3);
});

test('the card of a sender who has left can block them', async ({ server, createTestClient }) => {
  const { ann, nia, group } = await createFixture(server);
  await nia.api.joinGroup(group.id);
  await sendText(nia, group.id, 'Buy my boots');
  await nia.api.deleteMembership(group.id, nia.id);
  const phone = await createTestClient(ann);
  await phone.button('Open chat').click();

  await phone.button('About Nia').click();
  await expect(getSheet(phone, 'Nia')).toContainText('No longer in this group');
  await phone.button('Block').click();
  await getButton(getSheet(phone, 'Block Nia?'), 'Block').click();
  await expect(phone.screen('Chat')).not.toContainText('Buy my boots');
});

test('the banner opens the card of the clip’s sender, which stays open after the clip', async ({
  server,
  createTestClient,
}) => {
  const { ann, nia, group } = await createFixture(server);
  await nia.api.joinGroup(group.id);
  const phone = await createTestClient(ann);
  await sendTone(nia, group, 700, 50_000);
  await phone.button(/^About Nia/).click();

  await phone.page.evaluate(() =>
    window.farhailPhone.services.client.state.getState().session.playback.skip(),
  );
  await expect(phone.page.getByText('Listening to all channels')).toBeAttached();
  await expect(getSheet(phone, 'Nia')).toContainText('1 shared interest');
});

test('a new member of a private group is not asked to say hello', async ({
  server,
  createTestClient,
}) => {
  const { ann, nia, group } = await createFixture(server, { isPublic: false });
  await createAcceptedContact(ann, nia);
  await ann.api.inviteMembers(group.id, [nia.id]);
  const phone = await createTestClient(nia);
  await phone.openTab('Conversations');
  await phone.button(/^Hill Walkers/).click();
  await expect(phone.screen('Chat')).toContainText('No messages yet');
  await expect(phone.screen('Chat')).not.toContainText('Say hello');
});

test('the owner of a public group is not asked to say hello', async ({
  server,
  createTestClient,
}) => {
  const { ann, nia, group } = await createFixture(server);
  await nia.api.joinGroup(group.id);
  const phone = await createTestClient(ann);
  await phone.button('Open chat').click();
  await expect(phone.screen('Chat')).toContainText('Nia joined');
  await expect(phone.screen('Chat')).not.toContainText('Say hello');
});

test('Members opened from the shared interests has the group’s name, Mute and Leave', async ({
  server,
  createTestClient,
}) => {
  const { nia, group } = await createFixture(server);
  for (const name of ['Bo', 'Cy', 'Di'])
    await (await signIn(server, name, HIKER)).api.joinGroup(group.id);
  await nia.api.joinGroup(group.id);
  const phone = await createTestClient(nia);
  await phone.button('Open chat').click();
  await phone.button('4 members share your interests').click();

  const members = phone.screen('Members');
  await expect(members.getByRole('heading', { name: 'Hill Walkers' })).toBeVisible();
  await expect(getButton(members, 'Mute group')).toBeVisible();
  await expect(getButton(members, 'Leave group')).toBeVisible();
});

test('Join stays in view under a long description on a small phone', async ({
  server,
  createTestClient,
}) => {
  const description = 'We walk every week.\n'.repeat(10);
  const { nia } = await createFixture(server, { description, tags: ['hiking', 'camping'] });
  const phone = await createTestClient(nia, { viewport: { width: 320, height: 568 } });
  await phone.button('Find groups').click();
  await phone.button(/^Hill Walkers/).click();
  await expect(getButton(getSheet(phone, 'Hill Walkers'), 'Join')).toBeInViewport({ ratio: 1 });
});
