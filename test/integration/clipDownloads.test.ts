import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { createGroupWithClients } from './groupFixture';

const server = await startTestServer();
afterAll(() => server.close());

/** The listener has received a clip, and has neither played nor cached it. */
async function createUncachedClip() {
  const { id: groupId, phones } = await createGroupWithClients(server, 'Ana', 'Ben');
  const [listener, sender] = phones;
  listener.session.playback.pause();
  await sender.talk(groupId, 'hello');
  await expect.poll(() => listener.speaker.preparedUri).toBeTruthy();
  listener.disk.clearCache();
  const [clip] = listener.session.queue.listClips();
  return { listener, sender, clip };
}

test('a clip with an expired URL plays with a new one', async () => {
  const { listener, clip } = await createUncachedClip();
  const mediaUrl = clip.mediaUrl.replace(/expires=\d+/, 'expires=1');
  listener.session.playback.replay({ ...clip, mediaUrl });
  await expect.poll(() => listener.speaker.getPlayedClips()).toEqual(['hello']);
});

test('a queued clip whose file the server no longer has is skipped', async () => {
  const { listener, sender, clip } = await createUncachedClip();
  listener.traffic.lost.add('message.deleted');
  await sender.session.messageDeletions.deleteMessage(clip);
  listener.session.playback.resume();
  await expect.poll(() => listener.notices).toMatchObject([{ kind: 'unplayable' }]);
});
