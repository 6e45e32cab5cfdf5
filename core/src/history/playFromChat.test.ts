import { MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

/** Ben opens muted North, which has the 1 s clips A, B and C, each followed by `textCount` texts. */
async function openUnheardClips({ textCount = 1 } = {}) {
  const fixture = await createGroupFixture();
  const { ben, cy, north, server, advanceTime, sendClip } = fixture;
  server.setMuted(north, ben.id, true);
  await advanceTime();
  ben.link.cut();
  const [clipA, clipB] = ['A', 'B', 'C'].map((words) => {
    const clip = sendClip(north, words);
    for (let index = 0; index < textCount; index++)
      server.storeMessage(north, cy, { body: 'Text' });
    return server.getHistoryEntry(ben.id, clip);
  });
  await ben.reconnect();
  ben.session.readTracker.viewConversation(north);
  await advanceTime(SECOND);
  async function playToEnd() {
    await advanceTime(MINUTE);
    return ben.speaker.getPlayedClips();
  }
  const { playback, playFromChat } = ben.session;
  return { ...fixture, playback, playFromChat, clipA, clipB, playToEnd };
}

test('an unheard clip is followed by the later unheard clips only', async () => {
  const { playFromChat, clipB, playToEnd } = await openUnheardClips();
  playFromChat(clipB);
  expect(await playToEnd()).toEqual(['B', 'C']);
});

test('a heard clip between unheard ones is left out', async () => {
  const { playback, playFromChat, clipA, clipB, playToEnd } = await openUnheardClips();
  playback.replay(clipB);
  await playToEnd();
  playFromChat(clipA);
  expect(await playToEnd()).toEqual(['B', 'A', 'C']);
});

test('a heard clip plays alone', async () => {
  const { playback, playFromChat, clipA, playToEnd } = await openUnheardClips();
  playback.replay(clipA);
  await playToEnd();
  playFromChat(clipA);
  expect(await playToEnd()).toEqual(['A', 'A']);
});

test('unheard clips outside the loaded page are played', async () => {
  const { playFromChat, clipA, playToEnd } = await openUnheardClips({ textCount: 250 });
  playFromChat(clipA);
  expect(await playToEnd()).toEqual(['A', 'B', 'C']);
});

test('the queue makes no sound while the next page loads', async () => {
  const { ben, south, sendClip, playFromChat, clipA, playToEnd } = await openUnheardClips({
    textCount: 250,
  });
  playFromChat(clipA);
  sendClip(south, 'live');
  await playToEnd();
  expect(ben.speaker.playbackSegments.map(({ words }) => words)).toEqual(['A', 'B', 'C', 'live']);
});

test('clips that are also queued play once', async () => {
  const { ben, north, sendClip, advanceTime } = await createGroupFixture();
  const [, clipB] = ['A', 'B', 'C'].map((words) => sendClip(north, words));
  await advanceTime();
  ben.session.playFromChat(clipB);
  await advanceTime(MINUTE);
  expect(ben.speaker.getPlayedClips()).toEqual(['B', 'C', 'A']);
});

test.each([
  ['skip', ['B', 'C']],
  ['stop', []],
])('after %s, %j play', async (action, expected) => {
  const { playback, playFromChat, clipA, advanceTime, playToEnd } = await openUnheardClips();
  playFromChat(clipA);
  await advanceTime();
  playback[action]();
  expect(await playToEnd()).toEqual(expected);
});

test('a pause while the next page loads applies to the next clip', async () => {
  const { playback, playFromChat, clipA, playToEnd } = await openUnheardClips({ textCount: 250 });
  playFromChat(clipA);
  playback.skip();
  playback.pause();
  expect(await playToEnd()).toEqual([]);
  playback.resume();
  expect(await playToEnd()).toEqual(['B', 'C']);
});

test('a replay started while the next page loads is not replaced', async () => {
  const { playback, playFromChat, clipA, playToEnd } = await openUnheardClips({ textCount: 250 });
  playFromChat(clipA);
  playback.skip();
  playback.replay(clipA);
  expect(await playToEnd()).toEqual(['A']);
});

test('a page that cannot be loaded ends playback with a notice', async () => {
  const { ben, playback, playFromChat, clipA, advanceTime } = await openUnheardClips({
    textCount: 250,
  });
  playFromChat(clipA);
  await advanceTime(SECOND / 2);
  ben.link.cut();
  await advanceTime(2 * SECOND);
  expect(ben.notices).toEqual([{ kind: 'replayStalled', reason: 'offline' }]);
  expect(playback.state.getState().clip).toBeNull();
});
