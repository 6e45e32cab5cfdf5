import { createReadStream } from 'node:fs';
import type { Content } from '../../storage/mediaStore';

const RUN = 'trun';
/** The box's name, its version and flags, and its count of samples. */
const RUN_HEADER_BYTES = 12;
/** The parser refuses a longer run itself, so a larger number is only sound or picture data. */
const LONGEST_RUN = 2 ** 20;

/**
 * How many samples a file's fragments claim to hold. The parser makes an object for each, so a few
 * damaged bytes could otherwise cost minutes and gigabytes.
 */
export async function claimedFragmentSamples(content: Content): Promise<number> {
  const chunks: Iterable<Buffer> | AsyncIterable<Buffer> = Buffer.isBuffer(content)
    ? [content]
    : createReadStream(content.path);
  let total = 0;
  let tail: Buffer = Buffer.alloc(0);
  for await (const chunk of chunks) {
    const seam = Buffer.concat([tail, chunk.subarray(0, RUN_HEADER_BYTES - 1)]);
    total += samplesIn(seam) + samplesIn(chunk);
    tail = chunk.subarray(1 - RUN_HEADER_BYTES);
  }
  return total;
}

function samplesIn(bytes: Buffer) {
  let total = 0;
  let at = bytes.indexOf(RUN);
  while (at >= 0 && at + RUN_HEADER_BYTES <= bytes.length) {
    const count = bytes.readUInt32BE(at + RUN_HEADER_BYTES - 4);
    if (count <= LONGEST_RUN) total += count;
    at = bytes.indexOf(RUN, at + 1);
  }
  return total;
}
