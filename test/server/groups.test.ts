import { MAX_GROUP_MEMBERS } from '@farhail/protocol';
import { afterAll, expect, test } from 'vitest';
import { createAcceptedContact, createTestGroup, signIn } from '../support/people';
import { startTestServer } from '../support/server';
import { createConnectedGroup, getErrorCode } from './groupHelpers';
import {
  seedMembers,
  captureEvents,
  FIX,
  createConnectedUsers,
  getResponseOrError,
  listVisibleShares,
  sharePin,
} from './userHelpers';

const server = await startTestServer({ limits: { groupsPerAccount: 3 } });
afterAll(() => server.close());

test('a new group is private, and its details are normalized', async () => {
  const ana = await signIn(server, 'Ana');
  const { body } = await ana.request('POST', '/conversations', {
    name: '  Fleet \n North ',
    description: ' ',
    tags: ['Taxi', 'taxi'],
  });
  expect(body).toMatchObject({
    name: 'Fleet North',
    description: null,
    tags: ['taxi'],
    isPublic: false,
    role: 'owner',
    ownerId: ana.id,
    memberCount: 1,
  });
});

test('an edit reaches every member, and leaves the other details alone', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ana.api.patchGroup(id, { description: 'Night shift', tags: ['taxi'] });
  await ana.api.patchGroup(id, {});
  await ana.api.patchGroup(id, { name: 'Fleet South' });
  expect(
    await ben.waitFor('conversation.changed', ({ name }) => name === 'Fleet South'),
  ).toMatchObject({ description: 'Night shift', tags: ['taxi'], isPublic: true, memberCount: 3 });
});

test('joining twice, even at once, changes nothing', async () => {
  const { id, ana } = await createConnectedGroup(server);
  const dee = await signIn(server, 'Dee');
  await Promise.all([dee.api.joinGroup(id), dee.api.joinGroup(id)]);
  expect(await ana.api.joinGroup(id)).toMatchObject({ role: 'owner', memberCount: 4 });
});

test('of 20 concurrent joins to a group of 499, one succeeds', async () => {
  const [ana, friend] = await createConnectedUsers(server, 'Ana', 'Friend');
  await createAcceptedContact(ana, friend);
  const { id } = await createTestGroup(ana);
  await seedMembers(server, id, MAX_GROUP_MEMBERS - 2);
  const joiners = await Promise.all(Array.from({ length: 20 }, () => signIn(server)));

  const codes = await Promise.all(joiners.map((joiner) => getErrorCode(joiner.api.joinGroup(id))));
  expect(codes.toSorted()).toEqual(['accepted', ...Array(19).fill('group_full')]);
  expect((await ana.api.listMembers(id)).items).toHaveLength(MAX_GROUP_MEMBERS);
  expect(await getErrorCode(ana.api.inviteMembers(id, [friend.id]))).toBe('group_full');

  const winner = joiners[codes.indexOf('accepted')];
  expect((await winner.api.joinGroup(id)).memberCount).toBe(MAX_GROUP_MEMBERS);
  await winner.api.deleteMembership(id, winner.id);
  expect((await friend.api.joinGroup(id)).memberCount).toBe(MAX_GROUP_MEMBERS);
});

test('an invited contact is added at once, is told by whom, and sees the history as read', async () => {
  const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
  await createAcceptedContact(ana, ben);
  const { id } = await createTestGroup(ana, [], { isPublic: false });
  await ana.sendText(id, 'Earlier');
  await ana.api.inviteMembers(id, [ben.id, ben.id]);

  expect(await ben.waitFor('conversation', (view) => view.id === id)).toMatchObject({
    notice: { kind: 'added', byName: 'Ana' },
    memberCount: 2,
    joinedSeq: 1,
    unreadCount: 0,
    lastMessage: { body: 'Earlier' },
  });
  await ben.api.patchMember(id, ben.id, { notice: null, muted: true });
  await ana.api.inviteMembers(id, [ben.id]);
  expect(await ben.api.getConversation(id)).toMatchObject({ notice: null, muted: true });
});

test('an invitation that includes a stranger adds nobody', async () => {
  const [ana, ben, stranger] = await createConnectedUsers(server, 'Ana', 'Ben', 'Stranger');
  await createAcceptedContact(ana, ben);
  await ana.api.createContactRequest({ userCode: stranger.user.userCode });
  const { id } = await createTestGroup(ana);
  expect(await getErrorCode(ana.api.inviteMembers(id, [ben.id, stranger.id]))).toBe('forbidden');
  expect((await ana.api.listMembers(id)).items).toHaveLength(1);
});

test('someone removed while connected gets no further clip, pin or link, and cannot join until invited', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  await ana.api.patchMember(id, cy.id, { role: 'admin' });
  await sharePin(ana, id);
  await sharePin(ben, id);
  await cy.api.deleteMembership(id, ben.id);
  expect(await ben.waitFor('conversation.gone')).toMatchObject({
    conversationId: id,
    reason: 'removed',
  });
  expect(await ben.waitFor('location.ended')).toEqual({ conversationId: id, userId: ben.id });

  const laterEvents = await captureEvents(ben, async () => {
    await ana.emitWithAck('member.speaking', { conversationId: id, speaking: true });
    await cy.receive(await ana.talk(id));
    await ana.api.updateSharedLocation(id, FIX);
    await ana.api.patchGroup(id, { name: 'Without Ben' });
  });
  expect(laterEvents).toEqual([]);
  expect(await getErrorCode(ben.api.getHistory(id, {}))).toBe('not_a_member');
  expect(await getErrorCode(ben.api.joinGroup(id))).toBe('removed');

  await createAcceptedContact(ana, ben);
  await ana.api.inviteMembers(id, [ben.id]);
  await ben.api.deleteMembership(id, ben.id);
  expect(await ben.api.joinGroup(id)).toMatchObject({ memberCount: 3 });
});

test('a stranger who joins a group that turned public gets none of the earlier messages or pins', async () => {
  const [ana, ben, stranger] = await createConnectedUsers(server, 'Ana', 'Ben', 'Stranger');
  await createAcceptedContact(ana, ben);
  const { id } = await createTestGroup(ana, [], { isPublic: false });
  await ana.api.inviteMembers(id, [ben.id]);
  await ana.sendText(id, 'The gate code is 4711');
  await sharePin(ben, id);

  await ana.api.patchGroup(id, { isPublic: true });
  await ben.waitFor('conversation', ({ notice }) => notice?.kind === 'madePublic');
  expect(await ben.waitFor('location.cleared')).toEqual({ conversationId: id });
  expect(await getErrorCode(ben.api.updateSharedLocation(id, FIX))).toBe('share_ended');

  expect((await stranger.api.previewGroup(id)).lastMessageAt).toBeNull();
  expect(await stranger.api.joinGroup(id)).toMatchObject({
    lastMessage: null,
    firstSeq: 2,
    unreadCount: 0,
  });
  expect(await listVisibleShares(stranger, id)).toEqual([]);
  await ana.sendText(id, 'Welcome');
  // Saving `isPublic` again must not move the start of the public history.
  await ana.api.patchGroup(id, { isPublic: true });
  await stranger.api.deleteMembership(id, stranger.id);
  await stranger.api.joinGroup(id);
  for (const query of [{}, { after: 0 }])
    expect((await stranger.api.getHistory(id, query)).items).toMatchObject([{ body: 'Welcome' }]);
  expect((await ben.api.getHistory(id, {})).items).toHaveLength(2);
});

test('an ownership transfer leaves one owner, and lets the previous one leave', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  const codes = await Promise.all(
    [ben, cy].map((newOwner) =>
      getErrorCode(ana.api.patchMember(id, newOwner.id, { role: 'owner' })),
    ),
  );
  expect(codes.toSorted()).toEqual(['accepted', 'forbidden']);
  const [newOwner, other] = codes[0] === 'accepted' ? [ben, cy] : [cy, ben];

  await newOwner.waitFor('conversation', ({ role }) => role === 'owner');
  await other.waitFor('conversation.changed', ({ ownerId }) => ownerId === newOwner.id);
  expect((await ana.api.listMembers(id)).items).toMatchObject([
    { userId: newOwner.id, role: 'owner' },
    { userId: ana.id, role: 'admin' },
    { userId: other.id, role: 'member' },
  ]);
  await ana.api.deleteMembership(id, ana.id);
  expect(await ana.waitFor('conversation.gone')).toMatchObject({ reason: 'left' });
  await other.waitFor('conversation.changed', ({ memberCount }) => memberCount === 2);
});

test('a deleted group is removed from every phone, and from search', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ben.talk(id);
  await sharePin(ben, id);
  await ana.api.deleteGroup(id);
  expect(await ben.waitFor('conversation.gone')).toMatchObject({
    conversationId: id,
    reason: 'deleted',
  });
  expect((await ben.api.listConversations()).items).toEqual([]);
  expect(await getErrorCode(ben.api.previewGroup(id))).toBe('not_found');
});

test('groupsPerAccount applies to every way of entering a group', async () => {
  const [ana, ben, cy] = await createConnectedUsers(server, 'Ana', 'Ben', 'Cy');
  await createAcceptedContact(ana, cy);
  const groups = await Promise.all(
    [ana, ana, ben, ben, ben].map((owner) => createTestGroup(owner)),
  );
  const codes = await Promise.all(
    groups.slice(1).map(({ id }) => getErrorCode(cy.api.joinGroup(id))),
  );
  expect(codes.toSorted()).toEqual(['accepted', 'accepted', 'accepted', 'limit_reached']);
  expect(await getErrorCode(createTestGroup(cy))).toBe('limit_reached');
  expect((await getResponseOrError(ana.api.inviteMembers(groups[0].id, [cy.id]))).message).toMatch(
    /3 groups, and Cy/,
  );
});
