import { SYNC_LIMITS, type SeqRange } from '@farhail/protocol';

/** A set of seqs as ascending ranges, so that months of a muted group stay small. */
export type SeqRanges = SeqRange[];

export const findRange = (ranges: SeqRanges, seq: number): SeqRange | undefined =>
  ranges.find(([first, last]) => first <= seq && seq <= last);

export const hasSeq = (ranges: SeqRanges, seq: number): boolean =>
  findRange(ranges, seq) !== undefined;

/** All of `added` must lie above `ranges`. Drops the oldest ranges past the limit. */
export function appendRanges(ranges: SeqRanges, added: SeqRanges): SeqRanges {
  const result = [...ranges];
  for (const [first, last] of added) {
    const previous = result.at(-1);
    if (previous?.[1] === first - 1) result[result.length - 1] = [previous[0], last];
    else result.push([first, last]);
  }
  return result.slice(-SYNC_LIMITS.unheardRanges);
}

export const countSeqs = (ranges: SeqRanges): number =>
  ranges.reduce((count, [first, last]) => count + last - first + 1, 0);

export function removeRange(ranges: SeqRanges, [firstRemoved, lastRemoved]: SeqRange): SeqRanges {
  return ranges
    .flatMap(([first, last]): SeqRanges => [
      [first, Math.min(last, firstRemoved - 1)],
      [Math.max(first, lastRemoved + 1), last],
    ])
    .filter(([first, last]) => first <= last);
}

export const removeSeq = (ranges: SeqRanges, seq: number) => removeRange(ranges, [seq, seq]);

export const removeSeqsUpTo = (ranges: SeqRanges, maxSeq: number) =>
  removeRange(ranges, [0, maxSeq]);
