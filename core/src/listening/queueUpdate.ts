import type { Message, MissedClips } from '@farhail/protocol';
import type { CursorState, QueueState } from './queueState';
import { QUEUE_LIMIT, sortByPlaybackOrder } from './rules';
import {
  appendRanges,
  countSeqs,
  removeRange,
  removeSeq,
  removeSeqsUpTo,
  type SeqRanges,
} from './seqRanges';

/** Moves one cursor forward to `seq`, past the given clips of others. */
export interface CursorUpdate extends MissedClips {
  seq: number;
}

function addSkippedClips(state: CursorState, count: number, firstSeq: number): CursorState {
  return {
    ...state,
    overflowed: state.overflowed + count,
    firstSkippedSeq: Math.min(state.firstSkippedSeq ?? firstSeq, firstSeq),
  };
}

function advanceCursor(state: CursorState, { seq, ranges, skipped }: CursorUpdate): CursorState {
  const advanced = {
    ...state,
    cursor: seq,
    unheard: appendRanges(state.unheard, removeSeqsUpTo(ranges, state.cursor)),
  };
  return skipped ? addSkippedClips(advanced, skipped.count, skipped.firstSeq) : advanced;
}

/** Removes `deletedRanges` from the unheard clips, and limits the skipped count to what remains. */
export function removeDeletedSeqs(
  { cursor, unheard, overflowed, firstSkippedSeq = 0 }: CursorState,
  deletedRanges: SeqRanges,
  queuedSeqs: number[],
): CursorState {
  const remainingRanges = deletedRanges.reduce(removeRange, unheard);
  const unqueuedRanges = queuedSeqs.reduce(removeSeq, remainingRanges);
  const skippedRanges = overflowed ? removeSeqsUpTo(unqueuedRanges, firstSkippedSeq - 1) : [];
  return {
    cursor,
    unheard: remainingRanges,
    overflowed: Math.min(overflowed, countSeqs(skippedRanges)),
    firstSkippedSeq: skippedRanges[0]?.[0],
  };
}

/**
 * Advances the cursors and queues `clips`, skipping the oldest past `QUEUE_LIMIT`. Ignores whatever a
 * cursor already covers, since live messages can overtake a slow sync response.
 */
export function applyQueueUpdate(
  state: QueueState,
  updates: CursorUpdate[],
  clips: Message[],
): Pick<QueueState, 'cursorStates' | 'waiting'> {
  const cursorStates = { ...state.cursorStates };
  const newClips = clips.filter(
    ({ conversationId, seq }) => seq > (cursorStates[conversationId]?.cursor ?? Infinity),
  );
  for (const update of updates) {
    const cursorState = cursorStates[update.conversationId];
    if (cursorState) cursorStates[update.conversationId] = advanceCursor(cursorState, update);
  }
  if (!newClips.length) return { cursorStates, waiting: state.waiting };

  const merged = sortByPlaybackOrder([...state.waiting, ...newClips]);
  for (const { conversationId, seq } of merged.slice(0, -QUEUE_LIMIT)) {
    const cursorState = cursorStates[conversationId];
    if (cursorState) cursorStates[conversationId] = addSkippedClips(cursorState, 1, seq);
  }
  return { cursorStates, waiting: merged.slice(-QUEUE_LIMIT) };
}
