import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startBuiltServer } from '../support/builtServer';
import { NO_LIMITS } from '../support/server';
import { createGroupWithClients } from './groupFixture';

let server;
beforeAll(async () => void (server = await startBuiltServer({ limits: NO_LIMITS })));
afterAll(() => server.close());

function confirmationsOf(phones) {
  const confirmed = [];
  phones.forEach(({ session }) => session.sessionEvents.on('sent', ({ id }) => confirmed.push(id)));
  return confirmed;
}

test(
  'a server killed three times during traffic loses and doubles no message',
  { timeout: 180_000 },
  async () => {
    const { id, phones, stored } = await createGroupWithClients(server, 'Ana', 'Ben', 'Cy', 'Dee');
    const [listener, ...talkers] = phones;
    const confirmed = confirmationsOf(talkers);
    const said = talkers.map(() => ({ clips: [], texts: [] }));
    let isBusy = true;
    let kills = 0;
    const traffic = talkers.flatMap((phone, who) => {
      const { clips, texts } = said[who];
      const next = (list) => list[list.push(`${who}.${list.length}`) - 1];
      // Four clips for each run of the server, so that however slowly it starts, no queue overflows.
      const talk = () => (clips.length < 4 * (kills + 1) ? phone.talk(id, next(clips)) : sleep(50));
      const write = () =>
        phone.unsent().length < 3 ? phone.session.outbox.addText(id, next(texts)) : sleep(1);
      return [talk, write].map(async (act) => {
        while (isBusy) await act();
      });
    });

    try {
      for (; kills < 3; kills++) {
        const countPlayedClips = () => listener.speaker.getPlayedClips().length;
        await expect.poll(countPlayedClips).toBeGreaterThan(countPlayedClips());
        await server.stop('SIGKILL');
        await server.start();
        phones.forEach((phone) => phone.noticeNetworkChange());
      }
    } finally {
      isBusy = false;
      await Promise.all(traffic);
    }
    await expect.poll(() => talkers.flatMap((phone) => phone.unsent())).toEqual([]);
    await expect
      .poll(listener.speaker.getPlayedClips)
      .toHaveLength(said.flatMap(({ clips }) => clips).length);

    const messages = await stored();
    expect(messages.map((message) => message.id).sort()).toEqual(confirmed.sort());
    expect(messages.map(({ seq }) => seq)).toEqual(messages.map((_, index) => index + 1));
    said.forEach(({ clips, texts }, who) => {
      const isTheirs = (words) => words?.startsWith(`${who}.`);
      expect(messages.map(({ body }) => body).filter(isTheirs)).toEqual(texts);
      expect(listener.speaker.getPlayedClips().filter(isTheirs)).toEqual(clips);
    });
  },
);

test('a clip resent after a lost ack and a restart of both sides keeps its id, and is heard once', async () => {
  const { id, phones, stored } = await createGroupWithClients(server, 'Ana', 'Ben');
  const [ana, ben] = phones;
  ben.kill();
  // Without a sync the phone cannot find its clip by catching up, so it has to send it again.
  ana.traffic.lost = new Set(['ack', 'message', '/sync']);
  await ana.talk(id, 'once');
  await expect.poll(() => stored()).toHaveLength(1);
  const [first] = await stored();
  ana.kill();
  await server.stop('SIGKILL');

  await server.start();
  ana.traffic.lost.delete('ack');
  await Promise.all([ana.launch(), ben.launch()]);
  const confirmed = confirmationsOf([ana]);
  await expect.poll(() => confirmed).toEqual([first.id]);
  await ana.talk(id, 'next');

  await expect.poll(ben.speaker.getPlayedClips).toEqual(['once', 'next']);
  await expect.poll(() => ben.session.conversationStore.find(id).unreadCount).toBe(0);
  expect(await stored()).toHaveLength(2);
});
