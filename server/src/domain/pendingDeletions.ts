import { eq, inArray } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { blocks, pendingDeletions, messages, slots } from '../db/schema';

/** The maximum number of rows that one cleanup statement changes. */
export const CLEANUP_BATCH_SIZE = 500;

/**
 * Processes one batch. If `id` was a conversation, deletes its messages; if it was an account, sets
 * their `senderId` to `anonymousId`. Blocks against `id` hide the unprocessed messages, so they are
 * deleted after the last batch.
 */
export async function processDeletionBatch(
  db: Database,
  id: string,
  anonymousId: string | null = null,
) {
  // In the order of an index, so that no batch reads through the table.
  const matchNextBatch = (key: PgColumn, referenceColumn: PgColumn, order: PgColumn) =>
    inArray(
      key,
      db
        .select({ key })
        .from(key.table)
        .where(eq(referenceColumn, id))
        .orderBy(order)
        .limit(CLEANUP_BATCH_SIZE)
        .for('update'),
    );
  const results = [
    await db
      .delete(messages)
      .where(matchNextBatch(messages.id, messages.conversationId, messages.seq)),
    await db
      .update(messages)
      .set({ senderId: anonymousId })
      .where(matchNextBatch(messages.id, messages.senderId, messages.clientId)),
    await db
      .update(slots)
      .set({ ownerId: null })
      .where(matchNextBatch(slots.key, slots.ownerId, slots.createdAt)),
  ];
  // The cleanup processes the remaining rows.
  if (results.some(({ rowCount }) => (rowCount ?? 0) >= CLEANUP_BATCH_SIZE)) {
    await db.insert(pendingDeletions).values({ id, anonymousId }).onConflictDoNothing();
    return;
  }
  await db.delete(blocks).where(eq(blocks.blockedId, id));
  await db.delete(pendingDeletions).where(eq(pendingDeletions.id, id));
}
