import {
  MAX_UNREAD_COUNT,
  toSeqRanges,
  type Conversation,
  type ConversationMetadata,
} from '@farhail/protocol';
import { and, desc, eq, gte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { prepareQuery } from '../db/prepareQuery';
import {
  conversationColumns,
  conversations,
  heardClips,
  isNotDeleted,
  memberships,
  messages,
  users,
  type ConversationRow,
} from '../db/schema';
import { isAnyOf } from '../db/sql';
import type { QueryContext, Services } from '../services';
import {
  isMembership,
  createConversationNotFoundError,
  peerId,
  visibleFromSeq,
} from './memberAccess';
import { isHeardRowOfMember } from './heard/heardClips';
import type { UrlSigner } from './urlSigner';
import { toMessage } from './messageView';
import { profileColumns, toPublicProfile } from './profiles';
import { areUnblockedContacts, selectBlockedIds } from './relations';
import { incrementMembershipRevisions } from './revisions';

const lastMessages = alias(messages, 'last_messages');
const senders = alias(users, 'senders');
const isDirect = sql`${conversations.type} = 'direct'`;

const isVisibleToMember = and(
  eq(messages.conversationId, memberships.conversationId),
  gte(messages.seq, visibleFromSeq),
  isNotDeleted,
  // As `not exists`, this would be a join, for which PostgreSQL reads and sorts the whole history.
  sql`(${messages.senderId} = any(${selectBlockedIds(memberships.userId)})) is not true`,
);

const canBeUnread = and(
  isVisibleToMember,
  sql`${messages.senderId} is distinct from ${memberships.userId}`,
  // PostgreSQL hashes this subquery, whereas `<> all(…)` would scan the array for each message.
  sql`${messages.seq} not in (select unnest(${memberships.blockedSeqs}))`,
);

/** The seqs above the read position, without the heard clips. */
const unseenSeqs = sql`
  int4multirange(int4range(greatest(${memberships.readSeq}, ${memberships.joinedSeq}), null, '()'))
  * int4multirange(int4range(null, ${conversations.lastSeq}, '(]'))
  - coalesce((select ${heardClips.seqs} from ${heardClips} where ${isHeardRowOfMember}), '{}')`;

// Given a limit that it cannot foresee, the planner picks a scan that can stop early.
const unreadLimit = sql`(select ${MAX_UNREAD_COUNT}::int)`;

/** Scans range by range, so that months of heard clips are never read. */
const unreadSeqs = sql<number[]>`to_json(array(
  select unread.seq
  from unnest(${unseenSeqs}) with ordinality as unseen(seq_range, range_index), lateral (
    select ${messages.seq} from ${messages}
    where ${canBeUnread}
      and ${messages.seq} >= lower(unseen.seq_range) and ${messages.seq} < upper(unseen.seq_range)
    order by ${messages.seq} limit ${unreadLimit}
  ) unread
  order by unseen.range_index, unread.seq limit ${unreadLimit}
))`;

/** One statement, so that the counts, the last message and `lastSeq` agree with each other. */
function selectViews(db: Database, condition: SQL | undefined) {
  const newest = db
    .select({ id: messages.id })
    .from(messages)
    .where(isVisibleToMember)
    .orderBy(desc(messages.seq))
    .limit(1)
    .as('newest');
  return db
    .select({
      conversation: conversationColumns,
      membership: memberships,
      peer: profileColumns,
      last: lastMessages,
      sender: { displayName: senders.displayName, avatarFile: senders.avatarFile },
      firstSeq: visibleFromSeq,
      canSend: sql<boolean>`case when ${isDirect} then ${areUnblockedContacts(memberships.userId, users.id)} else true end`,
      unreadSeqs,
    })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .leftJoin(users, eq(users.id, sql`case when ${isDirect} then ${peerId} end`))
    .leftJoinLateral(newest, sql`true`)
    .leftJoin(lastMessages, eq(lastMessages.id, newest.id))
    .leftJoin(senders, eq(senders.id, lastMessages.senderId))
    .where(condition);
}

export const toConversationMetadata = (row: ConversationRow): ConversationMetadata => ({
  id: row.id,
  type: row.type,
  name: row.name,
  description: row.description,
  language: row.language,
  area: row.area,
  tags: row.tags,
  isPublic: row.isPublic,
  ownerId: row.ownerId,
  memberCount: row.memberCount,
  revision: row.revision,
});

function toView(
  row: Awaited<ReturnType<typeof selectViews>>[number],
  urlSigner: UrlSigner,
): Conversation {
  const { conversation, membership, peer, last, sender, firstSeq, canSend, unreadSeqs } = row;
  const { role, muted, notice, joinedAt, joinedSeq } = membership;
  return {
    ...toConversationMetadata(conversation),
    peer: peer && toPublicProfile(peer, urlSigner),
    canSend,
    role,
    muted,
    notice,
    joinedAt: joinedAt.toISOString(),
    joinedSeq,
    membershipRevision: membership.revision,
    firstSeq,
    lastSeq: conversation.lastSeq,
    deletionRevision: conversation.deletionRevision,
    unreadCount: unreadSeqs.length,
    unreadRanges: toSeqRanges(unreadSeqs),
    lastMessage: last && toMessage(last, sender, urlSigner),
    lastMessageAt: (last ?? conversation).createdAt.toISOString(),
  };
}

const selectUserViews = prepareQuery((db, userId) =>
  selectViews(db, eq(memberships.userId, userId)),
);

/** Returns the conversations of `userId`, most recently active first. */
export async function listConversationViews(
  { db, urlSigner }: QueryContext,
  userId: string,
): Promise<Conversation[]> {
  const rows = await selectUserViews(db, userId);
  return rows
    .map((row) => toView(row, urlSigner))
    .sort((a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt));
}

export async function getConversationView(
  { db, urlSigner }: QueryContext,
  conversationId: string,
  userId: string,
): Promise<Conversation> {
  const [row] = await selectViews(db, isMembership(conversationId, userId));
  if (!row) throw createConversationNotFoundError();
  return toView(row, urlSigner);
}

/** Call after changing memberships: gives each a new revision, and sends its member the view. */
export async function emitConversationViewsWhere(
  { db, urlSigner, notify }: Services,
  condition: SQL | undefined,
) {
  await incrementMembershipRevisions(db, condition);
  for (const row of await selectViews(db, condition))
    notify([row.membership.userId], 'conversation', toView(row, urlSigner));
}

export const emitConversationViews = (
  services: Services,
  conversationId: string,
  userIds: string[],
) =>
  emitConversationViewsWhere(
    services,
    and(eq(memberships.conversationId, conversationId), isAnyOf(memberships.userId, userIds)),
  );

/** Like `emitConversationViews` for one member, and returns the view for the reply. */
export async function emitOwnConversationView(
  services: Services,
  conversationId: string,
  userId: string,
) {
  await incrementMembershipRevisions(services.db, isMembership(conversationId, userId));
  const view = await getConversationView(services, conversationId, userId);
  services.notify([userId], 'conversation', view);
  return view;
}
