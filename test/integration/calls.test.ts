import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createAcceptedContact, signIn } from '../support/people';
import { NO_LIMITS, startTestServer } from '../support/server';
import { createLiveClient, waitUntil } from './liveClient';

let server;
beforeAll(async () => void (server = await startTestServer({ limits: NO_LIMITS })));
afterAll(() => server.close());

const getCallState = (phone) => phone.session.calls.state.getState();
const NO_CALLS = { incoming: [], outgoing: null };

async function createContactPair() {
  const people = await Promise.all([signIn(server, 'Ana'), signIn(server, 'Ben')]);
  const { conversationId: id } = await createAcceptedContact(...people);
  const phones = await Promise.all(people.map((person) => createLiveClient(server, person)));
  const connectionCounts = [0, 0];
  phones.forEach((phone, index) => {
    onTestFinished(phone.shutDown);
    phone.session.calls.onConnected(() => connectionCounts[index]++);
  });
  return { id, phones, connectionCounts };
}

test('two people who call each other at once are connected', async () => {
  const { id, phones, connectionCounts } = await createContactPair();
  await Promise.all(phones.map(({ session }) => session.calls.placeCall(id)));
  await expect.poll(() => connectionCounts).toEqual([1, 1]);
  expect(phones.map(getCallState)).toEqual([NO_CALLS, NO_CALLS]);
});

test('a caller who was offline during the answer is connected after reconnecting', async () => {
  const { id, phones, connectionCounts } = await createContactPair();
  const [ana, ben] = phones;
  await ana.session.calls.placeCall(id);
  ana.link.cut();
  await waitUntil(() => getCallState(ben).incoming.length);
  await ben.session.calls.answer(getCallState(ben).incoming[0]);
  ana.link.restore();
  ana.noticeNetworkChange();
  await expect.poll(() => connectionCounts).toEqual([1, 1]);
});

test('answering a call that was just cancelled fails, and connects nobody', async () => {
  const { id, phones, connectionCounts } = await createContactPair();
  const [ana, ben] = phones;
  await ana.session.calls.placeCall(id);
  await waitUntil(() => getCallState(ben).incoming.length);
  ben.traffic.lost.add('call');
  ana.session.calls.hangUp();
  await waitUntil(() => ben.session.conversationStore.find(id).notice);
  await expect(ben.session.calls.answer(getCallState(ben).incoming[0])).rejects.toThrow(
    'has ended',
  );
  expect(phones.map(getCallState)).toEqual([NO_CALLS, NO_CALLS]);
  expect(connectionCounts).toEqual([0, 0]);
});

test('a caller who restarts the app sees the ringing call, and is connected by the answer', async () => {
  const { id, phones } = await createContactPair();
  const [ana, ben] = phones;
  await ana.session.calls.placeCall(id);
  await ana.launch();
  await expect.poll(() => getCallState(ana).outgoing).toMatchObject({ state: 'ringing' });

  const connectedCall = new Promise((resolve) => ana.session.calls.onConnected(resolve));
  await ben.session.api.replyToCall(id, { action: 'answer' });
  expect(await connectedCall).toMatchObject({ conversationId: id });
});

test('a running client ignores a call that its account places elsewhere', async () => {
  const { id, phones } = await createContactPair();
  const [ana] = phones;
  const callEvent = new Promise((resolve) => ana.session.connection.on('call', resolve));
  await ana.session.api.startQuickCall(id);
  await callEvent;
  expect(getCallState(ana).outgoing).toBeNull();
});

test('a missed call moves its conversation to the top of the list', async () => {
  const { id, phones } = await createContactPair();
  const [ana, ben] = phones;
  const { conversationStore, memberships } = ben.session;
  await memberships.create({ name: 'Newer group' });
  await ana.session.calls.placeCall(id);
  ana.session.calls.hangUp();
  await waitUntil(() => conversationStore.find(id).notice);
  expect(conversationStore.state.getState().conversations[0].id).toBe(id);
});
