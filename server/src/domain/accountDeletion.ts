import { DELETED_USER_NAME } from '@farhail/protocol';
import { and, eq, sql } from 'drizzle-orm';
import { conversations, memberships, users, type ConversationRow } from '../db/schema';
import { isAnyOf, theRow } from '../db/sql';
import { endCalls, isCallWith } from './calls';
import { lockPeople, type Change } from './change';
import { tellContactsOf } from './contacts/contactList';
import { announceViewsWhere } from './conversationView';
import { appoint } from './groups/roles';
import { dissolve, release, rosterOf } from './groups/roster';
import { isMembership } from './guard';

/** In order of id, so that two people deleting their accounts cannot each wait for the other. */
async function lockConversationsOf({ db }: Change, userId: string) {
  const rows = await db
    .select({ conversation: conversations })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .where(eq(memberships.userId, userId))
    .orderBy(conversations.id)
    .for('no key update', { of: conversations });
  return rows.map(({ conversation }) => conversation);
}

/** The most senior of those who stay takes over from an owner. If nobody stays, nothing does. */
async function withdraw(change: Change, conversation: ConversationRow, userId: string) {
  const { id, ownerId, memberCount } = conversation;
  // They may have been removed while this change waited for the lock.
  if (!(await change.db.$count(memberships, isMembership(id, userId)))) return;
  if (memberCount === 1) return dissolve(change, id);
  if (ownerId === userId) {
    const [, ...heirs] = await rosterOf(change, id);
    await appoint(change, conversation, theRow(heirs).userId, 'owner');
  }
  await release(change, conversation, userId, 'left');
}

const forgetInviter = ({ db }: Change, userId: string) =>
  db
    .update(memberships)
    .set({
      notice: sql`${memberships.notice} || ${JSON.stringify({ byName: DELETED_USER_NAME })}::jsonb`,
    })
    .where(and(eq(memberships.invitedBy, userId), sql`${memberships.notice} ->> 'kind' = 'added'`));

/** Sessions, contacts and blocks go with the account's row, and its messages lose their sender. */
export async function eraseAccount(change: Change, userId: string) {
  const { db } = change;
  await lockPeople(change, userId);
  const joined = await lockConversationsOf(change, userId);
  const directIds = joined.filter(({ type }) => type === 'direct').map(({ id }) => id);
  await endCalls(change, isCallWith(userId));
  for (const conversation of joined) await withdraw(change, conversation, userId);
  await tellContactsOf(change, userId);
  await forgetInviter(change, userId);
  await db.update(conversations).set({ pairKey: null }).where(isAnyOf(conversations.id, directIds));
  await db.delete(users).where(eq(users.id, userId));
  await announceViewsWhere(change, isAnyOf(memberships.conversationId, directIds));
}
