import { MINUTE, SECOND } from '@farhail/protocol';
import { expect, test, vi } from 'vitest';
import { delayReply } from '../../../test/support/memory/delayReply';
import { createGroupFixture } from '../../../test/support/memory/environment';
import {
  countSyncRequests,
  dropEvents,
  failSyncRequests,
  SYNC_ROUTE,
} from '../../../test/support/memory/syncHelpers';

test('a failed sync is retried until it succeeds', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.link.cut();
  sendClip(north, 'X');
  failSyncRequests(ben, 2);
  await ben.reconnect();
  await advanceTime(MINUTE);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
  expect(countSyncRequests(ben)).toBe(3);
});

test('retries back off', async () => {
  const { ben, advanceTime } = await createGroupFixture();
  failSyncRequests(ben);
  await ben.reconnect();
  await advanceTime((2 + 4 + 8 + 16) * SECOND);
  expect(countSyncRequests(ben)).toBe(5);
});

test('a live clip that follows its cursor plays at once after a failure', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  failSyncRequests(ben);
  server.createEmitter(ben.id)('resync');
  sendClip(north, 'live');
  await advanceTime();
  expect(ben.speaker.getPlayingClips()).toEqual(['live']);
});

test('a live clip does not wait for a retry that is in flight', async () => {
  const { ben, north, advanceTime, sendClip, time } = await createGroupFixture();
  failSyncRequests(ben, 1);
  await ben.reconnect();
  delayReply(ben, SYNC_ROUTE, time, MINUTE);
  await advanceTime(2 * SECOND);
  sendClip(north, 'live');
  await advanceTime();
  expect(ben.speaker.getPlayingClips()).toEqual(['live']);
});

/** Ben reconnects after missing a clip, and his next `failureCount` sync requests fail. */
async function reconnectWithGap(failureCount) {
  const fixture = await createGroupFixture();
  const { ben, north, sendClip } = fixture;
  ben.link.cut();
  sendClip(north, 'missed');
  failSyncRequests(ben, failureCount);
  await ben.reconnect();
  return fixture;
}

test('a live clip behind a gap shortens a long backoff', async () => {
  const { ben, north, advanceTime, sendClip } = await reconnectWithGap(6);
  await advanceTime(65 * SECOND);
  sendClip(north, 'live');
  await advanceTime(11 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['missed', 'live']);
});

test('a live clip behind a gap does not extend a short backoff', async () => {
  const { ben, north, advanceTime, sendClip } = await reconnectWithGap(1);
  sendClip(north, 'live');
  await advanceTime(2 * SECOND);
  expect(countSyncRequests(ben)).toBe(2);
});

test('a gap after `earliestRetryTime` passes no negative delay to the clock', async () => {
  const { north, advanceTime, sendClip, time } = await reconnectWithGap(6);
  await advanceTime(80 * SECOND);
  const setTimerSpy = vi.spyOn(time, 'setTimer');
  sendClip(north, 'live');
  await advanceTime(SECOND);
  const delaysMs = setTimerSpy.mock.calls.map(([delayMs]) => delayMs);
  expect(Math.min(...delaysMs)).toBe(0);
});

test('live messages behind a gap do not cause a request each', async () => {
  const { ben, cy, advanceTime, server } = await createGroupFixture();
  failSyncRequests(ben);
  dropEvents(ben, 'conversation');
  const east = server.insertGroup('East', [cy, ben.id]);
  for (let count = 0; count < 60; count++) {
    server.storeMessage(east, cy, { body: 'Hi' });
    await advanceTime(SECOND);
  }
  expect(countSyncRequests(ben)).toBeGreaterThan(6);
  expect(countSyncRequests(ben)).toBeLessThan(15);
});

test('a disconnect cancels the scheduled retry', async () => {
  const { ben, advanceTime } = await createGroupFixture();
  failSyncRequests(ben);
  await ben.reconnect();
  ben.link.cut();
  await advanceTime(MINUTE);
  expect(countSyncRequests(ben)).toBe(1);
});

test('a request aborted by a newer sync does not count as a failure', async () => {
  const { ben, advanceTime, server } = await createGroupFixture();
  server.createEmitter(ben.id)('resync');
  server.createEmitter(ben.id)('resync');
  await advanceTime(MINUTE);
  expect(countSyncRequests(ben)).toBe(2);
});

test('an unexpected error in a sync is logged as an error', async () => {
  const { ben } = await createGroupFixture();
  ben.link.transport.request = async () => ({ status: 200, data: {} });
  await ben.reconnect();
  expect(ben.logEntries).toContainEqual({
    level: 'error',
    message: 'Sync request failed',
    context: { error: expect.any(TypeError), attemptCount: 1 },
  });
});

test('a request error in a sync is logged as a warning', async () => {
  const { ben } = await createGroupFixture();
  failSyncRequests(ben);
  await ben.reconnect();
  expect(ben.logEntries).toContainEqual(
    expect.objectContaining({ level: 'warn', message: 'Sync request failed' }),
  );
});
