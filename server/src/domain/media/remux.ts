import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  ADTS,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
  type InputAudioTrack,
} from 'mediabunny';
import { applyAacGain } from './aacGain';
import { createTooLargeError } from './slots';

const AAC_LC_CODEC = 'mp4a.40.2';
const AAC_LC_FRAME_SAMPLES = 1024;
/** Four minutes at 48 kHz. */
const MAX_FRAME_COUNT = 12_000;
/** Mediabunny awaits only microtasks, so a long clip would block all other clips without a yield. */
const FRAMES_PER_YIELD = 512;

export type AacTrack = NonNullable<Awaited<ReturnType<typeof readAacTrack>>>;

/** Returns null if `track` is not AAC, or its frames add up to more than `fileSize`. */
export async function readAacTrack(track: InputAudioTrack, fileSize: number) {
  const decoderConfig = (await track.getCodec()) === 'aac' && (await track.getDecoderConfig());
  if (!decoderConfig) return null;

  const sink = new EncodedPacketSink(track);
  const packets: EncodedPacket[] = [];
  let totalBytes = 0;
  for await (const packet of sink.packets()) {
    totalBytes += packet.byteLength;
    // A corrupt sample table can refer to the same bytes many times.
    if (totalBytes > fileSize) return null;
    packets.push(packet);
    if (packets.length > MAX_FRAME_COUNT) throw createTooLargeError('voice');
    if (packets.length % FRAMES_PER_YIELD === 0) await yieldToEventLoop();
  }

  const isAacLc =
    decoderConfig.codec === AAC_LC_CODEC && !hasHeAacFrames(packets, decoderConfig.sampleRate);
  return {
    decoderConfig,
    packets: isAacLc ? normalizeTiming(packets, decoderConfig.sampleRate) : packets,
    isMonoAacLc: isAacLc && decoderConfig.numberOfChannels === 1,
    hasAdtsHeaders: (await track.input.getFormat()) === ADTS,
  };
}

/** HE-AAC can carry the codec string of AAC-LC, but its frames last twice as long. */
function hasHeAacFrames(packets: EncodedPacket[], sampleRate: number): boolean {
  const thresholdSeconds = (1.5 * AAC_LC_FRAME_SAMPLES) / sampleRate;
  const longPackets = packets.filter(({ duration }) => duration > thresholdSeconds);
  return longPackets.length > packets.length / 2;
}

/**
 * Spaces frames evenly, since a recorder's clock jitter costs a table entry per frame. A negative
 * start marks the encoder's priming frames: they stay, because the first audible frame overlaps them.
 */
function normalizeTiming(packets: EncodedPacket[], sampleRate: number): EncodedPacket[] {
  const frameSeconds = AAC_LC_FRAME_SAMPLES / sampleRate;
  const startSeconds = Math.min(packets[0]?.timestamp ?? 0, 0);
  return packets.map((packet, index) => {
    const isLast = index === packets.length - 1;
    return packet.clone({
      timestamp: startSeconds + index * frameSeconds,
      duration: isLast ? Math.min(packet.duration, frameSeconds) : frameSeconds,
    });
  });
}

/** The header has 7 bytes, and a 2-byte CRC unless its `protection_absent` bit is set. */
function skipAdtsHeader(frame: Uint8Array): Uint8Array {
  const isCrcAbsent = (frame[1] ?? 0) & 1;
  return frame.subarray(isCrcAbsent ? 7 : 9);
}

/** Modifies the track's frames in place. Anything but mono AAC-LC is left unchanged. */
export function applyTrackGain(
  { packets, isMonoAacLc, hasAdtsHeaders }: AacTrack,
  gainSteps: number,
) {
  if (!isMonoAacLc || gainSteps === 0) return;
  const frames = packets.map(({ data }) => (hasAdtsHeaders ? skipAdtsHeader(data) : data));
  applyAacGain(frames, gainSteps);
}

/** Writes an M4A file with the sample table first, and with no padding or metadata. */
export async function writeM4a({ decoderConfig, packets }: AacTrack): Promise<Buffer> {
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  output.setMetadataTags({ creationTime: null });
  await output.start();
  for (const [index, packet] of packets.entries()) {
    await source.add(packet, { decoderConfig });
    if ((index + 1) % FRAMES_PER_YIELD === 0) await yieldToEventLoop();
  }
  await output.finalize();
  if (!output.target.buffer) throw new Error('The MP4 muxer produced no output.');
  return Buffer.from(output.target.buffer);
}
