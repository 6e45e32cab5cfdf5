import { once } from 'node:events';
import { request } from 'node:http';
import { DELETED_USER_NAME, READ_ONLY_REASON } from '@farhail/protocol';
import { afterAll, expect, test } from 'vitest';
import { createAcceptedContact, createTestGroup, signIn } from '../support/people';
import { startTestServer } from '../support/server';
import { createConnectedGroup, downloadMedia, getErrorCode } from './groupHelpers';
import { createConnectedUsers, PICTURE, sharePin } from './userHelpers';

const server = await startTestServer();
afterAll(() => server.close());

test('when the owner deletes the account the group has a new owner, and old clips show “Deleted user”', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  await ana.talk(id);
  await ana.api.deleteAccount();

  await ben.waitFor('conversation', ({ role }) => role === 'owner');
  await cy.flushPendingEvents();
  expect(cy.getReceivedEvents('conversation.changed').at(-1)).toMatchObject({
    ownerId: ben.id,
    memberCount: 2,
  });
  const [clip] = (await cy.api.getHistory(id, {})).items;
  expect(clip).toMatchObject({ senderId: null, senderName: DELETED_USER_NAME });
  await server.runCleanup();
  expect((await downloadMedia(server, clip.mediaUrl)).status).toBe(200);
});

test('an admin inherits before an older member, and deleting the last member deletes the group', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  await ana.api.patchMember(id, cy.id, { role: 'admin' });
  await ana.api.deleteAccount();
  expect((await ben.api.getConversation(id)).ownerId).toBe(cy.id);
  await Promise.all([ben.api.deleteAccount(), cy.api.deleteAccount()]);
  expect(await server.database.query('select from conversations where id = $1', [id])).toEqual([]);
});

test('every token and socket ends, and the address then gets a new account', async () => {
  const { ana } = await createConnectedGroup(server);
  const tablet = await signIn(server, undefined, { email: ana.email });
  const sockets = [ana.socket, (await tablet.connect()).socket];
  await tablet.api.deleteAccount();

  await expect.poll(() => sockets.map(({ connected }) => connected)).toEqual([false, false]);
  for (const attempt of [ana.api.getAccount, tablet.api.getAccount, ana.connect])
    expect(await getErrorCode(attempt())).toBe('unauthorized');
  const newAccount = await signIn(server, undefined, { email: ana.email });
  expect([
    newAccount.user.profileComplete,
    (await newAccount.api.listConversations()).items,
  ]).toEqual([false, []]);
});

test('a direct chat turns read-only on the other phone, and its call stops ringing', async () => {
  const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
  const { conversationId: id } = await createAcceptedContact(ana, ben);
  await ana.sendText(id, 'Goodbye');
  await ben.api.startQuickCall(id);
  await ben.flushPendingEvents();
  const listChanged = ben.next('contacts.changed');
  await ana.api.deleteAccount();

  expect(await ben.waitFor('conversation', ({ canSend }) => !canSend)).toMatchObject({
    peer: null,
    lastMessage: { senderName: DELETED_USER_NAME },
  });
  await ben.waitFor('call', ({ state }) => state === 'missed');
  await listChanged;
  expect((await ben.api.listContacts()).items).toEqual([]);
  await expect(ben.sendText(id, 'Wait')).rejects.toThrow(READ_ONLY_REASON);
});

test('no row identifies the user afterwards, and their avatar is deleted', async () => {
  const [zora, ben, cy] = await createConnectedUsers(server, 'Zora Quill', 'Ben', 'Cy');
  const { avatarUrl } = await zora.api.patchAccount({
    avatarKey: await zora.upload('photo', PICTURE),
    pushToken: 'zoras-phone',
  });
  const { conversationId } = await createAcceptedContact(zora, ben);
  const { id } = await createTestGroup(zora, [cy]);
  await zora.api.inviteMembers(id, [ben.id]);
  await Promise.all([
    zora.talk(id),
    sharePin(zora, id),
    zora.api.startQuickCall(conversationId),
    zora.api.blockUser(cy.id),
    cy.api.blockUser(zora.id),
  ]);
  await zora.api.deleteAccount();

  const [{ everything }] = await server.database.query(
    `select schema_to_xml('public', false, false, '')::text as everything`,
  );
  expect(everything).toContain(ben.email);
  for (const identifier of [zora.id, zora.email, zora.user.userCode, 'Zora Quill', 'zoras-phone'])
    expect(everything.includes(identifier), identifier).toBe(false);
  await expect.poll(async () => (await downloadMedia(server, avatarUrl)).status).toBe(404);
});

test('deleting an account during concurrent changes leaves every group consistent', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  await createAcceptedContact(ana, ben);
  const [open, closed] = [await createTestGroup(cy), await createTestGroup(ana)];
  const attempts = [
    ben.api.joinGroup(open.id),
    ana.api.inviteMembers(closed.id, [ben.id]),
    ben.api.deleteAccount(),
    ben.api.createGroupConversation({ name: 'Last words' }),
    ana.api.patchMember(id, ben.id, { role: 'owner' }),
    cy.api.createContactRequest({ userId: ben.id }),
    ben.api.startShare(id, { minutes: 15 }),
    ben.api.deleteAccount(),
  ];
  for (const code of await Promise.all(attempts.map(getErrorCode)))
    expect(['accepted', 'unauthorized', 'forbidden', 'not_found']).toContain(code);
  const inconsistentGroups = await server.database.query(
    `select id from conversations left join memberships on conversation_id = id where type = 'group' group by id
     having count(user_id) <> member_count or count(*) filter (where role = 'owner' and user_id = owner_id) <> 1`,
  );
  expect(inconsistentGroups).toEqual([]);
});

test('a deletion succeeds while another phone is saving the profile', async () => {
  const { id, ben } = await createConnectedGroup(server);
  const { hold, query } = server.database;
  const waitForBlockedQueries = (count) =>
    expect
      .poll(() =>
        query(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        ),
      )
      .toHaveLength(count);

  const busyGroup = await hold('select from conversations where id = $1 for update', [id]);
  const deletion = getErrorCode(ben.api.deleteAccount());
  await waitForBlockedQueries(1);
  const pendingPatch = getErrorCode(
    ben.api.patchAccount({ pushToken: 'bens-tablet', avatarKey: null }),
  );
  await waitForBlockedQueries(2);
  await busyGroup.release();
  expect([await deletion, await pendingPatch]).toEqual(['accepted', 'unauthorized']);
});

test('a slot request during the account’s deletion causes no server error', async () => {
  const ana = await signIn(server);
  const headers = { Authorization: `Bearer ${ana.token}`, 'Content-Type': 'application/json' };
  const slotRequest = request(`${server.url}/media`, { method: 'POST', headers });
  const pendingResponse = once(slotRequest, 'response');
  // The token is checked before the body is read.
  slotRequest.flushHeaders();
  await ana.api.deleteAccount();
  slotRequest.end(JSON.stringify({ kind: 'voice', contentType: 'audio/mp4' }));
  const [reply] = await pendingResponse;
  expect([200, 401]).toContain(reply.resume().statusCode);
});
