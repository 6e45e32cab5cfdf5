import { createClient } from '@farhail/core';
import { MINUTE, SECOND } from '@farhail/protocol';
import { createNativeDevice } from '../../mobile/services';
import { createSeededRandom } from '../support/memory/seededRandom';
import { createMemoryLink } from '../support/memory/link';
import { createMemoryServer } from '../support/memory/server';
import { grantShares } from '../support/memory/shares';
import { gps, loseSignal, walk } from './fakes/location';
import { awaitWithFakeTime, isIos, lock, os, advanceTime } from './nativeHarness';

let session;
afterEach(() => awaitWithFakeTime(session.close()));

/** A client session on the native adapters. */
async function signInClient() {
  const server = createMemoryServer(os.time, createSeededRandom(1));
  const group = server.insertGroup('Fleet North', [server.getOrCreateUser('Ana')]);
  const link = createMemoryLink(server);
  const client = createClient(createNativeDevice(), link.transport);
  await awaitWithFakeTime(client.start());
  await awaitWithFakeTime(client.signIn('Ana@example.com', '000000'));
  session = client.state.getState().session;
  return {
    ...grantShares(link, server),
    share: () => awaitWithFakeTime(session.sharing.start(group, 15)),
    shares: () => session.sharing.state.getState().shares,
  };
}

test('a locked phone at rest reports each minute on frozen timers, and stops at 15 minutes', async () => {
  const { share, getSentFixes } = await signInClient();
  await share();
  lock({ freezeTimers: true });
  for (let ms = 0; ms < 16 * MINUTE; ms += 5 * SECOND) {
    walk(0);
    await advanceTime(5 * SECOND);
  }
  expect(getSentFixes()).toHaveLength(15);
  expect(gps().tasks.size).toBe(0);
});

test('a fix keeps its age, and an error or a meaningless position sends nothing', async () => {
  const { share, getSentFixes } = await signInClient();
  await share();
  await loseSignal();
  walk(0, { accuracy: -1 });
  walk(0, { ageMs: 30 * SECOND });
  expect(getSentFixes()).toMatchObject([
    { payload: { lat: 47, lng: 11, accuracyM: 5, ageMs: 30 * SECOND } },
  ]);
});

test('a refused prompt starts no share, and Android may ask once more', async () => {
  const { share, shares } = await signInClient();
  os.allowsPrompts = false;
  await share();
  expect(shares()).toEqual([]);
  expect(session.locationTracker.state.getState().permission).toBe(
    isIos ? 'denied' : 'undetermined',
  );
});

test('with location switched off, sharing and locating both say so', async () => {
  const { share, shares } = await signInClient();
  gps().isOn = false;
  await expect(share()).rejects.toThrow('Check that location is on');
  await expect(awaitWithFakeTime(session.locationTracker.locate())).rejects.toThrow(
    'Check that location is on',
  );
  expect(shares()).toEqual([]);

  gps().isOn = true;
  expect(await awaitWithFakeTime(session.locationTracker.locate())).toMatchObject({
    lat: 47,
    lng: 11,
  });
});

test('an open map follows the phone, and one closed at once leaves nothing running', async () => {
  gps().granted = true;
  await signInClient();
  const closeMap = createNativeDevice().locator.watch();
  await advanceTime();
  walk(0);
  expect(session.locationTracker.state.getState().fix).toMatchObject({ lat: 47, lng: 11 });

  closeMap();
  createNativeDevice().locator.watch()();
  await advanceTime();
  expect(gps().watches.size).toBe(0);
});
