import { DAY, HOUR, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../support/memory/environment';

test('a phone call that also cuts the network is followed by every clip, in order', async () => {
  const { ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  ben.lock();
  ben.speaker.fault = 'call';
  sendClip(north, 'X');
  await advanceTime();
  ben.link.cut();
  sendClip(south, 'Y');
  await advanceTime(20 * MINUTE);
  sendClip(north, 'Z');

  ben.speaker.fault = null;
  await ben.reconnect();
  await advanceTime(5 * SECOND);
  expect([ben.speaker.getPlayedClips(), ben.notices]).toEqual([['X', 'Y', 'Z'], []]);
});

test('a late, earlier clip plays before one that a phone call has blocked', async () => {
  const { ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  ben.speaker.fault = 'call';
  ben.link.getEventDelaysMs = (_name, { conversationId }) => [
    conversationId === south ? SECOND : 0,
  ];
  sendClip(south, 'late');
  await advanceTime();
  sendClip(north, 'silent');
  await advanceTime(MINUTE);

  ben.speaker.fault = null;
  await advanceTime(10 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['late', 'silent']);
});

test('a clip interrupted in its first second resumes before a late, earlier clip', async () => {
  const { ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  ben.link.getEventDelaysMs = (_name, { conversationId }) => [
    conversationId === south ? 5 * SECOND : 0,
  ];
  sendClip(south, 'late');
  await advanceTime();
  sendClip(north, 'interrupted', 3 * SECOND);
  await advanceTime(0.7 * SECOND);
  ben.speaker.fault = 'call';
  ben.speaker.interrupt();
  await advanceTime(MINUTE);

  ben.speaker.fault = null;
  await advanceTime(10 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['interrupted', 'late']);
});

test('a clip paused before its first progress event resumes before a late, earlier clip', async () => {
  const { ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  ben.link.getEventDelaysMs = (_name, { conversationId }) => [
    conversationId === south ? 5 * SECOND : 0,
  ];
  sendClip(south, 'late');
  await advanceTime();
  sendClip(north, 'paused', 3 * SECOND);
  await advanceTime(0.2 * SECOND);
  ben.session.playback.pause();
  ben.speaker.fault = 'call';
  ben.session.playback.resume();
  await advanceTime(MINUTE);

  ben.speaker.fault = null;
  await advanceTime(10 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['paused', 'late']);
});

test('with locked auto-play off, a replay cut by a phone call does not resume while locked', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.session.settings.change({ autoPlayLocked: false });
  sendClip(north, 'X', 3 * SECOND);
  await advanceTime(4 * SECOND);
  ben.session.playback.replayLast();
  await advanceTime(SECOND);
  ben.speaker.fault = 'call';
  ben.speaker.interrupt();
  ben.lock();
  await advanceTime(MINUTE);

  ben.speaker.fault = null;
  await advanceTime(5 * SECOND);
  expect(ben.speaker.playbackSegments).toHaveLength(2);
});

test('with locked auto-play off, locking in mid-clip loses none of it', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.session.settings.change({ autoPlayLocked: false });
  sendClip(north, 'X', 10 * SECOND);
  await advanceTime(5 * SECOND);
  ben.lock();
  ben.suspend();
  await advanceTime(2 * HOUR);
  ben.disk.clearCache();
  ben.unlock();
  await advanceTime(8 * SECOND);

  expect([ben.speaker.getPlayedClips(), ben.notices]).toEqual([['X'], []]);
  expect(ben.speaker.playbackSegments[1].fromMs / SECOND).toBeCloseTo(4, 0);
});

test('a clock set back during a hold with no network does not make the clip too short', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.link.cut();
  await advanceTime(MINUTE + 10 * SECOND);
  ana.session.pushToTalk.press(north);
  await advanceTime(5 * SECOND);
  ana.clockAheadMs = -HOUR;
  ana.session.pushToTalk.release();
  await ana.reconnect();
  await advanceTime(10 * SECOND);
  expect([ana.notices, ben.speaker.getPlayedClips()]).toEqual([[], ['hello']]);
});

test('a clock set forward in mid-hold does not end the hold', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.session.pushToTalk.press(north);
  await advanceTime(SECOND);
  ana.clockAheadMs = HOUR;
  await advanceTime(12 * SECOND);
  expect(ana.microphone.isOn).toBe(true);

  ana.session.pushToTalk.release();
  await advanceTime(20 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['hello']);
});

test.each([DAY, -DAY])(
  'a locked phone whose clock moves by %i ms in mid-clip plays on',
  async (aheadMs) => {
    const { ben, north, advanceTime, sendClip } = await createGroupFixture();
    ben.lock();
    ben.freezeTimers();
    sendClip(north, 'X', 8 * SECOND);
    await advanceTime(2 * SECOND);
    ben.clockAheadMs = aheadMs;
    sendClip(north, 'Y');
    for (let second = 0; second < 10; second++) {
      await advanceTime(SECOND);
      ben.backgroundAudio.onHeartbeat();
    }
    expect(ben.speaker.playbackSegments).toHaveLength(2);
    expect([ben.speaker.getPlayedClips(), ben.notices]).toEqual([['X', 'Y'], []]);
  },
);

test('clips made before and after a restart that reset the clock keep their order', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.link.cut();
  await ana.talk(north, 'before');
  ana.clockAheadMs = -1000 * DAY;
  await ana.restart();
  await ana.talk(north, 'after');
  await ana.reconnect();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['before', 'after']);
});

test('an app killed repeatedly during startup still hears each missed clip once', async () => {
  const { ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  ben.kill();
  const expectedClips = ['W', 'X', 'Y', 'Z'];
  for (const [index, words] of expectedClips.entries()) {
    sendClip(index % 2 ? north : south, words);
    await advanceTime();
  }
  ben.disk.delayMs = () => 2;
  for (let uptimeMs = 0; uptimeMs < 200; uptimeMs += 3) {
    void ben.launch();
    await advanceTime(uptimeMs);
  }
  await advanceTime(10 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(expectedClips);
});

test('a corrupt cursor neither replays a group’s history nor loses what was missed', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'before');
  await advanceTime(MINUTE);
  ben.kill();
  const key = `farhail.${ben.id}.queue`;
  ben.disk.values.set(key, ben.disk.values.get(key).replace(north, '?'));
  sendClip(north, 'missed');
  await ben.restart();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['before', 'missed']);
});

test('a clip heard with a full disk is not played again after space is freed and the app restarts', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'X', 3 * SECOND);
  await advanceTime(SECOND);
  ben.disk.isFull = true;
  await advanceTime(MINUTE);
  ben.disk.isFull = false;
  await advanceTime(MINUTE);
  await ben.restart();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test('an unsent clip deleted with a full disk is not sent after a restart', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.link.cut();
  await ana.talk(north, 'regretted');
  ana.disk.isFull = true;
  ana.session.outbox.remove(ana.session.outbox.state.getState().items[0].clientId);
  await advanceTime();
  ana.link.restore();
  await ana.restart();
  await advanceTime(5 * SECOND);
  expect(server.listMessages(north)).toEqual([]);
});
