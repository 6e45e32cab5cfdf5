import { randomUUID } from 'node:crypto';
import { Conversation, MAX_UNREAD_COUNT, Message, READ_ONLY_REASON } from '@farhail/protocol';
import { afterAll, expect, test } from 'vitest';
import { createTestGroup, signIn } from '../support/people';
import { NO_LIMITS, startTestServer } from '../support/server';
import {
  createConnectedGroup,
  connectUser,
  getErrorCode,
  SHORT_CLIP,
  createRange,
  getFullHistory,
} from './groupHelpers';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(server.close);

const createTextRequest = (conversationId, body = 'Hello') => ({
  conversationId,
  kind: 'text',
  body,
});

test('people talking at once get one gapless order, which keeps each sender’s own and that of time', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  await Promise.all(
    [ana, ben].flatMap((talker) => createRange(25).map((n) => talker.sendText(id, `${n}`))),
  );

  await expect.poll(cy.seqs).toEqual(createRange(50));
  const history = await getFullHistory(cy, id);
  const times = history.map(({ createdAt }) => createdAt);
  expect(times).toEqual([...new Set(times)].sort());
  for (const talker of [ana, ben]) {
    const own = history.filter(({ senderId }) => senderId === talker.id);
    expect(own.map(({ body }) => Number(body))).toEqual(createRange(25));
  }
  expect(Message.strict().parse(history[0])).toEqual(history[0]);
});

test('a message is dated after the previous one when the clock is set back by under a minute', async () => {
  const { id, ana } = await createConnectedGroup(server);
  const futureDate = new Date(Date.now() + 50_000);
  await server.database.query('update conversations set last_message_at = $1 where id = $2', [
    futureDate,
    id,
  ]);
  expect(Date.parse((await ana.sendText(id, 'Later')).createdAt)).toBeGreaterThan(
    futureDate.getTime(),
  );
});

test('a clip sent again, even from two sockets at once, is stored and delivered once', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const secondConnection = await ana.connect();
  const request = {
    clientId: randomUUID(),
    conversationId: id,
    kind: 'voice',
    mediaKey: await ana.upload('voice', SHORT_CLIP),
  };
  const copies = await Promise.all([ana.send(request), secondConnection.send(request)]);
  copies.push(
    await ana.talk(id, SHORT_CLIP, { clientId: request.clientId, sha256: '0'.repeat(64) }),
  );

  expect(new Set(copies.map((message) => message.id)).size).toBe(1);
  await ben.receive(await ana.sendText(id, 'Next'));
  expect(ben.seqs()).toEqual([1, 2]);
  expect((await ben.api.getConversation(id)).unreadCount).toBe(2);
});

test('a duplicate send returns the stored message after its sender was removed', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const request = { ...createTextRequest(id), clientId: randomUUID() };
  const expected = await ben.send(request);
  await ana.api.deleteMembership(id, ben.id);
  expect(await ben.send(request)).toEqual(expected);
});

test('two people may use the same clientId', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const request = { ...createTextRequest(id), clientId: randomUUID() };
  await ana.send(request);
  expect(await ben.send(request)).toMatchObject({ seq: 2, senderId: ben.id });
});

test('an invalid send, or one from an outsider, is answered and writes nothing', async () => {
  const { id, ana } = await createConnectedGroup(server);
  const secret = await createTestGroup(ana, [], { isPublic: false });
  const outsider = await connectUser(await signIn(server, 'Olga'));

  await expect(ana.sendText(id, 'x'.repeat(2001))).rejects.toThrow('up to 2,000 characters');
  await expect(ana.send({ conversationId: id, kind: 'location', lat: 91, lng: 0 })).rejects.toThrow(
    'not on the map',
  );
  ana.socket.emit('send', null);
  expect(await ana.next('ack')).toMatchObject({ error: { code: 'invalid' } });
  expect(await ana.emitWithAck('error', 'no such event')).toMatchObject({
    error: { code: 'invalid' },
  });
  expect(await getErrorCode(outsider.sendText(id, 'Hi'))).toBe('not_a_member');
  const { error } = await outsider.trySend(createTextRequest(secret.id));
  expect(error).toEqual((await outsider.trySend(createTextRequest(randomUUID()))).error);
  expect((await ana.sendText(id, '👨‍👩‍👧‍👦'.repeat(2000))).seq).toBe(1);
});

test('a burst of sends is limited to a bounded backlog, and each one is answered', async () => {
  const { id, ana } = await createConnectedGroup(server);
  const lock = await server.database.hold('select from conversations where id = $1 for update', [
    id,
  ]);
  const pendingSends = Promise.all(
    createRange(120).map((n) => ana.trySend(createTextRequest(id, `${n}`))),
  );
  await ana.flushPendingEvents();
  await lock.release();

  const acks = await pendingSends;
  const accepted = acks.filter(({ message }) => message);
  expect(accepted.map(({ message }) => message.seq)).toEqual(createRange(accepted.length));
  expect(acks.at(-1).error).toMatchObject({
    code: 'rate_limited',
    retryAfterMs: expect.any(Number),
  });
});

test('history pages back and forth by seq', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await Promise.all(createRange(5).map((n) => ana.sendText(id, `${n}`)));
  async function getPage(query) {
    const { items, next } = await ben.api.getHistory(id, { limit: 2, ...query });
    return [items.map(({ seq }) => seq), next];
  }
  expect(await getPage({})).toEqual([[4, 5], 4]);
  expect(await getPage({ before: 4 })).toEqual([[2, 3], 2]);
  expect(await getPage({ before: 2 })).toEqual([[1], null]);
  expect(await getPage({ after: 1 })).toEqual([[2, 3], 3]);
  expect(await getPage({ after: 3 })).toEqual([[4, 5], null]);
  expect(await getPage({ after: 2 ** 31 - 1 })).toEqual([[], null]);
});

test('unread counts others’ messages since joining, and only `read` lowers it, on every phone', async () => {
  const { id, ana } = await createConnectedGroup(server);
  await ana.sendText(id, 'Before');
  const dee = await connectUser(await signIn(server, 'Dee'));
  const tablet = await dee.connect();
  expect(await dee.api.joinGroup(id)).toMatchObject({ joinedSeq: 1, firstSeq: 1, unreadCount: 0 });
  for (const talker of [ana, dee, ana]) await talker.sendText(id, 'After');
  await dee.api.getHistory(id, {});
  const getUnreadCount = async () =>
    Conversation.strict().parse((await dee.api.listConversations()).items[0]).unreadCount;

  expect(await getUnreadCount()).toBe(2);
  await dee.emitWithAck('read', { conversationId: id, seq: 2 });
  await dee.emitWithAck('read', { conversationId: id, seq: 0 });
  expect(await getUnreadCount()).toBe(1);
  expect(await tablet.waitFor('read')).toEqual({ conversationId: id, seq: 2 });
  await dee.emitWithAck('read', { conversationId: id, seq: 99 });
  await ana.sendText(id, 'One more');
  expect(await getUnreadCount()).toBe(1);
});

test('counting unread messages stops at the limit', async () => {
  const { id, ben } = await createConnectedGroup(server);
  await server.database.fillWithTexts(id, MAX_UNREAD_COUNT + 5);
  expect(await ben.api.getConversation(id)).toMatchObject({
    unreadCount: MAX_UNREAD_COUNT,
    lastMessage: { senderName: 'Deleted user' },
  });
});

test('a blocked sender’s message reaches the blocker as only a seq, and others in full', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  await cy.sendText(id, 'Morning');
  await ana.api.blockUser(ben.id);
  await ben.emitWithAck('member.speaking', { conversationId: id, speaking: true });
  const clip = await ben.talk(id);

  const hidden = { conversationId: id, seq: 2, hidden: true };
  expect(await ana.receive(clip)).toEqual(hidden);
  expect((await getFullHistory(ana, id))[1]).toEqual(hidden);
  expect(await ana.api.getConversation(id)).toMatchObject({
    lastSeq: 2,
    unreadCount: 1,
    lastMessage: { body: 'Morning' },
  });
  expect(await cy.receive(clip)).toMatchObject({ id: clip.id });
  expect(
    [ana, cy].map(({ getReceivedEvents }) => getReceivedEvents('member.speaking').length),
  ).toEqual([0, 1]);
});

test('a direct chat accepts clips only while the two are contacts', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  await ana.api.createContactRequest({ userId: ben.id });
  const { id: contactId, conversationId } = await ben.api.createContactRequest({ userId: ana.id });
  await ben.receive(await ana.talk(conversationId));
  expect(await ana.api.getConversation(conversationId)).toMatchObject({
    canSend: true,
    peer: { id: ben.id },
  });

  await ben.api.deleteContact(contactId);
  await expect(ana.sendText(conversationId, 'Hello?')).rejects.toThrow(READ_ONLY_REASON);
  expect(
    (await ana.emitWithAck('member.speaking', { conversationId, speaking: true })).error.code,
  ).toBe('read_only');
  expect(await ana.api.getConversation(conversationId)).toMatchObject({
    canSend: false,
    lastSeq: 1,
  });
});

test('speaking events keep their order, and a disconnect emits the stop', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const states = createRange(21).map((n) => n % 2 === 1);
  for (const speaking of states)
    ana.socket.emit('member.speaking', { conversationId: id, speaking });
  await ana.flushPendingEvents();
  ana.close();
  const expected = [...states, false].map((speaking) => ({
    conversationId: id,
    userId: ana.id,
    speaking,
  }));
  await expect.poll(() => ben.getReceivedEvents('member.speaking')).toEqual(expected);
});
