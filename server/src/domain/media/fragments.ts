import { createReadStream } from 'node:fs';
import type { Content } from '../../storage/mediaStore';

const RUN_BOX_TYPE = 'trun';
/** The box's name, its version and flags, and its count of samples. */
const RUN_HEADER_BYTES = 12;
/** The parser refuses a longer run itself, so a larger number is only media data. */
const MAX_RUN_SAMPLES = 2 ** 20;

/**
 * Sums the sample counts in the `trun` boxes of `content`. The parser allocates an object per sample,
 * so a corrupt count could otherwise cost minutes and gigabytes.
 */
export async function countDeclaredSamples(content: Content): Promise<number> {
  const chunks: Iterable<Buffer> | AsyncIterable<Buffer> = Buffer.isBuffer(content)
    ? [content]
    : createReadStream(content.path);
  let total = 0;
  let tail: Buffer = Buffer.alloc(0);
  for await (const chunk of chunks) {
    const boundaryBytes = Buffer.concat([tail, chunk.subarray(0, RUN_HEADER_BYTES - 1)]);
    total += countRunSamples(boundaryBytes) + countRunSamples(chunk);
    tail = chunk.subarray(1 - RUN_HEADER_BYTES);
  }
  return total;
}

function countRunSamples(bytes: Buffer) {
  let total = 0;
  let offset = bytes.indexOf(RUN_BOX_TYPE);
  while (offset >= 0 && offset + RUN_HEADER_BYTES <= bytes.length) {
    const count = bytes.readUInt32BE(offset + RUN_HEADER_BYTES - 4);
    if (count <= MAX_RUN_SAMPLES) total += count;
    offset = bytes.indexOf(RUN_BOX_TYPE, offset + 1);
  }
  return total;
}
