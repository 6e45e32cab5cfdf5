import { DELETED_USER_NAME, PAGE_SIZE } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createCrew } from '../../../test/support/memory/world';

const upTo = (last, first = 1) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function bensChat(earlierMessages) {
  const crew = await createCrew();
  const write = (count, senderId = crew.cy) =>
    upTo(count).forEach(() => crew.server.post(crew.north, senderId, { body: 'Hi' }));
  write(earlierMessages);
  await crew.pass();
  const timeline = crew.ben.radio.timelineOf(crew.north);
  const shown = () => timeline.state.getState().messages.map(({ seq }) => seq);
  return { ...crew, timeline, write, shown };
}

test('Chat opens on the newest page, and scrolls back to the start with no gap or repeat', async () => {
  const { pass, shown, timeline, write } = await bensChat(100);
  timeline.follow();
  await pass();
  expect(shown()).toEqual(upTo(100, 101 - PAGE_SIZE.messages));

  for (const older of ['more', 'none']) {
    timeline.loadOlder();
    timeline.loadOlder();
    write(1);
    await pass();
    expect(timeline.state.getState().older).toBe(older);
  }
  expect(shown()).toEqual(upTo(102));
});

test('messages that come while the page loads, or while offline, each show once', async () => {
  const { ben, pass, shown, timeline, write } = await bensChat(2);
  write(1);
  timeline.follow();
  await pass(15);
  write(1);
  await pass();
  ben.link.cut();
  write(2);
  await ben.reconnect();
  expect(shown()).toEqual(upTo(6));
});

test('an own message is in the timeline before it leaves the outbox', async () => {
  const { ben, north, pass, shown, timeline } = await bensChat(0);
  const shownWhenSent = [];
  timeline.follow();
  ben.link.copiesOf = (name) => [name === 'message' ? 100 : 0];
  ben.radio.outbox.state.subscribe(({ items }) => items.length || shownWhenSent.push(...shown()));
  await ben.radio.outbox.addText(north, 'Mine');
  await pass();
  expect([shownWhenSent, shown()]).toEqual([[1], [1]]);
});

test('offline, Chat shows what the phone remembers, and fills in when the network returns', async () => {
  const { ben, pass, shown, timeline } = await bensChat(3);
  ben.link.cut();
  timeline.follow();
  await pass();
  expect([timeline.state.getState().newest, shown()]).toEqual(['failed', [3]]);

  await ben.reconnect();
  expect([timeline.state.getState().newest, shown()]).toEqual(['ready', [1, 2, 3]]);
});

test('an older page that failed can be asked for again', async () => {
  const { ben, pass, shown, timeline } = await bensChat(50);
  timeline.follow();
  await pass();
  ben.link.cut();
  timeline.loadOlder();
  await pass();
  expect(timeline.state.getState().older).toBe('failed');

  await ben.reconnect();
  timeline.loadOlder();
  await pass();
  expect(shown()).toEqual(upTo(50));
});

test.each(['restore', 'cut'])(
  'a block hides whole pages of messages until Unblock (link: %s)',
  async (link) => {
    const { ana, ben, pass, server, shown, timeline, write } = await bensChat(1);
    write(90, ana.id);
    timeline.follow();
    await pass();
    for (const [blockedIds, seqs] of [
      [[ana.id], [1]],
      [[], upTo(91, 92 - PAGE_SIZE.messages)],
    ]) {
      ben.link[link]();
      server.setBlocked(ben.id, blockedIds);
      await pass();
      await ben.reconnect();
      expect(shown()).toEqual(seqs);
    }
  },
);

test('a Chat reopened after much talk shows no hole', async () => {
  const { pass, shown, timeline, write } = await bensChat(5);
  const close = timeline.follow();
  await pass();
  close();
  write(60);
  await pass();
  timeline.follow();
  await pass();
  expect(shown()).toEqual(upTo(65, 66 - PAGE_SIZE.messages));
});

test('closing one of two screens on the same Chat leaves the other whole', async () => {
  const { pass, timeline } = await bensChat(50);
  timeline.follow();
  const closeSecond = timeline.follow();
  await pass();
  closeSecond();
  expect(timeline.state.getState()).toMatchObject({ newest: 'ready', older: 'more' });
});

test('a page that arrives after its sender was deleted does not restore the name', async () => {
  const { ben, cy, north, pass, say, server } = await createCrew();
  say(north, 'hello');
  await pass();
  const timeline = ben.radio.timelineOf(north);
  timeline.follow();
  server.to(ben.id)('user.deleted', { userId: cy });
  await pass();
  expect(timeline.state.getState()).toMatchObject({
    newest: 'ready',
    messages: [{ senderName: DELETED_USER_NAME }],
  });
});
