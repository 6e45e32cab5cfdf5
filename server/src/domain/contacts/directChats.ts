import { eq, sql, type SQLWrapper } from 'drizzle-orm';
import { conversations, memberships, shares } from '../../db/schema';
import { theRow } from '../../db/sql';
import { clearCalls } from '../calls';
import type { Change } from '../change';
import { emitConversationViews } from '../conversationView';
import { endShares } from '../shares';

export type Pair = [string, string];

export const pairKeyOf = (one: string | SQLWrapper, other: string | SQLWrapper) =>
  sql<string>`(least(${one}::uuid, ${other}::uuid) || ':' || greatest(${one}::uuid, ${other}::uuid))`;

/** Locks the pair's one conversation, making it if they have none. */
async function lockDirectChat({ db }: Change, pair: Pair) {
  const memberCount = pair.length;
  const { id } = await db
    .insert(conversations)
    .values({ type: 'direct', pairKey: pairKeyOf(...pair), memberCount })
    .onConflictDoUpdate({ target: conversations.pairKey, set: { memberCount } })
    .returning({ id: conversations.id })
    .then(theRow);
  return id;
}

/** For two who have just become contacts. */
export async function openDirectChat(change: Change, pair: Pair) {
  const conversationId = await lockDirectChat(change, pair);
  await change.db
    .insert(memberships)
    .values(pair.map((userId) => ({ conversationId, userId })))
    .onConflictDoNothing();
  await emitConversationViews(change, conversationId, pair);
}

/** For two who are no longer contacts: the history stays, and all that is live ends. */
export async function closeDirectChat(change: Change, pair: Pair) {
  const conversationId = await lockDirectChat(change, pair);
  await endShares(change, eq(shares.conversationId, conversationId));
  await clearCalls(change, conversationId);
  await emitConversationViews(change, conversationId, pair);
}
