import { CALL_RING_MS } from '@farhail/protocol';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createAcceptedContact, createTestGroup, personAt } from '../support/people';
import { startTestServer } from '../support/server';
import { getErrorCode } from './crew';
import { createConnectedUsers } from './social';

const server = await startTestServer();
afterAll(() => server.close());

async function contacts() {
  const [ana, ben] = await createConnectedUsers(server, 'Ana', 'Ben');
  const contact = await createAcceptedContact(ana, ben);
  return { id: contact.conversationId, contact, ana, ben };
}

async function secondServer() {
  const other = await startTestServer({ home: server.home });
  onTestFinished(() => other.close());
  return other;
}

const letRingOut = (id: string) =>
  server.database.query(
    `update calls set expires_at = expires_at - interval '30 seconds' where conversation_id = $1`,
    [id],
  );

async function statesHeardBy(phone) {
  await phone.flushPendingEvents();
  return phone.getReceivedEvents('call').map(({ state }) => state);
}

test('a call rings for 30 s, once however often it is placed, by push too and on a phone that connects late', async () => {
  const { id, ana, ben } = await contacts();
  await ben.api.patchAccount({ pushToken: 'bens-phone' });
  const before = Date.now();
  const call = await ana.api.ring(id);
  expect(call).toMatchObject({ state: 'ringing', caller: { displayName: 'Ana' } });
  expect(Date.parse(call.expiresAt) - CALL_RING_MS).toSatisfy(
    (at) => at >= before && at <= Date.now(),
  );
  expect(await ana.api.ring(id)).toEqual(call);

  expect(await statesHeardBy(ben)).toEqual(['ringing']);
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
  'both phones hear that a call is %s when %s chooses to %s it',
  async (state, who, action, notice) => {
    const pair = await contacts();
    const { id, ana, ben } = pair;
    await ana.api.ring(id);
    const other = pair[who] === ana ? ben : ana;
    expect(await getErrorCode(other.api.replyToCall(id, { action }))).toBe('forbidden');
    await pair[who].api.replyToCall(id, { action });
    expect(await ana.api.replyToCall(id, { action: 'cancel' })).toMatchObject({ state });
    for (const phone of [ana, ben]) expect(await statesHeardBy(phone)).toEqual(['ringing', state]);
    expect((await ben.api.conversation(id)).notice?.kind).toBe(notice);
  },
);

test('a call rings out as missed though the server that placed it is gone, and cannot then be answered', async () => {
  const { id, ana, ben } = await contacts();
  const other = await secondServer();
  await personAt(other.url, ana).api.ring(id);
  await other.close();
  await letRingOut(id);

  expect(await getErrorCode(ben.api.replyToCall(id, { action: 'answer' }))).toBe('conflict');
  await ben.waitFor('conversation', ({ notice }) => notice?.kind === 'missedCall');
  expect(await statesHeardBy(ana)).toEqual(['missed']);
  expect((await ana.api.conversation(id)).notice).toBeNull();
});

test('calling back settles a missed call', async () => {
  const { id, ana, ben } = await contacts();
  const missed = await ana.api.ring(id);
  await ana.api.replyToCall(id, { action: 'cancel' });
  expect((await ben.api.ring(id)).id).not.toBe(missed.id);
  expect((await ben.api.conversation(id)).notice).toBeNull();
});

test('two people who call each other at once, on two servers, are in one answered call', async () => {
  const { id, ana, ben } = await contacts();
  const other = await secondServer();
  const calls = await Promise.all([ana.api.ring(id), personAt(other.url, ben).api.ring(id)]);
  expect(calls.map(({ state }) => state).toSorted()).toEqual(['answered', 'ringing']);
  expect(calls[0].id).toBe(calls[1].id);
});

test('only a contact can be called, and a call stops ringing when the contact ends', async () => {
  const { id, contact, ana, ben } = await contacts();
  expect(await getErrorCode(ana.api.ring((await createTestGroup(ana, [ben])).id))).toBe(
    'forbidden',
  );
  await ana.api.ring(id);
  await ben.api.deleteContact(contact.id);
  expect(await statesHeardBy(ben)).toEqual(['ringing', 'missed']);
  expect(await getErrorCode(ana.api.ring(id))).toBe('read_only');
});
