import { READ_ONLY_REASON, ApiError } from '@farhail/protocol';
import { and, eq, ne, sql, type SQLWrapper } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { prepareQuery } from '../db/prepareQuery';
import {
  conversationColumns,
  conversations,
  memberships,
  type ConversationRow,
  type MembershipRow,
} from '../db/schema';
import { areUnblockedContacts } from './relations';

export interface MemberAccess {
  conversation: ConversationRow;
  membership: MembershipRow;
  /** The lowest seq that this member can still fetch. */
  firstSeq: number;
}

export const createConversationNotFoundError = () =>
  new ApiError('not_found', 'This conversation is no longer available.');

export const isMembership = (conversationId: string | SQLWrapper, userId: string | SQLWrapper) =>
  and(eq(memberships.conversationId, conversationId), eq(memberships.userId, userId));

export const visibleFromSeq = sql<number>`greatest(${conversations.firstSeq}, ${memberships.firstSeq})`;

const peerMemberships = alias(memberships, 'others');

/** In a query on `memberships`: the other person of a direct conversation, if they still exist. */
export const peerId = sql<string | null>`${new QueryBuilder({ casing: 'snake_case' })
  .select({ id: peerMemberships.userId })
  .from(peerMemberships)
  .where(
    and(
      eq(peerMemberships.conversationId, memberships.conversationId),
      ne(peerMemberships.userId, memberships.userId),
    ),
  )
  .limit(1)}`;

const selectForUpdate = prepareQuery((tx, id) =>
  tx
    .select(conversationColumns)
    .from(conversations)
    .where(eq(conversations.id, id))
    .for('no key update'),
);

/**
 * Sending, and every change to who may send or hear, takes this lock first. Read members in a later
 * statement: this one's snapshot dates from before it waited.
 */
export async function lockConversation(tx: Database, id: string): Promise<ConversationRow> {
  const [conversation] = await selectForUpdate(tx, id);
  if (!conversation) throw createConversationNotFoundError();
  return conversation;
}

const selectMemberAccess = prepareQuery((db, conversationId, userId) =>
  db
    .select({
      conversation: conversationColumns,
      membership: memberships,
      firstSeq: visibleFromSeq,
    })
    .from(conversations)
    .leftJoin(memberships, isMembership(conversationId, userId))
    .where(eq(conversations.id, conversationId)),
);

/** Throws for a non-member: `not_a_member` in a public group, and otherwise `not_found`. */
export async function requireMember(
  db: Database,
  conversationId: string,
  userId: string,
): Promise<MemberAccess> {
  const [row] = await selectMemberAccess(db, conversationId, userId);
  if (row?.membership) return { ...row, membership: row.membership };
  throw row?.conversation.isPublic
    ? new ApiError('not_a_member', 'You are not a member of this group.')
    : createConversationNotFoundError();
}

/** Like `requireMember`, and in a direct conversation both must be unblocked contacts. */
export async function requireSender(
  db: Database,
  conversationId: string,
  userId: string,
): Promise<MemberAccess> {
  const memberAccess = await requireMember(db, conversationId, userId);
  if (memberAccess.conversation.type === 'group') return memberAccess;
  const isPeerAContact = and(
    isMembership(conversationId, userId),
    areUnblockedContacts(userId, peerId),
  );
  if (!(await db.$count(memberships, isPeerAContact)))
    throw new ApiError('read_only', READ_ONLY_REASON);
  return memberAccess;
}
