import { MINUTE, SECOND } from '@farhail/protocol';
import { expect, test, vi } from 'vitest';
import { createHeadlessDevice } from '../../dev/headless/device';
import { createGroupFixture } from '../../test/support/memory/environment';
import { NetworkError } from './net/transport';

const findStoredEntries = ({ disk }, userId) =>
  [...disk.values, ...disk.files.keys()]
    .filter((entry) => String(entry).includes(userId))
    .map((entry) => [entry].flat()[0]);

/** Ben has a saved voice, a waiting clip, a draft and a failed clip. */
async function createFixtureWithStoredData() {
  const fixture = await createGroupFixture();
  const { ben, north, south, awaitWithFakeTime, sendClip, server } = fixture;
  ben.session.playback.pause();
  await awaitWithFakeTime(ben.session.savedVoices.save(sendClip(north, 'private')));
  ben.session.drafts.set(north, 'Half a thought');
  server.removeMembership(south, ben.id);
  await ben.talk(south, 'unsent');
  return fixture;
}

test('with no server, a stored session opens on the last known conversations', async () => {
  const { ben, advanceTime } = await createGroupFixture();
  ben.link.cut();
  await ben.restart();
  await advanceTime(MINUTE);
  expect(ben.session.conversationStore.state.getState()).toMatchObject({
    isKnown: true,
    conversations: [{ name: 'North' }, { name: 'South' }],
  });
});

test('with no server, signing out or in fails clearly and changes nothing', async () => {
  const { ben, awaitWithFakeTime } = await createGroupFixture();
  ben.link.cut();
  await expect(awaitWithFakeTime(ben.client.signOut())).rejects.toThrow(NetworkError);
  expect(ben.isSignedIn()).toBe(true);

  await ben.reconnect();
  await awaitWithFakeTime(ben.client.signOut());
  ben.link.cut();
  await expect(ben.signIn('Ben')).rejects.toThrow(NetworkError);
  expect(ben.isSignedIn()).toBe(false);
});

test('a rejected token returns to sign-in, and the outbox is sent when its owner signs in again', async () => {
  const { ana, ben, north, advanceTime, server } = await createGroupFixture();
  ben.link.cut();
  await ben.talk(north, 'kept');
  server.tokens.delete(ben.disk.secrets.get('farhail.token'));
  await ben.reconnect();
  expect(ben.client.state.getState()).toEqual({ phase: 'signedOut', endReason: 'refused' });
  expect(ben.disk.secrets.size).toBe(0);

  await ben.signIn('Ben');
  await advanceTime(2 * SECOND);
  expect(ana.speaker.getPlayedClips()).toEqual(['kept']);
});

test('after a rejected token, the next account sends nothing of the last one’s', async () => {
  const { ben, north, advanceTime, server } = await createGroupFixture();
  ben.link.cut();
  await ben.talk(north, 'Ben’s');
  server.tokens.clear();
  await ben.reconnect();
  await ben.signIn('Cy');
  await advanceTime(MINUTE);
  expect(server.listMessages(north)).toEqual([]);
});

test('signing out stops the sound, the microphone, the background session and the socket', async () => {
  const { ben, north, awaitWithFakeTime, advanceTime, sendClip, server } =
    await createGroupFixture();
  const { session } = ben;
  sendClip(north, 'X', 4000);
  await advanceTime();
  session.pushToTalk.press(north);
  await advanceTime(SECOND);
  await awaitWithFakeTime(ben.client.signOut());
  session.retryPendingWork();
  await advanceTime(MINUTE);

  expect(ben.client.state.getState()).toEqual({ phase: 'signedOut', endReason: 'signedOut' });
  expect([ben.speaker.getPlayedClips(), ben.microphone.isOn, ben.backgroundAudio]).toEqual([
    [],
    false,
    null,
  ]);
  expect([server.sockets.size, ben.link.connectAttemptTimes.length]).toEqual([1, 1]);
  expect([...ben.disk.files]).toEqual([]);
});

test('signing out releases the preloaded clip', async () => {
  const { ben, north, awaitWithFakeTime, advanceTime, sendClip } = await createGroupFixture();
  sendClip(north, 'playing', 4000);
  sendClip(north, 'waiting', 4000);
  await advanceTime(SECOND);
  expect(ben.speaker.preparedUri).not.toBeNull();

  await awaitWithFakeTime(ben.client.signOut());
  await advanceTime(MINUTE);
  expect(ben.speaker.preparedUri).toBeNull();
});

test('the next account sees nothing of the last one’s, whose saved voices wait for them', async () => {
  const { ben, north, awaitWithFakeTime, advanceTime } = await createFixtureWithStoredData();
  await awaitWithFakeTime(ben.client.signOut());
  expect(findStoredEntries(ben, ben.id).filter((name) => !/saved|settings/.test(name))).toEqual([]);

  await ben.signIn('Ana');
  await advanceTime(5 * SECOND);
  const { outbox, savedVoices, drafts } = ben.session;
  expect([outbox.state.getState().items, savedVoices.state.getState().voices]).toEqual([[], []]);
  expect([drafts.get(north), ben.speaker.playbackSegments]).toEqual(['', []]);

  await awaitWithFakeTime(ben.client.signOut());
  await ben.signIn('Ben');
  ben.session.savedVoices.play(ben.session.savedVoices.state.getState().voices[0]);
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['private']);
});

test('deleting the account leaves nothing of it on the phone', async () => {
  const { ben, awaitWithFakeTime } = await createFixtureWithStoredData();
  await awaitWithFakeTime(ben.client.deleteAccount());
  expect([...findStoredEntries(ben, ben.id), ...ben.disk.secrets]).toEqual([]);
});

test('a draft outlives the app until it is cleared', async () => {
  const { ben, north, south, advanceTime } = await createGroupFixture();
  ben.session.drafts.set(north, 'Two\nlines ');
  ben.session.drafts.set(south, 'Sent');
  ben.session.drafts.set(south, '');
  await advanceTime();
  await ben.restart();
  expect([north, south].map(ben.session.drafts.get)).toEqual(['Two\nlines ', '']);
});

test('starting twice opens one session, so a clip is not played twice', async () => {
  const { ben, north, awaitWithFakeTime, advanceTime, sendClip } = await createGroupFixture();
  await awaitWithFakeTime(Promise.all([ben.launch(), ben.client.start()]));
  await awaitWithFakeTime(ben.client.start());
  sendClip(north, 'X');
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['X']);
});

test('the push token is given to the server once', async () => {
  const { ben } = await createGroupFixture();
  const patches = [];
  ben.link.getInjectedError = (route, body) => void (route === 'PATCH /me' && patches.push(body));
  await ben.restart();
  await ben.reconnect();
  expect(patches).toEqual([{ pushToken: ben.pushToken }]);
});

test('a push registration that failed on the phone is retried after a reconnect', async () => {
  const { createTestClient } = await createGroupFixture();
  const register = vi.fn().mockRejectedValueOnce(new Error('Failed')).mockResolvedValue('token');
  const phone = await createTestClient('Ben', {
    push: { ...createHeadlessDevice(new Map(), {}).push, register },
  });
  await phone.reconnect();
  expect(phone.link.requests).toContain('PATCH /me');
});
