import { HOUR, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

/** Ana records a clip offline, in an app that was also launched offline. */
async function recordOfflineClip({ clockAheadMs = 0 } = {}) {
  const { ana, north, server, time, advanceTime } = await createGroupFixture();
  ana.link.cut();
  ana.clockAheadMs = clockAheadMs;
  await ana.restart();
  await ana.talk(north, 'late');
  const releasedAt = time.now();
  const getSpokenAtErrorMs = () =>
    Math.abs(Date.parse(server.listMessages(north)[0].spokenAt) - releasedAt);
  return { ana, advanceTime, getSpokenAtErrorMs };
}

test('a clip that is sent immediately has no spokenAt', async () => {
  const { ana, north, server, advanceTime } = await createGroupFixture();
  await ana.talk(north, 'live');
  await advanceTime(SECOND);
  expect(server.listMessages(north)[0].spokenAt).toBeUndefined();
});

test.each([0, HOUR, -HOUR])(
  'a clip that waited is dated at its release, with the phone clock %i ms ahead',
  async (clockAheadMs) => {
    const { ana, advanceTime, getSpokenAtErrorMs } = await recordOfflineClip({ clockAheadMs });
    await advanceTime(5 * MINUTE);
    await ana.reconnect();
    await advanceTime(SECOND);
    expect(getSpokenAtErrorMs()).toBeLessThan(SECOND);
  },
);

test('a failed clip keeps its release time through a restart and a retry', async () => {
  const { ana, advanceTime, getSpokenAtErrorMs } = await recordOfflineClip();
  await advanceTime(20 * MINUTE);
  await ana.restart();
  await ana.reconnect();
  ana.session.outbox.retryAll();
  await advanceTime(SECOND);
  expect(getSpokenAtErrorMs()).toBeLessThan(SECOND);
});
