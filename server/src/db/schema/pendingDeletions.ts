import { pgTable, uuid } from 'drizzle-orm/pg-core';

/**
 * The ids of deleted conversations and accounts that some messages or slots still hold. Those columns
 * have no foreign key: its cascade would take minutes over a long history, with every lock held.
 */
export const pendingDeletions = pgTable('leftovers', {
  id: uuid().primaryKey(),
  /** The `senderId` that a deleted account's messages get. Null unless someone had blocked it. */
  anonymousId: uuid(),
});
