import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { userReference } from './accounts';
import { createTimestampColumn } from './columns';
import { conversationReference } from './conversations';

/** At most one code per group. An expired row stays until the next code replaces it. */
export const joinCodes = pgTable(
  'join_codes',
  {
    conversationId: conversationReference().primaryKey(),
    code: text().notNull().unique(),
    createdBy: userReference(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.createdBy)],
);
