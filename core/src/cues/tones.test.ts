import { CLIP, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createCueFixture } from '../../../test/support/memory/cueFixture';

test('a confirmed clip plays the sent tone', async () => {
  const { ben, north, advanceTime, getAudio } = await createCueFixture();
  await ben.talk(north, 'hello');
  await advanceTime(5 * SECOND);
  expect(getAudio()).toEqual(['tone: sent']);
});

test.each(['cut', 'silence'])('a clip that waits plays a tone (link.%s)', async (fault) => {
  const { ben, north, advanceTime, getAudio } = await createCueFixture();
  ben.link[fault]();
  await ben.talk(north, 'hello');
  await advanceTime(4 * SECOND);
  expect(getAudio()).toEqual(['tone: notSent']);
});

test('a clip that fails after waiting plays the tone again', async () => {
  const { ben, north, advanceTime, getAudio } = await createCueFixture();
  ben.link.cut();
  await ben.talk(north, 'hello');
  await advanceTime(11 * MINUTE);
  expect(getAudio()).toEqual(['tone: notSent', 'tone: disconnected', 'tone: notSent']);
});

test('a hold that is too short to send plays the not-sent tone', async () => {
  const { ben, north, getAudio } = await createCueFixture();
  await ben.talk(north, 'hello', 200);
  expect(getAudio()).toEqual(['tone: notSent']);
});

test('a recording that reaches the time limit plays a tone', async () => {
  const { ben, north, advanceTime, getAudio } = await createCueFixture();
  ben.session.pushToTalk.press(north);
  await advanceTime(CLIP.maxMs + 2 * SECOND);
  expect(getAudio()).toEqual(['tone: recordingStopped', 'tone: sent']);
});

test('only the last clip of the queue is followed by a tone', async () => {
  const { north, south, sendClip, advanceTime, getAudio } = await createCueFixture();
  sendClip(north, 'one');
  await advanceTime();
  sendClip(south, 'two');
  await advanceTime(10 * SECOND);
  expect(getAudio()).toEqual(['one', 'two', 'tone: queueEnded']);
});

test.each([
  [9, []],
  [11, ['tone: disconnected', 'tone: reconnected']],
])('a connection lost for %i s plays %j', async (seconds, expected) => {
  const { ben, advanceTime, getAudio } = await createCueFixture();
  ben.link.cut();
  await advanceTime(seconds * SECOND);
  await ben.reconnect();
  await advanceTime(20 * SECOND);
  expect(getAudio()).toEqual(expected);
});

test('texts and photos play a tone at most once a minute', async () => {
  const { server, cy, north, south, cues, advanceTime } = await createCueFixture();
  server.storeMessage(north, cy, { kind: 'text' });
  await advanceTime(59 * SECOND);
  server.storeMessage(south, cy, { kind: 'text' });
  await advanceTime(2 * SECOND);
  server.storeMessage(south, cy, { kind: 'photo' });
  await advanceTime();
  expect(cues.map(({ startedAt }) => startedAt - cues[0].startedAt)).toEqual([0, 61 * SECOND]);
});

test('a text that arrived while offline plays its tone after the sync', async () => {
  const { server, ben, cy, north, advanceTime, getAudio } = await createCueFixture();
  ben.link.cut();
  server.storeMessage(north, cy, { kind: 'text' });
  await advanceTime(SECOND);
  await ben.reconnect();
  expect(getAudio()).toEqual(['tone: message']);
});

test.each([
  ['is muted', ({ patchConversation, north }) => patchConversation(north, { muted: true })],
  ['is on screen', ({ ben, north }) => ben.session.readTracker.viewConversation(north)],
])('a text plays no tone if its conversation %s', async (_name, prepare) => {
  const fixture = await createCueFixture();
  prepare(fixture);
  fixture.server.storeMessage(fixture.north, fixture.cy, { kind: 'text' });
  await fixture.advanceTime();
  expect(fixture.getAudio()).toEqual([]);
});

test('a tone waits for the playing clip', async () => {
  const { server, ben, cy, north, cues, sendClip, advanceTime } = await createCueFixture();
  sendClip(north, 'one');
  await advanceTime();
  server.storeMessage(north, cy, { kind: 'text' });
  await advanceTime(5 * SECOND);
  const [clip] = ben.speaker.playbackSegments;
  expect(cues[0]).toMatchObject({ label: 'tone: message', startedAt: clip.endedAt });
});

test('a tone waits until the microphone has closed', async () => {
  const { server, ben, cy, north, advanceTime, getAudio } = await createCueFixture();
  ben.session.pushToTalk.press(north);
  server.storeMessage(north, cy, { kind: 'text' });
  await advanceTime(SECOND);
  ben.session.pushToTalk.release();
  await advanceTime(50);
  expect(getAudio()).toEqual([]);
  await advanceTime(SECOND);
  expect(getAudio()).toEqual(['tone: message', 'tone: sent']);
});

test('a press cuts a tone and records at once', async () => {
  const { server, ben, cy, north, cues, time, advanceTime } = await createCueFixture();
  server.storeMessage(north, cy, { kind: 'text' });
  await advanceTime(100);
  ben.session.pushToTalk.press(north);
  expect(cues[0].endedAt).toBe(time.now());
  await advanceTime(0);
  expect(ben.microphone.isOn).toBe(true);
});

test('a clip cuts a tone and plays at once', async () => {
  const { server, ben, cy, north, cues, sendClip, advanceTime } = await createCueFixture();
  server.storeMessage(north, cy, { kind: 'text' });
  await advanceTime(100);
  sendClip(north, 'one');
  await advanceTime(50);
  expect(cues[0].endedAt).toBe(ben.speaker.playbackSegments[0].startedAt);
});

test('no tone plays with sounds off', async () => {
  const { ben, north, sendClip, advanceTime, getAudio } = await createCueFixture({
    playsTones: false,
  });
  await ben.talk(north, 'hello');
  sendClip(north, 'one');
  await advanceTime(5 * SECOND);
  expect(getAudio()).toEqual(['one']);
});

test('no tone plays on a locked phone with auto-play when locked off', async () => {
  const { server, ben, cy, north, advanceTime, getAudio } = await createCueFixture({
    autoPlayLocked: false,
  });
  ben.lock();
  server.storeMessage(north, cy, { kind: 'text' });
  await advanceTime();
  expect(getAudio()).toEqual([]);
});

test('no tone plays on a locked phone whose queue is paused', async () => {
  const { server, ben, cy, north, advanceTime, getAudio } = await createCueFixture();
  ben.lock();
  ben.session.playback.pause();
  server.storeMessage(north, cy, { kind: 'text' });
  await advanceTime();
  expect(getAudio()).toEqual([]);
});
