import { CLIP } from '@farhail/protocol';
import { Mp4OutputFormat, Output, StreamTarget, type StreamTargetChunk } from 'mediabunny';

/** Creates a muxer that writes to memory in a recorder's order: samples first, sample table last. */
export function createMp4Output() {
  const buffer = new Uint8Array(CLIP.maxBytes);
  let length = 0;
  const writable = new WritableStream<StreamTargetChunk>({
    write({ data, position }) {
      buffer.set(data, position);
      length = Math.max(length, position + data.length);
    },
  });
  return {
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: false }),
      target: new StreamTarget(writable),
    }),
    getLength: () => length,
    /** Returns a copy of the bytes written so far, from `offset` on. */
    readFrom: (offset: number) => buffer.slice(offset, length),
  };
}
