import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

/** Operator commands run in a process without sockets. Servers poll this table for their changes. */
export const operatorActions = pgTable('operator_actions', {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  /** The conversation whose members must sync. */
  conversationId: uuid(),
  /** The media keys whose signed URLs must stop working. */
  revokedMediaKeys: uuid().array().notNull().default([]),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});
