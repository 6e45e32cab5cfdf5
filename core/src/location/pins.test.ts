import { ApiError, HOUR, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test, vi } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { createPinEmitter } from '../../../test/support/memory/shares';

/** Ben's map of North, on a phone whose clock is two hours fast. Cy shares for 15 minutes. */
async function openMap() {
  const { ben, north, time, advanceTime } = await createGroupFixture();
  const acknowledge = vi.fn();
  const emitBatch = createPinEmitter(ben.link, acknowledge);
  ben.clockAheadMs = 2 * HOUR;
  await ben.restart();
  const pinStore = ben.session.createPinStore(north);
  const unsubscribe = pinStore.subscribe();
  await advanceTime();

  const nowSeconds = time.now() / SECOND;
  const createPinRows = (pinId, name) => ({
    details: [[pinId, name, name, null, nowSeconds + 15 * 60]],
    positions: [[pinId, 47, 11, 5, nowSeconds]],
  });
  emitBatch(createPinRows(0, 'Cy'));

  const getPins = () => pinStore.state.getState().pins;
  return {
    ben,
    pinStore,
    unsubscribe,
    acknowledge,
    emitBatch,
    createPinRows,
    nowSeconds,
    advanceTime,
    getPins,
    getNames: () => getPins().map(({ displayName }) => displayName),
    getMapEvents: () =>
      ben.link.emitted.map(({ name }) => name).filter((name) => name.startsWith('map.')),
  };
}

test('a pin turns stale after 5 minutes and is removed at expiry, even offline', async () => {
  const { ben, advanceTime, getPins } = await openMap();
  ben.link.cut();
  await advanceTime(4.9 * MINUTE);
  expect(getPins()).toMatchObject([{ isStale: false }]);
  await advanceTime(10 * MINUTE);
  expect(getPins()).toMatchObject([{ isStale: true }]);
  await advanceTime(7 * SECOND);
  expect(getPins()).toEqual([]);
});

test('acknowledges a batch', async () => {
  const { acknowledge } = await openMap();
  expect(acknowledge).toHaveBeenCalledOnce();
});

test('moves a pin by its id', async () => {
  const { emitBatch, nowSeconds, getPins } = await openMap();
  emitBatch({ positions: [[0, 48, 12, 9, nowSeconds]] });
  expect(getPins()).toMatchObject([{ displayName: 'Cy', lat: 48, lng: 12, accuracyM: 9 }]);
});

test('removes a pin by its id', async () => {
  const { emitBatch, getPins } = await openMap();
  emitBatch({ removed: [0] });
  expect(getPins()).toEqual([]);
});

test('ignores a batch of another subscription', async () => {
  const { emitBatch, createPinRows, getNames } = await openMap();
  emitBatch({ ...createPinRows(1, 'Di'), subscriptionId: -1 });
  expect(getNames()).toEqual(['Cy']);
});

test('closes the subscription when the map is left', async () => {
  const { unsubscribe, getMapEvents } = await openMap();
  unsubscribe();
  expect(getMapEvents()).toEqual(['map.open', 'map.close']);
});

test('has no subscription while the phone is locked, even after a reconnect', async () => {
  const { ben, getMapEvents } = await openMap();
  ben.lock();
  await ben.reconnect();
  expect(getMapEvents()).toEqual(['map.open', 'map.close']);
});

test('subscribes again when the phone is unlocked', async () => {
  const { ben, getMapEvents } = await openMap();
  ben.lock();
  ben.unlock();
  expect(getMapEvents()).toEqual(['map.open', 'map.close', 'map.open']);
});

test('after a reconnect, keeps the old pins until the new list is complete', async () => {
  const { ben, emitBatch, createPinRows, getNames } = await openMap();
  await ben.reconnect();
  emitBatch({ ...createPinRows(0, 'Di'), isComplete: false });
  expect(getNames()).toEqual(['Di', 'Cy']);
  emitBatch(createPinRows(1, 'Ed'));
  expect(getNames()).toEqual(['Di', 'Ed']);
});

test('reports a failure while offline', async () => {
  const { ben, pinStore, advanceTime } = await openMap();
  ben.link.cut();
  await advanceTime();
  expect(pinStore.state.getState().status).toBe('failed');
});

test('reports a failure when map.open is rejected', async () => {
  const { ben, pinStore, advanceTime } = await openMap();
  ben.link.getInjectedError = () => new ApiError('unavailable', 'Try again.');
  await Promise.all([pinStore.reload(), advanceTime()]);
  expect(pinStore.state.getState().status).toBe('failed');
});
