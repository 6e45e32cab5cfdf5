import { setTimeout as sleep } from 'node:timers/promises';
import { SOCKET } from '@farhail/protocol';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { createGroupWithClients } from './groupFixture';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('a frozen app with an open socket gets one push for three clips, and a tap plays them all', async () => {
  const { id, phones } = await createGroupWithClients(server, 'Ana', 'Ben', 'Cy');
  const [ana, ben] = phones;
  ben.lock();
  ben.suspend();
  for (const words of ['one', 'two', 'three']) await ana.talk(id, words);
  await expect.poll(ana.getOutboxItems).toEqual([]);
  await sleep(SOCKET.receiptTimeoutMs + 300);
  await expect
    .poll(() => server.pushes)
    .toEqual([{ pushToken: ben.pushToken, kind: 'clip', conversationId: id }]);
  expect(ben.speaker.playbackSegments).toEqual([]);

  ben.tapPush(server.pushes[0]);
  await expect.poll(ben.speaker.getPlayedClips).toEqual(['one', 'two', 'three']);
  expect([ben.tones, ben.traffic.connectAttemptCount]).toEqual([[], 1]);
});

test('a locked phone plays a clip but receives no speaking events until it is unlocked', async () => {
  const { id, phones } = await createGroupWithClients(server, 'Ana', 'Ben');
  const [ana, ben] = phones;
  const indicators = [];
  const waitForRoundTrip = () => ben.session.connection.emitWithAck('read', { conversationId: id });
  ben.session.connection.on('member.speaking', ({ speaking }) => indicators.push(speaking));
  ben.lock();
  await waitForRoundTrip();
  await ana.talk(id, 'locked');
  await expect.poll(ben.speaker.getPlayedClips).toEqual(['locked']);
  expect(indicators).toEqual([]);

  ben.unlock();
  await waitForRoundTrip();
  await ana.talk(id, 'unlocked');
  await expect.poll(() => indicators).toContain(true);
});

test.each(['before', 'after'])(
  'a link cut in mid-hold, and back %s the release, loses nothing',
  async (when) => {
    const { id, phones, listStoredMessages } = await createGroupWithClients(server, 'Ana', 'Ben');
    const [ana, ben] = phones;
    const getSpeakerIds = () => ben.session.speakers.getState()[id];
    async function reconnect() {
      ana.link.restore();
      ana.noticeNetworkChange();
      await expect.poll(ana.session.connection.isOnline).toBe(true);
    }
    await ana.talk(id, 'offline', async () => {
      await expect.poll(getSpeakerIds).toHaveLength(1);
      ana.link.cut();
      await expect.poll(getSpeakerIds).toEqual([]);
      if (when === 'before') await reconnect();
    });
    if (when === 'after') await reconnect();
    await ana.talk(id, 'next');

    await expect.poll(ben.speaker.getPlayedClips).toEqual(['offline', 'next']);
    expect(await listStoredMessages()).toHaveLength(2);
  },
);

test('a clip corrupted in transit is sent again and heard once', async () => {
  const { id, phones, listStoredMessages } = await createGroupWithClients(server, 'Ana', 'Ben');
  const [ana, ben] = phones;
  ana.traffic.corruptsNextChunk = true;
  await ana.talk(id, 'intact');

  await expect.poll(ben.speaker.getPlayedClips).toEqual(['intact']);
  expect(ana.traffic.requests.filter((path) => path === '/media')).toHaveLength(2);
  expect(await listStoredMessages()).toHaveLength(1);
});

test('a phone signs itself out when its account is deleted on another', async () => {
  const { owner, phones } = await createGroupWithClients(server, 'Ana');
  await owner.api.deleteAccount();
  await expect
    .poll(phones[0].client.state.getState)
    .toEqual({ phase: 'signedOut', endReason: 'accountDeleted' });
});
