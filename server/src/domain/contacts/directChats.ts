import { eq, sql, type SQLWrapper } from 'drizzle-orm';
import { conversations, memberships, shares } from '../../db/schema';
import { getOnlyRow } from '../../db/sql';
import { clearCalls } from '../calls';
import type { TransactionContext } from '../transaction';
import { emitConversationViews } from '../conversationView';
import { endShares } from '../shares';

export type Pair = [string, string];

export const computePairKey = (firstId: string | SQLWrapper, secondId: string | SQLWrapper) =>
  sql<string>`(least(${firstId}::uuid, ${secondId}::uuid) || ':' || greatest(${firstId}::uuid, ${secondId}::uuid))`;

/** Locks the direct conversation of `pair`, and creates it if there is none. */
async function lockDirectChat({ db }: TransactionContext, pair: Pair) {
  const memberCount = pair.length;
  const { id } = await db
    .insert(conversations)
    .values({ type: 'direct', pairKey: computePairKey(...pair), memberCount })
    .onConflictDoUpdate({ target: conversations.pairKey, set: { memberCount } })
    .returning({ id: conversations.id })
    .then(getOnlyRow);
  return id;
}

/** Call when `pair` have become contacts. */
export async function openDirectChat(transaction: TransactionContext, pair: Pair) {
  const conversationId = await lockDirectChat(transaction, pair);
  await transaction.db
    .insert(memberships)
    .values(pair.map((userId) => ({ conversationId, userId })))
    .onConflictDoNothing();
  await emitConversationViews(transaction, conversationId, pair);
}

/** Call when `pair` are no longer contacts. Ends their shares and call, and keeps the history. */
export async function closeDirectChat(transaction: TransactionContext, pair: Pair) {
  const conversationId = await lockDirectChat(transaction, pair);
  await endShares(transaction, eq(shares.conversationId, conversationId));
  await clearCalls(transaction, conversationId);
  await emitConversationViews(transaction, conversationId, pair);
}
