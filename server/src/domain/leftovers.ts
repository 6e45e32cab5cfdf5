import { eq, inArray } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { leftovers, messages, slots } from '../db/schema';

/** The most rows that one statement clears away. */
export const BATCH = 500;

/** A deleted conversation's messages go, and a deleted account's lose their sender: one batch of either. */
export async function clearLeftovers(db: Database, id: string) {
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
      .set({ senderId: null })
      .where(isNext(messages.id, messages.senderId, messages.clientId)),
    await db
      .update(slots)
      .set({ ownerId: null })
      .where(isNext(slots.key, slots.ownerId, slots.createdAt)),
  ];
  // The sweep goes on with whatever remains.
  if (cleared.some(({ rowCount }) => (rowCount ?? 0) >= BATCH))
    await db.insert(leftovers).values({ id }).onConflictDoNothing();
  else await db.delete(leftovers).where(eq(leftovers.id, id));
}
