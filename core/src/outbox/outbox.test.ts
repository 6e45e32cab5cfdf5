import { DAY, MIB, MINUTE, ApiError, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

const getOutboxMessages = ({ session }) =>
  session.outbox.state.getState().items.map(session.toLocalMessage);
const getOutboxStatuses = (phone) => getOutboxMessages(phone).map(({ status }) => status);
const rejectSends = (phone, createError) =>
  (phone.link.getInjectedError = (name) => (name === 'send' ? createError() : undefined));

function createPickedFile(phone, size = 1000) {
  phone.disk.files.set('picked://file', new Uint8Array(size));
  return { uri: 'picked://file', contentType: 'image/jpeg', width: 4, height: 3 };
}

test('a clip and a text made offline survive a restart, and are each sent once', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.link.cut();
  await ana.talk(north, 'tunnel');
  await ana.session.outbox.addText(north, 'On my way');
  await ana.restart();
  expect(getOutboxStatuses(ana)).toEqual(['sending', 'sending']);

  await ana.reconnect();
  await advanceTime(MINUTE);
  expect(server.listMessages(north)).toMatchObject([{ kind: 'voice' }, { body: 'On my way' }]);
  expect([...getOutboxMessages(ana), ...ana.disk.listFiles('outbox')]).toEqual([]);
});

test('three clips made offline outlive an emptied cache, and arrive in order', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.link.cut();
  for (const words of ['one', 'two', 'three']) await ana.talk(north, words);
  ana.disk.clearCache();
  await ana.reconnect();
  await advanceTime(10 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['one', 'two', 'three']);
});

test('a clip is stored before its send leaves', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  const storedAtSend = [];
  ana.disk.delayMs = () => SECOND;
  ana.link.getInjectedError = (name, request) =>
    void (
      name === 'send' &&
      storedAtSend.push([...ana.disk.values.values()].join().includes(request.clientId))
    );
  await ana.talk(north, 'safe');
  await advanceTime(10 * SECOND);

  expect(storedAtSend).toEqual([true]);
  expect(server.listMessages(north)).toHaveLength(1);
});

test('a clip sent again after a lost ack and a restart is heard once, and counts once', async () => {
  const { ana, ben, north, advanceTime, server } = await createGroupFixture();
  ben.session.playback.pause();
  ana.link.getEventDelaysMs = (name) => (name === 'welcome' ? [0] : []);
  await ana.talk(north, 'once');
  expect(getOutboxStatuses(ana)).toEqual(['sending']);

  ana.link.getEventDelaysMs = () => [0];
  await ana.restart();
  await advanceTime(MINUTE);
  expect(server.listMessages(north)).toHaveLength(1);
  expect(ben.session.conversationStore.find(north).unreadCount).toBe(1);
  ben.session.playback.resume();
  await advanceTime(MINUTE);
  expect(ben.speaker.getPlayedClips()).toEqual(['once']);
  expect([...getOutboxMessages(ana), ...server.slots]).toEqual([]);
});

test('a send without an ack is retried', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.link.getEventDelaysMs = () => [];
  await ana.session.outbox.addText(north, 'Anyone?');
  await advanceTime();
  ana.link.getEventDelaysMs = () => [0];
  await advanceTime(MINUTE);

  expect(server.listMessages(north)).toHaveLength(1);
  expect(getOutboxMessages(ana)).toEqual([]);
});

test('a failed send is retried after 2, 4, 8 … 60 s, less up to 10% of jitter', async () => {
  const { ana, north, advanceTime } = await createGroupFixture();
  ana.link.latencyMs = () => 0;
  rejectSends(ana, () => new ApiError('internal', 'Something broke.'));
  await ana.session.outbox.addText(north, 'Hello');
  await advanceTime(3.1 * MINUTE);

  const attempts = ana.link.emitted.filter(({ name }) => name === 'send');
  [2, 4, 8, 16, 32, 60, 60].forEach((seconds, index) => {
    const waitMs = attempts[index + 1].at - attempts[index].at;
    expect(waitMs).toBeLessThanOrEqual(seconds * SECOND);
    expect(waitMs).toBeGreaterThanOrEqual(seconds * SECOND * 0.9);
  });
});

test('after 10 minutes a message fails, blocks no other, and is kept until retried', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.link.cut();
  await ana.talk(north, 'old');
  await advanceTime(10 * MINUTE - SECOND);
  expect(getOutboxStatuses(ana)).toEqual(['sending']);
  await advanceTime(SECOND);
  await ana.restart();
  await ana.reconnect();
  await ana.talk(north, 'new');
  expect(getOutboxStatuses(ana)).toEqual(['failed']);

  ana.session.outbox.retryAll();
  await advanceTime(5 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['new', 'old']);
});

test('a permanent error fails the message at once with its reason, and removing it deletes its file', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  server.removeMembership(north, ana.id);
  await ana.talk(north, 'too late');
  expect(getOutboxMessages(ana)).toMatchObject([
    { status: 'failed', failure: 'You are not in this conversation.' },
  ]);

  ana.session.outbox.remove(getOutboxMessages(ana)[0].clientId);
  await advanceTime();
  expect([...getOutboxMessages(ana), ...ana.disk.listFiles('outbox')]).toEqual([]);
});

test('a rate-limited outbox is slowed and never failed, even if the link drops for a moment', async () => {
  const { ana, north, advanceTime, server, time } = await createGroupFixture();
  const texts = Array.from({ length: 15 }, (_, index) => `Text ${index}`);
  let allowedAt = 0;
  rejectSends(ana, () => {
    if (time.now() < allowedAt)
      return new ApiError('rate_limited', 'Slow down.', allowedAt - time.now());
    allowedAt = time.now() + MINUTE;
  });
  for (const text of texts) await ana.session.outbox.addText(north, text);
  await advanceTime(11 * MINUTE);
  ana.link.cut();
  await ana.reconnect();
  await advanceTime(5 * MINUTE);

  expect(server.listMessages(north).map(({ body }) => body)).toEqual(texts);
});

test('a photo on a slow link never blocks voice or text', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.link.bytesPerMs = 50;
  await ana.session.outbox.addAttachment(north, {
    kind: 'photo',
    ...createPickedFile(ana, 2 * MIB),
  });
  await ana.talk(north, 'look');
  await ana.session.outbox.addText(north, 'Coming');
  await advanceTime(MINUTE);
  expect(server.listMessages(north).map(({ kind }) => kind)).toEqual(['voice', 'text', 'photo']);
});

test('withdrawing a photo that waits for a recording ends its upload at once', async () => {
  const { ana, north, advanceTime } = await createGroupFixture();
  const { outbox, pushToTalk } = ana.session;
  pushToTalk.press(north);
  await advanceTime(SECOND);
  await outbox.addAttachment(north, { kind: 'photo', ...createPickedFile(ana) });
  await advanceTime();

  outbox.remove(outbox.state.getState().items[0].clientId);
  await advanceTime();

  expect(ana.link.emitted.map(({ name }) => name)).toContain('discard');
});

test('a video whose upload loses its connection is sent once afterwards, with its poster', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  const video = {
    kind: 'video',
    durationMs: 5000,
    posterUri: 'picked://poster',
    ...createPickedFile(ana, MIB),
  };
  ana.disk.files.set(video.posterUri, new Uint8Array(7));
  ana.link.bytesPerMs = 100;
  await ana.session.outbox.addAttachment(north, video);
  await advanceTime(3 * SECOND);
  ana.link.silence();
  ana.link.restore();
  await advanceTime(MINUTE);

  const sizes = server
    .listMessages(north)
    .map((sent) => [sent.mediaKey, sent.posterKey].map((key) => server.media.get(key).length));
  expect(sizes).toEqual([[MIB, 7]]);
  expect(ana.disk.listFiles('outbox')).toEqual([]);
});

test('a text made while a clip is still being written to a slow disk follows the clip', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  ana.disk.delayMs = () => SECOND;
  await ana.talk(north, 'first');
  void ana.session.outbox.addText(north, 'Second');
  await advanceTime(MINUTE);
  expect(server.listMessages(north).map(({ kind }) => kind)).toEqual(['voice', 'text']);
});

test('a message whose file is missing fails with the reason, and the next one is sent', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.link.cut();
  await ana.talk(north, 'gone');
  ana.disk.files.clear();
  await ana.talk(north, 'kept');
  await ana.reconnect();
  await advanceTime(5 * SECOND);

  expect(getOutboxMessages(ana)).toMatchObject([
    { failure: 'Its file is no longer on this phone.' },
  ]);
  expect(ben.speaker.getPlayedClips()).toEqual(['kept']);
});

test('a text that is too long or cannot be stored is rejected, and never sent later', async () => {
  const { ana, north, advanceTime, server } = await createGroupFixture();
  await expect(ana.session.outbox.addText(north, 'x'.repeat(2001))).rejects.toThrow('2,000');
  ana.disk.isFull = true;
  await expect(ana.session.outbox.addText(north, 'No room')).rejects.toThrow('No space');
  ana.disk.isFull = false;
  await ana.session.outbox.addLocation(north, { lat: 47, lng: 11 });
  await advanceTime();
  expect(server.listMessages(north)).toMatchObject([{ kind: 'location', lat: 47, lng: 11 }]);
});

test('a file that a crash left behind is cleared at the next launch', async () => {
  const { ana, north, advanceTime } = await createGroupFixture();
  ana.disk.delayMs = () => SECOND;
  void ana.session.outbox.addAttachment(north, { kind: 'photo', ...createPickedFile(ana) });
  await advanceTime(SECOND);
  expect(ana.disk.listFiles('outbox')).toHaveLength(1);

  ana.disk.delayMs = () => 0;
  await ana.restart();
  expect(ana.disk.listFiles('outbox')).toEqual([]);
});

test('a message made while the clock was far ahead still fails after 10 minutes', async () => {
  const { ana, north, advanceTime } = await createGroupFixture();
  ana.link.cut();
  ana.clockAheadMs = 400 * DAY;
  await ana.session.outbox.addText(north, 'From the future');
  ana.clockAheadMs = 0;
  await ana.restart();
  await advanceTime(10 * MINUTE);
  expect(getOutboxStatuses(ana)).toEqual(['failed']);
});

test('an unexpected error while sending is logged', async () => {
  const { ana, north, advanceTime } = await createGroupFixture();
  const error = new TypeError('Unexpected');
  ana.session.connection.whileOnline = () => Promise.reject(error);
  await ana.session.outbox.addText(north, 'Hi');
  await advanceTime();
  expect(ana.logEntries).toMatchObject([{ level: 'error', context: { error } }]);
});
