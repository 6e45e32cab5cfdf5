import {
  MAX_UNREAD_COUNT,
  SIGNED_URL_TTL_MS,
  toSeqRanges,
  type Conversation,
  type HistoryEntry,
  type Message,
  type MessageDeletion,
} from '@farhail/protocol';
import type { ServerState } from './serverState';

export type ServerViews = ReturnType<typeof createServerViews>;

/** Builds the payloads that clients receive from `state`. */
export function createServerViews(state: ServerState) {
  const { clock, groups, deletionRevisions } = state;

  const isHiddenFrom = (userId: string, { id, senderId }: Message) =>
    deletionRevisions.has(id) || state.getBlockedIds(userId).includes(senderId!);

  function getDeletion(conversationId: string, afterRevision: number): MessageDeletion {
    const { messages, deletionRevision } = groups.get(conversationId)!;
    const deleted = messages.filter(({ id }) => (deletionRevisions.get(id) ?? 0) > afterRevision);
    return {
      conversationId,
      ranges: toSeqRanges(deleted.map(({ seq }) => seq)),
      hasImages: deleted.some(({ kind }) => kind === 'photo' || kind === 'video'),
      afterRevision,
      revision: deletionRevision,
    };
  }

  function getHistoryEntry(userId: string, message: Message): HistoryEntry {
    const { conversationId, seq, mediaKey } = message;
    if (isHiddenFrom(userId, message)) return { conversationId, seq, hidden: true };
    return {
      ...message,
      mediaUrl: mediaKey && `/media/${mediaKey}/${clock.now() + SIGNED_URL_TTL_MS}`,
    };
  }

  function getConversationView(id: string, userId: string): Conversation {
    const { group, member } = state.getMembership(id, userId);
    const visible = group.messages.filter((message) => !isHiddenFrom(userId, message));
    const readSeq = Math.max(member.joinedSeq, state.readSeqs.get(id + userId) ?? 0);
    const unreadSeqs = visible
      .filter(({ seq, senderId }) => seq > readSeq && senderId !== userId)
      .filter((message) => !state.receipts.has(message.id + userId))
      .map(({ seq }) => seq)
      .slice(0, MAX_UNREAD_COUNT);
    return {
      ...member,
      id,
      type: 'group',
      name: group.name,
      description: null,
      language: null,
      area: null,
      tags: [],
      isPublic: true,
      ownerId: null,
      memberCount: group.members.size,
      peer: null,
      canSend: true,
      role: 'member',
      notice: null,
      firstSeq: group.firstSeq,
      lastSeq: group.lastSeq,
      deletionRevision: group.deletionRevision,
      unreadCount: unreadSeqs.length,
      unreadRanges: toSeqRanges(unreadSeqs),
      lastMessage: visible.length ? (getHistoryEntry(userId, visible.at(-1)) as Message) : null,
      lastMessageAt: visible.at(-1)?.createdAt ?? group.createdAt,
      revision: group.revision,
    };
  }

  const listViews = (userId: string) =>
    [...groups]
      .filter(([, { members }]) => members.has(userId))
      .map(([id]) => getConversationView(id, userId));

  return { getDeletion, getHistoryEntry, getConversationView, listViews };
}
