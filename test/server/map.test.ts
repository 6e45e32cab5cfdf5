import { afterAll, expect, test } from 'vitest';
import { NO_LIMITS, startTestServer } from '../support/server';
import { createConnectedGroup } from './groupHelpers';
import { openMap } from './mapClient';
import { captureEvents, FIX, sharePin } from './userHelpers';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(() => server.close());

/** Ana shares, and Cy has the map open. */
async function createSharingGroup() {
  const group = await createConnectedGroup(server);
  const { id, ana, cy } = group;
  await sharePin(ana, id);
  const map = await openMap(cy, id);

  /** Resolves when Cy's map shows the move, by which time every open map was refreshed. */
  async function moveAna() {
    await ana.api.updateSharedLocation(id, { ...FIX, lat: 1 });
    await expect.poll(map.getPins).toMatchObject([{ lat: 1 }]);
  }
  return { ...group, map, moveAna };
}

test('a map receives the current pins when it opens', async () => {
  const { ana, map } = await createSharingGroup();
  expect(map.getPins()).toEqual([{ userId: ana.id, displayName: 'Ana', lat: FIX.lat }]);
});

test('a phone with no open map receives nothing about another member’s share', async () => {
  const { id, ana, ben, moveAna } = await createSharingGroup();
  const events = await captureEvents(ben, async () => {
    await ana.api.startShare(id, { minutes: 60 });
    await moveAna();
    await ana.api.stopShare(id);
  });
  expect(events).toEqual([]);
});

test('a closed map receives nothing', async () => {
  const { id, ben, moveAna } = await createSharingGroup();
  await (await openMap(ben, id)).close();
  expect(await captureEvents(ben, moveAna)).toEqual([]);
});

test('closing a replaced subscription leaves the newer one open', async () => {
  const { id, ben, moveAna } = await createSharingGroup();
  const olderMap = await openMap(ben, id, 1);
  const newerMap = await openMap(ben, id, 2);
  await olderMap.close();
  await moveAna();
  await expect.poll(newerMap.getPins).toMatchObject([{ lat: 1 }]);
});

test('a socket that has not acknowledged a batch receives no other', async () => {
  const { id, ben, moveAna } = await createSharingGroup();
  await ben.emitWithAck('map.open', { conversationId: id, subscriptionId: 1 });
  expect(await captureEvents(ben, moveAna)).toEqual([]);
});

test('a removed member’s open map is emptied and receives no later fix', async () => {
  const { id, ana, ben, moveAna } = await createSharingGroup();
  const map = await openMap(ben, id);
  await ana.api.deleteMembership(id, ben.id);
  await moveAna();
  await expect.poll(map.getPins).toEqual([]);
  expect(ben.getReceivedEvents('location').flatMap(({ positions }) => positions)).toHaveLength(1);
});

test.each([
  ['sharer', 'ana', 'cy'],
  ['viewer', 'cy', 'ana'],
])('a block by the %s hides the pin until it is removed', async (_role, blocker, blocked) => {
  const group = await createSharingGroup();
  await group[blocker].api.blockUser(group[blocked].id);
  await expect.poll(group.map.getPins).toEqual([]);
  await group[blocker].api.unblockUser(group[blocked].id);
  await expect.poll(group.map.getPins).toHaveLength(1);
});

test('a rename reaches an open map', async () => {
  const { ana, map } = await createSharingGroup();
  await ana.api.patchAccount({ displayName: 'Anna' });
  await expect.poll(map.getPins).toMatchObject([{ displayName: 'Anna', lat: FIX.lat }]);
});

test('a share with no fix has no pin', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ana.api.startShare(id, { minutes: 15 });
  expect((await openMap(ben, id)).getPins()).toEqual([]);
});
