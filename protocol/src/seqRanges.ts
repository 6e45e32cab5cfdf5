import type { SeqRange } from './sync';

/** Merges ascending `seqs` into the fewest ranges that contain exactly those seqs. */
export function toSeqRanges(seqs: number[]): SeqRange[] {
  const ranges: SeqRange[] = [];
  for (const seq of seqs) {
    const lastRange = ranges.at(-1);
    if (lastRange?.[1] === seq - 1) lastRange[1] = seq;
    else ranges.push([seq, seq]);
  }
  return ranges;
}

/** The inverse of `toSeqRanges`. */
export const listSeqs = (ranges: SeqRange[]): number[] =>
  ranges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
