import { MINUTE } from '@farhail/protocol';
import { afterAll, expect, test } from 'vitest';
import { createAcceptedContact, signIn } from '../support/people';
import { startTestServer } from '../support/server';
import { createConnectedGroup, getErrorCode } from './groupHelpers';
import { openMap } from './mapClient';
import { FIX, listVisibleShares, sharePin } from './userHelpers';

const server = await startTestServer();
afterAll(() => server.close());

const getMinutesUntil = (time: string) => Math.round((Date.parse(time) - Date.now()) / MINUTE);

test('a pin follows its latest fix on every member’s map, and no earlier fix is stored', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const map = await openMap(ben, id);
  const share = await ana.api.startShare(id, { minutes: 15 });
  expect([share.lat, getMinutesUntil(share.expiresAt)]).toEqual([null, 15]);
  await Promise.all(
    [1, 2, 3].map((lat) => ana.emitWithAck('location.update', { ...FIX, conversationId: id, lat })),
  );

  await expect.poll(map.getPins).toMatchObject([{ lat: 3 }]);
  expect(await listVisibleShares(ben, id)).toMatchObject([
    { lat: 3, person: { displayName: 'Ana' } },
  ]);
  expect((await ben.api.getHistory(id, {})).items).toEqual([]);
});

test('a 10-minute-old fix keeps its true age, and an older one never moves the pin', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ana.api.startShare(id, { minutes: 60 });
  await ana.api.updateSharedLocation(id, { ...FIX, ageMs: 10 * MINUTE });
  await ana.api.updateSharedLocation(id, { ...FIX, lat: 0, ageMs: 12 * MINUTE });
  const [pin] = await listVisibleShares(ben, id);
  expect([pin.lat, getMinutesUntil(pin.updatedAt)]).toEqual([FIX.lat, -10]);
});

test('a pin is removed at expiry while its phone is suspended, and a later fix is rejected', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await sharePin(ana, id);
  await server.database.query(
    `update shares set expires_at = expires_at - interval '16 minutes' where user_id = $1`,
    [ana.id],
  );
  expect(await ana.emitWithAck('location.update', { ...FIX, conversationId: id })).toMatchObject({
    error: { code: 'share_ended' },
  });
  expect(await listVisibleShares(ben, id)).toEqual([]);
  expect(await ana.waitFor('location.ended')).toEqual({ conversationId: id, userId: ana.id });
  expect(await ana.api.startShare(id, { minutes: 15 })).toMatchObject({ lat: null });
});

test('no fix restarts a stopped share, even one that races the stop', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await sharePin(ana, id);
  const sendFix = () => getErrorCode(ana.api.updateSharedLocation(id, FIX));
  await Promise.all([sendFix(), sendFix(), ana.api.stopShare(id), sendFix(), sendFix()]);
  expect(await sendFix()).toBe('share_ended');
  expect(await listVisibleShares(ben, id)).toEqual([]);
});

test.each([
  ['leaving', ({ api }, id) => api.deleteMembership(id, 'me').then(() => api.joinGroup(id))],
  ['signing out', ({ api }) => api.signOut()],
  ['deleting the account', ({ api }) => api.deleteAccount()],
])('%s removes the pin', async (_way, end) => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await sharePin(ben, id);
  const map = await openMap(ana, id);
  expect(map.getPins()).toHaveLength(1);
  await end(ben, id);
  await expect.poll(map.getPins).toEqual([]);
  expect(await listVisibleShares(ana, id)).toEqual([]);
});

test('a share belongs to the phone that last started it', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const tablet = await signIn(server, undefined, { email: ben.email });
  await sharePin(tablet, id);
  await sharePin(ben, id);
  expect(await getErrorCode(tablet.api.updateSharedLocation(id, FIX))).toBe('share_ended');
  await tablet.api.signOut();
  expect(await listVisibleShares(ana, id)).toHaveLength(1);
});

test('a share in a direct chat ends with the contact', async () => {
  const { ana, ben } = await createConnectedGroup(server);
  const { id, conversationId } = await createAcceptedContact(ana, ben);
  await sharePin(ana, conversationId);
  await ana.api.deleteContact(id);
  await ana.waitFor('location.ended');
  expect(await getErrorCode(ana.api.updateSharedLocation(conversationId, FIX))).toBe('read_only');
  expect(await listVisibleShares(ben, conversationId)).toEqual([]);
});

test('impossible coordinates and durations are rejected', async () => {
  const { id, ana } = await createConnectedGroup(server);
  expect(await getErrorCode(ana.api.startShare(id, { minutes: 600 }))).toBe('invalid');
  await sharePin(ana, id);
  for (const position of [{ lat: 90.1 }, { lng: -181 }])
    await expect(ana.api.updateSharedLocation(id, { ...FIX, ...position })).rejects.toThrow(
      /not on the map/,
    );
});
