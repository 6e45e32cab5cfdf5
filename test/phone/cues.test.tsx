import { createClient } from '@farhail/core';
import { MINUTE, SECOND } from '@farhail/protocol';
import { createNativeDevice } from '../../mobile/services';
import { createSeededRandom } from '../support/memory/seededRandom';
import { createMemoryLink } from '../support/memory/link';
import { createMemoryServer } from '../support/memory/server';
import { advanceTime, awaitWithFakeTime, lock, os } from './nativeHarness';

/** Runs the client on the native adapters, then locks the phone and freezes its timers. */
async function startLockedPhone(preferences = {}) {
  const server = createMemoryServer(os.time, createSeededRandom(1));
  const ben = server.getOrCreateUser('Ben');
  const groupId = server.insertGroup('Fleet North', [server.getOrCreateUser('Ana'), ben]);
  const link = createMemoryLink(server);
  const client = createClient(createNativeDevice(), link.transport);
  await awaitWithFakeTime(client.start());
  await awaitWithFakeTime(client.signIn('Ana@example.com', '000000'));
  client.state.getState().session.settings.change(preferences);
  lock({ freezeTimers: true });
  return { link, sendClip: (words) => server.sendClip(groupId, ben, words, 5 * SECOND) };
}

test('a locked phone says the name, plays the clip and ends with a tone', async () => {
  const { sendClip } = await startLockedPhone({ isDriving: true });
  sendClip('one');
  await advanceTime(10 * SECOND);
  expect(os.completedAudio).toEqual(['speech: Fleet North', 'one', 'tone: queueEnded']);
});

test.each([
  ['was shut down', { state: 'shutDown' }],
  ['loads during the clip', { state: 'unloaded', loadTimeMs: 4 * SECOND }],
])('a tone replaces speech on a locked phone if the engine %s', async (_name, engine) => {
  Object.assign(os.speechEngine, engine);
  const { sendClip } = await startLockedPhone({ isDriving: true });
  sendClip('one');
  await advanceTime(10 * SECOND);
  expect(os.completedAudio).toEqual(['tone: speechFailed', 'one', 'tone: queueEnded']);
});

test('driving mode loads a slow engine before the first clip', async () => {
  Object.assign(os.speechEngine, { state: 'unloaded', loadTimeMs: 4 * SECOND });
  const { sendClip } = await startLockedPhone({ isDriving: true });
  await advanceTime(5 * SECOND);
  sendClip('one');
  await advanceTime(2 * SECOND);
  expect(os.completedAudio).toEqual(['speech: Fleet North']);
});

test('a locked phone sounds a lost and a restored connection', async () => {
  const { link } = await startLockedPhone();
  link.cut();
  await advanceTime(12 * SECOND);
  link.restore();
  await advanceTime(MINUTE);
  expect(os.completedAudio).toEqual(['tone: disconnected', 'tone: reconnected']);
});

test('a tone releases its player, which leaves only the background loop', async () => {
  const { sendClip } = await startLockedPhone();
  sendClip('one');
  await advanceTime(10 * SECOND);
  expect(os.players.size).toBe(1);
});
