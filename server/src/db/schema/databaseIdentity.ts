import { pgTable, text } from 'drizzle-orm/pg-core';

/** One row, which names the database that a server last started on: see `detectRestore`. */
export const databaseIdentity = pgTable('database_identity', {
  value: text().primaryKey(),
});
