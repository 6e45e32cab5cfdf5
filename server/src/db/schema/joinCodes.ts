import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './accounts';
import { createTimestampColumn } from './columns';
import { createConversationIdColumn } from './conversations';

/** At most one code per group. An expired row stays until the next code replaces it. */
export const joinCodes = pgTable(
  'join_codes',
  {
    conversationId: createConversationIdColumn().primaryKey(),
    code: text().notNull().unique(),
    createdBy: createUserIdColumn(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.createdBy)],
);
