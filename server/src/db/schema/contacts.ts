import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './accounts';
import { createTimestampColumn } from './columns';

export const contacts = pgTable(
  'contacts',
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterId: createUserIdColumn(),
    addresseeId: createUserIdColumn(),
    status: text().$type<'pending' | 'accepted' | 'declined'>().notNull().default('pending'),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    answeredAt: createTimestampColumn(),
  },
  ({ requesterId, addresseeId }) => [
    uniqueIndex('contacts_pair_index').on(
      sql`least(${requesterId}, ${addresseeId})`,
      sql`greatest(${requesterId}, ${addresseeId})`,
    ),
    index().on(requesterId),
    index().on(addresseeId),
  ],
);
export type ContactRecord = typeof contacts.$inferSelect;

export const blocks = pgTable(
  'blocks',
  {
    blockerId: createUserIdColumn(),
    /** No foreign key: a block outlives the blocked account for as long as its messages exist. */
    blockedId: uuid().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);
