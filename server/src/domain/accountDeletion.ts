import { randomUUID } from 'node:crypto';
import { DELETED_USER_NAME } from '@farhail/protocol';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { blocks, conversations, memberships, shares, users } from '../db/schema';
import { isAnyOf } from '../db/sql';
import { endCalls, isCallWith } from './calls';
import { lockPeople, type Change } from './change';
import { tellContactsOf } from './contacts/contactList';
import { emitConversationViewsWhere, toConversationMetadata } from './conversationView';
import { createOwnerNotice } from './groups/ownerNotice';
import { BY_SENIORITY, deleteConversationRow } from './groups/roster';
import { clearLeftovers } from './leftovers';
import { NEXT_METADATA_REVISION } from './revisions';
import { recordDeletedAccountTokens } from './sessions';
import { endShares } from './shares';

const { conversationId } = memberships;

/** In order of id, so that two people deleting their accounts cannot each wait for the other. */
const lockConversationsOf = ({ db }: Change, userId: string) =>
  db
    .select({ id: conversations.id, type: conversations.type, ownerId: conversations.ownerId })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, conversationId))
    .where(eq(memberships.userId, userId))
    .orderBy(conversations.id)
    .for('no key update', { of: conversations });

function appointHeirs({ db }: Change, groupIds: string[]) {
  const heirs = db
    .selectDistinctOn([conversationId], { conversationId, userId: memberships.userId })
    .from(memberships)
    .where(isAnyOf(conversationId, groupIds))
    .orderBy(conversationId, ...BY_SENIORITY);
  return db
    .update(memberships)
    .set({ role: 'owner', notice: createOwnerNotice(DELETED_USER_NAME) })
    .where(sql`(${conversationId}, ${memberships.userId}) in ${heirs}`);
}

/** Brings these conversations in line with who is left in them. If nobody is, nothing stays. */
async function recount(change: Change, ids: string[]) {
  const { db, notify } = change;
  const { userId, role } = memberships;
  const staying = db
    .select({
      conversationId,
      ids: sql<string[]>`array_agg(${userId})`.as('ids'),
      owner: sql`(array_agg(${userId}) filter (where ${role} = 'owner'))[1]`.as('owner'),
    })
    .from(memberships)
    .where(isAnyOf(conversationId, ids))
    .groupBy(conversationId)
    .as('staying');
  const kept = await db
    .update(conversations)
    .set({
      memberCount: sql`cardinality(${staying.ids})`,
      ownerId: sql`${staying.owner}`,
      pairKey: null,
      ...NEXT_METADATA_REVISION,
    })
    .from(staying)
    .where(eq(conversations.id, staying.conversationId))
    .returning({ ...getTableColumns(conversations), memberIds: staying.ids });
  for (const row of kept)
    notify(row.memberIds, 'conversation.changed', toConversationMetadata(row));
  const keptIds = new Set(kept.map(({ id }) => id));
  for (const id of ids) if (!keptIds.has(id)) await deleteConversationRow(change, id);
}

const forgetInviter = ({ db }: Change, userId: string) =>
  db
    .update(memberships)
    .set({
      notice: sql`${memberships.notice} || ${JSON.stringify({ byName: DELETED_USER_NAME })}::jsonb`,
    })
    .where(and(eq(memberships.invitedBy, userId), sql`${memberships.notice} ->> 'kind' = 'added'`));

async function notifyOfDeletion({ db, notify }: Change, userId: string, conversationIds: string[]) {
  const members = db
    .select({ id: memberships.userId })
    .from(memberships)
    .where(isAnyOf(conversationId, conversationIds));
  const blockers = db
    .select({ id: blocks.blockerId })
    .from(blocks)
    .where(eq(blocks.blockedId, userId));
  const recipients = await members.union(blockers);
  notify(
    recipients.map(({ id }) => id),
    'user.deleted',
    { userId },
  );
}

/**
 * Copies every block against `userId` to a random id, so that messages moved to that id stay hidden
 * from the blockers. Returns the id, or null if nobody has blocked `userId`.
 */
async function copyBlocksToAnonymousId({ db }: Change, userId: string): Promise<string | null> {
  const anonymousId = randomUUID();
  const copies = db
    .select({
      blockerId: blocks.blockerId,
      blockedId: sql`${anonymousId}::uuid`.as('blocked_id'),
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .where(eq(blocks.blockedId, userId));
  const { rowCount } = await db.insert(blocks).select(copies);
  return rowCount ? anonymousId : null;
}

/** Deleting the user row cascades to its sessions, contacts and own blocks. Messages are anonymised. */
export async function eraseAccount(change: Change, userId: string) {
  const { db } = change;
  await lockPeople(change, userId);
  const joined = await lockConversationsOf(change, userId);
  const directIds = joined.filter(({ type }) => type === 'direct').map(({ id }) => id);
  const ownedIds = joined.filter(({ ownerId }) => ownerId === userId).map(({ id }) => id);
  await endCalls(change, isCallWith(userId));
  await endShares(change, eq(shares.userId, userId));

  // Nobody can talk in these conversations meanwhile, so they are left all at once.
  const left = await db
    .delete(memberships)
    .where(eq(memberships.userId, userId))
    .returning({ id: conversationId });
  const leftIds = left.map(({ id }) => id);
  await appointHeirs(change, ownedIds);
  await recount(change, leftIds);
  await notifyOfDeletion(change, userId, leftIds);
  await tellContactsOf(change, userId);
  await forgetInviter(change, userId);
  await recordDeletedAccountTokens(db, userId);
  await db.delete(users).where(eq(users.id, userId));
  const anonymousId = await copyBlocksToAnonymousId(change, userId);
  await clearLeftovers(db, userId, anonymousId);
  await emitConversationViewsWhere(change, isAnyOf(conversationId, directIds));
  await emitConversationViewsWhere(
    change,
    and(isAnyOf(conversationId, ownedIds), eq(memberships.role, 'owner')),
  );
}
