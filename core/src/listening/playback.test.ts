import { DELETED_USER_NAME, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test, vi } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { isUnheard } from './queueState';

const getPlaybackSegments = (phone) =>
  phone.speaker.playbackSegments.map(({ words, fromMs }) => [words, fromMs]);

test('two people who talk at once are heard one after the other, with no gap', async () => {
  const { ana, ben, north, south, advanceTime, createTestClient } = await createGroupFixture();
  const cy = await createTestClient('Cy');
  cy.microphone.words = 'longer';
  cy.session.pushToTalk.press(south);
  await ana.talk(north, 'shorter', 2000);
  cy.session.pushToTalk.release();
  await advanceTime(10 * SECOND);

  const [first, second] = ben.speaker.playbackSegments;
  expect(ben.speaker.getPlayedClips()).toEqual(['shorter', 'longer']);
  expect(second.startedAt).toBe(first.endedAt);
});

test('a press silences the clip; after release it resumes a second earlier, then the next', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.link.latencyMs = () => 0;
  sendClip(north, 'X', 4000);
  await advanceTime(2500);
  ben.session.pushToTalk.press(north);
  sendClip(north, 'Y');
  await advanceTime(3 * SECOND);
  expect(ben.speaker.getPlayingClips()).toEqual([]);

  ben.session.pushToTalk.release();
  await advanceTime(0);
  expect([ben.microphone.isOn, ben.speaker.getPlayingClips()]).toEqual([true, []]);
  await advanceTime(10 * SECOND);
  expect(getPlaybackSegments(ben)).toEqual([
    ['X', 0],
    ['X', 1500],
    ['Y', 0],
  ]);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'Y']);
});

test('a player that never signals the end times out, and the next clip plays', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.speaker.fault = 'stuck';
  sendClip(north, 'stuck');
  sendClip(north, 'next');
  await advanceTime();
  ben.speaker.fault = null;
  await advanceTime(6 * SECOND);

  expect(ben.speaker.getPlayedClips()).toEqual(['next']);
  expect(ben.notices).toEqual([{ kind: 'unplayable', senderName: 'Cy', conversationId: north }]);
});

test('a clip interrupted by a long phone call stays queued, and plays afterwards', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'X', 4000);
  sendClip(north, 'Y');
  await advanceTime(3100);
  ben.speaker.fault = 'call';
  ben.speaker.interrupt();
  await advanceTime(5 * MINUTE);
  expect(ben.session.playback.state.getState().phase).toBe('interrupted');

  ben.speaker.fault = null;
  await advanceTime(10 * SECOND);
  expect(getPlaybackSegments(ben)).toEqual([
    ['X', 0],
    ['X', 2000],
    ['Y', 0],
  ]);
  expect(ben.notices).toEqual([]);
});

test('an app suspended in mid-clip does not report a failure when it resumes', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'X', 4000);
  await advanceTime(2 * SECOND);
  ben.suspend();
  ben.clockAheadMs = 20 * SECOND;
  ben.unlock();
  await advanceTime(5 * SECOND);

  expect(ben.notices).toEqual([]);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test('Pause keeps clips waiting until Resume', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'X');
  await advanceTime();
  ben.session.playback.pause();
  sendClip(north, 'Y');
  await advanceTime(MINUTE);
  expect(ben.speaker.getPlayedClips()).toEqual([]);

  ben.session.playback.resume();
  await advanceTime(3 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'Y']);
});

test('a pause does not survive a restart', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.session.playback.pause();
  sendClip(north, 'X');
  await advanceTime();
  await ben.restart();
  expect(ben.speaker.getPlayingClips()).toEqual(['X']);
});

test('Skip moves on, Skip all empties the queue, and skipped clips stay unheard', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  const clips = ['X', 'Y', 'Z'].map((words) => sendClip(north, words));
  await advanceTime();
  ben.session.playback.skip();
  await advanceTime();
  expect(ben.speaker.getPlayingClips()).toEqual(['Y']);

  ben.session.playback.skipAll();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual([]);
  expect(clips.filter((clip) => isUnheard(ben.session.queue.state.getState(), clip))).toEqual(
    clips,
  );
});

test('Replay last suspends the queue, which then resumes', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'X');
  sendClip(north, 'Y');
  await advanceTime(1500);
  ben.session.playback.replayLast();
  await advanceTime();
  expect(ben.speaker.getPlayingClips()).toEqual(['X']);
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'X', 'Y']);
});

test.each([
  ['a removal', ({ server, north, ben }) => server.removeMembership(north, ben.id)],
  ['a block', ({ server, cy, ben }) => server.setBlocked(ben.id, [cy])],
])('Replay last has nothing to play after %s', async (_, revokeAccess) => {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, sendClip } = fixture;
  sendClip(north, 'X');
  await advanceTime(2 * SECOND);
  revokeAccess(fixture);
  await advanceTime();
  expect(ben.session.playback.state.getState().last).toBeNull();
});

test('a waiting clip played by hand is not played again by the queue', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'X');
  sendClip(north, 'Y');
  await advanceTime();
  ben.session.playback.replay(ben.session.queue.state.getState().waiting[0]);
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['Y', 'X']);
});

test('a video suspends the queue, which resumes when the video ends', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'X');
  await advanceTime();
  const releaseAudioFocus = ben.session.playback.acquireAudioFocus(() => {});
  await advanceTime(MINUTE);
  expect(ben.speaker.getPlayedClips()).toEqual([]);

  releaseAudioFocus();
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test.each([
  ['a press', ({ session }, clip) => session.pushToTalk.press(clip.conversationId)],
  ['a replay', ({ session }, clip) => session.playback.replay(clip)],
  ['another video', ({ session }) => session.playback.acquireAudioFocus(() => {})],
])('%s stops a video', async (_, takeAudioFocus) => {
  const { ben, north, sendClip } = await createGroupFixture();
  const stopVideo = vi.fn();
  ben.session.playback.acquireAudioFocus(stopVideo);
  takeAudioFocus(ben, sendClip(north, 'X'));
  expect(stopVideo).toHaveBeenCalledOnce();
});

test('a playing clip changes only its progress, so no screen re-renders', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  const onStateChange = vi.fn();
  const { playback, queue, conversationStore } = ben.session;
  sendClip(north, 'X', 4000);
  await advanceTime();
  [playback, queue, conversationStore].forEach(({ state }) => state.subscribe(onStateChange));
  await advanceTime(3000);

  expect(playback.progress.getState().positionMs).toBe(3000);
  expect(onStateChange).not.toHaveBeenCalled();
});

/** Ben's phone is 1 s into a 4 s clip from Cy. */
async function startClipFromCy() {
  const { ben, cy, north, advanceTime, sendClip, server } = await createGroupFixture();
  const message = sendClip(north, 'hello', 4 * SECOND);
  await advanceTime(SECOND);
  const emitToBen = server.createEmitter(ben.id);
  const deleteSender = () => emitToBen('user.deleted', { userId: cy });
  return { ben, playback: ben.session.playback, message, advanceTime, deleteSender, emitToBen };
}

test('the playing clip renames a sender who deletes the account', async () => {
  const { playback, advanceTime, deleteSender } = await startClipFromCy();
  deleteSender();
  await advanceTime();
  expect(playback.state.getState().clip.senderName).toBe(DELETED_USER_NAME);
});

test('a replayed clip renames a sender who deletes the account', async () => {
  const { playback, message, advanceTime, deleteSender } = await startClipFromCy();
  playback.replay(message);
  deleteSender();
  await advanceTime();
  expect(playback.state.getState().clip.senderName).toBe(DELETED_USER_NAME);
});

test('renaming the sender does not restart the playing clip', async () => {
  const { ben, advanceTime, deleteSender } = await startClipFromCy();
  deleteSender();
  await advanceTime(10 * SECOND);
  expect(ben.speaker.playbackSegments).toMatchObject([{ fromMs: 0, reachedEnd: true }]);
});

test('renaming the sender keeps the position of a paused clip', async () => {
  const { playback, advanceTime, deleteSender } = await startClipFromCy();
  playback.pause();
  const expected = playback.progress.getState().positionMs;
  deleteSender();
  await advanceTime();
  expect(expected).toBeGreaterThan(0);
  expect(playback.progress.getState().positionMs).toBe(expected);
});

test('the playing clip renames a sender who is deleted between two catch-ups', async () => {
  const { playback, advanceTime, deleteSender, emitToBen } = await startClipFromCy();
  emitToBen('resync');
  deleteSender();
  emitToBen('resync');
  await advanceTime();
  expect(playback.state.getState().clip.senderName).toBe(DELETED_USER_NAME);
});
