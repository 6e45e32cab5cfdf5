import type { Contact } from '@farhail/protocol';
import { and, eq, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { contacts, conversations, memberships, users } from '../../db/schema';
import type { QueryContext, Services } from '../../services';
import { emitConversationViewsWhere } from '../conversationView';
import { profileColumns, toPublicProfile } from '../profiles';
import { hasBlocked } from '../relations';
import { computePairKey } from './directChats';

const { id, requesterId, addresseeId, status, createdAt } = contacts;

/**
 * A declined request is kept only for its cooldown, and neither user sees it. A blocked user's request
 * is listed only for its sender, to whom it looks unanswered.
 */
export const isListedFor = (userId: string | SQL) =>
  and(
    or(eq(requesterId, userId), eq(addresseeId, userId)),
    ne(status, 'declined'),
    not(hasBlocked(userId, requesterId)),
  );

const selectOtherUserId = (userId: string) =>
  sql<string>`case when ${requesterId} = ${userId} then ${addresseeId} else ${requesterId} end`;

export async function queryContacts(
  { db, urlSigner }: QueryContext,
  userId: string,
  condition?: SQL,
): Promise<Contact[]> {
  const isDirectConversation = eq(conversations.pairKey, computePairKey(requesterId, addresseeId));
  const rows = await db
    .select({
      id,
      requesterId,
      addresseeId,
      status: sql<Contact['status']>`${status}`,
      createdAt,
      person: profileColumns,
      conversationId: conversations.id,
    })
    .from(contacts)
    .innerJoin(users, eq(users.id, selectOtherUserId(userId)))
    .leftJoin(conversations, and(eq(status, 'accepted'), isDirectConversation))
    .where(and(isListedFor(userId), condition))
    .orderBy(createdAt, id);
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    person: toPublicProfile(row.person, urlSigner),
  }));
}

/** Emits `contacts.changed` to every user whose contact list includes `userId`. */
export async function notifyContacts(services: Services, userId: string) {
  const otherUserId = selectOtherUserId(userId);
  const recipients = await services.db
    .select({ userId: otherUserId })
    .from(contacts)
    .where(and(or(eq(requesterId, userId), eq(addresseeId, userId)), isListedFor(otherUserId)));
  services.notify(
    recipients.map((recipient) => recipient.userId),
    'contacts.changed',
  );
}

/** Emits the changed profile of `userId` to their direct conversations' peers and their contacts. */
export async function emitProfileToContacts(services: Services, userId: string) {
  const directChats = services.db
    .select({ id: conversations.id })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .where(and(eq(memberships.userId, userId), eq(conversations.type, 'direct')));
  const isPeer = and(
    // An array is applied first. With `in`, a view may be built for every membership on the server.
    sql`${memberships.conversationId} = any(array(${directChats}))`,
    ne(memberships.userId, userId),
  );
  await emitConversationViewsWhere(services, isPeer);
  await notifyContacts(services, userId);
}
