import { MINUTE, SECOND } from '@farhail/protocol';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { isUnheard } from './queueState';
import { appendRanges, hasSeq, removeSeq } from './seqRanges';

const getQueueState = (phone) => phone.session.queue.state.getState();
const getUnheardFlags = (phone, clips) =>
  clips.map((clip) => isUnheard(getQueueState(phone), clip));

test('a late, earlier clip goes ahead of waiting ones, never into the one playing', async () => {
  const { ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  ben.link.getEventDelaysMs = (_name, { conversationId }) => [
    conversationId === south ? SECOND : 0,
  ];
  sendClip(south, 'late');
  await advanceTime();
  sendClip(north, 'playing', 3000);
  sendClip(north, 'waiting');
  await advanceTime(10 * SECOND);
  expect(ben.speaker.playbackSegments.map(({ words }) => words)).toEqual([
    'playing',
    'late',
    'waiting',
  ]);
});

test('clips of the same millisecond wait in the same order on every phone', async () => {
  const { ana, ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'first');
  await advanceTime();
  ben.link.getEventDelaysMs = (_name, { conversationId }) => [conversationId === north ? 50 : 0];
  sendClip(north, 'north');
  sendClip(south, 'south');
  await advanceTime(5 * SECOND);

  expect(ana.speaker.getPlayedClips()).toHaveLength(3);
  expect(ben.speaker.getPlayedClips()).toEqual(ana.speaker.getPlayedClips());
});

test('of 120 missed clips the newest 50 play, and 70 are counted and still playable', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  const words = Array.from({ length: 120 }, (_, index) => `clip ${index}`);
  ben.link.cut();
  const clips = words.map((word) => sendClip(north, word, 500));
  await ben.reconnect();
  await advanceTime(MINUTE);

  expect(ben.speaker.getPlayedClips()).toEqual(words.slice(70));
  expect(ben.tones).toEqual([]);
  expect(getQueueState(ben).cursorStates[north].overflowed).toBe(70);
  expect(getUnheardFlags(ben, clips)).toEqual(words.map((_, index) => index < 70));

  ben.session.readTracker.viewConversation(north);
  ben.session.getTimeline(north).loadFrom(clips[0].seq);
  ben.session.playback.replay(clips[0]);
  await advanceTime(SECOND);
  expect(ben.speaker.getPlayedClips().at(-1)).toBe('clip 0');
  expect(getQueueState(ben).cursorStates[north].overflowed).toBe(0);
});

test('of three skipped clips, the two not played from Chat stay unheard after a restart', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  const clips = ['X', 'Y', 'Z'].map((words) => sendClip(north, words));
  await advanceTime();
  ben.session.playback.skipAll();
  ben.session.readTracker.viewConversation(north);
  ben.session.playback.replay(clips[1]);
  await advanceTime(2 * SECOND);
  await ben.restart();
  await advanceTime(5 * SECOND);

  expect(getUnheardFlags(ben, clips)).toEqual([true, false, true]);
  expect(ben.speaker.getPlayedClips()).toEqual(['Y']);
  expect(ben.session.conversationStore.find(north).unreadCount).toBe(0);
});

test('a restart in mid-clip, with no network, plays that clip and the rest, and no earlier one', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ['X', 'Y', 'Z'].forEach((words) => sendClip(north, words));
  await advanceTime(1500);
  ben.link.cut();
  await ben.restart();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'Y', 'Z']);
});

test('a muted conversation never plays, even when active, and its unread count rises', async () => {
  const { ben, north, awaitWithFakeTime, advanceTime, sendClip } = await createGroupFixture();
  ben.session.settings.selectConversation(north);
  await awaitWithFakeTime(ben.session.memberships.setMuted(north, true));
  const clip = sendClip(north, 'muted');
  await advanceTime();
  await awaitWithFakeTime(ben.session.memberships.setMuted(north, false));

  expect(ben.speaker.playbackSegments).toEqual([]);
  expect(ben.session.conversationStore.find(north).unreadCount).toBe(1);
  expect(getUnheardFlags(ben, [clip])).toEqual([true]);
});

test('with receiveAll off only the active conversation plays, and the others count', async () => {
  const { ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  ben.session.settings.change({ receiveAll: false, tunedTo: north });
  sendClip(south, 'other');
  sendClip(north, 'active');
  await advanceTime(5 * SECOND);

  expect(ben.speaker.getPlayedClips()).toEqual(['active']);
  expect(ben.session.conversationStore.find(south).unreadCount).toBe(1);
});

test.each([
  ['muting', ({ ben, south }) => ben.session.memberships.setMuted(south, true)],
  ['leaving', ({ ben, south }) => ben.session.memberships.leave(south)],
  ['a removal', ({ ben, south, server }) => server.removeMembership(south, ben.id)],
  ['a block', ({ ben, cy, server }) => server.setBlocked(ben.id, [cy])],
  ['turning receiveAll off', ({ ben }) => ben.session.settings.change({ receiveAll: false })],
])('%s takes waiting clips out of the queue at once', async (_, change) => {
  const fixture = await createGroupFixture();
  const { ana, ben, north, south, advanceTime, sendClip, server } = fixture;
  server.sendClip(north, ana.id, 'playing');
  await advanceTime();
  sendClip(south, 'removed');
  const expected = server.sendClip(north, ana.id, 'retained');
  await advanceTime();
  change(fixture);
  await advanceTime();

  expect(getQueueState(ben).waiting).toMatchObject([{ id: expected.id }]);
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['playing', 'retained']);
});

test('the playing clip survives a change of conversation, but not a mute', async () => {
  const { ben, north, south, awaitWithFakeTime, advanceTime, sendClip } =
    await createGroupFixture();
  sendClip(north, 'X', 4000);
  await advanceTime();
  ben.session.settings.change({ receiveAll: false, tunedTo: south });
  expect(ben.speaker.getPlayingClips()).toEqual(['X']);
  await awaitWithFakeTime(ben.session.memberships.setMuted(north, true));
  expect(ben.speaker.getPlayingClips()).toEqual([]);
});

test('each phone of one account hears a clip, and has its own unheard state', async () => {
  const { ben, north, advanceTime, createTestClient, sendClip } = await createGroupFixture();
  const tablet = await createTestClient('Ben');
  const clip = sendClip(north, 'X');
  await advanceTime();
  expect([ben.speaker.getPlayingClips(), tablet.speaker.getPlayingClips()]).toEqual([['X'], ['X']]);
  tablet.session.playback.skip();
  await advanceTime(2 * SECOND);
  expect([getUnheardFlags(ben, [clip]), getUnheardFlags(tablet, [clip])]).toEqual([
    [false],
    [true],
  ]);
});

test('the unheard ranges hold exactly the received clips that were not heard, in any play order', () => {
  const seqs = Array.from({ length: 30 }, (_, index) => index + 1);
  fc.assert(
    fc.property(fc.subarray(seqs), fc.shuffledSubarray(seqs), (receivedSeqs, heardSeqs) => {
      const unheardRanges = heardSeqs.reduce(
        removeSeq,
        appendRanges(
          [],
          receivedSeqs.map((seq) => [seq, seq]),
        ),
      );
      expect(seqs.filter((seq) => hasSeq(unheardRanges, seq))).toEqual(
        receivedSeqs.filter((seq) => !heardSeqs.includes(seq)),
      );
    }),
    { seed: 1 },
  );
});
