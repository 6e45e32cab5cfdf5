import { integer, pgTable } from 'drizzle-orm/pg-core';
import { moment } from './columns';

/** One row. Messages created before `value` have expired: see `createRetentionClock`. */
export const retentionCutoff = pgTable('retention_cutoff', {
  id: integer().primaryKey().default(1),
  value: moment().notNull(),
});
