import { eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery } from '../db/prepareQuery';
import { blocks, contacts, users } from '../db/schema';

/** A user id, or a column that holds one. */
type Someone = string | SQLWrapper;

export const hasBlocked = (blocker: Someone, blocked: Someone) =>
  sql<boolean>`exists (select from ${blocks} where ${eq(blocks.blockerId, blocker)} and ${eq(blocks.blockedId, blocked)})`;

export const eitherHasBlocked = (one: Someone, other: Someone) =>
  sql<boolean>`(${hasBlocked(one, other)} or ${hasBlocked(other, one)})`;

/** Matches the one `contacts` row of two people, whoever asked. */
export const isContactRowOf = (one: Someone, other: Someone) =>
  sql<boolean>`(
    least(${contacts.requesterId}, ${contacts.addresseeId}) = least(${one}::uuid, ${other}::uuid) and
    greatest(${contacts.requesterId}, ${contacts.addresseeId}) = greatest(${one}::uuid, ${other}::uuid)
  )`;

/** Accepted contacts, neither of whom has blocked the other. */
export const areUnblockedContacts = (one: Someone, other: Someone) =>
  sql<boolean>`(
    exists (select from ${contacts} where ${isContactRowOf(one, other)} and ${eq(contacts.status, 'accepted')})
    and not ${eitherHasBlocked(one, other)}
  )`;

export const blockedBy = (blocker: Someone) =>
  sql`array(select ${blocks.blockedId} from ${blocks} where ${eq(blocks.blockerId, blocker)})`;

// The join excludes blocks against deleted accounts.
const selectBlocked = prepareQuery((db, userId) =>
  db
    .select({ id: blocks.blockedId })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, userId)),
);

export async function getBlockedIds(db: Database, userId: string): Promise<string[]> {
  const rows = await selectBlocked(db, userId);
  return rows.map(({ id }) => id);
}
