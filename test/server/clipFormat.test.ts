import { CLIP, KIB } from '@farhail/protocol';
import { afterAll, describe, expect, test } from 'vitest';
import { readAudio } from '../support/m4a';
import { NO_LIMITS, startTestServer } from '../support/server';
import { createSpeechPackets, recordPackets, toAppleLayout } from '../support/speech';
import {
  createConnectedGroup,
  download,
  fixture,
  getErrorCode,
  padded,
  SPEECH,
  storedKeys,
} from './crew';
import { createHash } from 'node:crypto';

/** 15 dB under the target, which is 10 gain steps. */
const QUIET = { speechDb: -35, peakDb: -22 };

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(server.close);
const { id, ana, ben } = await createConnectedGroup(server);

const sendInChunks = (file, fields = {}) => ana.talk(id, file, fields);
const sendSlot = (mediaKey, fields = {}, sender = ana) =>
  sender.send({ conversationId: id, kind: 'voice', mediaKey, ...fields });
const sendByPut = async (file, fields = {}) => sendSlot(await ana.upload('voice', file), fields);
const downloadClip = async ({ mediaUrl }) => (await download(server, mediaUrl)).bytes;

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
  const file = padded(SPEECH, 200 * KIB);
  const withoutZeros = file.subarray(0, file.findLastIndex((byte) => byte !== 0) + 1);
  const sha256 = createHash('sha256').update(file).digest('hex');
  const message = await sendInChunks(withoutZeros, { size: file.length, sha256 });
  expect(SPEECH.equals(await downloadClip(message))).toBe(true);
});

test('an ADTS clip gets the same gain as an M4A clip', async () => {
  const adts = fixture('media/tone-1s.aac');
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

describe('a clip uploaded by PUT and sent with a level', () => {
  test('gets its gain once, although an earlier send was rejected', async () => {
    const mediaKey = await ana.upload('voice', SPEECH);
    await expect(
      sendSlot(mediaKey, { loudness: QUIET, conversationId: crypto.randomUUID() }),
    ).rejects.toThrow();
    expect(await getGainChanges(SPEECH, await sendSlot(mediaKey, { loudness: QUIET }))).toEqual([
      10,
    ]);
  });

  test('returns the first message when the send is repeated', async () => {
    const mediaKey = await ana.upload('voice', SPEECH);
    const fields = { loudness: QUIET, clientId: crypto.randomUUID() };
    const first = await sendSlot(mediaKey, fields);
    expect((await sendSlot(mediaKey, fields)).id).toBe(first.id);
  });

  test('is stored only once', async () => {
    const mediaKey = await ana.upload('voice', SPEECH);
    await sendSlot(mediaKey, { loudness: QUIET });
    await expect.poll(() => storedKeys(server), { timeout: 10_000 }).not.toContain(mediaKey);
  });

  test('cannot be sent by another user', async () => {
    const mediaKey = await ana.upload('voice', SPEECH);
    expect(await getErrorCode(sendSlot(mediaKey, { loudness: QUIET }, ben))).toBe('forbidden');
  });
});
