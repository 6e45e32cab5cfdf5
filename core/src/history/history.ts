import type { Message } from '@farhail/protocol';
import type { SeqRanges } from '../listening/seqRanges';

/** The part of one conversation that this phone has. */
export interface History {
  /** Oldest first. */
  messages: Message[];
  /** The seqs that `messages` is complete for. The space between two ranges is a gap. */
  ranges: SeqRanges;
}

/** Every visible message from `firstSeq` to `lastSeq`. */
export interface HistoryPage {
  messages: Message[];
  firstSeq: number;
  lastSeq: number;
}

export const EMPTY_HISTORY: History = { messages: [], ranges: [] };

function mergeRanges(ranges: SeqRanges): SeqRanges {
  const merged: SeqRanges = [];
  for (const [first, last] of [...ranges].sort((a, b) => a[0] - b[0])) {
    const previous = merged.at(-1);
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else merged.push([first, last]);
  }
  return merged;
}

/** Replaces whatever `history` has within the page's seqs. */
export function addPage(history: History, { messages, firstSeq, lastSeq }: HistoryPage): History {
  const otherMessages = history.messages.filter(({ seq }) => seq < firstSeq || seq > lastSeq);
  return {
    messages: [...otherMessages, ...messages].sort((a, b) => a.seq - b.seq),
    ranges: mergeRanges([...history.ranges, [firstSeq, lastSeq]]),
  };
}

/** `lastSeq` states that no other visible message follows `message` up to that seq. */
export function addMessage(history: History, message: Message, lastSeq = message.seq): History {
  // An existing copy wins, so that its media URLs do not change on screen.
  const copy = history.messages.find(({ id }) => id === message.id) ?? message;
  return addPage(history, { messages: [copy], firstSeq: message.seq, lastSeq });
}

/** Returns the part of `history` from `firstSeq` on. */
export function sliceHistory({ messages, ranges }: History, firstSeq: number): History {
  return {
    messages: messages.filter(({ seq }) => seq >= firstSeq),
    ranges: ranges
      .filter(([, last]) => last >= firstSeq)
      .map(([first, last]) => [Math.max(first, firstSeq), last]),
  };
}

/** Returns the first missing seq between `earlierSeq` and `laterSeq`, or undefined if there is none. */
export function findGap(ranges: SeqRanges, earlierSeq: number, laterSeq: number) {
  const rangeBeforeGap = ranges.find(([, last]) => earlierSeq <= last && last < laterSeq);
  return rangeBeforeGap && rangeBeforeGap[1] + 1;
}
