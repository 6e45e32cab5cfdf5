import { randomUUID } from 'node:crypto';
import {
  computeConversationChecksum,
  encodeSyncCursors,
  getConversationKey,
  HOUR,
  SYNC_LIMITS,
} from '@farhail/protocol';
import { Client } from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createAcceptedContact, createTestGroup } from '../support/people';
import { NO_LIMITS, startTestServer } from '../support/server';
import { createConnectedGroup } from './groupHelpers';
import { PICTURE } from './userHelpers';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(server.close);

const EMPTY_REQUEST = { cursors: '', isFirstSync: false, autoplay: 'all', pendingClientIds: [] };
const getSeqs = (messages) => messages.map(({ seq }) => seq);

/** Records the user's current cursors. The result requests a sync from them. */
async function captureCursors({ api }) {
  const { items } = await api.listConversations();
  const cursors = encodeSyncCursors(
    items.map((conversation) => ({
      key: getConversationKey(conversation.id),
      seq: conversation.lastSeq,
      checksum: computeConversationChecksum(conversation),
      deletionRevision: conversation.deletionRevision,
    })),
  );
  return (overrides = {}) => api.syncConversations({ ...EMPTY_REQUEST, cursors, ...overrides });
}

/** Returns the text of the statements that the server runs during `sendRequest`. */
async function captureSql(sendRequest) {
  const querySpy = vi.spyOn(Client.prototype, 'query');
  await sendRequest();
  const statements = querySpy.mock.calls.map(([query]) => query.text);
  querySpy.mockRestore();
  return statements.join('\n');
}

/** Fills an empty conversation with one message for each `[sender, kind]`. */
const insertMessages = (conversationId, entries) =>
  server.database.query(
    `with updated as (update conversations set last_seq = cardinality($2::uuid[]) where id = $1)
     insert into messages (conversation_id, seq, sender_id, kind, client_id, created_at)
     select $1, seq, sender_id, kind, gen_random_uuid(), now()
     from unnest($2::uuid[], $3::text[]) with ordinality as entry(sender_id, kind, seq)`,
    [conversationId, entries.map(([sender]) => sender.id), entries.map(([, kind]) => kind)],
  );

const repeatEntries = (count, entries) => Array(count).fill(entries).flat();

test('returns nothing when nothing changed', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ana.talk(id);
  const requestSync = await captureCursors(ben);
  expect(await requestSync()).toEqual({
    conversations: [],
    goneKeys: [],
    blockedIds: [],
    clips: [],
    missedClips: [],
    deletions: [],
    sentMessages: [],
  });
});

test.each([
  ['missed clips', '"afterSeq"'],
  ['deletions', '"afterRevision"'],
  ['sent messages', '"client_id" = any'],
])('runs no query for %s when nothing changed', async (_, sqlFragment) => {
  const { id, ben } = await createConnectedGroup(server);
  const requestOutdatedSync = await captureCursors(ben);
  const message = await ben.sendText(id, 'Hi');
  await ben.api.deleteMessage(id, message.id);
  const requestCurrentSync = await captureCursors(ben);
  const pendingClientIds = [message.clientId];
  expect(await captureSql(() => requestOutdatedSync({ pendingClientIds }))).toContain(sqlFragment);
  expect(await captureSql(requestCurrentSync)).not.toContain(sqlFragment);
});

test('a first sync returns conversations but no clips', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ana.talk(id);
  const response = await ben.api.syncConversations({ ...EMPTY_REQUEST, isFirstSync: true });
  expect(response).toMatchObject({ conversations: [{ id }], clips: [], missedClips: [] });
});

test.each([
  ['a message', ({ id, ana }) => ana.sendText(id, 'Hi')],
  ['a rename', ({ id, ana }) => ana.api.patchGroup(id, { name: 'Renamed' })],
  ['a member’s leaving', ({ id, cy }) => cy.api.deleteMembership(id, cy.id)],
  ['a member’s account deletion', ({ cy }) => cy.api.deleteAccount()],
  ['a mute', ({ id, ben }) => ben.api.patchMember(id, ben.id, { muted: true })],
  ['a read on another phone', ({ id, ben }) => ben.emitWithAck('read', { conversationId: id })],
  ['a block of the last sender', ({ ana, ben }) => ben.api.blockUser(ana.id)],
  ['a rename of the last sender', ({ ana }) => ana.api.patchAccount({ displayName: 'Anna' })],
])('returns a conversation after %s', async (_, applyChange) => {
  const group = await createConnectedGroup(server);
  await group.ana.sendText(group.id, 'Unread');
  const requestSync = await captureCursors(group.ben);
  await applyChange(group);
  expect((await requestSync()).conversations).toEqual([
    await group.ben.api.getConversation(group.id),
  ]);
});

test('another member’s mute is not a change', async () => {
  const { id, ben, cy } = await createConnectedGroup(server);
  const requestSync = await captureCursors(ben);
  await cy.api.patchMember(id, cy.id, { muted: true });
  expect((await requestSync()).conversations).toEqual([]);
});

test('returns a direct conversation whose peer changed', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  await createAcceptedContact(ana, ben);
  const requestSync = await captureCursors(ben);
  await ana.api.patchAccount({ displayName: 'Anna' });
  expect((await requestSync()).conversations).toMatchObject([{ peer: { displayName: 'Anna' } }]);
});

test('returns a direct conversation whose avatar link has expired', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  const { conversationId } = await createAcceptedContact(ana, ben);
  await ana.api.patchAccount({ avatarKey: await ana.upload('photo', PICTURE) });
  const requestSync = await captureCursors(ben);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + HOUR });
  onTestFinished(() => vi.useRealTimers());
  expect((await requestSync()).conversations).toMatchObject([{ id: conversationId }]);
});

test('returns a conversation whose notice names a deleted account', async () => {
  const { ana, ben, cy } = await createConnectedGroup(server);
  const { id } = await createTestGroup(ana, [cy]);
  await ana.api.patchMember(id, cy.id, { role: 'admin' });
  await createAcceptedContact(cy, ben);
  await cy.api.inviteMembers(id, [ben.id]);
  await cy.api.deleteMembership(id, cy.id);
  const requestSync = await captureCursors(ben);
  await cy.api.deleteAccount();
  expect((await requestSync()).conversations).toContainEqual(await ben.api.getConversation(id));
});

test('returns a conversation whose last message was removed', async () => {
  const { id, ben } = await createConnectedGroup(server);
  const [keptMessage, removedMessage] = [
    await ben.sendText(id, 'Kept'),
    await ben.sendText(id, 'Removed'),
  ];
  const requestSync = await captureCursors(ben);
  await server.database.query('delete from messages where id = $1', [removedMessage.id]);
  expect((await requestSync()).conversations).toMatchObject([{ lastMessage: keptMessage }]);
});

test.each([
  ['cursor', { seq: 0, lastSeq: 1 }],
  ['stored lastSeq', { seq: 1, lastSeq: 0 }],
])('returns a conversation of which only the %s is behind', async (_, { seq, lastSeq }) => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ana.sendText(id, 'Hi');
  const checksum = computeConversationChecksum({ ...(await ben.api.getConversation(id)), lastSeq });
  const cursors = encodeSyncCursors([{ key: getConversationKey(id), seq, checksum }]);
  expect(
    (await ben.api.syncConversations({ ...EMPTY_REQUEST, cursors })).conversations,
  ).toHaveLength(1);
});

test('a removed member gets only the conversation’s key', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const requestSync = await captureCursors(ben);
  await ana.talk(id);
  await ana.api.deleteMembership(id, ben.id);
  expect(await requestSync()).toMatchObject({
    goneKeys: [getConversationKey(id)],
    conversations: [],
    clips: [],
  });
});

test('returns the clips of all conversations in play order', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const otherGroup = await createTestGroup(ana, [ben]);
  await ana.talk(id);
  const requestSync = await captureCursors(ben);
  const expectedIds = [];
  for (const groupId of [otherGroup.id, id, otherGroup.id])
    expectedIds.push((await ana.talk(groupId)).id);
  expect((await requestSync()).clips.map((clip) => clip.id)).toEqual(expectedIds);
});

test('keeps a conversation’s clips in seq order after a clock correction', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const [firstClip] = [await ana.talk(id), await ana.talk(id)];
  await server.database.query(
    `update messages set created_at = now() + interval '1 day' where id = $1`,
    [firstClip.id],
  );
  expect(getSeqs((await ben.api.syncConversations(EMPTY_REQUEST)).clips)).toEqual([1, 2]);
});

test('returns no clip from before the user joined', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  const { id } = await createTestGroup(ana);
  await ana.talk(id);
  await ben.api.joinGroup(id);
  await ana.talk(id);
  expect(getSeqs((await ben.api.syncConversations(EMPTY_REQUEST)).clips)).toEqual([2]);
});

test('returns no clip of a blocked sender', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ana.talk(id);
  await ben.api.blockUser(ana.id);
  expect(await ben.api.syncConversations(EMPTY_REQUEST)).toMatchObject({
    blockedIds: [ana.id],
    clips: [],
    missedClips: [],
  });
});

test('returns the newest 50 clips, and where the skipped ones start', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await insertMessages(
    id,
    repeatEntries(60, [
      [ana, 'text'],
      [ana, 'voice'],
    ]),
  );
  const { clips, missedClips } = await ben.api.syncConversations(EMPTY_REQUEST);
  expect(getSeqs(clips)).toEqual(Array.from({ length: 50 }, (_, index) => 22 + 2 * index));
  expect(missedClips).toEqual([
    { conversationId: id, ranges: [[2, 120]], skipped: { count: 10, firstSeq: 2 } },
  ]);
});

/** Ben missed 30 clips in one group, and then 30 in a group whose id sorts before it. */
async function syncTwoBacklogs() {
  const { id, ana, ben } = await createConnectedGroup(server);
  const otherGroup = await createTestGroup(ana, [ben]);
  const [newerId, olderId] = [id, otherGroup.id].sort();
  for (const groupId of [olderId, newerId])
    await insertMessages(groupId, repeatEntries(30, [[ana, 'voice']]));
  return { olderId, newerId, ...(await ben.api.syncConversations(EMPTY_REQUEST)) };
}

test('returns the newest 50 clips across conversations', async () => {
  const { olderId, newerId, clips } = await syncTwoBacklogs();
  expect(clips.map(({ conversationId }) => conversationId)).toEqual([
    ...Array(20).fill(olderId),
    ...Array(30).fill(newerId),
  ]);
});

test('counts the skipped clips of each conversation separately', async () => {
  const { olderId, newerId, missedClips } = await syncTwoBacklogs();
  const entries = missedClips.map(({ conversationId, skipped }) => [conversationId, skipped]);
  expect(Object.fromEntries(entries)).toEqual({
    [olderId]: { count: 10, firstSeq: 1 },
    [newerId]: null,
  });
});

test('the user’s own clips are neither returned nor inside a range', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await insertMessages(
    id,
    [ana, ana, ben, ana].map((sender) => [sender, 'voice']),
  );
  const { clips, missedClips } = await ben.api.syncConversations(EMPTY_REQUEST);
  expect(getSeqs(clips)).toEqual([1, 2, 4]);
  expect(missedClips[0].ranges).toEqual([
    [1, 2],
    [4, 4],
  ]);
});

test('limits the number of ranges', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await insertMessages(
    id,
    repeatEntries(400, [
      [ana, 'voice'],
      [ben, 'voice'],
    ]),
  );
  const { missedClips } = await ben.api.syncConversations(EMPTY_REQUEST);
  expect(missedClips[0].ranges).toHaveLength(SYNC_LIMITS.unheardRanges);
});

test.each([
  ['is muted', { muted: true, autoplay: 'all' }],
  ['is not in autoplay', { muted: false, autoplay: [] }],
])('returns only a range for a conversation that %s', async (_, { muted, autoplay }) => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ben.api.patchMember(id, ben.id, { muted });
  await ana.talk(id);
  expect(await ben.api.syncConversations({ ...EMPTY_REQUEST, autoplay })).toMatchObject({
    clips: [],
    missedClips: [{ ranges: [[1, 1]], skipped: null }],
  });
});

test('returns the clips of a conversation that is listed in autoplay', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ana.talk(id);
  const { clips } = await ben.api.syncConversations({ ...EMPTY_REQUEST, autoplay: [id] });
  expect(getSeqs(clips)).toEqual([1]);
});

test('confirms only the user’s own pending messages', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const [ownMessage, otherMessage] = [
    await ben.sendText(id, 'Own'),
    await ana.sendText(id, 'Other'),
  ];
  const pendingClientIds = [ownMessage.clientId, otherMessage.clientId, randomUUID()];
  const { sentMessages } = await ben.api.syncConversations({ ...EMPTY_REQUEST, pendingClientIds });
  expect(sentMessages).toEqual([ownMessage]);
});

test('the last clip matches lastSeq while clips keep arriving', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ana.talk(id);
  let isInserting = true;
  const insertion = server.database
    .query(
      `do $$ begin for next_seq in 2..500 loop
         update conversations set last_seq = next_seq where id = '${id}';
         insert into messages (conversation_id, seq, kind, client_id, created_at)
           values ('${id}', next_seq, 'voice', gen_random_uuid(), clock_timestamp());
         commit;
         perform pg_sleep(0.001);
       end loop; end $$`,
    )
    .finally(() => (isInserting = false));
  while (isInserting) {
    const { conversations, clips } = await ben.api.syncConversations(EMPTY_REQUEST);
    expect(clips.at(-1).seq).toBe(conversations[0].lastSeq);
  }
  await insertion;
});

test('accepts the cursors of 5,000 conversations', async () => {
  const { ben } = await createConnectedGroup(server);
  const keys = Array.from({ length: 5000 }, () => getConversationKey(randomUUID()));
  const cursors = encodeSyncCursors(keys.map((key) => ({ key, seq: 1, checksum: 1 })));
  expect((await ben.api.syncConversations({ ...EMPTY_REQUEST, cursors })).goneKeys).toEqual(keys);
});

test('a removal’s revision lies between those of the old and the next membership', async () => {
  const { id, ben } = await createConnectedGroup(server);
  const oldView = await ben.api.patchMember(id, ben.id, { muted: true });
  await ben.api.deleteMembership(id, ben.id);
  const { revision } = await ben.waitFor('conversation.gone');
  expect(revision).toBeGreaterThan(oldView.membershipRevision);
  expect(revision).toBeLessThan((await ben.api.joinGroup(id)).membershipRevision);
});

test('a deletion’s revision is above that of every membership', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const { membershipRevision } = await ben.api.patchMember(id, ben.id, { muted: true });
  await ana.api.deleteGroup(id);
  expect((await ben.waitFor('conversation.gone')).revision).toBeGreaterThan(membershipRevision);
});

test('concurrent group creations with one clientId create one group', async () => {
  const { ben } = await createConnectedGroup(server);
  const request = { name: 'Mine', clientId: randomUUID() };
  const groups = await Promise.all([1, 2, 3].map(() => ben.api.createGroupConversation(request)));
  expect(new Set(groups.map(({ id }) => id)).size).toBe(1);
});

test('another user’s clientId creates a separate group', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  const request = { name: 'Mine', clientId: randomUUID() };
  await ana.api.createGroupConversation(request);
  expect((await ben.api.createGroupConversation(request)).ownerId).toBe(ben.id);
});
