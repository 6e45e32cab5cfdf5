import { DELETED_USER_NAME, PAGE_SIZE } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

const listSeqs = (last, first = 1) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function createChatFixture(messageCount) {
  const fixture = await createGroupFixture();
  const sendTexts = (count, senderId = fixture.cy) =>
    listSeqs(count).forEach(() =>
      fixture.server.storeMessage(fixture.north, senderId, { body: 'Hi' }),
    );
  sendTexts(messageCount);
  await fixture.advanceTime();
  const timeline = fixture.ben.session.getTimeline(fixture.north);
  const getShownSeqs = () => timeline.state.getState().messages.map(({ seq }) => seq);
  return { ...fixture, timeline, sendTexts, getShownSeqs };
}

test('Chat opens on the newest page, and scrolls back to the start with no gap or repeat', async () => {
  const { advanceTime, getShownSeqs, timeline, sendTexts } = await createChatFixture(100);
  timeline.subscribe();
  await advanceTime();
  expect(getShownSeqs()).toEqual(listSeqs(100, 101 - PAGE_SIZE.messages));

  for (const older of ['more', 'none']) {
    timeline.loadOlder();
    timeline.loadOlder();
    sendTexts(1);
    await advanceTime();
    expect(timeline.state.getState().older).toBe(older);
  }
  expect(getShownSeqs()).toEqual(listSeqs(102));
});

test('messages that come while the page loads, or while offline, each show once', async () => {
  const { ben, advanceTime, getShownSeqs, timeline, sendTexts } = await createChatFixture(2);
  sendTexts(1);
  timeline.subscribe();
  await advanceTime(15);
  sendTexts(1);
  await advanceTime();
  ben.link.cut();
  sendTexts(2);
  await ben.reconnect();
  expect(getShownSeqs()).toEqual(listSeqs(6));
});

test('an own message is in the timeline before it leaves the outbox', async () => {
  const { ben, north, advanceTime, getShownSeqs, timeline } = await createChatFixture(0);
  const shownWhenSent = [];
  timeline.subscribe();
  ben.link.getEventDelaysMs = (name) => [name === 'message' ? 100 : 0];
  ben.session.outbox.state.subscribe(
    ({ items }) => items.length || shownWhenSent.push(...getShownSeqs()),
  );
  await ben.session.outbox.addText(north, 'Mine');
  await advanceTime();
  expect([shownWhenSent, getShownSeqs()]).toEqual([[1], [1]]);
});

test('offline, Chat shows the cached messages, and reloads when the network returns', async () => {
  const { ben, advanceTime, getShownSeqs, timeline } = await createChatFixture(3);
  ben.link.cut();
  timeline.subscribe();
  await advanceTime();
  expect([timeline.state.getState().newest, getShownSeqs()]).toEqual(['failed', [1, 2, 3]]);

  await ben.reconnect();
  expect([timeline.state.getState().newest, getShownSeqs()]).toEqual(['ready', [1, 2, 3]]);
});

test('an older page that failed can be asked for again', async () => {
  const { ben, advanceTime, getShownSeqs, timeline } = await createChatFixture(50);
  timeline.subscribe();
  await advanceTime();
  ben.link.cut();
  timeline.loadOlder();
  await advanceTime();
  expect(timeline.state.getState().older).toBe('failed');

  await ben.reconnect();
  timeline.loadOlder();
  await advanceTime();
  expect(getShownSeqs()).toEqual(listSeqs(50));
});

test.each(['restore', 'cut'])(
  'a block hides whole pages of messages until Unblock (link: %s)',
  async (link) => {
    const { ana, ben, advanceTime, server, getShownSeqs, timeline, sendTexts } =
      await createChatFixture(1);
    sendTexts(90, ana.id);
    timeline.subscribe();
    await advanceTime();
    for (const [blockedIds, seqs] of [
      [[ana.id], [1]],
      [[], listSeqs(91, 92 - PAGE_SIZE.messages)],
    ]) {
      ben.link[link]();
      server.setBlocked(ben.id, blockedIds);
      await advanceTime();
      await ben.reconnect();
      expect(getShownSeqs()).toEqual(seqs);
    }
  },
);

test('a Chat reopened after 60 messages shows the newest page', async () => {
  const { advanceTime, getShownSeqs, timeline, sendTexts } = await createChatFixture(5);
  const close = timeline.subscribe();
  await advanceTime();
  close();
  sendTexts(60);
  await advanceTime();
  timeline.subscribe();
  await advanceTime();
  expect(getShownSeqs()).toEqual(listSeqs(65, 66 - PAGE_SIZE.messages));
});

test('closing one of two screens on the same Chat leaves the other whole', async () => {
  const { advanceTime, timeline } = await createChatFixture(50);
  timeline.subscribe();
  const closeSecond = timeline.subscribe();
  await advanceTime();
  closeSecond();
  expect(timeline.state.getState()).toMatchObject({ newest: 'ready', older: 'more' });
});

test('a page that arrives after its sender was deleted does not restore the name', async () => {
  const { ben, cy, north, advanceTime, sendClip, server } = await createGroupFixture();
  sendClip(north, 'hello');
  await advanceTime();
  const timeline = ben.session.getTimeline(north);
  timeline.subscribe();
  server.createEmitter(ben.id)('user.deleted', { userId: cy });
  await advanceTime();
  expect(timeline.state.getState()).toMatchObject({
    newest: 'ready',
    messages: [{ senderName: DELETED_USER_NAME }],
  });
});

test('a jump back loads one page there, and a gap request continues it', async () => {
  const { advanceTime, timeline } = await createChatFixture(1000);
  timeline.subscribe();
  await advanceTime();
  timeline.loadFrom(5);
  await advanceTime();
  timeline.loadFrom(105);
  await advanceTime();
  expect(timeline.state.getState().ranges).toEqual([
    [5, 204],
    [961, 1000],
  ]);
});

test('an open Chat keeps its older pages when a sync reports missed messages', async () => {
  const { ben, advanceTime, getShownSeqs, sendTexts, timeline } = await createChatFixture(60);
  timeline.subscribe();
  await advanceTime();
  timeline.loadOlder();
  await advanceTime();
  ben.link.cut();
  sendTexts(2);
  await ben.reconnect();
  expect(getShownSeqs()).toEqual(listSeqs(62));
});

test('the seqs that a restore skips are not a gap', async () => {
  const { ben, north, server, advanceTime, getShownSeqs, sendTexts, timeline } =
    await createChatFixture(2);
  server.restoreGroup(north, 2);
  await ben.reconnect();
  sendTexts(1);
  await advanceTime();
  expect(getShownSeqs()).toHaveLength(3);
  expect(timeline.state.getState().ranges).toHaveLength(1);
});
