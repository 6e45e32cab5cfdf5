import {
  ALL_FORMATS,
  BufferSource,
  EncodedPacketSink,
  Input,
  type EncodedPacket,
} from 'mediabunny';
import { inspectClip } from '../../server/src/domain/media/recordings';

/** Returns `file` as the server stores and delivers it. Sending the result changes it no further. */
export async function toServedClip(file: Uint8Array, loudness?) {
  const { content } = await inspectClip(Buffer.from(file), loudness);
  return content as Buffer;
}

export async function readAudio(file: Uint8Array) {
  const input = new Input({ source: new BufferSource(file), formats: ALL_FORMATS });
  const track = await input.getPrimaryAudioTrack();
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  return {
    packets,
    frames: packets.map(({ data }) => Buffer.from(data)),
    decoderConfig: await track.getDecoderConfig(),
  };
}
