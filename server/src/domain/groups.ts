import { MAX_GROUP_MEMBERS, Refusal } from '@farhail/protocol';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { conversations, memberships, type ConversationRow, type MembershipRow } from '../db/schema';
import { theRow } from '../db/sql';

type Terms = Partial<Pick<MembershipRow, 'role' | 'firstSeq' | 'notice'>>;

/** Adds people to a locked conversation, leaving any who are in it as they are. Returns its new row. */
export async function admit(
  tx: Database,
  conversation: ConversationRow,
  userIds: string[],
  terms: Terms = {},
) {
  const { id: conversationId, lastSeq: joinedSeq } = conversation;
  const added = await tx
    .insert(memberships)
    .values(userIds.map((userId) => ({ conversationId, userId, joinedSeq, ...terms })))
    .onConflictDoNothing()
    .returning({ userId: memberships.userId });
  const memberCount = conversation.memberCount + added.length;
  if (memberCount > MAX_GROUP_MEMBERS)
    throw new Refusal('group_full', `A group can have up to ${MAX_GROUP_MEMBERS} members.`);
  return tx
    .update(conversations)
    .set({ memberCount })
    .where(eq(conversations.id, conversationId))
    .returning()
    .then(theRow);
}
