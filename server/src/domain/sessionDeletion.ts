import { inArray, type SQL } from 'drizzle-orm';
import { sessions, shares } from '../db/schema';
import type { Change } from './change';
import { endShares } from './shares';

/** Deletes the sessions that match `condition` and ends their shares. Returns the session ids. */
export async function deleteSessions(change: Change, condition: SQL | undefined) {
  const { db } = change;
  const matchingIds = db.select({ id: sessions.id }).from(sessions).where(condition);
  await endShares(change, inArray(shares.sessionId, matchingIds));
  const deletedRows = await db.delete(sessions).where(condition).returning({ id: sessions.id });
  return deletedRows.map(({ id }) => id);
}
