import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery } from '../db/prepareQuery';
import { blocks, memberships } from '../db/schema';
import { getOnlyRow } from '../db/sql';

/** A conversation's member ids, partitioned by delivery mode for one sender. Each is in exactly one list. */
export interface Recipients {
  listening: string[];
  /** The sender, and those who muted the conversation. */
  quiet: string[];
  /** Those who blocked the sender. */
  blocking: string[];
}

export const listRecipientIds = ({ listening, quiet, blocking }: Recipients) => [
  ...listening,
  ...quiet,
  ...blocking,
];

// One row of JSON costs far less to read than 500 rows.
const aggregateUserIds = (condition: SQL) =>
  sql<string[]>`coalesce(json_agg(${memberships.userId}) filter (where ${condition}), '[]')`;

const selectRecipients = prepareQuery((db, conversationId, senderId) => {
  const isQuiet = sql`(${memberships.muted} or ${memberships.userId} is not distinct from ${senderId})`;
  const isBlocking = sql`(${blocks.blockerId} is not null)`;
  return db
    .select({
      listening: aggregateUserIds(sql`not ${isBlocking} and not ${isQuiet}`),
      quiet: aggregateUserIds(sql`not ${isBlocking} and ${isQuiet}`),
      blocking: aggregateUserIds(isBlocking),
    })
    .from(memberships)
    .leftJoin(
      blocks,
      sql`${blocks.blockerId} = ${memberships.userId} and ${blocks.blockedId} = ${senderId}`,
    )
    .where(eq(memberships.conversationId, conversationId));
});

export const getRecipients = (
  db: Database,
  conversationId: string,
  senderId: string | null,
): Promise<Recipients> => selectRecipients(db, conversationId, senderId).then(getOnlyRow);

export async function getMemberIds(db: Database, conversationId: string, condition?: SQL) {
  const { ids } = await db
    .select({ ids: sql<string[]>`coalesce(json_agg(${memberships.userId}), '[]')` })
    .from(memberships)
    // In a FILTER clause, PostgreSQL would run a subquery of `condition` once per member.
    .where(and(eq(memberships.conversationId, conversationId), condition))
    .then(getOnlyRow);
  return ids;
}
