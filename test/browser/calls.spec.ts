import { createAcceptedContact } from '../support/people';
import { expect, createTestGroup, signIn, test as base } from './support';

const test = base.extend({
  async contacts({ server }, provide) {
    const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
    const { conversationId: id } = await createAcceptedContact(ann, bo);
    // So that Bo's phone starts with another conversation selected.
    await createTestGroup(bo);
    await provide({ ann, bo, id });
  },
});

const getIncomingSheet = ({ page }) => page.getByRole('dialog', { name: 'Incoming call' });
const getOutgoingSheet = ({ page }) => page.getByRole('dialog', { name: 'Outgoing call' });

test('a call rings over any screen, and Answer puts both in that Talk', async ({
  contacts: { ann, bo },
  createTestClient,
}) => {
  const [annPhone, boPhone] = await Promise.all([createTestClient(ann), createTestClient(bo)]);
  await boPhone.button('Open chat').click();
  await annPhone.button('Call Bo').click();
  await expect(getOutgoingSheet(annPhone)).toContainText('Ringing');
  await expect(getIncomingSheet(boPhone)).toContainText('Ann');

  await boPhone.button('Answer').click();
  await expect(boPhone.button('Call Ann')).toBeVisible();
  await expect(getOutgoingSheet(annPhone)).toBeHidden();
  await annPhone.expectPlayedTones(await boPhone.talk());
});

test('the caller can cancel, and is told of a decline and of no answer', async ({
  contacts: { ann, bo, id },
  server,
  createTestClient,
}) => {
  const annPhone = await createTestClient(ann);
  await annPhone.button('Call Bo').click();
  await expect(getOutgoingSheet(annPhone)).toContainText('Ringing');
  await bo.api.replyToCall(id, { action: 'decline' });
  await expect(getOutgoingSheet(annPhone)).toContainText('declined your call');

  await annPhone.button('Call again').click();
  await annPhone.button('Cancel').click();
  await expect(getOutgoingSheet(annPhone)).toBeHidden();
  await expect
    .poll(() => bo.api.getConversation(id))
    .toMatchObject({ notice: { kind: 'missedCall' } });

  await annPhone.button('Call Bo').click();
  await expect(getOutgoingSheet(annPhone)).toContainText('Ringing');
  await server.database.query(`update calls set expires_at = expires_at - interval '30 seconds'`);
  await expect(getOutgoingSheet(annPhone)).toContainText('didn’t answer');
});

test('a locked phone rings with a notification that leads to Decline, and a missed call shows', async ({
  contacts: { ann, bo, id },
  createTestClient,
}) => {
  const boPhone = await createTestClient(bo);
  const notification = boPhone.button(/A contact is calling you/);
  await boPhone.setLocked(true);
  await ann.api.startQuickCall(id);
  await expect(notification).toBeVisible();
  await boPhone.setLocked(false);
  const socket = await ann.connect();
  await boPhone.button('Decline').click();
  await socket.waitFor('call', ({ state }) => state === 'declined');
  socket.close();
  await expect(getIncomingSheet(boPhone)).toBeHidden();

  await boPhone.setLocked(true);
  await ann.api.startQuickCall(id);
  await expect(notification).toBeVisible();
  await ann.api.replyToCall(id, { action: 'cancel' });
  await expect(notification).toBeHidden();
  await boPhone.setLocked(false);
  await boPhone.openTab('Conversations');
  await expect(boPhone.screen('Conversations')).toContainText('Missed call');
});
