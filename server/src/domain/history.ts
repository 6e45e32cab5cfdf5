import type { HistoryEntry, HistoryQuery, Page } from '@farhail/protocol';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import { memberships, messages, users } from '../db/schema';
import type { QueryContext } from '../services';
import { isMembership, type MemberAccess } from './guard';
import { toMessage } from './messageView';
import { personColumns } from './people';
import { hasBlocked } from './relations';

/** Numbering has no gaps, so a page is a range of seqs that is known before any is read. */
function pageRange(
  { firstSeq, conversation: { lastSeq } }: MemberAccess,
  { before, after, limit }: HistoryQuery,
) {
  if (after !== undefined) {
    const from = Math.max(after + 1, firstSeq);
    const to = Math.min(from + limit - 1, lastSeq);
    return { from, to, next: to < lastSeq ? to : null };
  }
  const to = Math.min((before ?? Infinity) - 1, lastSeq);
  const from = Math.max(to - limit + 1, firstSeq);
  return { from, to, next: from > firstSeq ? from : null };
}

const selectRange = prepared((db, conversationId, userId, from, to) =>
  db
    .select({
      message: messages,
      sender: personColumns,
      isHidden: hasBlocked(userId, messages.senderId),
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(and(eq(messages.conversationId, conversationId), between(messages.seq, from, to)))
    .orderBy(messages.seq),
);

export async function historyPage(
  { db, links }: QueryContext,
  standing: MemberAccess,
  query: HistoryQuery,
): Promise<Page<HistoryEntry, number>> {
  const { conversationId, userId } = standing.membership;
  const { from, to, next } = pageRange(standing, query);
  if (from > to) return { items: [], next: null };
  const rows = await selectRange(db, conversationId, userId, from, to);
  const items = rows.map(({ message, sender, isHidden }): HistoryEntry =>
    isHidden
      ? { conversationId, seq: message.seq, hidden: true }
      : toMessage(message, sender, links),
  );
  return { items, next };
}

/** Returns how far the member has now read. The mark never moves back, nor past the last message. */
export async function advanceReadMark(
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
