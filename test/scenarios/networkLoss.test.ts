import { MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../support/memory/environment';

test('opening the app after a tunnel does not wait for the try that went into it', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.lock();
  ben.link.silence();
  sendClip(north, 'X');
  await advanceTime(5 * MINUTE);
  const tries = ben.link.dialledAt.length;
  while (ben.link.dialledAt.length === tries) await advanceTime(SECOND);

  ben.link.restore();
  ben.unlock();
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test('an app opened just before the end of a long tunnel is back within seconds of it', async () => {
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

test('a link that drops every few seconds doubles and reorders nothing, either way', async () => {
  const { ana, ben, north, south, advanceTime } = await createGroupFixture();
  const said = Array.from({ length: 12 }, (_, index) => `clip ${index}`);
  for (const { link } of [ana, ben]) link.latencyMs = () => 150;
  for (const [index, words] of said.entries()) {
    await ana.talk(index % 2 ? north : south, words, index % 3 ? 600 : 5 * SECOND);
    await advanceTime(70 * index);
    for (const phone of [ana, ben]) phone.link.cut();
    for (const phone of [ana, ben]) await phone.reconnect();
  }
  await advanceTime(MINUTE);
  expect(ben.speaker.getPlayedClips()).toEqual(said);
});

test('a clip begun as the network returns does not overtake those made in the tunnel', async () => {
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

test('a clip that failed only because its ack was lost clears itself, unrepeated', async () => {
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

test('a group muted on the other phone during a tunnel stays silent after it', async () => {
  const { ben, awaitWithFakeTime, north, south, advanceTime, createTestClient, sendClip } =
    await createGroupFixture();
  const tablet = await createTestClient('Ben');
  ben.link.cut();
  sendClip(north, 'chatter');
  sendClip(south, 'wanted');
  await awaitWithFakeTime(tablet.session.memberships.setMuted(north, true));
  await ben.reconnect();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.playbackSegments.map(({ words }) => words)).toEqual(['wanted']);
});

test.each([
  ['is removed', ({ server, north, ben }) => server.expel(north, ben.id)],
  ['blocks the talker', ({ server, ben, cy }) => server.setBlocked(ben.id, [cy])],
])('a replay ends when the listener %s', async (_, change) => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, sendClip } = fixture;
  sendClip(north, 'X', 3 * SECOND);
  await advanceTime(4 * SECOND);
  ben.session.playback.replayLast();
  await advanceTime();
  expect(ben.speaker.sounding()).toEqual(['X']);
  change(fixture);
  await advanceTime();
  expect(ben.speaker.sounding()).toEqual([]);
});
