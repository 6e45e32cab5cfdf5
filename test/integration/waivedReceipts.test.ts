import { SOCKET } from '@farhail/protocol';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { clipFrameParser } from '../../core/src/net/clipFrameParser';
import { createConnectedGroup, SPEECH } from '../server/groupHelpers';
import { startLinkProxy } from '../support/linkProxy';
import { connectPhone } from '../support/phone';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

function confirmClips({ socket }) {
  socket.on('message', ({ id, skipReceipt }) => {
    if (!skipReceipt) socket.emit('received', { messageId: id });
  });
}

/** Sends clips until a receipt is waived. */
async function createWaivedListener() {
  const { id: groupId, ana, ben, cy: stockClient } = await createConnectedGroup(server);
  const pushToken = crypto.randomUUID();
  ben.close();
  const link = await startLinkProxy(server.url);
  onTestFinished(link.close);
  const listener = await connectPhone(link.url, ben.token, {
    auth: { clipFrames: true },
    parser: clipFrameParser,
  });
  await ben.api.patchAccount({ pushToken });
  [listener, stockClient].forEach(confirmClips);

  async function deliverClip() {
    const message = await ana.talk(groupId, SPEECH);
    const event = await listener.waitFor('message', ({ id }) => id === message.id);
    return { event, stockEvent: await stockClient.receive(message) };
  }
  await expect.poll(deliverClip).toMatchObject({ event: { skipReceipt: true } });

  const getPushCount = () => server.pushes.filter((push) => push.pushToken === pushToken).length;
  return { listener, link, deliverClip, getPushCount, sendClip: () => ana.talk(groupId) };
}

test('the clip after an exhausted waiver needs a receipt', async () => {
  const { deliverClip } = await createWaivedListener();
  const waivedClipCount = Math.floor(SOCKET.listenerWindow.maxBytes / SPEECH.length);
  for (let clipCount = 1; clipCount < waivedClipCount; clipCount++) await deliverClip();
  expect((await deliverClip()).event).not.toHaveProperty('skipReceipt');
});

test('a background app is asked for every receipt', async () => {
  const { listener, deliverClip } = await createWaivedListener();
  await listener.emitWithAck('visibility', { visible: false });
  expect((await deliverClip()).event).not.toHaveProperty('skipReceipt');
});

test('a stock client is asked for every receipt', async () => {
  const { deliverClip } = await createWaivedListener();
  expect((await deliverClip()).stockEvent).not.toHaveProperty('skipReceipt');
});

test('after a waived receipt, only a phone that answers no ping gets the push', async () => {
  const responsive = await createWaivedListener();
  await responsive.deliverClip();
  const unresponsive = await createWaivedListener();
  unresponsive.link.silence();
  await unresponsive.sendClip();

  await expect.poll(unresponsive.getPushCount, { timeout: 40_000 }).toBe(1);
  expect(responsive.getPushCount()).toBe(0);
});
