import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createConnectedGroup } from '../server/groupHelpers';
import { startTestServer } from '../support/server';
import { createLiveClient } from './liveClient';

const server = await startTestServer();
afterAll(() => server.close());

/** Ana is speaking, and Ben's app shows it. */
async function startSpeaking() {
  const { id: conversationId, ana, ben } = await createConnectedGroup(server);
  const { session, shutDown } = await createLiveClient(server, ben);
  onTestFinished(shutDown);
  const setSpeaking = (speaking) =>
    ana.emitWithAck('member.speaking', { conversationId, speaking });
  const getSpeakerIds = () => session.speakers.getState()[conversationId];
  await setSpeaking(true);
  await expect.poll(getSpeakerIds).toEqual([ana.id]);

  /** Returns the speakers at the moment the clip arrives. */
  async function deliverClip() {
    const arrival = new Promise((resolve) =>
      session.connection.on('message', () => resolve(getSpeakerIds())),
    );
    await ana.talk(conversationId);
    return arrival;
  }
  return { talkerId: ana.id, setSpeaking, getSpeakerIds, deliverClip };
}

test('the indicator has ended when the clip arrives', async () => {
  const { setSpeaking, deliverClip } = await startSpeaking();
  await setSpeaking(false);
  expect(await deliverClip()).toEqual([]);
});

test('the indicator ends after a press that sends no clip', async () => {
  const { setSpeaking, getSpeakerIds } = await startSpeaking();
  await setSpeaking(false);
  await expect.poll(getSpeakerIds).toEqual([]);
});

test('the indicator shows a new press after the previous clip arrives', async () => {
  const { talkerId, setSpeaking, getSpeakerIds, deliverClip } = await startSpeaking();
  await setSpeaking(false);
  await setSpeaking(true);
  await deliverClip();
  await expect.poll(getSpeakerIds).toEqual([talkerId]);
});
