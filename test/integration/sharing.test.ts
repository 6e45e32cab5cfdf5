import { MINUTE } from '@farhail/protocol';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createFakeLocator, createPosition } from '../support/memory/locator';
import { createTestGroup, signIn } from '../support/people';
import { NO_LIMITS, startTestServer } from '../support/server';
import { createLiveClient, waitUntil } from './liveClient';

let server;
beforeAll(async () => void (server = await startTestServer({ limits: NO_LIMITS })));
afterAll(() => server.close());

// Pins are rounded to five decimals.
const matchPinAt = (metresNorth) => ({ lat: expect.closeTo(createPosition(metresNorth).lat, 4) });

/** Ana shares for 15 minutes in Ben's group, and Ben has the map open. */
async function createSharingPair() {
  const [ana, ben] = await Promise.all([signIn(server, 'Ana'), signIn(server, 'Ben')]);
  const { id } = await createTestGroup(ben, [ana]);
  const gps = createFakeLocator();
  const phones = await Promise.all([
    createLiveClient(server, ana, { deviceOverrides: { locator: gps.locator } }),
    createLiveClient(server, ben),
  ]);
  phones.forEach((phone) => onTestFinished(phone.shutDown));
  const [phone, viewer] = phones;
  const pinStore = viewer.session.createPinStore(id);
  const getPins = () => pinStore.state.getState().pins;
  pinStore.subscribe();

  await phone.session.sharing.start(id, 15);
  gps.emitFix(0);
  await expect.poll(getPins).toMatchObject([matchPinAt(0)]);
  expect(gps.hasTask).toBe(true);
  return { ana, ben, id, gps, phone, viewer, getPins };
}

/** Locks the phone, freezes its timers, and advances both its clock and the server's. */
function lockAndAdvanceClock(phone, ms) {
  phone.lock();
  phone.freezeTimers();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms, shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());
}

test('with timers frozen, a fix at 16 minutes reaches nobody, the pin is gone and the task stops', async () => {
  const { id, gps, phone, getPins } = await createSharingPair();
  lockAndAdvanceClock(phone, 16 * MINUTE);
  phone.traffic.requests.length = 0;
  gps.emitFix(500);
  await expect.poll(() => gps.hasTask).toBe(false);
  expect(phone.traffic.requests).toEqual([]);
  await expect(
    phone.session.api.updateSharedLocation(id, createPosition(500)),
  ).rejects.toMatchObject({
    code: 'share_ended',
  });
  await expect.poll(getPins).toEqual([]);
});

test('a locked phone that has lost its socket still moves its pin', async () => {
  const { gps, phone, getPins } = await createSharingPair();
  lockAndAdvanceClock(phone, MINUTE);
  gps.emitFix(500);
  await expect.poll(getPins).toMatchObject([matchPinAt(500)]);
  expect(phone.session.connection.isOnline()).toBe(false);
});

test('a share continues after the phone restarts', async () => {
  const { gps, phone, getPins } = await createSharingPair();
  gps.hasTask = false;
  await phone.launch();
  gps.emitFix(500);
  await expect.poll(getPins).toMatchObject([matchPinAt(500)]);
  expect(gps.hasTask).toBe(true);
});

test('Stop with no network ends the task at once, and the pin when the network is back', async () => {
  const { id, gps, phone, getPins } = await createSharingPair();
  phone.link.cut();
  phone.session.sharing.stop(id);
  await waitUntil(() => !gps.hasTask);
  // Stored after the stop, so the stop is stored too.
  await phone.session.outbox.addText(id, 'Off the map');
  await phone.launch();
  expect(getPins()).toHaveLength(1);

  phone.link.restore();
  phone.noticeNetworkChange();
  await expect.poll(getPins).toEqual([]);
  expect(gps.hasTask).toBe(false);
});

test('stopping and at once starting again leaves the new share running', async () => {
  const { id, gps, phone, getPins } = await createSharingPair();
  phone.session.sharing.stop(id);
  gps.emitFix(500);
  await phone.session.sharing.start(id, 60);
  await expect.poll(getPins).toMatchObject([matchPinAt(500)]);
  expect(phone.session.sharing.state.getState().shares).toMatchObject([{ minutes: 60 }]);
  expect(gps.hasTask).toBe(true);
});

test.each([
  ['signs out', ({ phone }) => phone.client.signOut()],
  ['leaves', ({ phone, id }) => phone.session.memberships.leave(id)],
  ['is removed', ({ ana, ben, id }) => ben.api.deleteMembership(id, ana.id)],
  ['stops on another phone', ({ ana, id }) => ana.api.stopShare(id)],
])('when the sharer %s, the task stops and the pin is removed', async (_, end) => {
  const pair = await createSharingPair();
  await end(pair);
  await expect.poll(() => pair.gps.hasTask).toBe(false);
  await expect.poll(pair.getPins).toEqual([]);
});

/** Ana signs in on a second phone while her first one shares. */
async function createSecondPhone() {
  const pair = await createSharingPair();
  const secondPhone = await createLiveClient(server, pair.ana, {
    deviceOverrides: { locator: createFakeLocator().locator },
  });
  onTestFinished(secondPhone.shutDown);
  const { sharing } = secondPhone.session;
  const getRemoteShares = () => sharing.state.getState().remoteShares;
  await expect.poll(getRemoteShares).toMatchObject([{ conversationId: pair.id }]);
  return { ...pair, secondPhone, getRemoteShares };
}

test('a second phone stops the first phone’s share', async () => {
  const { id, gps, getPins, secondPhone } = await createSecondPhone();
  secondPhone.session.sharing.stop(id);
  await expect.poll(() => gps.hasTask).toBe(false);
  await expect.poll(getPins).toEqual([]);
});

test('a second phone drops a share that ended while it was offline', async () => {
  const { id, ana, secondPhone, getRemoteShares } = await createSecondPhone();
  secondPhone.link.cut();
  await ana.api.stopShare(id);
  secondPhone.link.restore();
  secondPhone.noticeNetworkChange();
  await expect.poll(getRemoteShares).toEqual([]);
});

test('the first phone stops its task when a second phone takes over the share', async () => {
  const { id, gps, secondPhone } = await createSecondPhone();
  await secondPhone.session.sharing.start(id, 60);
  await expect.poll(() => gps.hasTask).toBe(false);
});

test('an open map shows a move that it missed while offline', async () => {
  const { id, phone, viewer, getPins } = await createSharingPair();
  viewer.link.cut();
  await phone.session.api.updateSharedLocation(id, createPosition(500));
  viewer.link.restore();
  viewer.noticeNetworkChange();
  await expect.poll(getPins).toMatchObject([matchPinAt(500)]);
});
