import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startBuiltServer } from '../support/builtServer';
import { createTestGroup, signIn } from '../support/people';
import { runAdminCommand } from '../support/runAdmin';
import { createLabelledClip, createLiveClient } from './liveClient';

const server = await startBuiltServer();
afterAll(server.close);

/** Ana's phone is connected, and she is in Ben's public group. */
async function createFixture() {
  const [ana, ben] = [await signIn(server, 'Ana'), await signIn(server, 'Ben')];
  const { id: groupId } = await createTestGroup(ben, [ana]);
  const phone = await createLiveClient(server, ana);
  onTestFinished(phone.shutDown);
  return { ana, ben, groupId, phone };
}

test('delete-message takes a clip out of a connected phone’s queue', async () => {
  const { ben, groupId, phone } = await createFixture();
  // A phone call keeps the clip queued.
  phone.speaker.fault = 'call';
  const mediaKey = await ben.upload('voice', createLabelledClip('insult'));
  const clip = await (
    await ben.connect()
  ).send({ conversationId: groupId, kind: 'voice', mediaKey });
  await expect.poll(() => phone.session.queue.getHead()?.id).toBe(clip.id);

  await runAdminCommand(server.settings, 'delete-message', clip.id);
  await expect.poll(() => phone.session.queue.getHead()?.id).toBeUndefined();
});

test('make-private reaches a connected phone', async () => {
  const { groupId, phone } = await createFixture();
  await runAdminCommand(server.settings, 'make-private', groupId);
  await expect.poll(() => phone.session.conversationStore.find(groupId).isPublic).toBe(false);
});

test('suspend signs a connected phone out', async () => {
  const { ana, phone } = await createFixture();
  await runAdminCommand(server.settings, 'suspend', ana.id);
  await expect.poll(() => phone.client.state.getState().phase).toBe('signedOut');
});
