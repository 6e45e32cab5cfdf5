import { ApiError, DELETED_USER_NAME, PAGE_SIZE, SECOND, TEXT_LIMITS } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { failSyncRequests } from '../../../test/support/memory/syncHelpers';
import { findGap } from './history';

const SAVE_WAIT_MS = 6 * SECOND;

/** Ben has opened and closed North's Chat once, when it had one message. */
async function createFixture() {
  const fixture = await createGroupFixture();
  const { ben, cy, north, server, advanceTime } = fixture;

  async function sendTexts(bodies, { conversationId = north, senderId = cy } = {}) {
    bodies.forEach((body) => server.storeMessage(conversationId, senderId, { body }));
    await advanceTime();
  }

  /** Returns the body of each message shown, with 'GAP' wherever Chat shows one. */
  async function openChatOffline(conversationId = north) {
    ben.link.cut();
    ben.session.readTracker.viewConversation(conversationId);
    await advanceTime();
    const { messages, ranges } = ben.session.getTimeline(conversationId).state.getState();
    return messages.flatMap(({ seq, body }, index) =>
      index > 0 && findGap(ranges, messages[index - 1].seq, seq) ? ['GAP', body] : [body],
    );
  }

  async function restartOffline() {
    await advanceTime(SAVE_WAIT_MS);
    ben.link.cut();
    await ben.restart();
  }

  async function missTexts(bodies) {
    ben.link.cut();
    await sendTexts(bodies);
    await ben.reconnect();
  }

  await sendTexts(['old']);
  const closeChat = ben.session.readTracker.viewConversation(north);
  await advanceTime();
  closeChat();
  const getUnreadCount = () => ben.session.conversationStore.find(north).unreadCount;
  const getStoredText = () => [...ben.disk.values.values()].join('');
  return {
    ...fixture,
    sendTexts,
    missTexts,
    openChatOffline,
    restartOffline,
    getUnreadCount,
    getStoredText,
  };
}

test('offline, Chat shows the messages received while it was closed', async () => {
  const { sendTexts, openChatOffline } = await createFixture();
  await sendTexts(['A', 'B', 'C', 'D']);
  expect(await openChatOffline()).toEqual(['old', 'A', 'B', 'C', 'D']);
});

test('the latest page survives a restart', async () => {
  const { sendTexts, openChatOffline, restartOffline } = await createFixture();
  const bodies = Array.from({ length: 50 }, (_, index) => `Text ${index}`);
  await sendTexts(bodies);
  await restartOffline();
  expect(await openChatOffline()).toEqual(bodies.slice(-PAGE_SIZE.messages));
});

test('messages of a Chat that was never opened survive a restart', async () => {
  const { south, sendTexts, openChatOffline, restartOffline } = await createFixture();
  await sendTexts(['A', 'B'], { conversationId: south });
  await restartOffline();
  expect(await openChatOffline(south)).toEqual(['A', 'B']);
});

test('messages that the phone never received are a gap, also after a restart', async () => {
  const { missTexts, openChatOffline, restartOffline } = await createFixture();
  await missTexts(['A', 'B', 'C']);
  await restartOffline();
  expect(await openChatOffline()).toEqual(['old', 'GAP', 'C']);
});

test('clips from a sync are shown offline', async () => {
  const { ben, north, sendClip, openChatOffline } = await createFixture();
  ben.link.cut();
  ['X', 'Y', 'Z'].forEach((words) => sendClip(north, words));
  await ben.reconnect();
  expect(await openChatOffline()).toEqual(['old', null, null, null]);
});

test('messages in a gap are not marked read', async () => {
  const { missTexts, openChatOffline, getUnreadCount } = await createFixture();
  await missTexts(['A', 'B', 'C']);
  await openChatOffline();
  expect(getUnreadCount()).toBe(3);
});

test('messages in a gap are marked read once the open Chat has loaded them', async () => {
  const { ben, missTexts, openChatOffline, getUnreadCount } = await createFixture();
  await missTexts(['A', 'B', 'C']);
  await openChatOffline();
  await ben.reconnect();
  expect(getUnreadCount()).toBe(0);
});

test('a Chat read offline stays read after an immediate restart', async () => {
  const { ben, sendTexts, advanceTime, openChatOffline, getUnreadCount } = await createFixture();
  await sendTexts(['A', 'B']);
  await advanceTime(SAVE_WAIT_MS);
  await openChatOffline();
  await ben.restart();
  expect(getUnreadCount()).toBe(0);
});

test('a position read offline reaches the server after a restart', async () => {
  const { ben, north, server, sendTexts, openChatOffline } = await createFixture();
  await sendTexts(['A', 'B']);
  await openChatOffline();
  await ben.restart();
  await ben.reconnect();
  expect(server.getConversationView(north, ben.id).unreadCount).toBe(0);
});

test('a hidden message is not a gap', async () => {
  const { ana, ben, server, sendTexts, openChatOffline } = await createFixture();
  server.setBlocked(ben.id, [ana.id]);
  await sendTexts(['A']);
  await sendTexts(['hidden'], { senderId: ana.id });
  await sendTexts(['B']);
  expect(await openChatOffline()).toEqual(['old', 'A', 'B']);
});

test('a hidden message becomes a gap when its sender is unblocked', async () => {
  const { ana, ben, server, sendTexts, openChatOffline } = await createFixture();
  server.setBlocked(ben.id, [ana.id]);
  await sendTexts(['A']);
  await sendTexts(['hidden'], { senderId: ana.id });
  server.setBlocked(ben.id, []);
  await sendTexts(['B']);
  expect(await openChatOffline()).toEqual(['old', 'A', 'GAP', 'B']);
});

test('a deleted sender is anonymous in the stored page', async () => {
  const { ben, cy, north, server, restartOffline } = await createFixture();
  server.createEmitter(ben.id)('user.deleted', { userId: cy });
  await restartOffline();
  const { messages } = ben.session.getTimeline(north).state.getState();
  expect(messages).toMatchObject([{ senderName: DELETED_USER_NAME }]);
});

test('a removal deletes the stored page', async () => {
  const { ben, north, server, advanceTime, sendTexts, getStoredText } = await createFixture();
  await sendTexts(['Gate code']);
  await advanceTime(SAVE_WAIT_MS);
  server.removeMembership(north, ben.id);
  await advanceTime(SAVE_WAIT_MS);
  expect(getStoredText()).not.toContain('Gate code');
});

async function fillGroups({ ben, cy, server, advanceTime, sendTexts }, bodies) {
  for (let index = 0; index < 30; index++) {
    const conversationId = server.insertGroup(`Group ${index}`, [cy, ben.id]);
    await advanceTime();
    await sendTexts(bodies, { conversationId });
  }
  await advanceTime(SAVE_WAIT_MS);
}

test('activity in 30 other groups does not evict an opened Chat', async () => {
  const fixture = await createFixture();
  await fixture.sendTexts(['A']);
  await fillGroups(fixture, ['Hi']);
  await fixture.restartOffline();
  expect(await fixture.openChatOffline()).toEqual(['old', 'A']);
});

test('30 groups of the longest texts use under half of the 6 MB that Android allows', async () => {
  const fixture = await createFixture();
  await fillGroups(fixture, Array(40).fill('語'.repeat(TEXT_LIMITS.message.max)));
  const storedBytes = Buffer.byteLength(fixture.getStoredText());
  expect(storedBytes).toBeGreaterThan(1_000_000);
  expect(storedBytes).toBeLessThan(3_000_000);
});

test('an own message after a gap does not mark the gap read', async () => {
  const { ben, north, sendTexts, advanceTime, getUnreadCount } = await createFixture();
  ben.session.readTracker.viewConversation(north);
  await advanceTime();
  ben.link.cut();
  await sendTexts(['A', 'B', 'C']);
  void ben.session.outbox.addText(north, 'Own');
  failSyncRequests(ben);
  await ben.reconnect();

  ben.link.getInjectedError = (route) =>
    route.endsWith('/messages') ? new ApiError('unavailable', 'Busy.') : undefined;
  await advanceTime(5 * SECOND);

  expect(getUnreadCount()).toBe(3);
});
