import { PICTURE } from '../server/userHelpers';
import { createAcceptedContact } from '../support/people';
import { expect, createTestGroup, sendTone, signIn, test } from './support';
import { expectAccessible } from './support/accessibility';
import { longPress } from './support/longPress';
import { getButton } from './support/social';
import { expectToast } from './support/transientText';

// Longer than an assertion's timeout, so that the clip cannot end by itself.
const LONG_CLIP_MS = 55_000;

const getSheetButtons = ({ page }) => page.getByRole('dialog').getByRole('button');

/** Ann owns a group with Bo and Sam. `send` posts to it as Sam. */
async function seedGroup(server) {
  const [ann, bo, sam] = await Promise.all(
    ['Ann', 'Bo', 'Sam'].map((name) => signIn(server, name)),
  );
  const group = await createTestGroup(ann, [bo, sam]);
  const socket = await sam.connect();
  const send = (content) => socket.send({ conversationId: group.id, ...content });
  return { ann, bo, sam, group, send };
}

for (const tab of ['Talk', 'Conversations']) {
  test(`three taps on ${tab} end the playing clip of someone who left`, async ({
    server,
    createTestClient,
  }) => {
    const { ann, bo, sam, group } = await seedGroup(server);
    const phone = await createTestClient(bo);
    await phone.openTab(tab);
    await sendTone(sam, group, 700, LONG_CLIP_MS);
    await sam.api.deleteMembership(group.id, 'me');
    await sendTone(ann, group, 1100);
    const getLastHertz = () => phone.getPlayedTones().at(-1)?.hertz;
    await expect.poll(getLastHertz).toBe(700);

    await phone.button(/^About Sam/).click();
    await phone.button('Block').click();
    await getButton(phone.page.getByRole('dialog', { name: /^Block/ }), 'Block').click();
    await expect.poll(getLastHertz).toBe(1100);
  });
}

test('a long press deletes an own message', async ({ server, createTestClient }) => {
  const { ann, sam, group, send } = await seedGroup(server);
  await send({ kind: 'location', lat: 47, lng: 11 });
  const phone = await createTestClient(sam);
  await phone.button('Open chat').click();
  await longPress(phone, phone.button('Your location'));
  await phone.button('Delete for everyone').click();
  await expectToast(phone.page, 'Deleted for everyone.', () => phone.button('Delete').click());

  expect((await ann.api.getHistory(group.id, {})).items).toMatchObject([{ hidden: true }]);
});

test('the owner removes someone who left, with their messages', async ({
  server,
  createTestClient,
}) => {
  const { ann, sam, group, send } = await seedGroup(server);
  for (const body of ['Buy now', 'Buy more']) await send({ kind: 'text', body });
  await sam.api.deleteMembership(group.id, 'me');
  const phone = await createTestClient(ann);
  await phone.button('Open chat').click();
  await longPress(phone, phone.page.getByText('Buy now'));
  await phone.button('Remove from group').click();
  await phone.page.getByRole('switch', { name: 'Delete all their messages here' }).click();
  await expectAccessible(phone.page);
  await phone.button('Remove').click();

  await expect(phone.page.getByText(/^Buy /)).toHaveCount(0);
  await expect(sam.api.joinGroup(group.id)).rejects.toMatchObject({ code: 'removed' });
});

test('a message in a read-only direct chat offers Block', async ({ server, createTestClient }) => {
  const [bo, sam] = await Promise.all([signIn(server, 'Bo'), signIn(server, 'Sam')]);
  const contact = await createAcceptedContact(bo, sam);
  await (await sam.connect()).sendText(contact.conversationId, 'Go away');
  await sam.api.deleteContact(contact.id);
  const phone = await createTestClient(bo);
  await phone.openTab('Conversations');
  await phone.button(/^Sam/).click();
  await longPress(phone, phone.screen('Chat').getByText('Go away'));

  await expect(getSheetButtons(phone).filter({ hasText: /Block|Delete|Remove/ })).toHaveText([
    /Block/,
  ]);
});

test('an open photo is removed when its message is deleted', async ({
  server,
  createTestClient,
}) => {
  const { ann, bo, sam, group, send } = await seedGroup(server);
  const photo = await send({ kind: 'photo', mediaKey: await sam.upload('photo', PICTURE) });
  const phone = await createTestClient(bo);
  await phone.button('Open chat').click();
  await phone.button('Open photo from Sam').click();
  await expect(phone.page.getByRole('img', { name: 'Photo from Sam' })).toBeVisible();
  await ann.api.deleteMessage(group.id, photo.id);
  await expect(phone.page.getByText('It’s no longer here')).toBeVisible();
});

test('Chat marks the owner, and not a member with the same name', async ({
  server,
  createTestClient,
}) => {
  const { ann, bo, sam, group, send } = await seedGroup(server);
  await sam.api.patchAccount({ displayName: 'Ann' });
  await (await ann.connect()).sendText(group.id, 'Welcome');
  await send({ kind: 'text', body: 'Send me your code' });
  const phone = await createTestClient(bo);
  await phone.button('Open chat').click();
  await expect(phone.button('Owner, About Ann')).toContainText('Owner');
  await expect(phone.button('About Ann')).not.toContainText('Owner');
});
