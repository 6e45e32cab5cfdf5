import { ne, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database } from './database';
import { conversations, databaseIdentity } from './schema';

// A dump carries none of these: the cluster's identifier, the database's OID and a table's OID.
const CURRENT_IDENTITY = sql`concat_ws(
  '/',
  (select system_identifier from pg_control_system()),
  (select oid from pg_database where datname = current_database()),
  'database_identity'::regclass::oid
)`;

/**
 * A restored database reuses the seqs of the messages sent after its dump. Unless the stored identity
 * is the current one, records each conversation's `lastSeq`, so that phones can rewind to it.
 */
export async function detectRestore(tx: Database, log: Logger) {
  await tx.delete(databaseIdentity).where(ne(databaseIdentity.value, CURRENT_IDENTITY));
  const [newIdentity] = await tx
    .insert(databaseIdentity)
    .values({ value: CURRENT_IDENTITY })
    .onConflictDoNothing()
    .returning();
  if (!newIdentity) return;

  const restore = sql`jsonb_build_object(
    'at', ${new Date().toISOString()}::text, 'lastSeq', ${conversations.lastSeq}
  )`;
  const { rowCount: conversationCount } = await tx
    .update(conversations)
    .set({ restores: sql`${conversations.restores} || ${restore}` });
  if (conversationCount) log.info({ conversationCount }, 'Treating the database as restored');
}
