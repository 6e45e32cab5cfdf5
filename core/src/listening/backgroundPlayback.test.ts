import { MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

async function emitHeartbeats({ ben, advanceTime }, seconds) {
  for (let second = 0; second < seconds; second++) {
    ben.backgroundAudio.onHeartbeat();
    await advanceTime(SECOND);
  }
}

test('a locked phone with frozen timers plays what arrives, and names it on the lock screen', async () => {
  const { ben, north, south, advanceTime, sendClip } = await createGroupFixture();
  ben.lock();
  ben.freezeTimers();
  sendClip(north, 'short');
  await advanceTime();
  sendClip(south, 'long', 6000);
  expect(ben.lockScreen).toEqual(['North', 'Cy']);
  await advanceTime(10 * SECOND);

  expect(ben.speaker.getPlayedClips()).toEqual(['short', 'long']);
  expect([ben.lockScreen, ben.tones]).toEqual([['Farhail', 'Listening'], []]);
});

test('with frozen timers a dead connection is detected, and the outbox and queue resume after it', async () => {
  const fixture = await createGroupFixture();
  const { ana, ben, north, sendClip } = fixture;
  ben.link.silence();
  await ben.talk(north, 'from the tunnel');
  ben.lock();
  ben.freezeTimers();
  sendClip(north, 'missed');
  await emitHeartbeats(fixture, 30);
  ben.link.restore();
  await emitHeartbeats(fixture, 30);

  expect(ben.speaker.getPlayedClips()).toEqual(['missed']);
  expect(ana.speaker.getPlayedClips()).toEqual(['missed', 'from the tunnel']);
});

test('with autoPlayLocked off, waiting clips cause one notification and play on unlock', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.session.settings.change({ autoPlayLocked: false });
  ben.lock();
  ['X', 'Y', 'Z'].forEach((words) => sendClip(north, words));
  await advanceTime(MINUTE);
  expect([ben.backgroundAudio, ben.speaker.playbackSegments]).toEqual([null, []]);
  expect(ben.tones).toEqual([{ kind: 'clip', conversationId: north }]);

  ben.unlock();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X', 'Y', 'Z']);
});

test('missed clips add no tone to the one that the server pushed', async () => {
  const { ben, north, sendClip } = await createGroupFixture();
  ben.session.settings.change({ autoPlayLocked: false });
  ben.lock();
  ben.link.cut();
  ['X', 'Y'].forEach((words) => sendClip(north, words));
  ben.receivePush({ kind: 'clip', conversationId: north });
  await ben.reconnect();

  expect(ben.session.queue.state.getState().waiting).toHaveLength(2);
  expect(ben.tones).toHaveLength(1);
});

test.each([10 * SECOND, 5 * MINUTE])(
  'an app frozen for %i ms confirms nothing, and a tap plays all',
  async (frozenMs) => {
    const { ben, north, advanceTime, sendClip } = await createGroupFixture();
    ben.session.playback.pause();
    ben.lock();
    ben.suspend();
    ['X', 'Y', 'Z'].forEach((words) => sendClip(north, words));
    await advanceTime(frozenMs);
    expect(ben.link.emitted.map(({ name }) => name)).toEqual(['visibility']);

    ben.tapPush({ kind: 'clip', conversationId: north });
    await advanceTime(3500);
    expect(ben.speaker.getPlayedClips()).toEqual(['X', 'Y', 'Z']);
  },
);

test('Pause on the lock screen lasts until Play or the return to the app', async () => {
  const { ben, north, advanceTime, sendClip } = await createGroupFixture();
  ben.lock();
  for (const [words, resume] of [
    ['X', () => ben.backgroundAudio.onPausedChange(false)],
    ['Y', ben.unlock],
  ]) {
    ben.backgroundAudio.onPausedChange(true);
    sendClip(north, words);
    await advanceTime(5 * SECOND);
    expect(ben.lockScreen).toEqual(['Farhail', 'Listening is paused']);
    resume();
    await advanceTime();
    expect(ben.speaker.getPlayingClips()).toEqual([words]);
    await advanceTime(SECOND);
  }
});

test('Resume in the app restarts a background session paused from the notification shade', async () => {
  const { ben } = await createGroupFixture();
  const { onPausedChange } = ben.backgroundAudio;
  ben.backgroundAudio = null;
  onPausedChange(true);
  ben.session.playback.resume();
  expect(ben.backgroundAudio).not.toBeNull();
});
