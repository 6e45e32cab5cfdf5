import { MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../support/memory/environment';

test('opening the app after an outage does not wait for a stalled connection attempt', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.lock();
  ben.link.silence();
  sendClip(north, 'X');
  await advanceTime(5 * MINUTE);
  const attemptCount = ben.link.connectAttemptTimes.length;
  while (ben.link.connectAttemptTimes.length === attemptCount) await advanceTime(SECOND);

  ben.link.restore();
  ben.unlock();
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test('an app opened just before the end of a long outage reconnects within seconds', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.lock();
  ben.link.cut();
  sendClip(north, 'X');
  await advanceTime(5 * MINUTE);
  ben.unlock();
  await advanceTime(SECOND);
  ben.link.restore();
  await advanceTime(3 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test('a link that drops every few seconds duplicates and reorders nothing, in either direction', async () => {
  const { ana, ben, north, south, advanceTime } = await createGroupFixture();
  const expectedClips = Array.from({ length: 12 }, (_, index) => `clip ${index}`);
  for (const { link } of [ana, ben]) link.latencyMs = () => 150;
  for (const [index, words] of expectedClips.entries()) {
    await ana.talk(index % 2 ? north : south, words, index % 3 ? 600 : 5 * SECOND);
    await advanceTime(70 * index);
    for (const phone of [ana, ben]) phone.link.cut();
    for (const phone of [ana, ben]) await phone.reconnect();
  }
  await advanceTime(MINUTE);
  expect(ben.speaker.getPlayedClips()).toEqual(expectedClips);
});

test('a clip begun as the network returns does not overtake those recorded offline', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.link.cut();
  await ana.talk(north, 'long', 20 * SECOND);
  await ana.talk(north, 'short');
  ana.link.bytesPerMs = 10;
  await ana.reconnect();
  await ana.talk(north, 'out');
  await advanceTime(MINUTE);
  expect(ben.speaker.getPlayedClips()).toEqual(['long', 'short', 'out']);
});

test('a clip that failed only because its ack was lost leaves the outbox without a duplicate', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.link.getEventDelaysMs = () => [];
  await ana.talk(north, 'over');
  ana.link.cut();
  await advanceTime(11 * MINUTE);
  expect(ana.session.outbox.state.getState().items[0].failure).not.toBeNull();

  ana.link.getEventDelaysMs = () => [0];
  await ana.reconnect();
  expect([ana.session.outbox.state.getState().items, ben.speaker.getPlayedClips()]).toEqual([
    [],
    ['over'],
  ]);
});

test('two phones of one person talk at once, and each clip is heard once, by the others only', async () => {
  const { ana, ben, north, advanceTime, createTestClient } = await createGroupFixture();
  const phones = { phone: ana, tablet: await createTestClient('Ana') };
  for (const [words, { microphone, session }] of Object.entries(phones)) {
    microphone.words = words;
    session.pushToTalk.press(north);
  }
  await advanceTime(SECOND);
  ana.link.cut();
  Object.values(phones).forEach(({ session }) => session.pushToTalk.release());
  await advanceTime();
  await ana.reconnect();
  await advanceTime(5 * SECOND);

  expect(ben.speaker.getPlayedClips()).toEqual(['tablet', 'phone']);
  expect(Object.values(phones).flatMap(({ speaker }) => speaker.playbackSegments)).toEqual([]);
});

test('a group muted on the other phone during an outage stays silent after it', async () => {
  const { ben, awaitWithFakeTime, north, south, advanceTime, createTestClient, sendClip } =
    await createGroupFixture();
  const tablet = await createTestClient('Ben');
  ben.link.cut();
  sendClip(north, 'chatter');
  sendClip(south, 'expected');
  await awaitWithFakeTime(tablet.session.memberships.setMuted(north, true));
  await ben.reconnect();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.playbackSegments.map(({ words }) => words)).toEqual(['expected']);
});

test.each([
  ['is removed', ({ server, north, ben }) => server.removeMembership(north, ben.id)],
  ['blocks the talker', ({ server, ben, cy }) => server.setBlocked(ben.id, [cy])],
])('a replay ends when the listener %s', async (_, change) => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, sendClip } = fixture;
  sendClip(north, 'X', 3 * SECOND);
  await advanceTime(4 * SECOND);
  ben.session.playback.replayLast();
  await advanceTime();
  expect(ben.speaker.getPlayingClips()).toEqual(['X']);
  change(fixture);
  await advanceTime();
  expect(ben.speaker.getPlayingClips()).toEqual([]);
});
