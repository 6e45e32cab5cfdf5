import { setImmediate } from 'node:timers/promises';
import { CLIP } from '@farhail/protocol';
import * as fc from 'fast-check';
import { EncodedPacket } from 'mediabunny';
import { describe, expect, test } from 'vitest';
import { readAudio, toServedClip } from '../../../../test/support/m4a';
import {
  createSpeechPackets,
  FRAME_SECONDS,
  recordPackets,
  toAppleLayout,
} from '../../../../test/support/speech';

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 40 };

/** Random frames with clock jitter, with each encoder's priming, in either layout. */
const recordings = fc.record({
  frames: fc.array(
    fc.record({
      data: fc.uint8Array({ minLength: 1, maxLength: 400, size: 'medium' }),
      jitterSamples: fc.nat(100),
    }),
    { minLength: 24, maxLength: 200, size: 'max' },
  ),
  primingSamples: fc.constantFrom(0, 1024, 2112),
  isAppleLayout: fc.boolean(),
});

async function createFile({ frames, primingSamples, isAppleLayout }) {
  const packets = frames.map(({ data, jitterSamples }, index) => {
    const timestamp = index * FRAME_SECONDS + (jitterSamples - primingSamples) / CLIP.sampleRate;
    return new EncodedPacket(data, 'key', timestamp, FRAME_SECONDS);
  });
  const recording = await recordPackets(packets);
  return (isAppleLayout ? toAppleLayout(recording) : recording).bytes;
}

const toHex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');

test('keeps every frame, byte for byte and in order', async () => {
  const property = fc.asyncProperty(recordings, async (recording) => {
    const served = await readAudio(await toServedClip(await createFile(recording)));
    expect(served.frames.map(toHex)).toEqual(recording.frames.map(({ data }) => toHex(data)));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('starts playback at the same sample as the recording', async () => {
  const getSkippedSamples = async (file) =>
    Math.max(0, Math.round(-(await readAudio(file)).packets[0].timestamp * CLIP.sampleRate));
  const property = fc.asyncProperty(recordings, async (recording) => {
    const file = await createFile(recording);
    expect(await getSkippedSamples(await toServedClip(file))).toBe(await getSkippedSamples(file));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

function createSpeechFile(durationMs: number, maxJitterSamples: number) {
  const frames = createSpeechPackets(durationMs).map(({ data }, index) => ({
    data,
    jitterSamples: maxJitterSamples * (index % 2),
  }));
  return createFile({ frames, primingSamples: 0, isAppleLayout: true });
}

test.each([3000, 15_000, 60_000])(
  'a padded %i ms recording shrinks to at most 1.1 times its frames',
  async (durationMs) => {
    const file = await createSpeechFile(durationMs, 40);
    const frameBytes = Buffer.concat((await readAudio(file)).frames).length;
    expect((await toServedClip(file)).length).toBeLessThanOrEqual(1.1 * frameBytes);
  },
);

test('clock jitter adds nothing to the served size', async () => {
  const withJitter = await toServedClip(await createSpeechFile(3000, 40));
  const withoutJitter = await toServedClip(await createSpeechFile(3000, 0));
  expect(withJitter.length).toBe(withoutJitter.length);
});

test('rejects a sample table that refers to more bytes than the file has', async () => {
  const file = Buffer.from(toAppleLayout(await recordPackets(createSpeechPackets(30_000))).bytes);
  const chunkTable = file.subarray(file.indexOf('stco') + 8);
  const firstChunkOffset = chunkTable.readUInt32BE(4);
  for (let entry = 1; entry <= chunkTable.readUInt32BE(0); entry++)
    chunkTable.writeUInt32BE(firstChunkOffset, 4 * entry);

  await expect(toServedClip(file.subarray(0, 100_000))).rejects.toMatchObject({
    code: 'bad_media',
  });
});

test('rejects a truncated file whose sample table is intact', async () => {
  const { bytes } = toAppleLayout(await recordPackets(createSpeechPackets(3000)));
  await expect(toServedClip(bytes.subarray(0, -10_000))).rejects.toMatchObject({
    code: 'bad_media',
  });
});

test('accepts a recording with a gap in its timestamps', async () => {
  const packets = createSpeechPackets(4000).filter(
    ({ timestamp }) => timestamp < 1 || timestamp > 3,
  );
  const served = await toServedClip((await recordPackets(packets)).bytes);
  expect((await readAudio(served)).frames).toHaveLength(packets.length);
});

describe('HE-AAC that is signalled as an extension of AAC-LC', () => {
  const FRAME_COUNT = 50;
  const HE_FRAME_SECONDS = 2 * FRAME_SECONDS;
  const decoderConfig = {
    codec: 'mp4a.40.2',
    sampleRate: CLIP.sampleRate,
    numberOfChannels: 1,
    // Mono AAC-LC at 24 kHz, then the SBR extension to 48 kHz.
    description: Uint8Array.of(0x13, 0x08, 0x56, 0xe5, 0x98),
  };
  const packets = createSpeechPackets(2000)
    .slice(0, FRAME_COUNT)
    .map((packet, index) =>
      packet.clone({ timestamp: index * HE_FRAME_SECONDS, duration: HE_FRAME_SECONDS }),
    );
  async function readServedAudio(loudness?) {
    const { bytes } = await recordPackets(packets, { decoderConfig });
    return readAudio(await toServedClip(bytes, loudness));
  }

  test('keeps its duration', async () => {
    const { timestamp, duration } = (await readServedAudio()).packets.at(-1);
    expect(timestamp + duration).toBeCloseTo(FRAME_COUNT * HE_FRAME_SECONDS);
  });

  test('keeps its gain', async () => {
    const { frames } = await readServedAudio({ speechDb: -35, peakDb: -22 });
    expect(frames.map(toHex)).toEqual(packets.map(({ data }) => toHex(data)));
  });
});

test('yields to the event loop while it remuxes a long clip', async () => {
  const { bytes } = await recordPackets(createSpeechPackets(CLIP.maxMs));
  const remux = toServedClip(bytes).then(() => 'remux');
  expect(await Promise.race([remux, setImmediate('other task')])).toBe('other task');
  await remux;
});
