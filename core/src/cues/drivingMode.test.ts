import { CALL_RING_MS, MINUTE, SECOND } from '@farhail/protocol';
import { describe, expect, test, vi } from 'vitest';
import { createCueFixture, SPEECH_MS } from '../../../test/support/memory/cueFixture';

const startDriving = (preferences = {}) =>
  createCueFixture({ isDriving: true, playsTones: false, ...preferences });

test('outside driving mode a clip has no intro and does not move the button', async () => {
  const { north, south, sendClip, advanceTime, getAudio, getActiveId } = await createCueFixture();
  sendClip(south, 'one');
  await advanceTime(2 * SECOND);
  expect(getAudio()).toEqual(['one']);
  expect(getActiveId()).toBe(north);
});

test('says the name only when the conversation changes', async () => {
  const { north, south, sendClip, advanceTime, getAudio } = await startDriving();
  sendClip(south, 'one');
  sendClip(south, 'two');
  await advanceTime();
  sendClip(north, 'three');
  await advanceTime(15 * SECOND);
  expect(getAudio()).toEqual(['speech: South', 'one', 'two', 'speech: North', 'three']);
});

test.each([
  [9, 'speech: South'],
  [12, 'speech: South, 12 minutes ago'],
])('a clip that is %i minutes old is introduced by "%s"', async (minutes, expected) => {
  const { ben, south, sendClip, advanceTime, getAudio } = await startDriving();
  ben.session.playback.pause();
  sendClip(south, 'one');
  await advanceTime(minutes * MINUTE + SECOND);
  ben.session.playback.resume();
  await advanceTime(2 * SECOND);
  expect(getAudio()).toEqual([expected, 'one']);
});

test('the button moves 1.5 s into the clip', async () => {
  const { north, south, sendClip, advanceTime, getActiveId } = await startDriving();
  sendClip(south, 'one');
  await advanceTime(SPEECH_MS + 1450);
  expect(getActiveId()).toBe(north);
  await advanceTime(100);
  expect(getActiveId()).toBe(south);
});

test('a clip shorter than 1.5 s moves the button at its end', async () => {
  const { south, sendClip, advanceTime, getActiveId } = await startDriving();
  sendClip(south, 'one', 600);
  await advanceTime(SPEECH_MS + 650);
  expect(getActiveId()).toBe(south);
});

test('a clip that is skipped at once does not move the button', async () => {
  const { ben, north, south, sendClip, advanceTime, getActiveId } = await startDriving();
  sendClip(south, 'one');
  await advanceTime(SPEECH_MS + 500);
  ben.session.playback.skip();
  await advanceTime(5 * SECOND);
  expect(getActiveId()).toBe(north);
});

test('the button does not move during a hold', async () => {
  const { ben, north, south, sendClip, advanceTime, getActiveId } = await startDriving();
  sendClip(south, 'one');
  await advanceTime(SPEECH_MS + 1400);
  ben.session.pushToTalk.press(north);
  await advanceTime(5 * SECOND);
  expect(getActiveId()).toBe(north);
});

test('the button does not move to a public group', async () => {
  const { north, hikers, sendClip, advanceTime, getActiveId } = await startDriving();
  sendClip(hikers, 'one');
  await advanceTime(5 * SECOND);
  expect(getActiveId()).toBe(north);
});

test('a selection made during the clip is kept', async () => {
  const { ben, south, hikers, sendClip, advanceTime, getActiveId } = await startDriving();
  sendClip(south, 'one');
  await advanceTime(SPEECH_MS + 500);
  ben.session.settings.selectConversation(hikers);
  await advanceTime(5 * SECOND);
  expect(getActiveId()).toBe(hikers);
});

test('says where a clip went before the interrupted clip is named and resumed', async () => {
  const { ben, north, south, sendClip, advanceTime, getAudio } = await startDriving();
  ben.link.latencyMs = () => 200;
  sendClip(south, 'one');
  await advanceTime(SPEECH_MS + 700);
  await ben.talk(north, 'hello');
  await advanceTime(10 * SECOND);
  expect(getAudio().slice(2)).toEqual(['speech: Sent to North', 'speech: South', 'one']);
});

test('says that a clip is waiting, and later that it was sent', async () => {
  const { ben, north, advanceTime, getAudio } = await startDriving();
  ben.link.cut();
  await ben.talk(north, 'hello');
  await advanceTime(2 * SECOND);
  await ben.reconnect();
  expect(getAudio()).toEqual(['speech: Waiting to send to North', 'speech: Sent to North']);
});

test('a press cuts speech', async () => {
  const { ben, north, south, cues, time, sendClip, advanceTime } = await startDriving();
  sendClip(south, 'one');
  await advanceTime();
  ben.session.pushToTalk.press(north);
  expect(cues).toMatchObject([{ label: 'speech: South', endedAt: time.now() }]);
});

test('if speech has not started after 1 s, a tone and the clip play and the button stays', async () => {
  const { north, south, speechEngine, sendClip, advanceTime, getAudio, getActiveId } =
    await startDriving();
  speechEngine.fault = 'neverStarts';
  sendClip(south, 'one');
  await advanceTime(950);
  expect(getAudio()).toEqual([]);
  await advanceTime(100);
  expect(getAudio()).toEqual(['tone: speechFailed']);
  await advanceTime(5 * SECOND);
  expect(getAudio()).toEqual(['tone: speechFailed', 'one']);
  expect(getActiveId()).toBe(north);
});

test('speech that never ends does not block the queue', async () => {
  const { ben, south, speechEngine, sendClip, advanceTime } = await startDriving();
  speechEngine.fault = 'neverEnds';
  sendClip(south, 'one');
  await advanceTime(15 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['one']);
});

test('skip to newest names the newest clip', async () => {
  const { ben, north, south, sendClip, advanceTime, getAudio } = await startDriving();
  sendClip(north, 'old');
  await advanceTime();
  sendClip(south, 'new');
  await advanceTime();
  ben.session.playback.skipToNewest();
  await advanceTime(5 * SECOND);
  expect(getAudio()).toEqual(['speech: North', 'speech: South', 'new']);
});

test('a clip that is tapped during its own intro still plays', async () => {
  const { ben, south, sendClip, advanceTime } = await startDriving();
  sendClip(south, 'one');
  await advanceTime();
  ben.session.playback.playNow(ben.session.queue.getHead());
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['one']);
});

test('the button does not move when the interrupted clip is deleted during a hold', async () => {
  const { server, ben, north, south, sendClip, advanceTime, getActiveId } = await startDriving();
  const clip = sendClip(south, 'one');
  await advanceTime(SPEECH_MS + 500);
  ben.session.pushToTalk.press(north);
  server.deleteMessages(clip);
  await advanceTime(SECOND);
  expect(getActiveId()).toBe(north);
});

test('names the destination when the queue ends on a clip that the button does not answer', async () => {
  const { hikers, sendClip, advanceTime, getAudio } = await startDriving();
  sendClip(hikers, 'one');
  await advanceTime(10 * SECOND);
  expect(getAudio()).toEqual(['speech: Hikers', 'one', 'speech: Still talking to North']);
});

test('a public group is named again after the queue has ended', async () => {
  const { hikers, sendClip, advanceTime, getAudio } = await startDriving();
  sendClip(hikers, 'one');
  await advanceTime(MINUTE);
  sendClip(hikers, 'two');
  await advanceTime(2 * SECOND);
  expect(getAudio().slice(-2)).toEqual(['speech: Hikers', 'two']);
});

test('a contact who answers the user’s call is named at once, even in mid-clip', async () => {
  const { server, time, ben, north, south, sendClip, advanceTime, getAudio } = await startDriving();
  const expiresAt = new Date(time.now() + CALL_RING_MS).toISOString();
  const call = { id: server.createId(), conversationId: south, caller: { id: ben.id }, expiresAt };
  vi.spyOn(ben.session.api, 'startQuickCall').mockResolvedValue({ ...call, state: 'ringing' });
  await ben.session.calls.placeCall(south);
  sendClip(north, 'long', 20 * SECOND);
  await advanceTime(5 * SECOND);
  server.createEmitter(ben.id)('call', { ...call, state: 'answered' });
  await advanceTime(SPEECH_MS / 2);
  expect(getAudio().at(-1)).toBe('speech: Now talking to South');
});

test('a clip resumes after the announcement of a new group has interrupted it', async () => {
  const { server, north, south, sendClip, patchConversation, advanceTime, getAudio } =
    await startDriving();
  sendClip(north, 'long', 20 * SECOND);
  await advanceTime(5 * SECOND);
  const notice = { kind: 'added', byName: 'Cy', at: server.getTimestamp() };
  patchConversation(south, { isPublic: false, notice, membershipRevision: 1001 });
  await advanceTime(5 * SECOND);
  expect(getAudio().slice(2)).toEqual(['speech: Now talking to South', 'speech: North', 'long']);
});

describe('during a phone call', () => {
  test('the intro is not repeated with each retry', async () => {
    const { ben, south, cues, sendClip, advanceTime } = await startDriving();
    ben.speaker.fault = 'call';
    sendClip(south, 'one');
    await advanceTime(12 * MINUTE);
    expect(cues).toHaveLength(1);
  });

  test('a name does not count as heard, so the button stays afterwards', async () => {
    const { ben, north, south, sendClip, advanceTime, getActiveId } = await startDriving();
    ben.speaker.fault = 'call';
    sendClip(south, 'one');
    await advanceTime(MINUTE);
    ben.speaker.fault = null;
    await advanceTime(10 * SECOND);
    expect([ben.speaker.getPlayedClips(), getActiveId()]).toEqual([['one'], north]);
  });
});
