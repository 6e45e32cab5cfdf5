import type { MediaKind } from '@farhail/protocol';
import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { createTimestampColumn } from './columns';
import { messages } from './messages';

/**
 * Every upload slot, and so every stored file. A row outlives whatever used it, which is how the
 * cleanup finds the files of deleted messages, groups and accounts.
 */
export const slots = pgTable(
  'slots',
  {
    key: uuid().primaryKey().defaultRandom(),
    ownerId: uuid(),
    kind: text().$type<MediaKind>().notNull(),
    /** `filling` has one writer, `sealed` is checked and stored, `spent` was used or discarded. */
    state: text().$type<'open' | 'filling' | 'sealed' | 'spent'>().notNull().default('open'),
    size: integer().notNull().default(0),
    file: text(),
    width: integer(),
    height: integer(),
    durationMs: integer(),
    messageId: uuid().references(() => messages.id, { onDelete: 'set null' }),
    avatarOf: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt, table.size),
    index('slots_attachments_index')
      .on(table.ownerId, table.size)
      .where(sql`${table.kind} <> 'voice'`),
    index().on(table.messageId).where(isNotNull(table.messageId)),
    index().on(table.avatarOf).where(isNotNull(table.avatarOf)),
    index('slots_unused_index')
      .on(table.createdAt)
      .where(sql`${table.messageId} is null and ${table.avatarOf} is null`),
  ],
);
export type SlotRow = typeof slots.$inferSelect;
