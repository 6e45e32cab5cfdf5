import { DAY, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { delayEvents } from '../../../test/support/memory/syncHelpers';

const getConnectionStatus = (phone) => phone.session.connection.state.getState().status;

test('an idle socket that receives pings stays open', async () => {
  const { ben, advanceTime } = await createGroupFixture();
  await advanceTime(10 * MINUTE);
  expect([getConnectionStatus(ben), ben.link.connectAttemptTimes.length]).toEqual(['online', 1]);
});

test('a connection that drops every packet is detected within 30 s, and missed clips arrive once', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.link.silence();
  ['X', 'Y'].forEach((words) => sendClip(north, words));
  await advanceTime(30 * SECOND);
  expect(getConnectionStatus(ben)).toBe('offline');

  ben.link.restore();
  await advanceTime(MINUTE);
  expect([getConnectionStatus(ben), ben.speaker.getPlayedClips()]).toEqual(['online', ['X', 'Y']]);
});

test('clients reconnect after about 2, 4, 8 … 60 s, with jitter', async () => {
  const { ana, ben, advanceTime, time } = await createGroupFixture();
  for (const { link } of [ana, ben]) {
    link.connectAttemptTimes = [time.now()];
    link.cut();
  }
  await advanceTime(3.1 * MINUTE);

  const { connectAttemptTimes } = ben.link;
  [2, 4, 8, 16, 32, 60, 60].forEach((seconds, index) =>
    expect(
      (connectAttemptTimes[index + 1] - connectAttemptTimes[index]) / (seconds * SECOND),
    ).toBeCloseTo(0.95, 1),
  );
  expect(ana.link.connectAttemptTimes).not.toEqual(connectAttemptTimes);
});

test.each([
  ['the network returns', 'noticeNetworkChange'],
  ['the app enters the foreground', 'unlock'],
])('at the longest backoff, socket and outbox retry at once when %s', async (_, triggerName) => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.link.cut();
  await ana.talk(north, 'waiting');
  ana.lock();
  await advanceTime(2.5 * MINUTE);
  ana.link.restore();
  ana[triggerName]();
  await advanceTime();
  expect([getConnectionStatus(ana), server.listMessages(north).length]).toEqual(['online', 1]);
});

test('pressing the talk button reconnects without waiting for the backoff', async () => {
  const { ana, north, advanceTime } = await createGroupFixture();
  ana.link.cut();
  await advanceTime(2.5 * MINUTE);
  ana.link.restore();

  ana.session.pushToTalk.press(north);
  await advanceTime();

  expect(ana.session.connection.isOnline()).toBe(true);
});

test('pressing the talk button keeps an open socket', async () => {
  const { ana, north } = await createGroupFixture();
  await ana.talk(north, 'hello');
  expect(ana.link.connectAttemptTimes).toHaveLength(1);
});

test('a change of network replaces the stale socket at once, with no warning', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  const statuses = [];
  ben.session.connection.state.subscribe(({ status }) => statuses.push(status));
  ben.link.silence();
  sendClip(north, 'X');
  await ben.reconnect();
  await advanceTime(SECOND);
  expect([statuses, ben.speaker.getPlayedClips()]).toEqual([['connecting', 'online'], ['X']]);
});

test('a clip that arrives before `welcome` gets its receipt', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  delayEvents(ben, SECOND, 'welcome');
  await ben.reconnect();
  const clip = sendClip(north, 'X');
  await advanceTime(SECOND);

  const receipts = ben.link.emitted.filter(({ name }) => name === 'received');
  expect(receipts).toMatchObject([{ payload: { messageId: clip.id } }]);
});

test('an account change that arrives before `welcome` is not reverted by it', async () => {
  const { ben, server, advanceTime } = await createGroupFixture();
  delayEvents(ben, SECOND, 'welcome');
  await ben.reconnect();
  server.createEmitter(ben.id)('account', { ...server.accounts.get(ben.id), displayName: 'Benny' });
  await advanceTime(SECOND);

  expect(ben.session.profile.state.getState().displayName).toBe('Benny');
});

test.each([3 * DAY, -3 * DAY])(
  'a phone whose clock is %i ms off uses the server’s time',
  async (aheadMs) => {
    const { ana, ben, north, advanceTime, sendClip, time } = await createGroupFixture();
    ben.clockAheadMs = aheadMs;
    await ben.restart();
    expect(Math.abs(ben.session.scheduler.serverNow() - time.now())).toBeLessThan(SECOND);

    sendClip(north, 'X', 6000);
    await ben.talk(north, 'Y');
    await advanceTime(10 * SECOND);
    expect([ben.speaker.getPlayedClips(), ana.speaker.getPlayedClips()]).toEqual([
      ['X'],
      ['X', 'Y'],
    ]);
  },
);

test.each([3 * DAY, -3 * DAY])(
  'a clock moved by %i ms while the app runs does not misdate anything',
  async (aheadMs) => {
    const { ben, advanceTime, time } = await createGroupFixture();
    ben.clockAheadMs = aheadMs;
    await advanceTime(15 * SECOND);
    expect(Math.abs(ben.session.scheduler.serverNow() - time.now())).toBeLessThan(15 * SECOND);
    expect(getConnectionStatus(ben)).toBe('online');
  },
);
