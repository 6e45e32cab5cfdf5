import { rm } from 'node:fs/promises';
import { CLIP, KIB, SOCKET } from '@farhail/protocol';
import { parseBuffer } from 'music-metadata';
import { afterAll, expect, test } from 'vitest';
import { toServedClip } from '../support/m4a';
import { NO_LIMITS, startTestServer } from '../support/server';
import { createSpeechPackets, recordPackets } from '../support/speech';
import {
  createConnectedGroup,
  downloadMedia,
  readFixture,
  padMp4,
  getErrorCode,
  SHORT_CLIP,
  SPEECH,
  listStoredKeys,
  createRange,
} from './groupHelpers';

const BARE_AAC = readFixture('media/tone-1s.aac');

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(server.close);

const createChunk = (mediaKey, offset = 0, bytes = Buffer.alloc(16, 1)) => ({
  mediaKey,
  offset,
  bytes,
});
const listSlots = ({ id }) => server.database.query('select from slots where owner_id = $1', [id]);

test('a clip whose header is patched last reaches listeners whole, with the length that the file has', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const mediaKey = await ana.createUploadSlot();
  const levels = createRange(CLIP.waveformBars);
  expect(await ana.emitWithAck('piece', createChunk(mediaKey))).toEqual({});
  const sent = await ana.send({
    conversationId: id,
    ...ana.emitChunks(mediaKey, SPEECH),
    durationMs: 59_000,
    levels,
  });

  const { clip, ...message } = await ben.receive(sent);
  expect(message).toEqual(sent);
  expect(message).toMatchObject({ senderName: 'Ana', durationMs: 3000, levels });
  expect(SPEECH.equals(clip)).toBe(true);
  expect(SPEECH.equals((await downloadMedia(server, message.mediaUrl)).bytes)).toBe(true);
});

test('a clip is not sent inline to its sender, or to someone who muted the group', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  await cy.api.patchMember(id, 'me', { muted: true });
  const sent = await ana.talk(id);
  const deliveries = await Promise.all([ana, ben, cy].map(({ receive }) => receive(sent)));
  expect(deliveries.map((delivery) => 'clip' in delivery)).toEqual([false, true, false]);
});

test('clips are not sent inline once a listener’s window is full, until that listener confirms them', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  const getInlineDeliveries = async (message) =>
    Promise.all([ben, cy].map(async ({ receive }) => 'clip' in (await receive(message))));
  const earlier = [await ana.talk(id, SPEECH), await ana.talk(id, SPEECH)];
  for (const message of earlier) await cy.emitWithAck('received', { messageId: message.id });
  expect(await getInlineDeliveries(await ana.talk(id, SPEECH))).toEqual([false, true]);
});

test('concurrent downloads of a long new clip need neither the disk nor the database', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const long = await toServedClip((await recordPackets(createSpeechPackets(CLIP.maxMs))).bytes);
  const delivery = await ben.receive(await ana.talk(id, long));
  expect(delivery).not.toHaveProperty('clip');

  await rm(server.serverStorage.mediaDir, { recursive: true });
  const lock = await server.database.hold('lock table slots, messages, sessions');
  const copies = await Promise.all(
    createRange(20).map(() => downloadMedia(server, delivery.mediaUrl)),
  );
  await lock.release();
  expect(copies.filter(({ bytes }) => bytes.equals(long))).toHaveLength(20);
});

test.each([
  ['another hash', { sha256: 'a'.repeat(64) }],
  ['more bytes', { size: SHORT_CLIP.length + 40 * KIB }],
  ['fewer bytes', { size: SHORT_CLIP.length - 1 }],
])(
  'chunks that should add up to %s are rejected, and the clip sent again is heard once',
  async (_, declaredFields) => {
    const { id, ana, ben } = await createConnectedGroup(server);
    const clientId = crypto.randomUUID();
    expect(await getErrorCode(ana.talk(id, SHORT_CLIP, { clientId, ...declaredFields }))).toBe(
      'upload_incomplete',
    );
    await ben.receive(await ana.talk(id, SHORT_CLIP, { clientId }));
    expect(ben.seqs()).toEqual([1]);
  },
);

test('nobody can fill, send or discard someone else’s slot', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const mediaKey = await ana.createUploadSlot();
  expect((await ben.emitWithAck('piece', createChunk(mediaKey))).error.code).toBe('forbidden');
  expect(
    await getErrorCode(ben.send({ conversationId: id, ...ben.emitChunks(mediaKey, SPEECH) })),
  ).toBe('forbidden');
  await ben.emitWithAck('discard', { mediaKey });
  const sent = await ana.send({ conversationId: id, ...ana.emitChunks(mediaKey, SHORT_CLIP) });
  expect(SHORT_CLIP.equals((await ben.receive(sent)).clip)).toBe(true);
});

test('a socket buffers no chunk past the size limit, and a bounded number of clips', async () => {
  const { id, ana } = await createConnectedGroup(server);
  const [oldest, ...newer] = await Promise.all(
    createRange(SOCKET.maxOpenClips + 1).map(ana.createUploadSlot),
  );
  expect((await ana.emitWithAck('piece', createChunk(oldest, CLIP.maxBytes - 15))).error.code).toBe(
    'too_large',
  );
  const [dropped, kept] = [oldest, ...newer].map((mediaKey) => ({
    conversationId: id,
    ...ana.emitChunks(mediaKey, SHORT_CLIP),
  }));
  expect(await getErrorCode(ana.send(dropped))).toBe('upload_incomplete');
  expect(await getErrorCode(ana.send(kept))).toBe('accepted');
});

test('a discarded slot is deleted, while a clip that was sent cannot be discarded or overwritten', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const cancelled = await ana.createUploadSlot();
  const uploaded = await ana.upload('voice', SPEECH);
  ana.emitChunks(cancelled, SPEECH);
  await Promise.all(
    [cancelled, uploaded].map((mediaKey) => ana.emitWithAck('discard', { mediaKey })),
  );
  await ben.flushPendingEvents();
  expect([await listSlots(ana), ben.seqs()]).toEqual([[], []]);
  expect(listStoredKeys(server)).not.toContain(uploaded);

  const { mediaKey } = await ana.talk(id);
  await ana.emitWithAck('discard', { mediaKey });
  expect((await ana.emitWithAck('piece', createChunk(mediaKey))).error.code).toBe('conflict');
  expect(await getErrorCode(ana.send({ conversationId: id, kind: 'voice', mediaKey }))).toBe(
    'conflict',
  );
  expect(listStoredKeys(server)).toContain(mediaKey);
});

test.each([
  ['just under half a second', 'accepted', readFixture('media/silence-0.48s.m4a')],
  ['just over a minute', 'accepted', readFixture('media/silence-60.3s.m4a')],
  ['a tenth of a second', 'bad_media', readFixture('media/silence-0.1s.m4a')],
  ['62 seconds', 'too_large', readFixture('media/silence-62s.m4a')],
  ['too many bytes', 'too_large', padMp4(SPEECH, CLIP.maxBytes + 1)],
  ['over a minute of .aac', 'too_large', Buffer.concat(Array(70).fill(BARE_AAC))],
  ['MP3 sound', 'bad_media', readFixture('media/mp3-inside.m4a')],
  ['video', 'bad_media', readFixture('media/video-2s.mp4')],
  ['half a file', 'bad_media', SPEECH.subarray(0, 12_000)],
  ['plain text', 'bad_media', Buffer.from('Not a recording')],
])('a clip of %s is %s, in chunks and by PUT', async (_, outcome, clip) => {
  const { id, ana } = await createConnectedGroup(server);
  expect(await getErrorCode(ana.talk(id, clip))).toBe(outcome);
  expect(await getErrorCode(ana.upload('voice', clip))).toBe(outcome);
});

test('a clip recorded as .aac reaches listeners as the .m4a that phones play', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const { clip, mediaUrl, durationMs } = await ben.receive(await ana.talk(id, BARE_AAC));
  expect((await downloadMedia(server, mediaUrl)).bytes).toEqual(clip);
  expect((await parseBuffer(clip)).format).toMatchObject({
    codec: 'MPEG-4/AAC',
    sampleRate: CLIP.sampleRate,
  });
  expect(Math.abs(durationMs - 1000)).toBeLessThan(100);
});

test('a listener who stops reading is disconnected, and the others still receive clips', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  const { ws } = ben.socket.io.engine.transport;
  const isDropped = () => server.logLines.some((line) => line.includes('not reading'));
  ws.pause();
  // The kernel's own buffers take several megabytes before the server holds anything.
  for (let sent = 0; sent < 1000 && !isDropped(); sent++) await ana.sendText(id, '👨‍👩‍👧‍👦'.repeat(2000));
  ws.resume();

  expect(isDropped()).toBe(true);
  await expect.poll(() => ben.socket.connected).toBe(false);
  expect(await cy.receive(await ana.talk(id))).toHaveProperty('clip');
});
