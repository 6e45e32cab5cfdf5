import { CALL_RING_MS } from '@farhail/protocol';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createAcceptedContact, createTestGroup, createTestPerson } from '../support/people';
import { startTestServer } from '../support/server';
import { getErrorCode } from './groupHelpers';
import { createConnectedUsers } from './userHelpers';

const server = await startTestServer();
afterAll(() => server.close());

async function createContactPair() {
  const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
  const contact = await createAcceptedContact(ana, ben);
  return { id: contact.conversationId, contact, ana, ben };
}

async function startSecondServer() {
  const other = await startTestServer({ serverStorage: server.serverStorage });
  onTestFinished(() => other.close());
  return other;
}

const expireCall = (id: string) =>
  server.database.query(
    `update calls set expires_at = expires_at - interval '30 seconds' where conversation_id = $1`,
    [id],
  );

async function getReceivedCallStates(phone) {
  await phone.flushPendingEvents();
  return phone.getReceivedEvents('call').map(({ state }) => state);
}

test('a call rings for 30 s, once however often it is placed, by push too and on a phone that connects late', async () => {
  const { id, ana, ben } = await createContactPair();
  await ben.api.patchAccount({ pushToken: 'bens-phone' });
  const before = Date.now();
  const call = await ana.api.startQuickCall(id);
  expect(call).toMatchObject({ state: 'ringing', caller: { displayName: 'Ana' } });
  expect(Date.parse(call.expiresAt) - CALL_RING_MS).toSatisfy(
    (startTime) => startTime >= before && startTime <= Date.now(),
  );
  expect(await ana.api.startQuickCall(id)).toEqual(call);

  expect(await getReceivedCallStates(ben)).toEqual(['ringing']);
  expect(await (await ben.connect()).waitFor('call')).toEqual(call);
  await expect
    .poll(() => server.pushes)
    .toEqual([{ pushToken: 'bens-phone', kind: 'call', conversationId: id }]);
});

test.each([
  ['answered', 'ben', 'answer', undefined],
  ['declined', 'ben', 'decline', undefined],
  ['missed', 'ana', 'cancel', 'missedCall'],
])(
  'both phones are notified that a call is %s when %s chooses to %s it',
  async (state, actorName, action, notice) => {
    const pair = await createContactPair();
    const { id, ana, ben } = pair;
    await ana.api.startQuickCall(id);
    const other = pair[actorName] === ana ? ben : ana;
    expect(await getErrorCode(other.api.replyToCall(id, { action }))).toBe('forbidden');
    await pair[actorName].api.replyToCall(id, { action });
    expect(await ana.api.replyToCall(id, { action: 'cancel' })).toMatchObject({ state });
    for (const phone of [ana, ben])
      expect(await getReceivedCallStates(phone)).toEqual(['ringing', state]);
    expect((await ben.api.getConversation(id)).notice?.kind).toBe(notice);
  },
);

test('a call expires as missed after the server that placed it has exited, and cannot then be answered', async () => {
  const { id, ana, ben } = await createContactPair();
  const other = await startSecondServer();
  await createTestPerson(other.url, ana).api.startQuickCall(id);
  await other.close();
  await expireCall(id);

  expect(await getErrorCode(ben.api.replyToCall(id, { action: 'answer' }))).toBe('conflict');
  await ben.waitFor('conversation', ({ notice }) => notice?.kind === 'missedCall');
  expect(await getReceivedCallStates(ana)).toEqual(['missed']);
  expect((await ana.api.getConversation(id)).notice).toBeNull();
});

test('calling back clears a missed call', async () => {
  const { id, ana, ben } = await createContactPair();
  const missed = await ana.api.startQuickCall(id);
  await ana.api.replyToCall(id, { action: 'cancel' });
  expect((await ben.api.startQuickCall(id)).id).not.toBe(missed.id);
  expect((await ben.api.getConversation(id)).notice).toBeNull();
});

test('two people who call each other at once, on two servers, are in one answered call', async () => {
  const { id, ana, ben } = await createContactPair();
  const other = await startSecondServer();
  const calls = await Promise.all([
    ana.api.startQuickCall(id),
    createTestPerson(other.url, ben).api.startQuickCall(id),
  ]);
  expect(calls.map(({ state }) => state).toSorted()).toEqual(['answered', 'ringing']);
  expect(calls[0].id).toBe(calls[1].id);
});

test('only a contact can be called, and a call stops ringing when the contact ends', async () => {
  const { id, contact, ana, ben } = await createContactPair();
  expect(await getErrorCode(ana.api.startQuickCall((await createTestGroup(ana, [ben])).id))).toBe(
    'forbidden',
  );
  await ana.api.startQuickCall(id);
  await ben.api.deleteContact(contact.id);
  expect(await getReceivedCallStates(ben)).toEqual(['ringing', 'missed']);
  expect(await getErrorCode(ana.api.startQuickCall(id))).toBe('read_only');
});
