import { readFileSync } from 'node:fs';
import { CLIP, SECOND } from '@farhail/protocol';
import { EncodedAudioPacketSource, type EncodedPacket } from 'mediabunny';
import { createMp4Output } from '../../dev/browser/audio/mp4Output';
import { readAudio } from './m4a';

export const FRAME_SECONDS = 1024 / CLIP.sampleRate;
const BOX_HEADER_BYTES = 8;
/** Where the samples start in a recording in Apple's layout. */
const APPLE_SAMPLE_OFFSET = 57_344;

const sample = await readAudio(
  // Via the repository root, so that the path also resolves from the worker bundles in bench/dist.
  readFileSync(new URL('../../test/fixtures/audio/speech-3s.m4a', import.meta.url)),
);

export interface RecordedFile {
  /** The finalized file. */
  bytes: Uint8Array;
  /** The file during the recording: no sample table yet, and its header not yet patched. */
  getPartialFile(elapsedMs: number): Uint8Array;
}

/** Returns real AAC speech frames, looped to fill `durationMs`. */
export function createSpeechPackets(durationMs: number): EncodedPacket[] {
  return Array.from({ length: Math.floor(durationMs / SECOND / FRAME_SECONDS) }, (_, index) =>
    sample.packets[index % sample.packets.length].clone({
      timestamp: index * FRAME_SECONDS,
      duration: FRAME_SECONDS,
    }),
  );
}

/** Muxes `packets` as `ftyp`, `mdat`, `moov`, and tracks how the file grows. */
export async function recordPackets(
  packets: EncodedPacket[],
  { decoderConfig = sample.decoderConfig, tags = {} } = {},
): Promise<RecordedFile> {
  const { output, getLength, readFrom } = createMp4Output();
  const sizes = [{ timeMs: 0, length: 0 }];
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  // A fixed creationTime makes every process produce identical bytes.
  output.setMetadataTags({ creationTime: new Date(0), ...tags });
  await output.start();
  for (const packet of packets) {
    await source.add(packet, { decoderConfig });
    sizes.push({ timeMs: (packet.timestamp + packet.duration) * SECOND, length: getLength() });
  }
  const partialFile = readFrom(0);
  await output.finalize();

  return {
    bytes: readFrom(0),
    getPartialFile: (elapsedMs) =>
      partialFile.subarray(0, sizes.findLast(({ timeMs }) => timeMs <= elapsedMs).length),
  };
}

/**
 * Rearranges the result of `recordPackets` as `ftyp`, `moov`, `free`, `mdat`. The space ahead of the
 * samples is zero-filled during the recording, and `moov` is written into it last.
 */
export function toAppleLayout(recording: RecordedFile): RecordedFile {
  const source = Buffer.from(recording.bytes);
  const ftyp = source.subarray(0, source.readUInt32BE(0));
  const moov = source.subarray(source.lastIndexOf('moov') - 4);

  // After its type, `stco` has 4 bytes of flags, an entry count, and each chunk's file offset.
  const chunkTable = moov.subarray(moov.indexOf('stco') + 8);
  const sampleOffset = chunkTable.readUInt32BE(4);
  for (let entry = 1; entry <= chunkTable.readUInt32BE(0); entry++) {
    const relativeOffset = chunkTable.readUInt32BE(4 * entry) - sampleOffset;
    chunkTable.writeUInt32BE(APPLE_SAMPLE_OFFSET + relativeOffset, 4 * entry);
  }

  const paddingBytes = APPLE_SAMPLE_OFFSET - ftyp.length - moov.length - 2 * BOX_HEADER_BYTES;
  const free = createBox('free', Buffer.alloc(paddingBytes));
  const mdat = createBox('mdat', source.subarray(sampleOffset, -moov.length));
  const reservedHeader = Buffer.concat([ftyp], APPLE_SAMPLE_OFFSET);
  return {
    bytes: new Uint8Array(Buffer.concat([ftyp, moov, free, mdat])),
    getPartialFile(elapsedMs) {
      const samples = recording.getPartialFile(elapsedMs).subarray(sampleOffset);
      return new Uint8Array(Buffer.concat([reservedHeader, samples]));
    },
  };
}

function createBox(type: string, content: Buffer) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), content]);
  box.writeUInt32BE(box.length);
  return box;
}
