import { MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createCrew } from '../../test/support/memory/world';
import { Unreachable } from './net/transport';

const tracesOf = ({ disk }, userId) =>
  [...disk.values, ...disk.files.keys()]
    .filter((entry) => String(entry).includes(userId))
    .map((entry) => [entry].flat()[0]);

/** Ben has a saved voice, a waiting clip, a draft and a failed clip. */
async function withBelongings() {
  const crew = await createCrew();
  const { ben, north, south, finish, say, server } = crew;
  ben.radio.playback.pause();
  await finish(ben.radio.savedVoices.save(say(north, 'private')));
  ben.radio.drafts.set(north, 'Half a thought');
  server.expel(south, ben.id);
  await ben.talk(south, 'unsent');
  return crew;
}

test('with no server, a stored session opens on the last known conversations', async () => {
  const { ben, pass } = await createCrew();
  ben.link.cut();
  await ben.restart();
  await pass(MINUTE);
  expect(ben.radio.directory.state.getState()).toMatchObject({
    isKnown: true,
    conversations: [{ name: 'North' }, { name: 'South' }],
  });
});

test('with no server, signing out or in fails clearly and changes nothing', async () => {
  const { ben, finish } = await createCrew();
  ben.link.cut();
  await expect(finish(ben.client.signOut())).rejects.toThrow(Unreachable);
  expect(ben.isSignedIn()).toBe(true);

  await ben.reconnect();
  await finish(ben.client.signOut());
  ben.link.cut();
  await expect(ben.signIn('Ben')).rejects.toThrow(Unreachable);
  expect(ben.isSignedIn()).toBe(false);
});

test('a refused token returns to sign-in, and what was unsent goes when its owner is back', async () => {
  const { ana, ben, north, pass, server } = await createCrew();
  ben.link.cut();
  await ben.talk(north, 'kept');
  server.tokens.delete(ben.disk.secrets.get('farhail.token'));
  await ben.reconnect();
  expect(ben.client.state.getState()).toEqual({ phase: 'signedOut', wasRefused: true });
  expect(ben.disk.secrets.size).toBe(0);

  await ben.signIn('Ben');
  await pass(2 * SECOND);
  expect(ana.speaker.heard()).toEqual(['kept']);
});

test('after a refused token, the next account sends nothing of the last one’s', async () => {
  const { ben, north, pass, server } = await createCrew();
  ben.link.cut();
  await ben.talk(north, 'Ben’s');
  server.tokens.clear();
  await ben.reconnect();
  await ben.signIn('Cy');
  await pass(MINUTE);
  expect(server.messagesIn(north)).toEqual([]);
});

test('signing out stops the sound, the microphone, the background session and the socket', async () => {
  const { ben, north, finish, pass, say, server } = await createCrew();
  const { radio } = ben;
  say(north, 'X', 4000);
  await pass();
  radio.hold.press(north);
  await pass(SECOND);
  await finish(ben.client.signOut());
  radio.wake();
  await pass(MINUTE);

  expect(ben.client.state.getState()).toEqual({ phase: 'signedOut', wasRefused: false });
  expect([ben.speaker.heard(), ben.microphone.isOn, ben.standby]).toEqual([[], false, null]);
  expect([server.sockets.size, ben.link.dialledAt.length]).toEqual([1, 1]);
  expect([...ben.disk.files]).toEqual([]);
});

test('the next account sees nothing of the last one’s, whose saved voices wait for them', async () => {
  const { ben, north, finish, pass } = await withBelongings();
  await finish(ben.client.signOut());
  expect(tracesOf(ben, ben.id).filter((name) => !/saved|settings/.test(name))).toEqual([]);

  await ben.signIn('Ana');
  await pass(5 * SECOND);
  const { outbox, savedVoices, drafts } = ben.radio;
  expect([outbox.state.getState().items, savedVoices.state.getState().voices]).toEqual([[], []]);
  expect([drafts.get(north), ben.speaker.stretches]).toEqual(['', []]);

  await finish(ben.client.signOut());
  await ben.signIn('Ben');
  ben.radio.savedVoices.play(ben.radio.savedVoices.state.getState().voices[0]);
  await pass(5 * SECOND);
  expect(ben.speaker.heard()).toEqual(['private']);
});

test('deleting the account leaves nothing of it on the phone', async () => {
  const { ben, finish } = await withBelongings();
  await finish(ben.client.deleteAccount());
  expect([...tracesOf(ben, ben.id), ...ben.disk.secrets]).toEqual([]);
});

test('a draft outlives the app until it is cleared', async () => {
  const { ben, north, south, pass } = await createCrew();
  ben.radio.drafts.set(north, 'Two\nlines ');
  ben.radio.drafts.set(south, 'Sent');
  ben.radio.drafts.set(south, '');
  await pass();
  await ben.restart();
  expect([north, south].map(ben.radio.drafts.get)).toEqual(['Two\nlines ', '']);
});

test('starting twice opens one radio, so a clip is not played twice', async () => {
  const { ben, north, finish, pass, say } = await createCrew();
  await finish(Promise.all([ben.launch(), ben.client.start()]));
  await finish(ben.client.start());
  say(north, 'X');
  await pass(2 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('the push token is given to the server once', async () => {
  const { ben } = await createCrew();
  const patches = [];
  ben.link.refuses = (route, body) => void (route === 'PATCH /me' && patches.push(body));
  await ben.restart();
  await ben.reconnect();
  expect(patches).toEqual([{ pushToken: ben.pushToken }]);
});
