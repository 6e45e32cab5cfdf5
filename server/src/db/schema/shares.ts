import { doublePrecision, foreignKey, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './accounts';
import { createTimestampColumn } from './columns';
import { memberships } from './conversations';

/** A live location share. It holds only the latest fix, and is deleted with its membership. */
export const shares = pgTable(
  'shares',
  {
    conversationId: uuid().notNull(),
    userId: uuid().notNull(),
    /** The phone that is sharing. */
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    updatedAt: createTimestampColumn(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    foreignKey({
      name: 'shares_membership_fk',
      columns: [table.conversationId, table.userId],
      foreignColumns: [memberships.conversationId, memberships.userId],
    }).onDelete('cascade'),
    index().on(table.sessionId),
    index().on(table.userId),
    index().on(table.expiresAt),
  ],
);
export type ShareRow = typeof shares.$inferSelect;
