/** A shorter run of unchanged bytes is cheaper to send than another chunk's header. */
const MIN_SKIPPED_BYTES = 256;

/** `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Returns the ranges of `bytes` that differ from `previous`, which counts as zeros past its end. */
export function findChangedRanges(bytes: Uint8Array, previous: Uint8Array): ByteRange[] {
  const ranges: ByteRange[] = [];
  let lastRange: ByteRange | undefined;
  for (let index = 0; index < bytes.length; index++) {
    if (bytes[index] === (index < previous.length ? previous[index] : 0)) continue;
    if (lastRange && index - lastRange.end < MIN_SKIPPED_BYTES) {
      lastRange.end = index + 1;
    } else {
      lastRange = { start: index, end: index + 1 };
      ranges.push(lastRange);
    }
  }
  return ranges;
}
