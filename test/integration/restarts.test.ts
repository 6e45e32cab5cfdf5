import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startBuiltServer } from '../support/builtServer';
import { NO_LIMITS } from '../support/server';
import { createGroupWithClients } from './groupFixture';

let server;
beforeAll(async () => void (server = await startBuiltServer({ limits: NO_LIMITS })));
afterAll(() => server.close());

function recordConfirmedIds(phones) {
  const confirmedIds = [];
  phones.forEach(({ session }) =>
    session.sessionEvents.on('sent', ({ id }) => confirmedIds.push(id)),
  );
  return confirmedIds;
}

test(
  'a server killed three times during traffic loses and duplicates no message',
  { timeout: 180_000 },
  async () => {
    const { id, phones, listStoredMessages } = await createGroupWithClients(
      server,
      'Ana',
      'Ben',
      'Cy',
      'Dee',
    );
    const [listener, ...talkers] = phones;
    const confirmedIds = recordConfirmedIds(talkers);
    const sentByTalker = talkers.map(() => ({ clips: [], texts: [] }));
    let isRunning = true;
    let killCount = 0;
    const traffic = talkers.flatMap((phone, talkerIndex) => {
      const { clips, texts } = sentByTalker[talkerIndex];
      const appendLabel = (list) => list[list.push(`${talkerIndex}.${list.length}`) - 1];
      // Four clips for each run of the server, so that however slowly it starts, no queue overflows.
      const talk = () =>
        clips.length < 4 * (killCount + 1) ? phone.talk(id, appendLabel(clips)) : sleep(50);
      const sendText = () =>
        phone.getOutboxItems().length < 3
          ? phone.session.outbox.addText(id, appendLabel(texts))
          : sleep(1);
      return [talk, sendText].map(async (sendNext) => {
        while (isRunning) await sendNext();
      });
    });

    try {
      for (; killCount < 3; killCount++) {
        const countPlayedClips = () => listener.speaker.getPlayedClips().length;
        await expect.poll(countPlayedClips).toBeGreaterThan(countPlayedClips());
        await server.stop('SIGKILL');
        await server.start();
        phones.forEach((phone) => phone.noticeNetworkChange());
      }
    } finally {
      isRunning = false;
      await Promise.all(traffic);
    }
    await expect.poll(() => talkers.flatMap((phone) => phone.getOutboxItems())).toEqual([]);
    await expect
      .poll(listener.speaker.getPlayedClips)
      .toHaveLength(sentByTalker.flatMap(({ clips }) => clips).length);

    const messages = await listStoredMessages();
    expect(messages.map((message) => message.id).sort()).toEqual(confirmedIds.sort());
    expect(messages.map(({ seq }) => seq)).toEqual(messages.map((_, index) => index + 1));
    sentByTalker.forEach(({ clips, texts }, talkerIndex) => {
      const isFromTalker = (words) => words?.startsWith(`${talkerIndex}.`);
      expect(messages.map(({ body }) => body).filter(isFromTalker)).toEqual(texts);
      expect(listener.speaker.getPlayedClips().filter(isFromTalker)).toEqual(clips);
    });
  },
);

test('a clip resent after a lost ack and a restart of both sides keeps its id, and is heard once', async () => {
  const { id, phones, listStoredMessages } = await createGroupWithClients(server, 'Ana', 'Ben');
  const [ana, ben] = phones;
  ben.kill();
  // Without a sync the phone cannot find its clip on the server, so it has to send it again.
  ana.traffic.lost = new Set(['ack', 'message', '/sync']);
  await ana.talk(id, 'once');
  await expect.poll(() => listStoredMessages()).toHaveLength(1);
  const [first] = await listStoredMessages();
  ana.kill();
  await server.stop('SIGKILL');

  await server.start();
  ana.traffic.lost.delete('ack');
  await Promise.all([ana.launch(), ben.launch()]);
  const confirmedIds = recordConfirmedIds([ana]);
  await expect.poll(() => confirmedIds).toEqual([first.id]);
  await ana.talk(id, 'next');

  await expect.poll(ben.speaker.getPlayedClips).toEqual(['once', 'next']);
  await expect.poll(() => ben.session.conversationStore.find(id).unreadCount).toBe(0);
  expect(await listStoredMessages()).toHaveLength(2);
});
