import { ne, sql } from 'drizzle-orm';
import type { Database } from './database';
import { conversations, databaseIdentity } from './schema';

// A dump carries neither value: another cluster has its own identifier, and a new table a new OID.
const CURRENT_IDENTITY = sql`(
  select system_identifier || '/' || 'database_identity'::regclass::oid from pg_control_system()
)`;

/**
 * A database restored from a dump reuses the seqs of the messages sent after the dump. If this is
 * one, records each conversation's `lastSeq`, so that phones can rewind their cursors to it.
 */
export async function detectRestore(tx: Database) {
  const outdatedIdentities = await tx
    .delete(databaseIdentity)
    .where(ne(databaseIdentity.value, CURRENT_IDENTITY))
    .returning();
  await tx.insert(databaseIdentity).values({ value: CURRENT_IDENTITY }).onConflictDoNothing();
  if (outdatedIdentities.length)
    await tx
      .update(conversations)
      .set({ restoredAt: sql`now()`, restoredSeq: conversations.lastSeq });
}
