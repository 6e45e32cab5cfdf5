import { MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createTestEnvironment } from '../../../test/support/memory/environment';
import { createFakeLocator, createPosition } from '../../../test/support/memory/locator';

/** A phone that has just had a fix with 5 m accuracy. */
async function createLocatedClient() {
  const { createTestClient, advanceTime } = createTestEnvironment();
  const gps = createFakeLocator();
  const { session } = await createTestClient('Ana', { locator: gps.locator });
  gps.emitFix(0);
  return { gps, advanceTime, getFix: () => session.locationTracker.state.getState().fix };
}

test('ignores a rough fix that follows a recent precise one', async () => {
  const { gps, advanceTime, getFix } = await createLocatedClient();
  await advanceTime(20 * SECOND);
  gps.emitRoughFix(2000);
  expect(getFix()).toMatchObject(createPosition(0));
});

test('accepts a rough fix once the precise one is 2 minutes old', async () => {
  const { gps, advanceTime, getFix } = await createLocatedClient();
  await advanceTime(2 * MINUTE);
  gps.emitRoughFix(2000);
  expect(getFix()).toMatchObject({ lat: createPosition(2000).lat, accuracyM: 3000 });
});

test('accepts a precise fix directly after a rough one', async () => {
  const { gps, advanceTime, getFix } = await createLocatedClient();
  await advanceTime(2 * MINUTE);
  gps.emitRoughFix(2000);
  gps.emitFix(50);
  expect(getFix()).toMatchObject(createPosition(50));
});
