import { HOUR, MINUTE, ApiError, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createFakeLocator, createPosition } from '../../../test/support/memory/locator';
import { grantShares } from '../../../test/support/memory/shares';
import { createGroupFixture } from '../../../test/support/memory/environment';

async function createSharer() {
  const fixture = await createGroupFixture();
  const gps = createFakeLocator();
  const phone = await fixture.createTestClient('Cy', { locator: gps.locator });
  const share = (id = fixture.north, minutes = 15) => phone.session.sharing.start(id, minutes);
  return { ...fixture, ...grantShares(phone.link, fixture.server), gps, phone, share };
}

test.each([
  ['driving', 10, [0, 15, 30, 45, 60, 75, 90, 105, 120]],
  ['strolling 20 m in 41 s', 0.49, [0, 41, 82, 123]],
  ['resting', 0, [0, 60, 120]],
])(
  'a phone that is %s reports at its interval, given a fix each second',
  async (_, speed, seconds) => {
    const { gps, share, advanceTime, time, getSentFixes } = await createSharer();
    await share();
    const start = time.now();
    for (let second = 0; second < 130; second++) {
      gps.emitFix(second * speed);
      await advanceTime(SECOND);
    }
    expect(getSentFixes().map(({ at }) => (at - start) / SECOND)).toEqual(seconds);
  },
);

test('a move within the interval is sent at the end of it, with its true age', async () => {
  const { gps, share, advanceTime, getSentFixes } = await createSharer();
  await share();
  gps.emitFix(0);
  await advanceTime(5 * SECOND);
  gps.emitFix(100);
  gps.emitFix(50, 2 * SECOND);
  await advanceTime(2 * MINUTE);
  expect(getSentFixes().map(({ payload }) => payload)).toMatchObject([
    { ...createPosition(0), ageMs: 0 },
    { ...createPosition(100), ageMs: 10 * SECOND },
  ]);
});

test('where the phone was before the share began is never sent', async () => {
  const { gps, share, advanceTime, getSentFixes } = await createSharer();
  await share();
  gps.emitFix(0, HOUR);
  await advanceTime(2 * MINUTE);
  expect(getSentFixes()).toEqual([]);
});

test('the task runs until the last share ends, by the server’s clock', async () => {
  const { gps, phone, share, south, advanceTime } = await createSharer();
  await share();
  await share(south, 60);
  await advanceTime();
  phone.clockAheadMs = -3 * HOUR;
  await phone.restart();
  await advanceTime(59 * MINUTE);
  expect(phone.session.sharing.state.getState().shares).toMatchObject([{ conversationId: south }]);
  expect(gps.hasTask).toBe(true);
  await advanceTime(MINUTE);
  expect(gps.hasTask).toBe(false);
});

test.each([
  ['share_ended', false],
  ['not_a_member', false],
  ['not_found', false],
  ['read_only', false],
  ['unavailable', true],
])('after a fix is rejected with %s, the task keeps running: %s', async (code, expectedHasTask) => {
  const { gps, phone, share, advanceTime, getSentFixes } = await createSharer();
  await share();
  phone.link.getInjectedError = () => new ApiError(code, 'No.');
  gps.emitFix(0);
  await advanceTime(20 * SECOND);
  expect(gps.hasTask).toBe(expectedHasTask);
  expect(getSentFixes()).toHaveLength(expectedHasTask ? 2 : 1);
});

test('location.cleared stops the location task', async () => {
  const { gps, phone, share, server, shareServer, north, advanceTime } = await createSharer();
  await share();
  shareServer.shares.clear();
  server.createEmitter(phone.id)('location.cleared', { conversationId: north });
  await advanceTime(SECOND);
  expect(gps.hasTask).toBe(false);
});

test('location.cleared notifies the user only where they were sharing', async () => {
  const { phone, share, server, north, south, advanceTime } = await createSharer();
  await share(north);
  for (const conversationId of [north, south])
    server.createEmitter(phone.id)('location.cleared', { conversationId });
  await advanceTime(SECOND);
  expect(phone.notices).toMatchObject([{ kind: 'shareCleared', conversation: { id: north } }]);
});

test('a share that expired while the app was not running stops its task at the next launch', async () => {
  const { gps, phone, share, advanceTime } = await createSharer();
  await share();
  await advanceTime();
  phone.kill();
  await advanceTime(16 * MINUTE);
  expect(gps.hasTask).toBe(true);
  phone.link.cut();
  await phone.restart();
  expect(gps.hasTask).toBe(false);
});

test('revoking the permission ends the share, and no new one starts', async () => {
  const { gps, phone, share, advanceTime } = await createSharer();
  await share();
  phone.lock();
  gps.permission = 'denied';
  phone.unlock();
  await advanceTime();
  await share();
  expect(gps.hasTask).toBe(false);
  expect(phone.session.sharing.state.getState()).toMatchObject({
    shares: [],
    starting: [],
    stopping: [],
  });
  await expect(phone.session.locationTracker.locate()).rejects.toThrow('Location is blocked');
});

test('a phone that finds no position says so', async () => {
  const { phone, advanceTime } = await createSharer();
  await Promise.all([
    expect(phone.session.locationTracker.locate()).rejects.toThrow('can’t tell where you are'),
    advanceTime(MINUTE),
  ]);
});

test('a share counts as located only until its last accepted fix is stale', async () => {
  const { gps, phone, share, north, advanceTime } = await createSharer();
  await share();
  gps.emitFix(0);
  await advanceTime(4.9 * MINUTE);
  expect(phone.session.sharing.state.getState().located).toEqual([north]);
  await advanceTime(0.2 * MINUTE);
  expect(phone.session.sharing.state.getState().located).toEqual([]);
});

test('a share stopped during its start request sends no fix', async () => {
  const { gps, phone, share, north, shareServer, advanceTime, getSentFixes } = await createSharer();
  shareServer.startDelayMs = 4 * SECOND;
  gps.emitFix(0);
  void share();
  await advanceTime(SECOND);
  phone.session.sharing.stop(north);
  await advanceTime(MINUTE);
  expect(getSentFixes()).toEqual([]);
});

test('a share whose start response was lost is stopped on the server', async () => {
  const { phone, server, north, shareServer, advanceTime } = await createSharer();
  await phone.session.api.startShare(north, { minutes: 480 });
  server.createEmitter(phone.id)('location.started', { conversationId: north });
  await advanceTime(SECOND);
  expect(shareServer.shares.size).toBe(0);
});

test('a change of duration whose response was lost is taken from the server', async () => {
  const { phone, share, north, advanceTime } = await createSharer();
  await share(north, 15);
  await phone.session.api.startShare(north, { minutes: 480 });
  await phone.reconnect();
  await advanceTime(SECOND);
  expect(phone.session.sharing.state.getState().shares).toMatchObject([{ minutes: 480 }]);
});
