import { MAX_UNREAD_COUNT, toSeqRanges, type Conversation } from '@farhail/protocol';

export type UnreadState = Pick<Conversation, 'unreadCount' | 'unreadRanges'>;

const listUnreadSeqs = ({ unreadRanges }: UnreadState) =>
  unreadRanges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );

/** Like the server, keeps only the oldest `MAX_UNREAD_COUNT`. */
export function addUnreadSeq(state: UnreadState, seq: number): UnreadState {
  const { unreadCount, unreadRanges } = state;
  if (unreadCount >= MAX_UNREAD_COUNT) return { unreadCount, unreadRanges };
  return {
    unreadCount: unreadCount + 1,
    unreadRanges: toSeqRanges([...listUnreadSeqs(state), seq]),
  };
}

/** Subtracts from the count, since a copy stored by an earlier release has a count but no ranges. */
export function removeUnreadSeqs(
  state: UnreadState,
  shouldRemove: (seq: number) => boolean,
): UnreadState {
  const seqs = listUnreadSeqs(state);
  const remainingSeqs = seqs.filter((seq) => !shouldRemove(seq));
  return {
    unreadCount: state.unreadCount - (seqs.length - remainingSeqs.length),
    unreadRanges: toSeqRanges(remainingSeqs),
  };
}
