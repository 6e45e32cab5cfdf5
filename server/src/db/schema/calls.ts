import type { QuickCall } from '@farhail/protocol';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './accounts';
import { createTimestampColumn } from './columns';
import { createConversationIdColumn } from './conversations';

/** The latest quick call of each direct conversation. */
export const calls = pgTable(
  'calls',
  {
    conversationId: createConversationIdColumn().primaryKey(),
    id: uuid().notNull().defaultRandom(),
    callerId: createUserIdColumn(),
    calleeId: createUserIdColumn(),
    state: text().$type<QuickCall['state']>().notNull().default('ringing'),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.callerId),
    index().on(table.calleeId),
    index()
      .on(table.expiresAt)
      .where(sql`${table.state} = 'ringing'`),
  ],
);
export type CallRow = typeof calls.$inferSelect;
