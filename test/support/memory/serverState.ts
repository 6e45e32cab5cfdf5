import type { Clock, SocketHandlers } from '@farhail/core';
import { ApiError, type Account, type Message } from '@farhail/protocol';
import type { SeededRandom } from './seededRandom';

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
  isInBackground?: boolean;
}

export type ServerState = ReturnType<typeof createServerState>;

/** The in-memory server's data and its lookups. */
export function createServerState(clock: Clock, random: SeededRandom) {
  const blocks = new Map<string, string[]>();
  const groups = new Map<string, Group>();
  const deletionRevisions = new Map<string, number>();
  const sockets = new Set<ServerSocket>();

  return {
    clock,
    accounts: new Map<string, Account>(),
    /** Blocked user ids by blocker id. */
    blocks,
    groups,
    media: new Map<string, Uint8Array>(),
    /** The media keys of deleted messages. */
    revokedMediaKeys: new Set<string>(),
    /** By the id of the deleted message. */
    deletionRevisions,
    sockets,
    /** User ids by token. */
    tokens: new Map<string, string>(),
    /** Upload slots that are reserved, and neither consumed nor discarded. */
    slots: new Set<string>(),
    readSeqs: new Map<string, number>(),
    /** A message id followed by the id of a user who heard it. */
    receipts: new Set<string>(),

    createId: random.uuid,
    getTimestamp: () => new Date(clock.now()).toISOString(),
    getBlockedIds: (userId: string) => blocks.get(userId) ?? [],
    listMessages: (conversationId: string) => groups.get(conversationId)!.messages,
    isDeleted: ({ id }: Message) => deletionRevisions.has(id),

    /** Returns a function that emits to every socket of `userId`. */
    createEmitter(userId: string): ServerSocket['emit'] {
      return (name, ...args) =>
        sockets.forEach((socket) => socket.userId === userId && socket.emit(name, ...args));
    },

    getMembership(conversationId: string, userId: string) {
      const group = groups.get(conversationId);
      const member = group?.members.get(userId);
      if (!group || !member)
        throw new ApiError('not_a_member', 'You are not in this conversation.');
      return { group, member };
    },
  };
}
