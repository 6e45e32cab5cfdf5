import { CONTACTS_SCOPE, getPresenceKey } from '@farhail/protocol';
import { afterAll, describe, expect, test } from 'vitest';
import { createAcceptedContact } from '../support/people';
import { NO_LIMITS, startTestServer } from '../support/server';
import { createConnectedGroup } from './groupHelpers';
import { createConnectedPrivateGroup } from './privateGroup';
import { createConnectedUsers } from './userHelpers';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(() => server.close());

async function watchPresence(watcher, scope: string) {
  await watcher.emitWithAck('presence.watch', { scope });
  return watcher.getReceivedEvents('presence').at(-1);
}

const createPresence = (scope: string, onlineUsers) => ({
  scope,
  onlineCount: onlineUsers.length,
  onlineKeys: onlineUsers
    .map(({ id }) => getPresenceKey(id))
    .sort()
    .join(','),
});

describe.concurrent('presence', () => {
  test('follows a disconnect without a new request', async () => {
    const { id, ana, ben, cy } = await createConnectedPrivateGroup(server);
    await watchPresence(ana, id);
    cy.close();
    expect(await ana.next('presence')).toEqual(createPresence(id, [ana, ben]));
  });

  test('ends for a member who is removed while watching', async () => {
    const { id, ana, ben } = await createConnectedPrivateGroup(server);
    await watchPresence(ben, id);
    const nextPresence = ben.next('presence');
    await ana.api.deleteMembership(id, ben.id);
    expect(await nextPresence).toEqual(createPresence(id, []));
  });

  test('includes a member who muted the group', async () => {
    const { id, ana, ben, cy } = await createConnectedPrivateGroup(server);
    await ben.api.patchMember(id, 'me', { muted: true });
    expect(await watchPresence(ana, id)).toEqual(createPresence(id, [ana, ben, cy]));
  });

  test('counts an account with two sockets once', async () => {
    const { id, ana, ben } = await createConnectedPrivateGroup(server);
    await ben.connect();
    expect(await watchPresence(ana, id)).toMatchObject({ onlineCount: 3 });
  });

  test('is only a count in a public group', async () => {
    const { id, ana } = await createConnectedGroup(server);
    expect(await watchPresence(ana, id)).toEqual({ scope: id, onlineCount: 3, onlineKeys: '' });
  });

  test('ignores blocks in a public group, where the count would reveal them', async () => {
    const { id, ana, ben } = await createConnectedGroup(server);
    await ben.api.blockUser(ana.id);
    expect(await watchPresence(ana, id)).toMatchObject({ onlineCount: 3 });
    expect(await watchPresence(ben, id)).toMatchObject({ onlineCount: 3 });
  });

  test('shows both sides of a block to each other as offline', async () => {
    const { id, ana, ben, cy } = await createConnectedPrivateGroup(server);
    await ben.api.blockUser(ana.id);
    expect(await watchPresence(ana, id)).toEqual(createPresence(id, [ana, cy]));
    expect(await watchPresence(ben, id)).toEqual(createPresence(id, [ben, cy]));
  });

  test('covers accepted contacts but not pending requests', async () => {
    const [ana, ben, cy] = await createConnectedUsers(server, 'Ana', 'Ben', 'Cy');
    await createAcceptedContact(ana, ben);
    await ana.api.createContactRequest({ userCode: cy.user.userCode });
    expect(await watchPresence(ana, CONTACTS_SCOPE)).toEqual(createPresence(CONTACTS_SCOPE, [ben]));
  });

  test('ends in a direct chat when the contact is removed', async () => {
    const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
    const { id: contactId, conversationId: chatId } = await createAcceptedContact(ana, ben);
    expect(await watchPresence(ana, chatId)).toEqual(createPresence(chatId, [ana, ben]));
    await ben.api.deleteContact(contactId);
    expect(await watchPresence(ana, chatId)).toEqual(createPresence(chatId, []));
  });
});
