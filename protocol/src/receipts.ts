import { z } from 'zod';
import { Id } from './basics';
import { DAY, MAX_GROUP_MEMBERS } from './limits';

export const RECEIPTS = {
  ttlMs: 7 * DAY,
  /** Per `heard` event. */
  maxMessageIds: 100,
  /** The most `items` that a `receipts` event carries. */
  previewItemCount: 3,
} as const;

/** Clips that played to their end. */
export const HeardRequest = z.object({ messageIds: z.array(Id).max(RECEIPTS.maxMessageIds) });
export type HeardRequest = z.infer<typeof HeardRequest>;

export interface HeardClips {
  conversationId: string;
  seqs: number[];
}

export const ReceiptsQuery = z.object({
  /** The most `items` to return. */
  limit: z.coerce.number().int().min(0).max(MAX_GROUP_MEMBERS).default(MAX_GROUP_MEMBERS),
});

/** Who heard one clip. */
export interface ClipReceipts {
  heardCount: number;
  /** The other members who joined before the clip, whether or not they muted or blocked. */
  recipientCount: number;
  /** The recipients, those who heard first. Empty if the group is or has been public since the clip. */
  items: { userId: string; hasHeard: boolean }[];
}
