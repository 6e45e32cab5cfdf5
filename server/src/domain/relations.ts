import { eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery } from '../db/prepareQuery';
import { blocks, contacts, users } from '../db/schema';

/** A user id, or a column that holds one. */
type UserIdExpression = string | SQLWrapper;

export const hasBlocked = (blockerId: UserIdExpression, blockedId: UserIdExpression) =>
  sql<boolean>`exists (select from ${blocks} where ${eq(blocks.blockerId, blockerId)} and ${eq(blocks.blockedId, blockedId)})`;

export const eitherHasBlocked = (firstId: UserIdExpression, secondId: UserIdExpression) =>
  sql<boolean>`(${hasBlocked(firstId, secondId)} or ${hasBlocked(secondId, firstId)})`;

/** Matches the one `contacts` row of two people, whoever asked. */
export const isContactRowOf = (firstId: UserIdExpression, secondId: UserIdExpression) =>
  sql<boolean>`(
    least(${contacts.requesterId}, ${contacts.addresseeId}) = least(${firstId}::uuid, ${secondId}::uuid) and
    greatest(${contacts.requesterId}, ${contacts.addresseeId}) = greatest(${firstId}::uuid, ${secondId}::uuid)
  )`;

/** Accepted contacts, neither of whom has blocked the other. */
export const areUnblockedContacts = (firstId: UserIdExpression, secondId: UserIdExpression) =>
  sql<boolean>`(
    exists (select from ${contacts} where ${isContactRowOf(firstId, secondId)} and ${eq(contacts.status, 'accepted')})
    and not ${eitherHasBlocked(firstId, secondId)}
  )`;

export const selectBlockedIds = (blockerId: UserIdExpression) =>
  sql`array(select ${blocks.blockedId} from ${blocks} where ${eq(blocks.blockerId, blockerId)})`;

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
