import { integer, pgTable } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

/** One row. Messages created before `value` have expired: see `createRetentionClock`. */
export const retentionCutoff = pgTable('retention_cutoff', {
  id: integer().primaryKey().default(1),
  value: createTimestampColumn().notNull(),
});
