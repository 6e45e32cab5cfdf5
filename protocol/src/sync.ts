import crc32 from 'crc-32';
import { z } from 'zod';
import { Id } from './basics';
import type { Conversation } from './conversations';
import type { Message } from './messages';

export const SYNC_LIMITS = {
  /** The size of the playback queue. */
  clips: 50,
  /** Per conversation. The oldest ranges are dropped. */
  unheardRanges: 300,
  pendingClientIds: 50,
} as const;

const KEY_LENGTH = 12;
const RADIX = 36;
const CURSOR_PATTERN = /^[0-9a-f]{12}\.[0-9a-z]{1,6}\.[0-9a-z]{1,7}(\.[0-9a-z]{1,6})?$/;

/** What the client has of one conversation. */
export interface SyncCursor {
  /** See `getConversationKey`. */
  key: string;
  /** The client has processed every message up to this seq. */
  seq: number;
  /** See `computeConversationChecksum`. 0 requests the conversation. */
  checksum: number;
  /** The client has applied every deletion up to this revision. Omitted if 0. */
  deletionRevision?: number;
}

/** The last 48 bits of the id. They are random, so they are unique among one user's conversations. */
export const getConversationKey = (conversationId: string) => conversationId.slice(-KEY_LENGTH);

/** Covers both revisions, and the fields that can change without a new revision. */
export function computeConversationChecksum(conversation: Conversation): number {
  const { lastMessage, notice, peer } = conversation;
  const fields = [
    conversation.revision,
    conversation.membershipRevision,
    conversation.lastSeq,
    conversation.unreadCount,
    conversation.unreadRanges,
    lastMessage?.id,
    lastMessage?.senderName,
    notice?.kind === 'added' ? notice.byName : null,
    peer?.avatarUrl,
  ];
  return crc32.str(JSON.stringify(fields)) >>> 0;
}

/** Takes at most 28 bytes per conversation, or 35 with a `deletionRevision`: a third of JSON. */
export function encodeSyncCursors(cursors: SyncCursor[]): string {
  return cursors
    .map(({ key, seq, checksum, deletionRevision }) => {
      const numbers = deletionRevision ? [seq, checksum, deletionRevision] : [seq, checksum];
      return [key, ...numbers.map((value) => value.toString(RADIX))].join('.');
    })
    .join(',');
}

const splitEntries = (encoded: string) => (encoded ? encoded.split(',') : []);

export function decodeSyncCursors(encoded: string): SyncCursor[] {
  return splitEntries(encoded).map((entry) => {
    const [key = '', ...numbers] = entry.split('.');
    const [seq = 0, checksum = 0, deletionRevision] = numbers.map((text) => parseInt(text, RADIX));
    return { key, seq, checksum, deletionRevision };
  });
}

export const SyncRequest = z.object({
  /** See `encodeSyncCursors`. */
  cursors: z
    .string()
    .refine((encoded) => splitEntries(encoded).every((entry) => CURSOR_PATTERN.test(entry))),
  /** A phone's first sync starts every cursor at `lastSeq`, so it returns no clips. */
  isFirstSync: z.boolean(),
  /** The conversations whose clips play automatically unless muted. */
  autoplay: z.literal('all').or(z.array(Id).max(1)),
  /** The `clientId`s of sent messages that have no `ack` yet. */
  pendingClientIds: z.array(Id).max(SYNC_LIMITS.pendingClientIds),
});
export type SyncRequest = z.infer<typeof SyncRequest>;

export type SeqRange = [first: number, last: number];

/** The clips of others above one conversation's cursor, including those in `SyncResponse.clips`. */
export interface MissedClips {
  conversationId: string;
  /** Ascending. A range can span other kinds of message, but never one of the user's own clips. */
  ranges: SeqRange[];
  /** The clips that would play automatically but exceed `SYNC_LIMITS.clips`. */
  skipped: { count: number; firstSeq: number } | null;
}

export interface DeletedMessages {
  conversationId: string;
  /** Ascending. Every seq in them is deleted. */
  ranges: SeqRange[];
  /** Whether any of them was a photo or a video. */
  hasImages: boolean;
}

/** All that was deleted after `afterRevision`, up to and including `revision`. */
export interface MessageDeletion extends DeletedMessages {
  afterRevision: number;
  revision: number;
}

/** One consistent snapshot, reduced to what differs from the request's cursors. */
export interface SyncResponse {
  /** New or changed. The cursor of each moves to its `lastSeq`. */
  conversations: Conversation[];
  /** The requested keys that match none of the user's conversations. */
  goneKeys: string[];
  blockedIds: string[];
  /** The newest missed clips that play automatically, in play order. */
  clips: Message[];
  missedClips: MissedClips[];
  /** One for each cursor whose `deletionRevision` is behind. */
  deletions: MessageDeletion[];
  /** The stored messages among `pendingClientIds`. */
  sentMessages: Message[];
}
