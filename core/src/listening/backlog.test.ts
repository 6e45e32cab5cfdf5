import { CALL_RING_MS, MINUTE, SECOND } from '@farhail/protocol';
import { describe, expect, test, vi } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { isUnheard } from './queueState';

/** Ben is 2.5 s into A. B and C wait. Each is a 4 s clip in North. */
async function createBacklog() {
  const fixture = await createGroupFixture();
  const { ben, north, advanceTime, sendClip } = fixture;
  ben.link.latencyMs = () => 0;
  const [clipA, clipB, clipC] = ['A', 'B', 'C'].map((words) => sendClip(north, words, 4 * SECOND));
  await advanceTime(2500);
  async function playToEnd() {
    await advanceTime(MINUTE);
    return ben.speaker.getPlayedClips();
  }
  const { playback, queue } = ben.session;
  const segments = ben.speaker.playbackSegments;
  return { ...fixture, playback, queue, segments, clipA, clipB, clipC, playToEnd };
}

describe('playNow', () => {
  test('plays the clip once, ahead of the queue', async () => {
    const { playback, clipC, playToEnd } = await createBacklog();
    playback.playNow(clipC);
    expect(await playToEnd()).toEqual(['C', 'A', 'B']);
  });

  test('lets the interrupted clip resume a second earlier', async () => {
    const { playback, segments, clipC, playToEnd } = await createBacklog();
    playback.playNow(clipC);
    await playToEnd();
    expect(segments[2]).toMatchObject({ words: 'A', fromMs: 1500 });
  });

  test('followed by Skip removes the clip from the queue', async () => {
    const { playback, clipC, playToEnd } = await createBacklog();
    playback.playNow(clipC);
    playback.skip();
    expect(await playToEnd()).toEqual(['A', 'B']);
  });

  test('leaves a paused queue paused', async () => {
    const { playback, clipB, playToEnd } = await createBacklog();
    playback.pause();
    playback.playNow(clipB);
    expect(await playToEnd()).toEqual(['B']);
  });

  test('continues the paused clip from its position', async () => {
    const { playback, segments, clipA, playToEnd } = await createBacklog();
    playback.pause();
    playback.playNow(clipA);
    await playToEnd();
    expect(segments.at(-1)).toMatchObject({ words: 'A', fromMs: 1500 });
  });

  test('makes the clip the one for Replay last', async () => {
    const { playback, clipC, advanceTime } = await createBacklog();
    playback.playNow(clipC);
    await advanceTime(5 * SECOND);
    expect(playback.state.getState().last.id).toBe(clipC.id);
  });

  test('keeps the clip queued if a phone call interrupts it', async () => {
    const { ben, playback, clipC, advanceTime, playToEnd } = await createBacklog();
    playback.playNow(clipC);
    await advanceTime(SECOND);
    ben.speaker.interrupt();
    expect(await playToEnd()).toEqual(['A', 'B', 'C']);
  });
});

describe('skipToNewest', () => {
  test.each([false, true])('plays only the newest clip (paused: %s)', async (isPaused) => {
    const { playback, playToEnd } = await createBacklog();
    if (isPaused) playback.pause();
    playback.skipToNewest();
    expect(await playToEnd()).toEqual(['C']);
  });

  test('leaves the skipped clips unheard', async () => {
    const { playback, queue, clipA, clipB, clipC, playToEnd } = await createBacklog();
    playback.skipToNewest();
    await playToEnd();
    const queueState = queue.state.getState();
    expect([clipA, clipB, clipC].filter((clip) => isUnheard(queueState, clip))).toEqual([
      clipA,
      clipB,
    ]);
  });

  test('does not restart the newest clip if it is playing', async () => {
    const { playback, segments, clipC, advanceTime, playToEnd } = await createBacklog();
    playback.playNow(clipC);
    await advanceTime(2 * SECOND);
    playback.skipToNewest();
    await playToEnd();
    expect(segments.map(({ words }) => words)).toEqual(['A', 'C']);
  });
});

describe('the playback rate', () => {
  test('applies to the playing clip and to every waiting one', async () => {
    const { playback, segments, playToEnd } = await createBacklog();
    playback.setRate(1.5);
    await playToEnd();
    expect(segments.slice(1)).toMatchObject([
      { words: 'A', rate: 1.5, fromMs: 1500, reachedEnd: true },
      { words: 'B', rate: 1.5, reachedEnd: true },
      { words: 'C', rate: 1.5, reachedEnd: true },
    ]);
  });

  test.each([
    ['a clip that did not wait', ({ sendClip, north }) => sendClip(north, 'live'), 'live'],
    ['Replay last', ({ playback }) => playback.replayLast(), 'C'],
  ])('does not apply to %s', async (_, startClip, words) => {
    const fixture = await createBacklog();
    fixture.playback.setRate(2);
    await fixture.playToEnd();
    startClip(fixture);
    await fixture.playToEnd();
    expect(fixture.segments.at(-1)).toMatchObject({ words, rate: 1 });
  });

  test('survives a restart', async () => {
    const { ben, playback, segments, advanceTime } = await createBacklog();
    playback.setRate(2);
    await advanceTime();
    await ben.restart();
    expect(segments.at(-1)).toMatchObject({ words: 'A', fromMs: 0, rate: 2 });
  });
});

describe('an answered call', () => {
  /** South stands for the caller's direct chat. */
  async function answerCall({ ben, cy, south, server, time }) {
    const expiresAt = new Date(time.now() + CALL_RING_MS).toISOString();
    const call = { id: server.createId(), conversationId: south, caller: { id: cy }, expiresAt };
    vi.spyOn(ben.session.api, 'replyToCall').mockResolvedValue({ ...call, state: 'answered' });
    await ben.session.calls.answer(call);
  }

  test("plays the contact's waiting and new clips after the playing clip", async () => {
    const fixture = await createBacklog();
    const { south, sendClip, advanceTime, playToEnd } = fixture;
    sendClip(south, 'earlier');
    await advanceTime();
    await answerCall(fixture);
    sendClip(south, 'stop');
    expect(await playToEnd()).toEqual(['A', 'earlier', 'stop', 'B', 'C']);
  });

  test('has no priority once the clips that waited have played', async () => {
    const fixture = await createBacklog();
    const { playback, north, south, sendClip, advanceTime, playToEnd } = fixture;
    await answerCall(fixture);
    await playToEnd();
    playback.pause();
    sendClip(north, 'first');
    await advanceTime();
    sendClip(south, 'second');
    await advanceTime();
    playback.resume();
    expect((await playToEnd()).slice(-2)).toEqual(['first', 'second']);
  });

  test('does not change which clip is the newest', async () => {
    const fixture = await createBacklog();
    await answerCall(fixture);
    fixture.sendClip(fixture.south, 'stop');
    await fixture.advanceTime();
    fixture.playback.skipToNewest();
    expect(await fixture.playToEnd()).toEqual(['stop']);
  });
});

describe('a paused replay', () => {
  async function pauseReplay({ isQueuePaused = false } = {}) {
    const fixture = await createBacklog();
    const { playback, advanceTime } = fixture;
    playback.skip();
    if (isQueuePaused) playback.pause();
    playback.replayLast();
    await advanceTime(3 * SECOND);
    playback.pause();
    return fixture;
  }

  test('keeps the queue waiting', async () => {
    const { playToEnd } = await pauseReplay();
    expect(await playToEnd()).toEqual([]);
  });

  test('resumes a second earlier, and the queue follows', async () => {
    const { playback, segments, playToEnd } = await pauseReplay();
    playback.resume();
    await playToEnd();
    expect(segments.slice(2)).toMatchObject([
      { words: 'A', fromMs: 2000 },
      { words: 'B' },
      { words: 'C' },
    ]);
  });

  test('does not resume a queue that was paused before it', async () => {
    const { playback, playToEnd } = await pauseReplay({ isQueuePaused: true });
    playback.resume();
    expect(await playToEnd()).toEqual(['A']);
  });
});
