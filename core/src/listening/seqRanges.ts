/** A set of seqs as ascending [first, last] runs, so that months of a muted group stay small. */
export type SeqRanges = [first: number, last: number][];

// The oldest runs are forgotten past this, which bounds what the phone stores.
const MAX_RUNS = 300;

export const hasSeq = (ranges: SeqRanges, seq: number): boolean =>
  ranges.some(([first, last]) => first <= seq && seq <= last);

/** `seqs` ascend, and all lie above the set. */
export function withSeqs(ranges: SeqRanges, seqs: number[]): SeqRanges {
  if (!seqs.length) return ranges;
  const grown = [...ranges];
  for (const seq of seqs) {
    const run = grown.at(-1);
    if (run?.[1] === seq - 1) grown[grown.length - 1] = [run[0], seq];
    else grown.push([seq, seq]);
  }
  return grown.slice(-MAX_RUNS);
}

export function withoutSeq(ranges: SeqRanges, seq: number): SeqRanges {
  return ranges
    .flatMap(([first, last]): SeqRanges => [
      [first, Math.min(last, seq - 1)],
      [Math.max(first, seq + 1), last],
    ])
    .filter(([first, last]) => first <= last);
}

export function removeSeqsAbove(ranges: SeqRanges, maxSeq: number): SeqRanges {
  return ranges
    .filter(([first]) => first <= maxSeq)
    .map(([first, last]) => [first, Math.min(last, maxSeq)]);
}
