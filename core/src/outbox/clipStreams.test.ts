import { CLIP, KIB, MINUTE, SECOND, SOCKET } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { POST_ROLL_MS } from '../talk/capture';

const TWO_G_BYTES_PER_MS = 6;

const countSentBytes = (phone) =>
  phone.link.emitted.reduce((sum, { payload }) => sum + (payload.bytes?.length ?? 0), 0);
const haveSameBytes = (a, b) => Buffer.compare(a.bytes, b.bytes) === 0;

test('a clip uploads during the recording, so only its tail and header are left at release', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.session.pushToTalk.press(north);
  await advanceTime(15 * SECOND);
  const bytesSentDuringHold = countSentBytes(ana);
  ana.session.pushToTalk.release();
  await advanceTime(SECOND);

  expect(countSentBytes(ana) - bytesSentDuringHold).toBeLessThan(KIB);
  expect(haveSameBytes(ben.speaker.playbackSegments[0], ana.microphone.recordings[0])).toBe(true);
});

test.each([
  ['during the recording', false],
  ['later from the outbox', true],
])(
  'a padded clip uploaded %s arrives intact without its zeros being sent',
  async (_, isOffline) => {
    const { ana, ben, north, advanceTime } = await createGroupFixture();
    ana.microphone.hasPadding = true;
    if (isOffline) ana.link.cut();
    await ana.talk(north, 'padded', 2 * SECOND);
    ana.link.restore();
    await advanceTime(MINUTE);

    const contentBytes = ana.microphone.recordings[0].bytes.filter((byte) => byte !== 0).length;
    expect(countSentBytes(ana)).toBe(contentBytes);
    expect(haveSameBytes(ben.speaker.playbackSegments[0], ana.microphone.recordings[0])).toBe(true);
  },
);

test('`send` is emitted directly after the last chunk', async () => {
  const { ana, north } = await createGroupFixture();
  await ana.talk(north, 'quick', 3000);
  const [chunk, send] = ana.link.emitted.slice(-2);
  expect([chunk.name, send.name, send.at - chunk.at]).toEqual(['piece', 'send', 0]);
});

test.each([
  ['writes nothing until it stops', { writesIncrementally: false }],
  ['cannot be read while it records', { fault: 'read' }],
])('the whole file is delivered if the recorder %s', async (_, recorder) => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  Object.assign(ana.microphone, recorder);
  await ana.talk(north, 'whole', 9000);
  await advanceTime(SECOND);
  expect(haveSameBytes(ben.speaker.playbackSegments[0], ana.microphone.recordings[0])).toBe(true);
});

test('on a slow link never more than 32 KiB is unconfirmed, and no clip is sent twice', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  const words = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];
  ana.link.bytesPerMs = TWO_G_BYTES_PER_MS;
  ana.microphone.writesIncrementally = false;
  for (const word of words) await ana.talk(north, word, word === 'a' ? CLIP.maxMs : 3000);
  await advanceTime(4 * MINUTE);

  expect(ana.link.maxUnconfirmedBytes).toBe(SOCKET.windowBytes);
  expect(countSentBytes(ana)).toBe(
    ana.microphone.recordings.reduce((sum, { bytes }) => sum + bytes.length, 0),
  );
  expect(ben.speaker.getPlayedClips()).toEqual(words);
});

test('a 40 s clip on a slow link is played before the 1 s clip that follows it', async () => {
  const { ana, ben, north, advanceTime } = await createGroupFixture();
  ana.link.bytesPerMs = TWO_G_BYTES_PER_MS;
  await ana.talk(north, 'long', 40 * SECOND);
  await ana.talk(north, 'short');
  await advanceTime(2 * MINUTE);
  expect(ben.speaker.getPlayedClips()).toEqual(['long', 'short']);
});

test.each([
  ['before', 5 * SECOND],
  ['after', SECOND],
])(
  'a clip is played once if the socket drops during the hold and reconnects %s the release',
  async (_, remainingHoldMs) => {
    const { ana, ben, north, advanceTime } = await createGroupFixture();
    ana.session.pushToTalk.press(north);
    await advanceTime(2 * SECOND);
    ana.link.cut();
    ana.link.restore();
    await advanceTime(remainingHoldMs);
    ana.session.pushToTalk.release();
    await advanceTime(MINUTE);

    expect(ben.speaker.getPlayedClips()).toEqual(['hello']);
    expect(haveSameBytes(ben.speaker.playbackSegments[0], ana.microphone.recordings[0])).toBe(true);
  },
);

test('a clip whose hash does not match is sent again and played once', async () => {
  const { ana, ben, north, advanceTime, server } = await createGroupFixture();
  let chunkCount = 0;
  ana.link.getInjectedError = (name, chunk) =>
    void (name === 'piece' && ++chunkCount === 2 && chunk.bytes.fill(0));
  await ana.talk(north, 'intact');
  expect(server.listMessages(north)).toEqual([]);
  await advanceTime(10 * SECOND);

  expect(ben.speaker.getPlayedClips()).toEqual(['intact']);
  expect(haveSameBytes(ben.speaker.playbackSegments[0], ana.microphone.recordings[0])).toBe(true);
  expect([...server.slots]).toEqual([]);
});

test('a long clip deleted during its upload stops using bandwidth', async () => {
  const { ana, ben, north, advanceTime, server } = await createGroupFixture();
  ana.link.bytesPerMs = TWO_G_BYTES_PER_MS;
  ana.microphone.writesIncrementally = false;
  await ana.talk(north, 'deleted', CLIP.maxMs);
  ana.session.outbox.remove(ana.session.outbox.state.getState().items[0].clientId);
  await ana.talk(north, 'urgent');
  await advanceTime(15 * SECOND);

  expect(ben.speaker.getPlayedClips()).toEqual(['urgent']);
  expect([...server.slots]).toEqual([]);
});

test('the upload continues during the post-roll', async () => {
  const { ana, north, advanceTime } = await createGroupFixture();
  ana.session.pushToTalk.press(north);
  await advanceTime(3 * SECOND);
  ana.session.pushToTalk.release();
  await advanceTime(1);
  const bytesSentAtRelease = countSentBytes(ana);
  await advanceTime(POST_ROLL_MS - 2);

  expect(countSentBytes(ana)).toBeGreaterThan(bytesSentAtRelease);
});
