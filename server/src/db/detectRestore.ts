import { SECOND } from '@farhail/protocol';
import { ne, sql, type SQLWrapper } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database } from './database';
import { conversations, databaseIdentity, memberships } from './schema';

// A dump carries none of these: the cluster's identifier, the database's OID and a table's OID.
const CURRENT_IDENTITY = sql`concat_ws(
  '/',
  (select system_identifier from pg_control_system()),
  (select oid from pg_database where datname = current_database()),
  'database_identity'::regclass::oid
)`;

const FLOOR_EPOCH = Date.parse('2026-01-01T00:00:00Z');
// Faster than a conversation's average message rate. `MAX_FLOOR` is reached in 2041.
const FLOOR_STEPS_PER_SECOND = 4;
// Leaves 147 million seqs within int32.
const MAX_FLOOR = 2_000_000_000;

/** Returns a number above every seq and revision that was used before `time`. */
function computeCounterFloor(time: number) {
  const elapsedSeconds = (time - FLOOR_EPOCH) / SECOND;
  return Math.min(Math.floor(elapsedSeconds * FLOOR_STEPS_PER_SECOND), MAX_FLOOR);
}

/** Raises every `lastSeq` and revision to at least `floor`. Returns the number of conversations. */
async function raiseCounters(tx: Database, floor: number) {
  const raise = (column: SQLWrapper) => sql`greatest(${column}, ${floor})`;
  const { lastSeq, publicFromSeq, lastRevision, revision } = conversations;
  await tx.update(memberships).set({ revision: raise(memberships.revision) });
  const { rowCount } = await tx.update(conversations).set({
    lastSeq: raise(lastSeq),
    // Keeps `lastActiveHour` null for a group whose only messages are from when it was private.
    publicFromSeq: sql`case when ${publicFromSeq} > ${lastSeq} then ${raise(lastSeq)} + 1 else ${publicFromSeq} end`,
    lastRevision: raise(lastRevision),
    revision: raise(revision),
  });
  return rowCount;
}

/**
 * A restored database would reuse the seqs and revisions that were assigned after its dump, and
 * clients ignore those. Unless the stored identity is the current one, skips past them.
 */
export async function detectRestore(tx: Database, log: Logger) {
  await tx.delete(databaseIdentity).where(ne(databaseIdentity.value, CURRENT_IDENTITY));
  const [newIdentity] = await tx
    .insert(databaseIdentity)
    .values({ value: CURRENT_IDENTITY })
    .onConflictDoNothing()
    .returning();
  if (!newIdentity) return;

  const conversationCount = await raiseCounters(tx, computeCounterFloor(Date.now()));
  if (conversationCount) log.info({ conversationCount }, 'Treating the database as restored');
}
