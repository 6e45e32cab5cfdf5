import { listSeqs, MAX_UNREAD_COUNT, toSeqRanges, type Conversation } from '@farhail/protocol';

export type UnreadState = Pick<Conversation, 'unreadCount' | 'unreadRanges'>;

/** Like the server, keeps only the oldest `MAX_UNREAD_COUNT`. */
export function addUnreadSeq(state: UnreadState, seq: number): UnreadState {
  const { unreadCount, unreadRanges } = state;
  if (unreadCount >= MAX_UNREAD_COUNT) return { unreadCount, unreadRanges };
  return {
    unreadCount: unreadCount + 1,
    unreadRanges: toSeqRanges([...listSeqs(state.unreadRanges), seq]),
  };
}

/** Subtracts from the count, since a copy stored by an earlier release has a count but no ranges. */
export function removeUnreadSeqs(
  state: UnreadState,
  shouldRemove: (seq: number) => boolean,
): UnreadState {
  const seqs = listSeqs(state.unreadRanges);
  const remainingSeqs = seqs.filter((seq) => !shouldRemove(seq));
  return {
    unreadCount: state.unreadCount - (seqs.length - remainingSeqs.length),
    unreadRanges: toSeqRanges(remainingSeqs),
  };
}
