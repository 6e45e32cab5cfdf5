import { afterAll, expect, onTestFinished, test } from 'vitest';
import { clipFrameParser } from '../../core/src/net/clipFrameParser';
import { createConnectedGroup, SHORT_CLIP } from '../server/groupHelpers';
import { connectPhone } from '../support/phone';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

/** Sends a clip to a socket that asked for clip frames. Returns its event and its raw frames. */
async function deliverClipFrame() {
  const { id: groupId, ana, ben } = await createConnectedGroup(server);
  await ana.api.patchAccount({ displayName: 'Zoë 李 🚚' });
  const listener = await connectPhone(server.url, ben.token, {
    auth: { clipFrames: true },
    parser: clipFrameParser,
  });
  onTestFinished(listener.close);
  await listener.flushPendingEvents();
  const frames = [];
  listener.socket.io.engine.on('message', (frame) => frames.push(frame));
  const message = await ana.talk(groupId);
  return { message, frames, event: await listener.waitFor('message'), stockClient: ben };
}

test('a message and its clip arrive in one frame', async () => {
  const { frames } = await deliverClipFrame();
  expect(frames).toHaveLength(1);
});

test('a clip frame decodes to the event that a stock client receives', async () => {
  const { message, event, stockClient } = await deliverClipFrame();
  expect(event).toEqual({ ...message, clip: SHORT_CLIP });
  expect(await stockClient.receive(message)).toEqual(event);
});

test('a clip frame decodes from an ArrayBuffer, as phones receive it', async () => {
  const { message, frames } = await deliverClipFrame();
  const decoder = new clipFrameParser.Decoder();
  const events = [];
  decoder.on('decoded', ({ data }) => events.push(data));

  decoder.add(new Uint8Array(frames[0]).buffer);

  expect(events).toEqual([['message', { ...message, clip: new Uint8Array(SHORT_CLIP) }]]);
});
