import { z } from 'zod';
import { Id, Seq, Timestamp } from './basics';
import { Area } from './discovery';
import { LanguageCode } from './languages';
import { TEXT_LIMITS } from './limits';
import { Role } from './members';
import { Message } from './messages';
import { PublicProfile } from './people';
import { InterestTags, StoredInterestTags } from './tags';
import { normalizeMultilineText, createTextSchema } from './text';

/** From one counter per conversation, so a higher revision is newer. Stored copies may have none. */
const Revision = z.int().default(0);

/** What is the same for every member. */
export const ConversationMetadata = z.object({
  id: Id,
  type: z.enum(['direct', 'group']),
  name: z.string().nullable(),
  description: z.string().nullable(),
  language: z.string().nullable().default(null),
  area: z.string().nullable().default(null),
  tags: StoredInterestTags,
  isPublic: z.boolean(),
  ownerId: Id.nullable(),
  memberCount: z.int(),
  revision: Revision,
});
export type ConversationMetadata = z.infer<typeof ConversationMetadata>;

/** Something a member is told about a conversation, until they dismiss it. */
export const Notice = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('added'),
    byName: z.string(),
    /** The group passed to this member. Not a kind of its own: released apps crash on a new kind. */
    asOwner: z.boolean().optional(),
    at: Timestamp,
  }),
  z.object({ kind: z.literal('madePublic'), at: Timestamp }),
  z.object({ kind: z.literal('missedCall'), at: Timestamp }),
]);
export type Notice = z.infer<typeof Notice>;

/** A conversation as one member sees it. */
export const Conversation = ConversationMetadata.extend({
  /** The other person in a direct conversation; null in groups and after they delete their account. */
  peer: PublicProfile.nullable(),
  /** False in a direct conversation whose two people are no longer contacts. */
  canSend: z.boolean(),
  role: Role,
  muted: z.boolean(),
  notice: Notice.nullable(),
  joinedAt: Timestamp,
  /** The last seq when this member joined: nothing up to it plays by itself or counts as unread. */
  joinedSeq: Seq,
  /** The revision of the fields from `peer` to `joinedSeq`. */
  membershipRevision: Revision,
  /** The lowest seq this member can still fetch; `lastSeq + 1` when there is none. */
  firstSeq: Seq,
  lastSeq: Seq,
  /** The revision of the latest deletion of messages, or 0. A phone stores the last that it applied. */
  deletionRevision: Revision,
  /** As of `lastSeq`, without clips heard to their end. Counting stops at `MAX_UNREAD_COUNT`. */
  unreadCount: z.int(),
  /** The counted seqs, as ascending `[first, last]` pairs. */
  unreadRanges: z.array(z.tuple([Seq, Seq])).default([]),
  lastMessage: Message.nullable(),
  /** The creation time until the first message. */
  lastMessageAt: Timestamp,
});
export type Conversation = z.infer<typeof Conversation>;

export interface ConversationRemoval {
  conversationId: string;
  reason: 'left' | 'removed' | 'deleted';
  /** Above the ended membership's revision, and below that of any later membership. */
  revision: number;
  /** The conversation's last seq when the membership ended. */
  lastSeq: number;
}

export const MAX_UNREAD_COUNT = 100;

/** The same words after a removal, a block or a deleted account, so that a block stays private. */
export const READ_ONLY_REASON = 'You can no longer send messages in this chat.';

const groupFields = {
  name: createTextSchema('The name', TEXT_LIMITS.groupName),
  description: createTextSchema('The description', TEXT_LIMITS.description, normalizeMultilineText),
  language: LanguageCode.nullable(),
  area: Area,
  tags: InterestTags,
  isPublic: z.boolean(),
};

export const GroupForm = z.object(groupFields);
export type GroupForm = z.infer<typeof GroupForm>;

export const GroupCreation = GroupForm.extend({
  description: groupFields.description.nullish(),
  language: LanguageCode.nullish(),
  area: Area.nullish(),
  tags: groupFields.tags.default([]),
  isPublic: groupFields.isPublic.default(false),
  /** An idempotency key: a repeated request returns the first group. */
  clientId: Id.optional(),
});
export type GroupCreation = z.infer<typeof GroupCreation>;

export const GroupPatch = GroupForm.extend({
  description: groupFields.description.nullable(),
  area: Area.nullable(),
}).partial();
export type GroupPatch = z.infer<typeof GroupPatch>;

/** Without `seq`, everything so far is read. */
export const ReadPosition = z.object({ conversationId: Id, seq: Seq.optional() });
export type ReadPosition = z.infer<typeof ReadPosition>;

export const Speaking = z.object({ conversationId: Id, speaking: z.boolean() });
export type Speaking = z.infer<typeof Speaking>;
