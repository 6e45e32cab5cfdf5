import { customType, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

const integerMultirange = customType<{ data: string }>({ dataType: () => 'int4multirange' });

/**
 * The clips that one member played to their end. Receipts and unread counts both derive from it.
 * No foreign keys: their checks would make a write wait for transactions that hold a conversation's
 * lock. The cleanup deletes the rows of deleted accounts and conversations.
 */
export const heardClips = pgTable(
  'heard_clips',
  {
    conversationId: uuid().notNull(),
    userId: uuid().notNull(),
    /** A range may also span the member's own messages, which keeps the ranges few. */
    seqs: integerMultirange().notNull(),
    /** Every seq below this one was sent before `checkpointAt`. */
    checkpointSeq: integer().notNull().default(0),
    checkpointAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.userId] })],
);
