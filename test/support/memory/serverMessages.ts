import { SOCKET, type Message } from '@farhail/protocol';
import type { ServerState } from './serverState';
import type { ServerViews } from './serverViews';
import { encodeClip } from './sound';

/** The in-memory server's operations on messages. */
export function createMessageOperations(
  state: ServerState,
  { getHistoryEntry, getDeletion }: ServerViews,
) {
  const { accounts, groups, media, deletionRevisions } = state;

  /** Assigns a message its `seq` and stores it. */
  function insertMessage(
    conversationId: string,
    senderId: string,
    { ageMs, ...content }: Partial<Message> & { ageMs?: number },
  ): Message {
    const { group } = state.getMembership(conversationId, senderId);
    const message: Message = {
      id: state.createId(),
      clientId: state.createId(),
      conversationId,
      seq: ++group.lastSeq,
      senderId,
      senderName: accounts.get(senderId)!.displayName,
      senderAvatarUrl: null,
      kind: 'text',
      ...{ body: null, mediaKey: null, mediaUrl: null, posterUrl: null, lat: null, lng: null },
      ...{ width: null, height: null, durationMs: null, levels: null },
      status: 'sent',
      createdAt: state.getTimestamp(),
      ...content,
    };
    if (ageMs) message.spokenAt = new Date(Date.parse(message.createdAt) - ageMs).toISOString();
    group.messages.push(message);
    return message;
  }

  function deliverMessage(message: Message) {
    const clip = message.kind === 'voice' ? media.get(message.mediaKey!) : undefined;
    for (const [userId, { muted }] of groups.get(message.conversationId)!.members) {
      const entry = getHistoryEntry(userId, message);
      const isListening = !muted && userId !== message.senderId;
      const isInline = isListening && clip && clip.length <= SOCKET.windowBytes;
      state.createEmitter(userId)(
        'message',
        isInline && 'id' in entry ? { ...entry, clip } : entry,
      );
    }
  }

  /** Inserts and delivers a message. */
  function storeMessage(...args: Parameters<typeof insertMessage>): Message {
    const message = insertMessage(...args);
    deliverMessage(message);
    return message;
  }

  return {
    insertMessage,
    deliverMessage,
    storeMessage,

    /** Stores and delivers a clip from `senderId`, who needs no client. */
    sendClip(
      conversationId: string,
      senderId: string,
      words: string,
      durationMs = 1000,
      bytes = encodeClip(words, durationMs),
    ) {
      const mediaKey = state.createId();
      media.set(mediaKey, bytes);
      return storeMessage(conversationId, senderId, { kind: 'voice', mediaKey, durationMs });
    },

    /** Deletes `messages` of one group. `listMessages` and `media` keep them, for a test's checks. */
    deleteMessages(...messages: Message[]) {
      const [{ conversationId }] = messages;
      const group = groups.get(conversationId)!;
      const afterRevision = group.deletionRevision;
      group.deletionRevision = ++group.lastRevision;
      for (const { id, mediaKey } of messages) {
        deletionRevisions.set(id, group.deletionRevision);
        if (mediaKey) state.revokedMediaKeys.add(mediaKey);
      }
      for (const userId of group.members.keys())
        state.createEmitter(userId)('message.deleted', getDeletion(conversationId, afterRevision));
    },
  };
}
