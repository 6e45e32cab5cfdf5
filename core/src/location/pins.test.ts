import { HOUR, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { placeAt } from '../../../test/support/memory/locator';
import { grantShares } from '../../../test/support/memory/shares';
import { createGroupFixture } from '../../../test/support/memory/environment';

/** Ben's map of North, on a phone whose clock is two hours fast. Cy shares for 15 minutes. */
async function openMap() {
  const { ben, cy, north, south, server, time, advanceTime } = await createGroupFixture();
  grantShares(ben.link, server);
  ben.clockAheadMs = 2 * HOUR;
  await ben.restart();
  const board = ben.session.createPinStore(north);
  board.follow();

  const stamp = (inMs) => new Date(time.now() + inMs).toISOString();
  const share = { userId: cy, conversationId: north, expiresAt: stamp(15 * MINUTE) };
  const fix = (metres, ageMs = 0) => ({ ...share, ...placeAt(metres), updatedAt: stamp(-ageMs) });
  async function tell(event, payload) {
    server.to(ben.id)(event, payload);
    await advanceTime(SECOND);
  }
  return {
    ben,
    board,
    south,
    share,
    fix,
    tell,
    advanceTime,
    pins: () => board.state.getState().pins,
  };
}

test('a pin turns grey after 5 minutes and goes at its end, even with no network', async () => {
  const { ben, fix, tell, advanceTime, pins } = await openMap();
  await tell('location', fix(0));
  ben.link.cut();
  await advanceTime(4.9 * MINUTE);
  expect(pins()).toMatchObject([{ isStale: false }]);
  await advanceTime(10 * MINUTE);
  expect(pins()).toMatchObject([{ isStale: true }]);
  await advanceTime(5.1 * SECOND);
  expect(pins()).toEqual([]);
});

test('neither an older fix nor one from another group moves a pin', async () => {
  const { south, fix, tell, pins } = await openMap();
  await tell('location', fix(100));
  await tell('location', fix(0, MINUTE));
  await tell('location', { ...fix(200), conversationId: south });
  expect(pins()).toMatchObject([placeAt(100)]);
});

test('a fix that arrives after its share was stopped brings no pin back', async () => {
  const { share, fix, tell, pins } = await openMap();
  await tell('location', fix(0));
  await tell('location.ended', share);
  await tell('location', fix(100));
  expect(pins()).toEqual([]);
});

test('a slow list does not bring back a pin that went meanwhile', async () => {
  const { ben, board, share, fix, tell, pins } = await openMap();
  const items = [fix(0)];
  ben.link.transport.request = async () => {
    await tell('location.ended', share);
    return { status: 200, data: { items } };
  };
  await board.reload();
  expect(board.state.getState().status).toBe('live');
  expect(pins()).toEqual([]);
});

test('location.cleared removes every pin', async () => {
  const { ben, share, fix, tell, pins } = await openMap();
  await tell('location', fix(0));
  await tell('location', { ...fix(50), userId: ben.id });
  await tell('location.cleared', { conversationId: share.conversationId });
  expect(pins()).toEqual([]);
});

test('location.cleared for another conversation removes no pin', async () => {
  const { south, fix, tell, pins } = await openMap();
  await tell('location', fix(0));
  await tell('location.cleared', { conversationId: south });
  expect(pins()).toHaveLength(1);
});

test('a fix that arrives after location.cleared restores no pin', async () => {
  const { share, fix, tell, pins } = await openMap();
  await tell('location', fix(0));
  await tell('location.cleared', { conversationId: share.conversationId });
  await tell('location', fix(100));
  expect(pins()).toEqual([]);
});
