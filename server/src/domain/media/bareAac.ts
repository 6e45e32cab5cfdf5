import { SECOND } from '@farhail/protocol';
import {
  ADTS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';

/**
 * Puts the sound of an .aac file, unchanged, into the MP4 that every phone expects. It reads no further
 * than just past `maxMs`. Any other file comes back as it is.
 */
export async function wrapBareAac(file: Buffer, maxMs: number): Promise<Buffer> {
  const input = new Input({ source: new BufferSource(file), formats: [MP4, QTFF, ADTS] });
  const track = (await input.getFormat()) === ADTS && (await input.getPrimaryAudioTrack());
  if (!track) return file;

  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const sound = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(sound);
  await output.start();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    await sound.add(packet, { decoderConfig });
    if (packet.timestamp * SECOND > maxMs) break;
  }
  await output.finalize();
  return output.target.buffer ? Buffer.from(output.target.buffer) : file;
}
