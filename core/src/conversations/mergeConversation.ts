import type { Conversation } from '@farhail/protocol';

/**
 * Replies and events arrive in any order, so each of a conversation's three parts comes from the copy
 * in which it is newer. `received` wins a tie.
 */
export function mergeConversation(stored: Conversation, received: Conversation): Conversation {
  const selectNewer = (version: 'revision' | 'membershipRevision' | 'lastSeq') =>
    received[version] >= stored[version] ? received : stored;

  const metadata = selectNewer('revision');
  const membership = selectNewer('membershipRevision');
  const history = selectNewer('lastSeq');
  return {
    ...metadata,

    peer: membership.peer,
    canSend: membership.canSend,
    role: membership.role,
    muted: membership.muted,
    notice: membership.notice,
    joinedAt: membership.joinedAt,
    joinedSeq: membership.joinedSeq,
    firstSeq: membership.firstSeq,
    membershipRevision: membership.membershipRevision,

    lastSeq: history.lastSeq,
    lastMessage: history.lastMessage,
    lastMessageAt: history.lastMessageAt,
    unreadCount: history.unreadCount,
    unreadRanges: history.unreadRanges,

    // Advances only when the deletions themselves have been applied.
    deletionRevision: stored.deletionRevision,
  };
}
