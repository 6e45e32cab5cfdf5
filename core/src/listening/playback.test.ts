import { DELETED_USER_NAME, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test, vi } from 'vitest';
import { createCrew } from '../../../test/support/memory/world';
import { isUnheard } from './queueState';

const stretchesOf = (phone) => phone.speaker.stretches.map(({ words, fromMs }) => [words, fromMs]);

test('two people who talk at once are heard one after the other, with no gap', async () => {
  const { ana, ben, north, south, pass, phoneOf } = await createCrew();
  const cy = await phoneOf('Cy');
  cy.microphone.words = 'longer';
  cy.radio.hold.press(south);
  await ana.talk(north, 'shorter', 2000);
  cy.radio.hold.release();
  await pass(10 * SECOND);

  const [first, second] = ben.speaker.stretches;
  expect(ben.speaker.heard()).toEqual(['shorter', 'longer']);
  expect(second.startedAt).toBe(first.endedAt);
});

test('a press silences the clip; after release it goes on a second earlier, then the next', async () => {
  const { ben, north, pass, say } = await createCrew();
  ben.link.latencyMs = () => 0;
  say(north, 'X', 4000);
  await pass(2500);
  ben.radio.hold.press(north);
  say(north, 'Y');
  await pass(3 * SECOND);
  expect(ben.speaker.sounding()).toEqual([]);

  ben.radio.hold.release();
  await pass(0);
  expect([ben.microphone.isOn, ben.speaker.sounding()]).toEqual([true, []]);
  await pass(10 * SECOND);
  expect(stretchesOf(ben)).toEqual([
    ['X', 0],
    ['X', 1500],
    ['Y', 0],
  ]);
  expect(ben.speaker.heard()).toEqual(['X', 'Y']);
});

test('a player that never signals the end is given up on, and the next clip plays', async () => {
  const { ben, north, pass, say } = await createCrew();
  ben.speaker.fault = 'stuck';
  say(north, 'stuck');
  say(north, 'next');
  await pass();
  ben.speaker.fault = null;
  await pass(6 * SECOND);

  expect(ben.speaker.heard()).toEqual(['next']);
  expect(ben.notes).toEqual([{ kind: 'unplayable', senderName: 'Cy', conversationId: north }]);
});

test('a clip interrupted by a long phone call stays queued, and plays afterwards', async () => {
  const { ben, north, pass, say } = await createCrew();
  say(north, 'X', 4000);
  say(north, 'Y');
  await pass(3100);
  ben.speaker.fault = 'call';
  ben.speaker.interrupt();
  await pass(5 * MINUTE);
  expect(ben.radio.playback.state.getState().phase).toBe('interrupted');

  ben.speaker.fault = null;
  await pass(10 * SECOND);
  expect(stretchesOf(ben)).toEqual([
    ['X', 0],
    ['X', 2000],
    ['Y', 0],
  ]);
  expect(ben.notes).toEqual([]);
});

test('an app suspended in mid-clip does not blame the clip when it wakes', async () => {
  const { ben, north, pass, say } = await createCrew();
  say(north, 'X', 4000);
  await pass(2 * SECOND);
  ben.suspend();
  ben.clockAheadMs = 20 * SECOND;
  ben.unlock();
  await pass(5 * SECOND);

  expect(ben.notes).toEqual([]);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('Pause keeps clips waiting until Resume', async () => {
  const { ben, north, pass, say } = await createCrew();
  say(north, 'X');
  await pass();
  ben.radio.playback.pause();
  say(north, 'Y');
  await pass(MINUTE);
  expect(ben.speaker.heard()).toEqual([]);

  ben.radio.playback.resume();
  await pass(3 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X', 'Y']);
});

test('a pause does not outlast the app', async () => {
  const { ben, north, pass, say } = await createCrew();
  ben.radio.playback.pause();
  say(north, 'X');
  await pass();
  await ben.restart();
  expect(ben.speaker.sounding()).toEqual(['X']);
});

test('Skip moves on, Skip all empties the queue, and skipped clips keep their dots', async () => {
  const { ben, north, pass, say } = await createCrew();
  const clips = ['X', 'Y', 'Z'].map((words) => say(north, words));
  await pass();
  ben.radio.playback.skip();
  await pass();
  expect(ben.speaker.sounding()).toEqual(['Y']);

  ben.radio.playback.skipAll();
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual([]);
  expect(clips.filter((clip) => isUnheard(ben.radio.queue.state.getState(), clip))).toEqual(clips);
});

test('Replay last holds the queue, which then goes on', async () => {
  const { ben, north, pass, say } = await createCrew();
  say(north, 'X');
  say(north, 'Y');
  await pass(1500);
  ben.radio.playback.replayLast();
  await pass();
  expect(ben.speaker.sounding()).toEqual(['X']);
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X', 'X', 'Y']);
});

test.each([
  ['a removal', ({ server, north, ben }) => server.expel(north, ben.id)],
  ['a block', ({ server, cy, ben }) => server.setBlocked(ben.id, [cy])],
])('Replay last has nothing to play after %s', async (_, part) => {
  const crew = await createCrew();
  const { ben, north, pass, say } = crew;
  say(north, 'X');
  await pass(2 * SECOND);
  part(crew);
  await pass();
  expect(ben.radio.playback.state.getState().last).toBeNull();
});

test('a waiting clip played by hand is not played again by the queue', async () => {
  const { ben, north, pass, say } = await createCrew();
  say(north, 'X');
  say(north, 'Y');
  await pass();
  ben.radio.playback.replay(ben.radio.queue.state.getState().waiting[0]);
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['Y', 'X']);
});

test('a video holds the queue, which goes on when the video ends', async () => {
  const { ben, north, pass, say } = await createCrew();
  say(north, 'X');
  await pass();
  const giveBack = ben.radio.playback.lend(() => {});
  await pass(MINUTE);
  expect(ben.speaker.heard()).toEqual([]);

  giveBack();
  await pass(2 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test.each([
  ['a press', ({ radio }, clip) => radio.hold.press(clip.conversationId)],
  ['a replay', ({ radio }, clip) => radio.playback.replay(clip)],
  ['another video', ({ radio }) => radio.playback.lend(() => {})],
])('%s stops a video', async (_, takeSpeaker) => {
  const { ben, north, say } = await createCrew();
  const stopVideo = vi.fn();
  ben.radio.playback.lend(stopVideo);
  takeSpeaker(ben, say(north, 'X'));
  expect(stopVideo).toHaveBeenCalledOnce();
});

test('a playing clip changes only its progress, so no screen is drawn again', async () => {
  const { ben, north, pass, say } = await createCrew();
  const redraw = vi.fn();
  const { playback, queue, directory } = ben.radio;
  say(north, 'X', 4000);
  await pass();
  [playback, queue, directory].forEach(({ state }) => state.subscribe(redraw));
  await pass(3000);

  expect(playback.progress.getState().positionMs).toBe(3000);
  expect(redraw).not.toHaveBeenCalled();
});

/** Ben's phone is 1 s into a 4 s clip from Cy. */
async function startClipFromCy() {
  const { ben, cy, north, pass, say, server } = await createCrew();
  const message = say(north, 'hello', 4 * SECOND);
  await pass(SECOND);
  const emitToBen = server.to(ben.id);
  const deleteSender = () => emitToBen('user.deleted', { userId: cy });
  return { ben, playback: ben.radio.playback, message, pass, deleteSender, emitToBen };
}

test('the playing clip renames a sender who deletes the account', async () => {
  const { playback, pass, deleteSender } = await startClipFromCy();
  deleteSender();
  await pass();
  expect(playback.state.getState().clip.senderName).toBe(DELETED_USER_NAME);
});

test('a replayed clip renames a sender who deletes the account', async () => {
  const { playback, message, pass, deleteSender } = await startClipFromCy();
  playback.replay(message);
  deleteSender();
  await pass();
  expect(playback.state.getState().clip.senderName).toBe(DELETED_USER_NAME);
});

test('renaming the sender does not restart the playing clip', async () => {
  const { ben, pass, deleteSender } = await startClipFromCy();
  deleteSender();
  await pass(10 * SECOND);
  expect(ben.speaker.stretches).toMatchObject([{ fromMs: 0, reachedEnd: true }]);
});

test('renaming the sender keeps the position of a paused clip', async () => {
  const { playback, pass, deleteSender } = await startClipFromCy();
  playback.pause();
  const expected = playback.progress.getState().positionMs;
  deleteSender();
  await pass();
  expect(expected).toBeGreaterThan(0);
  expect(playback.progress.getState().positionMs).toBe(expected);
});

test('the playing clip renames a sender who is deleted between two catch-ups', async () => {
  const { playback, pass, deleteSender, emitToBen } = await startClipFromCy();
  emitToBen('resync');
  deleteSender();
  emitToBen('resync');
  await pass();
  expect(playback.state.getState().clip.senderName).toBe(DELETED_USER_NAME);
});
