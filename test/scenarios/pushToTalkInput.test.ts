import { MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../support/memory/environment';

test('a release and an immediate second press make two clips, with no playback in between', async () => {
  const { ana, ben, north, advanceTime, sendClip } = await createGroupFixture();
  ana.microphone.words = 'first half';
  ana.session.pushToTalk.press(north);
  sendClip(north, 'X');
  await advanceTime(2 * SECOND);
  ana.session.pushToTalk.release();
  await advanceTime(30);
  ana.microphone.words = 'second half';
  ana.session.pushToTalk.press(north);
  await advanceTime(2 * SECOND);
  expect(ana.speaker.playbackSegments).toEqual([]);

  ana.session.pushToTalk.release();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'first half', 'second half']);
  expect(ana.speaker.getPlayedClips()).toEqual(['X']);
});

test('repeated short presses send nothing, and the playing clip still ends once', async () => {
  const { ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  sendClip(north, 'X', 4 * SECOND);
  await advanceTime(2 * SECOND);
  for (let tap = 0; tap < 10; tap++) await ben.talk(north, 'bump', 60);
  await advanceTime(6 * SECOND);

  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
  expect([server.listMessages(north).length, server.slots.size]).toEqual([1, 0]);
});

test('a text sent while the recorder is still closing its file follows the clip', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.microphone.finalizeDelayMs = 2 * SECOND;
  await ana.talk(north, 'the gate code is');
  void ana.session.outbox.addText(north, '4711');
  await advanceTime(3 * SECOND);
  expect(server.listMessages(north).map(({ kind }) => kind)).toEqual(['voice', 'text']);
});

test.each([
  ['starting', 'startDelayMs'],
  ['closing its file', 'finalizeDelayMs'],
])('a recorder that hangs in %s is reported, and does not block playback', async (_, step) => {
  const { ana, ben, north, advanceTime, sendClip, server } = await createGroupFixture();
  ana.microphone[step] = MINUTE;
  await ana.talk(north, 'lost');
  sendClip(north, 'X');
  await advanceTime(15 * SECOND);
  expect([ana.notices, ana.speaker.getPlayedClips()]).toEqual([
    [{ kind: 'recorderFailed' }],
    ['X'],
  ]);

  await advanceTime(MINUTE);
  expect([ana.microphone.isOn, server.slots.size]).toEqual([false, 0]);
  ana.microphone[step] = 0;
  await ana.talk(north, 'again');
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'again']);
});

test('an app suspended while the recorder closes its file sends the clip when it wakes', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.microphone.finalizeDelayMs = MINUTE + SECOND;
  await ana.talk(north, 'over');
  ana.lock();
  ana.suspend();
  await advanceTime(MINUTE);
  ana.unlock();
  await advanceTime(5 * SECOND);
  expect([ana.notices, ben.speaker.getPlayedClips()]).toEqual([[], ['over']]);
});

test('a press that reaches the app just after the lock button opens no microphone', async () => {
  const { ana, north, advanceTime } = await createGroupFixture();
  ana.lock();
  ana.freezeTimers();
  ana.session.pushToTalk.press(north);
  await advanceTime(SECOND);
  expect(ana.microphone.isOn).toBe(false);
});

test('a cancelled recording does not affect the upload of the previous clip', async () => {
  const { ana, ben, north, advanceTime, server } = await createGroupFixture();
  ana.link.bytesPerMs = 4;
  await ana.talk(north, 'meant', 10 * SECOND);
  ana.session.pushToTalk.press(north);
  await advanceTime(2 * SECOND);
  ana.session.pushToTalk.cancel();
  await advanceTime(30 * SECOND);
  expect([ben.speaker.getPlayedClips(), server.slots.size]).toEqual([['meant'], 0]);
});
