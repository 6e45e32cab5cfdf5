import { ApiError, MINUTE, SECOND } from '@farhail/protocol';
import { describe, expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { HEARD_RATE } from './heardReporter';

const getSentBatches = ({ link }) =>
  link.emitted.filter(({ name }) => name === 'heard').map(({ payload }) => payload.messageIds);
const getUnreadCount = (phone, id) => phone.session.conversationStore.find(id).unreadCount;

test('a receipt leaves when the clip ends, and not before', async () => {
  const { ben, north, sendClip, advanceTime } = await createGroupFixture();
  const clip = sendClip(north, 'Stop', 2 * SECOND);
  await advanceTime(SECOND);
  expect(getSentBatches(ben)).toEqual([]);
  await advanceTime(2 * SECOND);
  expect(getSentBatches(ben)).toEqual([[clip.id]]);
});

test('a skipped clip sends no receipt and stays unread', async () => {
  const { ben, north, sendClip, advanceTime } = await createGroupFixture();
  sendClip(north, 'Stop');
  await advanceTime();
  ben.session.playback.skip();
  await advanceTime(MINUTE);
  expect(getSentBatches(ben)).toEqual([]);
  expect(getUnreadCount(ben, north)).toBe(1);
});

describe('in steady talk', () => {
  /** Ben has just heard 12 clips of 4 s in North, which has `memberCount` members. */
  async function hearSteadyTalk(memberCount: number) {
    const fixture = await createGroupFixture();
    const { server, ben, north, sendClip, advanceTime } = fixture;
    const view = { ...server.getConversationView(north, ben.id), revision: 1000, memberCount };
    server.createEmitter(ben.id)('conversation', view);
    const clipIds = Array.from(
      { length: 12 },
      (_, index) => sendClip(north, `${index}`, 4 * SECOND).id,
    );
    await advanceTime(49 * SECOND);
    return { ...fixture, clipIds };
  }

  test('each receipt of a small group leaves at once', async () => {
    const { ben, clipIds } = await hearSteadyTalk(13);
    expect(getSentBatches(ben)).toEqual(clipIds.map((id) => [id]));
  });

  test('the receipts of a large group leave in batches', async () => {
    const { ben, clipIds, advanceTime } = await hearSteadyTalk(500);
    await advanceTime(HEARD_RATE.maxIntervalMs);
    expect(getSentBatches(ben)).toHaveLength(HEARD_RATE.burstCount + 1);
    expect(getSentBatches(ben).flat()).toEqual(clipIds);
  });

  test('a large group does not delay the receipts of another', async () => {
    const { ben, south, sendClip, advanceTime } = await hearSteadyTalk(500);
    const clip = sendClip(south, 'Stop');
    await advanceTime(2 * SECOND);
    expect(getSentBatches(ben).flat()).toContain(clip.id);
  });
});

test('a receipt survives being offline and a restart', async () => {
  const { ben, north, sendClip, advanceTime } = await createGroupFixture();
  const clip = sendClip(north, 'Stop');
  await advanceTime();
  ben.link.cut();
  await advanceTime(2 * SECOND);
  await ben.restart();
  await ben.reconnect();
  expect(getSentBatches(ben)).toEqual([[clip.id]]);
});

test('a receipt is sent again after the server was unavailable', async () => {
  const { server, ben, north, sendClip, advanceTime } = await createGroupFixture();
  ben.link.getInjectedError = (name) =>
    name === 'heard' ? new ApiError('unavailable', 'Later.') : null;
  sendClip(north, 'Stop');
  await advanceTime(2 * SECOND);
  ben.link.getInjectedError = () => null;
  await advanceTime(HEARD_RATE.minIntervalMs);
  expect(server.getConversationView(north, ben.id).unreadCount).toBe(0);
});

test('a sync that overtakes the receipt does not make the clip unread again', async () => {
  const { ben, north, sendClip, advanceTime } = await createGroupFixture();
  ben.link.getInjectedError = (name) =>
    name === 'heard' ? new ApiError('unavailable', 'Later.') : null;
  sendClip(north, 'Stop');
  await advanceTime(2 * SECOND);
  await ben.restart();
  expect(getUnreadCount(ben, north)).toBe(0);
});

test('a clip that both phones heard leaves an earlier text unread on each', async () => {
  const { server, ben, cy, north, sendClip, advanceTime, createTestClient } =
    await createGroupFixture();
  const tablet = await createTestClient('Ben');
  server.storeMessage(north, cy, { body: 'Gate B' });
  sendClip(north, 'Stop');
  await advanceTime(3 * SECOND);
  expect([getUnreadCount(ben, north), getUnreadCount(tablet, north)]).toEqual([1, 1]);
});

test('an offline Chat with only a heard clip leaves a text that it lacks unread', async () => {
  const { server, ben, cy, north, sendClip, advanceTime } = await createGroupFixture();
  ben.link.cut();
  server.storeMessage(north, cy, { body: 'Gate B' });
  sendClip(north, 'One');
  await ben.reconnect();
  sendClip(north, 'Two');
  await advanceTime(4 * SECOND);
  ben.link.cut();
  ben.session.readTracker.viewConversation(north);
  await advanceTime();
  expect(getUnreadCount(ben, north)).toBe(1);
});
