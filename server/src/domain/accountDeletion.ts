import { DELETED_USER_NAME } from '@farhail/protocol';
import { and, eq, sql } from 'drizzle-orm';
import { conversations, memberships, users, type ConversationRow } from '../db/schema';
import { endCalls, isCallWith } from './calls';
import { lockPeople, type Change } from './change';
import { tellContactsOf } from './contacts/contactList';
import { announceViews } from './conversationView';
import { appoint } from './groups/roles';
import { dissolve, release, rosterOf } from './groups/roster';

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

/** Returns the most senior of those who stay, who takes over if the owner is the one going. */
async function withdraw(change: Change, conversation: ConversationRow, userId: string) {
  const memberIds = (await rosterOf(change, conversation.id)).map((member) => member.userId);
  // Removed while this change waited for the lock.
  if (!memberIds.includes(userId)) return undefined;
  const heirId = memberIds.find((id) => id !== userId);
  if (heirId && conversation.ownerId === userId)
    await appoint(change, conversation, heirId, 'owner');
  await (heirId
    ? release(change, conversation, userId, 'left')
    : dissolve(change, conversation.id));
  return heirId;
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
  await lockPeople(change, userId);
  const joined = await lockConversationsOf(change, userId);
  await endCalls(change, isCallWith(userId));
  const peers = new Map<string, string>();
  for (const conversation of joined) {
    const heirId = await withdraw(change, conversation, userId);
    if (heirId && conversation.type === 'direct') peers.set(conversation.id, heirId);
  }
  await tellContactsOf(change, userId);
  await forgetInviter(change, userId);
  await change.db.delete(users).where(eq(users.id, userId));
  for (const [conversationId, peerId] of peers)
    await announceViews(change, conversationId, [peerId]);
}
