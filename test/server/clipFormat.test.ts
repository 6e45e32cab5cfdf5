import { createHash } from 'node:crypto';
import { CLIP, KIB } from '@farhail/protocol';
import { afterAll, describe, expect, test } from 'vitest';
import { readAudio } from '../support/m4a';
import { NO_LIMITS, startTestServer } from '../support/server';
import { createSpeechPackets, recordPackets, toAppleLayout } from '../support/speech';
import {
  createConnectedGroup,
  downloadMedia,
  readFixture,
  getErrorCode,
  padMp4,
  SPEECH,
} from './groupHelpers';

/** 15 dB under the target, which is 10 gain steps. */
const QUIET = { speechDb: -35, peakDb: -22 };

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(server.close);
const { id, ana } = await createConnectedGroup(server);

const sendInChunks = (file, fields = {}) => ana.talk(id, file, fields);
async function sendByPut(file, { loudness = {} } = {}) {
  const slot = await ana.api.createUploadSlot({ kind: 'voice', contentType: CLIP.contentType });
  const url = new URL(`${slot.uploadUrl}&${new URLSearchParams(loudness)}`, server.url);
  await fetch(url, { method: 'PUT', body: file });
  return ana.send({ conversationId: id, kind: 'voice', mediaKey: slot.mediaKey });
}
const downloadClip = async ({ mediaUrl }) => (await downloadMedia(server, mediaUrl)).bytes;

/** Returns the distinct changes of `global_gain`, for files without fill elements. */
async function getGainChanges(original, message) {
  const readGains = async (file) =>
    (await readAudio(file)).frames.map((frame) => (frame.readUInt16BE(0) >> 1) & 0xff);
  const originalGains = await readGains(original);
  const servedGains = await readGains(await downloadClip(message));
  return [...new Set(servedGains.map((gain, index) => gain - originalGains[index]))];
}

describe.each([
  ['in chunks', sendInChunks],
  ['by PUT', sendByPut],
])('a clip sent %s', (_, send) => {
  test('is served without its padding', async () => {
    const recording = await recordPackets(createSpeechPackets(2000));
    const served = await downloadClip(await send(toAppleLayout(recording).bytes));
    expect(served.length).toBeLessThanOrEqual(recording.bytes.length);
  });

  test('is served without its GPS tag', async () => {
    const position = '+48.8584+002.2945/';
    const { bytes } = await recordPackets(createSpeechPackets(2000), {
      tags: { raw: { '©xyz': position } },
    });
    expect(Buffer.from(bytes).includes(position)).toBe(true);
    expect((await downloadClip(await send(bytes))).includes(position)).toBe(false);
  });

  test('has every frame raised by the gain for its loudness', async () => {
    expect(await getGainChanges(SPEECH, await send(SPEECH, { loudness: QUIET }))).toEqual([10]);
  });
});

test('a 2 s clip in Apple’s layout is delivered inline', async () => {
  const { bytes } = toAppleLayout(await recordPackets(createSpeechPackets(2000)));
  const group = await createConnectedGroup(server);
  expect(await group.ben.receive(await group.ana.talk(group.id, bytes))).toHaveProperty('clip');
});

test('trailing zeros need no chunks', async () => {
  const file = padMp4(SPEECH, 200 * KIB);
  const withoutZeros = file.subarray(0, file.findLastIndex((byte) => byte !== 0) + 1);
  const sha256 = createHash('sha256').update(file).digest('hex');
  const message = await sendInChunks(withoutZeros, { size: file.length, sha256 });
  expect(SPEECH.equals(await downloadClip(message))).toBe(true);
});

test('an ADTS clip gets the same gain as an M4A clip', async () => {
  const adts = readFixture('media/tone-1s.aac');
  const unchanged = await downloadClip(await sendInChunks(adts));
  expect(await getGainChanges(unchanged, await sendInChunks(adts, { loudness: QUIET }))).toEqual([
    10,
  ]);
});

test.each([
  ['missing', undefined],
  ['null', null],
  ['text', 'loud'],
  ['incomplete', { speechDb: -35 }],
  ['not finite', { speechDb: -Infinity, peakDb: NaN }],
  ['above full scale', { speechDb: 10, peakDb: 20 }],
  ['above its own peak', { speechDb: -35, peakDb: -50 }],
])('a clip whose level is %s is delivered with its gain unchanged', async (_, loudness) => {
  expect(await getGainChanges(SPEECH, await sendInChunks(SPEECH, { loudness }))).toEqual([0]);
});

test.each([
  ['stereo', { codec: 'mp4a.40.2', numberOfChannels: 2, description: Uint8Array.of(0x11, 0x90) }],
  [
    'HE-AAC',
    { codec: 'mp4a.40.5', numberOfChannels: 1, description: Uint8Array.of(0x2b, 0x09, 0x88, 0) },
  ],
])('a %s clip is delivered with its gain unchanged', async (_, config) => {
  const decoderConfig = { ...config, sampleRate: CLIP.sampleRate };
  const { bytes } = await recordPackets(createSpeechPackets(1000), { decoderConfig });
  expect(await getGainChanges(bytes, await sendInChunks(bytes, { loudness: QUIET }))).toEqual([0]);
});

test('a clip sent by PUT without a level keeps its gain', async () => {
  expect(await getGainChanges(SPEECH, await sendByPut(SPEECH))).toEqual([0]);
});

test.each([
  ['empty', { speechDb: '', peakDb: '' }],
  ['text', { speechDb: 'quiet', peakDb: 'loud' }],
  ['incomplete', { speechDb: -35 }],
])('a clip sent by PUT whose level is %s keeps its gain', async (_, loudness) => {
  expect(await getGainChanges(SPEECH, await sendByPut(SPEECH, { loudness }))).toEqual([0]);
});

test('a level on `send` does not change the mediaKey of a clip sent by PUT', async () => {
  const mediaKey = await ana.upload('voice', SPEECH);
  const message = await ana.send({ conversationId: id, kind: 'voice', mediaKey, loudness: QUIET });
  expect(message.mediaKey).toBe(mediaKey);
});

test('a clip sent in chunks to a photo slot cannot be sent as a photo', async () => {
  const { mediaKey } = await ana.api.createUploadSlot({ kind: 'photo', contentType: 'image/jpeg' });
  await getErrorCode(ana.send({ conversationId: id, ...ana.emitChunks(mediaKey, SPEECH) }));
  expect(await getErrorCode(ana.send({ conversationId: id, kind: 'photo', mediaKey }))).toBe(
    'upload_incomplete',
  );
});
