import { DAY, HOUR, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createCrew } from '../support/memory/world';

test('a phone call that takes the network too is followed by every clip, in order', async () => {
  const { ben, north, south, pass, say } = await createCrew();
  ben.lock();
  ben.speaker.fault = 'call';
  say(north, 'X');
  await pass();
  ben.link.cut();
  say(south, 'Y');
  await pass(20 * MINUTE);
  say(north, 'Z');

  ben.speaker.fault = null;
  await ben.reconnect();
  await pass(5 * SECOND);
  expect([ben.speaker.heard(), ben.notes]).toEqual([['X', 'Y', 'Z'], []]);
});

test('a late, earlier clip goes ahead of one that a phone call has kept silent', async () => {
  const { ben, north, south, pass, say } = await createCrew();
  ben.speaker.fault = 'call';
  ben.link.copiesOf = (_name, { conversationId }) => [conversationId === south ? SECOND : 0];
  say(south, 'late');
  await pass();
  say(north, 'silent');
  await pass(MINUTE);

  ben.speaker.fault = null;
  await pass(10 * SECOND);
  expect(ben.speaker.heard()).toEqual(['late', 'silent']);
});

test('a clip interrupted in its first second resumes before a late, earlier clip', async () => {
  const { ben, north, south, pass, say } = await createCrew();
  ben.link.copiesOf = (_name, { conversationId }) => [conversationId === south ? 5 * SECOND : 0];
  say(south, 'late');
  await pass();
  say(north, 'interrupted', 3 * SECOND);
  await pass(0.7 * SECOND);
  ben.speaker.fault = 'call';
  ben.speaker.interrupt();
  await pass(MINUTE);

  ben.speaker.fault = null;
  await pass(10 * SECOND);
  expect(ben.speaker.heard()).toEqual(['interrupted', 'late']);
});

test('a clip paused before its first progress event resumes before a late, earlier clip', async () => {
  const { ben, north, south, pass, say } = await createCrew();
  ben.link.copiesOf = (_name, { conversationId }) => [conversationId === south ? 5 * SECOND : 0];
  say(south, 'late');
  await pass();
  say(north, 'paused', 3 * SECOND);
  await pass(0.2 * SECOND);
  ben.radio.playback.pause();
  ben.speaker.fault = 'call';
  ben.radio.playback.resume();
  await pass(MINUTE);

  ben.speaker.fault = null;
  await pass(10 * SECOND);
  expect(ben.speaker.heard()).toEqual(['paused', 'late']);
});

test('with locked auto-play off, a replay cut by a phone call does not sound from the pocket', async () => {
  const { ben, north, pass, say } = await createCrew();
  ben.radio.settings.change({ autoPlayLocked: false });
  say(north, 'X', 3 * SECOND);
  await pass(4 * SECOND);
  ben.radio.playback.replayLast();
  await pass(SECOND);
  ben.speaker.fault = 'call';
  ben.speaker.interrupt();
  ben.lock();
  await pass(MINUTE);

  ben.speaker.fault = null;
  await pass(5 * SECOND);
  expect(ben.speaker.stretches).toHaveLength(2);
});

test('with locked auto-play off, locking in mid-clip loses none of it', async () => {
  const { ben, north, pass, say } = await createCrew();
  ben.radio.settings.change({ autoPlayLocked: false });
  say(north, 'X', 10 * SECOND);
  await pass(5 * SECOND);
  ben.lock();
  ben.suspend();
  await pass(2 * HOUR);
  ben.disk.emptyCache();
  ben.unlock();
  await pass(8 * SECOND);

  expect([ben.speaker.heard(), ben.notes]).toEqual([['X'], []]);
  expect(ben.speaker.stretches[1].fromMs / SECOND).toBeCloseTo(4, 0);
});

test('a clock set back during a hold with no network does not make the clip too short', async () => {
  const { ana, ben, north, pass } = await createCrew();
  ana.link.cut();
  await pass(MINUTE + 10 * SECOND);
  ana.radio.hold.press(north);
  await pass(5 * SECOND);
  ana.clockAheadMs = -HOUR;
  ana.radio.hold.release();
  await ana.reconnect();
  await pass(10 * SECOND);
  expect([ana.notes, ben.speaker.heard()]).toEqual([[], ['hello']]);
});

test('a clock set forward in mid-hold does not end the hold', async () => {
  const { ana, ben, north, pass } = await createCrew();
  ana.radio.hold.press(north);
  await pass(SECOND);
  ana.clockAheadMs = HOUR;
  await pass(12 * SECOND);
  expect(ana.microphone.isOn).toBe(true);

  ana.radio.hold.release();
  await pass(20 * SECOND);
  expect(ben.speaker.heard()).toEqual(['hello']);
});

test.each([DAY, -DAY])(
  'a locked phone whose clock moves by %i ms in mid-clip plays on',
  async (aheadMs) => {
    const { ben, north, pass, say } = await createCrew();
    ben.lock();
    ben.freezeTimers();
    say(north, 'X', 8 * SECOND);
    await pass(2 * SECOND);
    ben.clockAheadMs = aheadMs;
    say(north, 'Y');
    for (let second = 0; second < 10; second++) {
      await pass(SECOND);
      ben.standby.onPulse();
    }
    expect(ben.speaker.stretches).toHaveLength(2);
    expect([ben.speaker.heard(), ben.notes]).toEqual([['X', 'Y'], []]);
  },
);

test('clips made before and after a restart that reset the clock keep their order', async () => {
  const { ana, ben, north, pass } = await createCrew();
  ana.link.cut();
  await ana.talk(north, 'before');
  ana.clockAheadMs = -1000 * DAY;
  await ana.restart();
  await ana.talk(north, 'after');
  await ana.reconnect();
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['before', 'after']);
});

test('an app killed again and again as it starts still hears each missed clip once', async () => {
  const { ben, north, south, pass, say } = await createCrew();
  ben.kill();
  const said = ['W', 'X', 'Y', 'Z'];
  for (const [index, words] of said.entries()) {
    say(index % 2 ? north : south, words);
    await pass();
  }
  ben.disk.delayMs = () => 2;
  for (let livesMs = 0; livesMs < 200; livesMs += 3) {
    void ben.launch();
    await pass(livesMs);
  }
  await pass(10 * SECOND);
  expect(ben.speaker.heard()).toEqual(said);
});

test('a damaged cursor neither replays a group’s history nor loses what was missed', async () => {
  const { ben, north, pass, say } = await createCrew();
  say(north, 'before');
  await pass(MINUTE);
  ben.kill();
  const key = `farhail.${ben.id}.queue`;
  ben.disk.values.set(key, ben.disk.values.get(key).replace(north, '?'));
  say(north, 'missed');
  await ben.restart();
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['before', 'missed']);
});

test('a clip heard on a full phone is not played again after room is made and the app restarts', async () => {
  const { ben, north, pass, say } = await createCrew();
  say(north, 'X', 3 * SECOND);
  await pass(SECOND);
  ben.disk.isFull = true;
  await pass(MINUTE);
  ben.disk.isFull = false;
  await pass(MINUTE);
  await ben.restart();
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('an unsent clip deleted on a full phone is not sent after a restart', async () => {
  const { ana, north, pass, server } = await createCrew();
  ana.link.cut();
  await ana.talk(north, 'regretted');
  ana.disk.isFull = true;
  ana.radio.outbox.remove(ana.radio.outbox.state.getState().items[0].clientId);
  await pass();
  ana.link.restore();
  await ana.restart();
  await pass(5 * SECOND);
  expect(server.messagesIn(north)).toEqual([]);
});
