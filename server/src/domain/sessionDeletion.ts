import { inArray, type SQL } from 'drizzle-orm';
import { sessions, shares } from '../db/schema';
import type { TransactionContext } from './transaction';
import { endShares } from './shares';

/** Deletes the sessions that match `condition`, ends their shares and disconnects their sockets. */
export async function deleteSessions(transaction: TransactionContext, condition: SQL | undefined) {
  const { db } = transaction;
  const matchingIds = db.select({ id: sessions.id }).from(sessions).where(condition);
  await endShares(transaction, inArray(shares.sessionId, matchingIds));
  const deletedRows = await db.delete(sessions).where(condition).returning({ id: sessions.id });
  for (const { id } of deletedRows) transaction.disconnectSockets({ sessionId: id });
}
