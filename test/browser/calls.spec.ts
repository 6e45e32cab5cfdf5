import { createAcceptedContact } from '../support/people';
import { expect, createTestGroup, signIn, test as base } from './support';

const test = base.extend({
  async contacts({ server }, provide) {
    const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
    const { conversationId: id } = await createAcceptedContact(ann, bo);
    // So that Bo's phone opens tuned to something else.
    await createTestGroup(bo);
    await provide({ ann, bo, id });
  },
});

const incoming = ({ page }) => page.getByRole('dialog', { name: 'Incoming call' });
const outgoing = ({ page }) => page.getByRole('dialog', { name: 'Outgoing call' });

test('a call rings over any screen, and Answer puts both in that Talk', async ({
  contacts: { ann, bo },
  createTestClient,
}) => {
  const [anns, bos] = await Promise.all([createTestClient(ann), createTestClient(bo)]);
  await bos.button('Open chat').click();
  await anns.button('Call Bo').click();
  await expect(outgoing(anns)).toContainText('Ringing');
  await expect(incoming(bos)).toContainText('Ann');

  await bos.button('Answer').click();
  await expect(bos.button('Call Ann')).toBeVisible();
  await expect(outgoing(anns)).toBeHidden();
  await anns.expectPlayedTones(await bos.talk());
});

test('the caller can cancel, and is told of a decline and of no answer', async ({
  contacts: { ann, bo, id },
  server,
  createTestClient,
}) => {
  const anns = await createTestClient(ann);
  await anns.button('Call Bo').click();
  await expect(outgoing(anns)).toContainText('Ringing');
  await bo.api.replyToCall(id, { action: 'decline' });
  await expect(outgoing(anns)).toContainText('declined your call');

  await anns.button('Call again').click();
  await anns.button('Cancel').click();
  await expect(outgoing(anns)).toBeHidden();
  await expect
    .poll(() => bo.api.conversation(id))
    .toMatchObject({ notice: { kind: 'missedCall' } });

  await anns.button('Call Bo').click();
  await expect(outgoing(anns)).toContainText('Ringing');
  await server.database.query(`update calls set expires_at = expires_at - interval '30 seconds'`);
  await expect(outgoing(anns)).toContainText('didn’t answer');
});

test('a locked phone rings with a notification that leads to Decline, and a missed call shows', async ({
  contacts: { ann, bo, id },
  createTestClient,
}) => {
  const bos = await createTestClient(bo);
  const notification = bos.button(/A contact is calling you/);
  await bos.setLocked(true);
  await ann.api.ring(id);
  await expect(notification).toBeVisible();
  await bos.setLocked(false);
  const socket = await ann.connect();
  await bos.button('Decline').click();
  await socket.waitFor('call', ({ state }) => state === 'declined');
  socket.close();
  await expect(incoming(bos)).toBeHidden();

  await bos.setLocked(true);
  await ann.api.ring(id);
  await expect(notification).toBeVisible();
  await ann.api.replyToCall(id, { action: 'cancel' });
  await expect(notification).toBeHidden();
  await bos.setLocked(false);
  await bos.openTab('Conversations');
  await expect(bos.screen('Conversations')).toContainText('Missed call');
});
