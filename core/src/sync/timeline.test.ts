import { DELETED_USER_NAME, PAGE_SIZE } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

const upTo = (last, first = 1) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function bensChat(earlierMessages) {
  const crew = await createGroupFixture();
  const write = (count, senderId = crew.cy) =>
    upTo(count).forEach(() => crew.server.post(crew.north, senderId, { body: 'Hi' }));
  write(earlierMessages);
  await crew.advanceTime();
  const timeline = crew.ben.session.getTimeline(crew.north);
  const shown = () => timeline.state.getState().messages.map(({ seq }) => seq);
  return { ...crew, timeline, write, shown };
}

test('Chat opens on the newest page, and scrolls back to the start with no gap or repeat', async () => {
  const { advanceTime, shown, timeline, write } = await bensChat(100);
  timeline.follow();
  await advanceTime();
  expect(shown()).toEqual(upTo(100, 101 - PAGE_SIZE.messages));

  for (const older of ['more', 'none']) {
    timeline.loadOlder();
    timeline.loadOlder();
    write(1);
    await advanceTime();
    expect(timeline.state.getState().older).toBe(older);
  }
  expect(shown()).toEqual(upTo(102));
});

test('messages that come while the page loads, or while offline, each show once', async () => {
  const { ben, advanceTime, shown, timeline, write } = await bensChat(2);
  write(1);
  timeline.follow();
  await advanceTime(15);
  write(1);
  await advanceTime();
  ben.link.cut();
  write(2);
  await ben.reconnect();
  expect(shown()).toEqual(upTo(6));
});

test('an own message is in the timeline before it leaves the outbox', async () => {
  const { ben, north, advanceTime, shown, timeline } = await bensChat(0);
  const shownWhenSent = [];
  timeline.follow();
  ben.link.copiesOf = (name) => [name === 'message' ? 100 : 0];
  ben.session.outbox.state.subscribe(({ items }) => items.length || shownWhenSent.push(...shown()));
  await ben.session.outbox.addText(north, 'Mine');
  await advanceTime();
  expect([shownWhenSent, shown()]).toEqual([[1], [1]]);
});

test('offline, Chat shows what the phone remembers, and fills in when the network returns', async () => {
  const { ben, advanceTime, shown, timeline } = await bensChat(3);
  ben.link.cut();
  timeline.follow();
  await advanceTime();
  expect([timeline.state.getState().newest, shown()]).toEqual(['failed', [3]]);

  await ben.reconnect();
  expect([timeline.state.getState().newest, shown()]).toEqual(['ready', [1, 2, 3]]);
});

test('an older page that failed can be asked for again', async () => {
  const { ben, advanceTime, shown, timeline } = await bensChat(50);
  timeline.follow();
  await advanceTime();
  ben.link.cut();
  timeline.loadOlder();
  await advanceTime();
  expect(timeline.state.getState().older).toBe('failed');

  await ben.reconnect();
  timeline.loadOlder();
  await advanceTime();
  expect(shown()).toEqual(upTo(50));
});

test.each(['restore', 'cut'])(
  'a block hides whole pages of messages until Unblock (link: %s)',
  async (link) => {
    const { ana, ben, advanceTime, server, shown, timeline, write } = await bensChat(1);
    write(90, ana.id);
    timeline.follow();
    await advanceTime();
    for (const [blockedIds, seqs] of [
      [[ana.id], [1]],
      [[], upTo(91, 92 - PAGE_SIZE.messages)],
    ]) {
      ben.link[link]();
      server.setBlocked(ben.id, blockedIds);
      await advanceTime();
      await ben.reconnect();
      expect(shown()).toEqual(seqs);
    }
  },
);

test('a Chat reopened after much talk shows no hole', async () => {
  const { advanceTime, shown, timeline, write } = await bensChat(5);
  const close = timeline.follow();
  await advanceTime();
  close();
  write(60);
  await advanceTime();
  timeline.follow();
  await advanceTime();
  expect(shown()).toEqual(upTo(65, 66 - PAGE_SIZE.messages));
});

test('closing one of two screens on the same Chat leaves the other whole', async () => {
  const { advanceTime, timeline } = await bensChat(50);
  timeline.follow();
  const closeSecond = timeline.follow();
  await advanceTime();
  closeSecond();
  expect(timeline.state.getState()).toMatchObject({ newest: 'ready', older: 'more' });
});

test('a page that arrives after its sender was deleted does not restore the name', async () => {
  const { ben, cy, north, advanceTime, say, server } = await createGroupFixture();
  say(north, 'hello');
  await advanceTime();
  const timeline = ben.session.getTimeline(north);
  timeline.follow();
  server.to(ben.id)('user.deleted', { userId: cy });
  await advanceTime();
  expect(timeline.state.getState()).toMatchObject({
    newest: 'ready',
    messages: [{ senderName: DELETED_USER_NAME }],
  });
});
