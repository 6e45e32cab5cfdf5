import { randomUUID } from 'node:crypto';
import { READ_ONLY_REASON } from '@farhail/protocol';
import { afterAll, expect, test } from 'vitest';
import { createAcceptedContact, createTestGroup } from '../support/people';
import { startTestServer } from '../support/server';
import { createConnectedGroup, getErrorCode } from './groupHelpers';
import {
  captureEvents,
  FIX,
  createConnectedUsers,
  getResponseOrError,
  listVisibleShares,
  sharePin,
} from './userHelpers';

const REQUESTS_ALLOWED = 10;
const server = await startTestServer({ limits: { contactRequests: REQUESTS_ALLOWED } });
afterAll(() => server.close());

const requestContact = (from, to) => from.api.createContactRequest({ userCode: to.user.userCode });
const listContacts = async (person) => (await person.api.listContacts()).items;

test('a request by a code with spaces and lower case arrives live, and accepting opens a direct chat', async () => {
  const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
  const typed = ` ${ben.user.userCode.toLowerCase().replace(/^.{4}/, '$& - ')}`;
  const request = await ana.api.createContactRequest({ userCode: typed });
  expect(request).toMatchObject({
    status: 'pending',
    conversationId: null,
    person: { id: ben.id },
  });
  expect(await requestContact(ana, ben)).toEqual(request);
  await ben.waitFor('contacts.changed');
  expect(
    await getErrorCode(ana.api.respondToContactRequest(request.id, { status: 'accepted' })),
  ).toBe('forbidden');

  await ben.api.respondToContactRequest(request.id, { status: 'accepted' });
  const chat = await ana.waitFor('conversation');
  expect(chat).toMatchObject({
    type: 'direct',
    canSend: true,
    memberCount: 2,
    peer: { displayName: 'Ben' },
  });
  expect(await listContacts(ben)).toMatchObject([
    { status: 'accepted', conversationId: chat.id, person: { id: ana.id } },
  ]);
  await ben.receive(await ana.talk(chat.id));
});

test('your own code and an unknown one each get their own message, and guesses are rate-limited', async () => {
  const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
  expect(await getErrorCode(requestContact(ana, ana))).toBe('own_code');
  for (let guess = 1; guess < REQUESTS_ALLOWED; guess++)
    expect(await getErrorCode(ana.api.createContactRequest({ userCode: `0000000${guess}` }))).toBe(
      'unknown_code',
    );
  expect(await getErrorCode(requestContact(ana, ben))).toBe('rate_limited');
});

test('a request by userId requires a common public group', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  expect(await ben.api.createContactRequest({ userId: cy.id })).toMatchObject({
    status: 'pending',
  });
  await ana.api.patchGroup(id, { isPublic: false });
  await createTestGroup(ana);
  const rejection = await getResponseOrError(ben.api.createContactRequest({ userId: ana.id }));
  expect(rejection.code).toBe('forbidden');
  expect(await getResponseOrError(ben.api.createContactRequest({ userId: randomUUID() }))).toEqual(
    rejection,
  );
});

test('concurrent mutual requests create one contact and one direct chat', async () => {
  const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
  await Promise.all(
    [1, 2, 3, 4].flatMap(() => [requestContact(ana, ben), requestContact(ben, ana)]),
  );
  const [{ conversationId }] = await listContacts(ana);
  for (const person of [ana, ben]) {
    expect(await listContacts(person)).toMatchObject([{ status: 'accepted', conversationId }]);
    expect((await person.api.listConversations()).items).toMatchObject([{ id: conversationId }]);
  }
});

test('a declined request cannot be repeated for 7 days, even after a block and an unblock', async () => {
  const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
  const { id } = await requestContact(ana, ben);
  await ben.api.respondToContactRequest(id, { status: 'declined' });
  expect([await listContacts(ana), await listContacts(ben)]).toEqual([[], []]);
  expect(await getErrorCode(ana.api.deleteContact(id))).toBe('not_found');
  await ana.api.blockUser(ben.id);
  await ana.api.unblockUser(ben.id);

  const setDeclineAge = (time) =>
    server.database.query('update contacts set answered_at = now() - $2::interval where id = $1', [
      id,
      time,
    ]);
  await setDeclineAge('167 hours');
  expect(await getErrorCode(requestContact(ana, ben))).toBe('forbidden');
  await setDeclineAge('169 hours');
  expect(await requestContact(ana, ben)).toMatchObject({ status: 'pending' });
});

test('the user who declined can send a request at once, and can cancel it', async () => {
  const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
  await ben.api.respondToContactRequest((await requestContact(ana, ben)).id, {
    status: 'declined',
  });
  const request = await requestContact(ben, ana);
  expect(request).toMatchObject({ status: 'pending', requesterId: ben.id });
  await ben.api.deleteContact(request.id);
  expect(
    await getErrorCode(ana.api.respondToContactRequest(request.id, { status: 'accepted' })),
  ).toBe('not_found');
});

test('removing a contact makes the chat read-only on both phones, and reconnecting reuses it', async () => {
  const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
  const { id, conversationId } = await createAcceptedContact(ana, ben);
  await ana.sendText(conversationId, 'Hello');
  await ana.api.deleteContact(id);
  for (const person of [ana, ben]) {
    await person.waitFor('conversation', ({ canSend }) => !canSend);
    await expect(person.sendText(conversationId, 'Still there?')).rejects.toThrow(READ_ONLY_REASON);
  }
  const reopened = ben.next('conversation');
  await createAcceptedContact(ben, ana);
  expect(await reopened).toMatchObject({
    id: conversationId,
    canSend: true,
    lastMessage: { body: 'Hello' },
  });
});

test('a direct chat keeps its two members', async () => {
  const [ana, ben, cy] = await createConnectedUsers(server, 'Ana', 'Ben', 'Cy');
  const { conversationId: id } = await createAcceptedContact(ana, ben);
  await createAcceptedContact(ana, cy);
  const { api } = ana;
  const attempts = [
    api.inviteMembers(id, [cy.id]),
    api.deleteMembership(id, ana.id),
    api.deleteMembership(id, ben.id),
    api.patchMember(id, ben.id, { role: 'owner' }),
    api.patchGroup(id, { isPublic: true }),
    api.deleteGroup(id),
  ];
  expect(new Set(await Promise.all(attempts.map(getErrorCode)))).toEqual(new Set(['forbidden']));
  expect(await getErrorCode(cy.api.joinGroup(id))).toBe('not_found');
});

test('a new name reaches the peer of a direct chat, and a push token reaches nobody', async () => {
  const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
  await createAcceptedContact(ana, ben);
  expect(
    await captureEvents(ben, () => ana.api.patchAccount({ displayName: 'Anna' })),
  ).toMatchObject([
    { name: 'user.changed', payload: { displayName: 'Anna' } },
    { name: 'conversation', payload: { peer: { displayName: 'Anna' } } },
    { name: 'contacts.changed' },
  ]);
  expect(await captureEvents(ben, () => ana.api.patchAccount({ pushToken: 'anas' }))).toEqual([]);
});

test('a blocked person cannot invite or talk directly, and is silent for the blocker alone', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  const { conversationId } = await createAcceptedContact(ana, ben);
  const bensGroup = await createTestGroup(ben);
  await ana.api.blockUser(ben.id);
  expect(await ana.waitFor('blocks.changed')).toEqual({ blockedIds: [ben.id] });
  expect((await ana.api.listBlocks()).items).toMatchObject([{ displayName: 'Ben' }]);

  expect(await getErrorCode(ben.api.inviteMembers(bensGroup.id, [ana.id]))).toBe('forbidden');
  expect(await getErrorCode(ben.talk(conversationId))).toBe('read_only');
  await expect(requestContact(ana, ben)).rejects.toThrow(/Unblock/);
  const clip = await ben.talk(id);
  expect(await ana.receive(clip)).toEqual({ conversationId: id, seq: clip.seq, hidden: true });
  expect(await cy.receive(clip)).toMatchObject({ id: clip.id });

  await ana.api.unblockUser(ben.id);
  expect(await listContacts(ana)).toEqual([]);
  expect(await createAcceptedContact(ben, ana)).toMatchObject({ conversationId });
});

test('neither side of a block sees the other’s pin, until it is removed', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  await sharePin(ana, id);
  await sharePin(ben, id);
  await ana.api.blockUser(ben.id);
  for (const [one, other] of [
    [ana, ben],
    [ben, ana],
  ]) {
    expect(
      await captureEvents(one, () => other.api.updateSharedLocation(id, { ...FIX, lat: 1 })),
    ).toEqual([]);
    expect(await listVisibleShares(one, id)).toMatchObject([{ userId: one.id }]);
  }
  expect(await listVisibleShares(cy, id)).toHaveLength(2);
  await ana.api.unblockUser(ben.id);
  expect(await listVisibleShares(ben, id)).toHaveLength(2);
});

/** Returns the events that Ben receives during `endContact`, and the responses to his later requests. */
async function captureBensView(createContact, endContact, { requestsAgain }) {
  const { id, ana, ben } = await createConnectedGroup(server);
  const contact = await createContact(ben, ana);
  const bensGroup = await createTestGroup(ben);
  const events = await captureEvents(ben, () => endContact(ana.api, contact.id, ben.id));
  const chat = contact.conversationId ?? randomUUID();
  const { api } = ben;
  const attempts = [
    ...[
      api.listContacts(),
      api.listBlocks(),
      api.listConversations(),
      api.listMembers(id),
      api.listMembers(chat).then(({ items }) => items.find(({ userId }) => userId === ana.id)),
      api.previewGroup(id),
    ],
    ...[
      api.inviteMembers(bensGroup.id, [ana.id]),
      api.deleteContact(contact.id),
      api.startQuickCall(chat),
      api.startShare(chat, { minutes: 15 }),
      ben.sendText(chat, 'Why?'),
    ],
    ...(requestsAgain
      ? [requestContact(ben, ana), api.createContactRequest({ userId: ana.id })]
      : []),
  ];
  const replies = await Promise.all(attempts.map(getResponseOrError));
  return JSON.stringify({ events, replies }, null, 1).replace(
    /[\da-f-]{36}|\d{4}-[\d-]+T[\d:.]+Z/g,
    '',
  );
}

const blockUser = (api, _contactId, userId) => api.blockUser(userId);

test('to a contact, being blocked looks exactly like being removed', async () => {
  const deleteContact = (api, contactId) => api.deleteContact(contactId);
  const blocked = await captureBensView(createAcceptedContact, blockUser, { requestsAgain: false });
  expect(blocked).toBe(
    await captureBensView(createAcceptedContact, deleteContact, { requestsAgain: false }),
  );
  expect(blocked).toContain(READ_ONLY_REASON);
});

test('to a requester, being blocked looks exactly like being declined', async () => {
  const declineRequest = (api, contactId) =>
    api.respondToContactRequest(contactId, { status: 'declined' });
  const blocked = await captureBensView(requestContact, blockUser, { requestsAgain: true });
  expect(blocked).toBe(
    await captureBensView(requestContact, declineRequest, { requestsAgain: true }),
  );
  expect(blocked).not.toMatch(/block/i);
});
