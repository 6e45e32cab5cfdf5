import { RECEIPTS, type ClipReceipts } from '@farhail/protocol';
import { and, count, eq, gt, lt, ne, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { conversations, heardClips, isNotDeleted, memberships, messages } from '../../db/schema';
import { subtractFromNow } from '../../db/sql';
import { hasHeardSeq, isHeardRowOfMember } from './heardClips';

// Mutes and blocks play no part, so neither a count nor a list can reveal one.
const isRecipient = and(
  eq(memberships.conversationId, messages.conversationId),
  lt(memberships.joinedSeq, messages.seq),
  ne(memberships.userId, messages.senderId),
);

const hasHeard = hasHeardSeq(messages.seq);

const wasNeverPublic = sql`not ${conversations.isPublic} and ${messages.seq} > ${conversations.lastPublicSeq}`;

/**
 * Null for a clip that was never public. Includes former members: otherwise an admin could remove
 * one member, and read from the count whether they had heard the clip.
 */
const publicHeardCount = sql`case when not (${wasNeverPublic}) then (
  select count(*) from ${heardClips}
  where ${heardClips.conversationId} = ${messages.conversationId}
    and ${heardClips.userId} <> ${messages.senderId}
    and ${hasHeard}
) end`;

/** Empty if the group is public, or has been since the clip was sent. */
function aggregateRecipientIds(condition: SQL, limit: number) {
  const { userId } = memberships;
  const isListed = sql`${condition} and ${userId} is not null and ${wasNeverPublic}`;
  const userIds = sql`array_agg(${userId} order by ${userId}) filter (where ${isListed})`;
  return sql<string[]>`coalesce(to_json((${userIds})[1:${limit}]), '[]')`;
}

/** Returns the receipts of each clip that matches `condition`, unless they have expired. */
export async function listClipReceipts(
  db: Database,
  condition: SQL | undefined,
  itemLimit: number,
) {
  const rows = await db
    .select({
      messageId: messages.id,
      senderId: messages.senderId,
      heardCount: sql<number>`coalesce(${publicHeardCount}, count(*) filter (where ${hasHeard}))::int`,
      recipientCount: count(memberships.userId),
      heardIds: aggregateRecipientIds(hasHeard, itemLimit),
      unheardIds: aggregateRecipientIds(not(hasHeard), itemLimit),
    })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .leftJoin(memberships, isRecipient)
    .leftJoin(heardClips, and(wasNeverPublic, isHeardRowOfMember))
    .where(
      and(
        condition,
        isNotDeleted,
        eq(messages.kind, 'voice'),
        gt(messages.createdAt, subtractFromNow(RECEIPTS.ttlMs)),
      ),
    )
    .groupBy(messages.id, conversations.id);

  return rows.map(({ messageId, senderId, heardCount, recipientCount, heardIds, unheardIds }) => {
    const items = [
      ...heardIds.map((userId) => ({ userId, hasHeard: true })),
      ...unheardIds.map((userId) => ({ userId, hasHeard: false })),
    ].slice(0, itemLimit);
    const receipts: ClipReceipts = {
      heardCount,
      recipientCount: Math.max(recipientCount, heardCount),
      items,
    };
    return { messageId, senderId, receipts };
  });
}
