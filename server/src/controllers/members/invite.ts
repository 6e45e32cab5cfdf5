import { Invitation, canInviteMember, ApiError } from '@farhail/protocol';
import { and, eq } from 'drizzle-orm';
import { removals, users } from '../../db/schema';
import { isAnyOf } from '../../db/sql';
import { getAccount } from '../../domain/accounts';
import { commit, lockPeople, type Change } from '../../domain/change';
import { emitConversationViews, getConversationView } from '../../domain/conversationView';
import { insertMemberships, lockGroup } from '../../domain/groups/roster';
import { areInTouch } from '../../domain/relations';
import { handler, IdParams } from '../../middleware/handler';

async function requireContacts({ db }: Change, userId: string, otherIds: string[]) {
  const inTouch = await db.$count(
    users,
    and(isAnyOf(users.id, otherIds), areInTouch(userId, users.id)),
  );
  if (inTouch < new Set(otherIds).size)
    throw new ApiError('forbidden', 'You can invite only your contacts.');
}

export const invite = handler(
  { params: IdParams, body: Invitation },
  ({ params: { id }, body: { userIds }, caller }, services) =>
    commit(services, async (change) => {
      await lockPeople(change, caller.userId, userIds);
      const { conversation, membership } = await lockGroup(change, id, caller.userId);
      if (!canInviteMember(membership.role))
        throw new ApiError('forbidden', 'Only the owner and admins can invite.');
      await requireContacts(change, caller.userId, userIds);

      const { displayName } = await getAccount(change, caller);
      const addedIds = await insertMemberships(change, conversation, userIds, {
        invitedBy: caller.userId,
        notice: { kind: 'added', byName: displayName, at: new Date().toISOString() },
      });
      await change.db
        .delete(removals)
        .where(and(eq(removals.conversationId, id), isAnyOf(removals.userId, addedIds)));
      await emitConversationViews(change, id, addedIds);
      return getConversationView(change, id, caller.userId);
    }),
);
