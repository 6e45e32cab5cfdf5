import type { Clock, SocketHandlers } from '@farhail/core';
import {
  SIGNED_URL_TTL_MS,
  ApiError,
  ConversationMetadata,
  SOCKET,
  MAX_UNREAD_COUNT,
  toSeqRanges,
  type Account,
  type Conversation,
  type HistoryEntry,
  type Message,
  type MessageDeletion,
} from '@farhail/protocol';
import type { SeededRandom } from './seededRandom';
import { encodeClip } from './sound';

const RESTORE_COUNTER_GAP = 100_000;

interface Group {
  name: string;
  createdAt: string;
  members: Map<
    string,
    { joinedSeq: number; joinedAt: string; muted: boolean; membershipRevision: number }
  >;
  messages: Message[];
  /** Messages below this have expired. */
  firstSeq: number;
  lastSeq: number;
  revision: number;
  lastRevision: number;
  deletionRevision: number;
}

export interface ServerSocket {
  userId: string;
  emit: SocketHandlers['onEvent'];
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;

/** The in-memory server's state and operations. It has groups only, and validates only membership. */
export function createMemoryServer(clock: Clock, random: SeededRandom) {
  const accounts = new Map<string, Account>();
  const blocks = new Map<string, string[]>();
  const groups = new Map<string, Group>();
  const media = new Map<string, Uint8Array>();
  const deletionRevisions = new Map<string, number>();
  const sockets = new Set<ServerSocket>();

  const timestamp = () => new Date(clock.now()).toISOString();
  const blockedBy = (userId: string) => blocks.get(userId) ?? [];
  const to =
    (userId: string): ServerSocket['emit'] =>
    (name, ...args) =>
      sockets.forEach((socket) => socket.userId === userId && socket.emit(name, ...args));

  function membership(conversationId: string, userId: string) {
    const group = groups.get(conversationId);
    const member = group?.members.get(userId);
    if (!group || !member) throw new ApiError('not_a_member', 'You are not in this conversation.');
    return { group, member };
  }

  const isHiddenFrom = (userId: string, { id, senderId }: Message) =>
    deletionRevisions.has(id) || blockedBy(userId).includes(senderId!);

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

  function entryFor(userId: string, message: Message): HistoryEntry {
    const { conversationId, seq, mediaKey } = message;
    if (isHiddenFrom(userId, message)) return { conversationId, seq, hidden: true };
    return {
      ...message,
      mediaUrl: mediaKey && `/media/${mediaKey}/${clock.now() + SIGNED_URL_TTL_MS}`,
    };
  }

  function getConversationView(id: string, userId: string): Conversation {
    const { group, member } = membership(id, userId);
    const visible = group.messages.filter((message) => !isHiddenFrom(userId, message));
    const readSeq = Math.max(member.joinedSeq, server.readSeqs.get(id + userId) ?? 0);
    const unreadSeqs = visible
      .filter(({ seq, senderId }) => seq > readSeq && senderId !== userId)
      .filter((message) => !server.receipts.has(message.id + userId))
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
      lastMessage: visible.length ? (entryFor(userId, visible.at(-1)) as Message) : null,
      lastMessageAt: group.messages.at(-1)?.createdAt ?? group.createdAt,
      revision: group.revision,
    };
  }

  function emitMetadata(conversationId: string) {
    const group = groups.get(conversationId)!;
    group.revision = ++group.lastRevision;
    for (const userId of group.members.keys())
      to(userId)(
        'conversation.changed',
        ConversationMetadata.parse(getConversationView(conversationId, userId)),
      );
  }

  const server = {
    clock,
    accounts,
    groups,
    media,
    sockets,
    /** User ids by token. */
    tokens: new Map<string, string>(),
    /** Upload slots that are reserved, and neither consumed nor discarded. */
    slots: new Set<string>(),
    readSeqs: new Map<string, number>(),
    /** A message id followed by the id of a user who heard it. */
    receipts: new Set<string>(),
    newId: random.uuid,
    timestamp,
    blockedBy,
    to,
    membership,
    entryFor,
    getConversationView,
    listViews: (userId: string) =>
      [...groups]
        .filter(([, { members }]) => members.has(userId))
        .map(([id]) => getConversationView(id, userId)),
    messagesIn: (conversationId: string) => groups.get(conversationId)!.messages,

    getDeletion,
    isDeleted: ({ id }: Message) => deletionRevisions.has(id),

    /** Deletes `messages` of one group. `messagesIn` and `media` keep them, for a test's checks. */
    deleteMessages(...messages: Message[]) {
      const [{ conversationId }] = messages;
      const group = groups.get(conversationId)!;
      const afterRevision = group.deletionRevision;
      group.deletionRevision = ++group.lastRevision;
      for (const { id } of messages) deletionRevisions.set(id, group.deletionRevision);
      for (const userId of group.members.keys())
        to(userId)('message.deleted', getDeletion(conversationId, afterRevision));
    },

    /** Removes the messages above `lastSeq` and raises the counters, as a detected restore does. */
    restoreGroup(conversationId: string, lastSeq: number) {
      const group = groups.get(conversationId)!;
      group.messages = group.messages.filter(({ seq }) => seq <= lastSeq);
      group.lastSeq += RESTORE_COUNTER_GAP;
      group.lastRevision += RESTORE_COUNTER_GAP;
      group.revision = group.lastRevision;
      for (const member of group.members.values()) member.membershipRevision = group.lastRevision;
    },

    /** The id of the person with this name, who signs in as `<name>@example.com` with any code. */
    person(displayName: string): string {
      const known = [...accounts.values()].find((account) => account.displayName === displayName);
      if (known) return known.id;
      const id = random.uuid();
      accounts.set(id, {
        id,
        displayName,
        email: `${displayName}@example.com`,
        avatarUrl: null,
        interestTags: [],
        userCode: 'ABCD2345',
        profileComplete: true,
        hasAcceptedRules: true,
        createdAt: timestamp(),
      });
      return id;
    },

    group(name: string, userIds: string[]): string {
      const id = random.uuid();
      groups.set(id, {
        name,
        createdAt: timestamp(),
        members: new Map(),
        messages: [],
        firstSeq: 1,
        lastSeq: 0,
        revision: 1,
        lastRevision: 1,
        deletionRevision: 0,
      });
      userIds.forEach((userId) => server.admit(id, userId));
      return id;
    },

    renameGroup(conversationId: string, name: string) {
      groups.get(conversationId)!.name = name;
      emitMetadata(conversationId);
    },

    admit(conversationId: string, userId: string) {
      const group = groups.get(conversationId)!;
      if (group.members.has(userId)) return;
      group.members.set(userId, {
        joinedSeq: group.lastSeq,
        joinedAt: timestamp(),
        muted: false,
        membershipRevision: ++group.lastRevision,
      });
      emitMetadata(conversationId);
      to(userId)('conversation', getConversationView(conversationId, userId));
    },

    expel(conversationId: string, userId: string, reason: 'left' | 'removed' = 'removed') {
      const group = groups.get(conversationId)!;
      if (!group.members.delete(userId)) return;
      emitMetadata(conversationId);
      to(userId)('conversation.gone', {
        conversationId,
        reason,
        revision: group.revision,
        lastSeq: group.lastSeq,
      });
    },

    setMuted(conversationId: string, userId: string, muted: boolean) {
      const { group, member } = membership(conversationId, userId);
      member.muted = muted;
      member.membershipRevision = ++group.lastRevision;
      to(userId)('conversation', getConversationView(conversationId, userId));
    },

    setBlocked(userId: string, blockedIds: string[]) {
      blocks.set(userId, blockedIds);
      to(userId)('blocks.changed', { blockedIds });
    },

    /** Assigns a message its `seq`, stores it and delivers it. */
    post(
      conversationId: string,
      senderId: string,
      { ageMs, ...content }: Partial<Message> & { ageMs?: number },
    ): Message {
      const { group } = membership(conversationId, senderId);
      const message: Message = {
        id: random.uuid(),
        clientId: random.uuid(),
        conversationId,
        seq: ++group.lastSeq,
        senderId,
        senderName: accounts.get(senderId)!.displayName,
        senderAvatarUrl: null,
        kind: 'text',
        ...{ body: null, mediaKey: null, mediaUrl: null, posterUrl: null, lat: null, lng: null },
        ...{ width: null, height: null, durationMs: null, levels: null },
        status: 'sent',
        createdAt: timestamp(),
        ...content,
      };
      if (ageMs) message.spokenAt = new Date(Date.parse(message.createdAt) - ageMs).toISOString();
      group.messages.push(message);
      const clip = message.kind === 'voice' ? media.get(message.mediaKey!) : undefined;
      for (const userId of group.members.keys()) {
        const entry = entryFor(userId, message);
        const rides = clip && clip.length <= SOCKET.windowBytes && userId !== senderId;
        to(userId)('message', rides && 'id' in entry ? { ...entry, clip } : entry);
      }
      return message;
    },

    /** A clip from someone who needs no phone in the test. */
    sendClip(
      conversationId: string,
      senderId: string,
      words: string,
      durationMs = 1000,
      bytes = encodeClip(words, durationMs),
    ) {
      const mediaKey = random.uuid();
      media.set(mediaKey, bytes);
      return server.post(conversationId, senderId, { kind: 'voice', mediaKey, durationMs });
    },
  };
  return server;
}
