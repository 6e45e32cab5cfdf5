import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import { blocks, memberships } from '../db/schema';
import { theRow } from '../db/sql';

/** A conversation's members by how one sender reaches them. Each is in exactly one list. */
export interface Recipients {
  listening: string[];
  /** The sender, and those who muted the conversation. */
  quiet: string[];
  /** Those who blocked the sender. */
  blocking: string[];
}

export const everyoneIn = ({ listening, quiet, blocking }: Recipients) => [
  ...listening,
  ...quiet,
  ...blocking,
];

// One row of JSON costs far less to read than 500 rows.
const idsWhere = (condition: SQL) =>
  sql<string[]>`coalesce(json_agg(${memberships.userId}) filter (where ${condition}), '[]')`;

const selectAudience = prepared((db, conversationId, senderId) => {
  const isQuiet = sql`(${memberships.muted} or ${memberships.userId} is not distinct from ${senderId})`;
  const isBlocking = sql`(${blocks.blockerId} is not null)`;
  return db
    .select({
      listening: idsWhere(sql`not ${isBlocking} and not ${isQuiet}`),
      quiet: idsWhere(sql`not ${isBlocking} and ${isQuiet}`),
      blocking: idsWhere(isBlocking),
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
): Promise<Recipients> => selectAudience(db, conversationId, senderId).then(theRow);

export async function getMemberIds(db: Database, conversationId: string, condition?: SQL) {
  const { ids } = await db
    .select({ ids: sql<string[]>`coalesce(json_agg(${memberships.userId}), '[]')` })
    .from(memberships)
    // In a FILTER clause, PostgreSQL would run a subquery of `condition` once per member.
    .where(and(eq(memberships.conversationId, conversationId), condition))
    .then(theRow);
  return ids;
}
