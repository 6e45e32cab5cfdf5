import type { Message, WireBytes } from '@farhail/protocol';
import { Decoder, Encoder, PacketType } from 'socket.io-parser';

const LINE_FEED = 0x0a;

/** Splits a clip frame: the message as UTF-8 JSON, a line feed, then the clip's bytes. */
function decodeClipFrame(frame: WireBytes) {
  const bytes = ArrayBuffer.isView(frame) ? frame : new Uint8Array(frame);
  const separatorIndex = bytes.indexOf(LINE_FEED);
  // Hermes has no TextDecoder of its own; Expo's runtime installs one.
  const json = new TextDecoder().decode(bytes.subarray(0, separatorIndex));
  return { ...(JSON.parse(json) as Message), clip: bytes.subarray(separatorIndex + 1) };
}

class ClipFrameDecoder extends Decoder {
  override add(frame: string | WireBytes) {
    if (typeof frame === 'string') return super.add(frame);
    const data = ['message', decodeClipFrame(frame)];
    this.emitReserved('decoded', { type: PacketType.EVENT, nsp: '/', data });
  }
}

/** The Socket.IO parser for a handshake with `auth.clipFrames`: every binary frame is a clip frame. */
export const clipFrameParser = { Encoder, Decoder: ClipFrameDecoder };
