import { eq, inArray } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { blocks, leftovers, messages, slots } from '../db/schema';

/** The most rows that one statement clears away. */
export const BATCH = 500;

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
  const isNext = (key: PgColumn, holder: PgColumn, order: PgColumn) =>
    inArray(
      key,
      db
        .select({ key })
        .from(key.table)
        .where(eq(holder, id))
        .orderBy(order)
        .limit(BATCH)
        .for('update'),
    );
  const cleared = [
    await db.delete(messages).where(isNext(messages.id, messages.conversationId, messages.seq)),
    await db
      .update(messages)
      .set({ senderId: anonymousId })
      .where(isNext(messages.id, messages.senderId, messages.clientId)),
    await db
      .update(slots)
      .set({ ownerId: null })
      .where(isNext(slots.key, slots.ownerId, slots.createdAt)),
  ];
  // The sweep goes on with whatever remains.
  if (cleared.some(({ rowCount }) => (rowCount ?? 0) >= BATCH)) {
    await db.insert(leftovers).values({ id, anonymousId }).onConflictDoNothing();
    return;
  }
  await db.delete(blocks).where(eq(blocks.blockedId, id));
  await db.delete(leftovers).where(eq(leftovers.id, id));
}
