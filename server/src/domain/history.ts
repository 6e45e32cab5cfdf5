import type { HistoryEntry, HistoryQuery, Page } from '@farhail/protocol';
import { and, asc, between, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery } from '../db/prepareQuery';
import { memberships, messages, users } from '../db/schema';
import type { QueryContext } from '../services';
import { isMembership, type MemberAccess } from './memberAccess';
import { toMessage } from './messageView';
import { profileColumns } from './profiles';
import { hasBlocked } from './relations';

const prepareRangeQuery = (order: SQL) =>
  prepareQuery((db, conversationId, userId, fromSeq, toSeq, limit) =>
    db
      .select({
        message: messages,
        sender: profileColumns,
        isHidden: hasBlocked(userId, messages.senderId),
      })
      .from(messages)
      .leftJoin(users, eq(users.id, messages.senderId))
      .where(
        and(eq(messages.conversationId, conversationId), between(messages.seq, fromSeq, toSeq)),
      )
      .orderBy(order)
      .limit(limit),
  );
const selectOldestFirst = prepareRangeQuery(asc(messages.seq));
const selectNewestFirst = prepareRangeQuery(desc(messages.seq));

/** Pages by key, since a restore leaves a gap in the seqs. */
export async function getHistoryPage(
  { db, urlSigner }: QueryContext,
  { conversation, membership, firstSeq }: MemberAccess,
  { before = Infinity, after, limit }: HistoryQuery,
): Promise<Page<HistoryEntry, number>> {
  const { conversationId, userId } = membership;
  const fromSeq = Math.max((after ?? 0) + 1, firstSeq);
  const toSeq = Math.min(before - 1, conversation.lastSeq);
  if (fromSeq > toSeq) return { items: [], next: null };

  const selectRange = after === undefined ? selectNewestFirst : selectOldestFirst;
  // The extra row shows whether another page follows.
  const rows = await selectRange(db, conversationId, userId, fromSeq, toSeq, limit + 1);
  const items = rows
    .slice(0, limit)
    .map(({ message, sender, isHidden }): HistoryEntry =>
      isHidden || message.deletionRevision !== null
        ? { conversationId, seq: message.seq, hidden: true }
        : toMessage(message, sender, urlSigner),
    );
  const next = rows.length > limit ? (items.at(-1)?.seq ?? null) : null;
  return { items: items.sort((a, b) => a.seq - b.seq), next };
}

/** Returns the member's new `readSeq`, which never decreases or exceeds `lastSeq`. */
export async function advanceReadPosition(
  db: Database,
  { conversation, membership }: MemberAccess,
  seq = Infinity,
) {
  const readSeq = Math.max(membership.readSeq, Math.min(seq, conversation.lastSeq));
  await db
    .update(memberships)
    .set({ readSeq: sql`greatest(${memberships.readSeq}, ${readSeq})` })
    .where(isMembership(conversation.id, membership.userId));
  return readSeq;
}
