import { Invitation, mayInvite, Refusal } from '@farhail/protocol';
import { and, eq } from 'drizzle-orm';
import { removals, users } from '../../db/schema';
import { isAnyOf } from '../../db/sql';
import { accountOf } from '../../domain/accounts';
import { commit, lockPeople, type Change } from '../../domain/change';
import { announceViews, viewOne } from '../../domain/conversationView';
import { admit, lockGroup } from '../../domain/groups/roster';
import { areInTouch } from '../../domain/relations';
import { handler, IdParams } from '../../middleware/handler';

async function requireContacts({ db }: Change, userId: string, otherIds: string[]) {
  const inTouch = await db.$count(
    users,
    and(isAnyOf(users.id, otherIds), areInTouch(userId, users.id)),
  );
  if (inTouch < new Set(otherIds).size)
    throw new Refusal('forbidden', 'You can invite only your contacts.');
}

export const invite = handler(
  { params: IdParams, body: Invitation },
  ({ params: { id }, body: { userIds }, caller }, services) =>
    commit(services, async (change) => {
      await lockPeople(change, caller.userId, userIds);
      const { conversation, membership } = await lockGroup(change, id, caller.userId);
      if (!mayInvite(membership.role))
        throw new Refusal('forbidden', 'Only the owner and admins can invite.');
      await requireContacts(change, caller.userId, userIds);

      const { displayName } = await accountOf(change, caller);
      const addedIds = await admit(change, conversation, userIds, {
        invitedBy: caller.userId,
        notice: { kind: 'added', byName: displayName, at: new Date().toISOString() },
      });
      await change.db
        .delete(removals)
        .where(and(eq(removals.conversationId, id), isAnyOf(removals.userId, addedIds)));
      await announceViews(change, id, addedIds);
      return viewOne(change, id, caller.userId);
    }),
);
